import { useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import type { Span } from '../services/query/tokenizer';

export interface TextCursor {
  cursorOffset: number;
  /** Set only until the user's next input: a permanently controlled selection makes Android's cursor jump. */
  forcedSelection: Span | undefined;
  inputRef: RefObject<TextInput | null>;
  /** Records a move that the input reported. */
  moveCursor: (cursorOffset: number) => void;
}

interface TextCursorController extends TextCursor {
  /** Call it on each keystroke, because not every change is followed by a selection event. */
  followText: (nextText: string) => void;
  /** Moves the input's cursor. */
  forceCursor: (cursorOffset: number) => void;
}

/** Tracks the cursor of the input that shows `text`. It starts at the end. */
export function useTextCursor(text: string): TextCursorController {
  const [cursorOffset, setCursorOffset] = useState(text.length);
  const [forcedSelection, setForcedSelection] = useState<Span>();
  const inputRef = useRef<TextInput>(null);

  return {
    cursorOffset: Math.min(cursorOffset, text.length),
    forcedSelection,
    inputRef,
    moveCursor: nextOffset => {
      setCursorOffset(nextOffset);
      setForcedSelection(undefined);
    },
    followText: nextText => {
      if (cursorOffset >= text.length) {
        setCursorOffset(nextText.length);
      }
      setForcedSelection(undefined);
    },
    forceCursor: nextOffset => {
      setCursorOffset(nextOffset);
      setForcedSelection({ start: nextOffset, end: nextOffset });
    },
  };
}
