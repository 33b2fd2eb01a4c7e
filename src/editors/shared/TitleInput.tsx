import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AutoGrowInput, useStyles } from '../../components';
import type { EditorProps } from '../EditorProps';
import { createStyles } from './styles/TitleInput.styles';

interface TitleInputProps extends EditorProps {
  onSubmit?: () => void;
}

const LINE_BREAK_PATTERN = /[\r\n]+/g;

/** A title wraps, but holds no line breaks: Return submits, and pasted lines are joined. */
export function TitleInput({
  object,
  session,
  onSubmit = Keyboard.dismiss,
}: TitleInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  function changeTitle(text: string): void {
    if (text.includes('\n') && text.replace('\n', '') === object.title) {
      onSubmit();
      return;
    }
    const title = text.replace(LINE_BREAK_PATTERN, ' ');
    session.updateObject(current => ({ ...current, title }), {
      coalesceKey: 'title',
    });
  }

  return (
    <AutoGrowInput
      aria-label={t('editor.title')}
      placeholder={t('editor.title')}
      variant="title"
      value={object.title}
      autoFocus={session.isNewObject}
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={changeTitle}
      onSubmitEditing={() => onSubmit()}
      onBlur={() => session.flushDraft()}
      containerStyle={styles.container}
      style={styles.input}
    />
  );
}
