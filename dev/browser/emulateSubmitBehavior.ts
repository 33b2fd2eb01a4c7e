import { TextInput, type TextInputProps } from 'react-native';
import type { ForwardRefComponent } from './emulateFontScale';

/** With `submitBehavior="submit"` a phone keeps the focus on Return. react-native-web reads only `blurOnSubmit`. */
export function emulateSubmitBehavior(): void {
  const component = TextInput as unknown as ForwardRefComponent<TextInputProps>;
  const renderInput = component.render;

  component.render = (props, ref) =>
    renderInput(
      props.submitBehavior === 'submit'
        ? { ...props, blurOnSubmit: false }
        : props,
      ref,
    );
}
