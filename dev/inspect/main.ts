import { runInspect } from './runInspect';

async function main(): Promise<void> {
  // npm runs scripts in the project's root, and passes the caller's directory in INIT_CWD.
  const workingDirectory = process.env.INIT_CWD ?? process.cwd();
  const result = await runInspect(process.argv.slice(2), workingDirectory);
  result.errorLines.forEach(line => console.error(line));
  result.outputLines.forEach(line => console.log(line));
  process.exitCode = result.exitCode;
}

main();
