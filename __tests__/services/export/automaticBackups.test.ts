import { parseDeepLink } from '../../../src/models/deepLinks';
import { exportDirectoryPreference } from '../../../src/models/exports';
import { createAutomationContext } from '../../support/createAutomationContext';

async function createContextWithDirectory() {
  const context = await createAutomationContext();
  await context.preferenceService.setPreference(exportDirectoryPreference, {
    name: 'Backups',
    handle: 'Backups',
  });
  return { ...context, files: context.platform.externalStorage.files };
}

test('a schedule backs up its universe', async () => {
  const { clock, createAutomation, files, scheduleService } =
    await createContextWithDirectory();
  await createAutomation([['backUpUniverse']], {
    kind: 'schedule',
    weekdays: [6],
    hour: 8,
    minute: 0,
    installationId: await scheduleService.getInstallationId(),
  });
  await scheduleService.runDueSchedules();

  clock.setTime(Date.parse('2027-03-06T08:00Z'));
  await scheduleService.runDueSchedules();

  expect([...files.keys()]).toEqual([
    'Backups/Studio backup 2027-03-06 08.00.zip',
  ]);
});

test('the automation of a shortcut link exports its universe', async () => {
  const { automationService, createAutomation, files, shortcutService } =
    await createContextWithDirectory();
  const { id } = await createAutomation([['exportUniverse']], {
    kind: 'shortcut',
  });
  const link = parseDeepLink(await shortcutService.createLink(id))!;

  const automation = await shortcutService.resolveLink(link);
  await automationService.runAutomation(automation!.id, []);

  expect([...files.keys()]).toEqual(['Backups/Studio 2027-03-05 12.00.json']);
});
