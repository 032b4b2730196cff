import type { Services } from '@/services/services';

import { createWriteQueue, type WriteQueue } from './create-write-queue';
import { parseRecord, type RecordSchema, serializeRecord } from './record-format';

/**
 * Validated, versioned records on top of the key-value storage.
 *
 * Keys with the same first path segment share a write queue, so `tasbih/history/<id>` is stored before a
 * later write replaces `tasbih/current`. Reads include pending writes, and reject when the storage fails.
 */
export type RecordStore = {
  /** Resolves to null when the record is absent or invalid. */
  read<Value>(key: string, schema: RecordSchema<Value>): Promise<Value | null>;
  /** Resolves to the valid records whose key starts with `keyPrefix`, in no particular order. */
  readCollection<Value>(keyPrefix: string, schema: RecordSchema<Value>): Promise<Value[]>;
  write(key: string, value: unknown): void;
  remove(key: string): void;
  /** Removes every key and drops the pending writes. When it rejects, the pending writes continue. */
  clear(): Promise<void>;
};

export function createRecordStore(
  { storage, clock }: Pick<Services, 'storage' | 'clock'>,
  onOverdueChange: (hasOverdueWrites: boolean) => void,
): RecordStore {
  const queuesByGroup = new Map<string, WriteQueue>();
  let isClearing = false;

  function reportOverdueWrites(): void {
    onOverdueChange([...queuesByGroup.values()].some((queue) => queue.isOverdue()));
  }

  function getQueue(key: string): WriteQueue {
    const [group = key] = key.split('/');
    const queue =
      queuesByGroup.get(group) ??
      createWriteQueue(storage, { isPaused: () => isClearing, onOverdueChange: reportOverdueWrites });
    queuesByGroup.set(group, queue);
    return queue;
  }

  function getPendingTexts(keyPrefix: string): [string, string | null][] {
    return getQueue(keyPrefix)
      .getPendingWrites()
      .filter(({ key }) => key.startsWith(keyPrefix))
      .map(({ key, text }) => [key, text]);
  }

  function parseOrQuarantine<Value>(
    key: string,
    text: string | null,
    schema: RecordSchema<Value>,
  ): Value | null {
    if (text === null) return null;
    const value = parseRecord(text, schema);
    if (value === null) {
      // The copy uses the queue of `key`, so it is stored before anything overwrites the original.
      getQueue(key).enqueue({ key: `invalid/${key}/${clock.now()}`, text });
      getQueue(key).enqueue({ key, text: null });
    }
    return value;
  }

  async function clear(): Promise<void> {
    // The queues pause, because a write that arrives meanwhile, such as a GPS fix, would bring its record back.
    isClearing = true;
    try {
      await Promise.all([...queuesByGroup.values()].map((queue) => queue.waitForActiveWrite()));
      await storage.multiRemove(await storage.getAllKeys());
      queuesByGroup.forEach((queue) => queue.discardPendingWrites());
    } finally {
      isClearing = false;
      queuesByGroup.forEach((queue) => queue.resume());
    }
  }

  return {
    async read(key, schema) {
      const pendingText = new Map(getPendingTexts(key)).get(key);
      const text = pendingText === undefined ? await storage.getItem(key) : pendingText;
      return parseOrQuarantine(key, text, schema);
    },
    async readCollection(keyPrefix, schema) {
      const pendingTexts = getPendingTexts(keyPrefix);
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const textsByKey = new Map([...(await storage.multiGet(keys)), ...pendingTexts]);
      return [...textsByKey]
        .map(([key, text]) => parseOrQuarantine(key, text, schema))
        .filter((value) => value !== null);
    },
    write: (key, value) => getQueue(key).enqueue({ key, text: serializeRecord(value) }),
    remove: (key) => getQueue(key).enqueue({ key, text: null }),
    clear,
  };
}
