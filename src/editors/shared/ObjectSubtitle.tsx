import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../cards/joinDetails';
import { AppText } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useUniverseLookup } from '../../hooks/useUniverseLookup';
import type { DataObject } from '../../models/records';

export function ObjectSubtitle({
  object,
  detail,
}: {
  object: DataObject;
  detail?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const findUniverse = useUniverseLookup();

  return (
    <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
      {joinDetails([
        findUniverse(object.universeId)?.name,
        detail ??
          t('editor.edited', { time: formatRelativeTime(object.updatedAt) }),
      ])}
    </AppText>
  );
}
