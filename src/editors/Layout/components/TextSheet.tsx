import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  getErrorMessage,
  SegmentedControl,
  TextField,
} from '../../../components';
import { LAYOUT_TEXT_STYLES } from '../../../models/objectTypes/layout';
import type { TextContent } from '../../../services/layouts/layoutItems';
import { ItemFormSheet } from '../../shared/items/ItemFormSheet';
import type { ItemForm } from '../../shared/items/useItemForm';

export function TextSheet({
  form,
}: {
  form: ItemForm<TextContent>;
}): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const error = form.state?.error;

  return (
    <ItemFormSheet
      form={form}
      addTitle={t('layout.addText')}
      editTitle={t('layout.editText')}
      onNewItemShown={() => inputRef.current?.focus()}
    >
      {draft => (
        <>
          <TextField
            ref={inputRef}
            multiline
            label={t('layout.text')}
            value={draft.text}
            error={error && getErrorMessage(error)}
            onChangeText={text => form.changeDraft({ text })}
          />
          <SegmentedControl
            label={t('layout.textStyle')}
            options={LAYOUT_TEXT_STYLES.map(value => ({
              value,
              label: t(`layout.textStyles.${value}`),
            }))}
            value={draft.style}
            onChange={style => form.changeDraft({ style })}
          />
        </>
      )}
    </ItemFormSheet>
  );
}
