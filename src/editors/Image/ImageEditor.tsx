import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssetImage } from '../../cards/images/AssetImage';
import { PhotoAccessDialog } from '../../cards/images/PhotoAccessDialog';
import {
  Chip,
  ChipRow,
  EmptyPlaceholder,
  Toolbar,
  useStyles,
} from '../../components';
import type { ImageBody } from '../../models/objectTypes/image';
import { CROP_PRESETS } from '../../services/assets/cropOptions';
import type { EditorProps } from '../EditorProps';
import { FullScreenLayout } from '../shared/FullScreenLayout';
import { ImageViewer } from './components/ImageViewer';
import { createStyles } from './styles/ImageEditor.styles';
import { useImageViewModel } from './viewmodel/useImageViewModel';

export function ImageEditor(props: EditorProps<ImageBody>): ReactElement {
  const { title, body } = props.object;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useImageViewModel(props);
  const { isFileStored, isChoosingCrop } = viewModel;

  function renderTools(assetKey: string): ReactElement {
    return (
      <>
        {isChoosingCrop && (
          <View style={styles.presets}>
            <ChipRow>
              {CROP_PRESETS.map(preset => (
                <Chip
                  key={preset}
                  label={t(`image.presets.${preset}`)}
                  onPress={() => viewModel.cropToPreset(assetKey, preset)}
                />
              ))}
            </ChipRow>
          </View>
        )}
        <Toolbar
          items={[
            {
              icon: 'crop',
              label: t('image.crop'),
              isSelected: isChoosingCrop,
              disabled: !isFileStored,
              onPress: viewModel.toggleCropChoice,
            },
            {
              icon: 'image-refresh-outline',
              label: t('image.replace'),
              disabled: viewModel.isPicking,
              onPress: viewModel.chooseImage,
            },
            {
              icon: 'export-variant',
              label: t('image.share'),
              disabled: !isFileStored,
              onPress: () => viewModel.shareImage(assetKey),
            },
          ]}
        />
      </>
    );
  }

  function renderImage(assetKey: string): ReactElement {
    return isFileStored ? (
      <ImageViewer
        key={assetKey}
        {...body}
        assetKey={assetKey}
        label={title || t('objectTypes.image.name')}
      />
    ) : (
      <AssetImage assetKey={assetKey} style={styles.fill} />
    );
  }

  return (
    <FullScreenLayout
      {...props}
      variant="canvas"
      toolbar={body.assetKey !== null && renderTools(body.assetKey)}
    >
      {body.assetKey === null ? (
        <EmptyPlaceholder
          icon="image-outline"
          color="pink"
          title={t('image.empty.title')}
          message={t('image.empty.message')}
          action={{
            icon: 'image-plus-outline',
            label: t('image.choose'),
            onPress: viewModel.chooseImage,
          }}
        />
      ) : (
        renderImage(body.assetKey)
      )}
      <PhotoAccessDialog {...viewModel.accessDialog} />
    </FullScreenLayout>
  );
}
