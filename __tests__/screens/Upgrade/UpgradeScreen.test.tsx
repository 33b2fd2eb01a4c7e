import { screen } from '@testing-library/react-native';
import { createTestContext } from '../../support/createTestContext';
import { renderScreen } from '../../support/renderApp';

test.each([
  [47, '47 of 50 objects'],
  [50, 'Limit reached · 50 of 50'],
])('shows a universe with %i objects as %j', async (objectCount, expected) => {
  const context = await createTestContext();
  await context.createObjects('note', objectCount);

  await renderScreen(context, 'Upgrade');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('shows the count of the violation', async () => {
  await renderScreen(await createTestContext(), 'Upgrade', {
    violation: { resource: 'objects', requiredCount: 1200, limit: 50 },
  });

  expect(
    await screen.findByText('That would make 1,200 objects in one universe'),
  ).toBeOnTheScreen();
});

test('confirms the full version', async () => {
  await renderScreen(
    await createTestContext({ entitlement: 'full' }),
    'Upgrade',
  );

  expect(
    await screen.findByText('You have the full version, with no limits.'),
  ).toBeOnTheScreen();
});

test('returns to the previous screen when closed', async () => {
  const { user, openScreen, getCurrentRoute } = await renderScreen(
    await createTestContext(),
    'Settings',
  );
  await openScreen('Upgrade');

  await user.press(await screen.findByRole('button', { name: 'Close' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Settings' });
});
