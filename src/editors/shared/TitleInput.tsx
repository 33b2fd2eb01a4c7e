import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AppText, AutoGrowInput, useStyles } from '../../components';
import type { EditorProps } from '../EditorProps';
import { createStyles } from './styles/TitleInput.styles';
import { useTitleHeight } from './useTitleHeight';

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
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [inputHeight, setInputHeight] = useState(0);
  // Half a line allows for rounding.
  const maxHeight = useTitleHeight(maxLineCount + 0.5);
  const isTruncated = !isFocused && inputHeight > maxHeight;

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
        <AppText
          aria-hidden
          variant="title"
          numberOfLines={maxLineCount}
          style={styles.truncatedText}
        >
          {object.title}
        </AppText>
      )}
      <View
        style={isTruncated && styles.overlay}
        onLayout={event => setInputHeight(event.nativeEvent.layout.height)}
      >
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
        />
      </View>
    </View>
  );
}
