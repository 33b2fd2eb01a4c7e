import fc from 'fast-check';
import { createObjectsParameter } from '../../../src/models/automations/parameters';
import { FIELD_KINDS } from '../../../src/models/fields';
import { createLinkId } from '../../../src/models/links';
import { BUILT_IN_TYPE_IDS } from '../../../src/models/objectTypes';
import {
  SHAPE_FILLS,
  SHAPE_KINDS,
} from '../../../src/models/objectTypes/diagram';
import { INK_COLORS, INK_TOOLS } from '../../../src/models/objectTypes/drawing';
import { TYPE_COLORS } from '../../../src/models/records';
import { encodePoints } from '../../../src/services/drawings/polylines';
import { PNG_BYTES } from '../../support/sampleImage';

const {
  array,
  boolean,
  constant,
  constantFrom,
  integer,
  oneof,
  option,
  record,
} = fc;

function createId(index) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

const CUSTOM_TYPE_IDS = [createId(100), createId(101)];
const ASSET_KEYS = [createId(200), createId(201)];
/** A generated universe has one object of each of these types, with the id of its index. */
const TYPE_IDS = [...BUILT_IN_TYPE_IDS, ...CUSTOM_TYPE_IDS];
const OBJECT_IDS = TYPE_IDS.map((_typeId, index) => createId(index));
const CONTAINER_IDS = {
  record: createId(TYPE_IDS.indexOf('table')),
  event: createId(TYPE_IDS.indexOf('calendar')),
};

const text = array(
  oneof(fc.fullUnicode(), constantFrom(...'"\\,[]{}:\n\r a\uFEFF')),
  { maxLength: 12 },
).map(characters => characters.join(''));
const number = fc.double({ noNaN: true, noDefaultInfinity: true });
const size = integer({ min: 1, max: 900 });
const time = integer({ min: 0, max: 4e12 });
const instant = time.map(value => new Date(value).toISOString());
const objectId = constantFrom(...OBJECT_IDS);
const objectIds = fc.shuffledSubarray(OBJECT_IDS, { maxLength: 4 });
const assetKey = constantFrom(...ASSET_KEYS);
const scalar = oneof(
  text,
  number,
  boolean(),
  instant,
  record({ objectId }),
  record({ assetKey }),
);
const fields = fc.dictionary(
  text.map(name => `x${name}`),
  oneof(scalar, array(scalar, { maxLength: 3 }), constant(null)),
  { maxKeys: 4 },
);
const frame = { x: integer(), y: integer(), w: size, h: size };

/** A list of elements whose ids are their indexes. */
function listItems(...shapes) {
  return array(oneof(...shapes.map(shape => record(shape))), {
    maxLength: 4,
  }).map(items => items.map((item, index) => ({ ...item, id: String(index) })));
}

const textBody = record({ text });
const markdownBody = record({
  text,
  links: array(record({ target: text, objectId })),
  images: array(record({ target: text, assetKey })),
});
const gridPosition = { row: fc.nat(2), col: fc.nat(1) };

const BODIES = {
  note: markdownBody,
  markdown: markdownBody,
  checklist: record({
    items: listItems({ text, done: boolean(), order: number }),
  }),
  list: record({ itemIds: objectIds }),
  board: record({ columns: listItems({ name: text, cardIds: objectIds }) }),
  table: record({
    columns: listItems({
      label: text,
      kind: constantFrom(...FIELD_KINDS, 'formula'),
      formula: text,
    }).map(columns => [{ id: 'title', label: 'Name' }, ...columns]),
    rowIds: objectIds,
  }),
  keyvalue: record({ pairs: listItems({ key: text, value: text }) }),
  hierarchy: objectIds.map(ids => ({
    nodes: ids.map(id => ({ id, isCollapsed: false })),
    edges: ids.slice(1).map(toId => ({ fromId: ids[0], toId, kind: 'child' })),
  })),
  calendar: constant({}),
  timeline: record({
    entries: listItems({
      date: instant,
      title: text,
      text,
      objectId: option(objectId),
    }),
    order: constantFrom('newest', 'oldest'),
  }),
  timelog: record({
    sessions: listItems({ start: time, end: time, text }, { start: time }),
  }),
  diagram: record({
    shapes: listItems({
      ...frame,
      kind: constantFrom(...SHAPE_KINDS),
      text,
      style: record({
        fill: constantFrom(...SHAPE_FILLS),
        border: constant('solid'),
        textSize: constant('small'),
      }),
    }),
    edges: listItems({
      fromId: constant('0'),
      toId: constant('1'),
      label: text,
      line: constant('dashed'),
      arrowheads: constant('both'),
    }),
  }),
  layout: record({
    items: listItems(
      { ...frame, kind: constant('object'), objId: objectId },
      { ...frame, kind: constant('text'), text, style: constant('sticky') },
    ),
  }),
  grid: record({
    rowCount: constant(3),
    columnCount: constant(2),
    cells: listItems(
      { ...gridPosition, kind: constant('object'), ref: objectId },
      { ...gridPosition, kind: constant('image'), ref: assetKey },
      { ...gridPosition, kind: constant('header'), text },
    ),
  }),
  drawing: record({
    strokes: listItems({
      tool: constantFrom(...INK_TOOLS),
      color: constantFrom(...INK_COLORS),
      width: size,
      points: array(record({ x: size, y: size }), { minLength: 1 }).map(
        encodePoints,
      ),
    }),
  }),
  image: record({ assetKey: option(assetKey), width: size, height: size }),
  score: record({
    keySignature: integer({ min: -4, max: 4 }),
    timeSignature: constantFrom('3/4', '4/4'),
    notes: listItems({
      clef: constantFrom('treble', 'bass'),
      pitch: constantFrom(...'CDEFGAB'),
      octave: constantFrom(3, 4),
      duration: constantFrom('half', 'quarter'),
      index: fc.nat(3),
    }),
  }),
  map: record({
    pins: listItems({
      lat: fc.nat(80),
      lon: fc.nat(170),
      label: text,
      objectId: option(objectId),
    }),
  }),
};

export const universeArbitrary = record({
  hideUnusedTypes: boolean(),
  customTypes: fc.tuple(
    ...CUSTOM_TYPE_IDS.map((id, index) =>
      record({
        id: constant(id),
        name: text.map(name => `${index}${name}`),
        icon: constant('shape-outline'),
        color: constantFrom(...TYPE_COLORS),
        fields: array(
          record({
            key: text.map(key => `x${key}`),
            label: text,
            kind: constantFrom(...FIELD_KINDS),
            options: array(text),
          }),
        ),
      }),
    ),
  ),
  objects: fc.tuple(
    ...TYPE_IDS.map((typeId, index) =>
      record({
        id: constant(OBJECT_IDS[index]),
        typeId: constant(typeId),
        containerId: constantFrom(CONTAINER_IDS[typeId] ?? null, null),
        createdAt: time,
        title: text,
        isPinned: boolean(),
        fields,
        body: BODIES[typeId] ?? textBody,
      }),
    ),
  ),
  // The ends are in ascending order, so dependencies form no cycle.
  links: fc.uniqueArray(
    record({
      ends: fc.subarray(OBJECT_IDS, { minLength: 2, maxLength: 2 }),
      kind: constantFrom('reference', 'child', 'depends-on', 'cites "A"'),
    }),
    { selector: link => JSON.stringify(link) },
  ),
  automation: record({
    name: text.map(name => `A${name}`),
    trigger: record({ kind: constant('objectButton'), objectId }),
    steps: listItems({
      kind: constant('countItems'),
      category: constant('logic'),
      params: record({ objects: objectIds.map(createObjectsParameter) }),
    }),
    snoozeUntil: option(time),
  }),
  savedQuery: record({
    name: text,
    text: constant(`SELECT "${CUSTOM_TYPE_IDS[0]}"`),
    scope: constantFrom('universe', 'all'),
  }),
  imageSuffix: fc.uint8Array(),
});

/** Stores a value of `universeArbitrary` in the context's universe. */
export async function storeUniverse(
  { assetService, dataStore, universe },
  content,
) {
  for (const key of ASSET_KEYS) {
    await assetService.storeDownloadedAsset(
      key,
      Uint8Array.from([...PNG_BYTES, ...content.imageSuffix]),
    );
  }
  await dataStore.runWrite(async transaction => {
    function completeRecord(attributes) {
      return {
        ...transaction.createBaseRecord(),
        universeId: universe.id,
        ...attributes,
      };
    }
    await transaction.saveUniverses([
      { ...universe, hideUnusedTypes: content.hideUnusedTypes },
    ]);
    await transaction.saveCustomTypes(content.customTypes.map(completeRecord));
    await transaction.saveObjects(content.objects.map(completeRecord));
    await transaction.saveLinks(
      content.links.map(({ ends: [fromId, toId], kind }) =>
        completeRecord({
          id: createLinkId(fromId, toId, kind),
          fromId,
          toId,
          kind,
        }),
      ),
    );
    await transaction.saveAutomations([completeRecord(content.automation)]);
    await transaction.saveSavedQueries([completeRecord(content.savedQuery)]);
  });
}
