import { randomUUID } from 'node:crypto';

import { createMember } from '../../../dev/harness/members';
import {
  addConfirmations,
  buildSquare,
  createPlace,
  createUnusedPosition,
  createZone,
  offsetPosition,
} from '../../../dev/harness/places';
import polygonCases from '../../cases/polygons.json';
import textCases from '../../cases/text.json';
import {
  buildFieldRefusal,
  buildRefusal,
  getBody,
  GUEST,
  sendRequest,
  server,
} from '../support/client';
import { buildNewPlace, createNamelessMember } from '../support/requests';

const SUMMER_BAN = { rule: 'prohibited', startDate: '05-15', endDate: '09-30' };

function buildZoneFields(fields = {}) {
  const polygon = buildSquare(createUnusedPosition(), 100);
  return { category: 'dog_beach', polygon, seasonal: true, ...fields };
}

export function describePlaces() {
  let author, otherMember;

  function postPlace(fields = {}, caller = author) {
    return sendRequest(caller, 'POST /places', buildNewPlace(fields));
  }

  function patchPlace(place, changes: object, caller = author) {
    return sendRequest(caller, `PATCH /places/${place.id}`, changes);
  }

  // A new author for each group, since a member adds at most 20 places a day.
  async function createMembers() {
    [author, otherMember] = await Promise.all([createMember(server), createMember(server)]);
  }

  describe('adding a place', () => {
    beforeAll(createMembers);

    it('stores an unverified point', async () => {
      const point = { lat: 50.8467, lon: 4.3525 };

      const response = await postPlace({ point, isClosedInWinter: true });

      expect(response).toMatchObject({
        status: 201,
        body: {
          author: { id: author.id, displayName: author.user.displayName },
          geometryType: 'point',
          point,
          centroid: point,
          polygon: null,
          areaM2: null,
          country: 'BE',
          description: '',
          isClosedInWinter: true,
          status: 'unverified',
          confirmCount: 0,
          ratingAverage: null,
          photos: [],
        },
      });
    });

    it('stores a zone with its centroid and its leash periods', async () => {
      const center = createUnusedPosition();
      const schedule = { leashPeriods: [SUMMER_BAN], defaultLeashRule: 'off_leash' };

      const { body } = await postPlace(
        buildZoneFields({ polygon: buildSquare(center, 100), ...schedule }),
      );

      expect(body).toMatchObject({
        geometryType: 'polygon',
        point: null,
        centroid: { lat: expect.closeTo(center.lat, 6), lon: expect.closeTo(center.lon, 6) },
        leashPeriods: [{ ...SUMMER_BAN, startTime: null, endTime: null }],
        defaultLeashRule: 'off_leash',
      });
    });

    it('drops the fields of another category', async () => {
      const { body } = await postPlace({ category: 'shop', dogsInside: true, isFenced: true });

      expect(body).toMatchObject({ dogsInside: null, isFenced: null });
    });

    it('drops the leash periods of an all-year zone', async () => {
      const { body } = await postPlace(
        buildZoneFields({
          seasonal: false,
          leashPeriods: [SUMMER_BAN],
          defaultLeashRule: 'leashed',
        }),
      );

      expect(body).toMatchObject({ leashPeriods: [], defaultLeashRule: null });
    });

    it.each([
      ['point', { point: null }],
      ['polygon', { category: 'offleash_zone', seasonal: false }],
      ['venueType', { category: 'hospitality', dogsInside: true }],
      ['dogsInside', { category: 'hospitality', venueType: 'cafe' }],
      ['seasonal', buildZoneFields({ seasonal: null })],
      ['defaultLeashRule', buildZoneFields({ leashPeriods: [SUMMER_BAN] })],
    ])('requires %s where it applies', async (fieldName, fields) => {
      expect(await postPlace(fields)).toMatchObject(buildFieldRefusal(fieldName));
    });

    it.each([
      { endDate: '02-30' },
      { startTime: '07:00' },
      { startTime: '07:00', endTime: '07:00' },
    ])('refuses a leash period with %j', async (fields) => {
      const schedule = {
        leashPeriods: [{ ...SUMMER_BAN, ...fields }],
        defaultLeashRule: 'leashed',
      };

      expect(await postPlace(buildZoneFields(schedule))).toMatchObject(
        buildRefusal(422, 'validation_failed'),
      );
    });

    it('refuses a point in Paris', async () => {
      expect(await postPlace({ point: { lat: 48.8566, lon: 2.3522 } })).toMatchObject(
        buildRefusal(422, 'outside_coverage'),
      );
    });

    it('answers a repeated id with the stored place', async () => {
      const place = await createPlace(author);

      const response = await postPlace({
        id: place.id,
        point: place.point,
        title: 'Another title',
      });

      expect(response).toMatchObject({ status: 200, body: place });
    });

    it("refuses the id of another member's place", async () => {
      const { id } = await createPlace(otherMember);

      expect(await postPlace({ id })).toMatchObject(buildRefusal(409, 'id_conflict'));
    });

    it('refuses a duplicate within 25 m', async () => {
      const place = await createPlace(otherMember);

      const response = await postPlace({ point: offsetPosition(place.centroid, 20) });

      expect(response).toMatchObject(
        buildRefusal(409, 'duplicate_place', { placeId: place.id, distanceM: 20 }),
      );
    });

    it('refuses a zone that overlaps another', async () => {
      const zone = await createZone(otherMember, { category: 'dog_beach' });
      const polygon = buildSquare(offsetPosition(zone.centroid, 60, 60), 100);

      expect(await postPlace(buildZoneFields({ polygon }))).toMatchObject(
        buildRefusal(409, 'duplicate_place', { placeId: zone.id, distanceM: 0 }),
      );
    });

    it('stores a duplicate with allowDuplicate', async () => {
      const { point } = await createPlace(otherMember);

      expect((await postPlace({ point, allowDuplicate: true })).status).toBe(201);
    });

    it('refuses a member without a display name', async () => {
      expect(await postPlace({}, await createNamelessMember())).toMatchObject(
        buildRefusal(403, 'display_name_required'),
      );
    });

    it('refuses the 21st place of a day, and says how long to wait', async () => {
      const member = await createMember(server);
      const fields = { point: createUnusedPosition(), allowDuplicate: true };
      for (let index = 0; index < 20; index++) await postPlace(fields, member);

      const response = await postPlace(fields, member);

      expect(response).toMatchObject(buildRefusal(429, 'rate_limited', { limit: 'places' }));
      expect(response.headers.get('Retry-After')).toBe(
        String(response.body.details.retryAfterSeconds),
      );
    });
  });

  describe('the shared cases', () => {
    let zone;

    beforeAll(async () => {
      await createMembers();
      zone = await createZone(author, { seasonal: true });
    });

    it.each(polygonCases)('judges the polygon: $name', async ({ polygon, fault, areaM2 }) => {
      const response = await patchPlace(zone, { polygon });

      if (fault)
        expect(response).toMatchObject(buildRefusal(422, 'invalid_polygon', { reason: fault }));
      else expect(Math.abs(response.body.areaM2 - areaM2)).toBeLessThan(areaM2 * 0.0001 + 0.2);
    });

    it.each(textCases)('judges the $field: $name', async ({ field, input, normalized, fault }) => {
      const response = await patchPlace(zone, { [field]: input });

      if (fault) expect(response).toMatchObject(buildFieldRefusal(field));
      else expect(response.body[field] ?? '').toBe(normalized);
    });
  });

  describe('editing and deleting a place', () => {
    beforeAll(createMembers);

    it('keeps an omitted field and clears a null one', async () => {
      const zone = await createZone(author, { description: 'By the water', isFenced: true });

      const { body } = await patchPlace(zone, { isFenced: null });

      expect(body).toMatchObject({ description: 'By the water', isFenced: null });
    });

    it('keeps the confirmations when the geometry and the category are repeated', async () => {
      const place = await createPlace(author);
      await addConfirmations(server, place, 1);

      const { body } = await patchPlace(place, {
        title: 'New title',
        point: place.point,
        category: place.category,
      });

      expect(body).toMatchObject({ title: 'New title', confirmCount: 1 });
    });

    it.each([{ category: 'wash_area' }, { point: createUnusedPosition() }])(
      'resets the verification on %j',
      async (changes) => {
        const place = await createPlace(author);
        await addConfirmations(server, place, 3);

        expect((await patchPlace(place, changes)).body).toMatchObject({
          status: 'unverified',
          confirmCount: 0,
        });
      },
    );

    it('never applies status or confirmCount', async () => {
      const { body } = await patchPlace(await createPlace(author), {
        status: 'verified',
        confirmCount: 3,
      });

      expect(body).toMatchObject({ status: 'unverified', confirmCount: 0 });
    });

    it.each(['PATCH', 'DELETE'])('refuses %s from another member', async (method) => {
      const place = await createPlace(author);

      expect(await sendRequest(otherMember, `${method} /places/${place.id}`, {})).toMatchObject(
        buildRefusal(403, 'forbidden'),
      );
    });

    it('serves a place until it is deleted', async () => {
      const place = await createPlace(author);
      expect(await getBody(GUEST, `/places/${place.id}`)).toEqual(place);

      await sendRequest(author, `DELETE /places/${place.id}`);
      expect(await sendRequest(GUEST, `GET /places/${place.id}`)).toMatchObject(
        buildRefusal(404, 'not_found'),
      );
    });

    it.each([randomUUID(), 'not-a-uuid'])('answers 404 for an unknown id (%#)', async (id) => {
      expect(await patchPlace({ id }, {})).toMatchObject(buildRefusal(404, 'not_found'));
    });
  });
}
