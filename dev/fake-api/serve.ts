/** Serves a fake API over HTTP and Socket.IO. */
import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type HttpBindings, serve } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { Server as SocketServer } from 'socket.io';

import type { Profile } from '@/lib/api/types';

import type { Server } from '../harness/server';
import { LOOPBACK_ADDRESS } from '../runtime/ports';
import users from '../server/data/users.json';

import type { FakeApi, Fault } from './index';
import type { Mail } from './store';

function renderMail({ code, linkToken }: Mail): string {
  return [code, linkToken && `kwispel://sign-in#token=${linkToken}`].filter(Boolean).join('\n');
}

function createHttpApp(fakeApi: FakeApi) {
  const app = new Hono<{ Bindings: HttpBindings }>();
  app.use(cors({ exposeHeaders: ['Retry-After'] }));

  // The part of the mail catcher's API that dev/harness reads.
  app.get('/fake/email', (context) => {
    const recipient = context.req.query('headers.to');
    const mails = fakeApi.store.mails.filter(({ to }) => !recipient || to === recipient);
    return context.json(mails.map((mail) => ({ ...mail, text: renderMail(mail) })));
  });
  app.delete('/fake/email/:id', (context) => {
    fakeApi.store.mails = fakeApi.store.mails.filter(({ id }) => id !== context.req.param('id'));
    return context.body(null, 204);
  });

  app.post('/fake/faults', async (context) => {
    const { route, ...fault } = await context.req.json<Fault & { route: string }>();
    fakeApi.addFault(route, fault);
    return context.body(null, 204);
  });
  app.delete('/fake/faults', (context) => {
    fakeApi.clearFaults();
    return context.body(null, 204);
  });

  app.all('*', (context) =>
    fakeApi.fetch(context.req.raw).catch(() => {
      context.env.outgoing.destroy();
      return RESPONSE_ALREADY_SENT;
    }),
  );
  app.onError((error, context) => context.text(error.message, 400));
  return app;
}

/** Listens on `port`, or on any free port for 0. */
export async function serveFakeApi(fakeApi: FakeApi, port: number): Promise<Server> {
  const server = serve({ fetch: createHttpApp(fakeApi).fetch, hostname: LOOPBACK_ADDRESS, port });
  const socketServer = new SocketServer(server as HttpServer, { transports: ['websocket'] });
  fakeApi.watchPlaceChanges((change) => socketServer.emit('place_changed', change));
  await once(server, 'listening');
  const apiUrl = `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;
  return { apiUrl, inboxUrl: `${apiUrl}/fake`, stop: () => socketServer.close() };
}

/** Adds the logins that the development server has. */
export function createTestLogins(fakeApi: FakeApi): void {
  for (const { email, displayName, role } of Object.values(users.logins)) {
    fakeApi.createUser({
      email,
      displayName,
      role: role as Profile['role'],
      password: users.password,
    });
  }
}
