import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Icon,
  Touchable,
  useIsTextLarge,
  useStyles,
  type IconName,
} from '../../../components';
import {
  matchesFieldKind,
  type FieldDefinition,
  type FieldValue,
} from '../../../models/fields';
import { FIELD_KIND_ICONS } from './fieldKinds';
import { FieldValueInput } from './FieldValueInput';
import type { ValueInputProps } from './inputs/ValueInputProps';
import { createStyles } from './styles/FieldRow.styles';

const MAX_INLINE_TEXT_LENGTH = 48;
const MAX_INLINE_ELEMENT_COUNT = 2;

export interface FieldRowProps extends Omit<ValueInputProps, 'align'> {
  field: FieldDefinition;
  /** Replaces the icon of the field's kind. */
  icon?: IconName;
  /** Makes the label a button. */
  onOpenMenu?: () => void;
}

function isLongValue(value: FieldValue): boolean {
  if (Array.isArray(value)) {
    return value.length > MAX_INLINE_ELEMENT_COUNT;
  }
  return typeof value === 'string' && value.length > MAX_INLINE_TEXT_LENGTH;
}

/** A list may mix kinds, and a minus sign is the first keystroke of a negative number. */
function isMismatch(field: FieldDefinition, value: FieldValue): boolean {
  return (
    !Array.isArray(value) && value !== '-' && !matchesFieldKind(field, value)
  );
}

export function FieldRow({
  icon,
  onOpenMenu,
  ...inputProps
}: FieldRowProps): ReactElement {
  const { field, value, onChange } = inputProps;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isStacked = useIsTextLarge() || isLongValue(value);

  const label = (
    <View style={styles.label}>
      <View style={styles.icon}>
        <Icon
          name={
            Array.isArray(value)
              ? 'format-list-bulleted'
              : icon ?? FIELD_KIND_ICONS[field.kind]
          }
        />
      </View>
      <AppText numberOfLines={3} style={styles.labelText}>
        {field.label}
      </AppText>
    </View>
  );

  return (
    <View style={styles.row}>
      <View style={!isStacked && styles.inline}>
        <View style={!isStacked && styles.inlineLabel}>
          {onOpenMenu ? (
            <Touchable
              feedback="fade"
              aria-label={t('fields.menu', { label: field.label })}
              onPress={onOpenMenu}
            >
              {label}
            </Touchable>
          ) : (
            label
          )}
        </View>
        <View style={isStacked ? styles.stackedValue : styles.inlineValue}>
          <FieldValueInput
            {...inputProps}
            align={isStacked ? 'left' : 'right'}
          />
        </View>
      </View>
      {isMismatch(field, value) && (
        <View style={styles.mismatch}>
          <Icon name="alert-outline" size={16} color="warning" />
          <AppText
            aria-live="polite"
            variant="caption"
            color="warning"
            style={styles.mismatchText}
          >
            {t(`fields.mismatch.${field.kind}`)}
          </AppText>
          <Button
            variant="text"
            isCompact
            label={t('fields.clear')}
            onPress={() => onChange(null)}
          />
        </View>
      )}
    </View>
  );
}
