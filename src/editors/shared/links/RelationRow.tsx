import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { TypeTile } from '../../../cards/TypeTile';
import { Icon, ListRow, Pill, Touchable, useStyles } from '../../../components';
import type { Relation } from '../../../models/links';
import { createStyles } from './styles/RelationRow.styles';
import type { PanelObject, RelationHandlers } from './types';
import { useRelationLabel } from './viewmodel/useRelationLabel';

/** At normal text size. A longer custom relation is truncated, to leave space for the title. */
const MAX_PILL_WIDTH = 116;

interface RelationRowProps extends Pick<RelationHandlers, 'onOpenObject'> {
  object: PanelObject;
  relation: Relation;
  onEdit: (relation: Relation) => void;
}

/** Only a link is edited here. A mention changes with the object that holds it. */
export function RelationRow({
  object,
  relation,
  onOpenObject,
  onEdit,
}: RelationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const maxWidth = MAX_PILL_WIDTH * useWindowDimensions().fontScale;
  const label = useRelationLabel(object, relation);
  const { id, typeId, universeId } = relation.object;
  const title = relation.object.title || t('objects.untitled');
  const universeName =
    universeId === object.universeId ? null : relation.universeName;
  const editLink =
    relation.origin === 'link' ? () => onEdit(relation) : undefined;

  return (
    <ListRow
      aria-label={[title, label, universeName].filter(Boolean).join(', ')}
      leading={<TypeTile typeId={typeId} />}
      title={title}
      subtitle={
        universeName && (
          <>
            <Icon name="orbit" size={12} /> {universeName}
          </>
        )
      }
      trailing={!editLink && <Pill label={label} />}
      trailingControl={
        editLink && (
          <Touchable
            feedback="fade"
            aria-label={t('links.editLabel', { relation: label, title })}
            onPress={editLink}
            style={[styles.editButton, { maxWidth }]}
          >
            <Pill label={label} hasChevron />
          </Touchable>
        )
      }
      onPress={() => onOpenObject(id)}
      onLongPress={editLink}
    />
  );
}
