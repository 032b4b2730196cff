import { XML } from 'expo/config-plugins';

import { ANDROID_WIDGET_NAMES } from '@/services/widget-publisher/widget-publisher';

import { generateProject } from './generate-project';

const project = generateProject('android');

const RESOURCES = 'app/src/main/res';

function readXml(relativePath) {
  return XML.parseXMLAsync(project.readFile(relativePath));
}

async function readManifest(sourceSet = 'main') {
  return (await readXml(`app/src/${sourceSet}/AndroidManifest.xml`)).manifest;
}

async function readApplication() {
  return (await readManifest()).application[0];
}

async function findPermission(name, sourceSet?) {
  const permissions = (await readManifest(sourceSet))['uses-permission'];
  return permissions.find(({ $ }) => $['android:name'] === `android.permission.${name}`)?.$;
}

async function readStrings(relativePath) {
  const { resources } = await readXml(`${RESOURCES}/${relativePath}`);
  return Object.fromEntries(resources.string.map(({ $, _ }) => [$.name, _]));
}

describe.each(ANDROID_WIDGET_NAMES)('widget %s', (widgetName) => {
  const providerName = `widgetprovider_${widgetName.toLowerCase()}`;
  const readProvider = async () =>
    (await readXml(`${RESOURCES}/xml/${providerName}.xml`))['appwidget-provider'].$;
  const findReceiver = async () =>
    (await readApplication()).receiver.find(({ $ }) => $['android:name'] === `.widget.${widgetName}`);

  test('has a receiver', async () => {
    expect((await findReceiver())['meta-data'][0].$['android:resource']).toBe(`@xml/${providerName}`);
  });

  test('has a provider class', () => {
    expect(project.listFiles('app/src/main/java/app/ashwat/widget')).toContain(`${widgetName}.java`);
  });

  test('is allowed on the home screen and the lock screen', async () => {
    expect((await readProvider())['android:widgetCategory']).toBe('home_screen|keyguard');
  });

  test('is also refreshed every 30 minutes, in case its alarm is lost', async () => {
    expect((await readProvider())['android:updatePeriodMillis']).toBe('1800000');
  });

  test.each(['drawable', 'drawable-b+ar'])('has a picker preview in %s', async (directory) => {
    const resourceName = (await readProvider())['android:previewImage'].replace('@drawable/', '');

    expect(project.listFiles(`${RESOURCES}/${directory}`)).toContain(`${resourceName}.png`);
  });

  test.each([
    ['values', /^[A-Z]/],
    ['values-b+ar', /^\p{Script=Arabic}/u],
  ])('has a picker label and description in %s', async (directory, expectedPattern) => {
    const resourceName = (reference) => reference.replace('@string/', '');
    const strings = await readStrings(`${directory}/widget_strings.xml`);
    const aliases = await readStrings('values/strings.xml');
    const label = (await findReceiver()).$['android:label'];
    const description = aliases[resourceName((await readProvider())['android:description'])];

    expect(strings[resourceName(label)]).toMatch(expectedPattern);
    expect(strings[resourceName(description)]).toMatch(expectedPattern);
  });
});

test('the fonts of the widgets are native assets', () => {
  expect(project.listFiles('app/src/main/assets/fonts')).toEqual([
    'MaterialCommunityIcons.ttf',
    'Rubik_500Medium.ttf',
    'Rubik_700Bold.ttf',
  ]);
});

test('autolinking finds the widget alarm module', () => {
  const linkedModule = project.listLinkedModules().find(({ packageName }) => packageName === 'widget-alarm');

  expect(linkedModule.projects[0].modules[0].classifier).toBe('app.ashwat.widgetalarm.WidgetAlarmModule');
});

test('autolinking skips the iOS widget libraries', () => {
  const packageNames = project.listLinkedModules().map(({ packageName }) => packageName);

  expect(packageNames.filter((name) => ['expo-widgets', '@expo/ui'].includes(name))).toEqual([]);
});

test('the widget alarm is re-armed after a reboot, an app update and a clock change', async () => {
  const { manifest } = await readXml('../modules/widget-alarm/android/src/main/AndroidManifest.xml');

  const actions = manifest.application[0].receiver[0]['intent-filter'][0].action;

  expect(actions.map(({ $ }) => $['android:name'])).toEqual([
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIME_SET',
  ]);
});

test('the manifest requests exact alarms, foreground location, fast sensors and vibration only', async () => {
  const removedInRelease = (await readManifest('release'))['uses-permission'].map(
    ({ $ }) => $['android:name'],
  );

  const requestedPermissions = (await readManifest())['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove' && !removedInRelease.includes($['android:name']))
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(requestedPermissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'HIGH_SAMPLING_RATE_SENSORS',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('SCHEDULE_EXACT_ALARM is limited to Android 12', async () => {
  expect((await findPermission('SCHEDULE_EXACT_ALARM'))['android:maxSdkVersion']).toBe('32');
});

test('the release manifest removes INTERNET', async () => {
  expect((await findPermission('INTERNET', 'release'))['tools:node']).toBe('remove');
});

test('debug builds keep INTERNET for Metro', async () => {
  expect(await findPermission('INTERNET')).toEqual({ 'android:name': 'android.permission.INTERNET' });
});

test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'ACTIVITY_RECOGNITION'])(
  '%s is removed even when a library declares it',
  async (permissionName) => {
    expect((await findPermission(permissionName))['tools:node']).toBe('remove');
  },
);

test('cloud backup is off', async () => {
  expect((await readApplication()).$['android:allowBackup']).toBe('false');
});

test('the main activity opens ashwat:// links', async () => {
  const intentFilters = (await readApplication()).activity[0]['intent-filter'];

  expect(intentFilters.flatMap(({ data = [] }) => data)).toEqual([{ $: { 'android:scheme': 'ashwat' } }]);
});

test.each([
  ['values', 'Ashwat'],
  ['values-b+ar', '"أشواط"'],
])('the app name in %s is %s', async (directory, expectedName) => {
  expect((await readStrings(`${directory}/strings.xml`)).app_name).toBe(expectedName);
});

test("the device's language does not change the layout direction", async () => {
  expect((await readStrings('values/strings.xml')).ExpoLocalization_supportsRTL).toBe('false');
});

test('the adaptive icon has background, foreground and monochrome layers', async () => {
  const icon = (await readXml(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`))['adaptive-icon'];

  expect(Object.keys(icon)).toEqual(expect.arrayContaining(['background', 'foreground', 'monochrome']));
});

test.each(['notification_icon.png', 'splashscreen_logo.png'])('%s is generated', (fileName) => {
  expect(project.listFiles(`${RESOURCES}/drawable-xxhdpi`)).toContain(fileName);
});
