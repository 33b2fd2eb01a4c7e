export type Entitlement = 'free' | 'full';

export const FREE_UNIVERSE_LIMIT = 3;
export const FREE_OBJECT_LIMIT = 50;

export const MAX_UNIVERSE_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 500;
export const MAX_OBJECT_BYTES = 1_000_000;

/** The characters and the levels of parentheses in a query. */
export const MAX_EXPRESSION_LENGTH = 4000;
export const MAX_EXPRESSION_DEPTH = 32;

/** The number of days that deleted records and earlier versions are retained. */
export const RETENTION_DAYS = 30;
