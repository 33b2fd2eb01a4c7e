export interface IdGenerator {
  /** Returns a version 7 UUID. Its time prefix keeps index inserts sequential. */
  createId(): string;
  /** Returns a version 4 UUID: 122 bits from a cryptographically secure source. */
  createSecret(): string;
}
