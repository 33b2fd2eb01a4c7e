import { indexById } from '../../models/arrays';
import { getBodyDefinition } from '../../models/objectTypes';
import type { TableBody } from '../../models/objectTypes/table';
import type { ObjectHeader } from '../../models/records';
import type { Template } from '../../models/templates';
import { selectEvents } from '../calendar/CalendarService';
import type { Services } from '../createServices';
import { readRows } from '../tables/readTable';

/** The reads that object cards and trigger descriptions make. */
export interface CardReaders {
  assetService: Pick<Services['assetService'], 'getAssetUri'>;
  calendarService: Pick<Services['calendarService'], 'listEvents'>;
  customTypeService: Pick<Services['customTypeService'], 'listAllTypes'>;
  objectListService: Pick<
    Services['objectListService'],
    'listItemsByIds' | 'listObjectsByIds'
  >;
  objectService: Pick<
    Services['objectService'],
    'findObject' | 'listLiveHeaders'
  >;
  tableService: Pick<Services['tableService'], 'readTable'>;
}

/** Answers from the template in memory, so that a preview stores nothing. */
export function createTemplateReaders(
  { payload, images }: Template,
  today: string,
): CardReaders {
  const objectsById = indexById(payload.objects);
  const headers = payload.objects.map(({ body, ...attributes }) => ({
    ...attributes,
    summary: getBodyDefinition(attributes.typeId).getSummary(body),
  }));
  const headersById = indexById(headers);

  function listHeaders(objectIds: readonly string[]): ObjectHeader[] {
    return objectIds.flatMap(id => headersById.get(id) ?? []);
  }

  return {
    assetService: {
      getAssetUri: async assetKey =>
        `data:image/png;base64,${images[assetKey]}`,
    },
    calendarService: {
      listEvents: async filter =>
        selectEvents(
          headers
            .filter(({ containerId }) => containerId === filter.calendarId)
            .map(header => ({
              ...header,
              sourceTitle: null,
              linkedObject: null,
            })),
          filter,
        ),
    },
    customTypeService: { listAllTypes: async () => payload.objectTypes },
    objectListService: {
      // Cards show no link counts.
      listItemsByIds: async objectIds =>
        listHeaders(objectIds).map(header => ({ ...header, linkCount: 0 })),
      listObjectsByIds: async objectIds =>
        objectIds.flatMap(id => objectsById.get(id) ?? []),
    },
    objectService: {
      findObject: async objectId => objectsById.get(objectId) ?? null,
      listLiveHeaders: async objectIds => listHeaders(objectIds),
    },
    tableService: {
      readTable: async (tableId, rowLimit) => {
        const { columns, rowIds } = objectsById.get(tableId)?.body as TableBody;
        const rows = readRows(
          columns,
          listHeaders(rowIds.slice(0, rowLimit)),
          today,
        );
        return { columns, rows, rowCount: rowIds.length };
      },
    },
  };
}
