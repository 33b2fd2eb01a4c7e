import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Touchable } from '../../../../components';
import { ValueLabel, type ValueLabelProps } from './ValueLabel';

interface ValueButtonProps extends ValueLabelProps {
  label: string;
  onPress: () => void;
}

export function ValueButton({
  label,
  onPress,
  ...labelProps
}: ValueButtonProps): ReactElement {
  const { t } = useTranslation();
  const value = labelProps.text || t('fields.empty');

  return (
    <Touchable
      feedback="fade"
      aria-label={t('fields.labelAndValue', { label, value })}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <ValueLabel {...labelProps} />
    </Touchable>
  );
}
