import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptDialog } from '../../components';
import { useDeferredAction } from '../../components/useDeferredAction';
import { RETENTION_DAYS } from '../../models/limits';
import type { UniverseSummary } from '../../models/universes';
import { matchesName } from './matchesName';

interface DeleteUniverseDialogProps {
  universe: UniverseSummary;
  isVisible: boolean;
  /** Called after the dialog has hidden, so it may show its progress in another. */
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteUniverseDialog({
  universe: { name, objectCount },
  onConfirm,
  ...modalProps
}: DeleteUniverseDialogProps): ReactElement {
  const { t } = useTranslation();
  const { deferAction, runDeferredAction } = useDeferredAction();

  return (
    <PromptDialog
      {...modalProps}
      isDestructive
      icon="trash-can-outline"
      title={t('universes.delete.title', { name })}
      message={t('universes.delete.message', {
        count: objectCount,
        dayCount: RETENTION_DAYS,
      })}
      label={t('universes.delete.confirmation', { name })}
      autoCapitalize="none"
      autoCorrect={false}
      confirmLabel={t('common.delete')}
      canSubmit={text => matchesName(text, name)}
      onSubmit={() => deferAction(onConfirm)}
      onHidden={runDeferredAction}
    />
  );
}
