import { number, object } from 'valibot';

import { createMemoryStorage } from '@/dev/fakes/create-memory-storage';
import { createRecordStore } from '@/store/storage/create-record-store';
import { RETRY_DELAY_MS, SLOW_WRITE_THRESHOLD_MS } from '@/store/storage/create-write-queue';
import { serializeRecord } from '@/store/storage/record-format';
import { advanceTimers } from '@/tests/support/create-test-store';
import { readStoredValue } from '@/tests/support/stored-records';

const schema = object({ count: number() });

function setUpRecordStore(initialTexts = {}) {
  jest.useFakeTimers();
  const storedTexts = new Map(Object.entries(initialTexts));
  const storage = createMemoryStorage(storedTexts);
  const setItem = jest.spyOn(storage, 'setItem');
  const onOverdueChange = jest.fn();
  const recordStore = createRecordStore({ storage, clock: { now: () => 1000 } }, onOverdueChange);

  function delayNextWrite(delayMs) {
    setItem.mockImplementationOnce(async (key, text) => {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      storedTexts.set(key, text);
    });
  }

  function failNextWrite() {
    setItem.mockRejectedValueOnce(new Error('Disk full.'));
  }

  return { recordStore, storage, storedTexts, setItem, onOverdueChange, delayNextWrite, failNextWrite };
}

describe('writing', () => {
  test('a write starts synchronously', () => {
    const { recordStore, setItem } = setUpRecordStore();

    recordStore.write('a/current', { count: 1 });

    expect(setItem).toHaveBeenCalledWith('a/current', '{"formatVersion":1,"value":{"count":1}}');
  });

  test('a slow write does not overwrite a later write to the same key', async () => {
    const { recordStore, storedTexts, delayNextWrite } = setUpRecordStore();
    delayNextWrite(500);

    recordStore.write('a/current', { count: 1 });
    recordStore.write('a/current', { count: 2 });
    await advanceTimers(500);

    expect(readStoredValue(storedTexts, 'a/current')).toEqual({ count: 2 });
  });

  test('a write waits for an earlier write in its key group', async () => {
    const { recordStore, storedTexts, delayNextWrite } = setUpRecordStore();
    delayNextWrite(500);

    recordStore.write('a/history/1', { count: 7 });
    recordStore.write('a/current', { count: 0 });
    await advanceTimers(499);

    expect(storedTexts.size).toBe(0);
  });

  test('a write does not wait for another key group', async () => {
    const { recordStore, storedTexts, delayNextWrite } = setUpRecordStore();
    delayNextWrite(500);

    recordStore.write('a/current', { count: 1 });
    recordStore.write('b/current', { count: 2 });
    await advanceTimers();

    expect([...storedTexts.keys()]).toEqual(['b/current']);
  });

  test('a failed write is retried', async () => {
    const { recordStore, storedTexts, failNextWrite } = setUpRecordStore();
    failNextWrite();

    recordStore.write('a/current', { count: 1 });
    await advanceTimers(RETRY_DELAY_MS);

    expect(readStoredValue(storedTexts, 'a/current')).toEqual({ count: 1 });
  });

  test('a failed write is reported as overdue until its retry succeeds', async () => {
    const { recordStore, onOverdueChange, failNextWrite } = setUpRecordStore();
    failNextWrite();

    recordStore.write('a/current', { count: 1 });
    await advanceTimers(RETRY_DELAY_MS);

    expect(onOverdueChange.mock.calls).toEqual([[true], [false]]);
  });

  test('a slow write is reported as overdue', async () => {
    const { recordStore, onOverdueChange, delayNextWrite } = setUpRecordStore();
    delayNextWrite(60_000);

    recordStore.write('a/current', { count: 1 });
    await advanceTimers(SLOW_WRITE_THRESHOLD_MS);

    expect(onOverdueChange).toHaveBeenLastCalledWith(true);
  });
});

describe('reading', () => {
  test('a record includes its pending write', async () => {
    const { recordStore, delayNextWrite } = setUpRecordStore();
    delayNextWrite(500);

    recordStore.write('a/current', { count: 1 });

    expect(await recordStore.read('a/current', schema)).toEqual({ count: 1 });
  });

  test('a collection includes pending writes and removals', async () => {
    const { recordStore, delayNextWrite } = setUpRecordStore({
      'a/history/1': serializeRecord({ count: 1 }),
    });
    delayNextWrite(500);

    recordStore.write('a/history/2', { count: 2 });
    recordStore.remove('a/history/1');

    expect(await recordStore.readCollection('a/history/', schema)).toEqual([{ count: 2 }]);
  });

  test.each([
    ['truncated', '{"formatVersion":1,"value":{"cou'],
    ['mistyped', '{"formatVersion":1,"value":{"count":"3"}}'],
    ['newer-version', '{"formatVersion":2,"value":{"count":3}}'],
  ])('a %s record moves to another key unchanged', async (_kind, text) => {
    const { recordStore, storedTexts } = setUpRecordStore({ 'a/current': text });

    await recordStore.read('a/current', schema);
    await advanceTimers();

    expect([...storedTexts]).toEqual([['invalid/a/current/1000', text]]);
  });

  test('an invalid record is not overwritten before its copy is stored', async () => {
    const { recordStore, storedTexts, delayNextWrite } = setUpRecordStore({ 'a/current': 'corrupt' });
    delayNextWrite(500);

    await recordStore.read('a/current', schema);
    recordStore.write('a/current', { count: 1 });
    await advanceTimers(499);

    expect(storedTexts.get('a/current')).toBe('corrupt');
  });
});

describe('clearing', () => {
  test('a write in progress does not outlive clear', async () => {
    const { recordStore, storedTexts, delayNextWrite } = setUpRecordStore();
    delayNextWrite(500);
    recordStore.write('a/current', { count: 1 });

    await Promise.all([recordStore.clear(), advanceTimers(500)]);

    expect(storedTexts.size).toBe(0);
  });

  test('a write that arrives during clear does not outlive it', async () => {
    const { recordStore, storedTexts, delayNextWrite } = setUpRecordStore();
    delayNextWrite(500);

    const clearing = recordStore.clear();
    recordStore.write('a/current', { count: 1 });
    await Promise.all([clearing, advanceTimers(500)]);

    expect(storedTexts.size).toBe(0);
  });

  test('a failed write is still retried when clear fails', async () => {
    const { recordStore, storage, storedTexts, failNextWrite } = setUpRecordStore();
    jest.spyOn(storage, 'multiRemove').mockRejectedValue(new Error('Disk error.'));
    failNextWrite();
    recordStore.write('a/current', { count: 5 });

    await expect(recordStore.clear()).rejects.toThrow('Disk error.');
    await advanceTimers(RETRY_DELAY_MS);

    expect(readStoredValue(storedTexts, 'a/current')).toEqual({ count: 5 });
  });

  test('a failed write is not retried after clear', async () => {
    const { recordStore, storedTexts, failNextWrite } = setUpRecordStore();
    failNextWrite();
    recordStore.write('a/current', { count: 1 });

    await recordStore.clear();
    await advanceTimers(RETRY_DELAY_MS);

    expect(storedTexts.size).toBe(0);
  });
});
