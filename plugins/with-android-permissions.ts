import path from 'node:path';

import { withAndroidManifest, withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

const SCHEDULE_EXACT_ALARM = 'android.permission.SCHEDULE_EXACT_ALARM';

/** Android 12 has only SCHEDULE_EXACT_ALARM. From Android 13, USE_EXACT_ALARM is granted at install. */
const withAndroid12ExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const attributes = { 'android:name': SCHEDULE_EXACT_ALARM, 'android:maxSdkVersion': '32' };
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => $['android:name'] !== SCHEDULE_EXACT_ALARM,
    );
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return mod;
  });

/** `blockedPermissions` would also apply to debug builds, which need INTERNET to reach Metro. */
const withoutReleaseInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: path.join(mod.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': {
              $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
            },
          },
        },
      });
      return mod;
    },
  ]);

const withAndroidPermissions: ConfigPlugin = (config) =>
  withoutReleaseInternet(withAndroid12ExactAlarms(config));

export default withAndroidPermissions;
