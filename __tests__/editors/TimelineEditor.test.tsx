import { act, screen } from '@testing-library/react-native';
import { createTestContext } from '../support/createTestContext';
import { renderScreen } from '../support/renderApp';

async function renderTimeline() {
  const context = await createTestContext();
  const task = await context.createObject('task', 'Recital');
  const entries = [
    {
      id: 'a',
      date: '2026-11-10',
      title: 'First lesson',
      text: '',
      objectId: null,
    },
    { id: 'b', date: '2027-01-05', title: '', text: '', objectId: task.id },
  ];
  const { id } = await context.createObject('timeline', 'Milestones', {
    body: { entries, order: 'newest' },
  });
  const view = await renderScreen(context, 'ObjectEditor', { objectId: id });
  await screen.findByText('Recital');
  return { ...context, ...view, task };
}

test('switches to oldest first', async () => {
  const { user } = await renderTimeline();

  await user.press(screen.getByRole('button', { name: 'Newest' }));

  expect(
    screen.getAllByRole('heading', { name: /202\d/ })[0],
  ).toHaveTextContent('November 2026');
});

test('saves an entry at the free limit, because an entry is not an object', async () => {
  const { createObjects, user } = await renderTimeline();
  await act(() => createObjects('note', 48));
  await user.press(screen.getByRole('button', { name: 'Add entry' }));
  await user.paste(await screen.findByLabelText('What happened'), 'Grade 3');

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Grade 3')).toBeOnTheScreen();
});

test('an entry returns when its object is restored', async () => {
  const { trashService, task } = await renderTimeline();
  await act(() => trashService.deleteObjects([task.id]));
  await screen.findByText('Studio · 1 entry');

  await act(() => trashService.restoreObjects([task.id]));

  expect(
    await screen.findByRole('button', { name: 'Open Recital' }),
  ).toBeOnTheScreen();
});
