import type { AlertChannel, AlertTiming } from '@/lib/alerts/alert';

export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export interface AlertOptions {
  channel: AlertChannel;
  /** The link path that a tap on the alert opens, such as `/prayer-times`. */
  linkPath: string;
}

/** iOS keeps this many pending alerts per app and discards the rest without an error. */
export const IOS_PENDING_ALERT_LIMIT = 64;

/** Android throws when an app sets more alarms than this. */
export const ANDROID_PENDING_ALERT_LIMIT = 500;

export interface AlertScheduler {
  readonly pendingAlertLimit: number;
  /** Replaces the pending alert that has the same `id`. `fireAt` must be in the future. */
  schedule(id: string, fireAt: Date, title: string, body: string, options: AlertOptions): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Lists the alerts that the system has not delivered yet, including those of earlier launches. */
  getPendingAlerts(): Promise<AlertTiming[]>;
  /** Reads the permission without showing a prompt. */
  permission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  /** Creates the notification channels, or renames them if they exist. */
  registerChannels(namesByChannel: Record<AlertChannel, string>): Promise<void>;
  /** Returns the link path of the alert that launched the app. Later calls return null. */
  getLaunchLink(): string | null;
  /** Calls `listener` with the link path of each tapped alert. Returns the unsubscribe function. */
  subscribeToLinks(listener: (linkPath: string) => void): () => void;
}
