import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import {
  PlainInput,
  Toolbar,
  useIsKeyboardVisible,
  useStyles,
} from '../../components';
import type { TextBody } from '../../models/objectTypes/textBody';
import type { EditorProps } from '../EditorProps';
import { FullScreenLayout } from '../shared/FullScreenLayout';
import { createStyles } from './styles/TextEditor.styles';

/** Edits `text`, and preserves the body's other properties. */
export function TextEditor<Body extends TextBody>({
  object,
  session,
}: EditorProps<Body>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const inputRef = useRef<TextInput>(null);
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <FullScreenLayout
      object={object}
      session={session}
      variant="text"
      onSubmitTitle={() => inputRef.current?.focus()}
      toolbar={
        isKeyboardVisible && (
          <Toolbar
            hasLabels={false}
            items={[
              {
                icon: 'keyboard-close-outline',
                label: t('editor.hideKeyboard'),
                onPress: Keyboard.dismiss,
              },
            ]}
          />
        )
      }
    >
      <PlainInput
        ref={inputRef}
        multiline
        aria-label={t('editor.text')}
        placeholder={t('editor.textPlaceholder')}
        textAlignVertical="top"
        value={object.body.text}
        onChangeText={text =>
          session.updateBody(body => ({ ...body, text }), {
            coalesceKey: 'text',
          })
        }
        onBlur={() => session.flushDraft()}
        style={styles.input}
      />
    </FullScreenLayout>
  );
}
