import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconTile, type TileColor } from './IconTile';
import { createStyles } from './styles/EmptyPlaceholder.styles';
import { useIsTextLarge } from './useIsTextLarge';
import { useStyles } from './useStyles';

interface EmptyPlaceholderProps {
  title: string;
  message?: string;
  icon?: IconName;
  color?: TileColor;
  /** Replaces the icon. */
  illustration?: ReactNode;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyPlaceholder({
  title,
  message,
  icon,
  color = 'primary',
  illustration,
  action,
  secondaryAction,
}: EmptyPlaceholderProps): ReactElement {
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {illustration ??
        (icon && <IconTile icon={icon} color={color} size="hero" />)}
      <View style={[styles.labels, isTextLarge && styles.wide]}>
        <AppText
          role="heading"
          variant={illustration ? 'title' : 'heading'}
          style={styles.text}
        >
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" style={styles.text}>
            {message}
          </AppText>
        ) : null}
      </View>
      {(action || secondaryAction) && (
        <View
          style={[
            styles.actions,
            isTextLarge && styles.wide,
            action && secondaryAction && styles.stackedActions,
          ]}
        >
          {action && <Button {...action} />}
          {secondaryAction && (
            <Button {...secondaryAction} variant="outlined" />
          )}
        </View>
      )}
    </ScrollView>
  );
}
