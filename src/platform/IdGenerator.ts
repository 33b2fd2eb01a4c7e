export interface IdGenerator {
  /** Returns a version 7 UUID. Its time prefix keeps index inserts sequential. */
  createId(): string;
}
