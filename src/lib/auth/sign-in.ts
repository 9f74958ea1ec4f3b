import { z } from 'zod';
import { create } from 'zustand';

import { MINUTE_MS } from '@/constants/durations';
import { callApi } from '@/lib/api/client';
import type { Schemas, SessionGrant } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';
import { getLanguage } from '@/lib/i18n/language';
import { navigationRef } from '@/lib/navigation';
import { createPersistedStore } from '@/lib/storage';
import { showSuccessToast } from '@/lib/toast';

import { getProfile, startSession } from './session';
import { continueAfterSignIn } from './sign-in-prompt';

const MAIL_LIFETIME_MS = 10 * MINUTE_MS;

export type MailRequest =
  | { purpose: 'signIn' | 'passwordReset'; email: string }
  | { purpose: 'registration'; email: string; password: string; displayName: string };

export interface MailChallenge {
  challengeId: string;
  request: MailRequest;
}

// Not in the route's parameters or on disk, because a registration holds a password.
export const challengeStore = create<{ challenge: MailChallenge | null }>(() => ({
  challenge: null,
}));

const mailStateSchema = z.object({
  passwordReset: z.object({ email: z.string(), expiresAt: z.number() }).nullable(),
  usedLinkToken: z.string().nullable(),
});

// On disk, because the system may end the app while the user is in their mail app.
const mailStateStore = createPersistedStore<z.infer<typeof mailStateSchema>>({
  name: 'signInMail',
  version: 1,
  schema: mailStateSchema,
  initialState: { passwordReset: null, usedLinkToken: null },
});

/** The address whose mail, if it is still valid, was requested to set a new password. */
function getPasswordResetEmail(): string | undefined {
  const { passwordReset } = mailStateStore.getState();
  return passwordReset && passwordReset.expiresAt > Date.now() ? passwordReset.email : undefined;
}

export async function completeSignIn(grant: SessionGrant, needsNewPassword = false): Promise<void> {
  await startSession(grant);
  mailStateStore.setState({ passwordReset: null });
  const { displayName } = grant.user;
  if (displayName && !needsNewPassword) {
    showSuccessToast(i18n.t('account.signIn.welcome', { displayName }));
  }
  continueAfterSignIn({ needsNewPassword });
}

export async function signInWithPassword(body: Schemas['PasswordSignIn']): Promise<void> {
  await completeSignIn(await callApi((client) => client.POST('/auth/password', { body })));
}

/** Sends the mail, and opens the screen that takes its code. */
export async function requestMail(request: MailRequest): Promise<void> {
  const { purpose, email } = request;
  const language = getLanguage();
  const { challengeId } = await callApi((client) => {
    if (purpose !== 'registration')
      return client.POST('/auth/email', { body: { email, language } });
    const { password, displayName } = request;
    return client.POST('/auth/register', { body: { email, password, displayName, language } });
  });
  const expiresAt = Date.now() + MAIL_LIFETIME_MS;
  mailStateStore.setState({
    passwordReset: purpose === 'passwordReset' ? { email, expiresAt } : null,
  });
  challengeStore.setState({ challenge: { challengeId, request } });
  navigationRef.navigate('MailedCode');
}

export function discardChallenge(): void {
  challengeStore.setState({ challenge: null });
}

export async function signInWithMailedProof(body: Schemas['Verification']): Promise<void> {
  const grant = await callApi((client) => client.POST('/auth/verify', { body }));
  if (body.token) mailStateStore.setState({ usedLinkToken: body.token });
  await completeSignIn(grant, getPasswordResetEmail() === grant.user.email);
}

export function isLinkUsed(linkToken: string): boolean {
  return mailStateStore.getState().usedLinkToken === linkToken;
}

/** A member expects a link only after asking for one to set a password. */
export function isSignInLinkExpected(): boolean {
  return getProfile() === null || getPasswordResetEmail() !== undefined;
}
