/** Runs the upload queue without any screen, on a simulated clock, against the fake API. */
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { focusManager, onlineManager } from '@tanstack/react-query';

import { queryClient } from '@/lib/api/query-client';
import type { Profile } from '@/lib/api/types';
import { startSession } from '@/lib/auth/session';
import { attemptStore } from '@/lib/uploads/attempts';
import { startUploadQueue } from '@/lib/uploads/start';
import { uploadStore } from '@/lib/uploads/store';
import { installPlatform } from '@/platform/current';

import { connectFetch, fakeApi } from '../support/network';
import { createTestPlatform } from '../support/platform';

const MAX_YIELD_COUNT = 10_000;

export let platform: ReturnType<typeof createTestPlatform>;
export let member: Profile;
let stopQueue: () => void;

export function setOnline(isOnline: boolean) {
  platform.device.setOnline(isOnline);
  onlineManager.setOnline(isOnline);
}

export function signIn(user: Profile) {
  return startSession(fakeApi.createSession(user));
}

export function listUploads() {
  return uploadStore.getState().uploads;
}

export async function waitUntil(isReached: () => unknown) {
  for (let yieldCount = 0; !isReached(); yieldCount += 1) {
    if (yieldCount === MAX_YIELD_COUNT) throw new Error(`Never reached: ${isReached}`);
    await yieldToEventLoop();
  }
}

/** Waits until nothing is in flight. The clock stands still meanwhile. */
export function waitUntilIdle() {
  return waitUntil(() => attemptStore.getState().sendingIds.length === 0);
}

export async function advanceClock(durationMs: number) {
  await waitUntilIdle();
  jest.advanceTimersByTime(durationMs);
  await waitUntilIdle();
}

/** Drops what the queue holds in memory, and starts it from storage. */
export async function restartQueue() {
  stopQueue();
  uploadStore.setState(uploadStore.getInitialState());
  attemptStore.setState(attemptStore.getInitialState());
  queryClient.clear();
  stopQueue = await startUploadQueue();
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });
  platform = createTestPlatform();
  member = fakeApi.createUser();
  installPlatform(platform);
  connectFetch(platform.device);
  setOnline(true);
  await signIn(member);
  stopQueue = await startUploadQueue();
});

afterEach(() => {
  stopQueue();
  queryClient.clear();
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});
