import { Canvas, Group } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../useStyles';
import type { ViewportController } from '../viewport';
import { createStyles } from '../viewport/styles/Viewport.styles';

interface ViewportCanvasProps {
  viewport: ViewportController;
  /** Describes the content to screen readers. */
  label: string;
  /** Skia elements in canvas coordinates. They cannot read React contexts. */
  children: ReactNode;
}

export function ViewportCanvas({
  viewport,
  label,
  children,
}: ViewportCanvasProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View accessible role="img" aria-label={label} style={styles.fill}>
      <Canvas style={styles.canvas}>
        <Group transform={viewport.contentTransform}>{children}</Group>
      </Canvas>
    </View>
  );
}
