import { useState } from 'react';
import { usePlatform } from '../../../hooks/usePlatform';
import type {
  Alter,
  Clef,
  Duration,
  ScoreBody,
  ScoreNote,
} from '../../../models/score/notes';
import type { Placement } from '../../../models/score/placement';
import {
  deleteNote,
  moveNote,
  setNoteValue,
  toggleAlter,
} from '../../../services/scores/noteEdits';
import {
  createNamedPlacement,
  findAdjacentNote,
  type NamedNote,
} from '../../../services/scores/noteNavigation';
import { placeNote } from '../../../services/scores/placeNote';
import type { EditorProps } from '../../EditorProps';
import { useNoteSelection } from './useNoteSelection';

export interface NoteTools {
  selectedNote: ScoreNote | undefined;
  duration: Duration;
  isRestMode: boolean;
  selectNote: (noteId: string | null) => void;
  selectAdjacentNote: (clef: Clef, direction: 1 | -1) => void;
  addNote: (placement: Placement) => void;
  addNamedNote: (note: NamedNote) => void;
  chooseDuration: (duration: Duration) => void;
  toggleRestMode: () => void;
  toggleAccidental: (alter: Alter) => void;
  toggleDot: () => void;
  moveSelectedNote: (direction: 1 | -1) => void;
  deleteSelectedNote: () => void;
}

export function useNoteTools({
  object: { body },
  session,
}: EditorProps<ScoreBody>): NoteTools {
  const { idGenerator } = usePlatform();
  const { selectedNote, isImplicit, setSelection } = useNoteSelection(body);
  const [chosenDuration, setChosenDuration] = useState<Duration>('quarter');
  const [isRestMode, setIsRestMode] = useState(false);
  const selectedId = selectedNote?.id ?? null;
  // After a note is placed, the duration buttons are for the next note.
  const editedNote = isImplicit ? undefined : selectedNote;
  const duration = editedNote?.duration ?? chosenDuration;

  function editSelectedNote(
    applyEdit: (currentBody: ScoreBody, note: ScoreNote) => ScoreBody,
  ): void {
    if (selectedNote) {
      session.updateBody(currentBody => applyEdit(currentBody, selectedNote));
    }
  }

  function addNote(placement: Placement): void {
    const id = idGenerator.createId();
    session.updateBody(currentBody =>
      placeNote(currentBody, placement, { id, duration, isRest: isRestMode }),
    );
    setChosenDuration(duration);
    setSelection({ noteId: id, isImplicit: true });
  }

  function chooseDuration(nextDuration: Duration): void {
    setChosenDuration(nextDuration);
    if (editedNote) {
      session.updateBody(currentBody =>
        setNoteValue(currentBody, editedNote.id, { duration: nextDuration }),
      );
    }
  }

  function selectAdjacentNote(clef: Clef, direction: 1 | -1): void {
    const note = findAdjacentNote(body, clef, selectedId, direction);
    if (note) {
      setSelection({ noteId: note.id });
    }
  }

  function deleteSelectedNote(): void {
    const previousNote =
      selectedNote && findAdjacentNote(body, selectedNote.clef, selectedId, -1);
    editSelectedNote((currentBody, { id }) => deleteNote(currentBody, id));
    setSelection({ noteId: previousNote?.id ?? null, isImplicit: true });
  }

  return {
    selectedNote,
    duration,
    isRestMode,
    addNote,
    chooseDuration,
    selectAdjacentNote,
    deleteSelectedNote,
    selectNote: noteId =>
      setSelection({ noteId: noteId === editedNote?.id ? null : noteId }),
    addNamedNote: note => addNote(createNamedPlacement(body, note, selectedId)),
    toggleRestMode: () => setIsRestMode(!isRestMode),
    toggleAccidental: alter =>
      editSelectedNote((currentBody, { id }) =>
        toggleAlter(currentBody, id, alter),
      ),
    toggleDot: () =>
      editSelectedNote((currentBody, { id, isDotted }) =>
        setNoteValue(currentBody, id, { isDotted: !isDotted }),
      ),
    moveSelectedNote: direction =>
      editSelectedNote((currentBody, note) =>
        moveNote(currentBody, note, direction),
      ),
  };
}
