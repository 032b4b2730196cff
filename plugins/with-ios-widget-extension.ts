import fs from 'node:fs';
import path from 'node:path';

import { IOSConfig, withXcodeProject, type ConfigPlugin, type XcodeProject } from 'expo/config-plugins';

import pickerStrings from '../locales/native/widget-picker.json';

/** The name that expo-widgets gives the extension's target, group and directory. */
const TARGET_NAME = 'ExpoWidgetsTarget';

const PROVIDER_FILE_NAME = 'WindowedTimelineProvider.swift';

/** The extension reads the timeline from the app group's UserDefaults, which is reason 1C8F.1. */
const PRIVACY_MANIFEST = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE plist PUBLIC "-//Apple//DTD PLIST 1.0//EN" "http://www.apple.com/DTDs/PropertyList-1.0.dtd">
<plist version="1.0">
<dict>
  <key>NSPrivacyTracking</key>
  <false/>
  <key>NSPrivacyAccessedAPITypes</key>
  <array>
    <dict>
      <key>NSPrivacyAccessedAPIType</key>
      <string>NSPrivacyAccessedAPICategoryUserDefaults</string>
      <key>NSPrivacyAccessedAPITypeReasons</key>
      <array><string>1C8F.1</string></array>
    </dict>
  </array>
</dict>
</plist>
`;

/** Rewrites the widget declarations that expo-widgets generates. */
function adaptWidgets(targetDirectory: string): void {
  for (const fileName of fs.readdirSync(targetDirectory).filter((name) => name.endsWith('.swift'))) {
    const filePath = path.join(targetDirectory, fileName);
    const source = fs
      .readFileSync(filePath, 'utf8')
      .replace('provider: WidgetsTimelineProvider(', 'provider: WindowedTimelineProvider(')
      // The layouts mirror themselves for the app's language, so the device's language must not mirror them again.
      .replace(
        'WidgetsEntryView(entry: entry)',
        'WidgetsEntryView(entry: entry.content).environment(\\.layoutDirection, .leftToRight)',
      );
    fs.writeFileSync(filePath, source);
  }
}

/** A prebuild without --clean finds the references of the previous run. */
function hasReference(project: XcodeProject, groupName: string, fileName: string): boolean {
  const group = IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
  return group?.children.some(({ comment }: { comment?: string }) => comment === fileName) ?? false;
}

function addTimelineProvider(project: XcodeProject, projectRoot: string, targetDirectory: string): void {
  fs.copyFileSync(
    path.join(projectRoot, 'plugins/ios', PROVIDER_FILE_NAME),
    path.join(targetDirectory, PROVIDER_FILE_NAME),
  );
  if (hasReference(project, TARGET_NAME, PROVIDER_FILE_NAME)) return;
  IOSConfig.XcodeUtils.addBuildSourceFileToGroup({
    filepath: PROVIDER_FILE_NAME,
    groupName: TARGET_NAME,
    project,
    targetUuid: project.findTargetKey(TARGET_NAME),
  });
}

function addResource(
  project: XcodeProject,
  targetDirectory: string,
  relativePath: string,
  contents: string,
): void {
  const filePath = path.join(targetDirectory, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, contents);

  const targetUuid = project.findTargetKey(TARGET_NAME);
  if (!project.buildPhase('Resources', targetUuid)) {
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  }
  const groupName = path.posix.join(TARGET_NAME, path.posix.dirname(relativePath));
  if (hasReference(project, groupName, path.basename(relativePath))) return;
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    filepath: relativePath,
    groupName,
    project,
    targetUuid,
    isBuildFile: true,
  });
}

/** Completes the extension that expo-widgets generates: timeline provider, picker strings and privacy manifest. */
const withIosWidgetExtension: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const targetDirectory = path.join(mod.modRequest.platformProjectRoot, TARGET_NAME);
    adaptWidgets(targetDirectory);
    addTimelineProvider(mod.modResults, mod.modRequest.projectRoot, targetDirectory);
    addResource(mod.modResults, targetDirectory, 'PrivacyInfo.xcprivacy', PRIVACY_MANIFEST);
    for (const [language, strings] of Object.entries(pickerStrings)) {
      const lines = Object.entries(strings).map(([key, text]) => `"${key}" = ${JSON.stringify(text)};\n`);
      addResource(mod.modResults, targetDirectory, `${language}.lproj/Localizable.strings`, lines.join(''));
    }
    return mod;
  });

export default withIosWidgetExtension;
