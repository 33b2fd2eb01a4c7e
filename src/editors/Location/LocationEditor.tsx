import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListRow, PromptDialog } from '../../components';
import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import type { TextBody } from '../../models/objectTypes/textBody';
import type { EditorProps } from '../EditorProps';
import { DocumentLayout } from '../shared/DocumentLayout';
import { FieldRow, type FieldRowProps } from '../shared/fields/FieldRow';
import { FieldsCard } from '../shared/fields/FieldsCard';
import { useFieldsBinding } from '../shared/fields/useFieldsBinding';
import { NotesInput } from '../shared/NotesInput';
import { MapPickerSheet } from './components/MapPickerSheet';
import { PositionCard } from './components/PositionCard';
import { useLocationViewModel } from './viewmodel/useLocationViewModel';

export function LocationEditor(props: EditorProps<TextBody>): ReactElement {
  const { t } = useTranslation();
  const { formatFieldValue } = useFieldFormatter([]);
  const fieldsBinding = useFieldsBinding(props);
  const viewModel = useLocationViewModel(props);
  const { coordinates, openModal, getModalProps } = viewModel;

  function renderRow(rowProps: FieldRowProps): ReactElement {
    const { field, value } = rowProps;
    switch (field.key) {
      case 'lat':
      case 'lon':
        return (
          <ListRow
            icon={field.key === 'lat' ? 'latitude' : 'longitude'}
            title={t(`location.fields.${field.key}`)}
            trailing={
              <AppText color={value === null ? 'textSecondary' : 'text'}>
                {formatFieldValue(value) || t('fields.empty')}
              </AppText>
            }
            onPress={() => openModal('text')}
          />
        );
      case 'address':
        return (
          <FieldRow
            {...rowProps}
            icon="sign-direction"
            field={{ ...field, label: t('location.fields.address') }}
          />
        );
      default:
        return <FieldRow {...rowProps} />;
    }
  }

  return (
    <DocumentLayout {...props} hasExtraFields={false}>
      <PositionCard
        coordinates={coordinates}
        onPick={() => openModal('picker')}
        onType={() => openModal('text')}
      />
      <FieldsCard {...fieldsBinding} renderRow={renderRow} />
      <NotesInput {...props} />
      <MapPickerSheet
        {...getModalProps('picker')}
        label={props.object.title}
        initialCoordinates={coordinates}
        onPick={viewModel.saveCoordinates}
      />
      <PromptDialog
        {...getModalProps('text')}
        title={t('location.typeCoordinates')}
        message={t('location.coordinatesHint')}
        label={t('location.coordinates')}
        placeholder={t('location.coordinatesPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        initialValue={viewModel.coordinatesText}
        confirmLabel={t('common.save')}
        onSubmit={viewModel.saveCoordinatesText}
      />
    </DocumentLayout>
  );
}
