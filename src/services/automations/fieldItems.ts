import {
  createObjectItem,
  type ObjectIdentity,
  type StepValue,
  type ValueItem,
} from '../../models/automations/values';
import { isDateText } from '../../models/dates';
import {
  isImageValue,
  listScalarValues,
  type FieldKind,
  type FieldValue,
} from '../../models/fields';

/** Omits links to objects that `liveObjectsById` lacks. A string is a date only when `kind` is `date`. */
export function convertToItems(
  value: FieldValue,
  kind: FieldKind,
  liveObjectsById: ReadonlyMap<string, ObjectIdentity>,
): StepValue {
  return listScalarValues(value).flatMap((element): ValueItem | [] => {
    if (typeof element === 'string') {
      return kind === 'date' && isDateText(element)
        ? { kind: 'date', date: element }
        : { kind: 'text', text: element };
    }
    if (typeof element === 'number') {
      return { kind: 'number', number: element };
    }
    if (typeof element === 'boolean') {
      return { kind: 'bool', isTrue: element };
    }
    if (isImageValue(element)) {
      return { kind: 'image', assetKey: element.assetKey };
    }
    const object = liveObjectsById.get(element.objectId);
    return object ? createObjectItem(object) : [];
  });
}
