import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useServices } from '../../../hooks/useServices';
import type { SavedQuery } from '../../../models/records';
import type { SavedQueryInput } from '../../../services/query/SavedQueryService';

interface SavedQueryActions {
  /** This and `renameQuery` reject on failure, so that their dialog shows the error. */
  saveQuery: (input: SavedQueryInput) => Promise<void>;
  renameQuery: (savedQuery: SavedQuery, name: string) => Promise<SavedQuery>;
  deleteQuery: (savedQuery: SavedQuery) => Promise<void>;
}

export function useSavedQueryActions(): SavedQueryActions {
  const { t } = useTranslation();
  const { savedQueryService } = useServices();
  const { showSnackbar } = useSnackbar();
  const runAction = useActionRunner();

  return {
    saveQuery: async input => {
      const { name } = await savedQueryService.createSavedQuery(input);
      showSnackbar({ message: t('search.saved.created', { name }) });
    },
    renameQuery: ({ id }, name) => savedQueryService.renameSavedQuery(id, name),
    deleteQuery: async ({ id, name }) => {
      if (await runAction(() => savedQueryService.deleteSavedQuery(id))) {
        showSnackbar({
          message: t('search.saved.deleted', { name }),
          onUndo: () =>
            runAction(() => savedQueryService.restoreSavedQuery(id)),
        });
      }
    },
  };
}
