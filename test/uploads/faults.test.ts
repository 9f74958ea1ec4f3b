/** A member saves 400 places and 600 photos while the network fails and the app gets killed. */
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { getStoredDraft, storeDraft, toDraft, type PlaceSubmission } from '@/lib/places/draft';
import { submitPlace } from '@/lib/uploads/actions';

import { readSamplePhoto, type Fault } from '../../dev/fake-api';
import { fakeApi } from '../support/network';
import { buildSubmission } from '../support/submissions';

import { listUploads, member, platform, restartQueue, setOnline } from './queue-harness';

// Writing the map's cache after each answer would take most of the time.
jest.mock('@/lib/places/additions');

const SEED = 7;
const PLACE_COUNT = 400;
const PHOTO_COUNTS = [0, 1, 2, 3];
const TICK_MS = 1_000;
const KILL_PROBABILITY = 0.02;
const FAULT_PROBABILITY = 0.3;
const OFFLINE_PROBABILITY = 0.3;
const FAULTS: Fault[] = [
  { drop: true },
  { drop: true, afterCommit: true },
  { status: 500 },
  { status: 502, afterCommit: true },
  { status: 429, retryAfterSeconds: 5 },
  { delayMs: 3_000 },
  { delayMs: 3_000, afterCommit: true },
];

const randomValues = fc.sample(fc.noBias(fc.nat(999)), { seed: SEED, numRuns: 20_000 });
let drawCount = 0;

function drawFraction() {
  return randomValues[drawCount++ % randomValues.length] / 1000;
}

let appProcess = { isKilled: false };
const killCountByStep = new Map<string, number>();

/** A killed process never continues, so its pending promises never settle. */
async function passKillPoint(owner: typeof appProcess, step: string) {
  if (!owner.isKilled && drawFraction() < KILL_PROBABILITY) {
    owner.isKilled = true;
    killCountByStep.set(step, (killCountByStep.get(step) ?? 0) + 1);
  }
  if (owner.isKilled) await new Promise(() => undefined);
}

function addKillPoints(name: string, operation) {
  return async (...parameters) => {
    const owner = appProcess;
    await passKillPoint(owner, `before ${name}`);
    return operation(...parameters).finally(() => passKillPoint(owner, `after ${name}`));
  };
}

/** Writes the queue's keys one by one, since iOS makes no promise about a batch. */
function injectStorageKills(method: 'multiSet' | 'multiRemove') {
  const write = jest.mocked(AsyncStorage[method]).getMockImplementation();
  const writeKillably = addKillPoints(method, write);
  jest.mocked(AsyncStorage[method]).mockImplementation(async (items) => {
    if (!String(items[0]).startsWith('kwispel.upload.')) return write(items);
    for (const item of items) await writeKillably([item]);
  });
}

function injectFaults() {
  const sendRequest = globalThis.fetch;
  globalThis.fetch = addKillPoints('request', (...parameters) => {
    const fault = FAULTS[Math.floor((drawFraction() / FAULT_PROBABILITY) * FAULTS.length)];
    if (fault) fakeApi.addFault('*', { ...fault, count: 1 });
    return sendRequest(...parameters);
  });
  platform.photos.removeFile = addKillPoints('removeFile', platform.photos.removeFile);
  injectStorageKills('multiSet');
  injectStorageKills('multiRemove');
}

async function runTick() {
  await yieldToEventLoop();
  while (appProcess.isKilled) {
    appProcess = { isKilled: false };
    // The start can be killed too, and then never resolves.
    void restartQueue();
    await yieldToEventLoop();
  }
  jest.advanceTimersByTime(TICK_MS);
}

/** Presses Save for as long as the app still offers the form. */
async function saveUntilAccepted(submission: PlaceSubmission) {
  storeDraft(member.id, toDraft(submission));
  while (getStoredDraft(member.id)) {
    const owner = appProcess;
    let isSettled = false;
    // With the duplicate check off, only the id prevents a second copy.
    void submitPlace(member.id, submission, { allowDuplicate: true })
      .catch(() => undefined)
      .then(() => (isSettled = true));
    while (!isSettled && owner === appProcess) await runTick();
  }
}

it('stores each of 1,000 contributions exactly once', async () => {
  const photoHeader = readSamplePhoto().slice(0, 1024);
  platform.photos.saveFile = async (_uri, name) =>
    void platform.photos.files.set(name, photoHeader);
  fakeApi.store.limits.places.maxHitCount = Infinity;
  fakeApi.store.limits.photos.maxHitCount = Infinity;
  injectFaults();

  const submissions = [];
  for (let index = 0; index < PLACE_COUNT; index += 1) {
    setOnline(drawFraction() > OFFLINE_PROBABILITY);
    submissions.push(buildSubmission({ photoCount: PHOTO_COUNTS[index % PHOTO_COUNTS.length] }));
    await saveUntilAccepted(submissions[index]);
  }
  setOnline(true);
  while (listUploads().length > 0 && !listUploads().some(({ refusal }) => refusal)) await runTick();

  const expected = submissions.map(({ id, photoIds }) => [id, [...photoIds].sort()]);
  const stored = fakeApi
    .listPlaces()
    .map(({ id, photos }) => [id, photos.map((photo) => photo.id).sort()]);
  expect(expected.flat(2)).toHaveLength(1_000);
  expect(stored.sort()).toEqual(expected.sort());
  // Before and after each of: a request, a write, a removal, and deleting a file.
  expect(killCountByStep.size).toBe(8);
});
