import type { SqlExecutor } from '../../../database/SqlExecutor';
import { i18n } from '../../../i18n';
import { isInstant } from '../../../models/dates';
import { getDateText } from '../../../models/eventRange';
import {
  isImageValue,
  isLinkValue,
  listScalarValues,
  type ScalarValue,
} from '../../../models/fields';
import {
  getBodyDefinition,
  isBuiltInTypeId,
  type BuiltInTypeId,
} from '../../../models/objectTypes';
import type { DrawingBody } from '../../../models/objectTypes/drawing';
import { mapType, type MapBody } from '../../../models/objectTypes/map';
import type { MarkdownBody } from '../../../models/objectTypes/markdownBody';
import {
  formatListDate,
  formatListItem,
} from '../../../models/objectTypes/markdownList';
import type { DataObject } from '../../../models/records';
import { ObjectRepository } from '../../../repositories/ObjectRepository';
import { isErrorValue, type CellValue } from '../../formulas/values';
import { sanitizeLinkName } from '../../markdown/linkBindings';
import { resolvePins } from '../../places/pins';
import { omitError } from '../../tables/cellValues';
import { readTable } from '../../tables/readTable';
import {
  getDisplayTitle,
  listCalendarEvents,
  type HeadersById,
} from '../relatedObjects';
import { formatDrawingSvg } from './drawingSvg';
import { getRelativeUrl, getWikiName, retargetLinks } from './linkTargets';
import type { Vault } from './Vault';

export interface RenderContext {
  sql: SqlExecutor;
  today: string;
  vault: Vault;
  /** The live objects that the rendered one mentions or links to. */
  targets: HeadersById;
  /** The path of the rendered file. */
  path: string;
}

interface BodyRenderer {
  render(object: DataObject, context: RenderContext): string | Promise<string>;
}

/** A wiki link, or the plain title of an object that is not in the export. */
export function formatMention(
  object: { id: string; title: string },
  vault: Vault,
): string {
  const path = vault.findObjectPath(object.id);
  return path === undefined
    ? getDisplayTitle(object)
    : `[[${getWikiName(path)}]]`;
}

/** A deleted object and a missing image become empty text. */
export function formatScalarValue(
  value: ScalarValue,
  { vault, targets }: RenderContext,
): string | number | boolean {
  if (isLinkValue(value)) {
    const target = targets.get(value.objectId);
    return target === undefined ? '' : formatMention(target, vault);
  }
  if (isImageValue(value)) {
    const path = vault.findImagePath(value.assetKey);
    return path === undefined ? '' : `[[${getWikiName(path)}]]`;
  }
  return value;
}

function formatImage(imagePath: string, { path }: RenderContext): string {
  return `![](${getRelativeUrl(path, imagePath)})`;
}

function renderNote(
  { body }: DataObject<MarkdownBody>,
  { vault, targets, path }: RenderContext,
): string {
  const pathsByTarget = new Map(
    body.images.map(({ target, assetKey }) => [
      target,
      vault.findImagePath(assetKey),
    ]),
  );
  for (const { target, objectId } of body.links) {
    const header = targets.get(objectId);
    if (header !== undefined) {
      pathsByTarget.set(
        target,
        vault.findObjectPath(objectId) ??
          `${sanitizeLinkName(
            getDisplayTitle(header).replaceAll('/', ' '),
          )}.md`,
      );
    }
  }
  return retargetLinks(body.text, path, pathsByTarget);
}

function formatCell(cell: CellValue, context: RenderContext): string {
  if (isErrorValue(cell)) {
    return i18n.t(`table.formula.codes.${cell.error}`);
  }
  return listScalarValues(cell)
    .map(value =>
      typeof value === 'string' && isInstant(value)
        ? formatListDate(value)
        : formatScalarValue(value, context),
    )
    .join(', ');
}

function formatTableRow(texts: readonly string[]): string {
  const cells = texts.map(text =>
    text.replace(/[\\|<]/g, '\\$&').replace(/\r\n?|\n/g, '<br>'),
  );
  return `| ${cells.join(' | ')} |`;
}

async function renderTable(
  table: DataObject,
  context: RenderContext,
): Promise<string> {
  const { sql, today, vault } = context;
  const { columns, rows } = await readTable(sql, table.id, today);
  const values = rows.flatMap(row =>
    row.cells.map(omitError).flatMap(listScalarValues),
  );
  for (const { assetKey } of values.filter(isImageValue)) {
    await vault.addImage(assetKey, getDisplayTitle(table));
  }
  const targets = await new ObjectRepository(sql).readLiveHeadersById(
    values.filter(isLinkValue).map(link => link.objectId),
  );
  const cellContext = { ...context, targets };
  return [
    columns.map(column => column.label),
    columns.map(() => '---'),
    ...rows.map(({ id, cells: [title, ...cells] }) => [
      formatMention({ id, title: String(title ?? '') }, vault),
      ...cells.map(cell => formatCell(cell, cellContext)),
    ]),
  ]
    .map(formatTableRow)
    .join('\n');
}

async function renderCalendar(
  { id }: DataObject,
  { sql, vault }: RenderContext,
): Promise<string> {
  const events = await listCalendarEvents(sql, id);
  return events
    .map(event => {
      const dates = [event.fields.start, event.fields.end]
        .flatMap(value => getDateText(value) ?? [])
        .map(formatListDate);
      const range = [...new Set(dates)].join(' – ');
      return formatListItem(
        [range, formatMention(event, vault)].filter(Boolean).join(': '),
      );
    })
    .join('\n');
}

function renderMap(
  { body }: DataObject<MapBody>,
  { vault, targets }: RenderContext,
): string {
  const pins = resolvePins(body, targets).map(({ location, ...pin }) => ({
    ...pin,
    label: location === null ? pin.label : formatMention(location, vault),
    objectId: null,
  }));
  return mapType.convertToMarkdown({ pins });
}

function renderDrawing(
  drawing: DataObject<DrawingBody>,
  context: RenderContext,
): string {
  const svg = formatDrawingSvg(drawing.body.strokes);
  return svg === null
    ? ''
    : formatImage(context.vault.addSvg(getDisplayTitle(drawing), svg), context);
}

/** The text of the type's definition, followed by the body's images. */
function renderDefinition(
  { typeId, body }: DataObject,
  context: RenderContext,
): string {
  const { vault, targets } = context;
  const definition = getBodyDefinition(typeId);
  const mentionsById = new Map(
    (definition.getReferencedIds?.(body) ?? [])
      .flatMap(id => targets.get(id) ?? [])
      .map(member => [member.id, formatMention(member, vault)]),
  );
  const images = (definition.getAssetKeys?.(body) ?? [])
    .flatMap(key => vault.findImagePath(key) ?? [])
    .map(path => formatImage(path, context));
  return [definition.convertToMarkdown(body, mentionsById), ...images].join(
    '\n\n',
  );
}

/** The types whose Markdown needs more than their body and the titles of their members. */
const BODY_RENDERERS: Partial<Record<BuiltInTypeId, BodyRenderer>> = {
  note: { render: renderNote },
  markdown: { render: renderNote },
  table: { render: renderTable },
  calendar: { render: renderCalendar },
  drawing: { render: renderDrawing },
  map: { render: renderMap },
};

export async function renderBody(
  object: DataObject,
  context: RenderContext,
): Promise<string> {
  const renderer = isBuiltInTypeId(object.typeId)
    ? BODY_RENDERERS[object.typeId]
    : undefined;
  return (renderer?.render ?? renderDefinition)(object, context);
}
