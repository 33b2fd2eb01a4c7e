import { PNG_BYTES } from './sampleImage';

/** Stores an image in a field of the object, and returns its asset key. */
export function addImage(device, objectId: string) {
  return device.assetService.runWithNewAssets(async storeImage => {
    const photo = { assetKey: await storeImage(PNG_BYTES) };
    await device.objectService.updateObject(objectId, object => ({
      ...object,
      fields: { photo },
    }));
    return photo.assetKey;
  });
}

export async function syncWithImages(device) {
  await device.syncNow();
  await device.syncService.transferAssets();
}
