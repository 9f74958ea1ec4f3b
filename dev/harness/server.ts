/** The real server under gunicorn, on a temporary database, with a mail catcher. */
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

import { findFreePort, LOOPBACK_ADDRESS, waitForUrl } from '../runtime/ports';
import { SERVER_DIRECTORY, SetupError } from '../runtime/project';
import {
  buildGunicornArguments,
  buildServerEnvironment,
  findPython,
  startMailCatcher,
} from '../runtime/server';

export interface ServerOptions {
  /** Whether the database holds the demo places. It always holds the test logins. */
  hasDemoPlaces?: boolean;
  /** The arguments of a Python command that adds data before the server starts. */
  seedArguments?: string[];
}

/** Plain data, so that Jest's global set-up can pass it to the test files. */
export interface ServerUrls {
  apiUrl: string;
  inboxUrl: string;
}

export interface Server extends ServerUrls {
  stop(): Promise<void>;
}

async function waitUntilServing(child: ChildProcess, url: string): Promise<void> {
  const exitController = new AbortController();
  child.once('exit', () => exitController.abort());
  await waitForUrl(url, exitController.signal).catch(() => {
    throw new SetupError(`The process for ${url} exited before it answered; its error is above.`);
  });
}

export async function startServer(options: ServerOptions = {}): Promise<Server> {
  const { hasDemoPlaces, seedArguments = [] } = options;
  const python = findPython();
  const [apiPort, smtpPort, inboxPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  const apiUrl = `http://${LOOPBACK_ADDRESS}:${apiPort}`;
  const inboxUrl = `http://${LOOPBACK_ADDRESS}:${inboxPort}`;

  const api = spawn(
    python,
    [
      '-m',
      'dev.server.temporary_server',
      ...(hasDemoPlaces ? ['--demo-places'] : []),
      ...seedArguments.map((argument) => `--seed-argument=${argument}`),
      '--workers=2',
      ...buildGunicornArguments(LOOPBACK_ADDRESS, apiPort),
    ],
    {
      cwd: SERVER_DIRECTORY,
      // Each client names an address of its own, so that the per-address throttle counts it alone.
      env: {
        ...buildServerEnvironment(LOOPBACK_ADDRESS, apiPort, smtpPort),
        TRUSTED_PROXY_HOPS: '1',
        // Several of these servers share PostgreSQL's 100 connections.
        DATABASE_POOL_SIZE: '3',
      },
      stdio: ['pipe', 'inherit', 'inherit'],
    },
  );
  const mailCatcher = startMailCatcher(smtpPort, inboxPort);
  const exits = [once(api, 'exit'), once(mailCatcher, 'exit')];

  async function stop(): Promise<void> {
    api.stdin.end();
    mailCatcher.kill();
    await Promise.all(exits);
  }

  try {
    await Promise.all([
      waitUntilServing(api, `${apiUrl}/health`),
      waitUntilServing(mailCatcher, `${inboxUrl}/healthz`),
    ]);
  } catch (error) {
    await stop();
    throw error;
  }
  return { apiUrl, inboxUrl, stop };
}
