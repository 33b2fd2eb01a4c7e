import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import initSqlJs from 'sql.js';
import { i18n } from '../../src/i18n';
import { UserFacingError } from '../../src/models/errors';
import { entitlementPreference } from '../../src/models/preferences';
import type { ObjectHeader } from '../../src/models/records';
import type { SearchCursor } from '../../src/models/search';
import type { PickedDocument } from '../../src/platform/DocumentPicker';
import type { SqlConnection } from '../../src/platform/SqlDriver';
import {
  createServices,
  type Services,
} from '../../src/services/createServices';
import type { FileDiagnostic } from '../../src/services/import/ImportPlan';
import {
  countObjects,
  formatLocation,
  listWarnings,
} from '../../src/services/import/planSummary';
import { InvalidQueryError } from '../../src/services/query/queryErrors';
import { executeStatement } from '../browser/JournalingSqlConnection';
import { createNodePlatform } from '../node/createNodePlatform';
import { listAllMatches } from '../shared/listAllMatches';
import { formatExport, INSPECT_FORMATS } from './formatExport';
import { formatObjects } from './formatObjects';
import { restoreBackups } from './restoreBackups';

const USAGE =
  'Usage: npm run -s inspect -- <path>... (--query <text> | --search <text> | --export json|csv|markdown)';
const SEARCH_PAGE_SIZE = 500;

interface InspectRequest {
  paths: string[];
  mode: 'query' | 'search' | 'export';
  /** The query, the search text or the export format. */
  text: string;
}

export interface InspectResult {
  exitCode: 0 | 1;
  outputLines: string[];
  errorLines: string[];
}

function parseRequest(
  args: string[],
  workingDirectory: string,
): InspectRequest {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      query: { type: 'string' },
      search: { type: 'string' },
      export: { type: 'string' },
    },
  });
  const text = values.query ?? values.search ?? values.export;
  if (
    positionals.length === 0 ||
    text === undefined ||
    Object.keys(values).length > 1 ||
    (values.export !== undefined && !INSPECT_FORMATS.includes(text))
  ) {
    throw new Error(USAGE);
  }
  return {
    paths: positionals.map(path => resolve(workingDirectory, path)),
    mode: Object.keys(values)[0] as InspectRequest['mode'],
    text,
  };
}

/** The tests' SQLite 3.22 has a fixed heap, which a large import would exhaust. */
async function openConnection(): Promise<SqlConnection> {
  const database = new (await initSqlJs()).Database();
  return {
    executeSql: async (sql, parameters) =>
      executeStatement(database, { sql, parameters: [...parameters] }),
  };
}

async function listMatches(
  { queryService, searchService }: Services,
  { mode, text }: InspectRequest,
): Promise<ObjectHeader[]> {
  if (mode === 'query') {
    return listAllMatches(queryService, { text, universeId: null });
  }
  const matches: ObjectHeader[] = [];
  let cursor: SearchCursor | null = null;
  do {
    const page = await searchService.searchObjects(
      { text },
      cursor,
      SEARCH_PAGE_SIZE,
    );
    matches.push(...page.results.map(result => result.object));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return matches;
}

function formatDiagnostic(diagnostic: FileDiagnostic): string {
  const { messageKey, messageValues = {} } = diagnostic;
  return `${formatLocation(diagnostic)}: ${i18n.t(messageKey, messageValues)}`;
}

function formatError(error: unknown): string[] {
  if (error instanceof InvalidQueryError) {
    const { messageKey, hintKey, messageValues } = error.queryError;
    return [i18n.t(messageKey, messageValues), i18n.t(hintKey, messageValues)];
  }
  if (error instanceof UserFacingError) {
    return [i18n.t(error.messageKey, error.messageValues)];
  }
  return [error instanceof Error ? error.message : String(error)];
}

/** Appends the skipped files and the warnings to `errorLines`. */
async function importDocuments(
  { importService }: Services,
  documents: readonly PickedDocument[],
  errorLines: string[],
): Promise<void> {
  const plan = await importService.planImport(documents);
  errorLines.push(
    ...plan.skippedFiles.map(file => `Skipped ${formatDiagnostic(file)}`),
    ...listWarnings(plan).map(formatDiagnostic),
  );
  if (countObjects(plan) === 0) {
    throw new UserFacingError(
      'Import plan has no objects',
      'fileImport.nothingFound.title',
    );
  }
  await importService.runImport(plan, {
    newUniverseName:
      plan.suggestedUniverseName || i18n.t('fileImport.defaultUniverseName'),
  });
}

/** Imports or restores files into an empty in-memory database, then queries, searches or exports them. */
export async function runInspect(
  args: string[],
  workingDirectory: string,
): Promise<InspectResult> {
  const errorLines: string[] = [];
  try {
    const request = parseRequest(args, workingDirectory);
    const platform = createNodePlatform({ openConnection });
    const services = await createServices(platform);
    await services.preferenceService.setPreference(
      entitlementPreference,
      'full',
    );

    const documents = await restoreBackups(services, request.paths);
    const universes = await services.universeService.listUniverses();
    if (documents.length > 0 || universes.length === 0) {
      await importDocuments(services, documents, errorLines);
    }

    const outputLines =
      request.mode === 'export'
        ? await formatExport(services, platform.fileStorage, request.text)
        : await formatObjects(services, await listMatches(services, request));
    return { exitCode: 0, outputLines, errorLines };
  } catch (error) {
    return {
      exitCode: 1,
      outputLines: [],
      errorLines: errorLines.concat(formatError(error)),
    };
  }
}
