import { useTranslation } from 'react-i18next';
import type { IconName } from '../components';
import type { ColorName } from '../theme';
import { useAccount } from './useAccount';
import { useSyncStatus } from './useSyncStatus';

export interface SyncSummary {
  icon: IconName;
  color: ColorName;
  label: string;
  /** True when the destination has every change. */
  isComplete?: boolean;
}

/** Returns null on a device that has never had an account. */
export function useSyncSummary(): SyncSummary | null {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { mode, state, pendingCount, rejectedCount } = useSyncStatus();
  const isDirectory = mode === 'directory';
  const inactive = {
    icon: 'cloud-off-outline',
    color: 'textSecondary',
  } as const;

  switch (state) {
    case 'off':
    case 'signedOut':
      return email === null
        ? null
        : { ...inactive, label: t(`syncStatus.states.${state}`) };
    case 'offline':
      return {
        ...inactive,
        label:
          pendingCount > 0
            ? t('syncStatus.pendingCount', { count: pendingCount })
            : t('syncStatus.states.offline'),
      };
    case 'syncing':
      return {
        icon: isDirectory ? 'folder-sync-outline' : 'cloud-sync-outline',
        color: 'primary',
        label: t('syncStatus.states.syncing'),
      };
    case 'needsDirectory':
      return {
        icon: 'folder-alert-outline',
        color: 'warning',
        label: t('syncStatus.states.needsDirectory'),
      };
    case 'failed':
      return {
        icon: 'alert-circle-outline',
        color: 'error',
        label: t('syncStatus.states.failed'),
      };
    case 'synced':
      return rejectedCount > 0
        ? {
            icon: 'alert-outline',
            color: 'warning',
            label: t('syncStatus.rejectedCount', { count: rejectedCount }),
          }
        : {
            icon: isDirectory ? 'folder-check-outline' : 'cloud-check-outline',
            color: 'success',
            label: t('syncStatus.states.synced'),
            isComplete: true,
          };
  }
}
