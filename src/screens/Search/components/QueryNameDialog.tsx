import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptDialog, type ModalProps } from '../../../components';

interface QueryNameDialogProps extends ModalProps {
  title: string;
  message?: string;
  initialValue?: string;
  onSubmit: (name: string) => unknown;
}

export function QueryNameDialog(props: QueryNameDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PromptDialog
      {...props}
      label={t('search.saved.name')}
      confirmLabel={t('common.save')}
    />
  );
}
