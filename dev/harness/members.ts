/** Guests and members of the real API. */
import { randomInt, randomUUID } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../../src/lib/api/schema';
import type { Schemas } from '../../src/lib/api/types';
import users from '../server/data/users.json';

import { takeMail } from './inbox';
import type { ServerUrls } from './server';

export type { Schemas };
export type ApiClient = Client<paths>;

export interface Member {
  token: string;
  user: Schemas['Profile'];
  id: string;
  email: string;
  password: string;
  /** A typed client that is signed in as this member. */
  api: ApiClient;
}

/** Returns the headers of a new client behind a proxy, in the range reserved for benchmarks. */
export function createProxyHeaders(): Record<string, string> {
  return { 'X-Forwarded-For': `198.18.${randomInt(256)}.${randomInt(256)}` };
}

export function createApiClient({ apiUrl }: ServerUrls, token?: string): ApiClient {
  const authorization = token ? { Authorization: `Bearer ${token}` } : {};
  return createClient({ baseUrl: apiUrl, headers: { ...createProxyHeaders(), ...authorization } });
}

/** Returns the body of a successful response, and throws for any other. */
export async function getData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}

function buildMember(
  server: ServerUrls,
  grant: Schemas['SessionGrant'],
  { email, password }: Schemas['PasswordSignIn'],
): Member {
  return {
    ...grant,
    id: grant.user.id,
    email,
    password,
    api: createApiClient(server, grant.token),
  };
}

/** Registers a new member and proves their address with the mailed code. */
export async function createMember(
  server: ServerUrls,
  fields: Partial<Schemas['Registration']> = {},
): Promise<Member> {
  const guest = createApiClient(server);
  const body = {
    email: `${randomUUID().slice(0, 8)}@example.com`,
    password: users.password,
    displayName: 'Robin',
    ...fields,
  };
  const { challengeId } = await getData(guest.POST('/auth/register', { body }));
  const { code } = await takeMail(server, body.email);
  const grant = await getData(guest.POST('/auth/verify', { body: { challengeId, code } }));
  return buildMember(server, grant, body);
}

export async function signInAs(
  server: ServerUrls,
  login: keyof typeof users.logins,
): Promise<Member> {
  const body = { email: users.logins[login].email, password: users.password };
  const grant = await getData(createApiClient(server).POST('/auth/password', { body }));
  return buildMember(server, grant, body);
}
