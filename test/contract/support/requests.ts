/** Requests that several suites send. */
import { randomUUID } from 'node:crypto';

import { takeMail } from '../../../dev/harness/inbox';
import { createUnusedPosition, offsetPosition } from '../../../dev/harness/places';

import { type Caller, getBody, GUEST, sendRequest, server } from './client';

// A grey PNG of 3 x 2 pixels.
const SMALL_IMAGE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAMAAAACCAAAAAC4HznGAAAAEElEQVR4nGNsYGBgYmBgAAADmACEBmiz0AAAAABJRU5ErkJggg==',
  'base64',
);

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export async function requestSignInMail(email = createEmail()) {
  const { body } = await sendRequest(GUEST, 'POST /auth/email', { email });
  return { challengeId: body.challengeId, ...(await takeMail(server, email)) };
}

export async function createNamelessMember() {
  const { linkToken } = await requestSignInMail();
  return (await sendRequest(GUEST, 'POST /auth/verify', { token: linkToken })).body;
}

export function buildNewPlace({ point = createUnusedPosition(), ...fields } = {}) {
  return { id: randomUUID(), category: 'water_point', title: 'Kraan bij vijver', point, ...fields };
}

export function uploadPhoto(
  uploader: Caller,
  place,
  { id = randomUUID(), content = SMALL_IMAGE } = {},
) {
  const form = new FormData();
  form.append('id', id);
  form.append('file', new Blob([content]), 'photo.png');
  return sendRequest(uploader, `POST /places/${place.id}/photos`, form);
}

export function reportTarget(reporter: Caller, target, fields = {}) {
  const targetType = target.mediaId ? 'photo' : 'place';
  const report = { targetType, targetId: target.id, reason: 'closed', ...fields };
  return sendRequest(reporter, 'POST /reports', report);
}

/** The content of a viewport of 2 by 2 km around `center`. */
export function getViewport(viewer: Caller, center, filters = '') {
  const { lon: west, lat: south } = offsetPosition(center, -1000, -1000);
  const { lon: east, lat: north } = offsetPosition(center, 1000, 1000);
  return getBody(viewer, `/places?bbox=${[west, south, east, north]}&${filters}`);
}

export function listIds(rows: { id: string }[]) {
  return rows.map(({ id }) => id);
}
