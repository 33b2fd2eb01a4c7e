import { useState } from 'react';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { setFieldValue, type FieldValue } from '../../../models/fields';
import type { EditActions } from '../../../services/editing/EditActions';
import { getInputKind } from '../../shared/fields/inputs/getInputKind';
import type { CardField } from './gridSlots';

export interface FieldEditing {
  /** The field that has the keyboard, and its neighbours among the keyboard fields. */
  activeField: CardField | undefined;
  previousField: CardField | undefined;
  nextField: CardField | undefined;
  setActiveField: (field: CardField | undefined) => void;
  saveValue: (field: CardField, value: FieldValue, isTyping?: boolean) => void;
}

export function isKeyboardField({
  definition,
  value,
  tableCell,
}: CardField): boolean {
  const kind =
    Array.isArray(value) || tableCell?.column.kind === 'formula'
      ? null
      : getInputKind(definition.kind, value);
  return kind === 'text' || kind === 'number';
}

/** Edits the fields of member objects, as steps of the grid's undo history. */
export function useFieldEditing(
  session: Pick<EditActions, 'runTransaction'>,
  fields: readonly CardField[],
): FieldEditing {
  const runAction = useActionRunner();
  const [activeId, setActiveId] = useState<string>();
  // The kind of an extra field follows its value, so it can change during typing.
  const keyboardFields = fields.filter(
    field => field.id === activeId || isKeyboardField(field),
  );
  const index = keyboardFields.findIndex(({ id }) => id === activeId);

  function saveValue(
    field: CardField,
    value: FieldValue,
    isTyping = false,
  ): void {
    runAction(() =>
      session.runTransaction(
        async transaction => {
          const object = await transaction.getLiveObject(field.object.id);
          const values = setFieldValue(
            object.fields,
            field.definition.key,
            value,
          );
          await transaction.saveObjects([{ ...object, fields: values }]);
        },
        { coalesceKey: isTyping ? field.id : undefined },
      ),
    );
  }

  return {
    activeField: keyboardFields[index],
    previousField: keyboardFields[index - 1],
    nextField: keyboardFields[index + 1],
    setActiveField: field => setActiveId(field?.id),
    saveValue,
  };
}
