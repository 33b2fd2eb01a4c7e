import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import {
  BottomSheet,
  Button,
  ConfirmDialog,
  Notice,
  TextField,
  useStyles,
} from '../../../components';
import { useDeferredAction } from '../../../components/useDeferredAction';
import { TITLE_COLUMN_ID } from '../../../models/objectTypes/table';
import { createStyles } from '../styles/Controls.styles';
import { useColumnForm } from '../viewmodel/useColumnForm';
import type { TableViewProps } from '../viewmodel/useTableViewModel';
import { ChoiceChips } from './ChoiceChips';
import {
  COLUMN_KIND_ICONS,
  COLUMN_KINDS,
  getKindName,
  hasNumberFormat,
} from './columnKinds';
import { FormulaField } from './FormulaField';
import { NumberFormatFields } from './NumberFormatFields';

export function ColumnSheet({ viewModel }: TableViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const form = useColumnForm(viewModel);
  const { draft, isNew, updateDraft } = form;
  const { deferAction, runDeferredAction } = useDeferredAction();
  const nameInputRef = useRef<TextInput>(null);

  function focusNameIfNew(): void {
    if (isNew) {
      nameInputRef.current?.focus();
    }
  }

  return (
    <BottomSheet
      isVisible={isNew || viewModel.visibleModal === 'editColumn'}
      title={t(isNew ? 'table.column.new' : 'table.column.edit')}
      onClose={form.requestClose}
      onShown={focusNameIfNew}
      onHidden={form.handleHidden}
      footer={
        <>
          {form.errorMessage && (
            <Notice tone="error" title={form.errorMessage} />
          )}
          <Button
            label={t(isNew ? 'common.add' : 'common.save')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <View style={styles.form}>
        <TextField
          ref={nameInputRef}
          label={t('table.column.name')}
          placeholder={form.defaultLabel}
          enterKeyHint="done"
          value={draft.label}
          onChangeText={label => updateDraft({ label })}
        />
        {draft.id !== TITLE_COLUMN_ID && (
          <ChoiceChips
            label={t('fields.kind')}
            options={COLUMN_KINDS.map(kind => ({
              value: kind,
              label: getKindName(kind, t),
              icon: COLUMN_KIND_ICONS[kind],
            }))}
            value={draft.kind}
            isSingleLine={draft.kind === 'formula'}
            onChange={kind => updateDraft({ kind })}
          />
        )}
        {draft.kind === 'formula' && (
          <FormulaField
            draft={form.validDraft}
            columns={viewModel.columns}
            row={viewModel.selectedCell?.row ?? viewModel.rows.at(0)}
            onChange={formula => updateDraft({ formula })}
          />
        )}
        {hasNumberFormat(draft.kind) && (
          <NumberFormatFields
            format={draft.format}
            onChange={format => updateDraft({ format })}
          />
        )}
      </View>
      <ConfirmDialog
        isVisible={form.isConfirmingDiscard}
        isDestructive
        title={t('table.column.discardTitle')}
        confirmLabel={t('table.column.discard')}
        cancelLabel={t('editor.leave.cancel')}
        onConfirm={() => deferAction(viewModel.closeModal)}
        onClose={form.cancelDiscard}
        onHidden={runDeferredAction}
      />
    </BottomSheet>
  );
}
