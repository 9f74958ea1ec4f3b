import { createMember } from '../../../dev/harness/members';
import {
  addConfirmations,
  buildSquare,
  createPlace,
  createUnusedPosition,
  createZone,
  offsetPosition,
} from '../../../dev/harness/places';
import { buildFieldRefusal, getBody, GUEST, sendRequest, server } from '../support/client';
import { buildNewPlace, getViewport, listIds } from '../support/requests';

const DAILY_PLACE_LIMIT = 20;

async function createPlacesAt(point, count: number) {
  const author = await createMember(server);
  for (let index = 0; index < count; index++) {
    await sendRequest(author, 'POST /places', buildNewPlace({ point, allowDuplicate: true }));
  }
}

function listTitles(places: { title: string }[]) {
  return places.map(({ title }) => title);
}

export function describeBrowsing() {
  describe('browsing', () => {
    const center = createUnusedPosition();
    const origin = `lat=${center.lat}&lon=${center.lon}`;
    let author;

    beforeAll(async () => {
      author = await createMember(server);
      const getPoint = (northM: number) => offsetPosition(center, northM);
      const getPolygon = (northM: number) => buildSquare(getPoint(northM), 50);
      await createZone(author, { title: 'Field', polygon: getPolygon(300), isFenced: true });
      await addConfirmations(server, await createPlace(author, { title: 'Tap', point: center }), 3);
      await createZone(author, {
        title: 'Beach',
        category: 'dog_beach',
        polygon: getPolygon(200),
        hasSwimmingWater: true,
      });
      await createPlace(author, {
        title: "Café 't Hoekje",
        category: 'hospitality',
        point: getPoint(100),
        venueType: 'cafe',
        dogsInside: true,
      });
    });

    it.each([
      ['', ["Café 't Hoekje", 'Beach', 'Tap', 'Field']],
      ['categories=dog_beach,water_point', ['Beach', 'Tap']],
      ['verified=true', ['Tap']],
      ['fenced=true', ['Field']],
      ['swimmingWater=true', ['Beach']],
      ['dogsInside=true', ["Café 't Hoekje"]],
      ['verified=false&categories=dog_beach', ['Beach']],
      ['verified=true&fenced=true', []],
    ])('lists a viewport with the filters "%s"', async (filters, expectedTitles) => {
      const { places } = await getViewport(GUEST, center, filters);

      expect(listTitles(places).sort()).toEqual(expectedTitles.toSorted());
    });

    it('lists a zone of which only a corner is in the viewport', async () => {
      const viewportCenter = createUnusedPosition();
      const polygon = buildSquare(offsetPosition(viewportCenter, 1040, 1040), 100);
      const zone = await createZone(author, { polygon });

      expect(listIds((await getViewport(GUEST, viewportCenter)).places)).toEqual([zone.id]);
    });

    it('answers with clusters above 300 places', async () => {
      const point = createUnusedPosition();
      const authorCount = 300 / DAILY_PLACE_LIMIT;
      await Promise.all(
        Array.from({ length: authorCount }, () => createPlacesAt(point, DAILY_PLACE_LIMIT)),
      );
      expect((await getViewport(GUEST, point)).places).toHaveLength(300);

      await createPlacesAt(point, 1);

      expect(await getViewport(GUEST, point)).toMatchObject({
        places: [],
        clusters: [{ count: 301 }],
      });
    });

    it('lists nearby places nearest first', async () => {
      const { places } = await getBody(GUEST, `/places/nearby?${origin}`);

      expect(listTitles(places).slice(0, 4)).toEqual(['Tap', "Café 't Hoekje", 'Beach', 'Field']);
    });

    it('filters nearby places', async () => {
      const { places } = await getBody(GUEST, `/places/nearby?${origin}&categories=dog_beach`);

      expect(places[0].title).toBe('Beach');
    });

    it.each([
      ['’t hoekje', ["Café 't Hoekje"]],
      ["CAFE 't", ["Café 't Hoekje"]],
      ['%', []],
    ])('searches titles for "%s"', async (text, expectedTitles) => {
      const { places } = await getBody(
        GUEST,
        `/places/search?q=${encodeURIComponent(text)}&${origin}`,
      );

      expect(listTitles(places)).toEqual(expectedTitles);
    });

    it.each([
      ['/places', 'bbox'],
      ['/places?bbox=6,52,5,53', 'bbox'],
      ['/places?bbox=5,52,6,53&verified=maybe', 'verified'],
      ['/places/nearby?lat=91&lon=5', 'lat'],
      ['/places/search?q=', 'q'],
    ])('refuses %s', async (path, fieldName) => {
      expect(await sendRequest(GUEST, `GET ${path}`)).toMatchObject(buildFieldRefusal(fieldName));
    });
  });
}
