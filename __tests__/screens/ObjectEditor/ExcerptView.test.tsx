import { screen } from '@testing-library/react-native';
import { ExcerptView } from '../../../src/screens/ObjectEditor/components/ExcerptView';
import { createTableContext } from '../../services/tables/createTableContext';
import {
  createTestContext,
  type TestContext,
} from '../../support/createTestContext';
import { renderWithProviders } from '../../support/renderWithProviders';

async function renderFields(context: TestContext, objectId: string) {
  const object = (await context.objectService.findObject(objectId))!;
  const excerpt = { title: null, fields: object.fields, lines: [] };
  await renderWithProviders(
    context,
    <ExcerptView label="Version" object={object} excerpt={excerpt} />,
  );
}

test("names a task's status as its editor does", async () => {
  const context = await createTestContext();
  const task = await context.createObject('task', 'Pack', {
    fields: { status: 'doing' },
  });

  await renderFields(context, task.id);

  expect(await screen.findByText('Status Doing')).toBeOnTheScreen();
});

test("shows the cells of a table's row", async () => {
  const context = await createTableContext();

  await renderFields(context, context.rowIds[0]);

  expect(await screen.findByText('Hours 24')).toBeOnTheScreen();
});
