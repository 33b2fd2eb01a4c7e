import type {
  FieldDefinition,
  FieldValue,
  FieldValues,
} from '../../src/models/fields';
import { listInlineLinks } from '../../src/models/inlineLinks';
import type { MarkdownBody } from '../../src/models/objectTypes/markdownBody';
import {
  buildColumn,
  TITLE_COLUMN_ID,
  type ColumnInput,
} from '../../src/models/objectTypes/table';
import type { TaskStatus } from '../../src/models/objectTypes/task';
import { getDay, getFieldKey, getId, getInstant } from './references';
import type { ObjectInput, TypeInput } from './TemplateDefinition';

type ValuesByLabel = Record<string, FieldValue>;
type FieldInput = Pick<FieldDefinition, 'label' | 'kind'> & {
  options?: string[];
};
type SessionInput = [
  dayOffset: number,
  startTime: string,
  endTime: string,
  text: string,
];

/** For a column of money that has a total. */
export const AMOUNT_COLUMN = {
  kind: 'number',
  width: 84,
  total: 'sum',
  format: { style: 'currency' },
} as const;

function buildFieldValues(
  ownerName: string,
  values: ValuesByLabel,
): FieldValues {
  return Object.fromEntries(
    Object.entries(values).map(([label, value]) => [
      getFieldKey(ownerName, label),
      value,
    ]),
  );
}

export function pinObject(object: ObjectInput): ObjectInput {
  return { ...object, isPinned: true };
}

export function buildCustomType(
  type: Omit<TypeInput, 'id' | 'fields'>,
  fields: FieldInput[],
): TypeInput {
  return {
    ...type,
    id: getId(`type.${type.name}`),
    fields: fields.map(field => ({
      key: getFieldKey(type.name, field.label),
      options: [],
      ...field,
    })),
  };
}

export function buildCustomObject(
  type: TypeInput,
  title: string,
  values: ValuesByLabel,
  text: string,
): ObjectInput {
  return {
    typeId: type.id,
    title,
    fields: buildFieldValues(type.name, values),
    body: { text },
  };
}

/** Binds each `[[Title]]` to the object of that title. */
export function buildNote(
  title: string,
  lines: string[],
  typeId: 'note' | 'markdown' = 'note',
): ObjectInput {
  const text = lines.join('\n');
  const targets = new Set(listInlineLinks(text).map(link => link.target));
  const links = [...targets].map(target => ({
    target,
    objectId: getId(target),
  }));
  const body: MarkdownBody = { text, links, images: [] };
  return { typeId, title, body };
}

export function buildTask(
  title: string,
  status: TaskStatus,
  dueDayOffset: number,
  text: string,
): ObjectInput {
  return {
    typeId: 'task',
    title,
    fields: { status, due: getDay(dueDayOffset) },
    body: { text },
  };
}

export function buildChecklist(title: string, texts: string[]): ObjectInput {
  const items = texts.map((text, order) => ({
    id: `item-${order}`,
    text,
    done: false,
    order,
  }));
  return { typeId: 'checklist', title, body: { items } };
}

export function buildKeyValueList(
  title: string,
  valuesByKey: Record<string, string>,
): ObjectInput {
  const pairs = Object.entries(valuesByKey).map(([key, value], index) => ({
    id: `pair-${index}`,
    key,
    value,
  }));
  return { typeId: 'keyvalue', title, body: { pairs } };
}

/** `dayOffset` must be negative, because a template can be used just after midnight. */
export function buildTimelog(
  title: string,
  inputs: SessionInput[],
): ObjectInput {
  const sessions = inputs.map(
    ([dayOffset, startTime, endTime, text], index) => ({
      id: `session-${index}`,
      start: Date.parse(getInstant(dayOffset, startTime)),
      end: Date.parse(getInstant(dayOffset, endTime)),
      text,
    }),
  );
  return { typeId: 'timelog', title, body: { sessions } };
}

export function buildTimeline(
  title: string,
  inputs: { date: string; title?: string; text?: string; objectId?: string }[],
): ObjectInput {
  const entries = inputs.map((input, index) => ({
    id: `entry-${index}`,
    title: '',
    text: '',
    objectId: null,
    ...input,
  }));
  return { typeId: 'timeline', title, body: { entries, order: 'newest' } };
}

/** Returns the pinned table, then its rows. The first column holds the keys of `rowsByTitle`. */
export function buildPinnedTable(
  title: string,
  columnInputs: ColumnInput[],
  rowsByTitle: Record<string, ValuesByLabel>,
): ObjectInput[] {
  const columns = columnInputs.map((input, index) =>
    buildColumn(
      index === 0 ? TITLE_COLUMN_ID : getFieldKey(title, input.label),
      input,
    ),
  );
  const rows = Object.entries(rowsByTitle).map(([rowTitle, values]) => ({
    typeId: 'record',
    title: rowTitle,
    containerId: getId(title),
    fields: buildFieldValues(title, values),
  }));
  const rowIds = rows.map(row => getId(row.title));
  return [
    pinObject({ typeId: 'table', title, body: { columns, rowIds } }),
    ...rows,
  ];
}
