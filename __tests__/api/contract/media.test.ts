import { randomUUID } from 'node:crypto';
import { PNG_BYTES } from '../../support/sampleImage';
import { createRecord } from '../support/createContractClient';
import { describeContract } from '../support/describeContract';

describeContract(createClient => {
  test('lists the images that records use and it lacks', async () => {
    const { syncRecords, uploadMedia } = await createClient().signIn();
    const [uploadedKey, missingKey] = [randomUUID(), randomUUID()];
    await syncRecords([createRecord({ assetKeys: [uploadedKey, missingKey] })]);

    await uploadMedia(uploadedKey, PNG_BYTES);

    expect((await syncRecords()).missingAssetKeys).toEqual([missingKey]);
  });

  test('keeps the first upload of a key', async () => {
    const { uploadMedia, downloadMedia } = await createClient().signIn();
    const assetKey = randomUUID();
    await uploadMedia(assetKey, PNG_BYTES);

    await uploadMedia(assetKey, Uint8Array.of(...PNG_BYTES, 0));

    expect(await downloadMedia(assetKey)).toEqual([...PNG_BYTES]);
  });

  test('refuses a file that is no raster image', async () => {
    const { uploadMedia } = await createClient().signIn();

    await expect(
      uploadMedia(randomUUID(), Buffer.from('<svg/>')),
    ).rejects.toMatchObject({ code: 'unsupported_media_type' });
  });

  test('hides the image of another account', async () => {
    const owner = await createClient().signIn();
    const otherClient = await createClient().signIn();
    const assetKey = randomUUID();
    await owner.uploadMedia(assetKey, PNG_BYTES);

    await expect(otherClient.downloadMedia(assetKey)).rejects.toMatchObject({
      kind: 'notFound',
    });
  });
});
