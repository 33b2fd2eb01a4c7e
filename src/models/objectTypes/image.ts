import { z } from 'zod';
import type { ObjectTypeDefinition } from './ObjectTypeDefinition';

const imageBodySchema = z.object({
  /** Null until an image is chosen. */
  assetKey: z.string().nullable(),
  /** In pixels. */
  width: z.number().nonnegative(),
  height: z.number().nonnegative(),
});

export type ImageBody = z.infer<typeof imageBodySchema>;

export const imageType: ObjectTypeDefinition<ImageBody> = {
  group: 'create',
  icon: 'image-outline',
  fields: [],
  bodySchema: imageBodySchema,
  createBody: () => ({ assetKey: null, width: 0, height: 0 }),
  // The title and the fields are an image's only text.
  getSearchText: () => '',
  getSummary: ({ assetKey, width, height }) =>
    assetKey === null ? {} : { image: { assetKey, width, height } },
  convertToMarkdown: ({ assetKey, width, height }) =>
    assetKey === null ? '' : `${width} × ${height} px`,
  getAssetKeys: ({ assetKey }) => (assetKey === null ? [] : [assetKey]),
};
