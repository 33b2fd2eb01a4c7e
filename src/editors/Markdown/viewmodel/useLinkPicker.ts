import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeferredAction } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useServices } from '../../../hooks/useServices';
import type { MarkdownBody } from '../../../models/objectTypes/markdownBody';
import type { ObjectHeader } from '../../../models/records';
import {
  bindLinkTarget,
  chooseLinkTarget,
  sanitizeLinkName,
} from '../../../services/markdown/linkBindings';
import type { HostMessage } from '../../../webviews/markdown/protocol';
import type { EditorProps } from '../../EditorProps';

type LinkedObject = Pick<ObjectHeader, 'id' | 'title'>;

interface LinkPickerOptions extends EditorProps<MarkdownBody> {
  sendMessage: (message: HostMessage) => void;
  focusText: () => void;
}

export interface InlineLinkPickerViewModel {
  isVisible: boolean;
  /** The name in the text that the pick binds. Without one, the pick inserts a link at the cursor. */
  unboundTarget: string | undefined;
  openPicker: (unboundTarget?: string) => void;
  closePicker: () => void;
  handleHidden: () => void;
  pickObject: (object: LinkedObject) => void;
  createLinkedNote: (title: string) => void;
}

export function useLinkPicker({
  object,
  session,
  sendMessage,
  focusText,
}: LinkPickerOptions): InlineLinkPickerViewModel {
  const { t } = useTranslation();
  const { objectService } = useServices();
  const runAction = useActionRunner();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const [isVisible, setIsVisible] = useState(false);
  const [unboundTarget, setUnboundTarget] = useState<string>();

  function linkObject({ id, title }: LinkedObject): void {
    if (unboundTarget !== undefined) {
      session.updateBody(body => bindLinkTarget(body, unboundTarget, id));
      return;
    }
    const name = sanitizeLinkName(title) || t('objects.untitled');
    const target = chooseLinkTarget(object.body, name, id);
    // The page's change has the same key, so one Undo removes the text and the binding.
    session.updateBody(body => bindLinkTarget(body, target, id), {
      coalesceKey: 'link',
    });
    sendMessage({ type: 'insertLink', target });
  }

  async function createLinkedNote(title: string): Promise<void> {
    linkObject(
      await objectService.createObject({
        universeId: object.universeId,
        typeId: 'note',
        title: title || unboundTarget,
      }),
    );
  }

  return {
    isVisible,
    unboundTarget,
    openPicker: target => {
      sendMessage({ type: 'setFocus', hasFocus: false });
      setUnboundTarget(target);
      setIsVisible(true);
    },
    closePicker: () => setIsVisible(false),
    // The page cannot take the focus back until the sheet has hidden.
    pickObject: linkedObject => deferAction(() => linkObject(linkedObject)),
    handleHidden: () => {
      runDeferredAction();
      if (unboundTarget === undefined) {
        focusText();
      }
    },
    createLinkedNote: title =>
      runAction(() => createLinkedNote(title), {
        onUnlock: () => runAction(() => createLinkedNote(title)),
      }),
  };
}
