import type { RandomSource } from '../../../../bench/dataset/RandomSource';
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

function createCondition(
  random: RandomSource,
  fields: string[],
  depth: number,
) {
  if (depth === 0 || random.generateInteger(0, 1) === 0) {
    const field = random.pickElement(fields);
    const literal = random.pickElement(
      LITERALS_BY_FIELD[field] ?? ANY_LITERALS,
    );
    return { field, operator: random.pickElement(OPERATORS), literal };
  }
  const operands = Array.from({ length: random.generateInteger(2, 3) }, () =>
    createCondition(random, fields, depth - 1),
  );
  return { operator: random.pickElement(['AND', 'OR']), operands };
}

export function createRandomQuery(random: RandomSource, universeIds: string[]) {
  const type = random.pickElement(['*', '*', 'record', 'film']);
  const customFields = type === 'record' ? [] : ['Score', 'Lead actor'];
  const fields = [...Object.keys(LITERALS_BY_FIELD), ...customFields];
  const sortField = random.pickElement(
    random.pickElement([fields, ['size', 'due', 'tags']]),
  );
  const filterFields = [
    sortField,
    random.pickElement(fields),
    random.pickElement(fields),
  ];
  return {
    universeId: random.pickElement([null, ...universeIds]),
    type,
    condition:
      random.generateInteger(0, 9) === 0
        ? null
        : createCondition(random, filterFields, 2),
    sortField,
    direction: random.pickElement(['ASC', 'DESC']),
    limit: random.pickElement([null, null, random.generateInteger(0, 29)]),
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
