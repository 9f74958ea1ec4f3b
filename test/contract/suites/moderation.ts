import { randomUUID } from 'node:crypto';

import { createMember, signInAs } from '../../../dev/harness/members';
import { addConfirmations, createPlace } from '../../../dev/harness/places';
import { buildRefusal, getBody, GUEST, sendRequest, server } from '../support/client';
import {
  buildNewPlace,
  getViewport,
  listIds,
  reportTarget,
  uploadPhoto,
} from '../support/requests';

export function describeModeration() {
  describe('moderation', () => {
    let moderator, author, reporter, place;

    async function listQueuedReports(...targets) {
      const { reports } = await getBody(moderator, '/reports');
      return reports.filter(({ targetId }) => listIds(targets).includes(targetId));
    }

    async function hideTarget(target) {
      const { body: report } = await reportTarget(reporter, target);
      return sendRequest(moderator, `POST /reports/${report.id}/hide`);
    }

    beforeAll(async () => {
      moderator = await signInAs(server, 'moderator');
    });

    beforeEach(async () => {
      [author, reporter] = await Promise.all([createMember(server), createMember(server)]);
      place = await createPlace(author);
    });

    describe('reports', () => {
      it('queues a report with its reporter and its target', async () => {
        const { body: report } = await reportTarget(reporter, place, { note: 'Gone since May' });

        expect(await listQueuedReports(place)).toMatchObject([
          {
            ...report,
            note: 'Gone since May',
            state: 'open',
            flagged: false,
            reporter: { id: reporter.id },
            target: { type: 'place', title: place.title, author: { id: author.id }, mediaId: null },
          },
        ]);
      });

      it('previews a reported photo', async () => {
        const { body: photo } = await uploadPhoto(reporter, place);

        await reportTarget(author, photo);

        const [{ target }] = await listQueuedReports(photo);
        expect(target).toMatchObject({
          type: 'photo',
          placeId: place.id,
          mediaId: photo.mediaId,
          author: { id: reporter.id },
        });
      });

      it("replaces the member's open report on the same target", async () => {
        const { body: report } = await reportTarget(reporter, place);

        expect(await reportTarget(reporter, place, { reason: 'unsafe' })).toMatchObject({
          status: 200,
          body: { id: report.id, reason: 'unsafe' },
        });
      });

      it('flags a place at three reports, and lists it first', async () => {
        const flaggedPlace = await createPlace(author);
        await reportTarget(reporter, place);
        for (const member of [reporter, author, moderator])
          await reportTarget(member, flaggedPlace);

        const reports = await listQueuedReports(place, flaggedPlace);

        expect(reports.map(({ flagged }) => flagged)).toEqual([true, true, true, false]);
      });

      it('closes every report on the target with one dismissal', async () => {
        await reportTarget(author, place);
        const { body: report } = await reportTarget(reporter, place);

        const { body } = await sendRequest(moderator, `POST /reports/${report.id}/dismiss`);

        expect(body.state).toBe('dismissed');
        expect(await listQueuedReports(place)).toEqual([]);
      });

      it('refuses a decision on a closed report', async () => {
        const { body: report } = await hideTarget(place);

        expect(await sendRequest(moderator, `POST /reports/${report.id}/dismiss`)).toMatchObject(
          buildRefusal(404, 'not_found'),
        );
      });

      it("accepts a report on a blocked member's place", async () => {
        await sendRequest(reporter, `PUT /me/blocks/${author.id}`);

        expect((await reportTarget(reporter, place)).status).toBe(201);
      });

      it('refuses a report on a photo of a hidden place', async () => {
        const { body: photo } = await uploadPhoto(author, place);
        await hideTarget(place);

        expect(await reportTarget(author, photo)).toMatchObject(buildRefusal(404, 'not_found'));
      });

      it('refuses an unknown target', async () => {
        expect(await reportTarget(reporter, { id: randomUUID() })).toMatchObject(
          buildRefusal(404, 'not_found'),
        );
      });

      it('refuses the 11th report of a day', async () => {
        for (let index = 0; index < 10; index++)
          await reportTarget(reporter, (await uploadPhoto(author, place)).body);

        expect(await reportTarget(reporter, place)).toMatchObject(
          buildRefusal(429, 'rate_limited', { limit: 'reports' }),
        );
      });

      it.each(['/reports', '/moderation/hidden', '/moderation/suspensions'])(
        'refuses %s to a member',
        async (path) => {
          expect(await sendRequest(reporter, `GET ${path}`)).toMatchObject(
            buildRefusal(403, 'forbidden'),
          );
        },
      );
    });

    describe('hiding', () => {
      it('removes a place for others', async () => {
        await hideTarget(place);

        expect((await sendRequest(reporter, `GET /places/${place.id}`)).status).toBe(404);
        expect((await getViewport(GUEST, place.centroid)).places).toEqual([]);
      });

      it('shows the author the reason', async () => {
        await hideTarget(place);

        expect(await getBody(author, `/places/${place.id}`)).toMatchObject({
          status: 'hidden',
          hiddenReason: 'closed',
        });
      });

      it('refuses a rating of a hidden place', async () => {
        await hideTarget(place);

        expect(
          await sendRequest(author, `PUT /places/${place.id}/rating`, { stars: 5 }),
        ).toMatchObject(buildRefusal(409, 'place_hidden'));
      });

      it('lists the newest hidden item first', async () => {
        await hideTarget(place);

        const { items } = await getBody(moderator, '/moderation/hidden');
        expect(items[0]).toMatchObject({
          target: { id: place.id },
          reason: 'closed',
          hiddenBy: { id: moderator.id },
        });
      });

      it('restores the earlier status on unhiding', async () => {
        await addConfirmations(server, place, 3);
        await hideTarget(place);

        await sendRequest(moderator, `POST /places/${place.id}/unhide`);

        expect((await getBody(GUEST, `/places/${place.id}`)).status).toBe('verified');
      });

      it('serves a hidden photo to its uploader alone, until it is unhidden', async () => {
        const { body: photo } = await uploadPhoto(author, place);
        const getStatus = async (viewer) =>
          (await sendRequest(viewer, `GET /media/${photo.mediaId}`)).status;

        await hideTarget(photo);
        expect([await getStatus(author), await getStatus(GUEST)]).toEqual([200, 404]);

        await sendRequest(moderator, `POST /photos/${photo.id}/unhide`);
        expect(await getStatus(GUEST)).toBe(200);
      });
    });

    describe('suspension', () => {
      const postPlace = () => sendRequest(author, 'POST /places', buildNewPlace());

      it('refuses contributions until it is lifted', async () => {
        await sendRequest(moderator, `PUT /users/${author.id}/suspension`);
        expect(await postPlace()).toMatchObject(buildRefusal(403, 'suspended'));

        await sendRequest(moderator, `DELETE /users/${author.id}/suspension`);
        expect((await postPlace()).status).toBe(201);
      });

      it('lets the member read and delete the account', async () => {
        await sendRequest(moderator, `PUT /users/${author.id}/suspension`);

        expect((await getBody(author, '/me')).isSuspended).toBe(true);
        expect((await sendRequest(author, 'DELETE /me')).status).toBe(204);
      });

      it('lists the newest suspension first', async () => {
        await sendRequest(moderator, `PUT /users/${author.id}/suspension`);

        const { suspensions } = await getBody(moderator, '/moderation/suspensions');
        expect(suspensions[0]).toMatchObject({
          member: { id: author.id },
          suspendedBy: { id: moderator.id },
        });
      });

      it('refuses a moderator as the target', async () => {
        expect(await sendRequest(moderator, `PUT /users/${moderator.id}/suspension`)).toMatchObject(
          buildRefusal(403, 'forbidden'),
        );
      });
    });
  });
}
