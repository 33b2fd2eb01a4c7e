import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useState, type ReactElement, type Ref } from 'react';
import { useStyles } from '../components';
import { ScreenBannerContext } from '../components/ScreenBannerContext';
import { useServices } from '../hooks/useServices';
import type { Theme } from '../theme';
import { AutomationRunProvider } from './AutomationRunProvider';
import { createInitialState } from './createInitialState';
import { DeepLinkDispatcher } from './DeepLinkDispatcher';
import { SignInRedirect } from './SignInRedirect';
import { Stack, StackNavigator } from './StackNavigator';
import { SyncBanner } from './SyncBanner';
import { TabNavigator } from './TabNavigator';
import { ROOT_STACK_ID, type RootStackParamList } from './types';

interface RootNavigatorProps {
  ref?: Ref<NavigationContainerRef<RootStackParamList>>;
}

const SCREEN_BANNER = <SyncBanner />;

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
  const { accountService } = useServices();
  const [initialState] = useState(() =>
    createInitialState(accountService.getState()),
  );

  return (
    <NavigationContainer
      ref={ref}
      theme={navigationTheme}
      initialState={initialState}
    >
      <AutomationRunProvider>
        <ScreenBannerContext value={SCREEN_BANNER}>
          <StackNavigator id={ROOT_STACK_ID} initialRouteName="Tabs">
            <Stack.Screen name="Tabs" component={TabNavigator} />
          </StackNavigator>
        </ScreenBannerContext>
        <SignInRedirect />
        <DeepLinkDispatcher />
      </AutomationRunProvider>
    </NavigationContainer>
  );
}
