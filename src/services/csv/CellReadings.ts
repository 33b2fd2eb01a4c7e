import type { DateOrder } from '../fields/dateText';

type CellReading =
  | { convention: DateOrder | 'yearFirst'; value: string }
  | { convention: 'decimalPoint' | 'decimalComma'; value: number };

/** A way to write numbers or dates. */
export type Convention = CellReading['convention'];

/** A cell's value in each convention that it is valid in. Empty when it is valid in none. */
export type CellReadings = CellReading[];

export function isAmbiguous(readings: CellReadings): boolean {
  return readings.some(({ value }) => value !== readings[0].value);
}

/** A cell such as "12" or "2027-03-25" has the same value in several conventions, so it rules out none. */
function dependsOnConvention(readings: CellReadings): boolean {
  return readings.length === 1 || isAmbiguous(readings);
}

/** Removes the readings that another cell rules out. A column that fits no one convention retains them all. */
export function narrowReadings(
  readingsByText: ReadonlyMap<string, CellReadings>,
): ReadonlyMap<string, CellReadings> {
  const conventionLists = [...readingsByText.values()]
    .filter(dependsOnConvention)
    .map(readings => readings.map(({ convention }) => convention));
  const sharedConventions = (conventionLists[0] ?? []).filter(convention =>
    conventionLists.every(list => list.includes(convention)),
  );
  if (sharedConventions.length === 0) {
    return readingsByText;
  }
  return new Map(
    [...readingsByText].map(([text, readings]) => [
      text,
      isAmbiguous(readings)
        ? readings.filter(({ convention }) =>
            sharedConventions.includes(convention),
          )
        : readings,
    ]),
  );
}
