import type { WidgetPublisher } from './widget-publisher';

/** Implemented in the .ios.ts and .android.ts files, so that each bundle holds only its own widget library. */
export function createDeviceWidgetPublisher(): WidgetPublisher;
