import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// A stand-in for @dr.pogodin/react-native-fs over a temporary directory.

const rootPath = mkdtempSync(join(tmpdir(), 'asterism-'));

export const CachesDirectoryPath = join(rootPath, 'Caches');
export const DocumentDirectoryPath = join(rootPath, 'Documents');
export const TemporaryDirectoryPath = join(rootPath, 'tmp');

export function deleteAllFiles() {
  rmSync(rootPath, { recursive: true, force: true });
}

const stripScheme = path => path.replace('file://', '');

export const exists = async path => existsSync(stripScheme(path));
export const stat = path => fs.stat(stripScheme(path));
export const unlink = path => fs.rm(stripScheme(path), { recursive: true });
export const mkdir = path => fs.mkdir(path, { recursive: true });
export const readDir = path => fs.readdir(path, { withFileTypes: true });
export const { appendFile, rename: moveFile, writeFile } = fs;

export async function read(path, length, position) {
  const bytes = await fs.readFile(stripScheme(path));
  if (position >= bytes.length) {
    throw new Error(`Read at the end of the file: position=${position}`);
  }
  return bytes.toString('base64', position, position + length);
}
