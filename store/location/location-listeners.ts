import type { AppStartListening } from '@/store/store-types';

// Not implemented yet.
export function registerLocationListeners(_startListening: AppStartListening): void {}
