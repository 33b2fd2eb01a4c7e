import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ObjectPickerSheet } from '../../../cards/picker/ObjectPickerSheet';
import { ListRow } from '../../../components';
import { listLiveMembers, useMembers } from '../../../hooks/useMembers';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import { TrailingButton } from '../../shared/fields/inputs/TrailingButton';

interface EntryObjectRowProps {
  objectId: string | null;
  timelineId: string;
  onChange: (objectId: string | null) => void;
}

export function EntryObjectRow({
  objectId,
  timelineId,
  onChange,
}: EntryObjectRowProps): ReactElement {
  const { t } = useTranslation();
  const { getType } = useObjectTypes();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const memberIds = objectId === null ? [] : [objectId];
  const member = listLiveMembers(memberIds, useMembers(memberIds).data).at(0);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <>
      {member === undefined ? (
        <ListRow
          icon="link-variant"
          title={t('timeline.form.chooseObject')}
          hasChevron
          onPress={openPicker}
        />
      ) : (
        <ListRow
          icon={getType(member.typeId).icon}
          title={member.title || t('objects.untitled')}
          trailingControl={
            <TrailingButton
              icon="close"
              label={t('timeline.form.removeObject')}
              onPress={() => onChange(null)}
            />
          }
          onPress={openPicker}
        />
      )}
      <ObjectPickerSheet
        isVisible={isPickerVisible}
        title={t('timeline.form.chooseObject')}
        excludedIds={[timelineId]}
        onPick={([object]) => onChange(object.id)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
