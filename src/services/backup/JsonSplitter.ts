import { concatenateBytes } from '../../models/bytes';
import { decodeText } from '../import/decodeText';
import { BackupError } from './BackupError';

const [
  QUOTE,
  BACKSLASH,
  COMMA,
  OPEN_BRACE,
  CLOSE_BRACE,
  OPEN_BRACKET,
  CLOSE_BRACKET,
] = Array.from('"\\,{}[]', character => character.charCodeAt(0));

/** Far above the largest record, even with indentation. */
const MAX_SEGMENT_BYTES = 32 * 1024 * 1024;
/** The nesting depth inside an array that is a member of the root object. */
const LIST_DEPTH = 2;
const LIST_KEY_PATTERN = /"([^"]*)"\s*:\s*\[$/;

export interface ListElement {
  listName: string;
  value: unknown;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError('invalidJson');
  }
}

/**
 * Cuts the elements out of the arrays in a JSON object, so that `JSON.parse` reads
 * one at a time. Streaming parsers need `TextDecoder`, which Hermes lacks.
 */
export class JsonSplitter {
  /** The document so far, with its arrays emptied. */
  private outline = '';
  private listName: string | null = null;
  private isListEmpty = true;
  private pendingChunks: Uint8Array[] = [];
  private pendingLength = 0;
  private depth = 0;
  private isInString = false;
  private isEscaped = false;

  getOutline(): string {
    return this.outline;
  }

  /** Returns the elements that end in `chunk`. */
  pushChunk(chunk: Uint8Array): ListElement[] {
    const elements: ListElement[] = [];
    let start = 0;
    for (let index = 0; index < chunk.length; index += 1) {
      if (this.scanByte(chunk[index])) {
        const text = this.takeText(chunk.subarray(start, index + 1));
        elements.push(...this.parseSegment(text));
        start = index + 1;
      }
    }
    this.pendingChunks.push(chunk.slice(start));
    this.pendingLength += chunk.length - start;
    if (this.pendingLength + this.outline.length > MAX_SEGMENT_BYTES) {
      throw new BackupError('damaged');
    }
    return elements;
  }

  /** Returns the document with its arrays emptied. */
  finishDocument(): unknown {
    if (this.depth > 0) {
      throw new BackupError('truncated');
    }
    return parseJson(this.outline + this.takeText(new Uint8Array()));
  }

  /** Returns whether `byte` ends a segment. */
  private scanByte(byte: number): boolean {
    if (this.isInString) {
      this.isInString = this.isEscaped || byte !== QUOTE;
      this.isEscaped = !this.isEscaped && byte === BACKSLASH;
      return false;
    }
    switch (byte) {
      case QUOTE:
        this.isInString = true;
        return false;
      case OPEN_BRACE:
      case OPEN_BRACKET:
        this.depth += 1;
        return byte === OPEN_BRACKET && this.depth === LIST_DEPTH;
      case CLOSE_BRACE:
      case CLOSE_BRACKET:
        this.depth -= 1;
        return this.depth < LIST_DEPTH;
      case COMMA:
        return this.depth === (this.listName === null ? 1 : LIST_DEPTH);
      default:
        return false;
    }
  }

  private takeText(lastChunk: Uint8Array): string {
    const bytes = concatenateBytes([...this.pendingChunks, lastChunk]);
    this.pendingChunks = [];
    this.pendingLength = 0;
    try {
      return decodeText(bytes);
    } catch {
      throw new BackupError('notUtf8');
    }
  }

  /** `text` includes the delimiter that ended it. */
  private parseSegment(text: string): ListElement[] {
    const { listName, isListEmpty } = this;
    if (listName === null) {
      this.outline += text;
      this.listName = LIST_KEY_PATTERN.exec(text)?.[1] ?? null;
      this.isListEmpty = true;
      return [];
    }
    const json = text.slice(0, -1);
    const isLast = !text.endsWith(',');
    this.isListEmpty = false;
    if (isLast) {
      this.outline += text.slice(-1);
      this.listName = null;
    }
    return isLast && isListEmpty && json.trim() === ''
      ? []
      : [{ listName, value: parseJson(json) }];
  }
}
