import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconAction } from '../../components';
import { useActionRunner } from '../../hooks/useActionRunner';
import type { EditActions } from '../../services/editing/EditActions';

export function useRedoAction<Body>(session: EditActions<Body>): IconAction {
  const { t } = useTranslation();
  const runAction = useActionRunner();
  const canRedo = useSyncExternalStore(
    session.subscribeToState,
    () => session.getState().canRedo,
  );

  return {
    icon: 'arrow-u-right-top',
    label: t('editor.menu.redo'),
    disabled: !canRedo,
    onPress: () => runAction(() => session.applyUndoStep('redo')),
  };
}
