import type { KeyValueStorage } from '@/services/storage/storage';

export const RETRY_DELAY_MS = 1000;
export const SLOW_WRITE_THRESHOLD_MS = 1500;

/** A `text` of null removes the key. */
type Write = { key: string; text: string | null };

export type WriteQueue = {
  enqueue(write: Write): void;
  /** Returns the writes that have not resolved, oldest first. */
  getPendingWrites(): Write[];
  /** True once a write has failed or the queue has been busy for too long, until the queue is empty. */
  isOverdue(): boolean;
  /** Resolves when the write in progress, if any, has settled. */
  waitForActiveWrite(): Promise<void>;
  discardPendingWrites(): void;
  /** Continues after `isPaused` has become false. */
  resume(): void;
};

type WriteQueueOptions = {
  /** No write starts while it returns true. */
  isPaused(): boolean;
  onOverdueChange(): void;
};

/** Applies writes one at a time, in order, and retries a failed write until it succeeds. */
export function createWriteQueue(
  storage: KeyValueStorage,
  { isPaused, onOverdueChange }: WriteQueueOptions,
): WriteQueue {
  let pendingWrites: Write[] = [];
  let activeAttempt: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let slowWriteTimer: ReturnType<typeof setTimeout> | undefined;
  let isOverdue = false;

  function setOverdue(value: boolean): void {
    if (value === isOverdue) return;
    isOverdue = value;
    onOverdueChange();
  }

  async function applyWrite({ key, text }: Write): Promise<boolean> {
    try {
      await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
      return true;
    } catch {
      return false;
    }
  }

  function markIdle(): void {
    clearTimeout(slowWriteTimer);
    slowWriteTimer = undefined;
    setOverdue(false);
  }

  function startNextWrite(): void {
    if (activeAttempt || isPaused()) return;
    clearTimeout(retryTimer);
    const [write] = pendingWrites;
    if (!write) return markIdle();

    activeAttempt = applyWrite(write).then((hasSucceeded) => {
      activeAttempt = null;
      if (hasSucceeded) {
        pendingWrites = pendingWrites.filter((pendingWrite) => pendingWrite !== write);
        startNextWrite();
      } else {
        retryTimer = setTimeout(startNextWrite, RETRY_DELAY_MS);
        setOverdue(true);
      }
    });
  }

  return {
    enqueue(write) {
      // A write holds the whole record, so it supersedes the previous write to the same key.
      if (pendingWrites.at(-1)?.key === write.key) pendingWrites.pop();
      pendingWrites.push(write);
      slowWriteTimer ??= setTimeout(() => setOverdue(true), SLOW_WRITE_THRESHOLD_MS);
      startNextWrite();
    },
    getPendingWrites: () => [...pendingWrites],
    isOverdue: () => isOverdue,
    waitForActiveWrite: () => activeAttempt ?? Promise.resolve(),
    discardPendingWrites() {
      pendingWrites = [];
    },
    resume: startNextWrite,
  };
}
