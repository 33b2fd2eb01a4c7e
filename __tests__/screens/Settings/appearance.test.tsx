import { screen, waitFor } from '@testing-library/react-native';
import { appearancePreference } from '../../../src/models/preferences';
import {
  createTestContext,
  type TestContext,
} from '../../support/createTestContext';
import { renderScreen } from '../../support/renderApp';

async function selectDarkAppearance(context: TestContext) {
  const { user } = await renderScreen(context, 'Settings');
  await user.press(screen.getByRole('button', { name: /Appearance/ }));
  await user.press(await screen.findByRole('radio', { name: 'Dark' }));
}

test('stores the selected appearance', async () => {
  const context = await createTestContext();

  await selectDarkAppearance(context);

  expect(
    await context.preferenceService.getPreference(appearancePreference),
  ).toBe('dark');
});

test('applies the selected appearance without a restart', async () => {
  const context = await createTestContext();

  await selectDarkAppearance(context);

  await waitFor(() =>
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: '#f3f4f6',
    }),
  );
});

test('applies the selected appearance to native UI', async () => {
  const nativeAppearance = { setAppearance: jest.fn() };
  const context = await createTestContext({ platform: { nativeAppearance } });

  await selectDarkAppearance(context);

  await waitFor(() =>
    expect(nativeAppearance.setAppearance).toHaveBeenLastCalledWith('dark'),
  );
});
