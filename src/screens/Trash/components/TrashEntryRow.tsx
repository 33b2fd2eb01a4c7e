import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../cards/joinDetails';
import { TypeTile } from '../../../cards/TypeTile';
import { Button, IconTile, ListRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { countDaysLeft, type TrashEntry } from '../../../models/trash';

interface TrashEntryRowProps {
  entry: TrashEntry;
  isRestoring: boolean;
  onOpenMenu: () => void;
  onRestore: () => void;
}

export function TrashEntryRow({
  entry,
  isRestoring,
  onOpenMenu,
  onRestore,
}: TrashEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { now } = useFormatters();
  const title = entry.title || t('objects.untitled');
  const isUniverse = entry.kind === 'universe';

  return (
    <ListRow
      leading={
        isUniverse ? (
          <IconTile icon="orbit" color="primary" />
        ) : (
          <TypeTile typeId={entry.typeId} />
        )
      }
      title={title}
      subtitle={joinDetails([
        t('trash.daysLeft', {
          count: countDaysLeft(entry.deletionStoredAt, now),
        }),
        isUniverse
          ? t('universes.objectCount', { count: entry.objectCount })
          : entry.universeName,
      ])}
      trailingControl={
        <Button
          variant="tinted"
          isCompact
          isLoading={isRestoring}
          label={t('trash.restore')}
          aria-label={t('trash.restoreItem', { title })}
          onPress={onRestore}
        />
      }
      onPress={onOpenMenu}
      onLongPress={onOpenMenu}
    />
  );
}
