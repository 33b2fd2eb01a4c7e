import {
  useIsFocused,
  useNavigation,
  useRoute,
  type ParamListBase,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ScreenKeyContext, useReadGate } from '../store/useReadGate';

/** The length of a transition, in which the visible screen has the database to itself. */
const HIDDEN_SCREEN_DELAY_MS = 350;

const IsParentShownContext = createContext(false);

/** A swipe back reveals a screen before it has focus. */
function useIsScreenShown(): boolean {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const [isAppearing, setIsAppearing] = useState(false);

  useEffect(
    () =>
      navigation.addListener('transitionStart', ({ data }) =>
        setIsAppearing(!data.closing),
      ),
    [navigation],
  );
  useEffect(
    () => navigation.addListener('blur', () => setIsAppearing(false)),
    [navigation],
  );

  return useIsFocused() || isAppearing;
}

/**
 * Pauses a screen's reads while a full screen covers it, so that they do not delay autosave.
 * Hidden screens of the tabs resume once the tabs are back, so a tab never opens on old data.
 */
export function ScreenReadScope({ children }: PropsWithChildren): ReactElement {
  const { key } = useRoute();
  const readGate = useReadGate();
  const isShown = useIsScreenShown();
  const isParentShown = useContext(IsParentShownContext);

  useLayoutEffect(() => {
    if (isShown || !isParentShown) {
      readGate.setScreenCovered(key, !isShown);
      return undefined;
    }
    const timer = setTimeout(
      () => readGate.setScreenCovered(key, false),
      HIDDEN_SCREEN_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isParentShown, isShown, key, readGate]);

  useEffect(() => () => readGate.setScreenCovered(key, false), [key, readGate]);

  return (
    <ScreenKeyContext value={key}>
      <IsParentShownContext value={isShown}>{children}</IsParentShownContext>
    </ScreenKeyContext>
  );
}
