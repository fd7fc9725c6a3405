// Node 20 lacks Promise.withResolvers, which Metro's server calls.
require('promise.withresolvers/auto');

const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// These directories hold no app modules, and their files change during builds and at run time.
const IGNORED_DIRECTORIES = ['.dev', 'android', 'build', 'ios', 'server', 'vendor'];

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\]|$)`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      IGNORED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
