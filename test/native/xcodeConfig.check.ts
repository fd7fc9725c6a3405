import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, resolvePath, runCommand } from './support/repository';

const SCRIPT_PATH = 'scripts/write-xcode-config.mjs';
let directory: string;

function setReleaseUrl(serverUrl: string) {
  writeFileSync(path.join(directory, 'src/config/release.json'), JSON.stringify({ serverUrl }));
}

function writeConfig() {
  runCommand('node', [path.join(directory, SCRIPT_PATH)]);
}

function checkConfig(configurationName: string) {
  runCommand('node', [path.join(directory, SCRIPT_PATH), '--check'], {
    CONFIGURATION: configurationName,
  });
}

beforeEach(() => {
  directory = createTemporaryDirectory();
  mkdirSync(path.join(directory, 'ios'));
  for (const file of [SCRIPT_PATH, 'package.json', 'src/config']) {
    cpSync(resolvePath(file), path.join(directory, file), { recursive: true });
  }
});
afterEach(() => rmSync(directory, { recursive: true }));

it('accepts a release build with an https address', () => {
  setReleaseUrl('https://lists.example.org');
  writeConfig();

  expect(() => checkConfig('Release')).not.toThrow();
});

it.each(['https://wishbow.example', 'http://lists.example.org'])(
  'refuses a release build for %s',
  url => {
    setReleaseUrl(url);
    writeConfig();

    expect(() => checkConfig('Release')).toThrow("must be the server's https address");
  },
);

it('accepts a debug build before the release address is set', () => {
  setReleaseUrl('https://wishbow.example');
  writeConfig();

  expect(() => checkConfig('Debug')).not.toThrow();
});

it('refuses a build after the link domain has changed', () => {
  writeConfig();
  setReleaseUrl('https://changed.example.org');

  expect(() => checkConfig('Release')).toThrow('out of date');
});
