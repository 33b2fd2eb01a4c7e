import { useLayoutEffect, useRef } from 'react';
import { AppState } from 'react-native';
import type { ChangeMessage } from '../../../models/ChangeExchange';
import type { MarkdownBody } from '../../../models/objectTypes/markdownBody';
import { TextSynchronizer } from '../../../services/markdown/TextSynchronizer';
import type { EditorProps } from '../../EditorProps';

interface DraftText {
  /** Begins exchanging changes with a page that has just loaded. Returns the text that it starts with. */
  connectPage: () => string;
  applyPageChange: (message: ChangeMessage, coalesceKey?: string) => void;
}

/** Keeps the draft's text and the page's text equal. */
export function useDraftText(
  { object, session }: EditorProps<MarkdownBody>,
  sendMessage: (message: ChangeMessage) => void,
): DraftText {
  const synchronizerRef = useRef<TextSynchronizer>(null);
  const source = object.body.text;

  // A passive effect could run after the next keystroke, and send the page an outdated text.
  useLayoutEffect(() => {
    synchronizerRef.current?.updateSource(source);
  }, [source]);

  function connectPage(): string {
    synchronizerRef.current = new TextSynchronizer(source, sendMessage);
    return synchronizerRef.current.getPageText();
  }

  function applyPageChange(message: ChangeMessage, coalesceKey?: string): void {
    session.updateBody(
      body => {
        const text = synchronizerRef.current?.applyPageChange(
          body.text,
          message,
        );
        return text === undefined || text === body.text
          ? body
          : { ...body, text };
      },
      { coalesceKey },
    );
    // A change can arrive after the app has left the foreground, where the save timer may never fire.
    if (AppState.currentState !== 'active') {
      session.flushDraft();
    }
  }

  return { connectPage, applyPageChange };
}
