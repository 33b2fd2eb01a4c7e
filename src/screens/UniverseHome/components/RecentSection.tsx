import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TypeTile } from '../../../cards/TypeTile';
import { AppText, ListRow, RowGroup, SectionHeader } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ObjectHeader } from '../../../models/records';

interface RecentSectionProps {
  objects: readonly ObjectHeader[];
  onOpenObject: (objectId: string) => void;
}

export function RecentSection({
  objects,
  onOpenObject,
}: RecentSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();

  if (objects.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader label={t('universes.home.recent')} />
      <RowGroup>
        {objects.map(object => (
          <ListRow
            key={object.id}
            leading={<TypeTile typeId={object.typeId} />}
            title={object.title || t('objects.untitled')}
            trailing={
              <AppText variant="caption" color="textSecondary">
                {formatRelativeTime(object.updatedAt)}
              </AppText>
            }
            onPress={() => onOpenObject(object.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
