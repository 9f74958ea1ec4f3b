/** What the queue knows only in memory: a restart tries every entry at once. */
import { create } from 'zustand';

import { MINUTE_MS } from '@/constants/durations';

const FIRST_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;

export interface Backoff {
  failureCount: number;
  retryAt: number;
}

export interface Attempts {
  sendingIds: string[];
  /** The entry that is open in the form, which the scheduler skips. */
  editedId: string | null;
  backoffById: Record<string, Backoff | undefined>;
}

export const attemptStore = create<Attempts>(() => ({
  sendingIds: [],
  editedId: null,
  backoffById: {},
}));

/** The fraction that was sent of the photo in flight. Apart, because it changes often. */
export const progressStore = create<{ fraction: number }>(() => ({ fraction: 0 }));

/** Keeps the scheduler away from the entry until `task` ends. */
export async function markAsSending<Result>(
  id: string,
  task: () => Promise<Result>,
): Promise<Result> {
  attemptStore.setState(({ sendingIds }) => ({ sendingIds: [...sendingIds, id] }));
  try {
    return await task();
  } finally {
    attemptStore.setState(({ sendingIds }) => ({
      sendingIds: sendingIds.filter((sendingId) => sendingId !== id),
    }));
  }
}

/** Returns the function that releases the entry. */
export function holdForEditing(id: string): () => void {
  attemptStore.setState({ editedId: id });
  return () => attemptStore.setState({ editedId: null });
}

export function increaseBackoff(id: string): void {
  attemptStore.setState(({ backoffById }) => {
    const failureCount = (backoffById[id]?.failureCount ?? 0) + 1;
    const delayMs = Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
    return {
      backoffById: { ...backoffById, [id]: { failureCount, retryAt: Date.now() + delayMs } },
    };
  });
}

export function resetBackoffs(): void {
  attemptStore.setState({ backoffById: {} });
}
