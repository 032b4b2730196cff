import fs from 'node:fs';
import path from 'node:path';

import { MS_PER_DAY } from '@/lib/time/units';
import { createEmptyWidgetCache } from '@/lib/widgets/widget-cache';
import { createTestCache, FRIDAY_AFTERNOON_MS, MAGHRIB_MS } from '@/tests/widgets/widget-fixtures';
import { buildIosTimelines } from '@/widgets/ios/ios-timelines';
import { WIDGET_PALETTES } from '@/widgets/widget-palettes';

import { findModifier, listNodes, listTexts, loadLayout } from './widget-runtime';

const layouts = {};
const debugLayouts = {};
const HOME_SCREEN_FAMILIES = ['systemSmall', 'systemMedium', 'systemLarge'];
const FAMILIES = [...HOME_SCREEN_FAMILIES, 'accessoryCircular', 'accessoryRectangular', 'accessoryInline'];
const IOS_17_ENVIRONMENT = {
  colorScheme: 'light',
  showsContainerBackground: true,
  widgetRenderingMode: 'fullColor',
  widgetContentMargins: {},
};

beforeAll(async () => {
  layouts.homeScreen = await loadLayout('home-screen-layout.tsx');
  layouts.lockScreen = await loadLayout('lock-screen-layout.tsx');
  debugLayouts.homeScreen = await loadLayout('home-screen-layout.tsx', { isDev: true });
  debugLayouts.lockScreen = await loadLayout('lock-screen-layout.tsx', { isDev: true });
});

/** Renders the entry that WidgetKit shows at `nowMs`, for a cache published on Friday afternoon. */
function renderWidget(
  widgetFamily,
  { cache = createTestCache(), nowMs = FRIDAY_AFTERNOON_MS, environment = {}, props, isDev } = {},
) {
  const kind = HOME_SCREEN_FAMILIES.includes(widgetFamily) ? 'homeScreen' : 'lockScreen';
  const entry = buildIosTimelines(cache, FRIDAY_AFTERNOON_MS)[kind].findLast(({ date }) => date <= nowMs);
  return (isDev ? debugLayouts : layouts)[kind](props ?? entry.props, {
    ...IOS_17_ENVIRONMENT,
    widgetFamily,
    ...environment,
  });
}

function findCountdown(tree) {
  return listNodes(tree).find(({ props }) => props.timerInterval);
}

function getBackgroundColor(tree) {
  return findModifier(tree, 'containerBackground').style.colors[0];
}

function readLibrarySource(packageName, relativePath) {
  return fs.readFileSync(path.join(__dirname, '../../../node_modules', packageName, relativePath), 'utf8');
}

describe.each(FAMILIES)('%s', (family) => {
  test('shows the next prayer and its time', () => {
    expect(listTexts(renderWidget(family)).join(' ')).toContain('Maghrib 6:04');
  });

  test('shows Isha from the instant of Maghrib', () => {
    expect(listTexts(renderWidget(family, { nowMs: MAGHRIB_MS })).join(' ')).toMatch(
      /^(Makkah )?(Friday 14 Sha‘ban )?Isha 7:34/,
    );
  });

  test('is in Arabic when the app is', () => {
    const tree = renderWidget(family, { cache: createTestCache({ language: 'ar', locationName: 'مكة' }) });

    expect(listTexts(tree).join(' ')).toMatch(/^[^A-Za-z]*المغرب[^A-Za-z]*$/);
  });

  test('opens Prayer Times', () => {
    expect(findModifier(renderWidget(family), 'widgetURL').url).toBe('ashwat://prayer-times');
  });

  test('asks for a location when the cache is empty', () => {
    const expectedText = family === 'accessoryCircular' ? 'Open the app' : 'Open the app to set location';

    expect(listTexts(renderWidget(family, { cache: createEmptyWidgetCache('en') }))).toEqual([expectedText]);
  });

  test('shows only a request to open the app when the cache has expired', () => {
    const tree = renderWidget(family, { nowMs: FRIDAY_AFTERNOON_MS + 31 * MS_PER_DAY });

    expect(listTexts(tree)).toEqual([expect.stringMatching(/^Open the app( to update prayer times)?$/)]);
    expect(findCountdown(tree)).toBeUndefined();
  });

  test('shows the same texts in a debug build', () => {
    expect(listTexts(renderWidget(family, { isDev: true }))).toEqual(listTexts(renderWidget(family)));
  });

  test('renders the placeholder, which has no props', () => {
    expect(findModifier(renderWidget(family, { props: {} }), 'containerBackground')).toBeDefined();
  });

  test('uses only views that the extension can draw', () => {
    const swiftSource = readLibrarySource('expo-widgets', 'ios/Widgets/DynamicView.swift');

    const viewTypes = listNodes(renderWidget(family)).map(({ type }) => type);

    expect(viewTypes.filter((type) => !swiftSource.includes(`case "${type}"`))).toEqual([]);
  });

  test('uses only modifiers that the extension registers', () => {
    const swiftSource =
      readLibrarySource('@expo/ui', 'ios/Modifiers/ViewModifierRegistry.swift') +
      readLibrarySource('expo-widgets', 'ios/Widgets/WidgetModifiers.swift');

    const modifiers = listNodes(renderWidget(family)).flatMap(({ props }) => props.modifiers ?? []);

    expect(modifiers.filter(({ $type }) => !swiftSource.includes(`register("${$type}")`))).toEqual([]);
  });
});

test.each([...HOME_SCREEN_FAMILIES, 'accessoryRectangular'])('%s counts down to the prayer', (family) => {
  expect(findCountdown(renderWidget(family)).props).toMatchObject({
    countsDown: true,
    timerInterval: { lower: FRIDAY_AFTERNOON_MS, upper: MAGHRIB_MS },
  });
});

test("the large widget lists the day's six times", () => {
  expect(listTexts(renderWidget('systemLarge')).slice(-12).join(' ')).toBe(
    'Fajr 5:41 AM Sunrise 7:00 AM Jumu‘ah 12:33 PM Asr 3:42 PM Maghrib 6:04 PM Isha 7:34 PM',
  );
});

test.each(['systemMedium', 'systemLarge'])('%s highlights the next prayer only', (family) => {
  const highlightedNodes = listNodes(renderWidget(family)).filter((node) => findModifier(node, 'background'));

  expect(highlightedNodes.map((node) => listTexts(node)[0])).toEqual(['Maghrib']);
});

test('in Arabic the medium widget has Fajr on the right', () => {
  const tree = renderWidget('systemMedium', { cache: createTestCache({ language: 'ar' }) });

  expect(listTexts(tree).slice(-2)).toEqual(['الفجر', '5:41']);
});

test.each([
  ['system', 'light', 'light'],
  ['system', 'dark', 'dark'],
  ['dark', 'light', 'dark'],
  ['light', 'dark', 'light'],
])('the %s theme on a %s device uses the %s palette', (theme, colorScheme, expectedPalette) => {
  const tree = renderWidget('systemSmall', {
    cache: createTestCache({ theme }),
    environment: { colorScheme },
  });

  expect(getBackgroundColor(tree)).toBe(WIDGET_PALETTES[expectedPalette].backgroundStart);
});

test.each([
  ['in StandBy', { showsContainerBackground: false }],
  ['on a tinted Home Screen', { widgetRenderingMode: 'accented' }],
])('the light theme uses light text %s, where the system removes the background', (_, environment) => {
  const tree = renderWidget('systemSmall', { cache: createTestCache({ theme: 'light' }), environment });

  expect(findModifier(findCountdown(tree), 'foregroundStyle').style.color).toBe(WIDGET_PALETTES.dark.gold);
});

test('on iOS 16 the widget draws its own background', () => {
  const tree = renderWidget('systemSmall', { environment: { widgetContentMargins: undefined } });

  expect(findModifier(tree, 'background').style.type).toBe('linearGradient');
});

test.each([
  ['full', createTestCache()],
  ['empty', createEmptyWidgetCache('ar')],
])('the props of a %s cache hold no null or undefined, which UserDefaults rejects', (_, cache) => {
  const listValues = (value) =>
    value && typeof value === 'object' ? Object.values(value).flatMap(listValues) : [value];

  const values = listValues(buildIosTimelines(cache, FRIDAY_AFTERNOON_MS));

  expect(values.filter((value) => value === null || value === undefined)).toEqual([]);
});
