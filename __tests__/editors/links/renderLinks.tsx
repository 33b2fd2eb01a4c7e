import type { ComponentType } from 'react';
import type {
  LinksPanelProps,
  PanelObject,
} from '../../../src/editors/shared/links/types';
import type { TestContext } from '../../support/createTestContext';
import { renderApp } from '../../support/renderApp';
import { replaceScreen } from '../../support/replaceScreen';

/** Renders `Component` for `object` as the app's first screen, with a blank Object Editor. */
export function renderLinks(
  context: TestContext,
  Component: ComponentType<LinksPanelProps>,
  object: PanelObject,
  ensureStored: LinksPanelProps['ensureStored'] = async () => {},
) {
  replaceScreen('Universes', () => (
    <Component object={object} ensureStored={ensureStored} />
  ));
  replaceScreen('ObjectEditor', () => null);
  return renderApp(context);
}
