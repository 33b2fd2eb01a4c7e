import type { ImageBody } from '../../src/models/objectTypes/image';
import { drawPicture, type Picture } from './drawPicture';
import { GLAZE_PICTURE, STONEWARE_PICTURE } from './pictures';
import type { SampleWriter } from './SampleWriter';

async function createBody(
  writer: SampleWriter,
  picture: Picture,
): Promise<ImageBody> {
  const assetKey = await writer.storeImage(drawPicture(picture));
  return { assetKey, width: picture.width, height: picture.height };
}

export async function addImages(writer: SampleWriter): Promise<void> {
  await writer.addObjects('Studio', 'image', [
    {
      title: 'Stoneware set',
      body: await createBody(writer, STONEWARE_PICTURE),
    },
    { title: 'Glaze samples', body: await createBody(writer, GLAZE_PICTURE) },
  ]);
}
