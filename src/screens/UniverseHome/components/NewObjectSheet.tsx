import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Divider } from '../../../components';
import { useDeferredAction } from '../../../components/useDeferredAction';
import { useIsFreePlan } from '../../../hooks/useIsFreePlan';
import {
  useObjectTypes,
  type ObjectTypeInfo,
} from '../../../hooks/useObjectTypes';
import { FREE_OBJECT_LIMIT } from '../../../models/limits';
import type { UniverseSummary } from '../../../models/universes';
import { TypeButton } from './TypeButton';
import { TypeGroupRow } from './TypeGroupRow';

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
  const { builtInTypes, listCustomTypes } = useObjectTypes();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const groups = [...new Set(builtInTypes.map(type => type.group))];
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

  function renderType(type: ObjectTypeInfo): ReactElement {
    return (
      <TypeButton
        key={type.id}
        label={type.name}
        tile={type}
        onPress={() => closeWithAction(() => onSelectType(type.id))}
      />
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('universes.newObject.title')}
      subtitle={subtitle}
      onClose={onClose}
      onHidden={runDeferredAction}
    >
      {groups.map(group => (
        <Fragment key={group}>
          <TypeGroupRow label={t(`universes.typeGroups.${group}`)}>
            {builtInTypes.filter(type => type.group === group).map(renderType)}
          </TypeGroupRow>
          <Divider />
        </Fragment>
      ))}
      <TypeGroupRow label={t('universes.typeGroups.custom')}>
        {listCustomTypes(universe.id).map(renderType)}
        <TypeButton
          label={t('universes.home.newType')}
          onPress={() => closeWithAction(onNewType)}
        />
      </TypeGroupRow>
    </BottomSheet>
  );
}
