import { strToU8, zipSync } from 'fflate';
import { listAllObjects } from '../../dev/node/listAllObjects';
import { createMemoryDocument } from '../../dev/node/MemoryDocumentPicker';
import { listObjectReferences } from '../../src/models/objectReferences';
import type { MarkdownBody } from '../../src/models/objectTypes/markdownBody';
import type { DataObject } from '../../src/models/records';
import { createTestContext, type TestContext } from './createTestContext';

type Files = Record<string, string | Uint8Array>;

export function createZip(files: Files) {
  const entries = Object.entries(files).map(([path, content]) => [
    path,
    typeof content === 'string'
      ? new Uint8Array(strToU8(content))
      : new Uint8Array(content),
  ]);
  return zipSync(Object.fromEntries(entries));
}

export function createZipDocument(files: Files) {
  return createMemoryDocument('Vault.zip', createZip(files));
}

/** Returns the files "Note 1.md", "Note 2.md" and so on. */
export function createNoteFiles(count: number): Files {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`Note ${index + 1}.md`, '']),
  );
}

export async function listStoredObjects({ dataStore }: TestContext) {
  const rows = await dataStore.runRead(listAllObjects);
  return rows.map(row => row.object as DataObject<MarkdownBody>);
}

/** Imports a zip of `files`. `note` is the first object, and `linkedTexts` are the texts of its link targets. */
export async function importFiles(files: Files) {
  const context = await createTestContext({ entitlement: 'full' });
  const { importService, universe } = context;
  const plan = await importService.planImport([createZipDocument(files)]);
  await importService.runImport(plan, { universeId: universe.id });
  const objects = await listStoredObjects(context);
  const targetIds = objects
    .slice(0, 1)
    .flatMap(listObjectReferences)
    .map(reference => reference.targetId);
  const linkedTexts = objects
    .filter(object => targetIds.includes(object.id))
    .map(object => object.body.text);
  return { ...context, plan, objects, note: objects[0], linkedTexts };
}
