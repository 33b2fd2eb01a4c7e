import { z } from 'zod';
import type { Preference } from './preferences';

export const tutorialEntrySchema = z.object({
  id: z.string().min(1),
  /** The object types whose empty lists suggest the tutorial. */
  typeIds: z.array(z.string()),
  title: z.string().min(1),
  description: z.string(),
  topic: z.string(),
  durationSeconds: z.int().positive(),
  // Both are paths on the app's server, so an entry cannot cause a request to another host.
  videoUrl: z.string().regex(/^\/tutorials\/[a-z0-9-]+\.mp4$/),
  thumbnailUrl: z.string().regex(/^\/tutorials\/[a-z0-9-]+\.png$/),
});

export type TutorialEntry = z.infer<typeof tutorialEntrySchema>;

export interface Tutorial extends TutorialEntry {
  watched: boolean;
  isHintDismissed: boolean;
}

const progressSchema = z.object({
  watchedIds: z.array(z.string()),
  dismissedIds: z.array(z.string()),
});

export type TutorialProgress = z.infer<typeof progressSchema>;

export const tutorialProgressPreference: Preference<TutorialProgress> = {
  key: 'tutorialProgress',
  schema: progressSchema,
  defaultValue: { watchedIds: [], dismissedIds: [] },
};

export function findNextTutorial(
  tutorials: readonly Tutorial[],
): Tutorial | undefined {
  return tutorials.find(({ watched }) => !watched);
}

export function findHintTutorial(
  tutorials: readonly Tutorial[],
  typeId: string,
): Tutorial | undefined {
  return findNextTutorial(
    tutorials.filter(
      ({ typeIds, isHintDismissed }) =>
        typeIds.includes(typeId) && !isHintDismissed,
    ),
  );
}
