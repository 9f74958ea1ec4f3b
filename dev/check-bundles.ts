/** Exports the iOS and Android bundles, and checks their size and their modules. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { exportProject } from './runtime/expo';
import { OUTPUT_DIRECTORY, runScript } from './runtime/project';
import users from './server/data/users.json';

const EXPORT_DIRECTORY = join(OUTPUT_DIRECTORY, 'bundles');
const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 7_000_000;
const ENTRY_MODULE = '/index.ts';
const DEVELOPMENT_MODULE = /^\/(dev|test)\/|\/node_modules\/(leaflet|react-dom|react-native-web)\//;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform: Platform): string[] {
  const bundlePath = readJson<ExportMetadata>('metadata.json').fileMetadata[platform].bundle;
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const bundle = readFileSync(join(EXPORT_DIRECTORY, bundlePath));
  const size = bundle.length;
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  const problems = sources
    .filter((source) => DEVELOPMENT_MODULE.test(source))
    .map((source) => `holds the development module ${source}`);
  // A source map lists no JSON modules.
  if (bundle.includes(users.password)) {
    problems.push('holds the password of the test logins');
  }
  if (!sources.includes(ENTRY_MODULE)) {
    problems.push(`has no source named ${ENTRY_MODULE}, so its module paths cannot be checked`);
  }
  if (size > MAX_BUNDLE_BYTES) {
    problems.push(`has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  return problems.map((problem) => `The ${platform} bundle ${problem}.`);
}

runScript(async () => {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  exportProject('.', EXPORT_DIRECTORY, [
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    '--source-maps',
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ]);

  for (const problem of PLATFORMS.flatMap(checkBundle)) {
    console.error(problem);
    process.exitCode = 1;
  }
});
