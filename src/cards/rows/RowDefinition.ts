import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';
import type { ObjectTypeInfo } from '../../hooks/useObjectTypes';
import type { FieldValue } from '../../models/fields';
import type { DataObject, ObjectHeader } from '../../models/records';

export interface SummaryContext {
  t: TFunction;
  type: ObjectTypeInfo;
  formatFieldValue: (value: FieldValue) => string;
}

export interface Completion {
  isDone(object: ObjectHeader): boolean;
  setDone(object: DataObject, isDone: boolean): DataObject;
}

/** How the objects of one type appear in a list row. */
export interface RowDefinition {
  /** Returns an empty string when there is nothing to show. */
  formatSummary(object: ObjectHeader, context: SummaryContext): string;
  /** Puts the summary last, so that truncation does not hide the other details. */
  hasLongSummary?: boolean;
  /** Many objects of the type share a title, so a picker adds the summary. */
  hasRepeatedTitles?: boolean;
  /** Returns a calendar day or an instant. */
  getDueDate?(object: ObjectHeader): string | null;
  /** Define this when the user can tick the object off. */
  completion?: Completion;
  /** A button at the end of the row. */
  Control?: ComponentType<{ object: ObjectHeader }>;
}
