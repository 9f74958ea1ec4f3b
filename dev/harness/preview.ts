import { once } from 'node:events';
import { join } from 'node:path';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { exportProject } from '../runtime/expo';
import { findFreePort, LOOPBACK_ADDRESS } from '../runtime/ports';
import { OUTPUT_DIRECTORY } from '../runtime/project';

const EXPORT_DIRECTORY = join(OUTPUT_DIRECTORY, 'preview');

export interface Preview {
  url: string;
  stop(): void;
}

/** Exports the browser preview and serves it, unless PREVIEW_URL names a running one. */
export async function startPreview(): Promise<Preview> {
  if (process.env.PREVIEW_URL) {
    return { url: new URL(process.env.PREVIEW_URL).origin, stop: () => undefined };
  }
  exportProject('dev/preview', EXPORT_DIRECTORY, ['--platform=web']);

  const app = new Hono()
    .use(serveStatic({ root: EXPORT_DIRECTORY }))
    .use(serveStatic({ root: EXPORT_DIRECTORY, path: 'index.html' }));
  const port = await findFreePort();
  const server = serve({ fetch: app.fetch, hostname: LOOPBACK_ADDRESS, port });
  await once(server, 'listening');
  return { url: `http://${LOOPBACK_ADDRESS}:${port}`, stop: () => server.close() };
}
