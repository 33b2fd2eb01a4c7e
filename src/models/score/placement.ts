import * as z from 'zod';
import { CLEFS } from './notes';

const indexSchema = z.int().nonnegative();

export const placementSchema = z.object({
  clef: z.enum(CLEFS),
  step: z.int(),
  target: z.discriminatedUnion('kind', [
    // Joins the chord, or replaces the rest.
    z.object({ kind: z.literal('merge'), chordIndex: indexSchema }),
    // Goes before the chord.
    z.object({ kind: z.literal('insert'), chordIndex: indexSchema }),
    // Follows the staff's last chord, and starts no earlier than the measure.
    z.object({ kind: z.literal('append'), measureIndex: indexSchema }),
  ]),
});

/** Where a new note goes. */
export type Placement = z.infer<typeof placementSchema>;
