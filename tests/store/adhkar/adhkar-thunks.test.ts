import { getAdhkarItems } from '@/lib/adhkar/adhkar-items';
import { MS_PER_DAY } from '@/lib/time/units';
import {
  selectAdhkarCount,
  selectAdhkarPeriod,
  selectUnfinishedItemCount,
} from '@/store/adhkar/adhkar-selectors';
import { countAdhkarItem, undoAdhkarItem } from '@/store/adhkar/adhkar-thunks';
import { calculationOptionsChanged } from '@/store/calculation/calculation-slice';
import { createAdhkarRecords } from '@/tests/support/create-adhkar-records';
import { advanceTimers, openTestStore } from '@/tests/support/create-test-store';

const findItem = (id) => getAdhkarItems('evening').find((item) => item.id === id);
const IKHLAS = findItem('al-ikhlas');
const ISTIGHFAR = findItem('astaghfirullah');

function getPeriod({ store, services }) {
  return selectAdhkarPeriod(store.getState(), services.clock.now());
}

function getCount(app, window, item) {
  return selectAdhkarCount(app.store.getState(), { date: getPeriod(app).date, window }, item);
}

async function tapItem({ store }, window, item, tapCount = 1) {
  for (let index = 0; index < tapCount; index++) store.dispatch(countAdhkarItem(window, item));
  await advanceTimers();
}

function listAdhkarKeys({ storedTexts }) {
  return [...storedTexts.keys()].filter((key) => key.startsWith('adhkar/')).sort();
}

test('a count stops at the repeat count', async () => {
  const app = await openTestStore();

  await tapItem(app, 'evening', IKHLAS, 5);

  expect(getCount(app, 'evening', IKHLAS)).toBe(3);
});

test('the last repetition has its own haptic, and a surplus tap has none', async () => {
  const app = await openTestStore();

  await tapItem(app, 'evening', IKHLAS, 4);

  expect(app.services.haptics.events).toEqual(['count', 'count', 'success']);
});

test('undo reopens a finished item', async () => {
  const app = await openTestStore({ records: createAdhkarRecords('evening', Infinity) });

  app.store.dispatch(undoAdhkarItem('evening', IKHLAS));

  expect(getCount(app, 'evening', IKHLAS)).toBe(2);
  expect(selectUnfinishedItemCount(app.store.getState(), { date: '2027-01-15', window: 'evening' })).toBe(1);
});

test('undo at 0 stores nothing', async () => {
  const app = await openTestStore();

  app.store.dispatch(undoAdhkarItem('evening', IKHLAS));
  await advanceTimers();

  expect(listAdhkarKeys(app)).toEqual([]);
});

test('a count survives a restart', async () => {
  const app = await openTestStore();
  await tapItem(app, 'evening', IKHLAS, 2);

  const restartedApp = await openTestStore({ storedTexts: app.storedTexts });

  expect(getCount(restartedApp, 'evening', IKHLAS)).toBe(2);
});

test('each window has its own count of an item', async () => {
  const app = await openTestStore();

  await tapItem(app, 'morning', IKHLAS);

  expect(getCount(app, 'evening', IKHLAS)).toBe(0);
});

test('the istighfar count is shared by both windows and stored once', async () => {
  const app = await openTestStore();

  await tapItem(app, 'morning', ISTIGHFAR, 60);
  await tapItem(app, 'evening', ISTIGHFAR, 5);

  expect(getCount(app, 'morning', ISTIGHFAR)).toBe(65);
  expect(listAdhkarKeys(app)).toEqual(['adhkar/daily']);
});

test.each([IKHLAS, ISTIGHFAR])('a tap on $id is one write', async (item) => {
  const app = await openTestStore();
  const setItem = jest.spyOn(app.services.storage, 'setItem');

  await tapItem(app, 'evening', item);

  expect(setItem).toHaveBeenCalledTimes(1);
});

test.each([
  ['2027-01-16T05:30+03:00', 2],
  ['2027-01-16T05:50+03:00', 0],
])(
  'with Fajr at 05:41, a count of 2 from the evening before reads at %s as %d',
  async (instant, expectedCount) => {
    const app = await openTestStore();
    await tapItem(app, 'evening', IKHLAS, 2);

    app.services.clock.setTime(instant);

    expect(getCount(app, 'evening', IKHLAS)).toBe(expectedCount);
  },
);

test("the first tap of a new prayer day does not bring back the previous day's other counts", async () => {
  const app = await openTestStore({ records: createAdhkarRecords('evening', 5, '2027-01-14') });

  await tapItem(app, 'evening', IKHLAS);

  expect(getCount(app, 'evening', findItem('al-falaq'))).toBe(0);
});

test('in Oslo the evening progress is kept past midnight', async () => {
  const settings = { locationMode: 'gps', cityId: null, lat: 59.91, lng: 10.75, tz: 'Europe/Oslo' };
  const app = await openTestStore({ settings, location: '59.91,10.75', now: '2027-06-21T23:50+02:00' });
  await tapItem(app, 'evening', IKHLAS);

  app.services.clock.setTime('2027-06-22T00:05+02:00');
  await tapItem(app, 'evening', IKHLAS);

  expect(getCount(app, 'evening', IKHLAS)).toBe(2);
});

test('a month of use stores the same three keys', async () => {
  const app = await openTestStore();

  for (let dayIndex = 0; dayIndex < 30; dayIndex++) {
    app.services.clock.setTime(new Date(app.services.clock.now() + MS_PER_DAY).toISOString());
    await tapItem(app, 'morning', IKHLAS);
    await tapItem(app, 'evening', IKHLAS);
    await tapItem(app, 'evening', ISTIGHFAR);
  }

  expect(listAdhkarKeys(app)).toEqual(['adhkar/daily', 'adhkar/evening', 'adhkar/morning']);
});

test('a stored count above the repeat count reads as finished', async () => {
  const records = {
    'adhkar/evening': { date: '2027-01-15', countsByItemId: { 'al-ikhlas': 9, removed: 1 } },
  };

  expect(getCount(await openTestStore({ records }), 'evening', IKHLAS)).toBe(3);
});

test('the Hanafi Asr delays the evening window', async () => {
  const app = await openTestStore({ now: '2027-01-15T15:45+03:00' });
  expect(getPeriod(app).currentWindow).toBe('evening');

  app.store.dispatch(calculationOptionsChanged({ asrShadowFactor: 2 }));

  expect(getPeriod(app).currentWindow).toBeNull();
});

test('without a location no window is current, and counting still works', async () => {
  const app = await openTestStore({ settings: null });

  await tapItem(app, 'evening', IKHLAS);

  expect(getPeriod(app).currentWindow).toBeNull();
  expect(getCount(app, 'evening', IKHLAS)).toBe(1);
});

test('a count is announced to screen readers', async () => {
  const { store, services } = await openTestStore();

  store.dispatch(countAdhkarItem('evening', IKHLAS));

  expect(services.screenReader.announcements).toEqual(['1 of 3']);
});
