export interface Clipboard {
  /** Resolves to an empty string when the clipboard holds no text, or the user refuses access. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}
