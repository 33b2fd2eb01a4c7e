import { screen } from '@testing-library/react-native';
import { createTestContext } from '../support/createTestContext';
import { renderScreen } from '../support/renderApp';

async function submitCoordinates(text: string) {
  const context = await createTestContext();
  const { id } = await context.createObject('location', 'Inn', {
    fields: { lat: 1, lon: 2 },
  });
  const { user } = await renderScreen(context, 'ObjectEditor', {
    objectId: id,
  });
  await user.press(
    await screen.findByRole('button', { name: 'Type or paste' }),
  );
  await user.paste(await screen.findByLabelText('Coordinates'), text);
  await user.press(screen.getByRole('button', { name: 'Save' }));
  return { context, user };
}

test('pasted coordinates are copied as decimal degrees', async () => {
  const { context, user } = await submitCoordinates('35°0′36″N 135°46′12″E');

  await user.press(
    await screen.findByRole('button', { name: 'Copy coordinates' }),
  );

  expect(await context.platform.clipboard.readText()).toBe('35.01, 135.77');
});

test('invalid coordinates show an error and stay in the field', async () => {
  await submitCoordinates('135.77, 35.01');

  expect(
    await screen.findByText('The latitude must be between −90 and 90.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue(
    '135.77, 35.01',
  );
});

test('an empty text clears the coordinates', async () => {
  await submitCoordinates('');

  expect(await screen.findByText('No coordinates yet')).toBeOnTheScreen();
});
