import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Divider } from '../../../components';
import type { Relation, RelationDirection } from '../../../models/links';
import type { RelationPreview } from '../../../services/links/LinkService';
import { RelationList } from './RelationList';
import { RelationRow } from './RelationRow';
import { RelationSheet } from './RelationSheet';
import type { PanelObject, RelationHandlers } from './types';

interface RelationSectionProps extends Pick<RelationHandlers, 'onOpenObject'> {
  object: PanelObject;
  direction: RelationDirection;
  preview: RelationPreview;
  onEdit: (relation: Relation) => void;
}

/** The first rows in one direction, and a row that opens the rest. */
export function RelationSection({
  direction,
  preview,
  ...rowProps
}: RelationSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isListVisible, setIsListVisible] = useState(false);
  const { object, onOpenObject } = rowProps;
  const { relations, totalCount } = preview;

  return (
    <>
      {relations.map((relation, index) => (
        <Fragment key={relation.id}>
          {index > 0 && <Divider inset="tile" />}
          <RelationRow {...rowProps} relation={relation} />
        </Fragment>
      ))}
      {totalCount > relations.length && (
        <>
          <Divider inset="tile" />
          <ActionRow
            icon="dots-horizontal"
            label={t(`links.showAll.${direction}`, { count: totalCount })}
            onPress={() => setIsListVisible(true)}
          />
        </>
      )}
      <RelationSheet
        object={object}
        title={t(`links.title.${direction}`)}
        hasList
        isVisible={isListVisible}
        onClose={() => setIsListVisible(false)}
        onOpenObject={onOpenObject}
      >
        {handlers => (
          <RelationList {...handlers} object={object} direction={direction} />
        )}
      </RelationSheet>
    </>
  );
}
