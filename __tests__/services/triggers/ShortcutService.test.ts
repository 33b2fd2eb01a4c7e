import { parseDeepLink } from '../../../src/models/deepLinks';
import { createServices } from '../../../src/services/createServices';
import { createAutomationContext } from '../../support/createAutomationContext';

async function createShortcut() {
  const context = await createAutomationContext();
  const { id } = await context.createAutomation([], { kind: 'shortcut' });
  const url = await context.shortcutService.createLink(id);
  const resolveUrl = (text: string) =>
    context.shortcutService.resolveLink(parseDeepLink(text)!);
  return { ...context, id, url, resolveUrl };
}

test('resolves a link after a restart', async () => {
  const { id, url, platform } = await createShortcut();

  const { shortcutService } = await createServices(platform);

  expect(await shortcutService.resolveLink(parseDeepLink(url)!)).toMatchObject({
    id,
  });
});

test.each(['', '&secret=', '&secret=wrong'])(
  'ignores a link that ends in %j',
  async suffix => {
    const { id, resolveUrl } = await createShortcut();

    expect(
      await resolveUrl(`asterism://run?automation=${id}${suffix}`),
    ).toBeNull();
  },
);

test('ignores the link of another installation', async () => {
  const { url } = await createShortcut();
  const { resolveUrl } = await createShortcut();

  expect(await resolveUrl(url)).toBeNull();
});

test('refuses a link from before a reset', async () => {
  const { url, resolveUrl, shortcutService } = await createShortcut();

  await shortcutService.resetSecret();

  expect(await resolveUrl(url)).toBeNull();
});

test('accepts a link from after a reset', async () => {
  const { id, resolveUrl, shortcutService } = await createShortcut();

  await shortcutService.resetSecret();

  expect(await resolveUrl(await shortcutService.createLink(id))).toMatchObject({
    id,
  });
});

test('rejects the link of an automation with another trigger', async () => {
  const { id, url, resolveUrl, automationService } = await createShortcut();

  await automationService.updateAutomation(id, () => ({
    trigger: { kind: 'manual' },
  }));

  await expect(resolveUrl(url)).rejects.toMatchObject({
    messageKey: 'shortcuts.wrongTrigger',
  });
});

test('rejects the link of a deleted automation', async () => {
  const { id, url, resolveUrl, automationService } = await createShortcut();

  await automationService.deleteAutomation(id);

  await expect(resolveUrl(url)).rejects.toMatchObject({
    messageKey: 'shortcuts.missingAutomation',
  });
});
