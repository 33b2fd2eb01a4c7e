import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, IconTile, useStyles } from '../../../components';
import { createStyles } from '../styles/AutomationIllustration.styles';

const STEP_TILES = [
  { icon: 'lightning-bolt-outline', color: 'primary' },
  { icon: 'timer-outline', color: 'orange' },
  { icon: 'note-text-outline', color: 'amber' },
] as const;

/** A trigger and two steps, joined by arrows. */
export function AutomationIllustration(): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={styles.chain}>
      {STEP_TILES.map((tile, index) => (
        <Fragment key={tile.icon}>
          {index > 0 && <Icon name="arrow-right" size={18} color="primary" />}
          <Card style={styles.step}>
            <IconTile {...tile} size="large" />
          </Card>
        </Fragment>
      ))}
    </View>
  );
}
