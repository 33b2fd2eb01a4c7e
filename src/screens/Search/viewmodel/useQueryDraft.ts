import { useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import {
  applyTextEdit,
  type TextEdit,
} from '../../../services/query/textEdits';
import type { Span } from '../../../services/query/tokenizer';

export interface QueryDraft {
  text: string;
  cursorOffset: number;
  /** Set only until the user's next input: a permanently controlled selection makes Android's cursor jump. */
  forcedSelection: Span | undefined;
  inputRef: RefObject<TextInput | null>;
  changeText: (text: string) => void;
  moveCursor: (cursorOffset: number) => void;
  /** Moves the cursor after the replacement. Returns the new text. */
  applyEdit: (edit: TextEdit) => string;
}

export function useQueryDraft(): QueryDraft {
  const [text, setText] = useState('');
  const [cursorOffset, setCursorOffset] = useState(0);
  const [forcedSelection, setForcedSelection] = useState<Span>();
  const inputRef = useRef<TextInput>(null);

  return {
    text,
    cursorOffset: Math.min(cursorOffset, text.length),
    forcedSelection,
    inputRef,
    changeText: nextText => {
      // Not every change is followed by a selection event.
      if (cursorOffset >= text.length) {
        setCursorOffset(nextText.length);
      }
      setText(nextText);
      setForcedSelection(undefined);
    },
    moveCursor: nextOffset => {
      setCursorOffset(nextOffset);
      setForcedSelection(undefined);
    },
    applyEdit: edit => {
      const result = applyTextEdit(text, edit);
      setText(result.text);
      setCursorOffset(result.cursorOffset);
      setForcedSelection({
        start: result.cursorOffset,
        end: result.cursorOffset,
      });
      return result.text;
    },
  };
}
