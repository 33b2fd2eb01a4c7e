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
import { useCellFormatter } from '../../../hooks/useCellFormatter';
import { useFieldFormatter } from '../../../hooks/useFieldFormatter';
import {
  findTaskStatus,
  TASK_STATUSES,
} from '../../../models/objectTypes/task';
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
  const { object, definition, value, tableCell } = field;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatFieldValue } = useFieldFormatter([]);
  const formatCell = useCellFormatter();
  const [isStatusSheetVisible, setIsStatusSheetVisible] = useState(false);
  const status = findTaskStatus(object.typeId, definition.key, value);
  const label = (
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      style={styles.fieldLabel}
    >
      {definition.label}
    </AppText>
  );
  const valueText = tableCell
    ? formatCell(tableCell.value, tableCell.column)
    : formatFieldValue(value);
  const valueLabel = (
    <AppText
      color={valueText ? 'text' : 'textSecondary'}
      numberOfLines={2}
      style={styles.fieldText}
    >
      {valueText || t('fields.empty')}
    </AppText>
  );

  function formatAccessibleName(text: string): string {
    return t('fields.labelAndValue', {
      label: definition.label,
      value: text || t('fields.empty'),
    });
  }

  function renderButton(
    text: string,
    content: ReactNode,
    onPress: () => void,
  ): ReactElement {
    return (
      <Touchable
        feedback="fade"
        aria-label={formatAccessibleName(text)}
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
  if (tableCell?.column.kind === 'formula') {
    return (
      <View
        accessible
        aria-label={formatAccessibleName(valueText)}
        style={styles.field}
      >
        {label}
        {valueLabel}
      </View>
    );
  }
  if (!isActive && isKeyboardField(field)) {
    return renderButton(valueText, valueLabel, onActivate);
  }
  const Input = isActive ? ActiveFieldInput : FieldValueInput;
  const isDate = definition.kind === 'date';
  return (
    <View style={[styles.field, isDate && styles.dateField]}>
      {label}
      <View style={isDate ? styles.dateValue : styles.fieldValue}>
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
