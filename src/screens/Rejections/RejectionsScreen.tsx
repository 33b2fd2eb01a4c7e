import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SYNC_ITEM_ICONS } from '../../cards/syncItemIcons';
import {
  Button,
  EmptyPlaceholder,
  IconTile,
  ListHeader,
  ListRow,
  LoadingPlaceholder,
  QueryBoundary,
  RowList,
  Screen,
  ScreenHeader,
} from '../../components';
import type { Rejection } from '../../models/sync';
import { useRejectionsViewModel } from './viewmodel/useRejectionsViewModel';

export function RejectionsScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    rejections,
    rejectedCount,
    isSyncing,
    openObject,
    retrySync,
    goBack,
  } = useRejectionsViewModel();

  function renderRow({ id, kind, title, reason }: Rejection): ReactElement {
    const isObject = kind === 'object';
    return (
      <ListRow
        leading={<IconTile icon={SYNC_ITEM_ICONS[kind]} color="warning" />}
        title={title || t(`rejections.kinds.${kind}`)}
        subtitle={t(`rejections.reasons.${reason}`)}
        hasChevron={isObject}
        onPress={isObject ? () => openObject(id) : undefined}
      />
    );
  }

  const listHeader = (
    <ListHeader
      description={t('rejections.description', { count: rejectedCount })}
      control={
        <Button
          variant="outlined"
          isCompact
          label={t('common.retry')}
          onPress={retrySync}
        />
      }
    />
  );
  const placeholder = isSyncing ? (
    <LoadingPlaceholder />
  ) : (
    <EmptyPlaceholder
      icon="cloud-check-outline"
      title={t('rejections.emptyTitle')}
      message={t('rejections.emptyMessage')}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('rejections.title')} onBack={goBack} />}
    >
      <QueryBoundary query={rejections}>
        {items =>
          items.length === 0 ? (
            placeholder
          ) : (
            <RowList items={items} header={listHeader} renderRow={renderRow} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
