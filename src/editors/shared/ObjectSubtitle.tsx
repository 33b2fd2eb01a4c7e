import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../cards/joinDetails';
import { AppText } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import type { DataObject } from '../../models/records';
import { useListUniversesQuery } from '../../store/universesApi';

export function ObjectSubtitle({
  object,
  detail,
}: {
  object: DataObject;
  detail?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { data: universes } = useListUniversesQuery();
  const universe = universes?.find(({ id }) => id === object.universeId);

  return (
    <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
      {joinDetails([
        universe?.name,
        detail ??
          t('editor.edited', { time: formatRelativeTime(object.updatedAt) }),
      ])}
    </AppText>
  );
}
