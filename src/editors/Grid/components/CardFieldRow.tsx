import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusPill } from '../../../cards/StatusPill';
import {
  AppText,
  OptionSheet,
  Touchable,
  useStyles,
} from '../../../components';
import { useFieldFormatter } from '../../../hooks/useFieldFormatter';
import { TASK_STATUSES } from '../../../models/objectTypes/task';
import { FieldValueInput } from '../../shared/fields/FieldValueInput';
import type { ValueInputProps } from '../../shared/fields/inputs/ValueInputProps';
import { createStyles } from '../styles/SlotView.styles';
import type { CardField } from '../viewmodel/gridSlots';
import { isKeyboardField } from '../viewmodel/useFieldEditing';
import { ActiveFieldInput } from './ActiveFieldInput';

interface CardFieldRowProps extends Pick<ValueInputProps, 'onChange'> {
  field: CardField;
  isActive: boolean;
  onActivate: () => void;
}

/** Text and numbers mount their input on a tap, so that a long press still drags the card. */
export function CardFieldRow({
  field,
  isActive,
  onActivate,
  onChange,
}: CardFieldRowProps): ReactElement {
  const { object, definition, value } = field;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatFieldValue } = useFieldFormatter([]);
  const [isStatusSheetVisible, setIsStatusSheetVisible] = useState(false);
  const status =
    object.typeId === 'task' && definition.key === 'status'
      ? TASK_STATUSES.find(candidate => candidate === value)
      : undefined;
  const label = (
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={2}
      style={styles.fieldLabel}
    >
      {definition.label}
    </AppText>
  );

  function renderButton(
    text: string,
    content: ReactNode,
    onPress: () => void,
  ): ReactElement {
    return (
      <Touchable
        feedback="fade"
        aria-label={t('fields.labelAndValue', {
          label: definition.label,
          value: text,
        })}
        onPress={onPress}
        style={styles.field}
      >
        {label}
        {content}
      </Touchable>
    );
  }

  if (status) {
    return (
      <>
        {renderButton(
          t(`fields.task.statuses.${status}`),
          <StatusPill value={status} />,
          () => setIsStatusSheetVisible(true),
        )}
        <OptionSheet
          isVisible={isStatusSheetVisible}
          title={t('fields.task.status')}
          subtitle={object.title}
          options={TASK_STATUSES.map(option => ({
            value: option,
            label: t(`fields.task.statuses.${option}`),
          }))}
          value={status}
          onChange={onChange}
          onClose={() => setIsStatusSheetVisible(false)}
        />
      </>
    );
  }
  if (!isActive && isKeyboardField(field)) {
    const text = formatFieldValue(value);
    return renderButton(
      text || t('fields.empty'),
      <AppText
        color={text ? 'text' : 'textSecondary'}
        numberOfLines={2}
        style={styles.fieldText}
      >
        {text || t('fields.empty')}
      </AppText>,
      onActivate,
    );
  }
  const Input = isActive ? ActiveFieldInput : FieldValueInput;
  return (
    <View style={styles.field}>
      {label}
      <View style={styles.fieldValue}>
        {isActive && <View style={styles.focusFrame} />}
        <Input
          field={definition}
          value={value}
          align="right"
          onChange={onChange}
        />
      </View>
    </View>
  );
}
