import { randomInt, randomUUID } from 'node:crypto';

import type { Hono } from 'hono';
import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';

import { findUserByEmail, grantSession, insertUser } from '../accounts';
import { createError, createFieldError } from '../errors';
import { requireActiveUser, requireSession } from '../guards';
import { displayNameSchema, languageSchema, parseBody } from '../inputs';
import {
  type ChallengeRow,
  deleteRows,
  getCurrentTime,
  isOlderThan,
  selectRows,
  type Store,
  type UserRow,
} from '../store';

const CHALLENGE_LIFETIME_MS = 10 * 60_000;
const RECENT_SESSION_AGE_MS = 10 * 60_000;
const MAX_WRONG_CODE_COUNT = 5;

const emailSchema = z.string().trim().toLowerCase().pipe(z.email());
const newPasswordSchema = z.string().min(8).max(128);

const emailSignInSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('nl'),
}) satisfies z.ZodType<Schemas['EmailSignIn']>;

const registrationSchema = emailSignInSchema.extend({
  password: newPasswordSchema,
  displayName: displayNameSchema,
}) satisfies z.ZodType<Schemas['Registration']>;

const verificationSchema: z.ZodType<Schemas['Verification']> = z.object({
  token: z.string().nullish(),
  challengeId: z.guid().nullish(),
  code: z
    .string()
    .regex(/^\d{6}$/)
    .nullish(),
});

const passwordSignInSchema: z.ZodType<Schemas['PasswordSignIn']> = z.object({
  email: emailSchema,
  password: z.string().min(1),
});

const passwordChangeSchema: z.ZodType<Schemas['PasswordChange']> = z.object({
  password: newPasswordSchema,
  currentPassword: z.string().min(1).nullish(),
});

function generateCode(): string {
  return String(randomInt(100_000, 1_000_000));
}

function sendChallenge(
  store: Store,
  fields: Omit<ChallengeRow, 'id' | 'wrongCodeCount' | 'createdAt'>,
): Schemas['Challenge'] {
  store.limits.mails.charge(fields.email);
  const id = randomUUID();
  store.challenges.set(id, { ...fields, id, wrongCodeCount: 0, createdAt: getCurrentTime() });
  store.mails.push({ id, to: fields.email, code: fields.code, linkToken: fields.linkToken });
  return { challengeId: id };
}

function consumeChallenge(store: Store, proof: Schemas['Verification']): ChallengeRow {
  if (Boolean(proof.token) === Boolean(proof.challengeId && proof.code)) {
    throw createFieldError(['token']);
  }
  const [challenge] = selectRows(store.challenges, ({ id, linkToken }) =>
    proof.token ? linkToken === proof.token : id === proof.challengeId,
  );
  if (!challenge || isOlderThan(challenge, CHALLENGE_LIFETIME_MS)) {
    throw createError('invalid_credentials', { reason: 'expired' });
  }
  if (!proof.token && proof.code !== challenge.code) {
    challenge.wrongCodeCount += 1;
    if (challenge.wrongCodeCount === MAX_WRONG_CODE_COUNT) store.challenges.delete(challenge.id);
    throw createError('invalid_credentials', { reason: 'wrong_code' });
  }
  store.challenges.delete(challenge.id);
  return challenge;
}

function authenticateUser(store: Store, email: string, password: string): UserRow | undefined {
  store.limits.wrongPasswords.check(email);
  const user = findUserByEmail(store, email);
  if (user?.password === password) return user;
  store.limits.wrongPasswords.charge(email);
  return undefined;
}

export function addAuthRoutes(app: Hono, store: Store): void {
  app.post('/auth/register', async (context) => {
    const { email, language, ...registration } = await parseBody(context, registrationSchema);
    const code = findUserByEmail(store, email) ? null : generateCode();
    const challenge = { email, language, code, linkToken: null, registration };
    return context.json(sendChallenge(store, challenge), 202);
  });

  app.post('/auth/email', async (context) => {
    const body = await parseBody(context, emailSignInSchema);
    const challenge = {
      ...body,
      code: generateCode(),
      linkToken: randomUUID(),
      registration: null,
    };
    return context.json(sendChallenge(store, challenge), 202);
  });

  app.post('/auth/verify', async (context) => {
    const proof = await parseBody(context, verificationSchema);
    const { email, language, registration } = consumeChallenge(store, proof);
    const knownUser = findUserByEmail(store, email);
    if (knownUser && registration) throw createError('invalid_credentials', { reason: 'expired' });
    const user = knownUser ?? insertUser(store, { email, language, ...registration });
    return context.json(grantSession(store, user));
  });

  app.post('/auth/password', async (context) => {
    const { email, password } = await parseBody(context, passwordSignInSchema);
    const user = authenticateUser(store, email, password);
    if (!user) throw createError('invalid_credentials');
    return context.json(grantSession(store, user));
  });

  app.delete('/auth/session', (context) => {
    store.sessions.delete(requireSession(store, context).token);
    return context.body(null, 204);
  });

  app.put('/me/password', async (context) => {
    const session = requireSession(store, context);
    const user = requireActiveUser(store, context);
    const { password, currentPassword } = await parseBody(context, passwordChangeSchema);
    if (user.email === null) throw createError('forbidden');
    const isAuthorized = currentPassword
      ? authenticateUser(store, user.email, currentPassword)
      : !isOlderThan(session, RECENT_SESSION_AGE_MS);
    if (!isAuthorized) throw createError('wrong_password');
    user.password = password;
    deleteRows(store.sessions, (other) => other.userId === user.id && other !== session);
    return context.body(null, 204);
  });
}
