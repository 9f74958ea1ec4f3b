import { buildFieldRefusal, buildRefusal, getBody, GUEST, sendRequest } from '../support/client';

export function describeMapData() {
  describe('map data', () => {
    it.each([
      ['liege', null],
      ['Luik', 'Luik'],
    ])('geocodes "%s"', async (text, matchedName) => {
      const { results } = await getBody(GUEST, `/geocode?q=${text}`);

      expect(results[0]).toMatchObject({ name: 'Liège', matchedName, country: 'BE' });
    });

    it('finds nothing for text without a letter or a digit', async () => {
      expect(await getBody(GUEST, '/geocode?q=_')).toEqual({ results: [] });
    });

    it('refuses search text over 100 characters', async () => {
      expect(await sendRequest(GUEST, `GET /geocode?q=${'a'.repeat(101)}`)).toMatchObject(
        buildFieldRefusal('q'),
      );
    });

    it('describes the tiles', async () => {
      expect(await getBody(GUEST, '/tiles/metadata')).toMatchObject({
        overviewMaxZoom: 11,
        maxZoom: 19,
      });
    });

    it('serves a tile', async () => {
      const { headers } = await sendRequest(GUEST, 'GET /tiles/11/1053/675.png');

      expect(headers.get('Content-Type')).toBe('image/png');
    });
  });

  describe('the service', () => {
    it('reports its health', async () => {
      expect(await getBody(GUEST, '/health')).toEqual({ status: 'ok' });
    });

    it('gives a contact address', async () => {
      expect(await getBody(GUEST, '/about')).toEqual({ contactEmail: 'kwispel@example.com' });
    });

    it('answers an unknown route with the error shape', async () => {
      expect(await sendRequest(GUEST, 'GET /unknown')).toMatchObject(
        buildRefusal(404, 'not_found'),
      );
    });
  });
}
