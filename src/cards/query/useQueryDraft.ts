import { useState } from 'react';
import { useTextCursor, type TextCursor } from '../../hooks/useTextCursor';
import { applyTextEdit, type TextEdit } from '../../services/query/textEdits';

export interface QueryDraft extends TextCursor {
  text: string;
  changeText: (text: string) => void;
  /** Moves the cursor after the replacement. Returns the new text. */
  applyEdit: (edit: TextEdit) => string;
}

export function useQueryDraft(): QueryDraft {
  const [text, setText] = useState('');
  const { followText, forceCursor, ...cursor } = useTextCursor(text);

  return {
    ...cursor,
    text,
    changeText: nextText => {
      followText(nextText);
      setText(nextText);
    },
    applyEdit: edit => {
      const result = applyTextEdit(text, edit);
      setText(result.text);
      forceCursor(result.cursorOffset);
      return result.text;
    },
  };
}
