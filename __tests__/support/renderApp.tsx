import { createNavigationContainerRef } from '@react-navigation/native';
import { act, userEvent } from '@testing-library/react-native';
import { createOpenAction } from '../../src/hooks/useAppNavigation';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import type {
  RootStackParamList,
  ScreenArguments,
} from '../../src/navigation/types';
import type { TestContext } from './createTestContext';
import { renderWithProviders } from './renderWithProviders';

/** Renders the whole app over `context`, at the screen that its account state selects. */
export async function launchApp(context: TestContext) {
  const navigation = createNavigationContainerRef<RootStackParamList>();
  await renderWithProviders(context, <RootNavigator ref={navigation} />);

  return {
    user: userEvent.setup(),
    getCurrentRoute: () => navigation.getCurrentRoute(),
    /** The system's back button or gesture. */
    goBack: () => act(async () => navigation.goBack()),
    openScreen: (...screen: ScreenArguments) =>
      act(async () =>
        navigation.dispatch(
          createOpenAction(navigation.getRootState(), ...screen),
        ),
      ),
  };
}

/** Renders the whole app over `context`, at Universes. A context with no session skips sign-in. */
export async function renderApp(context: TestContext) {
  await context.services.accountService.skipSignIn();
  return launchApp(context);
}

/** Renders the whole app over `context`, and opens the given screen. */
export async function renderScreen(
  context: TestContext,
  ...screen: ScreenArguments
) {
  const app = await renderApp(context);
  await app.openScreen(...screen);
  return app;
}
