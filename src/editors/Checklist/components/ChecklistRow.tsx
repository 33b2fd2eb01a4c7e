import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  View,
  type TextInput,
  type TextInputKeyPressEvent,
} from 'react-native';
import {
  AutoGrowInput,
  Checkbox,
  Divider,
  IconButton,
  useStyles,
} from '../../../components';
import type { ChecklistItem } from '../../../models/objectTypes/checklist';
import { createStyles } from '../styles/ChecklistRow.styles';
import type {
  ItemActions,
  ItemFocus,
} from '../viewmodel/useChecklistViewModel';

export interface ChecklistRowProps {
  item: ChecklistItem;
  /** Counts from 1. */
  position: number;
  /** Null unless this row is being edited. */
  focus: ItemFocus | null;
  handle: ReactElement;
  actions: ItemActions;
}

function ChecklistRowView({
  item,
  position,
  focus,
  handle,
  actions,
}: ChecklistRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const inputRef = useRef<TextInput>(null);
  const cursorIndex = focus?.index;
  const label = item.text || t('checklist.emptyItem');

  useLayoutEffect(() => {
    if (focus?.index !== undefined) {
      inputRef.current?.focus();
      // An input that already has the focus fires no event to end the request.
      actions.focusItem(focus.itemId);
    }
  }, [actions, focus]);

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key === 'Backspace' && item.text === '') {
      // The key must not also delete a character of the item that takes the focus.
      event.preventDefault();
      actions.deleteBackward(item.id);
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.checkbox}>
        <Checkbox
          label={label}
          isChecked={item.done}
          onChange={done => actions.setDone(item.id, done)}
        />
      </View>
      <AutoGrowInput
        ref={inputRef}
        aria-label={t('checklist.item', { position })}
        placeholder={t('checklist.itemPlaceholder')}
        value={item.text}
        color={item.done ? 'textSecondary' : 'text'}
        selection={
          cursorIndex === undefined
            ? undefined
            : { start: cursorIndex, end: cursorIndex }
        }
        onChangeText={text => actions.changeText(item, text)}
        onKeyPress={handleKeyPress}
        onFocus={() => actions.focusItem(item.id)}
        onBlur={actions.blurItem}
        containerStyle={styles.inputContainer}
        style={[styles.input, item.done && styles.done]}
      />
      {focus && (
        <IconButton
          icon="close"
          size={20}
          color="textSecondary"
          label={t('checklist.deleteItem', { label })}
          onPress={() => actions.deleteItem(item.id)}
        />
      )}
      {handle}
      <View style={styles.divider}>
        <Divider inset="icon" />
      </View>
    </View>
  );
}

export const ChecklistRow = memo(ChecklistRowView);
