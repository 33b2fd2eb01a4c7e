import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Chip,
  IconButton,
  useIsTextLarge,
  useStyles,
  type IconAction,
} from '../../../components';
import { useGetRelationSummaryQuery } from '../../../store/linksApi';
import { LinksCard } from './LinksCard';
import { RelationSheet } from './RelationSheet';
import { createStyles } from './styles/LinksChip.styles';
import type { LinksPanelProps } from './types';
import { useGraphAction } from './viewmodel/useGraphAction';
import { usePageRelationHandlers } from './viewmodel/usePageRelationHandlers';

/** Counts the links and backlinks of an object, and opens them in a sheet. */
export function LinksChip(props: LinksPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const { onOpenObject } = usePageRelationHandlers();
  const graphAction = useGraphAction(props);
  const { data } = useGetRelationSummaryQuery(props.object.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const count = data && data.outgoing.totalCount + data.incoming.totalCount;
  const action: IconAction = {
    icon: 'link-variant',
    label: t('links.title.outgoing'),
    onPress: () => setIsSheetVisible(true),
  };

  function renderButton(): ReactElement {
    if (!isTextLarge) {
      return <Chip {...action} count={count || undefined} />;
    }
    // A large label would take half of the title's width.
    return count ? (
      <Chip
        {...action}
        label={t('common.number', { value: count })}
        aria-label={t('links.countLabel', { count })}
      />
    ) : (
      <View style={styles.iconButton}>
        <IconButton {...action} />
      </View>
    );
  }

  return (
    <>
      {renderButton()}
      <RelationSheet
        object={props.object}
        title={t('links.title.outgoing')}
        action={graphAction}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onOpenObject={onOpenObject}
      >
        {handlers => (
          <>
            {count === 0 && (
              <AppText color="textSecondary" style={styles.emptyMessage}>
                {t('links.empty')}
              </AppText>
            )}
            <LinksCard {...props} {...handlers} />
          </>
        )}
      </RelationSheet>
    </>
  );
}
