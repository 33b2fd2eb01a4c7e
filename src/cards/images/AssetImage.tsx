import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Icon, useStyles, type IconName } from '../../components';
import { useGetAssetUriQuery } from '../../store/assetsApi';
import { createStyles } from './styles/AssetImage.styles';
import { useImageLoadReport } from './useImageLoadReport';

interface AssetImageProps {
  assetKey: string;
  /** Omit it when an enclosing control names the image. */
  label?: string;
  resizeMode?: 'cover' | 'contain';
  /** For a frame that has space for a status icon but not for its message. */
  isThumbnail?: boolean;
  /** Sizes the frame, which the image fills. */
  style?: StyleProp<ViewStyle>;
}

function ImageStatus({
  icon,
  message,
  isThumbnail,
}: {
  icon: IconName;
  message: string;
  isThumbnail: boolean;
}): ReactElement {
  const styles = useStyles(createStyles);
  if (isThumbnail) {
    return <Icon name={icon} size={18} color="textSecondary" />;
  }
  return (
    <>
      <Icon name={icon} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.message}>
        {message}
      </AppText>
    </>
  );
}

/** Shows a stored image. Its frame is an empty tile while the image loads. */
export function AssetImage({
  assetKey,
  label,
  resizeMode = 'cover',
  isThumbnail = false,
  style,
}: AssetImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { currentData: uri, isError } = useGetAssetUriQuery(assetKey);
  const [failedKey, setFailedKey] = useState<string | null>(null);
  const [loadedKey, setLoadedKey] = useState<string | null>(null);
  const hasFailed = isError || failedKey === assetKey;
  useImageLoadReport(!hasFailed && uri !== null && loadedKey !== assetKey);

  return (
    <View style={[styles.frame, style]}>
      {hasFailed && (
        <ImageStatus
          icon="image-off-outline"
          message={t('assets.loadFailed')}
          isThumbnail={isThumbnail}
        />
      )}
      {!hasFailed && uri === null && (
        <ImageStatus
          icon="cloud-download-outline"
          message={t('assets.notDownloaded')}
          isThumbnail={isThumbnail}
        />
      )}
      {!hasFailed && uri ? (
        <Image
          accessible={label !== undefined}
          aria-label={label}
          source={{ uri }}
          resizeMode={resizeMode}
          onLoad={() => setLoadedKey(assetKey)}
          onError={() => setFailedKey(assetKey)}
          style={styles.image}
        />
      ) : null}
    </View>
  );
}
