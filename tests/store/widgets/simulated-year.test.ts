import { findNextPrayer } from '@/lib/prayer-times/find-next-prayer';
import { getPrayerLabel } from '@/lib/prayer-times/get-prayer-label';
import { formatClockTime } from '@/lib/time/format-clock-time';
import { MS_PER_DAY } from '@/lib/time/units';
import { buildWidgetTimeline, getWidgetEntry } from '@/lib/widgets/widget-timeline';
import { getTranslator } from '@/locales/get-translator';
import {
  selectDisplayTimeZone,
  selectPrayerDayCalculator,
} from '@/store/prayer-times/prayer-times-selectors';
import { advanceTimers, openTestStore } from '@/tests/support/create-test-store';

const t = getTranslator('en');

const START_MS = Date.parse('2027-01-01T09:00Z');
const WEEK_MS = 7 * MS_PER_DAY;
const WEEK_COUNT = 53;

/** Where the user is from each week on: Ramadan in Makkah, both DST changes in London, midsummer in Oslo. */
const POSITIONS_BY_WEEK = {
  0: '-6.2,106.85',
  4: '21.4225,39.8262',
  11: '51.507,-0.128',
  22: '59.91,10.75',
  28: '-13.83,-171.77',
  36: '51.507,-0.128',
};

/** The calls that Home makes for its next prayer. */
function getHomePrayer(state, nowMs) {
  const tz = selectDisplayTimeZone(state);
  const { name, atMs, prayerDay } = findNextPrayer(selectPrayerDayCalculator(state), tz, nowMs);
  const time = formatClockTime(atMs, { tz, uses24HourClock: false, t });
  return { atMs, text: `${getPrayerLabel(name, prayerDay.date, t)} ${time}` };
}

function getWidgetText({ nextPrayer }) {
  return `${nextPrayer.label} ${nextPrayer.time.replace('≈', '')}`;
}

test('over a year of weekly opens and travel, both widgets equal Home on each side of every prayer', async () => {
  const { store, services } = await openTestStore({ settings: { locationMode: 'gps' } });
  const samples = [];
  const timeZones = new Set();

  for (let weekIndex = 0; weekIndex < WEEK_COUNT; weekIndex++) {
    const openedAtMs = START_MS + weekIndex * WEEK_MS;
    services.appState.setInForeground(false);
    services.clock.setTime(new Date(openedAtMs).toISOString());
    if (weekIndex in POSITIONS_BY_WEEK) services.location.setParameter(POSITIONS_BY_WEEK[weekIndex]);
    services.appState.setInForeground(true);
    await advanceTimers();

    const state = store.getState();
    const cache = services.widgetPublisher.publishedCache;
    const iosTimeline = buildWidgetTimeline(cache, openedAtMs, t);
    timeZones.add(selectDisplayTimeZone(state));

    let { atMs } = getHomePrayer(state, openedAtMs);
    for (; atMs <= openedAtMs + WEEK_MS; { atMs } = getHomePrayer(state, atMs)) {
      for (const nowMs of [atMs - 1, atMs]) {
        samples.push({
          nowMs,
          home: getHomePrayer(state, nowMs).text,
          ios: getWidgetText(iosTimeline.findLast(({ startMs }) => startMs <= nowMs)),
          android: getWidgetText(getWidgetEntry(cache, nowMs, t)),
        });
      }
    }
  }

  expect(samples.filter(({ home, ios, android }) => ios !== home || android !== home)).toEqual([]);
  expect(samples).toHaveLength(WEEK_COUNT * 7 * 5 * 2);
  expect(timeZones.size).toBe(5);
});
