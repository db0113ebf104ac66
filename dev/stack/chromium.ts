import { existsSync } from 'node:fs';
import path from 'node:path';

import { SetupError } from '../setupError';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns `CHROMIUM_PATH`, or the first Chromium or Chrome on `PATH` or in the macOS applications directory. */
export function findChromium(environment: Record<string, string | undefined> = process.env): string {
  const configuredPath = environment.CHROMIUM_PATH;
  if (configuredPath && !existsSync(configuredPath))
    throw new SetupError(`CHROMIUM_PATH must name a file, got ${configuredPath}.`);
  const directories = (environment.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = configuredPath || [...candidates, ...MACOS_PATHS].find((candidate) => existsSync(candidate));
  if (!executablePath) throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env.');
  return executablePath;
}
