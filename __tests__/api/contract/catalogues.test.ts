import { describeContract } from '../support/describeContract';

describeContract(createClient => {
  test('lists the tutorials in order', async () => {
    const { api, session } = await createClient().signIn();

    const entries = await api.getCatalogue('tutorials', session);

    expect(entries.slice(0, 2)).toMatchObject([
      { id: 'first-universe' },
      { id: 'boards' },
    ]);
  });

  test('serves a video without a session', async () => {
    const { api } = createClient();

    const bytes = await api.downloadFile('/tutorials/boards.mp4');

    expect(Buffer.from(bytes).toString('ascii', 4, 8)).toBe('ftyp');
  });
});
