import type { KeyValueStorage } from '@/services/storage/storage';

/** `fault` is the `storage=` query parameter. Any other value than those below leaves `storage` as it is. */
export function injectStorageFault(storage: KeyValueStorage, fault: string | undefined): KeyValueStorage {
  const reject = (): Promise<never> => Promise.reject(new Error(`Simulated storage fault: ${fault}.`));

  switch (fault) {
    case 'write-error':
      return { ...storage, setItem: reject, removeItem: reject, multiRemove: reject };
    case 'read-error':
      return { ...storage, getItem: reject };
    case 'history-error':
      return { ...storage, getAllKeys: reject };
    case 'history-pending':
      return { ...storage, getAllKeys: () => new Promise(() => {}) };
    default:
      return storage;
  }
}
