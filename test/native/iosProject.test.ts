import { readFileSync } from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';
import {
  readPlist,
  readProjectFile,
  readXcodeObjects,
} from '../../scripts/check-native/projectFiles';
import { PROJECT_ROOT } from '../../scripts/check-native/reactNativeCli';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;
const FONT_FILE_NAMES = [
  'Metropolis-Regular.otf',
  'Metropolis-Medium.otf',
  'Metropolis-SemiBold.otf',
  'Metropolis-Bold.otf',
];

const infoPlist = readPlist('ios/Pagelight/Info.plist');
const objects = readXcodeObjects();

function listBuildPhaseFiles(isa: string) {
  const phase = Object.values(objects).find(object => object.isa === isa);
  return phase.files.map(id =>
    path.basename(objects[objects[id].fileRef].path),
  );
}

function listBuildSettingValues(name: string) {
  return Object.values(objects).flatMap(
    object => object.buildSettings?.[name] ?? [],
  );
}

describe('iOS privacy', () => {
  it('declares no collected data and no tracking', () => {
    expect(readPlist('ios/Pagelight/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  it('ships the privacy manifest', () => {
    expect(listBuildPhaseFiles('PBXResourcesBuildPhase')).toContain(
      'PrivacyInfo.xcprivacy',
    );
  });

  it('describes only the photo access that its libraries link', () => {
    expect(
      Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')),
    ).toEqual(['NSPhotoLibraryUsageDescription']);
  });

  it('does not expose its Documents directory', () => {
    expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  });

  it("receives a copy of a file, never the learner's original", () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });
});

describe('iOS project', () => {
  it('has the version of package.json in both configurations', () => {
    expect(listBuildSettingValues('MARKETING_VERSION')).toEqual([
      version,
      version,
    ]);
  });

  it('uses the scene lifecycle', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
    expect(listBuildPhaseFiles('PBXSourcesBuildPhase')).toContain(
      'SceneDelegate.swift',
    );
  });

  it('registers and ships the four fonts', () => {
    expect(infoPlist.UIAppFonts).toEqual(FONT_FILE_NAMES);
    expect(listBuildPhaseFiles('PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining(FONT_FILE_NAMES),
    );
  });

  it('declares the four languages', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'es', 'fr', 'de']);
  });

  it('translates the usage description', () => {
    const { strings } = JSON.parse(
      readProjectFile('ios/Pagelight/InfoPlist.xcstrings'),
    );
    expect(
      Object.keys(strings.NSPhotoLibraryUsageDescription.localizations),
    ).toEqual(['de', 'en', 'es', 'fr']);
  });

  it('opens the four file types', () => {
    expect(
      infoPlist.CFBundleDocumentTypes.flatMap(type => type.LSItemContentTypes),
    ).toEqual([
      'com.adobe.pdf',
      'org.openxmlformats.wordprocessingml.document',
      'public.plain-text',
      'public.json',
    ]);
  });

  it.each(['light', 'dark', 'tinted'])(
    'has a %s icon without an alpha channel',
    variant => {
      const bytes = readFileSync(
        path.join(
          PROJECT_ROOT,
          `ios/Pagelight/Images.xcassets/AppIcon.appiconset/${variant}.png`,
        ),
      );
      expect(bytes[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
    },
  );
});
