import { createHash, randomUUID } from 'node:crypto';

import { takeMail } from '../../../dev/harness/inbox';
import { createMember } from '../../../dev/harness/members';
import {
  buildFieldRefusal,
  buildRefusal,
  getBody,
  GUEST,
  sendRequest,
  server,
} from '../support/client';
import { createEmail, requestSignInMail } from '../support/requests';

const EXPIRED = buildRefusal(401, 'invalid_credentials', { reason: 'expired' });

function registerAccount(email: string, fields = {}) {
  const registration = { email, password: 'long enough', displayName: 'Sanne', ...fields };
  return sendRequest(GUEST, 'POST /auth/register', registration);
}

function verifyProof(proof: object) {
  return sendRequest(GUEST, 'POST /auth/verify', proof);
}

function signInWithPassword(email: string, password: string) {
  return sendRequest(GUEST, 'POST /auth/password', { email, password });
}

function getOtherCode(code?: string) {
  return code === '000000' ? '000001' : '000000';
}

async function authorizeWithProvider(provider: string, email = createEmail()) {
  const nonce = randomUUID();
  const nonceHash = createHash('sha256').update(nonce).digest('hex');
  const response = await fetch(`${server.apiUrl}/dev/identity/authorize`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ provider, email, nonceHash }),
  });
  return { ...(await response.json()), nonce };
}

export function describeSignIn() {
  describe('registration', () => {
    it('creates the account with the mailed code', async () => {
      const email = createEmail();
      const { body: challenge } = await registerAccount(email, { language: 'fr' });
      const { code } = await takeMail(server, email);

      const { body } = await verifyProof({ ...challenge, code });

      expect(body.user).toMatchObject({
        email,
        displayName: 'Sanne',
        language: 'fr',
        role: 'member',
        hasPassword: true,
      });
    });

    it('accepts a known address, and mails it no code', async () => {
      const { email } = await createMember(server);

      expect((await registerAccount(email)).status).toBe(202);
      expect((await takeMail(server, email)).code).toBeUndefined();
    });

    it.each([
      ['email', 'not an address'],
      ['password', 'short'],
      ['displayName', '🐕'],
    ])('refuses the %s "%s"', async (name, value) => {
      const response = await registerAccount(createEmail(), { [name]: value });

      expect(response).toMatchObject(buildFieldRefusal(name));
    });
  });

  describe('sign-in by mail', () => {
    it('creates an account without a name or a password', async () => {
      const { challengeId, code } = await requestSignInMail();

      const { body } = await verifyProof({ challengeId, code });

      expect(body.user).toMatchObject({ displayName: null, hasPassword: false, language: 'nl' });
    });

    it('accepts a link once', async () => {
      const { linkToken: token } = await requestSignInMail();

      expect((await verifyProof({ token })).status).toBe(200);
      expect(await verifyProof({ token })).toMatchObject(EXPIRED);
    });

    it('refuses a wrong code', async () => {
      const { challengeId, code } = await requestSignInMail();

      const response = await verifyProof({ challengeId, code: getOtherCode(code) });

      expect(response).toMatchObject(
        buildRefusal(401, 'invalid_credentials', { reason: 'wrong_code' }),
      );
    });

    it('expires a code after five wrong ones', async () => {
      const { challengeId, code } = await requestSignInMail();
      for (let index = 0; index < 5; index++)
        await verifyProof({ challengeId, code: getOtherCode(code) });

      expect(await verifyProof({ challengeId, code })).toMatchObject(EXPIRED);
    });

    it('refuses a request without a proof', async () => {
      expect(await verifyProof({})).toMatchObject(buildRefusal(422, 'validation_failed'));
    });

    it('refuses the sixth mail of an hour', async () => {
      const email = createEmail();
      for (let index = 0; index < 5; index++) await requestSignInMail(email);

      const response = await sendRequest(GUEST, 'POST /auth/email', { email });

      expect(response).toMatchObject(buildRefusal(429, 'rate_limited', { limit: 'mails' }));
    });
  });

  describe('passwords', () => {
    it('signs in whatever the case of the address', async () => {
      const { id, email, password } = await createMember(server);

      const { body } = await signInWithPassword(` ${email.toUpperCase()} `, password);

      expect(body.user.id).toBe(id);
    });

    it('refuses a wrong password', async () => {
      const { email } = await createMember(server);

      const response = await signInWithPassword(email, 'wrong password');

      expect(response).toMatchObject(buildRefusal(401, 'invalid_credentials'));
    });

    it('refuses the right password after ten wrong ones', async () => {
      const { email, password } = await createMember(server);
      for (let index = 0; index < 10; index++) await signInWithPassword(email, 'wrong password');

      const response = await signInWithPassword(email, password);

      expect(response).toMatchObject(
        buildRefusal(429, 'rate_limited', { limit: 'wrong_passwords' }),
      );
    });

    it('changes the password of a recent session without the current one', async () => {
      const member = await createMember(server);

      await sendRequest(member, 'PUT /me/password', { password: 'a new password' });

      expect((await signInWithPassword(member.email, 'a new password')).status).toBe(200);
    });

    it('ends the other sessions on a change', async () => {
      const member = await createMember(server);
      const { body: otherSession } = await signInWithPassword(member.email, member.password);

      await sendRequest(member, 'PUT /me/password', { password: 'a new password' });

      expect((await sendRequest(otherSession, 'GET /me')).status).toBe(401);
      expect((await sendRequest(member, 'GET /me')).status).toBe(200);
    });

    it('refuses a change with a wrong current password', async () => {
      const change = { password: 'a new password', currentPassword: 'wrong password' };

      const response = await sendRequest(await createMember(server), 'PUT /me/password', change);

      expect(response).toMatchObject(buildRefusal(403, 'wrong_password'));
    });
  });

  describe.each(['apple', 'google'])('sign-in with %s', (provider) => {
    const route = `POST /auth/${provider}`;

    it('creates an account without a name', async () => {
      const email = createEmail();

      const { body } = await sendRequest(
        GUEST,
        route,
        await authorizeWithProvider(provider, email),
      );

      expect(body.user).toMatchObject({ email, displayName: null });
    });

    it('refuses a token with another nonce', async () => {
      const signIn = { ...(await authorizeWithProvider(provider)), nonce: 'another nonce' };

      expect(await sendRequest(GUEST, route, signIn)).toMatchObject(
        buildRefusal(401, 'invalid_credentials'),
      );
    });

    it('refuses a used token', async () => {
      const signIn = await authorizeWithProvider(provider);
      await sendRequest(GUEST, route, signIn);

      expect(await sendRequest(GUEST, route, signIn)).toMatchObject(
        buildRefusal(401, 'invalid_credentials'),
      );
    });
  });

  describe('sessions', () => {
    it('lists the configured providers', async () => {
      expect(await getBody(GUEST, '/auth/providers')).toEqual({
        appleClientId: 'local-apple-client',
        googleIosClientId: 'local-google-client',
        googleAndroidClientId: 'local-google-client',
      });
    });

    it('revokes the token on sign-out', async () => {
      const member = await createMember(server);

      await sendRequest(member, 'DELETE /auth/session');

      expect(await sendRequest(member, 'GET /me')).toMatchObject(buildRefusal(401, 'unauthorized'));
    });

    it('refuses a guest on a member route', async () => {
      expect(await sendRequest(GUEST, 'GET /me')).toMatchObject(buildRefusal(401, 'unauthorized'));
    });

    it('refuses a malformed token on a public route', async () => {
      const response = await sendRequest({ token: 'malformed' }, 'GET /places?bbox=5,52,6,53');

      expect(response).toMatchObject(buildRefusal(401, 'unauthorized'));
    });
  });
}
