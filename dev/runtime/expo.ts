import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { getPackageBinary, PROJECT_DIRECTORY } from './project';

/** Expo CLI needs no account, update check or service discovery for this project. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Writes a production bundle of `projectRoot`. Expo's output is shown only in a failure. */
export async function exportProject(
  projectRoot: string,
  outputDirectory: string,
  options: string[],
): Promise<void> {
  await promisify(execFile)(
    getPackageBinary('expo'),
    ['export', `--output-dir=${outputDirectory}`, ...options],
    {
      cwd: join(PROJECT_DIRECTORY, projectRoot),
      env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
    },
  );
}
