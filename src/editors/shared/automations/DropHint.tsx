import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Icon, useStyles } from '../../../components';
import { createStyles } from './styles/Automations.styles';

/** Says during a drag what the drop will run. */
export function DropHint({ text }: { text: string }): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.hint}>
      <Icon name="lightning-bolt-outline" size={14} color="primaryStrong" />
      <AppText
        variant="captionMedium"
        color="primaryStrong"
        numberOfLines={2}
        style={styles.hintText}
      >
        {text}
      </AppText>
    </View>
  );
}

interface DropMarkProps {
  /** Read by screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Marks a column or cell on which a drop runs an automation. */
export function DropMark({ label, style }: DropMarkProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={style}>
      <Icon name="lightning-bolt-outline" size={16} color="textSecondary" />
    </View>
  );
}
