import { loadEnvironmentFile, runScript } from './runScript';
import { SetupError } from './setupError';
import { findChromium } from './stack/chromium';
import { ensureDatabase, getDatabaseUrl } from './stack/database';
import { startProcess } from './stack/processes';

// The suites run in sequence, because each of them uses every core.
const SUITES: Record<string, [command: string, commandArguments: string[]]> = {
  go: ['go', ['-C', 'server', 'test', '-count=1', './...']],
  jest: [process.execPath, ['node_modules/jest/bin/jest.js']],
  playwright: [process.execPath, ['node_modules/@playwright/test/cli.js', 'test']],
};

async function runTests(): Promise<void> {
  process.on('SIGTERM', () => process.exit(1));
  loadEnvironmentFile();
  const requestedNames = process.argv.slice(2);
  const unknownName = requestedNames.find((name) => !Object.hasOwn(SUITES, name));
  if (unknownName) throw new SetupError(`Suite must be one of ${Object.keys(SUITES).join(', ')}, got ${unknownName}.`);
  const suites = Object.entries(SUITES).filter(
    ([name]) => requestedNames.length === 0 || requestedNames.includes(name),
  );

  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);
  // Reports a missing browser now, not after the other suites have run.
  if (suites.some(([name]) => name === 'playwright')) findChromium();

  const failedNames: string[] = [];
  for (const [name, [command, commandArguments]] of suites) {
    console.log(`\nRunning the ${name} suite`);
    const { exitStatus } = await startProcess(command, commandArguments, {
      environment: { DATABASE_URL: databaseUrl },
    });
    if ((await exitStatus) !== 0) failedNames.push(name);
  }
  if (failedNames.length > 0) throw new SetupError(`\nFailed suites: ${failedNames.join(', ')}`);
  console.log('\nAll suites passed.');
}

runScript(runTests);
