import { stringify as formatYaml } from 'yaml';
import { i18n } from '../../../i18n';
import { isEmptyValue, mapScalarValues } from '../../../models/fields';
import { listAssetKeys } from '../../../models/objectAssets';
import { listObjectReferences } from '../../../models/objectReferences';
import { formatListItem } from '../../../models/objectTypes/markdownList';
import type { DataObject, Link } from '../../../models/records';
import { ObjectRepository } from '../../../repositories/ObjectRepository';
import { getFileName, removeExtension } from '../../import/paths';
import type { SourcePage } from '../../universes/universeCopy';
import type { ExportContext } from '../ExportContext';
import {
  indexByLabel,
  type FieldReader,
  type LabeledValue,
} from '../FieldReader';
import { getDisplayTitle } from '../relatedObjects';
import {
  formatMention,
  formatScalarValue,
  renderBody,
  type RenderContext,
} from './renderBody';
import type { Vault } from './Vault';

const DELIMITER = '---';

export interface MarkdownDocument {
  path: string;
  text: string;
}

export interface VaultContext extends ExportContext {
  vault: Vault;
  fieldReader: FieldReader;
}

/** Includes the title when the file name could not hold it. */
function formatFields(
  { title, fields: storedFields }: DataObject,
  fields: readonly LabeledValue[],
  context: RenderContext,
): string {
  const values = fields.map(
    ([label, value]): LabeledValue => [
      label,
      mapScalarValues(value, element => formatScalarValue(element, context)),
    ],
  );
  if (title !== removeExtension(getFileName(context.path))) {
    values.push(['title', title]);
  }
  // An empty extra field is retained, because no type would bring it back. Its key is its label.
  const storedKeys = Object.keys(storedFields);
  const exportedValues = values.filter(
    ([label, value]) => !isEmptyValue(value) || storedKeys.includes(label),
  );
  return exportedValues.length === 0
    ? ''
    : formatYaml(indexByLabel(exportedValues), {
        nullStr: '',
        lineWidth: 0,
        blockQuote: false,
      });
}

function formatLinks(
  links: readonly Link[],
  { targets, vault }: RenderContext,
): string {
  const lines = links.flatMap(({ kind, toId }) => {
    const target = targets.get(toId);
    return target === undefined
      ? []
      : formatListItem(`${kind}: ${formatMention(target, vault)}`);
  });
  return lines.length === 0
    ? ''
    : `## ${i18n.t('fileExport.linksHeading')}\n\n${lines.sort().join('\n')}\n`;
}

function joinSections(yaml: string, body: string, links: string): string {
  const content = [body, links].filter(Boolean).join('\n\n');
  // Without front matter before it, a leading rule would be read as its start.
  return yaml === '' && !content.startsWith(DELIMITER)
    ? content
    : `${DELIMITER}\n${yaml}${DELIMITER}\n${content}`;
}

/** Renders the objects of `page` that are in the vault, and adds their images to it. */
export async function renderDocuments(
  { sql, today, vault, fieldReader }: VaultContext,
  { objects, links }: SourcePage,
  visitDocument: (document: MarkdownDocument) => Promise<void>,
): Promise<void> {
  const targets = await new ObjectRepository(sql).readLiveHeadersById([
    ...objects.map(object => object.id),
    ...objects
      .flatMap(listObjectReferences)
      .map(reference => reference.targetId),
    ...links.map(link => link.toId),
  ]);
  for (const object of objects) {
    const path = vault.findObjectPath(object.id);
    if (path === undefined) {
      throw new Error(`Object has no path in the vault: objectId=${object.id}`);
    }
    for (const assetKey of listAssetKeys(object)) {
      await vault.addImage(assetKey, getDisplayTitle(object));
    }
    const context = { sql, today, vault, targets, path };
    const text = joinSections(
      formatFields(object, await fieldReader.readFields(object), context),
      await renderBody(object, context),
      formatLinks(
        links.filter(link => link.fromId === object.id),
        context,
      ),
    );
    await visitDocument({ path, text });
  }
}
