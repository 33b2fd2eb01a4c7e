import { createSignedInDevice } from '../../support/createSyncContext';

test('treats names that look the same as one topic', async () => {
  const { topicService } = await createSignedInDevice();

  await topicService.pushMessage(' Cafe\u0301 ', 'a');

  expect(await topicService.fetchMessages('Caf\u00e9', null)).toEqual(['a']);
});

test.each([
  [' ', 'topics.errors.emptyName'],
  ['a'.repeat(101), 'topics.errors.longName'],
  ['a\nb', 'topics.errors.controlCharacter'],
  ['a\ud800', 'topics.errors.controlCharacter'],
  ['..', 'topics.errors.dotSegment'],
  ['../sync', 'topics.errors.dotSegment'],
])('rejects the name %j without a request', async (name, messageKey) => {
  const { topicService, httpAdapter } = await createSignedInDevice();

  await expect(topicService.pushMessage(name, 'a')).rejects.toMatchObject({
    messageKey,
  });
  expect(httpAdapter).not.toHaveBeenCalled();
});

test('reports an unreachable server as offline', async () => {
  const { topicService, server } = await createSignedInDevice();
  server.setSwitches({ isOffline: true });

  await expect(topicService.pushMessage('inbox', 'a')).rejects.toMatchObject({
    messageKey: 'topics.errors.offline',
  });
});

test('requires a sign-in after the session has ended', async () => {
  const { topicService, server } = await createSignedInDevice();
  server.setSwitches({ refusalStatus: 401 });

  await expect(topicService.pushMessage('inbox', 'a')).rejects.toMatchObject({
    messageKey: 'topics.errors.signedOut',
  });
});

test('names the limit of topics', async () => {
  const { topicService, account } = await createSignedInDevice();
  for (let index = 0; index < 100; index++) {
    account.topicStore.pushMessage(`topic ${index}`, 'a');
  }

  await expect(topicService.pushMessage('inbox', 'a')).rejects.toMatchObject({
    messageKey: 'topics.errors.tooManyTopics',
    messageValues: { limit: 100 },
  });
});

test('names the limit of messages', async () => {
  const { topicService, account } = await createSignedInDevice();
  for (let index = 0; index < 10_000; index++) {
    account.topicStore.pushMessage('inbox', 'a');
  }

  await expect(topicService.pushMessage('inbox', 'a')).rejects.toMatchObject({
    messageKey: 'topics.errors.topicFull',
    messageValues: { limit: 10_000 },
  });
});

test('reports a full account', async () => {
  const { topicService, account } = await createSignedInDevice();
  account.recordStore.isOverQuota = true;

  await expect(topicService.pushMessage('inbox', 'a')).rejects.toMatchObject({
    messageKey: 'topics.errors.quotaExceeded',
  });
});
