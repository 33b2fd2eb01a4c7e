export interface Clock {
  /** Returns the current time in milliseconds since the epoch. */
  getTime(): number;
}
