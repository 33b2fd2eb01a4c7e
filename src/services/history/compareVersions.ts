import { diffArrays } from 'diff';
import {
  getFieldValue,
  listScalarValues,
  type FieldValues,
} from '../../models/fields';
import { getBodyDefinition } from '../../models/objectTypes';
import type { TitlesById } from '../../models/objectTypes/ObjectTypeDefinition';
import type { DataObject } from '../../models/records';
import { isJsonEqual } from '../../models/json';
import type { ObjectContent } from '../../models/versions';

// Bounds the diff's quadratic running time. Beyond it, every line counts as changed.
const MAX_EDIT_LENGTH = 1000;

/** Some or all of an object's content, in readable form. */
export interface ContentExcerpt {
  title: string | null;
  fields: FieldValues;
  /** Lines of the body as Markdown. */
  lines: string[];
}

export interface VersionComparison {
  wholeVersion: ContentExcerpt;
  onlyInVersion: ContentExcerpt;
  onlyInCurrent: ContentExcerpt;
  /** Bodies can differ while their lines do not, as when a shape has moved. */
  isBodyChanged: boolean;
}

/** An unset and a cleared value are the same. */
export function listChangedFieldKeys(
  left: FieldValues,
  right: FieldValues,
): string[] {
  return Object.keys({ ...left, ...right }).filter(
    key =>
      !isJsonEqual(
        listScalarValues(getFieldValue(left, key)),
        listScalarValues(getFieldValue(right, key)),
      ),
  );
}

function listBodyLines(
  typeId: string,
  body: unknown,
  titlesById?: TitlesById,
): string[] {
  return getBodyDefinition(typeId)
    .convertToMarkdown(body, titlesById)
    .split(/\r?\n/)
    .filter(line => line.trim() !== '');
}

function diffBodyLines(
  previous: string[],
  next: string[],
): { removedLines: string[]; addedLines: string[] } {
  const parts = diffArrays(previous, next, { maxEditLength: MAX_EDIT_LENGTH });
  return {
    removedLines:
      parts?.flatMap(part => (part.removed ? part.value : [])) ?? previous,
    addedLines: parts?.flatMap(part => (part.added ? part.value : [])) ?? next,
  };
}

export function compareVersions(
  version: ObjectContent,
  current: DataObject,
  titlesById?: TitlesById,
): VersionComparison {
  const versionLines = listBodyLines(current.typeId, version.body, titlesById);
  const { removedLines, addedLines } = diffBodyLines(
    versionLines,
    listBodyLines(current.typeId, current.body, titlesById),
  );
  const fieldKeys = listChangedFieldKeys(version.fields, current.fields);

  function createDifference(
    { title, fields }: ObjectContent,
    lines: string[],
  ): ContentExcerpt {
    return {
      title: version.title === current.title ? null : title,
      fields: Object.fromEntries(
        fieldKeys.map(key => [key, getFieldValue(fields, key)]),
      ),
      lines,
    };
  }

  return {
    wholeVersion: {
      title: version.title,
      fields: version.fields,
      lines: versionLines,
    },
    onlyInVersion: createDifference(version, removedLines),
    onlyInCurrent: createDifference(current, addedLines),
    isBodyChanged: !isJsonEqual(version.body, current.body),
  };
}

export function isEmptyExcerpt({
  title,
  fields,
  lines,
}: ContentExcerpt): boolean {
  return (
    title === null && Object.keys(fields).length === 0 && lines.length === 0
  );
}
