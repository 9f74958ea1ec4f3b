/** Apple and Google sign-in. An identity token here is its claims as JSON, with no signature. */
import { createHash, randomUUID } from 'node:crypto';

import type { Context, Hono } from 'hono';
import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';

import { findUserByEmail, grantSession, insertUser } from '../accounts';
import { createError } from '../errors';
import { languageSchema, parseBody } from '../inputs';
import type { Store } from '../store';

const claimsSchema = z.object({ email: z.string(), nonceHash: z.string() });

const signInSchema = z.object({
  identityToken: z.string().min(1),
  nonce: z.string().min(1),
  language: languageSchema.default('nl'),
}) satisfies z.ZodType<Schemas['ProviderSignIn']>;

type IdentityClaims = z.infer<typeof claimsSchema>;

export function createIdentityToken(claims: IdentityClaims): string {
  return JSON.stringify(claims);
}

function readClaims(identityToken: string): IdentityClaims {
  try {
    return claimsSchema.parse(JSON.parse(identityToken));
  } catch {
    throw createError('invalid_credentials');
  }
}

async function signInWithProvider(store: Store, context: Context, isConfigured: boolean) {
  const { identityToken, nonce, language } = await parseBody(context, signInSchema);
  if (!isConfigured) throw createError('not_found');
  const { email, nonceHash } = readClaims(identityToken);
  const isOwnNonce = nonceHash === createHash('sha256').update(nonce).digest('hex');
  if (!isOwnNonce || store.usedNonces.has(nonce)) throw createError('invalid_credentials');
  store.usedNonces.add(nonce);
  const user = findUserByEmail(store, email) ?? insertUser(store, { email, language });
  return context.json(grantSession(store, user));
}

export function addProviderRoutes(app: Hono, store: Store): void {
  app.get('/auth/providers', (context) => context.json(store.providers));

  app.post('/auth/apple', (context) =>
    signInWithProvider(store, context, store.providers.appleClientId !== null),
  );

  app.post('/auth/google', (context) => {
    const clientId = store.providers.googleIosClientId ?? store.providers.googleAndroidClientId;
    return signInWithProvider(store, context, clientId !== null);
  });

  // The development server has the same route, in place of a provider's consent screen.
  app.post('/dev/identity/authorize', async (context) => {
    const identityToken = createIdentityToken(await parseBody(context, claimsSchema));
    return context.json({ identityToken, authorizationCode: randomUUID() });
  });
}
