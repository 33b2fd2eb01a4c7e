import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../../components';
import { useActionRunner } from '../../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useOpenNewObject } from '../../../../hooks/useOpenNewObject';
import { useServices } from '../../../../hooks/useServices';
import type { RelationHandlers } from '../types';

export function usePageRelationHandlers(): RelationHandlers {
  const { t } = useTranslation();
  const { linkService } = useServices();
  const { openScreen } = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const openNewObject = useOpenNewObject();
  const runAction = useActionRunner();

  return {
    onOpenObject: objectId => openScreen('ObjectEditor', { objectId }),
    onOpenNewObject: openNewObject,
    onLinkDeleted: link =>
      showSnackbar({
        message: t('links.removed'),
        onUndo: () => runAction(() => linkService.restoreLink(link)),
      }),
  };
}
