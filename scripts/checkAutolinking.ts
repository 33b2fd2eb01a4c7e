import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];

function isNativeLibrary(packageName: string): boolean {
  return readdirSync(path.join('node_modules', packageName)).some(
    name => name === 'android' || name.endsWith('.podspec'),
  );
}

/** Fails unless `react-native config` links each native dependency on both platforms. */
function main(): void {
  const manifest = JSON.parse(readFileSync('package.json', 'utf8'));
  const config = JSON.parse(
    execFileSync('react-native', ['config'], { encoding: 'utf8' }),
  );
  const libraryNames = Object.keys(manifest.dependencies).filter(
    name => name !== 'react-native' && isNativeLibrary(name),
  );
  const missingLinks = libraryNames.flatMap(name =>
    PLATFORMS.filter(
      platform => !config.dependencies[name]?.platforms[platform],
    ).map(platform => `${name} (${platform})`),
  );
  if (missingLinks.length > 0) {
    throw new Error(`Libraries are not linked: ${missingLinks.join(', ')}`);
  }
  console.log(`${libraryNames.length} libraries are linked on both platforms`);
}

main();
