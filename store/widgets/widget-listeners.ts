import type { AppStartListening } from '@/store/store-types';

// Not implemented yet.
export function registerWidgetListeners(_startListening: AppStartListening): void {}
