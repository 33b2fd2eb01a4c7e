import { buildSteps, type StepInput } from '../../../dev/buildSteps';
import { PREVIOUS } from '../../support/createAutomationContext';
import { createSyncContext } from '../../support/createSyncContext';

const TOPIC_STEPS: StepInput[] = [
  ['fetchFromTopic', { topic: 'inbox' }],
  ['pushToTopic', { topic: 'inbox', text: 'd' }],
  ['shrinkTopic', { topic: 'inbox' }],
];

/** The topic "inbox" holds "a", "b" and "c". */
async function createTopicContext() {
  const { account, phone, universe } = await createSyncContext();
  [...'abc'].forEach(value => account.topicStore.pushMessage('inbox', value));

  async function runSteps(...inputs: StepInput[]) {
    const { id } = await phone.automationService.createAutomation({
      universeId: universe.id,
      name: 'Routine',
      trigger: { kind: 'manual' },
      steps: buildSteps(inputs),
    });
    phone.httpAdapter.mockClear();
    return phone.automationService.runAutomation(id);
  }

  return { ...phone, runSteps };
}

test.each([
  [{}, 'a\nb\nc'],
  [{ fetchCount: 2 }, 'b\nc'],
])('fetchFromTopic with %j passes on the messages', async (params, output) => {
  const { runSteps } = await createTopicContext();

  const result = await runSteps([
    'fetchFromTopic',
    { topic: 'inbox', ...params },
  ]);

  expect(result.output).toBe(output);
});

test('pushToTopic stores a list as one message', async () => {
  const { runSteps, topicService } = await createTopicContext();

  await runSteps(
    ['fetchFromTopic', { topic: 'inbox' }],
    ['pushToTopic', { topic: 'digest', text: PREVIOUS }],
  );

  expect(await topicService.fetchMessages('digest', null)).toEqual(['a\nb\nc']);
});

test('pushToTopic stores nothing for an empty value', async () => {
  const { runSteps, topicService } = await createTopicContext();

  await runSteps(
    ['fetchFromTopic', { topic: 'empty' }],
    ['pushToTopic', { topic: 'digest', text: PREVIOUS }],
  );

  expect(await topicService.fetchMessages('digest', null)).toEqual([]);
});

test.each([
  [1, ['c']],
  [0, []],
])('shrinkTopic retains the newest %d', async (retainCount, expected) => {
  const { runSteps, topicService } = await createTopicContext();

  await runSteps(['shrinkTopic', { topic: 'inbox', retainCount }]);

  expect(await topicService.fetchMessages('inbox', null)).toEqual(expected);
});

test.each(TOPIC_STEPS)('%s fails offline', async (kind, params) => {
  const { runSteps, networkStatus } = await createTopicContext();
  networkStatus.setOnline(false);

  const { output } = await runSteps([kind, params]);

  expect(output).toBe('Step 1 failed: Offline');
});

test.each(TOPIC_STEPS)(
  '%s makes no request when signed out',
  async (kind, params) => {
    const { runSteps, accountService, httpAdapter } =
      await createTopicContext();
    await accountService.signOut();

    const { output } = await runSteps([kind, params]);

    expect(output).toBe('Step 1 failed: Sign in to use topics');
    expect(httpAdapter).not.toHaveBeenCalled();
  },
);
