import type { DateOrder } from '../fields/dateText';

/** A way to write numbers or dates. */
export type Convention = DateOrder | 'decimalPoint' | 'decimalComma';

/** A cell's value in each convention that it is valid in. Empty when it is valid in none. */
export type CellReadings = { convention: Convention; value: string | number }[];
