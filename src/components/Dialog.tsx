import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ModalLayer, type ModalProps } from './ModalLayer';
import { createStyles } from './styles/Dialog.styles';
import { useIsTextLarge } from './useIsTextLarge';
import { useStyles } from './useStyles';

export interface DialogProps extends ModalProps {
  title: string;
  message?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

/** A tap on the backdrop does not close it, so typed text is not lost by accident. */
export function Dialog({
  title,
  message,
  icon,
  isDestructive,
  children,
  ...modalProps
}: DialogProps & { children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  return (
    <ModalLayer presentation="dialog" label={title} {...modalProps}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.panel, isTextLarge && styles.widePanel]}
        contentContainerStyle={styles.content}
      >
        {icon && (
          <IconTile
            icon={icon}
            size="large"
            color={isDestructive ? 'error' : 'primary'}
          />
        )}
        <View style={styles.labels}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message ? (
            <AppText variant="secondary" color="textSecondary">
              {message}
            </AppText>
          ) : null}
        </View>
        {children}
      </ScrollView>
    </ModalLayer>
  );
}
