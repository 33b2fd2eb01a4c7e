import { useTranslation } from 'react-i18next';
import { useSnackbar, type SheetAction } from '../../components';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { formatAutomationName } from './labels';

export type AutomationActions = Record<
  'history' | 'endSnooze' | 'duplicate' | 'delete',
  SheetAction
>;

/** Returns the function that creates one automation's menu actions. Undo still works after the caller unmounts. */
export function useAutomationActions(
  onDeleted?: () => void,
): (automationId: string) => AutomationActions {
  const { t } = useTranslation();
  const { automationService } = useServices();
  const { openScreen } = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const runAction = useActionRunner();

  async function duplicateAutomation(id: string): Promise<void> {
    const copy = await automationService.duplicateAutomation(id);
    openScreen('AutomationEditor', { automationId: copy.id });
    showSnackbar({ message: t('automations.duplicated') });
  }

  async function deleteAutomation(id: string): Promise<void> {
    const { name } = await automationService.deleteAutomation(id);
    onDeleted?.();
    showSnackbar({
      message: t('automations.deleted', { name: formatAutomationName(name) }),
      onUndo: () => runAction(() => automationService.restoreAutomation(id)),
    });
  }

  return automationId => ({
    history: {
      icon: 'history',
      label: t('automations.history.title'),
      onPress: () => openScreen('AutomationRuns', { automationId }),
    },
    endSnooze: {
      icon: 'bell-outline',
      label: t('automations.snooze.end'),
      onPress: () => runAction(() => automationService.endSnooze(automationId)),
    },
    duplicate: {
      icon: 'content-copy',
      label: t('common.duplicate'),
      onPress: () => runAction(() => duplicateAutomation(automationId)),
    },
    delete: {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => runAction(() => deleteAutomation(automationId)),
    },
  });
}
