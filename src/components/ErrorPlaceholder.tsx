import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from './Button';
import { EmptyPlaceholder } from './EmptyPlaceholder';

interface ErrorPlaceholderProps {
  title?: string;
  message?: string;
  onRetry: () => void;
  secondaryAction?: ButtonAction;
}

export function ErrorPlaceholder({
  title,
  message,
  onRetry,
  secondaryAction,
}: ErrorPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyPlaceholder
      icon="alert-circle-outline"
      color="error"
      title={title ?? t('common.loadError.title')}
      message={message ?? t('common.loadError.message')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      secondaryAction={secondaryAction}
    />
  );
}
