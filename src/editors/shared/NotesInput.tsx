import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AutoGrowInput, useStyles } from '../../components';
import type { TextBody } from '../../models/objectTypes/textBody';
import type { EditorProps } from '../EditorProps';
import { createStyles } from './styles/NotesInput.styles';

/** The plain-text body of an object with fields. */
export function NotesInput({
  object,
  session,
}: EditorProps<TextBody>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <AutoGrowInput
      aria-label={t('fields.notes')}
      placeholder={t('fields.notesPlaceholder')}
      value={object.body.text}
      onChangeText={text =>
        session.updateBody(() => ({ text }), { coalesceKey: 'notes' })
      }
      onBlur={() => session.flushDraft()}
      style={styles.notes}
    />
  );
}
