import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import type { IconColor } from './Icon';
import { ListRow } from './ListRow';
import type { ModalProps } from './ModalLayer';
import { Radio } from './Radio';
import { RowGroup } from './RowGroup';
import type { ChoiceOption } from './SegmentedControl';
import type { SheetHeaderProps } from './SheetHeader';

export interface SheetOption<Value> extends ChoiceOption<Value> {
  description?: string;
  iconColor?: IconColor;
}

interface OptionSheetProps<Value> extends ModalProps, SheetHeaderProps {
  options: readonly SheetOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A single choice. Choosing an option also closes the sheet. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <RowGroup inset={options.some(option => option.icon) ? 'icon' : 'text'}>
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <ListRow
                key={option.value}
                role="radio"
                aria-checked={isSelected}
                isSelected={isSelected}
                icon={option.icon}
                iconColor={option.iconColor}
                title={option.label}
                subtitle={option.description}
                indicator={<Radio isChecked={isSelected} />}
                onPress={() => selectValue(option.value)}
              />
            );
          })}
        </RowGroup>
      </View>
    </BottomSheet>
  );
}
