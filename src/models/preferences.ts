import { z } from 'zod';
import type { Entitlement } from './limits';

/** A value that is stored on this device only. */
export interface Preference<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export type Appearance = 'system' | 'light' | 'dark';

export const appearancePreference: Preference<Appearance> = {
  key: 'appearance',
  schema: z.enum(['system', 'light', 'dark']),
  defaultValue: 'system',
};

export const entitlementPreference: Preference<Entitlement> = {
  key: 'entitlement',
  schema: z.enum(['free', 'full']),
  defaultValue: 'free',
};

/** The universe that was opened last. Queries run in it by default. */
export const currentUniversePreference: Preference<string | null> = {
  key: 'currentUniverseId',
  schema: z.string().nullable(),
  defaultValue: null,
};
