import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Icon,
  ListRow,
  Notice,
  Pill,
  RowGroup,
  SectionHeader,
  SegmentedControl,
  useStyles,
  type IconName,
} from '../../../components';
import type { SyncMode } from '../../../models/sync';
import { createStyles } from '../styles/SyncSection.styles';
import { useSyncViewModel } from '../viewmodel/useSyncViewModel';

const MODES: { value: SyncMode; icon: IconName }[] = [
  { value: 'cloud', icon: 'cloud-outline' },
  { value: 'off', icon: 'cloud-off-outline' },
];

export function SyncSection(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useSyncViewModel();
  const { summary, effectiveMode, conflictCounts, errorMessage } = viewModel;
  const { waitingCount, rejectedCount, unsupportedCount } = viewModel.status;

  return (
    <>
      <SectionHeader
        label={t('syncStatus.section')}
        trailing={
          summary && (
            <View style={styles.summary}>
              <Icon name={summary.icon} size={16} color={summary.color} />
              <AppText variant="caption" color="textSecondary">
                {summary.label}
              </AppText>
            </View>
          )
        }
      />
      <RowGroup inset="icon">
        <View style={styles.controls}>
          <SegmentedControl
            label={t('syncStatus.modeLabel')}
            options={MODES.map(mode => ({
              ...mode,
              label: t(`syncStatus.modes.${mode.value}`),
            }))}
            value={effectiveMode}
            onChange={viewModel.selectMode}
          />
          {effectiveMode === 'off' && (
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.hint}
            >
              {t('syncStatus.offHint')}
            </AppText>
          )}
          {errorMessage !== null && (
            <Notice
              tone="error"
              title={errorMessage}
              message={t('syncStatus.retryHint', { count: waitingCount })}
            />
          )}
          {unsupportedCount > 0 && (
            <Notice
              tone="info"
              title={t('syncStatus.unsupported.title')}
              message={t('syncStatus.unsupported.message', {
                count: unsupportedCount,
              })}
            />
          )}
        </View>
        {effectiveMode !== 'off' && (
          <ListRow
            icon="sync"
            title={t('syncStatus.syncNow')}
            subtitle={viewModel.lastSyncLabel}
            onPress={viewModel.syncNow}
          />
        )}
        {rejectedCount > 0 && (
          <ListRow
            icon="alert-outline"
            title={t('rejections.title')}
            value={t('rejections.itemCount', { count: rejectedCount })}
            hasChevron
            onPress={viewModel.openRejections}
          />
        )}
        {conflictCounts.totalCount > 0 && (
          <ListRow
            icon="source-branch"
            title={t(
              conflictCounts.unseenCount > 0
                ? 'conflicts.title'
                : 'conflicts.earlier',
            )}
            trailing={
              conflictCounts.unseenCount > 0 && (
                <Pill
                  tone="warning"
                  label={t('conflicts.unseenCount', {
                    count: conflictCounts.unseenCount,
                  })}
                />
              )
            }
            hasChevron
            onPress={viewModel.openConflicts}
          />
        )}
      </RowGroup>
    </>
  );
}
