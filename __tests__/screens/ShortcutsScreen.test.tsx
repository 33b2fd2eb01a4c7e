import { act, screen } from '@testing-library/react-native';
import { MemoryDeepLinks } from '../../dev/shared/MemoryDeepLinks';
import { createAutomationContext } from '../support/createAutomationContext';
import { renderScreen } from '../support/renderApp';

async function copyLink() {
  const deepLinks = new MemoryDeepLinks();
  const context = await createAutomationContext({ platform: { deepLinks } });
  await context.createAutomation([['getCurrentDate']], { kind: 'shortcut' });
  const { user } = await renderScreen(context, 'Settings');
  await user.press(await screen.findByRole('button', { name: 'Shortcuts' }));
  await user.press(await screen.findByLabelText('Copy link of Routine'));
  await screen.findByText('Link copied');

  return {
    user,
    url: await context.platform.clipboard.readText(),
    openUrl: (url: string) => act(async () => deepLinks.openUrl(url)),
    runAutomation: jest.spyOn(context.automationService, 'runAutomation'),
  };
}

test('a copied link runs its automation', async () => {
  const { url, openUrl, runAutomation } = await copyLink();

  await openUrl(url);

  expect(runAutomation).toHaveBeenCalledTimes(1);
  expect(await screen.findByText('Snooze for 1 hour')).toBeOnTheScreen();
});

test('a link with a wrong secret runs nothing', async () => {
  const { url, openUrl, runAutomation } = await copyLink();

  await openUrl(`${url}0`);

  expect(runAutomation).not.toHaveBeenCalled();
});

test('a link that was copied before a reset runs nothing', async () => {
  const { user, url, openUrl, runAutomation } = await copyLink();
  await user.press(screen.getByRole('button', { name: 'Reset links' }));
  await user.press(await screen.findByRole('button', { name: 'Reset' }));
  await screen.findByText('Links reset');

  await openUrl(url);

  expect(runAutomation).not.toHaveBeenCalled();
});
