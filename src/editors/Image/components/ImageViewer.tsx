import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssetImage } from '../../../cards/images/AssetImage';
import { AppText, useStyles } from '../../../components';
import { Viewport, ViewportLayer } from '../../../components/viewport';
import type { StoredImage } from '../../../services/assets/storePickedImage';
import { createStyles } from '../styles/ImageEditor.styles';
import { useImageViewport } from '../viewmodel/useImageViewport';

export function ImageViewer({
  assetKey,
  width,
  height,
  label,
}: StoredImage & { label: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { viewport, contentSize, handleTap } = useImageViewport(
    width > 0 && height > 0 ? width / height : 1,
  );

  return (
    <View style={styles.backdrop}>
      <Viewport viewport={viewport} onTap={handleTap}>
        <ViewportLayer viewport={viewport}>
          <AssetImage
            assetKey={assetKey}
            label={label}
            resizeMode="contain"
            style={{ width: contentSize.w, height: contentSize.h }}
          />
        </ViewportLayer>
      </Viewport>
      <AppText variant="caption" color="onImageBackdrop" style={styles.size}>
        {t('image.size', { width, height })}
      </AppText>
    </View>
  );
}
