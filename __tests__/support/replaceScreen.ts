import type { ComponentType } from 'react';
import { screens } from '../../src/navigation/screens';
import type { ScreenName, ScreenProps } from '../../src/navigation/types';

const originalScreens = { ...screens };

afterEach(() => {
  Object.keys(screens).forEach(name => delete screens[name]);
  Object.assign(screens, originalScreens);
});

/** Registers `component` as the screen `name` until the end of the test. */
export function replaceScreen<Name extends ScreenName>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
) {
  screens[name] = { getComponent: () => component };
}
