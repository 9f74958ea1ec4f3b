import { createFakeApi, DEFAULT_POSITION, readSamplePhoto } from './index';

const API_URL = 'https://kwispel.example.com';
const NEW_PLACE = {
  id: '0b7c8c0e-6a55-4a0c-9f5e-0d1f7f3d2a10',
  category: 'shop',
  title: 'Dierenwinkel',
  point: DEFAULT_POSITION,
};

let fakeApi, user, authorization;

beforeEach(() => {
  fakeApi = createFakeApi();
  user = fakeApi.createUser();
  authorization = { Authorization: `Bearer ${fakeApi.createSession(user).token}` };
});

afterEach(() => jest.useRealTimers());

function postPlace(signal?: AbortSignal) {
  const headers = { ...authorization, 'Content-Type': 'application/json' };
  const body = JSON.stringify(NEW_PLACE);
  return fakeApi.fetch(`${API_URL}/places`, { method: 'POST', headers, body, signal });
}

async function getStatus(path: string) {
  return (await fakeApi.fetch(API_URL + path)).status;
}

it('records a request with its route, its body and its caller', async () => {
  await postPlace();

  expect(fakeApi.listRequests('POST /places')).toMatchObject([
    { body: NEW_PLACE, userId: user.id },
  ]);
});

it('reads a multipart upload', async () => {
  const place = fakeApi.createPlace();
  const body = new FormData();
  body.append('file', new Blob([readSamplePhoto()]), 'photo.jpg');

  await fakeApi.fetch(`${API_URL}/places/${place.id}/photos`, {
    method: 'POST',
    headers: authorization,
    body,
  });

  expect(fakeApi.findPlace(place.id).photos).toHaveLength(1);
});

describe('a fault', () => {
  it('drops a request before the commit', async () => {
    fakeApi.addFault('POST /places', { drop: true });

    await expect(postPlace()).rejects.toThrow('dropped');
    expect(fakeApi.listPlaces()).toEqual([]);
  });

  it('drops a response after the commit', async () => {
    fakeApi.addFault('POST /places', { drop: true, afterCommit: true });

    await expect(postPlace()).rejects.toThrow('dropped');
    expect(fakeApi.listPlaces()).toHaveLength(1);
  });

  it('answers with a status, its code and Retry-After', async () => {
    fakeApi.addFault('POST /places', { status: 429, retryAfterSeconds: 60 });

    const response = await postPlace();

    expect(response.headers.get('Retry-After')).toBe('60');
    expect(await response.json()).toMatchObject({
      code: 'rate_limited',
      details: { retryAfterSeconds: 60 },
    });
  });

  it('answers with the status of a code', async () => {
    fakeApi.addFault('POST /places', { code: 'duplicate_place' });

    expect((await postPlace()).status).toBe(409);
  });

  it('delays a request', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    fakeApi.addFault('POST /places', { delayMs: 5000 });
    const response = postPlace();

    await jest.advanceTimersByTimeAsync(4999);
    expect(fakeApi.listPlaces()).toEqual([]);

    await jest.advanceTimersByTimeAsync(1);
    expect((await response).status).toBe(201);
  });

  it('lets a held request be aborted', async () => {
    fakeApi.holdRequests('POST /places');
    const controller = new AbortController();
    const response = postPlace(controller.signal);

    controller.abort(new Error('Timed out.'));

    await expect(response).rejects.toThrow('Timed out.');
  });

  it('completes a held request on release', async () => {
    const releaseRequests = fakeApi.holdRequests('POST /places');
    const response = postPlace();

    releaseRequests();

    expect((await response).status).toBe(201);
  });

  it('ends after count requests', async () => {
    fakeApi.addFault('*', { status: 500, count: 2 });

    expect([
      await getStatus('/health'),
      await getStatus('/about'),
      await getStatus('/health'),
    ]).toEqual([500, 500, 200]);
  });

  it('applies to its own route alone', async () => {
    fakeApi.addFault('GET /places/:id', { status: 500 });

    expect([await getStatus('/places/1'), await getStatus('/places/search?q=a')]).toEqual([
      500, 200,
    ]);
  });

  it('refuses an unknown route', () => {
    expect(() => fakeApi.addFault('GET /place', {})).toThrow('Unknown route "GET /place"');
  });
});
