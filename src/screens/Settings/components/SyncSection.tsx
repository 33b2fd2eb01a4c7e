import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  ConfirmDialog,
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
import { DirectoryNotice } from './DirectoryNotice';

const MODES: { value: SyncMode; icon: IconName }[] = [
  { value: 'cloud', icon: 'cloud-outline' },
  { value: 'directory', icon: 'folder-outline' },
  { value: 'off', icon: 'cloud-off-outline' },
];

export function SyncSection(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useSyncViewModel();
  const { summary, effectiveMode, conflictCounts, errorMessage } = viewModel;
  const { pendingCount, rejectedCount, unsupportedCount } = viewModel.status;
  const { directoryName, isChoosingDirectory } = viewModel;
  const needsDirectory = viewModel.status.state === 'needsDirectory';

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
          {effectiveMode !== 'cloud' && !needsDirectory && (
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.hint}
            >
              {t(`syncStatus.hints.${effectiveMode}`)}
            </AppText>
          )}
          {isChoosingDirectory && (
            <Notice tone="info" title={t('syncStatus.directory.checking')} />
          )}
          {needsDirectory && !isChoosingDirectory && (
            <DirectoryNotice
              directoryName={directoryName}
              onChoose={viewModel.chooseDirectory}
            />
          )}
          {errorMessage !== null && (
            <Notice
              tone="error"
              title={errorMessage}
              message={t('syncStatus.retryHint', { count: pendingCount })}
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
        {effectiveMode === 'directory' && !needsDirectory && (
          <ListRow
            icon="folder-outline"
            title={t('syncStatus.directory.title')}
            subtitle={directoryName}
            value={t('syncStatus.directory.change')}
            hasChevron
            disabled={isChoosingDirectory}
            onPress={viewModel.chooseDirectory}
          />
        )}
        {effectiveMode !== 'off' && !needsDirectory && (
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
      <ConfirmDialog
        isVisible={viewModel.isConfirmingCloud}
        icon="cloud-upload-outline"
        title={t('syncStatus.cloudDialog.title')}
        message={t('syncStatus.cloudDialog.message')}
        confirmLabel={t('syncStatus.cloudDialog.confirm')}
        onConfirm={viewModel.confirmCloud}
        onClose={viewModel.closeCloudDialog}
      />
    </>
  );
}
