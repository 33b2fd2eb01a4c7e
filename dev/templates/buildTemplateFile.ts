import { fromByteArray } from 'base64-js';
import { createLinkId } from '../../src/models/links';
import { getBodyDefinition } from '../../src/models/objectTypes';
import type { TemplateFile } from '../../src/models/templates';
import {
  UNIVERSE_FORMAT,
  UNIVERSE_FORMAT_VERSION,
} from '../../src/models/universeFile';
import { buildSteps } from '../buildSteps';
import { drawPicture } from '../sampleData/drawPicture';
import { getId, getInstant } from './references';
import type { TemplateDefinition } from './TemplateDefinition';

const CREATED_AT = getInstant(0, '00:00');
const TIMES = { createdAt: CREATED_AT, updatedAt: CREATED_AT };

export function buildTemplateFile({
  objectTypes = [],
  objects,
  links,
  savedQueries,
  automations,
  pictures = {},
  ...summary
}: TemplateDefinition): TemplateFile {
  const universeId = getId(`universe.${summary.id}`);
  const attributes = { universeId, ...TIMES };
  return {
    ...summary,
    payload: {
      format: UNIVERSE_FORMAT,
      formatVersion: UNIVERSE_FORMAT_VERSION,
      universe: {
        id: universeId,
        name: summary.name,
        hideUnusedTypes: true,
        ...TIMES,
      },
      objectTypes: objectTypes.map(type => ({ ...type, ...attributes })),
      objects: objects.map(object => ({
        id: getId(object.title),
        ...object,
        fields: object.fields ?? {},
        body: object.body ?? getBodyDefinition(object.typeId).createBody(),
        ...attributes,
      })),
      links: links.map(([fromTitle, kind, toTitle]) => {
        const fromId = getId(fromTitle);
        const toId = getId(toTitle);
        return {
          id: createLinkId(fromId, toId, kind),
          fromId,
          toId,
          kind,
          ...TIMES,
        };
      }),
      automations: automations.map(automation => ({
        id: getId(`automation.${automation.name}`),
        ...automation,
        steps: buildSteps(automation.steps),
        ...attributes,
      })),
      savedQueries: savedQueries.map(query => ({
        id: getId(`query.${query.name}`),
        ...query,
        scope: 'universe',
        ...attributes,
      })),
    },
    images: Object.fromEntries(
      Object.entries(pictures).map(([assetKey, picture]) => [
        assetKey,
        fromByteArray(drawPicture(picture)),
      ]),
    ),
  };
}
