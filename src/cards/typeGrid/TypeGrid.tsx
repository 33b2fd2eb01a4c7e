import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components';
import {
  useObjectTypes,
  type ObjectTypeInfo,
} from '../../hooks/useObjectTypes';
import { TypeButton } from './TypeButton';
import { TypeGroupRow } from './TypeGroupRow';

interface TypeGridProps {
  universeId: string;
  onSelectType: (typeId: string) => void;
  /** Adds a "New type" button. */
  onNewType?: () => void;
}

/** The built-in types by group, then the universe's custom types. */
export function TypeGrid({
  universeId,
  onSelectType,
  onNewType,
}: TypeGridProps): ReactElement {
  const { t } = useTranslation();
  const { builtInTypes, listCustomTypes } = useObjectTypes();
  const types = [...builtInTypes, ...listCustomTypes(universeId)];
  const groups = new Set(types.map(type => type.group));
  if (onNewType) {
    groups.add('custom');
  }

  function renderType(type: ObjectTypeInfo): ReactElement {
    return (
      <TypeButton
        key={type.id}
        label={type.name}
        tile={type}
        onPress={() => onSelectType(type.id)}
      />
    );
  }

  return (
    <>
      {[...groups].map((group, index) => (
        <Fragment key={group}>
          {index > 0 && <Divider />}
          <TypeGroupRow label={t(`universes.typeGroups.${group}`)}>
            {types.filter(type => type.group === group).map(renderType)}
            {group === 'custom' && onNewType && (
              <TypeButton
                label={t('universes.home.newType')}
                onPress={onNewType}
              />
            )}
          </TypeGroupRow>
        </Fragment>
      ))}
    </>
  );
}
