import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { indexById } from '../models/arrays';
import { isDateText } from '../models/dates';
import {
  isLinkValue,
  listScalarValues,
  type FieldValue,
  type LinkValue,
  type ScalarValue,
} from '../models/fields';
import type { ObjectHeader } from '../models/records';
import { useListLiveHeadersQuery } from '../store/objectsApi';
import { useFormatters } from './useFormatters';

/** A four-digit number is often a year, which takes no group separator. */
const MIN_GROUPED_NUMBER = 10_000;
const MAX_SIGNIFICANT_DIGITS = 16;

export interface FieldFormatter {
  /** Returns '' for an empty value, and joins the elements of a list. */
  formatFieldValue: (value: FieldValue) => string;
  /** Returns null while the target loads, and when it was deleted. */
  findLinkTarget: (link: LinkValue) => ObjectHeader | null;
}

/** Pass every value that will be formatted: the targets of their links load in one read. */
export function useFieldFormatter(
  values: readonly FieldValue[],
): FieldFormatter {
  const { t } = useTranslation();
  const { formatNumber, formatRelativeDayAndTime } = useFormatters();
  const links = values.flatMap(listScalarValues).filter(isLinkValue);
  const targetIds = [...new Set(links.map(link => link.objectId))].sort();
  const { data, currentData } = useListLiveHeadersQuery(targetIds, {
    skip: targetIds.length === 0,
  });
  const areTargetsLoaded = currentData !== undefined;

  return useMemo(() => {
    const targetsById = indexById(data ?? []);

    function findLinkTarget(link: LinkValue): ObjectHeader | null {
      return targetsById.get(link.objectId) ?? null;
    }

    function formatLink(link: LinkValue): string {
      const target = findLinkTarget(link);
      if (target !== null) {
        return target.title || t('objects.untitled');
      }
      return t(areTargetsLoaded ? 'fields.deletedTarget' : 'fields.kinds.link');
    }

    function formatScalarValue(value: ScalarValue): string {
      switch (typeof value) {
        case 'string':
          return isDateText(value) ? formatRelativeDayAndTime(value) : value;
        case 'number':
          return formatNumber(value, {
            maximumSignificantDigits: MAX_SIGNIFICANT_DIGITS,
            useGrouping: Math.abs(value) >= MIN_GROUPED_NUMBER,
          });
        case 'boolean':
          return t(value ? 'fields.yes' : 'fields.no');
        default:
          return isLinkValue(value)
            ? formatLink(value)
            : t('fields.kinds.image');
      }
    }

    function formatFieldValue(value: FieldValue): string {
      return listScalarValues(value)
        .map(formatScalarValue)
        .join(t('fields.listSeparator'));
    }

    return { formatFieldValue, findLinkTarget };
  }, [data, areTargetsLoaded, formatNumber, formatRelativeDayAndTime, t]);
}
