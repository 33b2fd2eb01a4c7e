import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Icon,
  useStyles,
  type IconColor,
  type IconName,
} from '../../../../components';
import { createStyles } from '../styles/ValueInput.styles';
import type { ValueInputProps } from './ValueInputProps';

export interface ValueLabelProps
  extends Pick<ValueInputProps, 'align' | 'valueColor'> {
  /** An empty text shows the placeholder. */
  text: string;
  leadingIcon?: { icon: IconName; color: IconColor };
  trailingIcon?: IconName;
}

/** Shows a value that is chosen rather than typed. */
export function ValueLabel({
  text,
  align,
  valueColor,
  leadingIcon,
  trailingIcon,
}: ValueLabelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={[styles.row, styles[align]]}>
      {leadingIcon && (
        <View style={styles.icon}>
          <Icon name={leadingIcon.icon} size={18} color={leadingIcon.color} />
        </View>
      )}
      <AppText
        color={text === '' ? 'textSecondary' : valueColor}
        numberOfLines={2}
        style={styles.label}
      >
        {text || t('fields.empty')}
      </AppText>
      {trailingIcon && (
        <View style={styles.trailingIcon}>
          <Icon name={trailingIcon} size={20} color="iconMuted" />
        </View>
      )}
    </View>
  );
}
