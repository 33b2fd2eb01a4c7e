import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { BottomSheet, Button, useStyles } from '../../../../components';
import { createStyles } from '../styles/ValueInput.styles';
import { ValueButton } from './ValueButton';
import type { ScalarInputProps } from './ValueInputProps';
import { ValueLabel } from './ValueLabel';

/** The picker of iOS is an inline wheel, which needs a sheet. Android's opens its own dialog. */
const IS_PICKER_INLINE = Platform.OS === 'ios';

export function SelectValueInput({
  field,
  value,
  onChange,
  align,
}: ScalarInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const text = String(value ?? '');
  // Includes a value that is not an option, so that opening the picker does not replace it.
  const choices = [...new Set(['', ...field.options, text])];
  const closeSheet = (): void => setIsSheetVisible(false);

  const picker = (
    <Picker
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={text}
      onValueChange={choice => onChange(choice === '' ? null : choice)}
      itemStyle={styles.pickerItem}
      style={!IS_PICKER_INLINE && styles.pickerOverlay}
    >
      {choices.map(choice => (
        <Picker.Item
          key={choice}
          value={choice}
          label={choice || t('fields.empty')}
        />
      ))}
    </Picker>
  );

  if (!IS_PICKER_INLINE) {
    return (
      <View>
        <ValueLabel text={text} align={align} trailingIcon="chevron-down" />
        {picker}
      </View>
    );
  }
  return (
    <>
      <ValueButton
        label={field.label}
        text={text}
        align={align}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        isScrollable={false}
        title={field.label}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        {picker}
      </BottomSheet>
    </>
  );
}
