import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBarButton } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useConflictCounts } from '../../../hooks/useConflictCounts';
import { usePlatform } from '../../../hooks/usePlatform';
import { useSyncSummary } from '../../../hooks/useSyncSummary';

export function SyncIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const { idGenerator } = usePlatform();
  const summary = useSyncSummary();
  const { unseenCount } = useConflictCounts();

  if (summary === null) {
    return null;
  }
  const hasConflicts = summary.isComplete && unseenCount > 0;
  const label = hasConflicts
    ? t('syncStatus.conflictCount', { count: unseenCount })
    : summary.label;
  return (
    <AppBarButton
      icon={hasConflicts ? 'source-branch' : summary.icon}
      label={label}
      aria-label={t('syncStatus.indicatorLabel', { label })}
      onPress={() =>
        hasConflicts
          ? openScreen('Conflicts')
          : openScreen('Settings', { scrollResetKey: idGenerator.createId() })
      }
    />
  );
}
