import { i18n } from '../../i18n';
import { createFormatters, type Formatters } from '../../i18n/createFormatters';
import { formatDuration } from '../../i18n/formatDuration';
import type { StepValue, ValueItem } from '../../models/automations/values';
import { isCalendarDay, isDateText } from '../../models/dates';
import { MILLISECONDS_PER_HOUR } from '../../models/durations';
import { UserFacingError } from '../../models/errors';
import {
  inferFieldKind,
  type FieldDefinition,
  type FieldKind,
  type FieldValue,
  type ScalarValue,
} from '../../models/fields';
import { createExcerpt, foldText } from '../../models/text';
import type { Clock } from '../../platform/Clock';
import type { DeviceLocale } from '../../platform/DeviceLocale';
import { convertFieldValue } from '../fields/convertFieldValue';
import {
  getDateOrder,
  parseDateText,
  type DateOrder,
} from '../fields/dateText';
import {
  formatNumberText,
  getNumberSymbols,
  type NumberSymbols,
} from '../fields/numberText';
import { parseFormattedNumber } from '../tables/cellValues';

type FieldFormat = Pick<FieldDefinition, 'kind' | 'options'>;

/** Rounds to two decimals. */
export function convertToHours(durationMs: number): number {
  return Math.round((durationMs / MILLISECONDS_PER_HOUR) * 100) / 100;
}

/** Converts values in the device's locale. A `convert` method throws `UserFacingError` for a value that does not fit. */
export class ValueConverter {
  private readonly formatters: Formatters;
  private readonly numberSymbols: NumberSymbols;
  private readonly dateOrder: DateOrder | null;

  constructor(deviceLocale: DeviceLocale, clock: Clock) {
    this.formatters = createFormatters(deviceLocale, clock);
    this.numberSymbols = getNumberSymbols(deviceLocale.getLanguageTag());
    this.dateOrder = getDateOrder(deviceLocale.getLanguageTag());
  }

  formatItem(item: ValueItem): string {
    switch (item.kind) {
      case 'object':
        return item.title || i18n.t('objects.untitled');
      case 'text':
        return item.text;
      case 'number':
        return formatNumberText(item.number, this.numberSymbols);
      case 'bool':
        return i18n.t(item.isTrue ? 'fields.yes' : 'fields.no');
      case 'date':
        return this.formatDate(item.date);
      case 'duration':
        // No-break spaces suit a label, but not text that is stored, searched or copied.
        return formatDuration(item.durationMs).replaceAll('\u00a0', ' ');
      case 'shape':
        return item.id;
      case 'image':
        return i18n.t('fields.kinds.image');
    }
  }

  formatLines(value: StepValue): string {
    return value.map(item => this.formatItem(item)).join('\n');
  }

  formatInline(value: StepValue): string {
    return value
      .map(item => this.formatItem(item))
      .join(i18n.t('fields.listSeparator'));
  }

  /** Returns `text` as a number or a date if `otherItem` is one and `text` can be read as such. */
  parseComparableItem(text: string, otherItem: ValueItem): ValueItem | null {
    if (otherItem.kind === 'number' || otherItem.kind === 'duration') {
      const number = parseFormattedNumber(text, this.numberSymbols);
      return number === null ? null : { kind: 'number', number };
    }
    const date = otherItem.kind === 'date' ? this.parseDate(text) : null;
    return date === null ? null : { kind: 'date', date };
  }

  /** A duration counts in hours. */
  convertToNumber(item: ValueItem): number {
    const value =
      item.kind === 'text'
        ? parseFormattedNumber(item.text, this.numberSymbols)
        : getScalarValue(item);
    if (typeof value !== 'number') {
      throw this.createKindError(item, 'number');
    }
    return value;
  }

  convertToDate(item: ValueItem): string {
    const text = item.kind === 'date' ? item.date : this.formatItem(item);
    const date = this.parseDate(text);
    if (date === null) {
      throw this.createKindError(item, 'date');
    }
    return date;
  }

  /** Without a `field`, as for an extra field, each item keeps its own kind. */
  convertToFieldValue(value: StepValue, field: FieldFormat | null): FieldValue {
    const elements = value.map(item =>
      field === null ? getScalarValue(item) : this.convertItem(item, field),
    );
    return elements.length > 1 ? elements : elements.at(0) ?? null;
  }

  createKindError(
    item: ValueItem,
    expectedKind: Exclude<FieldKind, 'text'>,
  ): UserFacingError {
    return new UserFacingError(
      `Value has the wrong kind: kind=${item.kind}, expectedKind=${expectedKind}`,
      `steps.errors.wrongKind.${expectedKind}`,
      { text: createExcerpt(this.formatItem(item)) },
    );
  }

  private parseDate(text: string): string | null {
    return isDateText(text) ? text : parseDateText(text, this.dateOrder);
  }

  private convertItem(
    item: ValueItem,
    { kind, options }: FieldFormat,
  ): ScalarValue {
    switch (kind) {
      case 'text':
        return this.formatItem(item);
      case 'number':
        return this.convertToNumber(item);
      case 'date':
        return this.convertToDate(item);
      case 'select':
        return this.convertToOption(item, options);
      default: {
        const value = convertFieldValue(
          getScalarValue(item),
          kind,
          this.numberSymbols,
        );
        if (inferFieldKind(value) !== kind) {
          throw this.createKindError(item, kind);
        }
        return value as ScalarValue;
      }
    }
  }

  private convertToOption(item: ValueItem, options: readonly string[]): string {
    const text = this.formatItem(item);
    const option =
      options.find(candidate => candidate === text) ??
      options.find(candidate => foldText(candidate) === foldText(text.trim()));
    if (option === undefined) {
      throw this.createKindError(item, 'select');
    }
    return option;
  }

  /** Always has the year, because the text may be stored. */
  private formatDate(date: string): string {
    const day = this.formatters.formatDate(date, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
    return isCalendarDay(date)
      ? day
      : i18n.t('time.dayAndTime', {
          day,
          time: this.formatters.formatTime(date),
        });
  }
}

/** Returns `item` as a field of its own kind stores it. */
export function getScalarValue(item: ValueItem): ScalarValue {
  switch (item.kind) {
    case 'object':
      return { objectId: item.id };
    case 'text':
      return item.text;
    case 'number':
      return item.number;
    case 'bool':
      return item.isTrue;
    case 'date':
      return item.date;
    case 'duration':
      return convertToHours(item.durationMs);
    case 'shape':
      return item.id;
    case 'image':
      return { assetKey: item.assetKey };
  }
}
