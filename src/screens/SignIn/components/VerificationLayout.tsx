import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  AppText,
  IconTile,
  Screen,
  ScreenHeader,
  useStyles,
  type IconName,
  type TileColor,
} from '../../../components';
import { createStyles } from '../styles/Verification.styles';

interface VerificationLayoutProps {
  icon: IconName;
  color: TileColor;
  title: string;
  message: ReactNode;
  onBack: () => void;
  children: ReactNode;
}

export function VerificationLayout({
  icon,
  color,
  title,
  message,
  onBack,
  children,
}: VerificationLayoutProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <Screen
      isScrollable
      background="surface"
      header={<ScreenHeader hasBorder={false} onBack={onBack} />}
    >
      <View style={styles.column}>
        <View style={styles.heading}>
          <IconTile icon={icon} color={color} size="hero" />
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <AppText color="textSecondary" style={styles.centeredText}>
            {message}
          </AppText>
        </View>
        {children}
      </View>
    </Screen>
  );
}
