import type { MembersById } from '../../../hooks/useMembers';
import type { ObjectTypes } from '../../../hooks/useObjectTypes';
import type { GetRowColumns } from '../../../hooks/useRowColumns';
import {
  getFieldValue,
  listVisibleFields,
  type FieldDefinition,
  type FieldValue,
} from '../../../models/fields';
import {
  findCell,
  listPositionRows,
  type CellOfKind,
  type GridBody,
  type GridPosition,
} from '../../../models/objectTypes/grid';
import {
  convertToField,
  type TableColumn,
} from '../../../models/objectTypes/table';
import type { DataObject } from '../../../models/records';
import type { CellValue } from '../../../services/formulas/values';
import { CellReader } from '../../../services/tables/CellReader';

const DEFAULT_FIELD_COUNT = 2;

export interface CardField {
  /** Unique in the grid. */
  id: string;
  object: DataObject;
  definition: FieldDefinition;
  value: FieldValue;
  /** Set for a cell of a table's row. Its `value` may be computed. */
  tableCell: { column: TableColumn; value: CellValue } | undefined;
}

export interface CardCell extends CellOfKind<'object'> {
  object: DataObject;
  /** All the fields that the card could show. */
  definitions: FieldDefinition[];
  shownFields: CardField[];
}

export type LiveCell = CardCell | CellOfKind<'header' | 'image'>;

/** One position of the grid. The cell of a deleted object counts as empty. */
export interface GridSlot {
  id: string;
  position: GridPosition;
  cell: LiveCell | undefined;
}

export function listSlotRows(
  body: GridBody,
  objectsById: MembersById<DataObject> | undefined,
  getType: ObjectTypes['getType'],
  getRowColumns: GetRowColumns,
  today: string,
): GridSlot[][] {
  function resolveCard(cell: CellOfKind<'object'>): CardCell | undefined {
    const object = objectsById?.get(cell.ref);
    if (!object) {
      return undefined;
    }
    const columns = getRowColumns(object);
    const reader = new CellReader(columns, today);
    const findTableCell = (key: string): CardField['tableCell'] => {
      const column = columns.find(({ id }) => id === key);
      return column && { column, value: reader.readCell(object, key) };
    };
    const definitions = listVisibleFields(
      [
        ...getType(object.typeId).fields,
        ...columns.slice(1).map(convertToField),
      ],
      object.fields,
    );
    const shownFields = definitions
      .filter(
        ({ key }, index) =>
          cell.fieldKeys?.includes(key) ?? index < DEFAULT_FIELD_COUNT,
      )
      .map(definition => ({
        id: `${cell.id}/${definition.key}`,
        object,
        definition,
        value: getFieldValue(object.fields, definition.key),
        tableCell: findTableCell(definition.key),
      }));
    return { ...cell, object, definitions, shownFields };
  }

  return listPositionRows(body).map(positions =>
    positions.map(position => {
      const cell = findCell(body.cells, position);
      return {
        id: `${position.row}:${position.col}`,
        position,
        cell: cell?.kind === 'object' ? resolveCard(cell) : cell,
      };
    }),
  );
}

export function listCards(slots: readonly GridSlot[]): CardCell[] {
  return slots.flatMap(({ cell }) => (cell?.kind === 'object' ? cell : []));
}
