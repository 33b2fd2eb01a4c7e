import { z } from 'zod';
import { coordinatesSchema, formatDecimalCoordinates } from '../coordinates';
import { createExcerpt } from '../text';
import { formatListItem } from './markdownList';
import { listMemberLines } from './memberLines';
import type { ObjectTypeDefinition, TitlesById } from './ObjectTypeDefinition';

const pinSchema = coordinatesSchema.extend({
  id: z.string(),
  label: z.string(),
  /** A location object, whose title and coordinates replace those of the pin. */
  objectId: z.string().nullable().default(null),
});

const mapBodySchema = z.object({ pins: z.array(pinSchema) });

export type Pin = z.infer<typeof pinSchema>;
export type MapBody = z.infer<typeof mapBodySchema>;

export function listLocationIds(body: MapBody): string[] {
  return [...new Set(body.pins.flatMap(pin => pin.objectId ?? []))];
}

function listLabels(body: MapBody): string[] {
  return body.pins.map(pin => pin.label).filter(Boolean);
}

function convertToMarkdown(body: MapBody, titlesById?: TitlesById): string {
  return body.pins
    .flatMap(pin =>
      pin.objectId === null
        ? formatListItem(
            `${pin.label} (${formatDecimalCoordinates(pin)})`.trim(),
          )
        : listMemberLines([pin.objectId], titlesById),
    )
    .join('\n');
}

export const mapType: ObjectTypeDefinition<MapBody> = {
  group: 'places',
  icon: 'map-outline',
  fields: [],
  isContainer: true,
  bodySchema: mapBodySchema,
  createBody: () => ({ pins: [] }),
  getSearchText: body => listLabels(body).join('\n'),
  getSummary: body => ({ excerpt: createExcerpt(listLabels(body).join(', ')) }),
  convertToMarkdown,
  getReferencedIds: listLocationIds,
  remapIds: (body, mapId) => ({
    pins: body.pins.map(pin => ({
      ...pin,
      objectId: pin.objectId && mapId(pin.objectId),
    })),
  }),
};
