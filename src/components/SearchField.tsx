import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FramedInput, type FramedInputProps } from './FramedInput';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<FramedInputProps, 'icon' | 'trailing'> {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChangeText } = inputProps;

  return (
    <FramedInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle-outline"
            size={20}
            color="textSecondary"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
