import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, useStyles } from '../../components';
import { createStyles } from './styles/CardsSkeleton.styles';

const CARD_COUNTS_BY_COLUMN = [3, 2];

/** The loading state of an editor that arranges cards in columns. */
export function CardsSkeleton(): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.columns}>
      {CARD_COUNTS_BY_COLUMN.map((cardCount, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {Array.from({ length: cardCount }, (_, index) => (
            <Card key={index} style={styles.card}>
              <View style={styles.detail} />
              <View style={styles.title} />
              <View style={styles.detail} />
            </Card>
          ))}
        </View>
      ))}
    </View>
  );
}
