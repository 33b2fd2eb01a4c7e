import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../components';
import { getDateText } from '../../models/eventRange';
import type { TextBody } from '../../models/objectTypes/textBody';
import type { EditorProps } from '../EditorProps';
import { DocumentLayout } from '../shared/DocumentLayout';
import { FieldsCard } from '../shared/fields/FieldsCard';
import { useFieldsBinding } from '../shared/fields/useFieldsBinding';
import { NotesInput } from '../shared/NotesInput';
import { TaskFieldRow } from './components/TaskFieldRow';

export function TaskEditor(props: EditorProps<TextBody>): ReactElement {
  const { object, session } = props;
  const { t } = useTranslation();
  const fieldsBinding = useFieldsBinding(props);
  const isDone = object.fields.status === 'done';

  return (
    <DocumentLayout
      {...props}
      hasSubtitle={false}
      hasExtraFields={false}
      titleControl={
        <Checkbox
          shape="round"
          label={t('fields.task.done')}
          isChecked={isDone}
          onChange={isChecked =>
            session.setField('status', isChecked ? 'done' : 'open')
          }
        />
      }
    >
      <FieldsCard
        {...fieldsBinding}
        renderRow={rowProps => (
          <TaskFieldRow
            {...rowProps}
            isDone={isDone}
            due={getDateText(object.fields.due)}
          />
        )}
      />
      <NotesInput {...props} />
    </DocumentLayout>
  );
}
