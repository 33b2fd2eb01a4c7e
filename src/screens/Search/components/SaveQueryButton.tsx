import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { createExcerpt } from '../../../models/text';
import type { SavedQueryInput } from '../../../services/query/SavedQueryService';
import { useSavedQueryActions } from '../viewmodel/useSavedQueryActions';
import { QueryNameDialog } from './QueryNameDialog';

interface SaveQueryButtonProps {
  query: Omit<SavedQueryInput, 'name'>;
}

export function SaveQueryButton({ query }: SaveQueryButtonProps): ReactElement {
  const { t } = useTranslation();
  const { saveQuery } = useSavedQueryActions();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <Button
        label={t('common.save')}
        aria-label={t('search.saved.saveTitle')}
        icon="bookmark-outline"
        variant="text"
        isCompact
        onPress={() => setIsDialogVisible(true)}
      />
      <QueryNameDialog
        isVisible={isDialogVisible}
        title={t('search.saved.saveTitle')}
        message={createExcerpt(query.text)}
        onSubmit={name => saveQuery({ ...query, name })}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
