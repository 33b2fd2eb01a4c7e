export interface DeviceLocale {
  /** Returns a BCP 47 tag, such as `en-GB`. */
  getLanguageTag(): string;
  /** Returns an ISO 4217 code, such as `GBP`, or null when the region is unknown. */
  getCurrencyCode(): string | null;
  uses24HourClock(): boolean;
}
