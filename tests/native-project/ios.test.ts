import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { generateProject } from './generate-project';

const project = generateProject('ios');

const APP = 'Ashwat';
const EXTENSION = 'ExpoWidgetsTarget';
const APP_GROUP = 'group.app.ashwat';
const ARABIC_TEXT = /^\p{Script=Arabic}/u;

function readPlist(relativePath) {
  return plist.parse(project.readFile(relativePath));
}

function readStrings(relativePath) {
  const pairs = project.readFile(relativePath).matchAll(/^"?(\w+)"? = "(.*)";$/gm);
  return Object.fromEntries([...pairs].map(([, key, text]) => [key, text]));
}

function readXcodeProject() {
  return IOSConfig.XcodeUtils.getPbxproj(project.copyRoot);
}

function listPhasePaths(targetName, phaseName) {
  const xcodeProject = readXcodeProject();
  return xcodeProject
    .buildPhaseObject(`PBX${phaseName}BuildPhase`, phaseName, xcodeProject.findTargetKey(targetName))
    .files.map(({ value }) => xcodeProject.pbxBuildFileSection()[value].fileRef)
    .map((fileRef) => IOSConfig.XcodeUtils.unquote(xcodeProject.pbxFileReferenceSection()[fileRef].path));
}

test('the project has a widget extension target', () => {
  expect(readXcodeProject().pbxTargetByName(EXTENSION).productType).toContain('app-extension');
});

test.each([APP, EXTENSION])('%s belongs to the app group', (targetName) => {
  const entitlements = readPlist(`${targetName}/${targetName}.entitlements`);

  expect(entitlements['com.apple.security.application-groups']).toEqual([APP_GROUP]);
});

test.each([APP, EXTENSION])('%s keeps the timeline in the app group', (targetName) => {
  expect(readPlist(`${targetName}/Info.plist`).ExpoWidgetsAppGroupIdentifier).toBe(APP_GROUP);
});

describe.each([
  ['PrayerTimes', '.systemSmall, .systemMedium, .systemLarge'],
  ['NextPrayer', '.accessoryCircular, .accessoryRectangular, .accessoryInline'],
])('widget %s', (widgetName, expectedFamilies) => {
  const readSource = () => project.readFile(`${EXTENSION}/${widgetName}.swift`);

  test(`supports ${expectedFamilies}`, () => {
    expect(readSource()).toContain(`.supportedFamilies([${expectedFamilies}])`);
  });

  test('gets its entries from the windowed provider', () => {
    expect(readSource()).toMatch(
      /provider: WindowedTimelineProvider\(name: name\)\) \{ entry in\s+WidgetsEntryView\(entry: entry\.content\)/,
    );
  });

  test('is laid out left to right on every device', () => {
    expect(readSource()).toContain('.environment(\\.layoutDirection, .leftToRight)');
  });

  test.each([
    ['en', /^[A-Z]/],
    ['ar', ARABIC_TEXT],
  ])('has a picker name and description in %s', (language, expectedPattern) => {
    const strings = readStrings(`${EXTENSION}/${language}.lproj/Localizable.strings`);

    expect(strings[readSource().match(/\.configurationDisplayName\("(.*)"\)/)[1]]).toMatch(expectedPattern);
    expect(strings[readSource().match(/\.description\("(.*)"\)/)[1]]).toMatch(expectedPattern);
  });
});

test('the extension compiles each of its Swift files', () => {
  const swiftFileNames = project.listFiles(EXTENSION).filter((name) => name.endsWith('.swift'));

  expect(swiftFileNames).toContain('WindowedTimelineProvider.swift');
  expect(listPhasePaths(EXTENSION, 'Sources').sort()).toEqual(swiftFileNames.sort());
});

test('the extension bundles its privacy manifest and its strings', () => {
  expect(listPhasePaths(EXTENSION, 'Resources')).toEqual([
    'PrivacyInfo.xcprivacy',
    'en.lproj/Localizable.strings',
    'ar.lproj/Localizable.strings',
  ]);
});

test('the app bundles its privacy manifest and its strings', () => {
  expect(listPhasePaths(APP, 'Resources')).toEqual(
    expect.arrayContaining([
      'Ashwat/PrivacyInfo.xcprivacy',
      'en.lproj/InfoPlist.strings',
      'ar.lproj/InfoPlist.strings',
    ]),
  );
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist(`${APP}/PrivacyInfo.xcprivacy`)).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test.each([APP, EXTENSION])(
  "the privacy manifest of %s gives a reason for the app group's UserDefaults",
  (targetName) => {
    expect(readPlist(`${targetName}/PrivacyInfo.xcprivacy`).NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
    });
  },
);

test('there is no push entitlement', () => {
  expect(readPlist(`${APP}/${APP}.entitlements`)).not.toHaveProperty('aps-environment');
});

test('alerts may be time-sensitive', () => {
  expect(
    readPlist(`${APP}/${APP}.entitlements`)['com.apple.developer.usernotifications.time-sensitive'],
  ).toBe(true);
});

test('Live Activities are not declared', () => {
  expect(readPlist(`${APP}/Info.plist`)).not.toHaveProperty('NSSupportsLiveActivities');
});

test('the only usage strings are for location while in use and for the compass', () => {
  const usageKeys = Object.keys(readPlist(`${APP}/Info.plist`)).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  expect(usageKeys.sort()).toEqual(['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription']);
});

describe.each(['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription'])('%s', (key) => {
  test('is translated into Arabic', () => {
    expect(readStrings(`${APP}/Supporting/ar.lproj/InfoPlist.strings`)[key]).toMatch(ARABIC_TEXT);
  });

  test('is the English text by default', () => {
    const englishStrings = readStrings(`${APP}/Supporting/en.lproj/InfoPlist.strings`);

    expect(readPlist(`${APP}/Info.plist`)[key]).toBe(englishStrings[key]);
  });
});

test.each([
  ['ar', 'أشواط'],
  ['en', 'Ashwat'],
])('the app name in %s is %s', (language, expectedName) => {
  expect(readStrings(`${APP}/Supporting/${language}.lproj/InfoPlist.strings`).CFBundleDisplayName).toBe(
    expectedName,
  );
});

test('the background modes are those of the task libraries, without location or push', () => {
  expect(readPlist(`${APP}/Info.plist`).UIBackgroundModes).toEqual(['fetch', 'processing']);
});

test('the background refresh task is permitted', () => {
  expect(readPlist(`${APP}/Info.plist`).BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.expo.modules.backgroundtask.processing',
  ]);
});

test('the app opens ashwat:// links', () => {
  expect(readPlist(`${APP}/Info.plist`).CFBundleURLTypes[0].CFBundleURLSchemes).toContain('ashwat');
});

test("the device's language does not change the layout direction", () => {
  expect(readPlist(`${APP}/Info.plist`).ExpoLocalization_supportsRTL).toBe(false);
});

test.each(['AppIcon.appiconset', 'SplashScreenLogo.imageset'])('%s has an image', (assetName) => {
  expect(project.listFiles(`${APP}/Images.xcassets/${assetName}`)).toContainEqual(
    expect.stringMatching(/\.png$/),
  );
});

test('autolinking finds expo-widgets and skips the Android alarm module', () => {
  const packageNames = project.listLinkedModules().map(({ packageName }) => packageName);

  expect(packageNames.filter((name) => name.includes('widget'))).toEqual(['expo-widgets']);
});
