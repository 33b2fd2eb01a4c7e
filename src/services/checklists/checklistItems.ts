import { moveItem } from '../../models/moveItem';
import {
  listOrderedItems,
  type ChecklistBody,
  type ChecklistItem,
} from '../../models/objectTypes/checklist';

export type ItemContent = Pick<ChecklistItem, 'text' | 'done'>;
export type NewItem = Omit<ChecklistItem, 'order'>;

export interface ItemCursor {
  itemId: string;
  /** The cursor's index in the item's text. */
  index: number;
}

const LINE_BREAK_PATTERN = /\r\n|[\r\n]/;
/** A bullet, a Markdown task box, or both. */
const LIST_MARKER_PATTERN = /^\s*(?:[-*+•]\s+)?(?:\[([ xX])\]\s+)?/;

function buildBody(items: readonly (NewItem | ChecklistItem)[]): ChecklistBody {
  return {
    items: items.map((item, order) =>
      'order' in item && item.order === order ? item : { ...item, order },
    ),
  };
}

export function hasLineBreak(text: string): boolean {
  return LINE_BREAK_PATTERN.test(text);
}

/** Returns one item for each line that is not blank, without its list marker. */
export function parseItems(text: string): ItemContent[] {
  return text
    .split(LINE_BREAK_PATTERN)
    .map(line => ({
      text: line.replace(LIST_MARKER_PATTERN, '').trim(),
      done: LIST_MARKER_PATTERN.exec(line)?.[1]?.toLowerCase() === 'x',
    }))
    .filter(item => item.text !== '');
}

export function appendItems(
  body: ChecklistBody,
  items: readonly NewItem[],
): ChecklistBody {
  return buildBody([...listOrderedItems(body), ...items]);
}

export function updateItem(
  body: ChecklistBody,
  itemId: string,
  update: Partial<ItemContent>,
): ChecklistBody {
  return {
    items: body.items.map(item =>
      item.id === itemId ? { ...item, ...update } : item,
    ),
  };
}

export function replaceItem(
  body: ChecklistBody,
  itemId: string,
  replacements: readonly NewItem[],
): ChecklistBody {
  return buildBody(
    listOrderedItems(body).flatMap(item =>
      item.id === itemId ? replacements : item,
    ),
  );
}

export function removeItem(body: ChecklistBody, itemId: string): ChecklistBody {
  return replaceItem(body, itemId, []);
}

/** Moves an item to the position of another. Ids stay valid while done items are hidden; indexes do not. */
export function reorderItem(
  body: ChecklistBody,
  itemId: string,
  targetItemId: string,
): ChecklistBody {
  const items = listOrderedItems(body);
  const itemIds = items.map(item => item.id);
  return buildBody(
    moveItem(items, itemIds.indexOf(itemId), itemIds.indexOf(targetItemId)),
  );
}

/** Returns the items that replace `item` once Return or a paste has put line breaks in its `text`. */
export function splitItem(
  item: NewItem,
  text: string,
  createId: () => string,
): { items: NewItem[]; cursor: ItemCursor } {
  const lines = text.split(LINE_BREAK_PATTERN);
  // Return can also accept an autocorrection, which changes the text before it.
  const isReturn =
    lines.length === 2 && (lines[1] === '' || lines.join('') === item.text);
  if (isReturn) {
    const [head, tail] = lines;
    const newItem = { id: createId(), text: '', done: false };
    const items =
      head === '' && tail !== ''
        ? [newItem, item]
        : [
            { ...item, text: head },
            { ...newItem, text: tail },
          ];
    return { items, cursor: { itemId: items[1].id, index: 0 } };
  }

  const [first = { text: '', done: false }, ...rest] = parseItems(text);
  const items = [
    { ...item, text: first.text, done: item.done || first.done },
    ...rest.map(content => ({ ...content, id: createId() })),
  ];
  const lastItem = items[items.length - 1];
  return {
    items,
    cursor: { itemId: lastItem.id, index: lastItem.text.length },
  };
}
