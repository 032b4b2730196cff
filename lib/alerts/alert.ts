export const ALERT_CHANNELS = ['adhan', 'prePrayer', 'adhkar', 'flight', 'renewal'] as const;

/** The category of an alert. Android shows one notification channel for each. */
export type AlertChannel = (typeof ALERT_CHANNELS)[number];

export interface AlertTiming {
  id: string;
  fireAtMs: number;
}

export interface PlannedAlert extends AlertTiming {
  channel: AlertChannel;
  title: string;
  body: string;
  /** The link path that a tap on the alert opens. */
  linkPath: string;
}
