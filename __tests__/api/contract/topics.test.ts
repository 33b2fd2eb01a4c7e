import { describeContract } from '../support/describeContract';

describeContract(createClient => {
  async function createTopic(name: string, values: string[]) {
    const topic = (await createClient().signIn()).getTopic(name);
    for (const value of values) {
      await topic.pushMessage(value);
    }
    return topic;
  }

  test('fetches the newest messages, oldest first', async () => {
    const topic = await createTopic('inbox', ['a', 'b', 'c']);

    expect(await topic.fetchValues(2)).toEqual(['b', 'c']);
  });

  test('retains the newest messages when shrinking', async () => {
    const topic = await createTopic('inbox', ['a', 'b', 'c']);

    expect(await topic.shrinkTopic(1)).toEqual({ deletedCount: 2 });
    expect(await topic.fetchValues()).toEqual(['c']);
  });

  test('accepts a name with the reserved characters of a URL', async () => {
    const topic = await createTopic('Café/push 50%2F..?a#b', ['a']);

    expect(await topic.pushMessage('b')).toEqual({ messageCount: 2 });
  });

  test.each([
    ['invalid_request', 'a/../b', 'a'],
    ['invalid_request', 'inbox', 'a\0'],
    ['content_too_large', 'inbox', 'a'.repeat(65_537)],
  ])('responds with %s to a bad push to %j', async (code, name, value) => {
    await expect(createTopic(name, [value])).rejects.toMatchObject({ code });
  });

  test('hides the topic of another account', async () => {
    await createTopic('inbox', ['a']);

    const topic = await createTopic('inbox', []);

    expect(await topic.fetchValues()).toEqual([]);
  });
});
