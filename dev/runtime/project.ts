import { join, resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');
export const SERVER_DIRECTORY = join(PROJECT_DIRECTORY, 'server');
export const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'var');

/** An error that the developer can fix; its message is printed without a stack trace. */
export class SetupError extends Error {}

export function getPackageBinary(name: string): string {
  return join(PROJECT_DIRECTORY, 'node_modules', '.bin', name);
}

export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
