import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportSheet } from '../../../cards/export/ExportSheet';
import { UniversePickerSheet } from '../../../cards/UniversePickerSheet';
import { ActionSheet, useDeferredAction } from '../../../components';
import {
  useEditorMenuViewModel,
  type EditorMenuInput,
} from '../viewmodel/useEditorMenuViewModel';

interface EditorMenuProps extends EditorMenuInput {
  isVisible: boolean;
  onClose: () => void;
}

export function EditorMenu({
  isVisible,
  onClose,
  ...input
}: EditorMenuProps): ReactElement {
  const { t } = useTranslation();
  const { object } = input;
  const { actions, visibleSheet, closeSheet, moveObject } =
    useEditorMenuViewModel(input);
  // A move to a full universe opens Upgrade, so it waits until the picker has hidden.
  const { deferAction, runDeferredAction } = useDeferredAction();

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={object.title || t('objects.untitled')}
        actions={actions}
        onClose={onClose}
      />
      <UniversePickerSheet
        isVisible={visibleSheet === 'move'}
        title={t('editor.moveTitle')}
        value={object.universeId}
        onChange={universeId => deferAction(() => moveObject(universeId))}
        onClose={closeSheet}
        onHidden={runDeferredAction}
      />
      <ExportSheet
        isVisible={visibleSheet === 'export'}
        subject={{ kind: 'object', objectId: object.id }}
        subtitle={object.title || t('objects.untitled')}
        onClose={closeSheet}
      />
    </>
  );
}
