import { randomUUID } from 'node:crypto';

import { createMember } from '../../../dev/harness/members';
import { addConfirmations, createPlace } from '../../../dev/harness/places';
import {
  buildFieldRefusal,
  buildRefusal,
  getBody,
  GUEST,
  sendRequest,
  server,
} from '../support/client';
import { getViewport, listIds, uploadPhoto } from '../support/requests';

export function describeProfile() {
  let member, otherMember;

  describe('profile', () => {
    beforeEach(async () => {
      [member, otherMember] = await Promise.all([createMember(server), createMember(server)]);
    });

    it('changes only the fields that are sent', async () => {
      await sendRequest(member, 'PATCH /me', { displayName: ' Sanne  B ', role: 'moderator' });

      expect(await getBody(member, '/me')).toEqual({ ...member.user, displayName: 'Sanne B' });
    });

    it('refuses an unknown language', async () => {
      const response = await sendRequest(member, 'PATCH /me', { language: 'de' });

      expect(response).toMatchObject(buildFieldRefusal('language'));
    });

    it('lists own places newest first, own photos and the number of confirmations', async () => {
      const [olderPlace, newerPlace] = [await createPlace(member), await createPlace(member)];
      const otherPlace = await createPlace(otherMember);
      const { body: photo } = await uploadPhoto(member, otherPlace);
      await sendRequest(member, `POST /places/${otherPlace.id}/confirm`, otherPlace.centroid);

      expect(await getBody(member, '/me/contributions')).toMatchObject({
        places: [{ id: newerPlace.id }, { id: olderPlace.id }],
        photos: [photo],
        confirmationCount: 1,
      });
    });

    it('exports the account and its places', async () => {
      const place = await createPlace(member);

      expect(await getBody(member, '/me/export')).toMatchObject({
        account: member.user,
        places: [{ id: place.id }],
      });
    });

    describe('deletion', () => {
      it('ends the sign-in', async () => {
        await sendRequest(member, 'DELETE /me');

        const { email, password } = member;
        expect((await sendRequest(member, 'GET /me')).status).toBe(401);
        expect((await sendRequest(GUEST, 'POST /auth/password', { email, password })).status).toBe(
          401,
        );
      });

      it('removes an unverified place', async () => {
        const place = await createPlace(member);

        await sendRequest(member, 'DELETE /me');

        expect((await sendRequest(GUEST, `GET /places/${place.id}`)).status).toBe(404);
      });

      it('keeps a verified place, without its author', async () => {
        const place = await createPlace(member);
        await addConfirmations(server, place, 3);

        await sendRequest(member, 'DELETE /me');

        expect(await getBody(GUEST, `/places/${place.id}`)).toMatchObject({
          status: 'verified',
          author: null,
          authorId: null,
        });
      });

      it("removes the member's rating, confirmation and photo from another's place", async () => {
        const place = await createPlace(otherMember);
        await sendRequest(member, `PUT /places/${place.id}/rating`, { stars: 1 });
        await sendRequest(member, `POST /places/${place.id}/confirm`, place.centroid);
        await uploadPhoto(member, place);

        await sendRequest(member, 'DELETE /me');

        expect(await getBody(GUEST, `/places/${place.id}`)).toMatchObject({
          ratingCount: 0,
          ratingSum: 0,
          confirmCount: 0,
          photos: [],
        });
      });
    });

    describe('blocking', () => {
      it('lists a blocked member until the block is removed', async () => {
        await sendRequest(member, `PUT /me/blocks/${otherMember.id}`);
        expect(listIds((await getBody(member, '/me/blocks')).members)).toEqual([otherMember.id]);

        await sendRequest(member, `DELETE /me/blocks/${otherMember.id}`);
        expect(await getBody(member, '/me/blocks')).toEqual({ members: [] });
      });

      it('leaves out their unverified places and keeps the verified ones', async () => {
        const verifiedPlace = await createPlace(otherMember);
        await addConfirmations(server, verifiedPlace, 3);
        await createPlace(otherMember, { category: 'shop', point: verifiedPlace.centroid });

        await sendRequest(member, `PUT /me/blocks/${otherMember.id}`);

        const { places } = await getViewport(member, verifiedPlace.centroid);
        expect(listIds(places)).toEqual([verifiedPlace.id]);
      });

      it('leaves out their photos', async () => {
        const place = await createPlace(member);
        await uploadPhoto(otherMember, place);

        await sendRequest(member, `PUT /me/blocks/${otherMember.id}`);

        expect(await getBody(member, `/places/${place.id}`)).toMatchObject({
          photos: [],
          thumbnailMediaId: null,
        });
      });

      it('refuses the caller as a target', async () => {
        expect(await sendRequest(member, `PUT /me/blocks/${member.id}`)).toMatchObject(
          buildRefusal(403, 'forbidden'),
        );
      });

      it('refuses an unknown member', async () => {
        expect(await sendRequest(member, `PUT /me/blocks/${randomUUID()}`)).toMatchObject(
          buildRefusal(404, 'not_found'),
        );
      });
    });
  });
}
