import { createProxyHeaders } from '../../../dev/harness/members';
import type { Server, ServerUrls } from '../../../dev/harness/server';

import { checkResponse } from './openapi';

// The first start of the Flask server builds its template database.
const START_TIMEOUT_MS = 180_000;

export type Caller = { token: string } | null;

export const GUEST = null;

/** The addresses of the server under test, set before the first test. */
export const server: ServerUrls = { apiUrl: '', inboxUrl: '' };

export function setUpServer(startServer: () => Promise<Server>) {
  let runningServer: Server | undefined;

  beforeAll(async () => {
    runningServer = await startServer();
    Object.assign(server, runningServer);
  }, START_TIMEOUT_MS);

  afterAll(() => runningServer?.stop());
}

/** Sends `route`, such as `GET /me`, and checks the response against the OpenAPI document. */
export async function sendRequest(caller: Caller, route: string, content?: object) {
  const [method, path] = route.split(/ (.*)/);
  const isJson = content && !(content instanceof FormData);
  const url = new URL(path, server.apiUrl);
  const response = await fetch(url, {
    method,
    headers: {
      ...createProxyHeaders(),
      ...(caller && { Authorization: `Bearer ${caller.token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(content) : content,
  });

  const { status, headers } = response;
  const hasJsonBody = status !== 204 && headers.get('Content-Type') === 'application/json';
  const body = await (hasJsonBody ? response.json() : response.arrayBuffer());
  checkResponse(method, url.pathname, status, body);
  return { status, headers, body };
}

/** Returns the body of a GET that must succeed. */
export async function getBody(caller: Caller, path: string) {
  const { status, body } = await sendRequest(caller, `GET ${path}`);
  expect(status).toBe(200);
  return body;
}

/** The expected shape of an error response, for `toMatchObject`. */
export function buildRefusal(status: number, code: string, details: object = {}) {
  return { status, body: { code, details } };
}

export function buildFieldRefusal(fieldName: string) {
  return buildRefusal(422, 'validation_failed', { fields: { [fieldName]: [expect.any(String)] } });
}
