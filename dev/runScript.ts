import { existsSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './stack/processes';
import { SetupError } from './setupError';

/** Loads `.env`, whose values never override the environment. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(PROJECT_DIRECTORY, '.env');
  if (existsSync(filePath)) process.loadEnvFile(filePath);
}

/** Runs a command's main function, and exits with status 1 when it rejects. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
