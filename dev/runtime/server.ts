/** How to run the Python server and the mail catcher, for `npm run dev` and for the harness. */
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { LOOPBACK_ADDRESS } from './ports';
import { PROJECT_DIRECTORY, SERVER_DIRECTORY, SetupError } from './project';

const DEFAULT_DATABASE_URL = 'postgresql:///kwispel_dev';

/** Returns the interpreter of the server's Poetry environment. */
export function findPython(): string {
  const poetry = spawnSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  if (poetry.error) {
    throw new SetupError('Poetry is not on the PATH: install it from https://python-poetry.org.');
  }
  const python = poetry.stdout.trim();
  if (!python || spawnSync(python, ['-c', 'import flask_cors']).status !== 0) {
    throw new SetupError("The server's packages are missing: run `poetry -C server install`.");
  }
  return python;
}

function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgresql:\/\/[^/]*\/[^/?]+/.test(databaseUrl)) {
    throw new SetupError('DATABASE_URL must look like postgresql://user:password@host/database.');
  }
  return databaseUrl;
}

export function buildServerEnvironment(
  publicHost: string,
  apiPort: number,
  smtpPort: number,
): NodeJS.ProcessEnv {
  return {
    LOG_LEVEL: 'WARNING',
    ...process.env,
    PYTHONPATH: PROJECT_DIRECTORY,
    // Without cached bytecode, importing the server takes three times as long.
    PYTHONDONTWRITEBYTECODE: '',
    DATABASE_URL: getDatabaseUrl(),
    SECRET_KEY: 'a secret key for development and tests only',
    PUBLIC_URL: `http://${publicHost}:${apiPort}`,
    LOOPBACK_URL: `http://${LOOPBACK_ADDRESS}:${apiPort}`,
    MAIL_SERVER: LOOPBACK_ADDRESS,
    MAIL_PORT: String(smtpPort),
    MAIL_USE_TLS: 'false',
    MAIL_DEFAULT_SENDER: 'Kwispel <kwispel@example.com>',
  };
}

export function buildGunicornArguments(host: string, port: number): string[] {
  return [
    `--bind=${host}:${port}`,
    // Open WebSockets would delay a stop by the default of 30 s.
    '--graceful-timeout=1',
    '--log-level=error',
    'dev.server.app:create_development_app()',
  ];
}

export function startMailCatcher(smtpPort: number, inboxPort: number): ChildProcess {
  const options = [`--ip=${LOOPBACK_ADDRESS}`, `--smtp=${smtpPort}`, `--web=${inboxPort}`];
  return spawn(process.execPath, [join(__dirname, 'mail-catcher.js'), ...options], {
    stdio: ['pipe', 'ignore', 'inherit'],
  });
}
