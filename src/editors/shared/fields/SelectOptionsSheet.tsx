import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import {
  BottomSheet,
  Button,
  Card,
  Divider,
  IconButton,
  ListRow,
  PromptDialog,
  TextField,
  useStyles,
  useSubmission,
  type ModalProps,
} from '../../../components';
import { SortableList } from '../../../components/drag';
import type { SortableItemInfo } from '../../../components/drag/SortableList';
import type { OptionChange } from '../../../services/fields/FieldChange';
import { createStyles } from './styles/SortableRows.styles';

interface SelectOptionsSheetProps
  extends Pick<ModalProps, 'isVisible' | 'onClose'> {
  title: string;
  options: readonly string[];
  onChange: (change: OptionChange) => Promise<void>;
}

export function SelectOptionsSheet({
  isVisible,
  title,
  options,
  onChange,
  onClose,
}: SelectOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { errorMessage, setErrorMessage, submitAction } = useSubmission();
  const inputRef = useRef<TextInput>(null);
  const [newOption, setNewOption] = useState('');
  // Empty while no option is being renamed.
  const [renamedOption, setRenamedOption] = useState('');

  function changeNewOption(text: string): void {
    setNewOption(text);
    setErrorMessage(undefined);
  }

  async function addOption(): Promise<void> {
    await onChange({ action: 'addOption', option: newOption });
    // Keeps what was typed while the option was being saved.
    setNewOption(text =>
      text.startsWith(newOption) ? text.slice(newOption.length) : text,
    );
  }

  /** Adds the typed option first, so that closing does not lose it. */
  function closeSheet(): void {
    if (newOption.trim() === '') {
      changeNewOption('');
      onClose();
      return;
    }
    submitAction(async () => {
      await addOption();
      onClose();
    });
  }

  function focusIfEmpty(): void {
    if (options.length === 0) {
      inputRef.current?.focus();
    }
  }

  function renderOption({
    item: { id: option },
    index,
    handle,
    isLifted,
  }: SortableItemInfo<{ id: string }>): ReactElement {
    return (
      <View>
        {index > 0 && !isLifted && (
          <View style={styles.divider}>
            <Divider inset="text" />
          </View>
        )}
        <ListRow
          title={option}
          onPress={() => setRenamedOption(option)}
          trailingControl={
            <View style={styles.controls}>
              <IconButton
                icon="close"
                size={18}
                color="textSecondary"
                label={t('typeEditor.options.remove', { option })}
                onPress={() =>
                  submitAction(() =>
                    onChange({ action: 'removeOption', option }),
                  )
                }
              />
              {handle}
            </View>
          }
        />
      </View>
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      subtitle={t(
        options.length === 0
          ? 'typeEditor.options.none'
          : 'typeEditor.options.hint',
      )}
      onClose={closeSheet}
      onShown={focusIfEmpty}
      footer={
        <>
          <TextField
            ref={inputRef}
            label={t('typeEditor.options.new')}
            value={newOption}
            error={errorMessage}
            enterKeyHint="next"
            submitBehavior="submit"
            trailing={
              <IconButton
                icon="plus"
                color="primaryStrong"
                label={t('typeEditor.options.add')}
                onPress={() => submitAction(addOption)}
              />
            }
            onChangeText={changeNewOption}
            onSubmitEditing={() => submitAction(addOption)}
          />
          <Button
            label={t('common.done')}
            onPress={closeSheet}
            style={styles.doneButton}
          />
        </>
      }
    >
      {options.length > 0 && (
        <Card style={styles.card}>
          <SortableList
            items={options.map(option => ({ id: option }))}
            getItemLabel={item => item.id}
            renderItem={renderOption}
            onMove={(fromIndex, toIndex) =>
              submitAction(() =>
                onChange({
                  action: 'moveOption',
                  option: options[fromIndex],
                  toIndex,
                }),
              )
            }
          />
        </Card>
      )}
      <PromptDialog
        isVisible={renamedOption !== ''}
        title={t('typeEditor.options.rename')}
        label={t('typeEditor.options.name')}
        initialValue={renamedOption}
        confirmLabel={t('common.save')}
        onSubmit={nextOption =>
          onChange({
            action: 'renameOption',
            option: renamedOption,
            nextOption,
          })
        }
        onClose={() => setRenamedOption('')}
      />
    </BottomSheet>
  );
}
