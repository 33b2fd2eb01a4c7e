import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { QueryBoundary, RowGroupItem, useStyles } from '../../../components';
import type { Relation, RelationDirection } from '../../../models/links';
import { useListRelationsInfiniteQuery } from '../../../store/linksApi';
import { EditLinkSheet } from './EditLinkSheet';
import { getRelationKey, RelationRow } from './RelationRow';
import { createStyles } from './styles/RelationList.styles';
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
  const styles = useStyles(createStyles);
  const query = useListRelationsInfiniteQuery({
    objectId: object.id,
    direction,
  });
  const [editedRelation, setEditedRelation] = useState<Relation | null>(null);
  const data = query.data?.pages.flatMap(page => page.relations);

  return (
    <>
      <QueryBoundary query={{ ...query, data }}>
        {relations => (
          <FlashList
            data={relations}
            keyExtractor={getRelationKey}
            contentContainerStyle={styles.list}
            onEndReached={() => query.fetchNextPage()}
            onEndReachedThreshold={2}
            renderItem={({ item, index }) => (
              <RowGroupItem
                isFirst={index === 0}
                isLast={index === relations.length - 1}
              >
                <RelationRow
                  object={object}
                  relation={item}
                  onOpenObject={onOpenObject}
                  onEdit={setEditedRelation}
                />
              </RowGroupItem>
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
