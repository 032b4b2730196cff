import fc from 'fast-check';

import { readSupplications } from '@/store/personal-supplications/personal-supplication-thunks';
import { settingsChanged } from '@/store/settings/settings-slice';
import { PERSISTED_RECORDS } from '@/store/storage/persisted-records';
import { readTasbihHistory } from '@/store/tasbih/tasbih-history-thunks';
import { readUmrahHistory } from '@/store/umrah/history-thunks';
import { selectRoundCount } from '@/store/umrah/umrah-selectors';
import { advanceTimers, createTestStore } from '@/tests/support/create-test-store';

import formatOneRecords from './format-1.json';

const FIXTURE_KEYS = Object.keys(formatOneRecords);

function createFixtureTexts() {
  return new Map(FIXTURE_KEYS.map((key) => [key, JSON.stringify(formatOneRecords[key])]));
}

/** Loads the store and every history. Returns each record that the app then holds, by key. */
async function readAllRecords(storedTexts) {
  const { store } = createTestStore({ storedTexts });
  await store.load();
  const { supplications, draft } = await store.dispatch(readSupplications());
  const collections = {
    'umrah/history/': await store.dispatch(readUmrahHistory()),
    'tasbih/history/': await store.dispatch(readTasbihHistory()),
    'personal-supplications/entries/': supplications,
  };
  await advanceTimers();

  return Object.fromEntries([
    ...PERSISTED_RECORDS.map(({ key, select }) => [key, select(store.getState())]),
    ...Object.entries(collections).flatMap(([prefix, values]) =>
      values.map((value) => [prefix + value.id, value]),
    ),
    ['personal-supplications/draft', draft],
  ]);
}

function getFixtureValues(keys) {
  return Object.fromEntries(keys.map((key) => [key, formatOneRecords[key].value]));
}

describe('storage format 1', () => {
  test('every record is restored with all its fields', async () => {
    expect(await readAllRecords(createFixtureTexts())).toMatchObject(getFixtureValues(FIXTURE_KEYS));
  });

  test('five counts and one undo open as a Tawaf count of 4', async () => {
    const { store } = createTestStore({ storedTexts: createFixtureTexts() });

    await store.load();

    expect(selectRoundCount(store.getState(), 'tawaf')).toBe(4);
  });
});

function createInvalidTextArbitrary(key) {
  const validText = JSON.stringify(formatOneRecords[key]);
  return fc.oneof(
    fc.string(),
    fc.nat(validText.length - 1).map((length) => validText.slice(0, length)),
    fc
      .integer({ min: 2 })
      .map((formatVersion) => JSON.stringify({ ...formatOneRecords[key], formatVersion })),
    fc.constantFrom(null, true, '', {}, [null]).map((value) => JSON.stringify({ formatVersion: 1, value })),
  );
}

describe.each(FIXTURE_KEYS)('an invalid record under %s', (key) => {
  function assertForInvalidTexts(assertResult) {
    const property = fc.asyncProperty(createInvalidTextArbitrary(key), async (invalidText) => {
      const storedTexts = createFixtureTexts().set(key, invalidText);
      assertResult({ records: await readAllRecords(storedTexts), storedTexts, invalidText });
    });
    return fc.assert(property, { numRuns: 12 });
  }

  test('leaves the other records unchanged', () =>
    assertForInvalidTexts(({ records }) => {
      expect(records).toMatchObject(getFixtureValues(FIXTURE_KEYS.filter((otherKey) => otherKey !== key)));
    }));

  test('is kept under another key', () =>
    assertForInvalidTexts(({ storedTexts, invalidText }) => {
      expect([...storedTexts]).toContainEqual([expect.stringContaining(`invalid/${key}/`), invalidText]);
    }));
});

describe('start-up', () => {
  test('a failed read is not followed by any write', async () => {
    const { store, services, storedTexts } = createTestStore({ storedTexts: createFixtureTexts() });
    jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('Disk error.'));

    await expect(store.load()).rejects.toThrow('Disk error.');
    store.dispatch(settingsChanged({ lang: 'ar' }));
    await advanceTimers();

    expect(storedTexts).toEqual(createFixtureTexts());
  });

  test('no history is read', async () => {
    const { store, services } = createTestStore({ storedTexts: createFixtureTexts() });
    const getAllKeys = jest.spyOn(services.storage, 'getAllKeys');

    await store.load();

    expect(getAllKeys).not.toHaveBeenCalled();
  });
});
