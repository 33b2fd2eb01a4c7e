import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ObjectPickerSheet } from '../../../cards/picker/ObjectPickerSheet';
import type { InlineLinkPickerViewModel } from '../viewmodel/useLinkPicker';

interface InlineLinkPickerProps {
  objectId: string;
  picker: InlineLinkPickerViewModel;
}

export function InlineLinkPicker({
  objectId,
  picker,
}: InlineLinkPickerProps): ReactElement {
  const { t } = useTranslation();
  const name = picker.unboundTarget;

  return (
    <ObjectPickerSheet
      isVisible={picker.isVisible}
      isSearchFocused
      title={t('notes.links.pickerTitle')}
      subtitle={name && t('notes.links.bindHint', { name })}
      excludedIds={[objectId]}
      createAction={{
        label: t('objectTypes.note.create'),
        onCreate: picker.createLinkedNote,
      }}
      onPick={([object]) => picker.pickObject(object)}
      onClose={picker.closePicker}
      onHidden={picker.handleHidden}
    />
  );
}
