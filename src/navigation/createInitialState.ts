import type { InitialState } from '@react-navigation/native';
import type { AccountState } from '../models/account';

/** A pending code reopens its screen, because the system may stop the app while the user reads the e-mail. */
export function createInitialState({
  status,
  pendingEmail,
}: AccountState): InitialState {
  const baseRoutes = status === 'signedOut' ? [] : [{ name: 'Tabs' }];

  if (status !== 'signedIn' && pendingEmail !== null) {
    const codeRoute = { name: 'SignInCode', params: { email: pendingEmail } };
    return { routes: [...baseRoutes, { name: 'SignIn' }, codeRoute] };
  }
  if (status === 'signedOut' || status === 'expired') {
    return { routes: [...baseRoutes, { name: 'SignIn' }] };
  }
  return { routes: baseRoutes };
}
