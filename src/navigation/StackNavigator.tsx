import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { ScreenReadScope } from './ScreenReadScope';
import { screens } from './screens';
import {
  isTabScreen,
  TAB_BY_SCREEN,
  ROOT_STACK_ID,
  type TabName,
} from './types';

type StackId = TabName | typeof ROOT_STACK_ID;

interface StackNavigatorProps {
  id: StackId;
  initialRouteName: string;
  /** Screens in addition to the registered ones. */
  children?: ReactNode;
}

export const Stack = createNativeStackNavigator();

function getStackId(screenName: string): StackId {
  return isTabScreen(screenName) ? TAB_BY_SCREEN[screenName] : ROOT_STACK_ID;
}

function renderScreenLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ScreenReadScope>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </ScreenReadScope>
  );
}

/** A stack of the registered screens that belong to `id`. Screens draw their own headers. */
export function StackNavigator({
  id,
  initialRouteName,
  children,
}: StackNavigatorProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      id={id}
      initialRouteName={initialRouteName}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      {children}
      {Object.entries(screens)
        .filter(([name]) => getStackId(name) === id)
        .map(([name, { getComponent, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent as () => ComponentType}
            options={
              isMotionReduced ? { ...options, animation: 'fade' } : options
            }
          />
        ))}
    </Stack.Navigator>
  );
}
