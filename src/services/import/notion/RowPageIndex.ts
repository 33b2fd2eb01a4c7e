import { addToGroup } from '../../../models/arrays';
import { foldText } from '../../../models/text';
import type { CsvRecord } from '../../csv/parseCsv';
import type { PlannedObject } from '../ImportPlan';
import { getDirectory } from '../paths';
import type { ProgressTracker } from '../ProgressTracker';
import { findNotionId, getFileTitle } from './notionNames';
import type { PageSummary } from './notionPages';

const TITLE_SAMPLE_ROW_COUNT = 50;

interface IndexedPage {
  object: PlannedObject;
  propertyLines: string[];
}

/** A heading may have Markdown marks that its cell lacks. */
function createKey(directory: string, title: string): string {
  return `${directory}\n${foldText(title || 'Untitled').replace(
    /[\s*_~`\\]/g,
    '',
  )}`;
}

/** Depending on the export's age, the directory of a database's pages has its whole id, a part or none. */
function listRowDirectories(tablePath: string): string[] {
  const id = findNotionId(tablePath) ?? '';
  const base = getDirectory(tablePath) + getFileTitle(tablePath);
  return [
    `${base} ${id}/`,
    `${base} ${id.slice(0, 4)}-${id.slice(-4)}/`,
    `${base}/`,
  ];
}

function countSharedLines(
  { propertyLines }: IndexedPage,
  rowLines: ReadonlySet<string>,
): number {
  return propertyLines.filter(line => rowLines.has(line)).length;
}

function findClosestPage(
  pages: readonly IndexedPage[],
  rowLines: ReadonlySet<string>,
): IndexedPage | undefined {
  let closestPage: IndexedPage | undefined;
  let maxScore = -Infinity;
  for (const page of pages) {
    const score =
      countSharedLines(page, rowLines) * 2 - page.propertyLines.length;
    if (score > maxScore) {
      closestPage = page;
      maxScore = score;
    }
  }
  return closestPage;
}

/** Finds the page of a database row. The CSV has no ids, so it goes by directory, title and properties. */
export class RowPageIndex {
  private readonly pagesByKey = new Map<string, IndexedPage[]>();
  private readonly joinedObjects = new Set<PlannedObject>();

  addPage(object: PlannedObject, { title, propertyLines }: PageSummary): void {
    const key = createKey(getDirectory(object.path), title);
    addToGroup(this.pagesByKey, key, { object, propertyLines });
  }

  isJoined(object: PlannedObject): boolean {
    return this.joinedObjects.has(object);
  }

  /** A view may show the title in any column. */
  findTitleIndex(tablePath: string, records: readonly CsvRecord[]): number {
    const directories = listRowDirectories(tablePath);
    const sample = records.slice(1, TITLE_SAMPLE_ROW_COUNT);
    const matchCounts = records[0].cells.map(
      (_, index) =>
        sample.filter(
          ({ cells }) =>
            (index === 0 || cells[index]) &&
            this.listPages(directories, cells[index]).length > 0,
        ).length,
    );
    return matchCounts.indexOf(Math.max(...matchCounts));
  }

  /** Returns the page of each row, or null. A page is joined with at most one row. */
  async joinRows(
    tablePath: string,
    [header, ...rows]: readonly CsvRecord[],
    titleIndex: number,
    tracker: ProgressTracker,
  ): Promise<(PlannedObject | null)[]> {
    const directories = listRowDirectories(tablePath);
    const objects: (PlannedObject | null)[] = [];
    for (const { cells } of rows) {
      const title = cells[titleIndex];
      const rowLines = new Set(
        header.cells.map((label, index) => `${label}: ${cells[index]}`),
      );
      // An export without directories has the rows' pages among all others.
      const siblingPages = this.listPages(
        [getDirectory(tablePath)],
        title,
      ).filter(sibling => countSharedLines(sibling, rowLines) > 0);
      const page =
        findClosestPage(this.listPages(directories, title), rowLines) ??
        findClosestPage(siblingPages, rowLines);
      if (page !== undefined) {
        this.joinedObjects.add(page.object);
      }
      objects.push(page?.object ?? null);
      await tracker.yieldToEventLoop();
    }
    return objects;
  }

  private listPages(
    directories: readonly string[],
    title: string,
  ): IndexedPage[] {
    return directories
      .flatMap(
        directory => this.pagesByKey.get(createKey(directory, title)) ?? [],
      )
      .filter(page => !this.isJoined(page.object));
  }
}
