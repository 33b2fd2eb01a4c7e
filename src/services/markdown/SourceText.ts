import type { ChangeSet } from '@codemirror/state';

/** Returns the offset in the normalized text of each line break that is CRLF in `source`. */
function listCrlfOffsets(source: string): number[] {
  return Array.from(
    source.matchAll(/\r\n/g),
    (match, precedingCount) => match.index - precedingCount,
  );
}

/** A text in two forms: as it is stored, and with the LF line breaks that the editor requires. */
export class SourceText {
  source: string;
  normalizedText: string;
  private crlfOffsets: number[];
  private readonly lineBreak: string;

  constructor(source: string) {
    this.source = source;
    this.normalizedText = source.replace(/\r\n?/g, '\n');
    this.crlfOffsets = listCrlfOffsets(source);
    this.lineBreak = /\r\n?|\n/.exec(source)?.[0] ?? '\n';
  }

  /** `changes` addresses the normalized text. A new line break has the form of the source's first one. */
  applyChanges(changes: ChangeSet): void {
    changes.iterChanges((oldFrom, oldTo, newFrom, _newTo, inserted) =>
      this.replaceRange(
        newFrom,
        newFrom + oldTo - oldFrom,
        inserted.toString(),
      ),
    );
  }

  private replaceRange(from: number, to: number, insertedText: string): void {
    const insertedSource = insertedText.replaceAll('\n', this.lineBreak);
    const offsetsBefore = this.crlfOffsets.filter(offset => offset < from);
    const offsetsAfter = this.crlfOffsets.filter(offset => offset >= to);
    const sourceFrom = from + offsetsBefore.length;
    const sourceTo = to + this.crlfOffsets.length - offsetsAfter.length;
    const lengthChange = insertedText.length - (to - from);

    this.source =
      this.source.slice(0, sourceFrom) +
      insertedSource +
      this.source.slice(sourceTo);
    this.normalizedText =
      this.normalizedText.slice(0, from) +
      insertedText +
      this.normalizedText.slice(to);
    this.crlfOffsets = offsetsBefore.concat(
      listCrlfOffsets(insertedSource).map(offset => from + offset),
      offsetsAfter.map(offset => offset + lengthChange),
    );
  }
}
