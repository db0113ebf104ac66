import { runCommand, startProcess, stopAllProcesses } from '../processes';

it('reports the output of a command that fails', async () => {
  const command = runCommand(process.execPath, ['--eval', 'console.error("no " + "space"); process.exit(3)']);
  await expect(command).rejects.toThrow('exited with status 3:\nno space');
});

it('names a command that is not installed', async () => {
  await expect(runCommand('kilopost-missing-command', [])).rejects.toThrow('Cannot run kilopost-missing-command');
});

it('stops every running process', async () => {
  const startIdleProcess = () => startProcess(process.execPath, ['--eval', 'setInterval(() => {}, 1000)']);
  const children = [await startIdleProcess(), await startIdleProcess()];
  await stopAllProcesses();
  expect(await Promise.all(children.map(({ exitStatus }) => exitStatus))).toEqual([null, null]);
});

it('stops the descendants of a process that has its own group', async () => {
  let resolveStart: () => void;
  const hasStarted = new Promise<void>((resolve) => (resolveStart = resolve));
  // The descendant holds the output pipe, so the exit status arrives only once it has ended too.
  const child = await startProcess('sh', ['-c', 'sleep 600 & echo started; wait'], {
    hasOwnProcessGroup: true,
    onLine: () => resolveStart(),
  });
  await hasStarted;
  await child.stop();
  expect(await child.exitStatus).toBeNull();
});
