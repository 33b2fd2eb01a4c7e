import { z } from 'zod';
import type { Preference } from './preferences';

export const CATALOGUE_NAMES = ['templates', 'tutorials'] as const;

export type CatalogueName = (typeof CATALOGUE_NAMES)[number];

/** A list that ships with the app, and that the server can update. */
export interface Catalogue<Entry extends { id: string }> {
  name: CatalogueName;
  entrySchema: z.ZodType<Entry>;
  /** A function, so that the entries are not loaded at start-up. */
  loadBundledEntries(): readonly unknown[];
}

export function getCacheKey(name: CatalogueName): string {
  return `catalogue.${name}`;
}

/** Entries are validated when read, because a later version of the app may accept more of them. */
export function createCachePreference(
  name: CatalogueName,
): Preference<unknown[]> {
  return {
    key: getCacheKey(name),
    schema: z.array(z.unknown()),
    defaultValue: [],
  };
}
