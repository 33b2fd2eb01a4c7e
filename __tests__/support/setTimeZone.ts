/** Sets the IANA time zone for the rest of a `*.test.ts` test. See NodeEnvironment.js. */
export function setTimeZone(timeZone: string) {
  globalThis.setTimeZone(timeZone);
}
