import { strToU8 } from 'fflate';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useShareFile } from '../../../hooks/useShareFile';
import { useWebPage, type WebPageConnection } from '../../../hooks/useWebPage';
import type { ScoreBody } from '../../../models/score/notes';
import {
  convertToMusicXml,
  MUSIC_XML_MIME_TYPE,
} from '../../../services/scores/musicXml';
import { setNoteStep } from '../../../services/scores/noteEdits';
import {
  scoreProtocol,
  type HostMessage,
  type PageMessage,
} from '../../../webviews/score/protocol';
import type { EditorProps } from '../../EditorProps';
import { useMenuAction } from '../../shared/useMenuAction';
import { useNoteTools, type NoteTools } from './useNoteTools';

export interface ScoreViewModel {
  connection: WebPageConnection;
  tools: NoteTools;
  isKeypadVisible: boolean;
  toggleKeypad: () => void;
  setSignature: (signature: Partial<Omit<ScoreBody, 'notes'>>) => void;
}

export function useScoreViewModel({
  object,
  session,
}: EditorProps<ScoreBody>): ScoreViewModel {
  const { t } = useTranslation();
  const runAction = useActionRunner();
  const shareFile = useShareFile();
  const tools = useNoteTools({ object, session });
  const [isKeypadVisible, setIsKeypadVisible] = useState(false);
  const { body, title } = object;
  const isEmpty = body.notes.length === 0;
  const selectedId = tools.selectedNote?.id ?? null;
  const hint = isEmpty ? t('score.hint') : '';
  const pageState = useMemo(
    (): HostMessage => ({ type: 'show', body, selectedId, hint }),
    [body, hint, selectedId],
  );

  function handleMessage(message: PageMessage): void {
    Keyboard.dismiss();
    switch (message.type) {
      case 'select':
        return tools.selectNote(message.noteId);
      case 'place':
        return tools.addNote(message.placement);
      case 'drag':
        return session.updateBody(
          currentBody => setNoteStep(currentBody, message.noteId, message.step),
          { coalesceKey: `pitch:${message.noteId}` },
        );
    }
  }

  const { connection, sendMessage } = useWebPage(scoreProtocol, {
    onReady: (): void => sendMessage(pageState),
    onMessage: handleMessage,
  });
  useEffect(() => sendMessage(pageState), [pageState, sendMessage]);

  function shareMusicXml(): Promise<void> {
    return shareFile({
      title,
      extension: 'musicxml',
      mimeType: MUSIC_XML_MIME_TYPE,
      bytes: strToU8(convertToMusicXml(title, body)),
    });
  }

  useMenuAction({
    icon: 'export-variant',
    label: t('score.export'),
    disabled: isEmpty,
    onPress: () => runAction(shareMusicXml),
  });

  return {
    connection,
    tools,
    isKeypadVisible,
    toggleKeypad: () => setIsKeypadVisible(!isKeypadVisible),
    setSignature: signature =>
      session.updateBody(currentBody => ({ ...currentBody, ...signature })),
  };
}
