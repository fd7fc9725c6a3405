import { readXml } from './repository';

export const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

type Attributes = Record<string, string>;

function readAttributes(parent: Element, tagName: string): Attributes[] {
  return Array.from(parent.getElementsByTagName(tagName), element =>
    Object.fromEntries(Array.from(element.attributes, ({ name, value }) => [name, value])),
  );
}

/** Returns the attributes of each `tagName` element. */
export function readManifestElements(tagName: string, manifestPath = MANIFEST_PATH): Attributes[] {
  return readAttributes(readXml(manifestPath).documentElement, tagName);
}

export function readIntentFilters() {
  return Array.from(readXml(MANIFEST_PATH).getElementsByTagName('intent-filter'), filter => ({
    action: readAttributes(filter, 'action')[0]?.['android:name'],
    isVerified: filter.getAttribute('android:autoVerify') === 'true',
    data: readAttributes(filter, 'data'),
  }));
}
