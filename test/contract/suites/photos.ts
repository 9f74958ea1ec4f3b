import { randomUUID } from 'node:crypto';

import { createMember } from '../../../dev/harness/members';
import { createPlace } from '../../../dev/harness/places';
import {
  buildFieldRefusal,
  buildRefusal,
  getBody,
  GUEST,
  sendRequest,
  server,
} from '../support/client';
import { uploadPhoto } from '../support/requests';

export function describePhotos() {
  describe('photos', () => {
    let author, uploader, place;

    beforeAll(async () => {
      [author, uploader] = await Promise.all([createMember(server), createMember(server)]);
    });

    beforeEach(async () => {
      place = await createPlace(author);
    });

    it('stores a photo with its size and its uploader', async () => {
      const id = randomUUID();

      expect(await uploadPhoto(uploader, place, { id })).toMatchObject({
        status: 201,
        body: {
          id,
          placeId: place.id,
          width: 3,
          height: 2,
          uploader: { id: uploader.id },
          hidden: false,
        },
      });
    });

    it('lists photos oldest first, and takes the first as the thumbnail', async () => {
      const { body: firstPhoto } = await uploadPhoto(uploader, place);
      const { body: secondPhoto } = await uploadPhoto(author, place);

      expect(await getBody(GUEST, `/places/${place.id}`)).toMatchObject({
        photos: [firstPhoto, secondPhoto],
        thumbnailMediaId: firstPhoto.mediaId,
      });
    });

    it.each(['', '?size=thumbnail'])('serves the image for the query "%s"', async (query) => {
      const { body: photo } = await uploadPhoto(uploader, place);

      const { headers } = await sendRequest(GUEST, `GET /media/${photo.mediaId}${query}`);

      expect(headers.get('Content-Type')).toBe('image/jpeg');
    });

    it('answers a repeated id with the stored photo', async () => {
      const { body: photo } = await uploadPhoto(uploader, place);

      expect(await uploadPhoto(uploader, place, { id: photo.id })).toMatchObject({
        status: 200,
        body: photo,
      });
    });

    it("refuses the id of another member's photo", async () => {
      const { body: photo } = await uploadPhoto(uploader, place);

      expect(await uploadPhoto(author, place, { id: photo.id })).toMatchObject(
        buildRefusal(409, 'id_conflict'),
      );
    });

    it('refuses a photo for an unknown place', async () => {
      expect(await uploadPhoto(uploader, { id: randomUUID() })).toMatchObject(
        buildRefusal(404, 'not_found'),
      );
    });

    it('refuses an upload without a file', async () => {
      const form = new FormData();
      form.append('id', randomUUID());

      expect(await sendRequest(uploader, `POST /places/${place.id}/photos`, form)).toMatchObject(
        buildFieldRefusal('file'),
      );
    });

    it('refuses text as an image', async () => {
      const response = await uploadPhoto(uploader, place, { content: Buffer.from('not an image') });

      expect(response).toMatchObject(
        buildRefusal(415, 'unsupported_image', { reason: 'unknown_format' }),
      );
    });

    it('refuses a file over 10 MB', async () => {
      const response = await uploadPhoto(uploader, place, {
        content: Buffer.alloc(10 * 1024 * 1024 + 1),
      });

      expect(response).toMatchObject(buildRefusal(413, 'payload_too_large'));
    });

    it('refuses the 31st photo of a place', async () => {
      for (let index = 0; index < 30; index++) await uploadPhoto(uploader, place);

      expect(await uploadPhoto(uploader, place)).toMatchObject(
        buildRefusal(409, 'photo_limit_reached', { limit: 30 }),
      );
    });

    it('stops serving a deleted photo', async () => {
      const { body: photo } = await uploadPhoto(uploader, place);

      await sendRequest(uploader, `DELETE /photos/${photo.id}`);

      expect((await sendRequest(GUEST, `GET /media/${photo.mediaId}`)).status).toBe(404);
    });

    it("refuses a deletion by the place's author", async () => {
      const { body: photo } = await uploadPhoto(uploader, place);

      expect(await sendRequest(author, `DELETE /photos/${photo.id}`)).toMatchObject(
        buildRefusal(403, 'forbidden'),
      );
    });
  });
}
