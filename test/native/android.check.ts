import path from 'node:path';

import { MANIFEST_PATH, readIntentFilters, readManifestElements } from './support/androidManifest';
import { extractValue, listFiles, readText, readXml } from './support/repository';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const resourceFiles = listFiles(RESOURCE_DIRECTORY);
const xmlFiles = [MANIFEST_PATH, ...resourceFiles.filter(file => file.endsWith('.xml'))];

/** Lists the app's resources as `type/name`. */
function listResources(): string[] {
  return resourceFiles.flatMap(file => {
    const type = path.basename(path.dirname(file)).split('-')[0];
    if (type !== 'values') {
      return `${type}/${path.parse(file).name}`;
    }
    return [...readText(file).matchAll(/<(\w+) name="(\w+)"/g)].map(
      match => `${match[1]}/${match[2]}`,
    );
  });
}

function listTranslatableStrings(directory: string): string[] {
  return readManifestElements('string', `${RESOURCE_DIRECTORY}/${directory}/strings.xml`)
    .filter(attributes => attributes.translatable !== 'false')
    .flatMap(attributes => attributes.name ?? []);
}

it.each(xmlFiles)('parses %s', file => {
  expect(readXml(file).documentElement).not.toBeNull();
});

it('defines every resource that the XML and Kotlin files refer to', () => {
  const references = [...xmlFiles, ...listFiles('android/app/src/main/java')]
    .flatMap(file => [...readText(file).matchAll(/(?:@|\bR\.)(\w+)[/.](\w+)/g)])
    .map(match => `${match[1]}/${match[2]}`)
    .filter(reference => !reference.includes('/abc_')); // AppCompat's resources

  expect(listResources()).toEqual(expect.arrayContaining(references));
});

it('has the icon that notifications name', () => {
  const iconName = extractValue('src/device/native/notificationContent.ts', /smallIcon: '(\w+)'/);

  expect(listResources()).toContain(`drawable/${iconName}`);
});

it('has a German text for each string', () => {
  expect(listTranslatableStrings('values-de')).toEqual(listTranslatableStrings('values'));
});

it('requests only the permissions that the app uses', () => {
  const permissions = readManifestElements('uses-permission')
    .filter(attributes => attributes['tools:node'] !== 'remove')
    .map(attributes => attributes['android:name']?.replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('limits the storage permissions to Android 9', () => {
  const apiLevels = readManifestElements('uses-permission')
    .filter(attributes => attributes['android:name']?.endsWith('_EXTERNAL_STORAGE'))
    .map(attributes => attributes['android:maxSdkVersion']);

  expect(apiLevels).toEqual(['28', '28']);
});

it('turns backups off', () => {
  expect(readManifestElements('application')[0]).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

it("takes the cleartext setting from React Native's build types", () => {
  const [application] = readManifestElements('application');

  expect(application?.['android:usesCleartextTraffic']).toBe('${usesCleartextTraffic}');
});

it("removes ML Kit's upload backend", () => {
  expect(readManifestElements('service')).toContainEqual(
    expect.objectContaining({
      'android:name': 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'tools:node': 'remove',
    }),
  );
});

it('receives shared text', () => {
  const filter = readIntentFilters().find(({ action }) => action === 'android.intent.action.SEND');

  expect(filter?.data).toEqual([{ 'android:mimeType': 'text/plain' }]);
});

it('verifies App Links for share and invite links', () => {
  const filter = readIntentFilters().find(({ isVerified }) => isVerified);

  expect(filter?.data).toEqual([
    { 'android:scheme': 'https' },
    { 'android:host': '${linkDomain}' },
    { 'android:pathPrefix': '/l/' },
    { 'android:pathPrefix': '/i/' },
  ]);
});
