import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TypeTile } from '../../../cards/TypeTile';
import { ActionRow, ListRow, RowGroup } from '../../../components';
import type { ObjectItem } from '../../../models/automations/values';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 50;

interface OutputObjectsProps {
  objects: readonly ObjectItem[];
  onOpenObject: (objectId: string) => void;
}

export function OutputObjects({
  objects,
  onOpenObject,
}: OutputObjectsProps): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <RowGroup>
      {objects.slice(0, rowCount).map((object, index) => (
        <ListRow
          // A value can hold the same object twice.
          key={index}
          leading={<TypeTile typeId={object.typeId} />}
          title={object.title || t('objects.untitled')}
          hasChevron
          onPress={() => onOpenObject(object.id)}
        />
      ))}
      {objects.length > rowCount && (
        <ActionRow
          icon="chevron-down"
          label={t('automations.result.moreObjects', {
            count: objects.length - rowCount,
          })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
