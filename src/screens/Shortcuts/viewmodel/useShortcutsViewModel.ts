import { useTranslation } from 'react-i18next';
import { useSnackbar, type QueryResult } from '../../../components';
import {
  useModalState,
  type ModalState,
} from '../../../editors/shared/useModalState';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { usePlatform } from '../../../hooks/usePlatform';
import { useServices } from '../../../hooks/useServices';
import type { Automation } from '../../../models/automations/automation';
import { useListAutomationsQuery } from '../../../store/automationsApi';

interface ShortcutsViewModel extends ModalState<'reset'> {
  query: QueryResult<unknown>;
  /** Those with the shortcut trigger. */
  automations: Automation[];
  copyLink: (automationId: string) => void;
  resetLinks: () => Promise<void>;
}

export function useShortcutsViewModel(): ShortcutsViewModel {
  const { t } = useTranslation();
  const { shortcutService } = useServices();
  const { clipboard } = usePlatform();
  const { showSnackbar } = useSnackbar();
  const runAction = useActionRunner();
  const modals = useModalState<'reset'>();
  const query = useListAutomationsQuery();

  return {
    ...modals,
    query,
    automations:
      query.data?.filter(({ trigger }) => trigger.kind === 'shortcut') ?? [],
    copyLink: automationId =>
      runAction(async () => {
        await clipboard.writeText(
          await shortcutService.createLink(automationId),
        );
        showSnackbar({ message: t('shortcuts.copied') });
      }),
    resetLinks: async () => {
      await shortcutService.resetSecret();
      showSnackbar({ message: t('shortcuts.reset.done') });
    },
  };
}
