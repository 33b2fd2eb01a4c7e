import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '../../../components';
import type { Pair } from '../../../models/objectTypes/keyValue';
import { ItemFormSheet } from '../../shared/items/ItemFormSheet';
import type { ItemForm } from '../../shared/items/useItemForm';

interface PairSheetProps {
  form: ItemForm<Pair>;
  keyError: string | undefined;
}

export function PairSheet({ form, keyError }: PairSheetProps): ReactElement {
  const { t } = useTranslation();
  const keyInputRef = useRef<TextInput>(null);
  const valueInputRef = useRef<TextInput>(null);

  return (
    <ItemFormSheet
      form={form}
      addTitle={t('keyValue.addPair')}
      editTitle={t('keyValue.editPair')}
      onNewItemShown={() => keyInputRef.current?.focus()}
    >
      {draft => (
        <>
          <TextField
            ref={keyInputRef}
            label={t('keyValue.key')}
            placeholder={t('keyValue.keyPlaceholder')}
            error={keyError}
            enterKeyHint="next"
            submitBehavior="submit"
            value={draft.key}
            onChangeText={key => form.changeDraft({ key })}
            onSubmitEditing={() => valueInputRef.current?.focus()}
          />
          <TextField
            ref={valueInputRef}
            multiline
            label={t('keyValue.value')}
            autoCapitalize="none"
            autoCorrect={false}
            value={draft.value}
            onChangeText={value => form.changeDraft({ value })}
          />
        </>
      )}
    </ItemFormSheet>
  );
}
