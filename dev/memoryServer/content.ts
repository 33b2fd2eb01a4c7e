import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { CatalogueResponse } from '../../src/api/types';
import type { CatalogueName } from '../../src/models/catalogues';
import { HttpError } from './HttpError';

const CONTENT_DIRECTORY = path.join(__dirname, '../../content');
const TUTORIAL_FILE_PATTERN = /^\/tutorials\/[a-z0-9-]+\.(mp4|png)$/;

export function readCatalogue(name: CatalogueName): CatalogueResponse {
  const directory = path.join(CONTENT_DIRECTORY, name);
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  const entries = fileNames
    .filter(fileName => fileName.endsWith('.json'))
    .sort()
    .map(fileName =>
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    );
  return { entries };
}

export function readTutorialFile(urlPath: string): Uint8Array {
  const filePath = path.join(CONTENT_DIRECTORY, urlPath);
  if (!TUTORIAL_FILE_PATTERN.test(urlPath) || !existsSync(filePath)) {
    throw new HttpError(404, 'not_found');
  }
  return new Uint8Array(readFileSync(filePath));
}
