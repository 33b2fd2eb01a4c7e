import { strToU8 } from 'fflate';
import { indexById } from '../../../models/arrays';
import type { ExportDescription } from '../../../models/exports';
import type { DataObject } from '../../../models/records';
import { LinkRepository } from '../../../repositories/LinkRepository';
import { ObjectTitleRepository } from '../../../repositories/ObjectTitleRepository';
import type { UniverseSource } from '../../universes/universeCopy';
import type { ExportContext } from '../ExportContext';
import { FieldReader } from '../FieldReader';
import { getDisplayTitle } from '../relatedObjects';
import { ZipWriter } from '../ZipWriter';
import {
  renderDocuments,
  type MarkdownDocument,
  type VaultContext,
} from './renderDocuments';
import { Vault, type Attachment } from './Vault';

async function createVaultContext(
  context: ExportContext,
): Promise<VaultContext> {
  const { assetService, sql, today } = context;
  return {
    ...context,
    vault: new Vault(assetService, await assetService.listStoredKeys()),
    fieldReader: await FieldReader.createReader(sql, today),
  };
}

async function addDocument(
  zip: ZipWriter,
  { path, text }: MarkdownDocument,
  attachments: readonly Attachment[],
): Promise<void> {
  await zip.addFile(path, strToU8(text));
  for (const attachment of attachments) {
    await zip.addFile(attachment.path, await attachment.readBytes());
  }
}

/** Each type has a directory, and so does each table and calendar for its rows or events. */
export async function writeUniverseMarkdown(
  exportContext: ExportContext,
  source: UniverseSource,
): Promise<ExportDescription> {
  const context = await createVaultContext(exportContext);
  const { sql, vault, fieldReader, output, tracker } = context;
  tracker.setTotalCount(source.objectCount);
  const objectsById = indexById(
    await new ObjectTitleRepository(sql).listUniverseTitles(source.universe.id),
  );
  for (const object of objectsById.values()) {
    const container = objectsById.get(object.containerId ?? '');
    vault.addObject(
      object.id,
      getDisplayTitle(object),
      container
        ? getDisplayTitle(container)
        : fieldReader.getTypeName(object.typeId, 'pluralName'),
    );
    await tracker.yieldToEventLoop();
  }

  const zip = new ZipWriter(output);
  await source.forEachPage(page =>
    renderDocuments(context, page, async document => {
      await addDocument(zip, document, vault.takeAttachments());
      await tracker.completeStep();
    }),
  );
  await zip.finishArchive();
  return {
    title: source.universe.name,
    extension: 'zip',
    missingImageCount: vault.missingAssetKeys.size,
  };
}

/** Writes one Markdown file, or a zip when the object has images. */
export async function writeObjectMarkdown(
  exportContext: ExportContext,
  object: DataObject,
): Promise<ExportDescription> {
  const context = await createVaultContext(exportContext);
  const { sql, vault, output } = context;
  const title = getDisplayTitle(object);
  vault.addObject(object.id, title, null);
  const links = await new LinkRepository(sql).listOutgoingLinks([object.id]);

  let hasAttachments = false;
  await renderDocuments(
    context,
    { objects: [object], links },
    async document => {
      const attachments = vault.takeAttachments();
      hasAttachments = attachments.length > 0;
      if (hasAttachments) {
        const zip = new ZipWriter(output);
        await addDocument(zip, document, attachments);
        await zip.finishArchive();
      } else {
        await output.writeText(document.text);
      }
    },
  );
  return {
    title,
    extension: hasAttachments ? 'zip' : 'md',
    missingImageCount: vault.missingAssetKeys.size,
  };
}
