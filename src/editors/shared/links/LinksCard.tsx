import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionRow,
  AppText,
  Card,
  Divider,
  QueryBoundary,
  SkeletonRows,
  useStyles,
} from '../../../components';
import type { Relation } from '../../../models/links';
import { useGetRelationSummaryQuery } from '../../../store/linksApi';
import { EditLinkSheet } from './EditLinkSheet';
import { LinkPickerSheet } from './LinkPickerSheet';
import { RelationSection } from './RelationSection';
import { createStyles } from './styles/LinksCard.styles';
import type { LinksPanelProps, RelationHandlers } from './types';

interface LinksCardProps extends LinksPanelProps, RelationHandlers {
  hasBacklinksHeader?: boolean;
}

export function LinksCard({
  object,
  ensureStored,
  onOpenObject,
  onOpenNewObject,
  onLinkDeleted,
  hasBacklinksHeader = true,
}: LinksCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const query = useGetRelationSummaryQuery(object.id);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [editedRelation, setEditedRelation] = useState<Relation | null>(null);
  const sectionProps = { object, onOpenObject, onEdit: setEditedRelation };

  return (
    <>
      <QueryBoundary query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {({ outgoing, incoming }) => (
          <Card style={styles.card}>
            <View role="group" aria-label={t('links.title.outgoing')}>
              <RelationSection
                {...sectionProps}
                direction="outgoing"
                preview={outgoing}
              />
            </View>
            <View role="group" aria-label={t('links.title.incoming')}>
              {hasBacklinksHeader && incoming.totalCount > 0 && (
                <View
                  style={[
                    styles.backlinksHeader,
                    outgoing.totalCount > 0 && styles.afterLinks,
                  ]}
                >
                  <AppText
                    role="heading"
                    variant="sectionLabel"
                    color="textSecondary"
                  >
                    {t('links.title.incoming')}
                  </AppText>
                </View>
              )}
              <RelationSection
                {...sectionProps}
                direction="incoming"
                preview={incoming}
              />
            </View>
            {outgoing.totalCount + incoming.totalCount > 0 && (
              <Divider inset="tile" />
            )}
            <ActionRow
              label={t('links.add')}
              onPress={() => setIsPickerVisible(true)}
            />
          </Card>
        )}
      </QueryBoundary>
      <LinkPickerSheet
        object={object}
        ensureStored={ensureStored}
        isVisible={isPickerVisible}
        onOpenNewObject={onOpenNewObject}
        onClose={() => setIsPickerVisible(false)}
      />
      <EditLinkSheet
        object={object}
        relation={editedRelation}
        onClose={() => setEditedRelation(null)}
        onLinkDeleted={onLinkDeleted}
      />
    </>
  );
}
