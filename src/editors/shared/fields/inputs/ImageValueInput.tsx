import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AssetImage } from '../../../../cards/images/AssetImage';
import { PhotoAccessDialog } from '../../../../cards/images/PhotoAccessDialog';
import { AppText, Touchable, useStyles } from '../../../../components';
import { useAnnouncement } from '../../../../components/useAnnouncement';
import { isImageValue } from '../../../../models/fields';
import { createStyles } from '../styles/ImageValue.styles';
import { ImageValueSheet } from './ImageValueSheet';
import { useImageValue } from './useImageValue';
import { ValueButton } from './ValueButton';
import type { ScalarInputProps } from './ValueInputProps';

export function ImageValueInput({
  field: { label },
  value,
  onChange,
  align,
}: ScalarInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { accessDialog, errorMessage, chooseImage } = useImageValue(onChange);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  useAnnouncement(errorMessage);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <View>
      {isImageValue(value) ? (
        <Touchable
          feedback="fade"
          aria-label={t('fields.labelAndValue', {
            label,
            value: t('fields.kinds.image'),
          })}
          onPress={openSheet}
          style={[styles.target, styles[align]]}
        >
          <AssetImage
            isThumbnail
            assetKey={value.assetKey}
            style={styles.thumbnail}
          />
        </Touchable>
      ) : (
        <ValueButton
          label={label}
          text=""
          align={align}
          trailingIcon="chevron-right"
          onPress={chooseImage}
        />
      )}
      {errorMessage ? (
        <AppText
          role="alert"
          variant="caption"
          color="error"
          style={[styles.error, { textAlign: align }]}
        >
          {errorMessage}
        </AppText>
      ) : null}
      <ImageValueSheet
        isVisible={isSheetVisible}
        title={label}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
      <PhotoAccessDialog {...accessDialog} />
    </View>
  );
}
