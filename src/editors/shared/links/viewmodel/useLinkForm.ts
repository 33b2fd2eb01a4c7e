import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmission } from '../../../../components';
import {
  isBuiltInLinkKind,
  type BuiltInLinkKind,
} from '../../../../models/links';
import {
  DependencyCycleError,
  DuplicateLinkError,
} from '../../../../services/links/linkErrors';

export interface KindSelection {
  option: BuiltInLinkKind | 'custom';
  customName: string;
}

interface LinkFormOptions {
  initialKind: string;
  fromTitle: string | undefined;
  toTitle: string | undefined;
}

export interface LinkForm {
  selection: KindSelection;
  kind: string;
  error: { title: string; message?: string } | null;
  isSubmitting: boolean;
  /** False while the current choice is known to break a link rule. */
  canSubmit: boolean;
  setSelection: (selection: KindSelection) => void;
  clearError: () => void;
  resetForm: () => void;
  submitForm: (action: () => Promise<void>) => Promise<void>;
}

function createSelection(kind: string): KindSelection {
  return isBuiltInLinkKind(kind)
    ? { option: kind, customName: '' }
    : { option: 'custom', customName: kind };
}

/** The relation choice and inline error that adding and editing a link share. */
export function useLinkForm({
  initialKind,
  fromTitle,
  toTitle,
}: LinkFormOptions): LinkForm {
  const { t } = useTranslation();
  const { isSubmitting, errorMessage, setErrorMessage, submitAction } =
    useSubmission();
  const [editedSelection, setEditedSelection] = useState<KindSelection>();
  const [ruleHint, setRuleHint] = useState<string>();
  const selection = editedSelection ?? createSelection(initialKind);

  function describeRule(error: unknown): string | undefined {
    if (error instanceof DependencyCycleError) {
      return t('links.errors.cycleHint', {
        fromTitle: fromTitle || t('objects.untitled'),
        toTitle: toTitle || t('objects.untitled'),
      });
    }
    return error instanceof DuplicateLinkError
      ? t('links.errors.duplicateHint')
      : undefined;
  }

  function clearError(): void {
    setErrorMessage(undefined);
    setRuleHint(undefined);
  }

  function setSelection(nextSelection: KindSelection | undefined): void {
    setEditedSelection(nextSelection);
    clearError();
  }

  function submitForm(action: () => Promise<void>): Promise<void> {
    return submitAction(() =>
      action().catch(error => {
        setRuleHint(describeRule(error));
        throw error;
      }),
    );
  }

  return {
    selection,
    kind:
      selection.option === 'custom'
        ? selection.customName.trim() || t('links.customKind.option')
        : selection.option,
    error: errorMessage ? { title: errorMessage, message: ruleHint } : null,
    isSubmitting,
    canSubmit: ruleHint === undefined,
    setSelection,
    clearError,
    resetForm: () => setSelection(undefined),
    submitForm,
  };
}
