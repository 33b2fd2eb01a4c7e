import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationAction,
  type NavigationProp,
  type NavigationState,
} from '@react-navigation/native';
import { useMemo } from 'react';
import {
  isTabScreen,
  ROOT_STACK_ID,
  TAB_BY_SCREEN,
  type RootStackParamList,
  type ScreenArguments,
} from '../navigation/types';

type RootNavigation = NavigationProp<
  RootStackParamList,
  keyof RootStackParamList,
  typeof ROOT_STACK_ID
>;

export interface AppNavigation {
  /** Opens a screen from any other, switching tab if necessary. */
  openScreen: (...screen: ScreenArguments) => void;
  goBack: () => void;
}

export function createOpenAction(
  rootState: NavigationState,
  ...[name, params]: ScreenArguments
): NavigationAction {
  if (isTabScreen(name)) {
    // `initial: false` keeps the tab's first screen underneath. `pop` returns
    // to a screen that is already in the stack.
    const stackParams = { screen: name, params, initial: false, pop: true };
    const tabParams = { screen: TAB_BY_SCREEN[name], params: stackParams };
    return CommonActions.navigate('Tabs', tabParams, { pop: true });
  }
  // A double tap must not push the same screen twice.
  const topRoute = rootState.routes[rootState.index];
  const isAlreadyOpen =
    topRoute.name === name &&
    JSON.stringify(topRoute.params) === JSON.stringify(params);
  return isAlreadyOpen
    ? CommonActions.navigate(name, topRoute.params)
    : StackActions.push(name, params);
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<RootNavigation>();

  return useMemo(
    () => ({
      openScreen: (...screen) => {
        // Outside a screen, `navigation` is the container and has no parent.
        const root = navigation.getParent(ROOT_STACK_ID) ?? navigation;
        root.dispatch(state => createOpenAction(state, ...screen));
      },
      goBack: () => navigation.goBack(),
    }),
    [navigation],
  );
}
