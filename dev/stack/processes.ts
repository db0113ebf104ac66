import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { SetupError } from '../setupError';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const EXPO_CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli');

const STOP_TIMEOUT_MS = 5_000;

export type Environment = Record<string, string | undefined>;

export interface ProcessOptions {
  /** Added to this process's environment. An undefined value removes the variable. */
  environment?: Environment;
  workingDirectory?: string;
  /** Receives each line of standard output and standard error. Without it, both are inherited. */
  onLine?: (line: string) => void;
  /** Runs the child in its own process group, so that stopping it also stops the processes that it started. */
  hasOwnProcessGroup?: boolean;
}

export interface RunningProcess {
  pid: number;
  /** Resolves with the exit status, or with null when a signal ended the process. */
  exitStatus: Promise<number | null>;
  /** Sends SIGTERM at once, and SIGKILL if the process outlasts the timeout. */
  stop(): Promise<void>;
}

const runningProcesses = new Set<RunningProcess>();
process.on('exit', () => void stopAllProcesses());

/** Starts a child process that ends with this one. */
export async function startProcess(
  command: string,
  commandArguments: string[],
  { environment, workingDirectory = PROJECT_DIRECTORY, onLine, hasOwnProcessGroup }: ProcessOptions = {},
): Promise<RunningProcess> {
  const options: SpawnOptions = {
    cwd: workingDirectory,
    detached: hasOwnProcessGroup,
    env: { ...process.env, ...environment },
    stdio: onLine ? ['ignore', 'pipe', 'pipe'] : ['ignore', 'inherit', 'inherit'],
  };
  const child = spawn(command, commandArguments, options);
  await once(child, 'spawn').catch((error: Error) => {
    throw new SetupError(`Cannot run ${command} (${error.message}). Install it and add it to PATH.`);
  });
  const pid = child.pid as number;
  for (const input of [child.stdout, child.stderr]) {
    if (input && onLine) createInterface({ input }).on('line', onLine);
  }
  const exitStatus = once(child, 'close').then(([status]) => {
    runningProcesses.delete(runningProcess);
    return status as number | null;
  });

  function sendSignal(signal: NodeJS.Signals): void {
    if (!runningProcesses.has(runningProcess)) return;
    try {
      process.kill(hasOwnProcessGroup ? -pid : pid, signal);
    } catch (error) {
      // ESRCH means that the process has already ended.
      if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
    }
  }

  async function stop(): Promise<void> {
    sendSignal('SIGTERM');
    const killTimer = setTimeout(() => sendSignal('SIGKILL'), STOP_TIMEOUT_MS);
    await exitStatus;
    clearTimeout(killTimer);
  }

  const runningProcess = { pid, exitStatus, stop };
  runningProcesses.add(runningProcess);
  return runningProcess;
}

export async function stopAllProcesses(): Promise<void> {
  await Promise.all([...runningProcesses].map(({ stop }) => stop()));
}

/** Runs a command to completion. Its output is shown only if it fails, in the error's message. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  options: Omit<ProcessOptions, 'onLine'> = {},
): Promise<void> {
  const lines: string[] = [];
  const { exitStatus } = await startProcess(command, commandArguments, {
    ...options,
    onLine: (line) => lines.push(line),
  });
  const status = await exitStatus;
  if (status === 0) return;
  const commandLine = [path.basename(command), ...commandArguments].join(' ');
  throw new SetupError(`${commandLine} exited with status ${status}:\n${lines.join('\n')}`);
}
