import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  extractValue,
  listFiles,
  readJson,
  readPlist,
  readText,
  readXml,
  resolvePath,
  runCommand,
} from './support/repository';
import {
  getBuildFileNames,
  getBuildSetting,
  getObject,
  getPath,
  getTarget,
  objects,
  PROJECT_PATH,
} from './support/xcodeProject';

const TARGET_NAMES = ['Wishbow', 'ShareExtension'];
const iosFiles = listFiles('ios');

function readInfoPlist(configurationName: string) {
  return readPlist(`ios/${getBuildSetting('Wishbow', configurationName, 'INFOPLIST_FILE')}`);
}

function readStrings(file: string): Record<string, string> {
  return Object.fromEntries(
    [...readText(file).matchAll(/^"(.+)" = "(.+)";$/gm)].map(match => match.slice(1)),
  );
}

function listFileNames(directory: string, extension: string): string[] {
  return listFiles(directory)
    .filter(file => file.endsWith(extension))
    .map(file => path.basename(file));
}

describe('Xcode project', () => {
  it('defines every object that it refers to', () => {
    const ids = readText(PROJECT_PATH).match(/\b[0-9A-F]{24}\b/g);

    expect(new Set(ids)).toEqual(new Set(objects.keys()));
  });

  it('refers only to files that exist', () => {
    const missingPaths = [...objects]
      .filter(
        ([, object]) => object.isa === 'PBXFileReference' && object.sourceTree === '"<group>"',
      )
      .map(([id]) => getPath(id))
      .filter(file => !file.startsWith('ios/Pods/') && !existsSync(resolvePath(file)));

    expect(missingPaths).toEqual([]);
  });

  it.each(TARGET_NAMES)('compiles every Swift file of %s', targetName => {
    expect(getBuildFileNames(targetName, 'PBXSourcesBuildPhase')).toEqual(
      expect.arrayContaining(listFileNames(`ios/${targetName}`, '.swift')),
    );
  });

  it.each(TARGET_NAMES)('bundles the privacy manifest of %s', targetName => {
    expect(getBuildFileNames(targetName, 'PBXResourcesBuildPhase')).toContain(
      'PrivacyInfo.xcprivacy',
    );
  });

  it('builds and embeds the share extension', () => {
    const dependencyNames = getTarget('Wishbow').dependencies?.map(
      ({ value }) => getObject(getObject(value).target).name,
    );

    expect(dependencyNames).toEqual(['ShareExtension']);
    expect(getBuildFileNames('Wishbow', 'PBXCopyFilesBuildPhase')).toEqual([
      'ShareExtension.appex',
    ]);
  });

  it('has a scheme that builds the app target', () => {
    const schemePath = 'ios/Wishbow.xcodeproj/xcshareddata/xcschemes/Wishbow.xcscheme';

    expect(getObject(extractValue(schemePath, /BlueprintIdentifier = "(\w+)"/)).name).toBe(
      'Wishbow',
    );
  });
});

describe('files', () => {
  it.each(
    iosFiles.filter(file => /\.(plist|entitlements|xcprivacy|storyboard|xcscheme)$/.test(file)),
  )('parses %s', file => {
    expect(readXml(file).documentElement).not.toBeNull();
  });

  it('has a Podfile with valid syntax', () => {
    expect(runCommand('ruby', ['-c', 'ios/Podfile'])).toContain('Syntax OK');
  });

  it('has every image that the asset catalog names', () => {
    const imagePaths = iosFiles
      .filter(file => file.endsWith('Contents.json'))
      .flatMap(file => {
        const { images = [] } = readJson<{ images?: { filename: string }[] }>(file);
        return images.map(image => path.join(path.dirname(file), image.filename));
      });

    expect(imagePaths.sort()).toEqual(iosFiles.filter(file => file.endsWith('.png')).sort());
  });

  it.each(iosFiles.filter(file => file.includes('/en.lproj/')))(
    'has a German text for each key of %s',
    file => {
      const germanStrings = readStrings(file.replace('en.lproj', 'de.lproj'));

      expect(Object.keys(germanStrings)).toEqual(Object.keys(readStrings(file)));
    },
  );
});

describe('Info.plist', () => {
  it('allows no cleartext traffic in a release build', () => {
    expect(readInfoPlist('Release')).not.toHaveProperty('NSAppTransportSecurity');
  });

  it('differs in a debug build only by local network access', () => {
    expect(readInfoPlist('Debug')).toEqual({
      ...readInfoPlist('Release'),
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: expect.any(String),
    });
  });

  it('has a localized explanation for each permission', () => {
    const explanations = Object.entries(readInfoPlist('Release')).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(readStrings('ios/Wishbow/en.lproj/InfoPlist.strings')).toEqual(
      Object.fromEntries(explanations),
    );
  });

  it('registers and bundles every font', () => {
    const fontNames = listFileNames('assets/fonts', '.ttf');

    expect(readInfoPlist('Release').UIAppFonts).toEqual(['MaterialDesignIcons.ttf', ...fontNames]);
    expect(getBuildFileNames('Wishbow', 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining(fontNames),
    );
  });
});

it.each(TARGET_NAMES)('declares no tracking for %s', targetName => {
  expect(readPlist(`ios/${targetName}/PrivacyInfo.xcprivacy`)).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
  });
});
