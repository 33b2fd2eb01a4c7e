import { randomUUID } from 'node:crypto';
import { waitUntil } from '../../support/waitUntil';
import { describeContract } from '../support/describeContract';

describeContract(createClient => {
  async function createBuyer() {
    const { api, session, ...device } = await createClient().signIn();
    const postReceipt = (receipt: string) =>
      api.postJson('/purchases', { store: 'google', receipt }, { session });
    return { ...device, postReceipt };
  }

  test.each([
    ['paid', 'full'],
    ['pending', 'free'],
    ['failed', 'free'],
  ])('responds to a %s receipt with %s', async (status, entitlement) => {
    const buyer = await createBuyer();

    const response = await buyer.postReceipt(`fake:${status}:${randomUUID()}`);

    expect(response).toEqual({ status, entitlement });
  });

  test('tells connected devices to sync the entitlement', async () => {
    const buyer = await createBuyer();
    const { onMessage } = await buyer.openSocket();

    await buyer.postReceipt(`fake:paid:${randomUUID()}`);

    await waitUntil(() => onMessage.mock.calls.length > 0);
    expect((await buyer.syncRecords()).entitlement).toBe('full');
  });

  test('refuses a receipt that another account has used', async () => {
    const receipt = `fake:paid:${randomUUID()}`;
    await (await createBuyer()).postReceipt(receipt);

    const result = (await createBuyer()).postReceipt(receipt);

    await expect(result).rejects.toMatchObject({ code: 'receipt_used' });
  });

  test('refuses an unknown receipt', async () => {
    const result = (await createBuyer()).postReceipt('forged');

    await expect(result).rejects.toMatchObject({ code: 'invalid_receipt' });
  });
});
