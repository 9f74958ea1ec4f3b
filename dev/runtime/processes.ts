import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Stops all `children` when one exits or a signal arrives, and resolves to the exit code. */
export async function superviseProcesses(children: ChildProcess[]): Promise<number> {
  const exitCodes = children.map(async (child) => {
    const [exitCode] = await once(child, 'exit');
    return Number(exitCode);
  });
  // The listeners stay, so that a second Ctrl-C cannot end this process before its children.
  const stopRequest = new Promise<number>((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve(0));
  });

  const exitCode = await Promise.race([...exitCodes, stopRequest]);
  for (const child of children) child.kill();
  await Promise.all(exitCodes);
  return exitCode;
}
