import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader, useStyles } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isBuiltInTypeId } from '../../models/objectTypes';
import { getTableId } from '../../models/objectTypes/table';
import type { TextBody } from '../../models/objectTypes/textBody';
import type { EditorProps } from '../EditorProps';
import { DocumentLayout } from '../shared/DocumentLayout';
import { FieldsCard } from '../shared/fields/FieldsCard';
import { useFieldsBinding } from '../shared/fields/useFieldsBinding';
import { NotesInput } from '../shared/NotesInput';
import { RowFields } from '../Table/RowFields';
import { createStyles } from './styles/RecordEditor.styles';

/** Edits a record, or an object of a custom type. */
export function RecordEditor(props: EditorProps<TextBody>): ReactElement {
  const { universeId, typeId } = props.object;
  const tableId = getTableId(props.object);
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { openScreen } = useAppNavigation();
  const fieldsBinding = useFieldsBinding(props);
  const editTypeAction = {
    label: t('typeEditor.editTitle'),
    onPress: () => openScreen('TypeEditor', { universeId, typeId }),
  };

  return (
    <DocumentLayout {...props} hasExtraFields={false}>
      <View style={styles.fields}>
        {tableId === null ? (
          <>
            <SectionHeader
              label={t('fields.title')}
              action={isBuiltInTypeId(typeId) ? undefined : editTypeAction}
            />
            <FieldsCard {...fieldsBinding} />
          </>
        ) : (
          <RowFields {...props} tableId={tableId} />
        )}
      </View>
      <NotesInput {...props} />
    </DocumentLayout>
  );
}
