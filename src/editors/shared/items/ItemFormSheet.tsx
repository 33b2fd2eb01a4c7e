import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BottomSheet,
  Button,
  DialogButtons,
  Notice,
  useStyles,
} from '../../../components';
import { createStyles } from './styles/ItemFormSheet.styles';
import type { ItemForm } from './useItemForm';

interface ItemFormSheetProps<Item> {
  form: ItemForm<Item>;
  addTitle: string;
  editTitle: string;
  /** Stays visible above the buttons. */
  notice?: ReactNode;
  /** Called when the form of a new item has appeared, to focus its first input. */
  onNewItemShown?: () => void;
  onExistingItemShown?: () => void;
  children: (draft: Item) => ReactNode;
}

export function ItemFormSheet<Item>({
  form,
  addTitle,
  editTitle,
  notice,
  onNewItemShown,
  onExistingItemShown,
  children,
}: ItemFormSheetProps<Item>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { state } = form;

  const discardFooter = (
    <>
      <Notice tone="warning" title={t('itemForm.discardTitle')} />
      <DialogButtons
        isDestructive
        confirmLabel={t('itemForm.discard')}
        cancelLabel={t('itemForm.keepEditing')}
        onConfirm={form.discardDraft}
        onCancel={form.cancelClose}
      />
    </>
  );
  const saveFooter = (
    <>
      {notice}
      <View style={styles.buttons}>
        {!state?.isNew && (
          <Button
            variant="outlined"
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={form.deleteItem}
          />
        )}
        <Button
          label={t('common.save')}
          onPress={form.saveDraft}
          style={styles.saveButton}
        />
      </View>
    </>
  );

  return (
    <BottomSheet
      isVisible={state !== null}
      title={state?.isNew ? addTitle : editTitle}
      onClose={form.requestClose}
      onShown={state?.isNew ? onNewItemShown : onExistingItemShown}
      footer={state?.isConfirmingDiscard ? discardFooter : saveFooter}
    >
      <View style={styles.fields}>{state && children(state.draft)}</View>
    </BottomSheet>
  );
}
