import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TypeGrid } from '../../../cards/typeGrid/TypeGrid';
import { BottomSheet } from '../../../components';
import { useDeferredAction } from '../../../components/useDeferredAction';
import { useIsFreePlan } from '../../../hooks/useIsFreePlan';
import { FREE_OBJECT_LIMIT } from '../../../models/limits';
import type { UniverseSummary } from '../../../models/universes';

interface NewObjectSheetProps {
  universe: UniverseSummary;
  isVisible: boolean;
  onSelectType: (typeId: string) => void;
  onNewType: () => void;
  onClose: () => void;
}

export function NewObjectSheet({
  universe,
  isVisible,
  onSelectType,
  onNewType,
  onClose,
}: NewObjectSheetProps): ReactElement {
  const { t } = useTranslation();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const subtitle = useIsFreePlan()
    ? t('universes.newObject.locationAndUsage', {
        name: universe.name,
        count: universe.objectCount,
        limit: FREE_OBJECT_LIMIT,
      })
    : t('universes.newObject.location', { name: universe.name });

  function closeWithAction(action: () => void): void {
    deferAction(action);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('universes.newObject.title')}
      subtitle={subtitle}
      onClose={onClose}
      onHidden={runDeferredAction}
    >
      <TypeGrid
        universeId={universe.id}
        onSelectType={typeId => closeWithAction(() => onSelectType(typeId))}
        onNewType={() => closeWithAction(onNewType)}
      />
    </BottomSheet>
  );
}
