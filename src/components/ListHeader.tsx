import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { createStyles } from './styles/ListHeader.styles';
import { useIsTextLarge } from './useIsTextLarge';
import { useStyles } from './useStyles';

interface ListHeaderProps {
  /** A string, or nested `AppText` for partial styling. */
  description: ReactNode;
  /** Moves under the description when the two do not fit on one line. */
  control: ReactNode;
}

export function ListHeader({
  description,
  control,
}: ListHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.header}>
      <AppText
        variant="secondary"
        color="textSecondary"
        numberOfLines={3}
        style={isTextLarge ? styles.wideDescription : styles.description}
      >
        {description}
      </AppText>
      {control}
    </View>
  );
}
