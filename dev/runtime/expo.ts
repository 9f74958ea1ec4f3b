import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { getPackageBinary, PROJECT_DIRECTORY, SetupError } from './project';

/** Expo CLI needs no account, update check or service discovery for this project. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Writes a production bundle of the Expo project in `projectRoot`. */
export function exportProject(
  projectRoot: string,
  outputDirectory: string,
  options: string[],
): void {
  const { status } = spawnSync(
    getPackageBinary('expo'),
    ['export', `--output-dir=${outputDirectory}`, ...options],
    {
      cwd: join(PROJECT_DIRECTORY, projectRoot),
      env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  if (status !== 0) {
    throw new SetupError(`The export of ${projectRoot} failed; its error is above.`);
  }
}
