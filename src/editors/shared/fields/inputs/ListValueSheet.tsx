import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ObjectPickerSheet } from '../../../../cards/picker/ObjectPickerSheet';
import {
  ActionRow,
  BottomSheet,
  Button,
  RowGroup,
  useStyles,
  type ModalProps,
} from '../../../../components';
import {
  isLinkValue,
  listScalarValues,
  type ScalarValue,
} from '../../../../models/fields';
import { createStyles } from '../styles/ValueInput.styles';
import { ScalarValueInput } from './ScalarValueInput';
import { TrailingButton } from './TrailingButton';
import type { ValueInputProps } from './ValueInputProps';

type ListValueSheetProps = Pick<ModalProps, 'isVisible' | 'onClose'> &
  Pick<ValueInputProps<ScalarValue[]>, 'field' | 'value' | 'onChange'>;

/** An empty string holds the position of a new or cleared element until the sheet closes. */
export function ListValueSheet({
  field,
  value,
  onChange,
  isVisible,
  onClose,
}: ListValueSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  // Links are added through the picker, and the other elements of such a list are text.
  const elementKind = field.kind === 'link' ? 'text' : field.kind;

  function closeSheet(): void {
    if (value.includes('')) {
      onChange(listScalarValues(value));
    }
    onClose();
  }

  function removeElement(removedIndex: number): void {
    onChange(value.filter((_element, index) => index !== removedIndex));
  }

  function changeElement(
    changedIndex: number,
    nextElement: ScalarValue | null,
    isTyping?: boolean,
  ): void {
    if (nextElement === null && isLinkValue(value[changedIndex])) {
      removeElement(changedIndex);
      return;
    }
    const elements = value.map((element, index) =>
      index === changedIndex ? nextElement ?? '' : element,
    );
    onChange(elements, isTyping);
  }

  function renderElement(element: ScalarValue, index: number): ReactElement {
    const position = index + 1;
    return (
      <View key={index} style={[styles.row, styles.listItem]}>
        <View style={styles.fill}>
          <ScalarValueInput
            field={{
              ...field,
              kind: elementKind,
              label: t('fields.list.item', { position }),
            }}
            value={element}
            align="left"
            autoFocus={element === ''}
            onChange={(nextElement, isTyping) =>
              changeElement(index, nextElement, isTyping)
            }
          />
        </View>
        {!isLinkValue(element) && (
          <TrailingButton
            icon="close"
            label={t('fields.list.removeItem', { position })}
            onPress={() => removeElement(index)}
          />
        )}
      </View>
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={field.label}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
      onClose={closeSheet}
    >
      <RowGroup inset="text">
        {value.map(renderElement)}
        <ActionRow
          inset="icon"
          label={t('fields.list.addItem')}
          onPress={() => onChange([...value, ''])}
        />
        <ActionRow
          inset="icon"
          icon="link-variant"
          label={t('fields.list.addLink')}
          onPress={() => setIsPickerVisible(true)}
        />
      </RowGroup>
      <ObjectPickerSheet
        isVisible={isPickerVisible}
        isMultiple
        title={field.label}
        excludedIds={value.filter(isLinkValue).map(link => link.objectId)}
        onPick={objects =>
          onChange([...value, ...objects.map(({ id }) => ({ objectId: id }))])
        }
        onClose={() => setIsPickerVisible(false)}
      />
    </BottomSheet>
  );
}
