import type { AppStartListening } from '@/store/store-types';

// Not implemented yet.
export function registerCalculationListeners(_startListening: AppStartListening): void {}
