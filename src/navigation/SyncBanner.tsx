import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, ProgressBar, useStyles } from '../components';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { MAX_BAR_FONT_SCALE } from '../theme';
import { createStyles } from './styles/SyncBanner.styles';

const PROGRESS_ICONS = {
  cloud: {
    uploading: 'cloud-upload-outline',
    downloading: 'cloud-download-outline',
  },
  directory: {
    uploading: 'folder-upload-outline',
    downloading: 'folder-download-outline',
  },
} as const;

/** The offline bar, or the progress of a sync of several pages. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { mode, state, progress, pendingCount } = useSyncStatus();

  if (state === 'offline') {
    return (
      <View accessible role="status" style={[styles.bar, styles.offline]}>
        <Icon name="wifi-off" size={16} color="onStatusBanner" />
        <AppText
          variant="caption"
          color="onStatusBanner"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {t('syncStatus.offlineBar')}
        </AppText>
      </View>
    );
  }
  if (progress === null) {
    return null;
  }

  const { uploadedCount, downloadedCount } = progress;
  const isUploading = uploadedCount > 0 && pendingCount > 0;
  const totalCount = uploadedCount + pendingCount;
  const destination = mode === 'directory' ? 'directory' : 'cloud';
  const direction = isUploading ? 'uploading' : 'downloading';
  const label = t(`syncStatus.progress.${destination}.${direction}`, {
    uploadedCount,
    downloadedCount,
    totalCount,
  });
  return (
    <View style={[styles.bar, styles.progress]}>
      <Icon
        name={PROGRESS_ICONS[destination][direction]}
        size={16}
        color="primaryStrong"
      />
      <AppText
        variant="captionMedium"
        color="primaryStrong"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {isUploading && (
        <View style={styles.track}>
          <ProgressBar label={label} value={uploadedCount} max={totalCount} />
        </View>
      )}
    </View>
  );
}
