/** `npm run dev`: prepares the database, then runs the API, the mail catcher and both bundlers. */
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';

import { EXPO_ENVIRONMENT } from './runtime/expo';
import { isPortFree, LOOPBACK_ADDRESS, waitForUrl } from './runtime/ports';
import { superviseProcesses } from './runtime/processes';
import {
  getPackageBinary,
  OUTPUT_DIRECTORY,
  runScript,
  SERVER_DIRECTORY,
  SetupError,
} from './runtime/project';
import {
  buildGunicornArguments,
  buildServerEnvironment,
  findPython,
  startMailCatcher,
} from './runtime/server';
import users from './server/data/users.json';

const DEFAULT_API_PORT = 8000;
const MIN_NODE_VERSION = '20.19';

function checkNodeVersion(): void {
  if (process.versions.node.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0) {
    throw new SetupError(
      `Node ${process.version} is too old: install ${MIN_NODE_VERSION} or later.`,
    );
  }
}

async function resolvePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  if (!(await isPortFree(port))) {
    throw new SetupError(`Port ${port} is not available: free it, or set ${variableName}.`);
  }
  return port;
}

async function resolvePorts() {
  return {
    api: await resolvePort('API_PORT', DEFAULT_API_PORT),
    phone: await resolvePort('PHONE_PORT', 8081),
    preview: await resolvePort('PREVIEW_PORT', 8082),
    inbox: await resolvePort('INBOX_PORT', 8025),
    smtp: await resolvePort('SMTP_PORT', 1025),
  };
}

type Ports = Awaited<ReturnType<typeof resolvePorts>>;

/** Returns the address at which a phone on the same network reaches this machine. */
function findNetworkHost(): string {
  const networkAddress = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.NETWORK_HOST || (networkAddress?.address ?? LOOPBACK_ADDRESS);
}

function prepareDatabase(python: string, environment: NodeJS.ProcessEnv): void {
  const { status } = spawnSync(python, ['-m', 'dev.server.prepare'], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

function startApi(python: string, environment: NodeJS.ProcessEnv, port: number): ChildProcess {
  const options = ['--reload', '--workers=1', ...buildGunicornArguments('0.0.0.0', port)];
  return spawn(python, ['-m', 'gunicorn', ...options], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'inherit', 'inherit'],
    // Out of reach of Ctrl-C, on which gevent workers print a stack trace.
    detached: true,
  });
}

function startPreviewBundler(port: number): ChildProcess {
  return spawn(getPackageBinary('expo'), ['start', 'dev/preview', `--port=${port}`], {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function startPhoneBundler(ports: Ports, host: string): ChildProcess {
  return spawn(getPackageBinary('expo'), ['start', '--dev-client', `--port=${ports.phone}`], {
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      // Opt-in, because with its QR code and keyboard commands Expo also downloads a debugger.
      EXPO_UNSTABLE_HEADLESS: process.argv.includes('--interactive') ? '0' : '1',
      API_URL: `http://${host}:${ports.api}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    stdio: 'inherit',
  });
}

async function printSummaryWhenReady(ports: Ports, host: string): Promise<void> {
  await Promise.all([
    waitForUrl(`http://${LOOPBACK_ADDRESS}:${ports.api}/health`),
    waitForUrl(`http://${LOOPBACK_ADDRESS}:${ports.inbox}/healthz`),
    waitForUrl(`http://localhost:${ports.phone}/status`),
    waitForUrl(`http://localhost:${ports.preview}/status`),
  ]);
  const query = ports.api === DEFAULT_API_PORT ? '' : `/?api=http://localhost:${ports.api}`;
  const { member, newMember, moderator } = users.logins;
  console.log(`
Kwispel is running. Ctrl-C stops it.

  Browser preview   http://localhost:${ports.preview}${query}
  Phones            http://${host}:${ports.phone} (in a development build)
  API               http://${host}:${ports.api}
  Mail inbox        http://localhost:${ports.inbox}

Test logins, all with the password ${users.password}

  Member            ${member.email}
  New member        ${newMember.email}
  Moderator         ${moderator.email}
`);
}

runScript(async () => {
  checkNodeVersion();
  const python = findPython();
  const ports = await resolvePorts();
  const host = findNetworkHost();
  const serverEnvironment = {
    MEDIA_DIRECTORY: join(OUTPUT_DIRECTORY, 'media'),
    TILE_CACHE_DIRECTORY: join(OUTPUT_DIRECTORY, 'tiles'),
    ...buildServerEnvironment(host, ports.api, ports.smtp),
  };
  prepareDatabase(python, serverEnvironment);

  const exitCode = superviseProcesses([
    startApi(python, serverEnvironment, ports.api),
    startMailCatcher(ports.smtp, ports.inbox),
    startPreviewBundler(ports.preview),
    startPhoneBundler(ports, host),
  ]);
  void printSummaryWhenReady(ports, host);
  process.exit(await exitCode);
});
