export type TimeSettings = {
  /** IANA name of the device's time zone. */
  timeZone: string;
  uses24HourClock: boolean;
};

export type SystemSettings = {
  getTimeSettings(): TimeSettings;
  /** Opens this app's page in the system's settings. */
  open(): void;
};
