import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, IconTile, useStyles } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ObjectTypeInfo } from '../../../hooks/useObjectTypes';
import { createStyles } from '../styles/TypeCountCard.styles';

/** Six digits fit the narrowest card only in smaller text. */
const MIN_SMALL_TEXT_COUNT = 100_000;

interface TypeCountCardProps {
  type: ObjectTypeInfo;
  count: number;
  onPress: () => void;
}

export function TypeCountCard({
  type,
  count,
  onPress,
}: TypeCountCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const { formatNumber } = useFormatters();

  return (
    <Card
      aria-label={type.formatCount(count)}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile icon={type.icon} color={type.color} size="small" />
      <View style={styles.labels}>
        <AppText
          variant={
            count < MIN_SMALL_TEXT_COUNT ? 'bodyStrong' : 'secondaryStrong'
          }
          color={count === 0 ? 'textSecondary' : 'text'}
          numberOfLines={1}
        >
          {formatNumber(count)}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {type.name}
        </AppText>
      </View>
    </Card>
  );
}
