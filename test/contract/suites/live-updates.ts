import { randomUUID } from 'node:crypto';

import { io, type Socket } from 'socket.io-client';

import { createMember } from '../../../dev/harness/members';
import { createPlace, createUnusedPosition } from '../../../dev/harness/places';
import { sendRequest, server } from '../support/client';
import { uploadPhoto } from '../support/requests';

export function describeLiveUpdates() {
  describe('place_changed', () => {
    let socket: Socket, author;

    /** Resolves with the next event about `placeId`. */
    function waitForChange(placeId: string) {
      return new Promise((resolve) => {
        socket.on('place_changed', (change) => change.id === placeId && resolve(change));
      });
    }

    async function createAnnouncedPlace() {
      const id = randomUUID();
      const [change, place] = await Promise.all([waitForChange(id), createPlace(author, { id })]);
      return { change, place };
    }

    beforeAll(async () => {
      author = await createMember(server);
      socket = io(server.apiUrl, { transports: ['websocket'] });
      await new Promise<void>((resolve) => socket.once('connect', resolve));
    });

    afterAll(() => socket.close());

    it('announces a new place with its position', async () => {
      const { change, place } = await createAnnouncedPlace();

      expect(change).toEqual({ id: place.id, ...place.centroid });
    });

    it.each([
      [
        'a move',
        ({ id }) => sendRequest(author, `PATCH /places/${id}`, { point: createUnusedPosition() }),
      ],
      ['a rating', ({ id }) => sendRequest(author, `PUT /places/${id}/rating`, { stars: 4 })],
      ['a photo', (place) => uploadPhoto(author, place)],
      ['a deletion', ({ id }) => sendRequest(author, `DELETE /places/${id}`)],
    ])('announces %s at the position that the place had', async (_name, changePlace) => {
      const { place } = await createAnnouncedPlace();

      const [change] = await Promise.all([waitForChange(place.id), changePlace(place)]);

      expect(change).toEqual({ id: place.id, ...place.centroid });
    });
  });
}
