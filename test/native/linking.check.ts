import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { readManifestElements } from './support/androidManifest';
import {
  createTemporaryDirectory,
  listFiles,
  readJson,
  readText,
  resolvePath,
  runCommand,
} from './support/repository';

const PLATFORMS = ['android', 'ios'] as const;
const AUTOLINKING_PATH = 'node_modules/expo/bin/autolinking';
const REACT_NATIVE_PATH = 'node_modules/react-native/cli.js';

const { dependencies } = readJson<{ dependencies: Record<string, string> }>('package.json');
const nativePackages = Object.keys(dependencies).filter(name =>
  existsSync(resolvePath(`node_modules/${name}/android`)),
);

/** Returns the root directory of each package that the Podfile or settings.gradle links. */
function resolveLinkedPackages(platform: (typeof PLATFORMS)[number]): Map<string, string> {
  const runAutolinking = (command: string, platformName: string): unknown =>
    JSON.parse(
      runCommand('node', [AUTOLINKING_PATH, command, '--json', '--platform', platformName]),
    );

  const libraries = runAutolinking('react-native-config', platform) as {
    dependencies: Record<string, { root: string }>;
  };
  const expoModules = runAutolinking('search', platform === 'ios' ? 'apple' : platform) as Record<
    string,
    { path: string }
  >;
  return new Map([
    ...Object.entries(libraries.dependencies).map(([name, { root }]) => [name, root] as const),
    ...Object.entries(expoModules).map(([name, module]) => [name, module.path] as const),
  ]);
}

describe('autolinking', () => {
  it.each(PLATFORMS)('links every native dependency on %s', platform => {
    expect([...resolveLinkedPackages(platform).keys()]).toEqual(
      expect.arrayContaining(nativePackages),
    );
  });

  it('finds both projects', () => {
    expect(JSON.parse(runCommand('node', [REACT_NATIVE_PATH, 'config'])).project).toMatchObject({
      android: { applicationId: 'app.wishbow', mainActivity: '.MainActivity' },
      ios: { sourceDir: resolvePath('ios') },
    });
  });

  it("keeps or removes each permission of a library in the app's manifest", () => {
    const listPermissions = (manifestPath?: string) =>
      readManifestElements('uses-permission', manifestPath).map(
        attributes => attributes['android:name'],
      );
    const libraryPermissions = [...resolveLinkedPackages('android').values()]
      .map(root => path.join(root, 'android/src/main/AndroidManifest.xml'))
      .filter(manifestPath => existsSync(manifestPath))
      .flatMap(manifestPath => listPermissions(manifestPath));

    expect(listPermissions()).toEqual(expect.arrayContaining(libraryPermissions));
  });
});

// Gradle rejects a library whose compileSdk is below that required by React Native's dependencies.
it("compiles each Android library against the app's SDK version", () => {
  const fixedVersionPattern = /^\s*compileSdk(Version)?[ =]+\d+/m;
  const buildFilePaths = nativePackages
    .filter(name => name !== '@notifee/react-native') // Its Gradle plugin overrides the fixed version.
    .map(name => `node_modules/${name}/android/build.gradle`)
    .filter(file => existsSync(resolvePath(file)));

  expect(buildFilePaths.filter(file => fixedVersionPattern.test(readText(file)))).toEqual([]);
});

describe('codegen', () => {
  let outputDirectory: string;

  beforeEach(() => {
    outputDirectory = createTemporaryDirectory();
  });
  afterEach(() => rmSync(outputDirectory, { recursive: true }));

  /** Returns the paths of the generated files. */
  function runCodegen(platform: string): string[] {
    runCommand('node', [
      REACT_NATIVE_PATH,
      'codegen',
      '--platform',
      platform,
      '--outputPath',
      outputDirectory,
    ]);
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).map(file =>
      path.join(outputDirectory, file),
    );
  }

  it.each(PLATFORMS)("generates each library's specification for %s", platform => {
    const specificationNames = nativePackages.flatMap(
      name =>
        readJson<{ codegenConfig?: { name: string } }>(`node_modules/${name}/package.json`)
          .codegenConfig?.name ?? [],
    );

    const files = runCodegen(platform);

    expect(specificationNames.filter(name => !files.some(file => file.includes(name)))).toEqual([]);
  });

  it("does not register the date picker's view manager as an iOS module provider", () => {
    const providersPath = runCodegen('ios').find(file => file.endsWith('RCTModuleProviders.mm'));

    expect(readFileSync(providersPath ?? '', 'utf8')).not.toContain('RNDatePickerManager');
  });
});

it.each(listFiles('patches'))('has applied %s', patchPath => {
  expect(() => runCommand('git', ['apply', '--reverse', '--check', patchPath])).not.toThrow();
});
