import { act, fireEvent, screen } from '@testing-library/react-native';
import { createLinkTestContext } from '../services/links/linkTestContext';
import { createTableContext } from '../services/tables/createTableContext';
import { renderScreen } from '../support/renderApp';

async function activateNode(name: string) {
  await fireEvent(
    await screen.findByRole('button', { name }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'activate' } },
  );
}

test('the first link replaces the empty state', async () => {
  const context = await createLinkTestContext();
  const { linkService, taskA, taskB } = context;
  await renderScreen(context, 'Graph', { objectId: taskA.id });
  await screen.findByText('No links yet');

  await act(() => linkService.createLink(taskB.id, taskA.id, 'depends-on'));

  expect(await screen.findByLabelText('B, depends-on, A')).toBeOnTheScreen();
});

test('an edge from a link column has the name of the column', async () => {
  const context = await createTableContext({
    columns: [{ label: 'Job' }, { label: 'Client', kind: 'link' }],
    rows: [['Logo']],
  });
  const { columnIds, objectService, rowIds } = context;
  const client = await context.createObject('record', 'Kiln');
  await objectService.updateObject(rowIds[0], row => ({
    ...row,
    fields: { [columnIds.Client]: { objectId: client.id } },
  }));

  await renderScreen(context, 'Graph', { objectId: client.id });

  expect(await screen.findByLabelText('Logo, Client, Kiln')).toBeOnTheScreen();
});

test('activating the selected node opens its object', async () => {
  const context = await createLinkTestContext();
  const { linkService, taskA, taskB } = context;
  await linkService.createLink(taskA.id, taskB.id, 'child');
  const { getCurrentRoute } = await renderScreen(context, 'Graph', {
    objectId: taskA.id,
  });
  await activateNode('B, Task');

  await activateNode('B, Task');

  await screen.findByDisplayValue('B');
  expect(getCurrentRoute()).toMatchObject({
    name: 'ObjectEditor',
    params: { objectId: taskB.id },
  });
});

test('a deleted centre is explained', async () => {
  const context = await createLinkTestContext();
  await context.deleteObject(context.taskA.id);

  await renderScreen(context, 'Graph', { objectId: context.taskA.id });

  expect(await screen.findByText('This object was deleted')).toBeOnTheScreen();
});
