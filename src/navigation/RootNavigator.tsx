import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type { ReactElement, Ref } from 'react';
import { useStyles } from '../components';
import type { Theme } from '../theme';
import { Stack, StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';
import { ROOT_STACK_ID, type RootStackParamList } from './types';

interface RootNavigatorProps {
  ref?: Ref<NavigationContainerRef<RootStackParamList>>;
}

function createNavigationTheme({
  colorScheme,
  colors,
}: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}

export function RootNavigator({ ref }: RootNavigatorProps): ReactElement {
  const navigationTheme = useStyles(createNavigationTheme);

  return (
    <NavigationContainer ref={ref} theme={navigationTheme}>
      <StackNavigator id={ROOT_STACK_ID} initialRouteName="Tabs">
        <Stack.Screen name="Tabs" component={TabNavigator} />
      </StackNavigator>
    </NavigationContainer>
  );
}
