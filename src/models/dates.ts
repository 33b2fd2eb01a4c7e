const CALENDAR_DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;

export const MILLISECONDS_PER_DAY = 86_400_000;

/** `Date.parse` rolls 30 February over to March, so compare the round trip. */
function isExistingDate(text: string): boolean {
  const time = Date.parse(text);
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(text);
}

/** A calendar day, such as `2027-03-05`, is the same day in every time zone. */
export function isCalendarDay(text: string): boolean {
  return CALENDAR_DAY_PATTERN.test(text) && isExistingDate(text);
}

/** An instant is stored in the form that `Date.prototype.toISOString` returns. */
export function isInstant(text: string): boolean {
  return INSTANT_PATTERN.test(text) && isExistingDate(text);
}
