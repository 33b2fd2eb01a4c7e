import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { getErrorMessage, TextField } from '../../../components';
import { MAX_TITLE_LENGTH } from '../../../models/limits';
import { ItemFormSheet } from '../../shared/items/ItemFormSheet';
import type { ItemForm } from '../../shared/items/useItemForm';
import type { PinDraft } from '../viewmodel/usePinActions';

export function PinSheet({ form }: { form: ItemForm<PinDraft> }): ReactElement {
  const { t } = useTranslation();
  const labelInputRef = useRef<TextInput>(null);
  const coordinatesInputRef = useRef<TextInput>(null);
  const error = form.state?.error;

  function focusEmptyInput(): void {
    if (form.state?.draft.coordinatesText === '') {
      coordinatesInputRef.current?.focus();
    } else if (form.state?.draft.label === '') {
      labelInputRef.current?.focus();
    }
  }

  return (
    <ItemFormSheet
      form={form}
      addTitle={t('map.addPin')}
      editTitle={t('map.editPin')}
      onNewItemShown={focusEmptyInput}
      onExistingItemShown={focusEmptyInput}
    >
      {draft => (
        <>
          <TextField
            ref={labelInputRef}
            label={t('map.pinLabel')}
            placeholder={t('map.pinLabelPlaceholder')}
            maxLength={MAX_TITLE_LENGTH}
            enterKeyHint="done"
            value={draft.label}
            onChangeText={label => form.changeDraft({ label })}
            onSubmitEditing={form.saveDraft}
          />
          <TextField
            ref={coordinatesInputRef}
            label={t('location.coordinates')}
            placeholder={t('location.coordinatesPlaceholder')}
            error={error && getErrorMessage(error)}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            value={draft.coordinatesText}
            onChangeText={coordinatesText =>
              form.changeDraft({ coordinatesText })
            }
            onSubmitEditing={form.saveDraft}
          />
        </>
      )}
    </ItemFormSheet>
  );
}
