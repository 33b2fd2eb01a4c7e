export const DAYS_PER_WEEK = 7;

const SUNDAY = 0;
const MONDAY = 1;
const FRIDAY = 5;
const SATURDAY = 6;

// Hermes has no Intl.Locale. These are the regions of Unicode CLDR 48 whose week does not start on Monday.
const WEEK_STARTS = [
  { dayOfWeek: FRIDAY, regions: 'MV' },
  { dayOfWeek: SATURDAY, regions: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY' },
  {
    dayOfWeek: SUNDAY,
    regions: `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH
      MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW`,
  },
];

/** A language, an optional script, then the region. */
const REGION_PATTERN = /^[a-z]+(?:-[A-Z][a-z]{3})?-([A-Z]{2})\b/;

/** Returns 0 for Sunday to 6 for Saturday. A `languageTag` without a region gives Monday. */
export function getFirstDayOfWeek(languageTag: string): number {
  const region = REGION_PATTERN.exec(languageTag)?.[1];
  const weekStart = WEEK_STARTS.find(
    ({ regions }) => region !== undefined && regions.includes(region),
  );
  return weekStart?.dayOfWeek ?? MONDAY;
}
