import type { PropsWithChildren, ReactElement } from 'react';
import { Dialog, type DialogProps } from './Dialog';
import { DialogButtons } from './DialogButtons';
import { Notice } from './Notice';
import { useSubmission } from './useSubmission';

interface ConfirmFormProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog closes when it resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
}

function ConfirmForm({
  onConfirm,
  onClose,
  ...buttonProps
}: ConfirmFormProps): ReactElement {
  const { isSubmitting, errorMessage, submitAction } = useSubmission();

  async function confirmAndClose(): Promise<void> {
    await onConfirm();
    onClose();
  }

  return (
    <>
      {errorMessage ? <Notice tone="error" title={errorMessage} /> : null}
      <DialogButtons
        {...buttonProps}
        isLoading={isSubmitting}
        onConfirm={() => submitAction(confirmAndClose)}
        onCancel={onClose}
      />
    </>
  );
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  children,
  ...dialogProps
}: PropsWithChildren<DialogProps & ConfirmFormProps>): ReactElement {
  return (
    <Dialog {...dialogProps}>
      {children}
      <ConfirmForm
        confirmLabel={confirmLabel}
        cancelLabel={cancelLabel}
        isDestructive={dialogProps.isDestructive}
        onConfirm={onConfirm}
        onClose={dialogProps.onClose}
      />
    </Dialog>
  );
}
