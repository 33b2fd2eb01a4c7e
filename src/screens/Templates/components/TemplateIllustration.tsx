import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { useTheme } from '../../../components';
import type { Template } from '../../../models/templates';
import { ILLUSTRATIONS, VIEW_BOX } from './illustrations';

interface TemplateIllustrationProps {
  template: Pick<Template, 'illustration' | 'color'>;
  /** Sizes the background, in which the drawing is centred. */
  style: StyleProp<ViewStyle>;
}

export function TemplateIllustration({
  template,
  style,
}: TemplateIllustrationProps): ReactElement {
  const { colors, typeColors } = useTheme();
  const { base, tile } = typeColors[template.color];
  const Illustration = ILLUSTRATIONS[template.illustration];

  return (
    <View aria-hidden style={[style, { backgroundColor: tile }]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Illustration accent={base} colors={colors} />
      </Svg>
    </View>
  );
}
