import {
  addDays,
  convertToLocalDate,
  countDaysBetween,
  getLocalDay,
  isDateText,
} from '../../models/dates';
import { mapScalarValues } from '../../models/fields';
import { getBodyDefinition } from '../../models/objectTypes';
import type { DateMapper } from '../../models/objectTypes/ObjectTypeDefinition';
import type { BaseRecord } from '../../models/records';
import type { TemplateObject, TemplatePayload } from '../../models/templates';

/** A template has no time zone: the UTC time of day of an instant stands for the local one. */
function shiftDate(dateText: string, dayCount: number): string {
  const [day, time] = dateText.replace('Z', '').split('T');
  const shiftedDay = addDays(day, dayCount);
  return time === undefined
    ? shiftedDay
    : convertToLocalDate(`${shiftedDay}T${time}`).toISOString();
}

function remapObjectDates(
  object: TemplateObject,
  mapDate: DateMapper,
): TemplateObject {
  const definition = getBodyDefinition(object.typeId);
  const fieldEntries = Object.entries(object.fields).map(
    ([key, value]) =>
      [
        key,
        mapScalarValues(value, element =>
          typeof element === 'string' && isDateText(element)
            ? mapDate(element)
            : element,
        ),
      ] as const,
  );
  return {
    ...object,
    fields: Object.fromEntries(fieldEntries),
    body: definition.remapDates?.(object.body, mapDate) ?? object.body,
  };
}

/** The times are 1 ms apart and end at `currentTime`, so that sorting by creation retains the order. */
function stampRecords<Model extends BaseRecord>(
  records: readonly Model[],
  currentTime: number,
): Model[] {
  return records.map((record, index) => ({
    ...record,
    createdAt: currentTime - (records.length - 1 - index),
    updatedAt: currentTime,
  }));
}

/** Moves every date by the days from the payload's creation, in UTC, to the local day of `currentTime`. */
export function shiftDates(
  payload: TemplatePayload,
  currentTime: number,
): TemplatePayload {
  const [referenceDay] = new Date(payload.universe.createdAt)
    .toISOString()
    .split('T');
  const dayCount = countDaysBetween(referenceDay, getLocalDay(currentTime));
  const objects = payload.objects.map(object =>
    remapObjectDates(object, dateText => shiftDate(dateText, dayCount)),
  );
  return {
    ...payload,
    objectTypes: stampRecords(payload.objectTypes, currentTime),
    objects: stampRecords(objects, currentTime),
    links: stampRecords(payload.links, currentTime),
    automations: stampRecords(payload.automations, currentTime),
    savedQueries: stampRecords(payload.savedQueries, currentTime),
  };
}
