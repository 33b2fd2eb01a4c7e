import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  HeroHeading,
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
        <HeroHeading
          icon={icon}
          color={color}
          title={title}
          message={message}
          style={styles.heading}
        />
        {children}
      </View>
    </Screen>
  );
}
