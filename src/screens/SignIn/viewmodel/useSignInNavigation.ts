import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type { ScreenName } from '../../../navigation/types';

const SIGN_IN_SCREENS: string[] = [
  'SignIn',
  'SignInCode',
  'SignInLink',
] satisfies ScreenName[];

const RESET_ACTION = CommonActions.reset({ routes: [{ name: 'Tabs' }] });

interface SignInNavigation {
  /** Returns to the screen under sign-in, or opens Universes if there is none. */
  closeSignIn: () => void;
  /** Opens Universes, unless sign-in interrupted a full screen such as an editor. */
  completeSignIn: () => void;
  /** Opens Universes and closes every other screen. */
  resetNavigation: () => void;
  openEmailForm: () => void;
}

/** Pops the sign-in screens if at least `minRouteCount` routes remain, and resets otherwise. */
function createLeaveAction(
  { routes }: NavigationState,
  minRouteCount: number,
): NavigationAction {
  const index = routes.findIndex(({ name }) => SIGN_IN_SCREENS.includes(name));
  return index >= minRouteCount
    ? StackActions.pop(routes.length - index)
    : RESET_ACTION;
}

export function useSignInNavigation(): SignInNavigation {
  const { dispatch } = useNavigation();

  return {
    closeSignIn: () => dispatch(state => createLeaveAction(state, 1)),
    completeSignIn: () => dispatch(state => createLeaveAction(state, 2)),
    resetNavigation: () => dispatch(RESET_ACTION),
    openEmailForm: () => dispatch(StackActions.popTo('SignIn')),
  };
}
