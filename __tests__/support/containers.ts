import { screen, waitFor } from '@testing-library/react-native';
import type { TestContext } from './createTestContext';
import { renderScreen } from './renderApp';

/** Stores a container titled "Plan" and opens its editor. */
export async function openContainer(
  context: TestContext,
  typeId: string,
  body?: unknown,
) {
  const { id: objectId } = await context.createObject(typeId, 'Plan', { body });
  const app = await renderScreen(context, 'ObjectEditor', { objectId });
  await screen.findByLabelText('Title');

  function expectStored(id: string, expected: object) {
    return waitFor(async () =>
      expect(await context.objectService.findObject(id)).toMatchObject(
        expected,
      ),
    );
  }

  return {
    ...app,
    context,
    expectStored,
    expectBody: (expected: object) =>
      expectStored(objectId, { body: expected }),
  };
}
