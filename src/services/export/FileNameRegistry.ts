import { createSafeFileName } from '../../models/fileNames';
import { removeExtension } from '../import/paths';

/** Common file systems ignore case and Unicode normalization. */
function createKey(fileName: string): string {
  return fileName.toUpperCase().toLowerCase().normalize('NFC');
}

/** Hands out file names that are safe and distinct: "Plan.md", then "plan (2).md". */
export class FileNameRegistry {
  private readonly usedKeys: Set<string>;
  /** Continuing from the last number keeps many equal titles linear. */
  private readonly lastNumbers = new Map<string, number>();

  constructor(existingNames: readonly string[] = []) {
    this.usedKeys = new Set(existingNames.map(createKey));
  }

  /** `suffix` follows the title and is never truncated. */
  reserveName(title: string, extension: string, suffix = ''): string {
    const baseName =
      removeExtension(createSafeFileName(title.normalize('NFC'), extension)) +
      suffix;
    let fileName = `${baseName}.${extension}`;
    const key = createKey(fileName);
    let number = this.lastNumbers.get(key) ?? 1;
    while (this.usedKeys.has(createKey(fileName))) {
      number += 1;
      fileName = `${baseName} (${number}).${extension}`;
    }
    this.lastNumbers.set(key, number);
    this.usedKeys.add(createKey(fileName));
    return fileName;
  }
}
