// The rules of docs/query-language.md over plain arrays. It imports nothing from src/.

const KIND_RANKS = {
  number: 0,
  day: 1,
  instant: 1,
  text: 2,
  title: 2,
  image: 3,
};

function foldText(text) {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

function compareValues(left, right) {
  return Number(left > right) - Number(left < right);
}

function describeValue(value) {
  const text = foldText(String(value));
  if (/^-?[\d.]+$/.test(text)) {
    return { kind: 'number', text, order: Number(text) };
  }
  if (/^\d{4}-\d\d-\d\d$/.test(text)) {
    return {
      kind: 'day',
      text,
      day: text,
      order: Date.parse(`${text}T00:00`) - 0.5,
    };
  }
  if (/^\d{4}-.*z$/.test(text)) {
    const date = new Date(value);
    return {
      kind: 'instant',
      text,
      day: date.toLocaleDateString('sv'),
      order: date.getTime(),
    };
  }
  return { kind: 'text', text, order: 0 };
}

function describeTitle(title) {
  return { kind: 'title', text: foldText(title), order: 0 };
}

function listLiveTitles(data, objectIds) {
  return data.objects
    .filter(
      object => object.deletedAt === null && objectIds.includes(object.id),
    )
    .map(object => describeTitle(object.title))
    .sort((left, right) => compareValues(left.text, right.text));
}

function listEdges({ objects, links }) {
  const fieldEdges = objects.flatMap(object =>
    Object.values(object.fields)
      .flat()
      .filter(value => value?.objectId && value.objectId !== object.id)
      .map(value => ({ fromId: object.id, toId: value.objectId })),
  );
  return [...fieldEdges, ...links.filter(link => link.deletedAt === null)];
}

function findCustomType(data, object) {
  return data.customTypes.find(type => type.id === object.typeId);
}

function getTypeName(data, object) {
  return foldText(findCustomType(data, object)?.name ?? object.typeId);
}

function listUserValues(data, object, label) {
  const definition = findCustomType(data, object)?.fields.find(
    field => field.label === label,
  );
  const elements = [object.fields[definition?.key ?? label] ?? []].flat();
  return elements
    .filter(element => element !== '')
    .flatMap(element => {
      if (element.objectId) {
        return listLiveTitles(data, [element.objectId]);
      }
      return element.assetKey
        ? { kind: 'image', text: '', order: 0 }
        : describeValue(element);
    });
}

function listValues(data, object, field) {
  switch (field) {
    case 'title':
      return object.title === '' ? [] : [describeTitle(object.title)];
    case 'type':
      return [describeTitle(getTypeName(data, object))];
    case 'createdAt':
    case 'updatedAt':
      return [describeValue(new Date(object[field]).toISOString())];
    case 'table':
      return listLiveTitles(data, [object.containerId]);
    case 'linksTo':
      return listLiveTitles(
        data,
        data.edges
          .filter(edge => edge.fromId === object.id)
          .map(edge => edge.toId),
      );
    case 'linkedFrom':
      return listLiveTitles(
        data,
        data.edges
          .filter(edge => edge.toId === object.id)
          .map(edge => edge.fromId),
      );
    default:
      return listUserValues(data, object, field);
  }
}

/** Returns NaN when the two have no order. */
function compareWithLiteral(value, literal) {
  if (value.kind === literal.kind && value.kind !== 'text') {
    return compareValues(value.order, literal.order);
  }
  if (value.day && literal.day) {
    return compareValues(value.day, literal.day);
  }
  const isTextual =
    value.kind === 'title' ||
    (literal.kind === 'text' && ['text', 'number'].includes(value.kind));
  return isTextual ? compareValues(value.text, literal.text) : NaN;
}

function isValueMatch(value, operator, literal) {
  const order = compareWithLiteral(value, literal);
  const isDateComparison =
    value.kind === 'instant' || (value.day && literal.day);
  return {
    '=': value.day ? order === 0 : value.text === literal.text,
    '<': order < 0,
    '>': order > 0,
    '<=': order <= 0,
    '>=': order >= 0,
    CONTAINS: isDateComparison
      ? order === 0
      : value.text.includes(literal.text),
  }[operator];
}

function isMatch(data, object, { field, operator, literal, operands }) {
  switch (operator) {
    case 'AND':
      return operands.every(operand => isMatch(data, object, operand));
    case 'OR':
      return operands.some(operand => isMatch(data, object, operand));
    case '!=':
      return !isMatch(data, object, { field, operator: '=', literal });
  }
  const values = listValues(data, object, field);
  if (literal === '') {
    return operator === '='
      ? values.length === 0
      : values.length > 0 && !operator.startsWith('<');
  }
  return values.some(value =>
    isValueMatch(value, operator, describeValue(literal)),
  );
}

function compareSortValues(left, right, direction) {
  const order =
    KIND_RANKS[left.value.kind] - KIND_RANKS[right.value.kind] ||
    left.value.order - right.value.order ||
    compareValues(left.value.text, right.value.text) ||
    left.index - right.index;
  return direction === 'DESC' ? -order : order;
}

/** Returns the ids of the matches, in order. */
export function evaluateQuery(storedData, query) {
  const data = { ...storedData, edges: listEdges(storedData) };
  const rows = data.objects
    .filter(object => object.deletedAt === null)
    .filter(object => [null, object.universeId].includes(query.universeId))
    .filter(object => ['*', getTypeName(data, object)].includes(query.type))
    .filter(
      object =>
        query.condition === null || isMatch(data, object, query.condition),
    )
    .map((object, index) => ({
      object,
      index,
      value: listValues(data, object, query.sortField)[0],
    }));
  const filledRows = rows
    .filter(row => row.value)
    .sort((left, right) => compareSortValues(left, right, query.direction));
  const emptyRows = rows
    .filter(row => !row.value)
    .sort((left, right) =>
      compareValues(foldText(left.object.title), foldText(right.object.title)),
    );
  return [...filledRows, ...emptyRows]
    .slice(0, query.limit ?? Infinity)
    .map(row => row.object.id);
}
