import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../cards/joinDetails';
import { SYNC_ITEM_ICONS } from '../../../cards/syncItemIcons';
import { IconTile, ListRow, Pill } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Conflict } from '../../../models/sync';

interface ConflictRowProps {
  conflict: Conflict;
  onPress: () => void;
}

export function ConflictRow({
  conflict,
  onPress,
}: ConflictRowProps): ReactElement {
  const { t } = useTranslation();
  const { now, formatRelativeDayAndTime } = useFormatters();
  const { isSeen, isFromThisDevice, sourceKind, title, updatedAt } = conflict;

  return (
    <ListRow
      leading={
        <IconTile
          icon={SYNC_ITEM_ICONS[sourceKind ?? 'conflict']}
          color={isSeen ? 'neutral' : 'warning'}
        />
      }
      title={title || t('objects.untitled')}
      subtitle={joinDetails([
        t(isFromThisDevice ? 'history.sources.edit' : 'history.sources.sync'),
        formatRelativeDayAndTime(Math.min(updatedAt, now)),
      ])}
      trailing={
        !isSeen && <Pill tone="warning" label={t('conflicts.unseen')} />
      }
      hasChevron
      onPress={onPress}
    />
  );
}
