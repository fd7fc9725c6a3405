import { readIntentFilters } from './support/androidManifest';
import {
  extractValue,
  listFiles,
  readJson,
  readPlist,
  readText,
  runCommand,
} from './support/repository';
import { expandVariables, getBuildSetting } from './support/xcodeProject';

const BUNDLE_ID = 'app.wishbow';
const SCHEME = 'wishbow';
const APP_GROUP = `group.${BUNDLE_ID}`;
const GRADLE_PATH = 'android/app/build.gradle';
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/wishbow';

beforeAll(() => runCommand('node', ['scripts/write-xcode-config.mjs']));

describe.each(['Debug', 'Release'])('iOS %s build', configurationName => {
  function getSetting(targetName: string, key: string): string {
    return expandVariables(getBuildSetting(targetName, configurationName, key), configurationName);
  }

  /** Reads the property list that the build setting `key` names, with its variables expanded. */
  function readTargetPlist(targetName: string, key: 'INFOPLIST_FILE' | 'CODE_SIGN_ENTITLEMENTS') {
    const json = JSON.stringify(readPlist(`ios/${getSetting(targetName, key)}`));
    return JSON.parse(expandVariables(json, configurationName)) as Record<string, unknown>;
  }

  it('has the bundle id, and an extension id below it', () => {
    expect(getSetting('Wishbow', 'PRODUCT_BUNDLE_IDENTIFIER')).toBe(BUNDLE_ID);
    expect(getSetting('ShareExtension', 'PRODUCT_BUNDLE_IDENTIFIER')).toBe(
      `${BUNDLE_ID}.ShareExtension`,
    );
  });

  it('registers the scheme', () => {
    expect(readTargetPlist('Wishbow', 'INFOPLIST_FILE')).toMatchObject({
      CFBundleURLTypes: [{ CFBundleURLSchemes: [SCHEME] }],
    });
  });

  it('passes the scheme and the app group to the share extension', () => {
    expect(readTargetPlist('ShareExtension', 'INFOPLIST_FILE')).toMatchObject({
      WishbowURLScheme: SCHEME,
      WishbowAppGroup: APP_GROUP,
    });
  });

  it.each(['Wishbow', 'ShareExtension'])('entitles %s to the app group', targetName => {
    expect(readTargetPlist(targetName, 'CODE_SIGN_ENTITLEMENTS')).toMatchObject({
      'com.apple.security.application-groups': [APP_GROUP],
    });
  });

  it("associates the app with the server's host", () => {
    const { serverUrl } = readJson<{ serverUrl: string }>(
      `src/config/${configurationName.toLowerCase()}.json`,
    );

    expect(readTargetPlist('Wishbow', 'CODE_SIGN_ENTITLEMENTS')).toMatchObject({
      'com.apple.developer.associated-domains': [`applinks:${new URL(serverUrl).hostname}`],
    });
  });
});

describe('Android', () => {
  it('has the bundle id as application id and package', () => {
    expect(extractValue(GRADLE_PATH, /applicationId "(.+)"/)).toBe(BUNDLE_ID);
    expect(extractValue(GRADLE_PATH, /namespace = "(.+)"/)).toBe(BUNDLE_ID);
    expect(extractValue(`${KOTLIN_DIRECTORY}/MainActivity.kt`, /^package (.+)/)).toBe(BUNDLE_ID);
    expect(extractValue(`${KOTLIN_DIRECTORY}/MainApplication.kt`, /^package (.+)/)).toBe(BUNDLE_ID);
  });

  it('registers the scheme', () => {
    expect(readIntentFilters().map(({ data }) => data)).toContainEqual([
      { 'android:scheme': SCHEME },
    ]);
  });

  it.each(['debug', 'release'])('takes the %s link domain from src/config', buildType => {
    expect(readText(GRADLE_PATH)).toContain(`"src/config/${buildType}.json"`);
    expect(readText(GRADLE_PATH)).toContain(
      `manifestPlaceholders["linkDomain"] = ${buildType}ServerUrl.host`,
    );
  });

  it('creates the channel that notifications use', () => {
    expect(extractValue(`${KOTLIN_DIRECTORY}/MainApplication.kt`, /CHANNEL_ID = "(.+)"/)).toBe(
      extractValue('src/device/native/notificationContent.ts', /CHANNEL_ID = '(.+)'/),
    );
  });
});

it('uses the scheme in JavaScript', () => {
  expect(extractValue('src/config/index.ts', /APP_SCHEME = '(.+)'/)).toBe(SCHEME);
});

it('uses the scheme and the bundle id on the server', () => {
  const configPath = 'server/internal/config/config.go';

  expect(extractValue(configPath, /AppScheme\s+= "(.+)"/)).toBe(SCHEME);
  expect(extractValue(configPath, /AppID\s+= "(.+)"/)).toBe(BUNDLE_ID);
});

it('starts the component that index.js registers', () => {
  const { name } = readJson<{ name: string }>('app.json');

  expect(extractValue(`${KOTLIN_DIRECTORY}/MainActivity.kt`, /getMainComponentName.+"(.+)"/)).toBe(
    name,
  );
  expect(extractValue('ios/Wishbow/AppDelegate.swift', /ModuleName = "(.+)"/)).toBe(name);
});

it("has no name from React Native's template", () => {
  const files = [...listFiles('android'), ...listFiles('ios')];

  expect(files.filter(file => /hello ?world|org\.reactjs/i.test(file + readText(file)))).toEqual(
    [],
  );
});
