import { createTextValue } from '../../../models/automations/values';
import type { BoardBody } from '../../../models/objectTypes/board';
import type { ChecklistBody } from '../../../models/objectTypes/checklist';
import type { GridBody } from '../../../models/objectTypes/grid';
import type { ListBody } from '../../../models/objectTypes/list';
import { placeCards, removeCards } from '../../boards/boardCards';
import { appendItems, parseItems } from '../../checklists/checklistItems';
import { appendMemberIds, removeMemberIds } from '../../containers/memberIds';
import { getLiveHeaders, updateBodies, updateObjects } from '../liveObjects';
import type { StepDefinition } from '../StepDefinition';
import { defineRemovalStep } from './defineRemovalStep';
import {
  describeTypes,
  OBJECTS_INPUT,
  OBJECTS_OUTPUT,
  TEXT_INPUT,
} from './descriptors';

function removeGridObjects(
  body: GridBody,
  objectIds: readonly string[],
): GridBody {
  const removedIds = new Set(objectIds);
  return {
    ...body,
    cells: body.cells.filter(
      cell => cell.kind !== 'object' || !removedIds.has(cell.ref),
    ),
  };
}

const addToList: StepDefinition = {
  kind: 'addToList',
  category: 'collections',
  ...describeTypes('list'),
  parameters: [
    OBJECTS_INPUT,
    { key: 'list', kind: 'objects', typeIds: ['list'], prefix: 'to' },
  ],
  ...OBJECTS_OUTPUT,
  async runStep({ args, runWrite }) {
    const objectIds = args.listObjectIds('objects');
    const addedTo = await runWrite(transaction =>
      updateObjects<ListBody>(transaction, args.listObjectIds('list'), list => {
        const addedIds = removeMemberIds(objectIds, [list.id]);
        const itemIds = appendMemberIds(list.body.itemIds, addedIds);
        return { ...list, body: { itemIds } };
      }),
    );
    return { value: args.listObjects('objects'), addedTo };
  },
};

const addToBoard: StepDefinition = {
  kind: 'addToBoard',
  category: 'collections',
  ...describeTypes('board'),
  parameters: [
    OBJECTS_INPUT,
    {
      key: 'board',
      kind: 'objects',
      typeIds: ['board'],
      isFixed: true,
      prefix: 'to',
    },
    { key: 'column', kind: 'column', ownerKey: 'board', prefix: 'in' },
  ],
  ...OBJECTS_OUTPUT,
  async runStep({ args, runWrite }) {
    const [board] = args.listObjects('board');
    const objectIds = args.listObjectIds('objects');
    if (objectIds.length === 0) {
      return { value: [] };
    }
    await runWrite(async transaction => {
      await getLiveHeaders(transaction.sql, objectIds);
      await placeCards(
        transaction,
        await transaction.getLiveObject<BoardBody>(board.id),
        { kind: 'existing', objectIds },
        { columnId: args.getOption('column') },
      );
    });
    return { value: args.listObjects('objects'), addedTo: [board] };
  },
};

const addChecklistItem: StepDefinition = {
  kind: 'addChecklistItem',
  category: 'collections',
  ...describeTypes('checklist'),
  parameters: [
    TEXT_INPUT,
    { key: 'checklist', kind: 'objects', typeIds: ['checklist'], prefix: 'to' },
  ],
  output: 'text',
  async runStep(context) {
    const items = parseItems(context.args.getText('text'));
    const addedTo = await updateBodies<ChecklistBody>(
      context,
      'checklist',
      (body, transaction) =>
        appendItems(
          body,
          items.map(item => ({ ...item, id: transaction.createId() })),
        ),
    );
    return {
      value: items.flatMap(item => createTextValue(item.text)),
      addedTo,
    };
  },
};

export const COLLECTION_STEPS = [
  addToList,
  addToBoard,
  defineRemovalStep('removeFromBoard', 'collections', 'board', removeCards),
  defineRemovalStep('removeFromGrid', 'collections', 'grid', removeGridObjects),
  addChecklistItem,
];
