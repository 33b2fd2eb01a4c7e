import { useObjectTypes } from '../../../hooks/useObjectTypes';
import type { EditorProps } from '../../EditorProps';
import type { FieldsBinding } from './useFieldsCardViewModel';

/** Connects `FieldsCard` or `FieldsSheet` to the object that is being edited. */
export function useFieldsBinding<Body>({
  object,
  session,
}: EditorProps<Body>): FieldsBinding {
  return {
    definitions: useObjectTypes().getType(object.typeId).fields,
    values: object.fields,
    onChange: (fields, options) =>
      session.updateObject(draft => ({ ...draft, fields }), options),
  };
}
