import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeferredAction, useSubmission } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import {
  buildColumn,
  CURRENCY_CODE_PATTERN,
  type TableColumn,
} from '../../../models/objectTypes/table';
import { createUniqueName } from '../../../services/fields/validateName';
import type { ColumnSettings } from '../../../services/tables/columnWrites';
import type { TableViewModel } from './useTableViewModel';

const NEW_COLUMN = buildColumn('new', { label: '' });

interface ColumnForm {
  isNew: boolean;
  /** The column with the unsaved edits. */
  draft: TableColumn;
  /** `draft` with a valid currency. `Intl` throws on a code that is partly typed. */
  validDraft: TableColumn;
  /** Replaces an empty label. */
  defaultLabel: string;
  errorMessage: string | undefined;
  isSubmitting: boolean;
  isConfirmingDiscard: boolean;
  updateDraft: (update: Partial<ColumnSettings>) => void;
  submitForm: () => void;
  /** Asks first when there is typed text. */
  requestClose: () => void;
  cancelDiscard: () => void;
  /** Resets the form, and opens the options of a select column that was just added. */
  handleHidden: () => void;
}

export function useColumnForm(viewModel: TableViewModel): ColumnForm {
  const { columns, selectedColumn, closeModal } = viewModel;
  const { t } = useTranslation();
  const { deviceLocale } = usePlatform();
  const { errorMessage, isSubmitting, setErrorMessage, submitAction } =
    useSubmission();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const [edits, setEdits] = useState<Partial<ColumnSettings>>({});
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isNew = viewModel.visibleModal === 'newColumn';
  const column = isNew ? NEW_COLUMN : selectedColumn;
  const currencyColumn = [column, ...columns].find(
    ({ format }) => format.style === 'currency',
  );
  const currency =
    currencyColumn?.format.currency ??
    deviceLocale.getCurrencyCode() ??
    column.format.currency;
  const draft = { ...column, format: { ...column.format, currency }, ...edits };
  const isCurrencyValid = CURRENCY_CODE_PATTERN.test(draft.format.currency);
  const validDraft = isCurrencyValid
    ? draft
    : { ...draft, format: { ...draft.format, currency } };
  const defaultLabel = isNew
    ? createUniqueName(
        t('table.column.defaultName', { position: columns.length + 1 }),
        columns.map(({ label }) => label),
      )
    : column.label;

  function submitForm(): void {
    const { kind, formula, format } = validDraft;
    if (format.style === 'currency' && !isCurrencyValid) {
      setErrorMessage(t('table.format.invalidCurrency'));
      return;
    }
    const saveColumn = isNew ? viewModel.addColumn : viewModel.editColumn;
    submitAction(async () => {
      await saveColumn({
        label: draft.label.trim() || defaultLabel,
        kind,
        formula,
        format,
      });
      if (isNew && kind === 'select') {
        deferAction(() => viewModel.showModal('options'));
      }
      closeModal();
    });
  }

  return {
    isNew,
    draft,
    validDraft,
    defaultLabel,
    errorMessage,
    isSubmitting,
    isConfirmingDiscard,
    submitForm,
    updateDraft: update => {
      setEdits(current => ({ ...current, ...update }));
      setErrorMessage(undefined);
    },
    requestClose: () =>
      draft.label === column.label && draft.formula === column.formula
        ? closeModal()
        : setIsConfirmingDiscard(true),
    cancelDiscard: () => setIsConfirmingDiscard(false),
    handleHidden: () => {
      setEdits({});
      setErrorMessage(undefined);
      runDeferredAction();
    },
  };
}
