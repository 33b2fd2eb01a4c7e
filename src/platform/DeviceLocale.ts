export interface DeviceLocale {
  /** Returns a BCP 47 tag, such as `en-GB`. */
  getLanguageTag(): string;
  uses24HourClock(): boolean;
}
