import { buildTemplateFile } from '../../../dev/templates/buildTemplateFile';
import { habitTracker } from '../../../dev/templates/definitions/habitTracker';
import { createCachePreference } from '../../../src/models/catalogues';
import { FreeLimitError } from '../../../src/models/errors';
import { createEmptyTestContext } from '../../support/createTestContext';
import { setTimeZone } from '../../support/setTimeZone';

async function createContextAtLimit() {
  const context = await createEmptyTestContext();
  await context.templateService.createUniverse('habit-tracker', 'One');
  await context.templateService.createUniverse('habit-tracker', 'Two');
  await context.templateService.createUniverse('habit-tracker', 'Three');
  return context;
}

test('lists the six templates with their object counts', async () => {
  const { templateService } = await createEmptyTestContext();

  expect(await templateService.listTemplates()).toMatchObject([
    { name: 'Freelance studio', objectCount: 18 },
    { name: 'Trip planner', objectCount: 14 },
    { name: 'Music practice', objectCount: 9 },
    { name: 'Home budget', objectCount: 16 },
    { name: 'Research notes', objectCount: 12 },
    { name: 'Habit tracker', objectCount: 8 },
  ]);
});

test.each([
  ['lists a valid template', { typeId: 'text', body: { text: '' } }, 7],
  ['omits a template with an invalid body', { typeId: 'board', body: {} }, 6],
  [
    'omits a template with an unknown type',
    { typeId: 'audio', body: { text: '' } },
    6,
  ],
])('%s from the server', async (_name, object, expectedCount) => {
  const { preferenceService, templateService } = await createEmptyTestContext();
  const file = buildTemplateFile({
    ...habitTracker,
    id: 'new',
    objects: [...habitTracker.objects, { title: 'New', ...object }],
  });

  await preferenceService.setPreference(createCachePreference('templates'), [
    file,
  ]);

  expect(await templateService.listTemplates()).toHaveLength(expectedCount);
});

test('each use of a template has its own objects', async () => {
  const { universeService } = await createContextAtLimit();

  const universes = await universeService.listUniverses();

  expect(universes.map(universe => universe.objectCount)).toEqual([8, 8, 8]);
});

test('stores the image of a template', async () => {
  const { assetService, templateService } = await createEmptyTestContext();

  await templateService.createUniverse('freelance-studio', 'Studio');

  expect(await assetService.listStoredKeys()).toHaveLength(1);
  expect(await assetService.listMissingKeys()).toEqual([]);
});

test('stores nothing at the free limit', async () => {
  const { assetService, templateService, universeService } =
    await createContextAtLimit();

  const result = templateService.createUniverse('freelance-studio', 'Four');

  await expect(result).rejects.toThrow(FreeLimitError);
  expect(await universeService.listUniverses()).toHaveLength(3);
  expect(await assetService.listStoredKeys()).toEqual([]);
});

// The clock is at 12:00 UTC on 5 March, which is 6 March in Auckland. Denver's offset changes on 14 March.
test.each([
  ['UTC', 'trip-planner', 'Reserve train seats', 'fields.due', '2027-03-15'],
  [
    'Pacific/Auckland',
    'trip-planner',
    'Reserve train seats',
    'fields.due',
    '2027-03-16',
  ],
  [
    'America/Denver',
    'trip-planner',
    'Train to Kyoto',
    'fields.start',
    '2027-03-29T15:00:00.000Z',
  ],
  [
    'America/Denver',
    'music-practice',
    'Progress',
    'body.entries.0.date',
    '2027-02-19',
  ],
  [
    'America/Denver',
    'habit-tracker',
    'Habit log',
    'body.entries.0.date',
    '2027-03-03T14:15:00.000Z',
  ],
  [
    'America/Denver',
    'music-practice',
    'Practice time',
    'body.sessions.3.start',
    Date.parse('2027-03-04T18:00-07:00'),
  ],
  [
    'America/Denver',
    'music-practice',
    'Practice time',
    'body.sessions.3.end',
    Date.parse('2027-03-04T18:35-07:00'),
  ],
])(
  'in %s, %s moves "%s" %s relative to today',
  async (timeZone, templateId, title, path, expected) => {
    setTimeZone(timeZone);
    const { templateService } = await createEmptyTestContext();

    const { payload } = await templateService.getTemplate(templateId);

    expect(
      payload.objects.find(object => object.title === title),
    ).toHaveProperty(path, expected);
  },
);
