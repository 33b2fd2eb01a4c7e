import {
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { App } from '../App';
import { useTheme } from '../src/components';
import { appearancePreference } from '../src/models/preferences';
import { createTestContext } from './support/createTestContext';
import { replaceScreen } from './support/replaceScreen';

// The cache's eviction timers would otherwise keep Jest from exiting.
jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

async function createSkippedContext() {
  const context = await createTestContext();
  await context.accountService.skipSignIn();
  return context;
}

async function renderAfterFailedStart() {
  jest.spyOn(console, 'error').mockImplementation();
  const { platform, services } = await createSkippedContext();
  const loadServices = jest
    .fn()
    .mockRejectedValueOnce(new Error('database or disk is full'))
    .mockResolvedValue(services);
  render(<App platform={platform} loadServices={loadServices} />);
  return platform;
}

test('opens on the Universes tab once sign-in was skipped', async () => {
  const { platform, services } = await createSkippedContext();

  render(<App platform={platform} loadServices={async () => services} />);

  expect(
    await screen.findByRole('heading', { name: 'Universes' }),
  ).toBeVisible();
});

test('uses the stored appearance from the first render of a screen', async () => {
  const { platform, services } = await createSkippedContext();
  await services.preferenceService.setPreference(appearancePreference, 'dark');
  const renderedSchemes = new Set();
  replaceScreen('Universes', function ThemeProbe() {
    renderedSchemes.add(useTheme().colorScheme);
    return null;
  });

  render(<App platform={platform} loadServices={async () => services} />);
  await screen.findByText('Settings');

  expect([...renderedSchemes]).toEqual(['dark']);
});

test('shows the recovery screen when the database fails to open', async () => {
  await renderAfterFailedStart();

  expect(await screen.findByText('Your data couldn’t be opened')).toBeVisible();
});

test('starts when Retry opens the database', async () => {
  await renderAfterFailedStart();

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(
    await screen.findByRole('heading', { name: 'Universes' }),
  ).toBeVisible();
});

test('Save a copy shares the files of a database that fails to open', async () => {
  const { shareSheet } = await renderAfterFailedStart();

  await userEvent.press(
    await screen.findByRole('button', { name: 'Save a copy' }),
  );

  await waitFor(() =>
    expect(shareSheet.sharedFiles).toMatchObject([
      { fileName: 'Asterism-recovery.zip' },
    ]),
  );
});

test('Save a copy says how many universes can be restored', async () => {
  await renderAfterFailedStart();

  await userEvent.press(
    await screen.findByRole('button', { name: 'Save a copy' }),
  );

  expect(
    await screen.findByText('The copy has a backup of 1 universe'),
  ).toBeVisible();
});
