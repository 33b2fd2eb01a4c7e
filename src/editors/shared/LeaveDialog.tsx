import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components';
import type { LeaveGuard } from './useLeaveGuard';

export function LeaveDialog({
  leaveGuard,
}: {
  leaveGuard: LeaveGuard;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={leaveGuard.isConfirming}
      isDestructive
      icon="alert-circle-outline"
      title={t('editor.leave.title')}
      message={t('editor.leave.message')}
      confirmLabel={t('editor.leave.confirm')}
      cancelLabel={t('editor.leave.cancel')}
      onConfirm={leaveGuard.confirmLeave}
      onClose={leaveGuard.cancelLeave}
      onHidden={leaveGuard.completeLeave}
    />
  );
}
