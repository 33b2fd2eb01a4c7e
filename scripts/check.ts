import { existsSync, mkdirSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { concurrently, type CloseEvent } from 'concurrently';

interface CheckStep {
  name: string;
  command: string;
  cwd?: string;
}

const CACHE_DIRECTORY = '.cache/check';

function getHermesCompilerCommand(): string {
  const compilerDirectory = 'node_modules/hermes-compiler/hermesc';
  if (process.platform === 'darwin') {
    return `${compilerDirectory}/osx-bin/hermesc`;
  }
  // The only Linux build is a static x86-64 executable.
  const emulatorPrefix = process.arch === 'x64' ? '' : 'qemu-x86_64 ';
  return `${emulatorPrefix}${compilerDirectory}/linux64-bin/hermesc`;
}

function createBundleStep(platform: 'android' | 'ios'): CheckStep {
  const bundlePath = `${CACHE_DIRECTORY}/${platform}.jsbundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${CACHE_DIRECTORY}/${platform}.hbc`;
  return {
    name: `bundle:${platform}`,
    command: [
      `react-native bundle --dev false --minify false --platform ${platform} --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${sourceMapPath}`,
      `tsx scripts/checkBundleSources.ts ${sourceMapPath}`,
      // Unsupported syntax is rejected before the optimizer runs, so -O0 skips that slow phase.
      `${getHermesCompilerCommand()} -O0 -w -emit-binary -out ${bytecodePath} ${bundlePath}`,
    ].join(' && '),
  };
}

/** A directory with its own package.json is omitted: `npm ci` does not install its dependencies. */
function findTypeScriptSubprojects(): string[] {
  return ['.', 'src']
    .flatMap(parent => readdirSync(parent).map(name => path.join(parent, name)))
    .filter(directory => existsSync(path.join(directory, 'tsconfig.json')))
    .filter(directory => !existsSync(path.join(directory, 'package.json')));
}

function createTypeScriptStep(directory: string, name = directory): CheckStep {
  return {
    name: `tsc:${name}`,
    command: `tsc --project ${directory} --noEmit --incremental --tsBuildInfoFile ${CACHE_DIRECTORY}/${name}.tsbuildinfo`,
  };
}

/** The slowest steps come first, so that the others fill the remaining cores. */
function listSteps(): CheckStep[] {
  return [
    createBundleStep('android'),
    createBundleStep('ios'),
    createTypeScriptStep('.', 'app'),
    ...findTypeScriptSubprojects().map(directory =>
      createTypeScriptStep(directory),
    ),
    {
      name: 'eslint',
      command: `eslint --max-warnings 0 --cache --cache-location ${CACHE_DIRECTORY}/eslint .`,
    },
    {
      name: 'prettier',
      command: `prettier --check --cache --cache-location ${CACHE_DIRECTORY}/prettier .`,
    },
    {
      name: 'codegen',
      command: `react-native codegen --outputPath ${CACHE_DIRECTORY}/codegen`,
    },
    { name: 'autolinking', command: 'tsx scripts/checkAutolinking.ts' },
    { name: 'mypy', cwd: 'server', command: '.venv/bin/mypy' },
    {
      name: 'ruff',
      cwd: 'server',
      command: '.venv/bin/ruff check && .venv/bin/ruff format --check',
    },
    {
      name: 'api:openapi',
      cwd: 'server',
      command: '.venv/bin/python -m dev.print_openapi | diff -u openapi.json -',
    },
    { name: 'api:types', command: 'npm run -s generate:api-types -- --check' },
  ];
}

/** Selects the steps whose names start with one of `prefixes`, or every step if there are none. */
function selectSteps(steps: CheckStep[], prefixes: string[]): CheckStep[] {
  if (prefixes.length === 0) {
    return steps;
  }
  return prefixes.flatMap(prefix => {
    const matchingSteps = steps.filter(step => step.name.startsWith(prefix));
    if (matchingSteps.length === 0) {
      const stepNames = steps.map(step => step.name).join(', ');
      console.error(`Unknown check "${prefix}". Expected one of: ${stepNames}`);
      process.exit(2);
    }
    return matchingSteps;
  });
}

function reportFailures(closeEvents: CloseEvent[]): void {
  const failedStepNames = closeEvents
    .filter(event => event.exitCode !== 0)
    .map(event => event.command.name);
  console.error(`\nFailed checks: ${failedStepNames.join(', ')}`);
  process.exitCode = 1;
}

function main(): void {
  const steps = selectSteps(listSteps(), process.argv.slice(2));
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  // concurrently counts an interrupted command as a success.
  process.once('SIGINT', () => {
    process.exitCode = 130;
  });
  concurrently(steps, {
    maxProcesses: availableParallelism(),
    padPrefix: true,
  }).result.catch(reportFailures);
}

main();
