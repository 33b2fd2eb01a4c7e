import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCountTrashEntriesQuery } from '../../../store/trashApi';

export function TrashRow(): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const { data: count } = useCountTrashEntriesQuery();

  return (
    <ListRow
      icon="trash-can-outline"
      title={t('trash.title')}
      value={count === undefined ? undefined : t('trash.itemCount', { count })}
      hasChevron
      onPress={() => openScreen('Trash')}
    />
  );
}
