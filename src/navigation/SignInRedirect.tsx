import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useAccount } from '../hooks/useAccount';
import { useAppNavigation } from '../hooks/useAppNavigation';

/** Pushes sign-in when the session ends. An open editor stays mounted under it, with its draft. */
export function SignInRedirect(): null {
  const { openScreen } = useAppNavigation();
  const isSignedIn = useAccount().status === 'signedIn';
  const wasSignedIn = useRef(isSignedIn);

  useEffect(() => {
    if (wasSignedIn.current && !isSignedIn) {
      Keyboard.dismiss();
      openScreen('SignIn');
    }
    wasSignedIn.current = isSignedIn;
  }, [isSignedIn, openScreen]);

  return null;
}
