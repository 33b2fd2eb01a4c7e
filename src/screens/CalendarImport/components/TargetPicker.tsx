import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ObjectPickerSheet } from '../../../cards/picker/ObjectPickerSheet';
import { TypeTile } from '../../../cards/TypeTile';
import { UniversePickerSheet } from '../../../cards/UniversePickerSheet';
import { ListRow, RowGroup } from '../../../components';
import { useUniverseLookup } from '../../../hooks/useUniverseLookup';
import type { ObjectHeader } from '../../../models/records';

const NEW_UNIVERSE = 'new';

interface TargetPickerProps {
  target: ObjectHeader | undefined;
  onSelect: (calendarId: string) => void;
  onCreate: (title: string, universeId: string | null) => void;
}

export function TargetPicker({
  target,
  onSelect,
  onCreate,
}: TargetPickerProps): ReactElement {
  const { t } = useTranslation();
  const findUniverse = useUniverseLookup();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  // Set while the user chooses the universe of a new calendar.
  const [newTitle, setNewTitle] = useState<string | null>(null);

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<TypeTile typeId="calendar" />}
          title={
            target
              ? target.title || t('objects.untitled')
              : t('calendarImport.chooseTarget')
          }
          titleColor={target ? 'text' : 'primaryStrong'}
          subtitle={findUniverse(target?.universeId)?.name}
          hasChevron
          onPress={() => setIsPickerVisible(true)}
        />
      </RowGroup>
      <ObjectPickerSheet
        isVisible={isPickerVisible}
        title={t('calendarImport.target')}
        typeId="calendar"
        createAction={{
          label: t('objectTypes.calendar.create'),
          onCreate: setNewTitle,
        }}
        onPick={([calendar]) => onSelect(calendar.id)}
        onClose={() => setIsPickerVisible(false)}
      />
      <UniversePickerSheet
        isVisible={newTitle !== null}
        title={t('calendarImport.newTargetUniverse')}
        leadingOptions={[
          {
            value: NEW_UNIVERSE,
            label: t('calendarImport.newUniverse'),
            icon: 'plus',
          },
        ]}
        value={null}
        onChange={value =>
          onCreate(newTitle ?? '', value === NEW_UNIVERSE ? null : value)
        }
        onClose={() => setNewTitle(null)}
      />
    </>
  );
}
