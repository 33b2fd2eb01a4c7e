import { waitUntil } from '../../support/waitUntil';
import { describeContract } from '../support/describeContract';

describeContract(createClient => {
  test('exchanges the link token for a free account', async () => {
    const { api, email, requestCode } = createClient();
    const { requestId, linkToken } = await requestCode();

    const { user } = await api.postJson('/auth/verify', {
      requestId,
      linkToken,
    });

    expect(user).toMatchObject({ email, entitlement: 'free' });
  });

  test('ignores the case of an address', async () => {
    const { email, signIn } = createClient();
    const first = await signIn();

    const second = await signIn(email.toUpperCase());

    expect(second.user.id).toBe(first.user.id);
  });

  test('refuses the link of another request', async () => {
    const { api, requestCode } = createClient();
    const { linkToken } = await requestCode();
    const { requestId } = await requestCode();

    const result = api.postJson('/auth/verify', { requestId, linkToken });

    await expect(result).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('refuses a used code', async () => {
    const { api, requestCode } = createClient();
    const { requestId, code } = await requestCode();
    await api.postJson('/auth/verify', { requestId, code });

    const result = api.postJson('/auth/verify', { requestId, code });

    await expect(result).rejects.toMatchObject({ code: 'request_expired' });
  });

  test.each(['deleteSession', 'deleteUser'])(
    '%s ends the token and its socket',
    async method => {
      const { api, session, openSocket, syncRecords } =
        await createClient().signIn();
      const { onClose } = await openSocket();

      await api[method](session);

      await waitUntil(() => onClose.mock.calls.length === 1);
      await expect(syncRecords()).rejects.toMatchObject({
        kind: 'unauthorized',
      });
    },
  );
});
