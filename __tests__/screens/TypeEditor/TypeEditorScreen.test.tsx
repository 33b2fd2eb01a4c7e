import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFillableDatabase } from '../../support/createFillableDatabase';
import { createTestContext } from '../../support/createTestContext';
import { renderScreen } from '../../support/renderApp';

async function typeNameOnFullDisk() {
  const { disk, sqlDriver } = createFillableDatabase();
  const context = await createTestContext({ platform: { sqlDriver } });
  const app = await renderScreen(context, 'TypeEditor', {
    universeId: context.universe.id,
  });
  const nameInput = await screen.findByLabelText('Type name');
  disk.remainingWriteCount = 0;
  fireEvent.changeText(nameInput, 'Glaze');
  await screen.findByText(/This device is out of storage/);
  return { ...app, context, disk };
}

test('leaving after a failed save asks first', async () => {
  const { goBack } = await typeNameOnFullDisk();

  await goBack();

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('Retry saves the typed name once there is space', async () => {
  const { context, disk, user } = await typeNameOnFullDisk();
  disk.remainingWriteCount = Infinity;

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  await waitFor(async () =>
    expect(await context.selectRows('SELECT name FROM object_types')).toEqual([
      { name: 'Glaze' },
    ]),
  );
});
