import type { AppStartListening } from '@/store/store-types';

// Not implemented yet.
export function registerAlertListeners(_startListening: AppStartListening): void {}
