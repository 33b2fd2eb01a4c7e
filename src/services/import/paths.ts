// Paths of imported files use "/" as their separator.

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Includes the trailing separator. Empty for a file in the root directory. */
export function getDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

export function removeExtension(path: string): string {
  return path.replace(/\.[^./]+$/, '');
}

/** Returns the deepest directory that holds all of `paths`, in the form of `getDirectory`. */
export function findCommonDirectory(paths: readonly string[]): string {
  let directory = getDirectory(paths[0] ?? '');
  for (const path of paths) {
    while (!path.startsWith(directory)) {
      directory = getDirectory(directory.slice(0, -1));
    }
  }
  return directory;
}

/** Resolves "." and ".." segments. A path that leaves the root retains its leading "..". */
export function normalizePath(path: string): string {
  const segments: string[] = [];
  for (const segment of path.split('/')) {
    if (segment === '..' && segments.length > 0 && segments.at(-1) !== '..') {
      segments.pop();
    } else if (segment !== '.' && segment !== '') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}

export function isMarkdownPath(path: string): boolean {
  return /\.(md|markdown|mdown|mkd)$/i.test(path);
}

export function isImagePath(path: string): boolean {
  return /\.(png|jpe?g|gif|webp|bmp|heic|heif|avif)$/i.test(path);
}

export function isZipPath(path: string): boolean {
  return /\.zip$/i.test(path);
}

export function isTablePath(path: string): boolean {
  return /\.(csv|tsv|tab)$/i.test(path);
}

export function isSpreadsheetPath(path: string): boolean {
  return /\.(xlsx?|xlsm|ods|numbers)$/i.test(path);
}

export function isPlainTextPath(path: string): boolean {
  return /\.txt$/i.test(path);
}
