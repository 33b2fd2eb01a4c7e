import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssetImage } from '../../../../cards/images/AssetImage';
import { PhotoAccessDialog } from '../../../../cards/images/PhotoAccessDialog';
import { useStoredImageUri } from '../../../../cards/images/useStoredImageUri';
import {
  BottomSheet,
  Button,
  IconButton,
  Notice,
  useStyles,
  type IconAction,
  type ModalProps,
} from '../../../../components';
import {
  isImageValue,
  type FieldValue,
  type ImageValue,
} from '../../../../models/fields';
import { createStyles } from '../styles/ImageValue.styles';
import { useImageValue } from './useImageValue';

interface ImageValueSheetProps extends ModalProps {
  title: string;
  value: FieldValue;
  onChange: (value: ImageValue | null) => void;
}

/** Mounts each time the sheet opens, which clears its error. */
function SheetContent({
  title,
  value,
  onChange,
  onClose,
}: ImageValueSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { accessDialog, errorMessage, chooseImage, cropImage, shareImage } =
    useImageValue(onChange);
  const image = isImageValue(value) ? value : null;
  const uri = useStoredImageUri(image?.assetKey ?? null);

  function listActions({ assetKey }: ImageValue): IconAction[] {
    return [
      {
        icon: 'crop',
        label: t('image.crop'),
        disabled: uri === null,
        onPress: () => uri && cropImage(assetKey, uri),
      },
      {
        icon: 'image-refresh-outline',
        label: t('image.replace'),
        onPress: chooseImage,
      },
      {
        icon: 'export-variant',
        label: t('image.share'),
        disabled: uri === null,
        onPress: () => shareImage(assetKey, title),
      },
      {
        icon: 'trash-can-outline',
        label: t('common.remove'),
        onPress: () => {
          onClose();
          onChange(null);
        },
      },
    ];
  }

  return (
    <View style={styles.sheetContent}>
      {errorMessage ? <Notice tone="error" title={errorMessage} /> : null}
      {image ? (
        <>
          <AssetImage
            assetKey={image.assetKey}
            label={title}
            resizeMode="contain"
            style={styles.image}
          />
          <View style={styles.actions}>
            {listActions(image).map(action => (
              <IconButton key={action.label} {...action} isLabelVisible />
            ))}
          </View>
        </>
      ) : (
        <Button
          icon="image-plus-outline"
          label={t('image.choose')}
          onPress={chooseImage}
        />
      )}
      <PhotoAccessDialog {...accessDialog} />
    </View>
  );
}

export function ImageValueSheet(props: ImageValueSheetProps): ReactElement {
  const { isVisible, title, onClose } = props;
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <SheetContent {...props} />
    </BottomSheet>
  );
}
