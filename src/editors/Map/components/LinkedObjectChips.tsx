import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, useStyles } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import { indexById } from '../../../models/arrays';
import { getBodyDefinition } from '../../../models/objectTypes';
import { useGetRelationSummaryQuery } from '../../../store/linksApi';
import { createStyles } from '../styles/MapCard.styles';

/** The first links and backlinks of a location, without the maps and other containers that hold it. */
export function LinkedObjectChips({
  objectId,
}: {
  objectId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { openScreen } = useAppNavigation();
  const { getType } = useObjectTypes();
  const { currentData: summary } = useGetRelationSummaryQuery(objectId);
  const relations = summary
    ? [...summary.outgoing.relations, ...summary.incoming.relations]
    : [];
  const objectsById = indexById(
    relations
      .filter(
        ({ origin, object }) =>
          origin === 'link' || !getBodyDefinition(object.typeId).isContainer,
      )
      .map(relation => relation.object),
  );

  if (objectsById.size === 0) {
    return null;
  }
  return (
    <ChipRow>
      {[...objectsById.values()].map(({ id, title, typeId }) => (
        <Chip
          key={id}
          icon={getType(typeId).icon}
          iconColor={getType(typeId).color}
          label={title || t('objects.untitled')}
          onPress={() => openScreen('ObjectEditor', { objectId: id })}
          style={styles.linkedChip}
        />
      ))}
    </ChipRow>
  );
}
