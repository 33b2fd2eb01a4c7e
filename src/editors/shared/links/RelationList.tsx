import { useState, type ReactElement } from 'react';
import { QueryBoundary, RowList } from '../../../components';
import { usePagedItems } from '../../../hooks/usePagedItems';
import type { Relation, RelationDirection } from '../../../models/links';
import { useListRelationsInfiniteQuery } from '../../../store/linksApi';
import { EditLinkSheet } from './EditLinkSheet';
import { RelationRow } from './RelationRow';
import type { PanelObject, RelationHandlers } from './types';

interface RelationListProps extends RelationHandlers {
  object: PanelObject;
  direction: RelationDirection;
}

/** Every relation in one direction, read a page at a time. */
export function RelationList({
  object,
  direction,
  onOpenObject,
  onLinkDeleted,
}: RelationListProps): ReactElement {
  const query = usePagedItems(
    useListRelationsInfiniteQuery({ objectId: object.id, direction }),
  );
  const [editedRelation, setEditedRelation] = useState<Relation | null>(null);

  return (
    <>
      <QueryBoundary query={query}>
        {relations => (
          <RowList
            items={relations}
            onEndReached={query.loadNextPage}
            renderRow={relation => (
              <RelationRow
                object={object}
                relation={relation}
                onOpenObject={onOpenObject}
                onEdit={setEditedRelation}
              />
            )}
          />
        )}
      </QueryBoundary>
      <EditLinkSheet
        object={object}
        relation={editedRelation}
        onClose={() => setEditedRelation(null)}
        onLinkDeleted={onLinkDeleted}
      />
    </>
  );
}
