import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking } from 'react-native';
import { useSnackbar } from '../../../components';
import { useIsScreenFocused } from '../../../components/useIsScreenFocused';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { useWebPage, type WebPageConnection } from '../../../hooks/useWebPage';
import type { MarkdownBody } from '../../../models/objectTypes/markdownBody';
import {
  markdownProtocol,
  type Command,
  type Format,
  type HostMessage,
  type PageMessage,
  type ViewMode,
} from '../../../webviews/markdown/protocol';
import type { EditorProps } from '../../EditorProps';
import { useDraftText } from './useDraftText';
import { useFind, type FindViewModel } from './useFind';
import { useLinkPicker, type InlineLinkPickerViewModel } from './useLinkPicker';
import { usePageOptions } from './usePageOptions';

export type Tool = Command | 'link';

export interface MarkdownViewModel {
  connection: WebPageConnection;
  mode: ViewMode;
  activeFormats: Format[];
  requestedAssetKeys: string[];
  find: FindViewModel;
  linkPicker: InlineLinkPickerViewModel;
  sendMessage: (message: HostMessage) => void;
  setMode: (mode: ViewMode) => void;
  selectTool: (tool: Tool) => void;
  focusText: () => void;
  hideKeyboard: () => void;
}

export function useMarkdownViewModel(
  props: EditorProps<MarkdownBody>,
): MarkdownViewModel {
  const { object, session } = props;
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const runAction = useActionRunner();
  const isScreenFocused = useIsScreenFocused();
  const [mode, setMode] = useState<ViewMode>('formatted');
  const [activeFormats, setActiveFormats] = useState<Format[]>([]);
  const [requestedAssetKeys, setRequestedAssetKeys] = useState<string[]>([]);
  // Return in the title of a new note can come before the page has loaded.
  const shouldFocusOnLoad = useRef(false);
  const options = usePageOptions(object.body, mode);
  const { connection, sendMessage, requestFocus } = useWebPage(
    markdownProtocol,
    { onReady: loadPage, onMessage: handleMessage },
  );
  const { connectPage, applyPageChange } = useDraftText(props, sendMessage);
  const find = useFind(sendMessage);
  const linkPicker = useLinkPicker({ ...props, sendMessage, focusText });

  useEffect(() => {
    sendMessage({ type: 'setOptions', options });
  }, [options, sendMessage]);

  // Navigation dismisses the keyboard of a native input, but not that of a web view.
  useEffect(() => {
    if (!isScreenFocused) {
      sendMessage({ type: 'setFocus', hasFocus: false });
    }
  }, [isScreenFocused, sendMessage]);

  function loadPage(): void {
    sendMessage({ type: 'load', text: connectPage(), options });
    setActiveFormats([]);
    setRequestedAssetKeys([]);
    find.closeFind();
    if (shouldFocusOnLoad.current && isScreenFocused) {
      focusText();
    }
    shouldFocusOnLoad.current = false;
  }

  function focusText(): void {
    shouldFocusOnLoad.current = !connection.isReady;
    requestFocus();
    sendMessage({ type: 'setFocus', hasFocus: true });
  }

  function hideKeyboard(): void {
    Keyboard.dismiss();
    sendMessage({ type: 'setFocus', hasFocus: false });
  }

  function openLink(target: string): void {
    const link = object.body.links.find(other => other.target === target);
    if (link === undefined) {
      linkPicker.openPicker(target);
    } else {
      openScreen('ObjectEditor', { objectId: link.objectId });
    }
  }

  function handleMessage(message: PageMessage): unknown {
    switch (message.type) {
      case 'change':
        return applyPageChange(message, message.undoGroup);
      case 'applyUndoStep':
        return runAction(() => session.applyUndoStep(message.direction));
      case 'focusChanged':
        return message.hasFocus ? find.closeFind() : session.flushDraft();
      case 'formatsChanged':
        return setActiveFormats(message.formats);
      case 'matchesChanged':
        return find.setMatches(message);
      case 'requestLink':
        return linkPicker.openPicker();
      case 'requestImage':
        return setRequestedAssetKeys(keys => [
          ...new Set([...keys, message.assetKey]),
        ]);
      case 'openLink':
        return openLink(message.target);
      case 'openUrl':
        return Linking.openURL(message.url).catch(() =>
          showSnackbar({ message: t('notes.links.openFailed') }),
        );
    }
  }

  const selectTool = useLatestCallback((tool: Tool) => {
    if (tool === 'link') {
      linkPicker.openPicker();
    } else {
      requestFocus();
      sendMessage({ type: 'runCommand', command: tool });
    }
  });

  return {
    connection,
    mode,
    activeFormats,
    requestedAssetKeys,
    find,
    linkPicker,
    sendMessage,
    setMode,
    selectTool,
    focusText,
    hideKeyboard,
  };
}
