import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { createMapData, createWorldOutline } from './createMapData';

const PAGES_DIRECTORY = path.join(__dirname, '../src/webviews');
const OUTPUT_DIRECTORY = path.join(PAGES_DIRECTORY, 'generated');

/** Forbids every network request. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'img-src data:',
  'font-src data:',
  'media-src blob: data:',
].join('; ');

function getEntryPath(pageName: string): string {
  return path.join(PAGES_DIRECTORY, pageName, 'main.ts');
}

async function bundlePage(pageName: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [getEntryPath(pageName)],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari15', 'chrome90'],
    loader: { '.png': 'dataurl', '.woff2': 'dataurl' },
    outdir: OUTPUT_DIRECTORY,
    write: false,
  });
  const getOutput = (extension: string): string =>
    outputFiles.find(file => file.path.endsWith(extension))?.text ?? '';

  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${getOutput('.css')}</style>
<body><script>${getOutput('.js')}</script></body>`;
}

/** The output is JSON, which Metro, Vite, Jest and TypeScript all import without a plugin. */
function writeOutput(name: string, content: object): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.json`);
  const json = JSON.stringify(content);
  // Rewriting an unchanged file would make a running bundler reload the app.
  if (!existsSync(outputPath) || readFileSync(outputPath, 'utf8') !== json) {
    writeFileSync(outputPath, json);
  }
}

async function buildPage(pageName: string): Promise<void> {
  writeOutput(pageName, { html: await bundlePage(pageName) });
}

async function main(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  // As one string, the data is cheaper for TypeScript to check and for the page to parse.
  writeOutput('mapData', { json: JSON.stringify(createMapData()) });
  writeOutput('worldOutline', { path: createWorldOutline() });
  const pageNames = readdirSync(PAGES_DIRECTORY).filter(name =>
    existsSync(getEntryPath(name)),
  );
  await Promise.all(pageNames.map(buildPage));
}

main();
