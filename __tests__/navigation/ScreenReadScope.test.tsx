import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestContext } from '../support/createTestContext';
import { renderScreen } from '../support/renderApp';

async function renderTaskList() {
  const context = await createTestContext();
  const task = await context.createObject('task', 'Old title');
  const app = await renderScreen(context, 'ObjectList', {
    universeId: context.universe.id,
    typeId: 'task',
  });
  await screen.findByText('Old title');

  return {
    ...app,
    listPage: jest.spyOn(context.objectListService, 'listPage'),
    openEditor: () => app.openScreen('ObjectEditor', { objectId: task.id }),
    renameTask: (title: string) =>
      act(() =>
        context.objectService.updateObject(task.id, stored => ({
          ...stored,
          title,
        })),
      ),
  };
}

test('a write does not read the list under an editor', async () => {
  const { listPage, openEditor, renameTask } = await renderTaskList();
  await openEditor();

  await renameTask('New title');
  await screen.findByDisplayValue('New title');

  expect(listPage).not.toHaveBeenCalled();
});

test('the list shows the last of several writes once the editor closes', async () => {
  const { goBack, openEditor, renameTask } = await renderTaskList();
  await openEditor();
  await renameTask('Second title');
  await renameTask('Third title');

  await goBack();

  expect(await screen.findByText('Third title')).toBeVisible();
});

test('a hidden tab catches up before it is selected again', async () => {
  const { goBack, listPage, openEditor, openScreen, renameTask } =
    await renderTaskList();
  await openScreen('Automations');
  await openEditor();
  await renameTask('New title');

  await goBack();

  await waitFor(() => expect(listPage).toHaveBeenCalledTimes(1));
});
