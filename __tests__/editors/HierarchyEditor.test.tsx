import { act, screen } from '@testing-library/react-native';
import { createTestContext } from '../support/createTestContext';
import { renderScreen } from '../support/renderApp';

async function renderHierarchy() {
  const context = await createTestContext();
  const parent = await context.createObject('task', 'Launch');
  const child = await context.createObject('task', 'Proofs');
  const { id } = await context.createObject('hierarchy', 'Plan', {
    body: {
      nodes: [parent, child].map(task => ({ id: task.id, isCollapsed: false })),
      edges: [{ fromId: parent.id, toId: child.id, kind: 'child' }],
    },
  });
  const view = await renderScreen(context, 'ObjectEditor', { objectId: id });
  await view.user.press(await screen.findByText('Proofs'));
  return { ...context, ...view, parent, child };
}

test('a second tap opens the object', async () => {
  const { user, getCurrentRoute, child } = await renderHierarchy();

  await user.press(screen.getByText('Proofs'));

  expect(getCurrentRoute()?.params).toEqual({ objectId: child.id });
});

test('outdents the selected row', async () => {
  const { user } = await renderHierarchy();

  await user.press(screen.getByRole('button', { name: 'Outdent' }));

  expect(await screen.findByLabelText('Proofs · level 1')).toBeOnTheScreen();
});

test('removes the selected row', async () => {
  const { user } = await renderHierarchy();
  await user.press(screen.getByRole('button', { name: 'More' }));

  await user.press(await screen.findByText('Remove from hierarchy'));

  await screen.findByText('Removed from hierarchy');
  expect(screen.queryByText('Proofs')).not.toBeOnTheScreen();
});

test('explains a relation that closes a dependency cycle', async () => {
  const { user, linkService, parent, child } = await renderHierarchy();
  await act(() => linkService.createLink(child.id, parent.id, 'depends-on'));
  await user.press(screen.getByRole('button', { name: 'Relation' }));
  await user.press(await screen.findByRole('radio', { name: 'depends-on' }));

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(
    await screen.findByText('Creates a dependency loop'),
  ).toBeOnTheScreen();
});

test('a restored member replaces its placeholder', async () => {
  const { trashService, parent } = await renderHierarchy();
  await act(() => trashService.deleteObjects([parent.id]));
  await screen.findByLabelText('Deleted object · level 1');

  await act(() => trashService.restoreObjects([parent.id]));

  expect(await screen.findByLabelText('Launch · level 1')).toBeOnTheScreen();
});
