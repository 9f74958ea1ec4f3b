import { createMember } from '../../../dev/harness/members';
import {
  addConfirmations,
  buildSquare,
  createPlace,
  createUnusedPosition,
  createZone,
  offsetPosition,
} from '../../../dev/harness/places';
import { buildFieldRefusal, buildRefusal, sendRequest, server } from '../support/client';

export function describeFeedback() {
  describe('feedback', () => {
    let author, member, place;

    function confirmPlace(position: object, caller = member) {
      return sendRequest(caller, `POST /places/${place.id}/confirm`, position);
    }

    function ratePlace(stars: number, caller = member) {
      return sendRequest(caller, `PUT /places/${place.id}/rating`, { stars });
    }

    beforeAll(async () => {
      [author, member] = await Promise.all([createMember(server), createMember(server)]);
    });

    beforeEach(async () => {
      place = await createPlace(author);
    });

    it('verifies a place on the third confirmation', async () => {
      await addConfirmations(server, place, 2);

      const { body } = await confirmPlace(offsetPosition(place.centroid, 300));

      expect(body).toMatchObject({ status: 'verified', confirmCount: 3, hasConfirmed: true });
    });

    it('accepts a confirmation inside a zone, far from its centroid', async () => {
      place = await createZone(author, { polygon: buildSquare(createUnusedPosition(), 2000) });

      expect((await confirmPlace(offsetPosition(place.centroid, 950, 950))).status).toBe(200);
    });

    it("refuses the author's confirmation", async () => {
      expect(await confirmPlace(place.centroid, author)).toMatchObject(
        buildRefusal(403, 'own_place'),
      );
    });

    it('refuses a second confirmation', async () => {
      await confirmPlace(place.centroid);

      expect(await confirmPlace(place.centroid)).toMatchObject(
        buildRefusal(409, 'already_confirmed'),
      );
    });

    it('refuses a confirmation from 5 km', async () => {
      const details = { distanceM: expect.closeTo(5000, -2), limitM: 1000 };

      expect(await confirmPlace(offsetPosition(place.centroid, 5000))).toMatchObject(
        buildRefusal(422, 'too_far', details),
      );
    });

    it('refuses an imprecise position before judging its distance', async () => {
      const response = await confirmPlace({
        ...offsetPosition(place.centroid, 1500),
        accuracyM: 2000,
      });

      expect(response).toMatchObject(
        buildRefusal(422, 'location_imprecise', { accuracyM: 2000, limitM: 200 }),
      );
    });

    it('replaces an earlier rating', async () => {
      await ratePlace(4);

      expect((await ratePlace(2)).body).toMatchObject({
        ratingCount: 1,
        ratingAverage: 2,
        ownRating: 2,
      });
    });

    it('rounds an average of 4.25 up', async () => {
      for (const rater of [author, await createMember(server), await createMember(server)])
        await ratePlace(4, rater);

      expect((await ratePlace(5)).body).toMatchObject({ ratingSum: 17, ratingAverage: 4.3 });
    });

    it.each([0, 6, 2.5])('refuses %d stars', async (stars) => {
      expect(await ratePlace(stars)).toMatchObject(buildFieldRefusal('stars'));
    });
  });
}
