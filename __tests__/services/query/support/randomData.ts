import type { RandomSource } from '../../../../bench/dataset/RandomSource';
import { buildObject } from '../../../../src/services/objects/recordFactory';
import { START_TIME } from '../../../support/createTestContext';
import { createQueryTestContext, defineField } from './createQueryTestContext';

const OBJECT_COUNT = 240;
const LINK_COUNT = 60;

export const TEXTS = [
  'Hélène',
  'helene',
  'Apple',
  'apple pie',
  'Москва',
  '50%',
  'a_b',
  "it's",
  'tbc',
  'True',
  'zebra',
  '',
];
export const NUMBERS = [-10, -2.5, 0, 1, 2, 10, 0.1 + 0.2, 420, 1982];
export const DECIMAL_TEXTS = ['00420', '420', '10', '2.50'];
export const DAYS = ['2027-03-05', '2027-03-13', '2027-03-14', '2027-03-15'];

// Around the midnights of the day on which Denver's clocks go forward.
export const INSTANTS = [
  '2027-03-06T04:30:00.000Z',
  '2027-03-13T18:30:00.000Z',
  '2027-03-14T06:59:59.999Z',
  '2027-03-14T07:00:00.000Z',
  '2027-03-15T05:59:59.999Z',
  '2027-03-15T06:00:00.000Z',
];

function createFields(random: RandomSource, objectIds: string[]) {
  function createScalar() {
    return random.pickElement([
      random.pickElement(TEXTS),
      random.pickElement([...NUMBERS, ...DECIMAL_TEXTS]),
      random.pickElement([...DAYS, ...INSTANTS]),
      random.pickElement([true, false, { assetKey: 'cover' }]),
      { objectId: random.pickElement(objectIds.slice(0, 20)) },
    ]);
  }

  const fields = {
    size: random.pickElement([...NUMBERS, ...DECIMAL_TEXTS, 'tbc', null]),
    due: random.pickElement([...DAYS, ...INSTANTS, 'tbc', '']),
    tags: random.generateList(3, () =>
      random.pickElement([...TEXTS, ...NUMBERS]),
    ),
    mixed: random.pickElement([
      createScalar(),
      random.generateList(3, createScalar),
    ]),
    first: createScalar(),
    second: random.pickElement(NUMBERS),
  };
  return Object.fromEntries(
    Object.entries(fields).filter(() => random.generateInteger(0, 4) > 0),
  );
}

/** Stores random objects and links in two universes, and returns them in creation order. */
export async function createRandomData(random: RandomSource) {
  const context = await createQueryTestContext();
  const universeIds = [
    context.universe.id,
    (await context.createUniverse('Home')).id,
  ];
  // The two types use the same keys under opposite labels.
  const customTypes = [
    await context.createCustomType(
      'Film',
      [defineField('first', 'Score'), defineField('second', 'Lead actor')],
      universeIds[0],
    ),
    await context.createCustomType(
      'Film',
      [defineField('first', 'Lead actor'), defineField('second', 'Score')],
      universeIds[1],
    ),
  ];

  function pickDeletionTime() {
    return random.generateInteger(0, 7) === 0 ? START_TIME : null;
  }

  const objects = await context.dataStore.runWrite(transaction => {
    const ids = Array.from({ length: OBJECT_COUNT }, () =>
      transaction.createId(),
    );
    return transaction.saveObjects(
      ids.map(id => {
        const { universeId, id: customTypeId } =
          random.pickElement(customTypes);
        return buildObject(
          {
            id,
            createdAt: Date.parse(random.pickElement(INSTANTS)),
            updatedAt: START_TIME,
            deletedAt: pickDeletionTime(),
          },
          {
            universeId,
            typeId: random.pickElement(['record', 'task', customTypeId]),
            containerId: random.pickElement([
              null,
              random.pickElement(ids.slice(0, 20)),
            ]),
            title: random.pickElement([...TEXTS, '420', DAYS[0]]),
            fields: createFields(random, ids),
          },
        );
      }),
    );
  });

  const links = [];
  for (const [index, source] of objects.slice(0, LINK_COUNT).entries()) {
    const target = objects[index + random.generateInteger(1, 20)];
    links.push(
      await context.createLink(source.id, target.id, pickDeletionTime()),
    );
  }
  return { context, data: { universeIds, customTypes, objects, links } };
}
