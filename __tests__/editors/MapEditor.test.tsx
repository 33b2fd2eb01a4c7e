import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/buttons';
import { connectTestPage } from '../support/connectTestPage';
import { createTestContext } from '../support/createTestContext';
import { renderScreen } from '../support/renderApp';

async function renderMap() {
  const context = await createTestContext();
  const location = await context.createObject('location', 'Kyoto', {
    fields: { lat: 35.01, lon: 135.77 },
  });
  const pins = [
    { id: 'nara', lat: 34.68, lon: 135.8, label: 'Nara', objectId: null },
    { id: 'kyoto', lat: 35.01, lon: 135.77, label: '', objectId: location.id },
  ];
  const map = await context.createObject('map', 'Route', { body: { pins } });
  const { user } = await renderScreen(context, 'ObjectEditor', {
    objectId: map.id,
  });
  return {
    context,
    location,
    user,
    page: await connectTestPage(),
  };
}

test('a pin follows a change of its location', async () => {
  const { context, location, page } = await renderMap();

  await act(() =>
    context.objectService.updateObject(location.id, object => ({
      ...object,
      title: 'Osaka',
      fields: { lat: 34.69, lon: 135.5 },
    })),
  );

  await waitFor(() =>
    expect(page.findLastMessage('setPins').pins[1]).toEqual({
      id: 'kyoto',
      label: 'Osaka',
      lat: 34.69,
      lon: 135.5,
    }),
  );
});

test('the pin list moves a pin without a gesture', async () => {
  const { user, page } = await renderMap();
  await pressButton('2 pins');
  await pressButton('Edit Nara');
  await user.paste(await screen.findByLabelText('Coordinates'), '10 S, 20 W');

  await pressButton('Save');

  expect(page.findLastMessage('setPins').pins[0]).toMatchObject({
    lat: -10,
    lon: -20,
  });
});

test('a saved location is added as a pin', async () => {
  const { context, user } = await renderMap();
  await act(() =>
    context.createObject('location', 'Tokyo', {
      fields: { lat: 35.68, lon: 139.77 },
    }),
  );
  await pressButton('Add pin');
  await pressButton(/Saved location/);
  await user.press(await screen.findByText('Tokyo'));

  await pressButton(/^Add 1/);

  expect(
    await screen.findByRole('button', { name: '3 pins' }),
  ).toBeOnTheScreen();
});

test('the snackbar restores a deleted pin', async () => {
  const { user, page } = await renderMap();
  await page.sendMessage({ type: 'selectPin', pinId: 'nara' });
  await pressButton('Pin actions');
  await pressButton(/Delete pin/);
  await screen.findByRole('button', { name: '1 pin' });

  await user.press(screen.getByText('Undo'));

  expect(
    await screen.findByRole('button', { name: '2 pins' }),
  ).toBeOnTheScreen();
});
