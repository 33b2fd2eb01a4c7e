import {
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { Dialog, type DialogProps } from './Dialog';
import { DialogButtons } from './DialogButtons';
import { TextField } from './TextField';
import { useSubmission } from './useSubmission';

interface PromptFormProps
  extends Pick<
    TextInputProps,
    'placeholder' | 'autoCapitalize' | 'autoCorrect' | 'inputMode'
  > {
  label: string;
  initialValue?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Runs on submit. Returns the error message for an invalid value. */
  validate?: (value: string) => string | undefined;
  /** The confirm button is disabled while it returns false. */
  canSubmit?: (value: string) => boolean;
  /** The dialog closes when it resolves, and shows the error when it rejects. */
  onSubmit: (value: string) => unknown;
  onClose: () => void;
  /** Further controls, under the text field. */
  children?: ReactNode;
}

/** Mounts each time the dialog opens, which resets its text and error. */
function PromptForm({
  initialValue = '',
  confirmLabel,
  isDestructive,
  validate,
  canSubmit,
  onSubmit,
  onClose,
  children,
  ...fieldProps
}: PromptFormProps & { ref: Ref<TextInput> }): ReactElement {
  const [text, setText] = useState(initialValue);
  const { isSubmitting, errorMessage, setErrorMessage, submitAction } =
    useSubmission();
  const value = text.trim();
  const canConfirm = canSubmit?.(value) ?? true;

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  function submitValue(): void {
    const validationError = validate?.(value);
    if (validationError) {
      setErrorMessage(validationError);
    } else if (canConfirm) {
      submitAction(async () => {
        await onSubmit(value);
        onClose();
      });
    }
  }

  return (
    <>
      <TextField
        {...fieldProps}
        selectTextOnFocus={text === initialValue}
        enterKeyHint="done"
        value={text}
        error={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={submitValue}
      />
      {children}
      <DialogButtons
        confirmLabel={confirmLabel}
        isDestructive={isDestructive}
        isLoading={isSubmitting}
        canConfirm={canConfirm}
        onConfirm={submitValue}
        onCancel={onClose}
      />
    </>
  );
}

/** Asks for one line of text. Its callbacks receive the text trimmed. */
export function PromptDialog({
  isVisible,
  onHidden,
  title,
  message,
  icon,
  ...formProps
}: Omit<DialogProps, 'onShown'> & PromptFormProps): ReactElement {
  const inputRef = useRef<TextInput>(null);

  return (
    <Dialog
      isVisible={isVisible}
      title={title}
      message={message}
      icon={icon}
      isDestructive={formProps.isDestructive}
      onClose={formProps.onClose}
      onShown={() => inputRef.current?.focus()}
      onHidden={onHidden}
    >
      <PromptForm ref={inputRef} {...formProps} />
    </Dialog>
  );
}
