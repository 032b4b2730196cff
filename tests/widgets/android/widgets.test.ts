import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { AppRegistry, NativeModules } from 'react-native';

import { MS_PER_DAY } from '@/lib/time/units';
import { createEmptyWidgetCache } from '@/lib/widgets/widget-cache';
import { WidgetAlarm } from '@/modules/widget-alarm';
import { createDeviceWidgetPublisher } from '@/services/widget-publisher/create-device-widget-publisher.android';
import { ANDROID_WIDGET_NAMES } from '@/services/widget-publisher/widget-publisher';
import { createTestCache, FRIDAY_AFTERNOON_MS, MAGHRIB_MS } from '@/tests/widgets/widget-fixtures';
import { registerWidgets } from '@/widgets/register-widgets.android';
import { WIDGET_PALETTES } from '@/widgets/widget-palettes';

// react-native-android-widget runs unmocked, down to the trees that it passes to its native module.
jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  StyleSheet: { create: (styles) => styles },
  AppRegistry: { registerHeadlessTask: jest.fn() },
  NativeModules: {
    AndroidWidget: { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn(), requestPinWidget: jest.fn() },
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => ({
  glyphMap: jest.requireActual(
    '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json',
  ),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo', () => ({ requireNativeModule: () => ({ scheduleUpdate: jest.fn() }) }));

const { AndroidWidget } = NativeModules;
const COMPACT = { widgetName: 'NextPrayer', widgetId: 1, width: 170, height: 190 };
const FULL_DAY = { widgetName: 'PrayerDay', widgetId: 2, width: 350, height: 300 };

registerWidgets();
const runHeadlessTask = AppRegistry.registerHeadlessTask.mock.calls[0][1]();

function publish(cache = createTestCache()) {
  return createDeviceWidgetPublisher().publish(cache, FRIDAY_AFTERNOON_MS);
}

/** Runs the task that Android starts for an update, and returns the light and dark trees that it draws. */
async function updateWidget(widgetInfo, nowMs = FRIDAY_AFTERNOON_MS) {
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
  await runHeadlessTask({ ...widgetInfo, widgetAction: 'WIDGET_UPDATE' });
  return AndroidWidget.drawWidgetById.mock.lastCall[0];
}

function listNodes(node) {
  return [node, ...node.children.flatMap(listNodes)];
}

/** Returns the texts, without icons, from top to bottom and from left to right. */
function listTexts(tree) {
  return listNodes(tree)
    .filter(({ props }) => props.fontFamily?.startsWith('Rubik'))
    .map(({ props }) => props.text);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  getLocales.mockReturnValue([{ languageCode: 'en' }]);
  AndroidWidget.getWidgetInfo.mockResolvedValue([]);
});

describe.each([COMPACT, FULL_DAY])('$widgetName', (widgetInfo) => {
  test('added after a publication, it shows the next prayer', async () => {
    await publish();

    const { light } = await updateWidget(widgetInfo);

    expect(listTexts(light).join(' ')).toMatch(/^Makkah (Friday 14 Sha‘ban )?Maghrib 6:04 PM/);
  });

  test('is described to a screen reader', async () => {
    await publish();

    const { light } = await updateWidget(widgetInfo);

    expect(light.props.accessibilityLabel).toBe('Next prayer: Maghrib, 6:04 PM, Makkah');
  });

  test('opens Prayer Times', async () => {
    await publish();

    const { light } = await updateWidget(widgetInfo);

    expect(light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'ashwat://prayer-times' },
    });
  });

  test("asks for a location before the app's first launch", async () => {
    expect(listTexts((await updateWidget(widgetInfo)).light)).toEqual(['Open the app to set location']);
  });

  test('shows only a request to open the app when the cache has expired', async () => {
    await publish();

    const { light } = await updateWidget(widgetInfo, FRIDAY_AFTERNOON_MS + 31 * MS_PER_DAY);

    expect(listTexts(light)).toEqual(['Open the app to update prayer times']);
  });
});

test('a publication redraws every placed widget', async () => {
  AndroidWidget.getWidgetInfo.mockImplementation(async (name) =>
    [COMPACT, FULL_DAY].filter(({ widgetName }) => widgetName === name),
  );

  await publish();

  expect(AndroidWidget.drawWidgetById.mock.calls.map(([, widgetName]) => widgetName)).toEqual(
    ANDROID_WIDGET_NAMES,
  );
});

test('no alarm is set while no widget is placed', async () => {
  await publish();

  expect(WidgetAlarm.scheduleUpdate).not.toHaveBeenCalled();
});

test('an update sets the alarm for the shown prayer', async () => {
  await publish();

  await updateWidget(COMPACT);

  expect(WidgetAlarm.scheduleUpdate.mock.calls).toEqual([[MAGHRIB_MS]]);
});

test('the alarms alone carry the widget through every cached prayer to the expired state', async () => {
  const cache = createTestCache();
  await publish(cache);
  let updateCount = 0;
  let trees;

  for (let nowMs = FRIDAY_AFTERNOON_MS; nowMs; nowMs = WidgetAlarm.scheduleUpdate.mock.lastCall?.[0]) {
    WidgetAlarm.scheduleUpdate.mockClear();
    trees = await updateWidget(COMPACT, nowMs);
    updateCount += 1;
  }

  // Friday's Maghrib and Isha, five prayers on each of 30 days, and the expired state.
  expect(updateCount).toBe(2 + 5 * 30 + 1);
  expect(listTexts(trees.light)).toEqual(['Open the app to update prayer times']);
});

test('removing a widget sets no alarm', async () => {
  await publish();

  await runHeadlessTask({ ...COMPACT, widgetAction: 'WIDGET_DELETED' });

  expect(WidgetAlarm.scheduleUpdate).not.toHaveBeenCalled();
});

test("the full-day widget lists the day's six times", async () => {
  await publish();

  expect(
    listTexts((await updateWidget(FULL_DAY)).light)
      .slice(4)
      .join(' '),
  ).toBe('Fajr 5:41 AM Sunrise 7:00 AM Jumu‘ah 12:33 PM Asr 3:42 PM Maghrib 6:04 PM Isha 7:34 PM');
});

test('a low full-day widget shows the five prayers side by side, with Fajr on the right in Arabic', async () => {
  await publish(createTestCache({ language: 'ar' }));

  expect(
    listTexts((await updateWidget({ ...FULL_DAY, height: 150 })).light)
      .slice(4)
      .join(' '),
  ).toBe('العشاء 7:34 المغرب 6:04 العصر 3:42 الجمعة 12:33 الفجر 5:41');
});

test('the full-day widget highlights the next prayer only', async () => {
  await publish();

  const highlightedNodes = listNodes((await updateWidget(FULL_DAY)).light).filter(
    ({ props }) => props.backgroundColor,
  );

  expect(highlightedNodes.map(listTexts)).toEqual([['Maghrib', '6:04 PM']]);
});

test('text shrinks in a widget smaller than its design size', async () => {
  await publish();
  const getTimeSize = ({ light }) => listNodes(light).at(-1).props.fontSize;

  expect(getTimeSize(await updateWidget({ ...COMPACT, width: 110 }))).toBeLessThan(
    getTimeSize(await updateWidget(COMPACT)),
  );
});

test.each([
  ['system', ['light', 'dark']],
  ['dark', ['dark', 'dark']],
  ['light', ['light', 'light']],
])('the %s theme draws the day and night images with the palettes %p', async (theme, expectedSchemes) => {
  await publish(createTestCache({ theme }));

  const { light, dark } = await updateWidget(COMPACT);

  expect([light, dark].map(({ props }) => props.backgroundGradient.from)).toEqual(
    expectedSchemes.map((scheme) => WIDGET_PALETTES[scheme].backgroundStart),
  );
});

test('publishing an empty cache removes the times', async () => {
  await publish();

  await publish(createEmptyWidgetCache('ar'));

  expect(listTexts((await updateWidget(COMPACT)).light)).toEqual(['افتح التطبيق لتحديد الموقع']);
});

test("before the first launch the message is in the device's language", async () => {
  getLocales.mockReturnValue([{ languageCode: 'ar' }]);

  expect(listTexts((await updateWidget(COMPACT)).light)).toEqual(['افتح التطبيق لتحديد الموقع']);
});

test.each([
  ['truncated', async () => '{"prayerDays":[{"da'],
  ['of another format', async () => '{"days":[]}'],
  ['unreadable', () => Promise.reject(new Error('Disk I/O error'))],
])('a cache that is %s replaces the time with a request to open the app', async (_, readItem) => {
  AsyncStorage.getItem.mockImplementationOnce(readItem);

  expect(listTexts((await updateWidget(COMPACT)).light)).toEqual(['Open the app to set location']);
});

test("requestPin opens the launcher's prompt for the widget", async () => {
  await createDeviceWidgetPublisher().requestPin('PrayerDay');

  expect(AndroidWidget.requestPinWidget).toHaveBeenCalledWith('PrayerDay');
});
