import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, useStyles } from '../../../../components';
import { useFieldFormatter } from '../../../../hooks/useFieldFormatter';
import { useObjectTypes } from '../../../../hooks/useObjectTypes';
import {
  isLinkValue,
  listScalarValues,
  type ScalarValue,
} from '../../../../models/fields';
import { createStyles } from '../styles/ValueInput.styles';
import { ListValueSheet } from './ListValueSheet';
import { TrailingButton } from './TrailingButton';
import type { ValueInputProps } from './ValueInputProps';
import { ValueButton } from './ValueButton';

const MAX_CHIP_COUNT = 12;

export function ListValueInput({
  field,
  value,
  onChange,
  align,
  onOpenObject,
}: ValueInputProps<ScalarValue[]>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { getType } = useObjectTypes();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const elements = listScalarValues(value);
  const visibleElements = isExpanded
    ? elements
    : elements.slice(0, MAX_CHIP_COUNT);
  const hiddenCount = elements.length - visibleElements.length;
  const { formatFieldValue, findLinkTarget } =
    useFieldFormatter(visibleElements);
  const openSheet = (): void => setIsSheetVisible(true);

  function renderChip(element: ScalarValue, index: number): ReactElement {
    const target = isLinkValue(element) ? findLinkTarget(element) : null;
    const targetType = target && getType(target.typeId);
    return (
      <Chip
        key={index}
        label={formatFieldValue(element)}
        icon={targetType?.icon}
        iconColor={targetType?.color}
        onPress={
          target && onOpenObject ? () => onOpenObject(target.id) : openSheet
        }
        style={styles.chip}
      />
    );
  }

  return (
    <View style={styles.row}>
      <View style={[styles.row, styles.fill, styles.wrapped, styles[align]]}>
        {elements.length === 0 && (
          <ValueButton
            label={field.label}
            text=""
            align={align}
            onPress={openSheet}
          />
        )}
        {visibleElements.map(renderChip)}
        {hiddenCount > 0 && (
          <Chip
            label={t('fields.list.more', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      <TrailingButton
        icon="pencil-outline"
        label={t('fields.list.edit', { label: field.label })}
        onPress={openSheet}
      />
      <ListValueSheet
        isVisible={isSheetVisible}
        field={field}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
