import type { Random } from './createRandom';
import { DAYS, DECIMAL_TEXTS, INSTANTS, NUMBERS, TEXTS } from './randomData';

const OPERATORS = ['=', '=', '=', '!=', '<', '>', '<=', '>=', 'CONTAINS'];
const DATES = [...DAYS, INSTANTS[3], ''];
const ANY_LITERALS = [
  ...TEXTS,
  ...NUMBERS,
  ...DECIMAL_TEXTS,
  ...DATES,
  'e',
  '%',
  '_',
  true,
  false,
];

const LITERALS_BY_FIELD = {
  size: [...NUMBERS, ...DECIMAL_TEXTS, 'tbc', ''],
  due: [...DATES, 'tbc'],
  tags: ANY_LITERALS,
  mixed: ANY_LITERALS,
  title: ANY_LITERALS,
  type: ['task', 'FILM', 'note'],
  createdAt: DATES,
  updatedAt: DATES,
  linksTo: TEXTS,
  linkedFrom: TEXTS,
  table: TEXTS,
};

function createCondition(random: Random, fields: string[], depth: number) {
  const { pickInteger, pickItem } = random;
  if (depth === 0 || pickInteger(2) === 0) {
    const field = pickItem(fields);
    const literal = pickItem(LITERALS_BY_FIELD[field] ?? ANY_LITERALS);
    return { field, operator: pickItem(OPERATORS), literal };
  }
  const operands = Array.from({ length: 2 + pickInteger(2) }, () =>
    createCondition(random, fields, depth - 1),
  );
  return { operator: pickItem(['AND', 'OR']), operands };
}

export function createRandomQuery(random: Random, universeIds: string[]) {
  const { pickInteger, pickItem } = random;
  const type = pickItem(['*', '*', 'record', 'film']);
  const customFields = type === 'record' ? [] : ['Score', 'Lead actor'];
  const fields = [...Object.keys(LITERALS_BY_FIELD), ...customFields];
  const sortField = pickItem(pickItem([fields, ['size', 'due', 'tags']]));
  const filterFields = [sortField, pickItem(fields), pickItem(fields)];
  return {
    universeId: pickItem([null, ...universeIds]),
    type,
    condition:
      pickInteger(10) === 0 ? null : createCondition(random, filterFields, 2),
    sortField,
    direction: pickItem(['ASC', 'DESC']),
    limit: pickItem([null, null, pickInteger(30)]),
  };
}

/** Writes parentheses only where precedence needs them. */
function formatCondition(
  { field, operator, literal, operands },
  parentOperator = 'OR',
) {
  if (operands === undefined) {
    const value =
      typeof literal === 'string'
        ? `'${literal.replaceAll("'", "''")}'`
        : literal;
    return `${field.includes(' ') ? `"${field}"` : field} ${operator} ${value}`;
  }
  const text = operands
    .map(operand => formatCondition(operand, operator))
    .join(` ${operator} `);
  return operator === 'OR' && parentOperator === 'AND' ? `(${text})` : text;
}

export function formatQuery({ type, condition, sortField, direction, limit }) {
  return [
    `SELECT ${type}`,
    condition === null ? '' : `WHERE ${formatCondition(condition)}`,
    `ORDER BY "${sortField}" ${direction}`,
    limit === null ? '' : `LIMIT ${limit}`,
  ].join(' ');
}
