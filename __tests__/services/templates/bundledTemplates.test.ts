import { BUNDLED_TEMPLATES } from '../../../content/templates';
import { listAllMatches } from '../../../dev/shared/listAllMatches';
import { buildTemplateFile } from '../../../dev/templates/buildTemplateFile';
import { TEMPLATE_DEFINITIONS } from '../../../dev/templates/definitions';
import { listObjectReferences } from '../../../src/models/objectReferences';
import {
  BUILT_IN_TYPE_IDS,
  isBuiltInTypeId,
} from '../../../src/models/objectTypes';
import type { TimelogBody } from '../../../src/models/objectTypes/timelog';
import { templateSchema } from '../../../src/models/templates';
import { shiftDates } from '../../../src/services/templates/shiftDates';
import { createEmptyTestContext } from '../../support/createTestContext';
import { planRestore } from '../../support/exportFiles';
import { setTimeZone } from '../../support/setTimeZone';

const TEMPLATES = BUNDLED_TEMPLATES.map(file => templateSchema.parse(file));

const QUERY_CASES: [
  templateId: string,
  name: string,
  expectedTitles: string[],
][] = [
  [
    'freelance-studio',
    'Due in the next 7 days',
    [
      'Quote for the shop sign',
      'Refine the bakery logo',
      'Send the new timetable',
    ],
  ],
  ['freelance-studio', 'Unpaid invoices', ['Brand workshop', 'Booking page']],
  [
    'trip-planner',
    'Still to arrange',
    ['Check passport and visa rules', 'Reserve train seats'],
  ],
  [
    'trip-planner',
    'Coming up',
    ['Land in Tokyo', 'Train to Kyoto', 'Train to Hiroshima'],
  ],
  [
    'music-practice',
    'Practice goals',
    ['Play Ode to Joy from memory', 'Bring the scale up to 80 bpm'],
  ],
  ['home-budget', 'Over budget', ['Eating out']],
  ['home-budget', 'Bills to pay', ['Internet', 'Insurance']],
  [
    'research-notes',
    'Reading list',
    ['Distributed practice in verbal recall tasks', 'Test-enhanced learning'],
  ],
  ['habit-tracker', 'Left for today', ['Read', 'Stretch', 'Walk outside']],
];

const AUTOMATION_CASES: [
  templateId: string,
  name: string,
  triggerTitle: string | null,
  expectedOutput: string,
][] = [
  [
    'freelance-studio',
    'Start the clock',
    'Design the bread bags',
    'Billable hours',
  ],
  [
    'freelance-studio',
    'Stop the clock',
    'Design the bread bags',
    'Billable hours',
  ],
  ['freelance-studio', 'Draft an invoice', 'Alder Yoga', 'Work for Alder Yoga'],
  [
    'trip-planner',
    'Plan a visit',
    'Miyajima',
    'Check hours and tickets for Miyajima',
  ],
  ['music-practice', 'Start or stop practice', 'Ode to Joy', 'Practice time'],
  ['music-practice', 'Mark a milestone', 'Ode to Joy', 'Ode to Joy'],
  [
    'home-budget',
    'Start a new month',
    null,
    'Energy\nInsurance\nInternet\nRent',
  ],
  ['research-notes', 'Take notes', 'On memory', 'Notes: On memory'],
  ['habit-tracker', 'Done today', 'Stretch', 'Stretch'],
];

async function createTemplateContext(templateId: string) {
  const {
    automationService,
    objectService,
    queryService,
    savedQueryService,
    templateService,
  } = await createEmptyTestContext();
  const universe = await templateService.createUniverse(templateId, 'Mine');

  function listMatches(text: string) {
    return listAllMatches(queryService, { text, universeId: universe.id });
  }

  async function listTitles(text: string) {
    return (await listMatches(text)).map(header => header.title);
  }

  async function listIds(title: string | null) {
    const headers = await listMatches('SELECT *');
    return headers
      .filter(header => header.title === title)
      .map(header => header.id);
  }

  async function getBody(title: string) {
    const [objectId] = await listIds(title);
    return (await objectService.findObject(objectId))?.body;
  }

  async function runSavedQuery(name: string) {
    const queries = await savedQueryService.listSavedQueries();
    const [{ text }] = queries.filter(query => query.name === name);
    return listTitles(text);
  }

  async function runAutomation(name: string, triggerTitle: string | null) {
    const automations = await automationService.listAutomations();
    const [{ id }] = automations.filter(automation => automation.name === name);
    return automationService.runAutomation(id, await listIds(triggerTitle));
  }

  return { getBody, listTitles, runSavedQuery, runAutomation };
}

test('the files are the output of generate:templates', () => {
  expect(BUNDLED_TEMPLATES).toEqual(
    TEMPLATE_DEFINITIONS.map(buildTemplateFile),
  );
});

test('the templates use all 23 built-in types between them', () => {
  const typeIds = TEMPLATES.flatMap(({ payload }) =>
    payload.objects.map(object => object.typeId),
  );

  expect(new Set(typeIds.filter(isBuiltInTypeId))).toEqual(
    new Set(BUILT_IN_TYPE_IDS),
  );
  expect(BUILT_IN_TYPE_IDS).toHaveLength(23);
});

test('the templates define custom types', () => {
  const names = TEMPLATES.flatMap(({ payload }) =>
    payload.objectTypes.map(type => type.name),
  );

  expect(names).toEqual(['Client', 'Source', 'Habit']);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'no timelog session ends in the future at midnight in %s',
  timeZone => {
    setTimeZone(timeZone);
    const midnight = new Date(2027, 2, 5).getTime();

    const endTimes = TEMPLATES.flatMap(
      ({ payload }) => shiftDates(payload, midnight).objects,
    )
      .filter(object => object.typeId === 'timelog')
      .flatMap(object => (object.body as TimelogBody).sessions)
      .map(session => Number(session.end));

    expect(Math.max(...endTimes)).toBeLessThan(midnight);
  },
);

test.each(TEMPLATE_DEFINITIONS)(
  'the payload of $name is a valid universe file',
  async definition => {
    const context = await createEmptyTestContext();

    const plan = await planRestore(
      context,
      JSON.stringify(buildTemplateFile(definition).payload),
    );

    expect(plan.unresolvedLinkCount).toBe(0);
  },
);

describe.each(TEMPLATES)('$name', ({ payload: { objects } }) => {
  test('has under 25 objects', () => {
    expect(objects.length).toBeLessThan(25);
  });

  test('pins its guide', () => {
    expect(objects).toContainEqual(
      expect.objectContaining({ title: 'Start here', isPinned: true }),
    );
  });

  test('mentions only its own objects', () => {
    const objectIds = objects.map(object => object.id);

    const references = objects.flatMap(listObjectReferences);

    expect(
      references.filter(({ targetId }) => !objectIds.includes(targetId)),
    ).toEqual([]);
  });
});

describe('saved queries', () => {
  test('each has a test case', () => {
    const names = TEMPLATES.flatMap(({ payload }) =>
      payload.savedQueries.map(query => query.name),
    );

    expect(names).toEqual(QUERY_CASES.map(([, name]) => name));
  });

  test.each(QUERY_CASES)(
    '%s: "%s" has results',
    async (templateId, name, expectedTitles) => {
      const { runSavedQuery } = await createTemplateContext(templateId);

      expect(await runSavedQuery(name)).toEqual(expectedTitles);
    },
  );
});

describe('automations', () => {
  test('each has a test case', () => {
    const names = TEMPLATES.flatMap(({ payload }) =>
      payload.automations.map(automation => automation.name),
    );

    expect(names).toEqual(AUTOMATION_CASES.map(([, name]) => name));
  });

  test.each(AUTOMATION_CASES)(
    '%s: "%s" runs signed out',
    async (templateId, name, triggerTitle, expectedOutput) => {
      const { runAutomation } = await createTemplateContext(templateId);

      const result = await runAutomation(name, triggerTitle);

      expect(result).toMatchObject({ status: 'ok', output: expectedOutput });
    },
  );

  test('a drafted invoice has the client and their rate', async () => {
    const { listTitles, runAutomation } = await createTemplateContext(
      'freelance-studio',
    );

    await runAutomation('Draft an invoice', 'Alder Yoga');

    expect(
      await listTitles(
        "SELECT record WHERE Status = 'Draft' AND Client = 'Alder Yoga' AND Rate = 65 AND Due = today+30",
      ),
    ).toEqual(['Work for Alder Yoga']);
  });

  test('a new month has nothing spent or paid', async () => {
    const { listTitles, runAutomation } = await createTemplateContext(
      'home-budget',
    );

    await runAutomation('Start a new month', null);

    expect(
      await listTitles('SELECT record WHERE Spent > 0 OR Paid = true'),
    ).toEqual([]);
  });

  test('a habit that is done is no longer left for today', async () => {
    const { runAutomation, runSavedQuery } = await createTemplateContext(
      'habit-tracker',
    );

    await runAutomation('Done today', 'Stretch');

    expect(await runSavedQuery('Left for today')).toEqual([
      'Read',
      'Walk outside',
    ]);
  });

  test('a habit that is already in the log gets another entry', async () => {
    const { getBody, runAutomation } = await createTemplateContext(
      'habit-tracker',
    );

    await runAutomation('Done today', 'Stretch');

    expect(await getBody('Habit log')).toHaveProperty('entries.length', 5);
  });
});
