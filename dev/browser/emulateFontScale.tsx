import { createContext, useContext, type ReactNode, type Ref } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

/** What `forwardRef` returns, which is how react-native-web defines `Text` and `TextInput`. */
export interface ForwardRefComponent<Props = TextProps> {
  render(props: Props, ref: Ref<unknown>): ReactNode;
}

/**
 * Applies a phone's text size setting, which react-native-web lacks: it reports a `fontScale`
 * of 1 and drops `allowFontScaling` and `maxFontSizeMultiplier`. Call it before the first render.
 */
export function emulateFontScale(fontScale: number): void {
  reportFontScale(fontScale);
  // A resize replaces both dimensions objects. This listener runs before those of components.
  Dimensions.addEventListener('change', () => reportFontScale(fontScale));

  for (const component of [Text, TextInput]) {
    scaleComponentText(component as unknown as ForwardRefComponent, fontScale);
  }
}

function reportFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.get('screen').fontScale = fontScale;
}

function scaleComponentText(
  component: ForwardRefComponent,
  fontScale: number,
): void {
  const renderUnscaled = component.render;
  // Nested text inherits its parent's limit.
  const ScaleContext = createContext(fontScale);

  component.render = function ScaledText(props, ref) {
    const { allowFontScaling = true, maxFontSizeMultiplier } = props;
    const scale = Math.min(
      useContext(ScaleContext),
      allowFontScaling ? maxFontSizeMultiplier ?? Infinity : 1,
    );
    const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return (
      <ScaleContext value={scale}>
        {renderUnscaled({ ...props, style: [props.style, scaledStyle] }, ref)}
      </ScaleContext>
    );
  };
}
