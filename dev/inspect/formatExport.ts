import { strFromU8, unzipSync } from 'fflate';
import type { FileStorage } from '../../src/platform/FileStorage';
import type { Services } from '../../src/services/createServices';
import type { ExportRequest } from '../../src/services/export/ExportService';
import { isMarkdownPath } from '../../src/services/import/paths';
import { listAllMatches } from '../shared/listAllMatches';

export const INSPECT_FORMATS = ['json', 'csv', 'markdown'];

/** CSV is one file for each table. A universe without tables gives one row for each object. */
async function listRequests(
  { queryService }: Services,
  universeId: string,
  format: string,
): Promise<ExportRequest[]> {
  if (format !== 'csv') {
    return [
      {
        subject: { kind: 'universe', universeId },
        format: format === 'json' ? 'json' : 'markdownArchive',
      },
    ];
  }
  const tables = await listAllMatches(queryService, {
    text: 'SELECT table ORDER BY title',
    universeId,
  });
  return tables.length > 0
    ? tables.map(({ id }) => ({
        subject: { kind: 'object', objectId: id },
        format,
      }))
    : [
        {
          subject: {
            kind: 'query',
            text: 'SELECT * ORDER BY title',
            universeId,
          },
          format,
        },
      ];
}

/** Returns the text of each exported file. With several files, each follows a line that names it. */
export async function formatExport(
  services: Services,
  fileStorage: FileStorage,
  format: string,
): Promise<string[]> {
  const files: [name: string, bytes: Uint8Array][][] = [];
  for (const { id } of await services.universeService.listUniverses()) {
    for (const request of await listRequests(services, id, format)) {
      await services.exportService.runExport(
        request,
        {},
        async ({ path, title, extension }) => {
          const bytes = await fileStorage.readFile(path);
          files.push(
            extension === 'zip'
              ? Object.entries(
                  unzipSync(bytes, {
                    filter: ({ name }) => isMarkdownPath(name),
                  }),
                )
              : [[`${title}.${extension}`, bytes]],
          );
        },
      );
    }
  }
  const allFiles = files.flat();
  return allFiles.flatMap(([name, bytes]) => {
    // Printing adds the last line feed again.
    const text = strFromU8(bytes).replace(/\n$/, '');
    return allFiles.length > 1 ? [`==> ${name} <==`, text] : [text];
  });
}
