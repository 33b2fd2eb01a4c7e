import { upsertById } from '../../models/arrays';
import { UserFacingError } from '../../models/errors';
import type { Frame, Point, Size } from '../../models/geometry';
import { isJsonEqual } from '../../models/json';
import {
  listLayoutMemberIds,
  type LayoutBody,
  type TextItem,
} from '../../models/objectTypes/layout';
import { findFreeFrame, LAYOUT_GRID_SIZE } from './placement';

export const MIN_ITEM_SIZE: Size = { w: 80, h: 40 };
const CARD_SIZE: Size = { w: 172, h: 172 };
const TEXT_WIDTH = 220;
/** The sum of the padding on two opposite sides. */
const TEXT_PADDING = 16;

/** Character widths are above the average, to allow for word wrapping. */
const TEXT_METRICS: Record<
  TextItem['style'],
  { characterWidth: number; lineHeight: number }
> = {
  heading: { characterWidth: 14, lineHeight: 28 },
  body: { characterWidth: 10, lineHeight: 22 },
  sticky: { characterWidth: 9, lineHeight: 20 },
};

/** Chinese, Japanese and Korean characters, which are twice as wide. */
const WIDE_CHARACTER_PATTERN = /[\u2e80-\ud7af]/g;

export type TextContent = Pick<TextItem, 'id' | 'text' | 'style'>;

/** Adds a card near `center` for each object that has none. No new card covers an item. */
export function addCards(
  body: LayoutBody,
  objectIds: readonly string[],
  center: Point,
  createId: () => string,
): LayoutBody {
  const memberIds = new Set(listLayoutMemberIds(body.items));
  const items = [...body.items];
  for (const objId of new Set(objectIds)) {
    if (!memberIds.has(objId)) {
      const frame = findFreeFrame(items, CARD_SIZE, center);
      items.push({ id: createId(), kind: 'object', objId, ...frame });
    }
  }
  return { items };
}

function estimateTextHeight(
  { text, style }: TextContent,
  width: number,
): number {
  const { characterWidth, lineHeight } = TEXT_METRICS[style];
  const lineLength = Math.max(1, (width - TEXT_PADDING) / characterWidth);
  const lineCount = text
    .replace(WIDE_CHARACTER_PATTERN, '$&$&')
    .split('\n')
    .reduce(
      (count, line) => count + Math.max(1, Math.ceil(line.length / lineLength)),
      0,
    );
  return (
    Math.ceil((lineCount * lineHeight + TEXT_PADDING) / LAYOUT_GRID_SIZE) *
    LAYOUT_GRID_SIZE
  );
}

/** Adds a text item near `center`, or updates it in position. Its frame grows to fit the text. */
export function saveText(
  body: LayoutBody,
  { id, text, style }: TextContent,
  center: Point,
): LayoutBody {
  const content = { id, text: text.trim(), style };
  if (content.text === '') {
    throw new UserFacingError(
      `Text item is empty: itemId=${id}`,
      'layout.textRequired',
    );
  }
  const existingItem = body.items.find(item => item.id === id);
  const w = existingItem?.w ?? TEXT_WIDTH;
  const h = Math.max(existingItem?.h ?? 0, estimateTextHeight(content, w));
  const { x, y } = existingItem ?? findFreeFrame(body.items, { w, h }, center);
  return {
    items: upsertById(body.items, { ...content, kind: 'text', x, y, w, h }),
  };
}

export function setItemFrame(
  body: LayoutBody,
  itemId: string,
  frame: Frame,
): LayoutBody {
  const items = body.items.map(item =>
    item.id === itemId ? { ...item, ...frame } : item,
  );
  return isJsonEqual(items, body.items) ? body : { items };
}

/** The object of a removed card is not deleted. */
export function removeItem(body: LayoutBody, itemId: string): LayoutBody {
  return { items: body.items.filter(item => item.id !== itemId) };
}
