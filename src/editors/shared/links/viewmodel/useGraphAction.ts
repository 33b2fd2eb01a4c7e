import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '../../../../components';
import { useActionRunner } from '../../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import type { LinksPanelProps } from '../types';

export function useGraphAction({
  object,
  ensureStored,
}: LinksPanelProps): ButtonAction {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const runAction = useActionRunner();

  async function openGraph(): Promise<void> {
    await ensureStored();
    openScreen('Graph', { objectId: object.id });
  }

  return {
    label: t('graph.title'),
    icon: 'graph-outline',
    onPress: () => runAction(openGraph),
  };
}
