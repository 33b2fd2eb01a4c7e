import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowGroup } from './RowGroup';
import { createStyles } from './styles/SkeletonRows.styles';
import { useStyles } from './useStyles';

const TITLE_WIDTHS = ['62%', '45%', '74%', '53%'] as const;

export function SkeletonRows({
  rowCount = 6,
}: {
  rowCount?: number;
}): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.labels}>
            <View
              style={[
                styles.title,
                { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] },
              ]}
            />
            <View style={styles.subtitle} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
