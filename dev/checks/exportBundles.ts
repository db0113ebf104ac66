import path from 'node:path';

import { EXPO_CLI_PATH, runCommand, type Environment } from '../stack/processes';
import { RELEASE_SETTINGS } from './releaseSettings';

/** Exports release bundles with source maps under `temporaryDirectory`, and returns the output directory. */
export async function exportBundles(
  platforms: string[],
  temporaryDirectory: string,
  environment: Environment = {},
): Promise<string> {
  const outputDirectory = path.join(temporaryDirectory, 'output');
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  await runCommand(
    process.execPath,
    [EXPO_CLI_PATH, 'export', ...platformFlags, ...bytecodeFlags, '--source-maps', '--output-dir', outputDirectory],
    {
      // Metro caches inlined settings under TMPDIR. A private cache keeps the invented ones out of a real build.
      environment: { ...RELEASE_SETTINGS, TMPDIR: temporaryDirectory, ...environment },
    },
  );
  return outputDirectory;
}
