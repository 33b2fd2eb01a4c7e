import { readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_PATH_PATTERN = /^(__tests__|bench|dev|e2e|scripts)\//;

/** Fails if the source map of a release bundle lists a development-only module. */
function main(): void {
  const sourceMapPath = process.argv[2];
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const modulePaths = sourceMap.sources.map(source =>
    path.relative('.', source),
  );
  // Paths in an unexpected form would match no pattern, and the check would always pass.
  if (!modulePaths.includes('index.js')) {
    throw new Error(`Source map lacks index.js: path=${sourceMapPath}`);
  }
  const developmentPaths = modulePaths.filter(modulePath =>
    DEVELOPMENT_PATH_PATTERN.test(modulePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `Bundle contains development modules: ${developmentPaths.join(', ')}`,
    );
  }
  console.log(`None of the ${modulePaths.length} modules is development-only`);
}

main();
