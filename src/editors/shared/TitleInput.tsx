import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { AppText, AutoGrowInput, useStyles, useTheme } from '../../components';
import type { EditorProps } from '../EditorProps';
import { createStyles } from './styles/TitleInput.styles';

interface TitleInputProps extends EditorProps {
  /** A longer title ends in an ellipsis while it does not have the focus. */
  maxLineCount: number;
  onSubmit?: () => void;
}

const LINE_BREAK_PATTERN = /[\r\n]+/g;

/** A title wraps, but holds no line breaks: Return submits, and pasted lines are joined. */
export function TitleInput({
  object,
  session,
  maxLineCount,
  onSubmit = Keyboard.dismiss,
}: TitleInputProps): ReactElement {
  const { t } = useTranslation();
  const { spacing, typography } = useTheme();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const [inputHeight, setInputHeight] = useState(0);
  const lineHeight = typography.title.lineHeight * fontScale;
  const maxHeight = maxLineCount * lineHeight + 2 * spacing.sm;
  const isTruncated = !isFocused && inputHeight > maxHeight + lineHeight / 2;

  function endEditing(): void {
    setIsFocused(false);
    session.flushDraft();
  }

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
<View style={styles.container}>
{isTruncated && (
<AppText aria-hidden variant="title" numberOfLines={maxLineCount} style={styles.truncatedText}>{object.title}</AppText>
)}
<View style={isTruncated && styles.overlay} onLayout={event => setInputHeight(event.nativeEvent.layout.height)}>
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
      onFocus={() => setIsFocused(true)}
      onBlur={endEditing}
      style={[styles.input, isTruncated && styles.transparentText]}
    /></View></View>
  );
}
