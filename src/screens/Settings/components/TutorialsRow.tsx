import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWatchedCount } from '../../../cards/tutorials/labels';
import { ListRow } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useListTutorialsQuery } from '../../../store/tutorialsApi';

export function TutorialsRow(): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const { data: tutorials } = useListTutorialsQuery();

  return (
    <ListRow
      icon="play-circle-outline"
      title={t('tutorials.title')}
      value={tutorials && formatWatchedCount(tutorials)}
      hasChevron
      onPress={() => openScreen('Tutorials')}
    />
  );
}
