/** Writes server/openapi.json and the app's types from it; with --check, fails if either is stale. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import openapiTS, { astToString } from 'openapi-typescript';

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`.\n\n';

function renderDocument(): string {
  return execFileSync('poetry', ['-C', 'server', 'run', 'flask', '--app', 'kwispel', 'spec'], {
    encoding: 'utf8',
    // The app factory requires these settings; rendering the document uses none of them.
    env: {
      ...process.env,
      DATABASE_URL: 'postgresql:///unused',
      SECRET_KEY: 'unused'.repeat(6),
      PUBLIC_URL: 'http://localhost',
    },
  });
}

async function main(): Promise<void> {
  const document = renderDocument();
  const types = astToString(await openapiTS(document, { defaultNonNullable: false }));
  const contentByPath = {
    'server/openapi.json': document,
    'src/lib/api/schema.ts': HEADER + types,
  };

  for (const [path, content] of Object.entries(contentByPath)) {
    if (!process.argv.includes('--check')) {
      writeFileSync(path, content);
    } else if (readFileSync(path, 'utf8') !== content) {
      console.error(`${path} is out of date: run \`npm run generate:api\`.`);
      process.exitCode = 1;
    }
  }
}

void main();
