import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getMeasureIndex } from '../../../models/score/measures';
import type { ScoreBody, ScoreNote } from '../../../models/score/notes';
import { formatPitch } from '../../../models/score/pitches';

interface Selection {
  noteId: string | null;
  /** An edit selected the note; the user did not choose it. */
  isImplicit?: boolean;
}

export interface NoteSelection {
  selectedNote: ScoreNote | undefined;
  isImplicit: boolean;
  setSelection: (selection: Selection) => void;
}

function describeNote(body: ScoreBody, note: ScoreNote, t: TFunction): string {
  return [
    note.isRest ? t('score.rest') : formatPitch(note),
    note.isDotted && t('score.dot'),
    t(`score.durations.${note.duration}`),
    t(`score.clefs.${note.clef}`),
    t('score.bar', { barNumber: getMeasureIndex(body, note) + 1 }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Tracks the selected note, and announces each change of it to screen readers. */
export function useNoteSelection(body: ScoreBody): NoteSelection {
  const { t } = useTranslation();
  const [{ noteId, isImplicit = false }, setSelection] = useState<Selection>({
    noteId: null,
  });
  const selectedNote = body.notes.find(({ id }) => id === noteId);
  const description = selectedNote && describeNote(body, selectedNote, t);

  // `noteId` is a dependency because two notes can have the same description.
  useEffect(() => {
    if (description) {
      AccessibilityInfo.announceForAccessibility(description);
    }
  }, [description, noteId]);

  return { selectedNote, isImplicit, setSelection };
}
