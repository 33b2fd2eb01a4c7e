import { useState, type ReactElement } from 'react';
import { useFormatters } from '../../../../hooks/useFormatters';
import { DateSheet } from './DateSheet';
import { ValueButton } from './ValueButton';
import type { ScalarInputProps } from './ValueInputProps';

export function DateValueInput({
  field,
  value,
  onChange,
  align,
  valueColor,
}: ScalarInputProps): ReactElement {
  const { formatRelativeDayAndTime } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const dateText = typeof value === 'string' && value !== '' ? value : null;

  return (
    <>
      <ValueButton
        label={field.label}
        text={dateText === null ? '' : formatRelativeDayAndTime(dateText)}
        align={align}
        valueColor={valueColor}
        trailingIcon="chevron-right"
        onPress={() => setIsSheetVisible(true)}
      />
      <DateSheet
        isVisible={isSheetVisible}
        title={field.label}
        value={dateText}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
