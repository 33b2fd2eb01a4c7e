import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LoadingPlaceholder, useStyles } from '../../../components';
import { createStyles } from '../styles/TextSkeleton.styles';

const LINE_WIDTHS = ['100%', '92%', '96%', '56%'] as const;

export function TextSkeleton(): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <LoadingPlaceholder>
      <View style={styles.lines}>
        {LINE_WIDTHS.map(width => (
          <View key={width} style={[styles.line, { width }]} />
        ))}
      </View>
    </LoadingPlaceholder>
  );
}
