/** One timer for every component that shows a leash rule. It runs only while it has a listener. */
import { focusManager } from '@tanstack/react-query';

import { MINUTE_MS } from '@/constants/durations';
import type { Unsubscribe } from '@/platform/types';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

export function getMinuteStartMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

function scheduleTick(): void {
  clearTimeout(timer);
  if (listeners.size > 0) timer = setTimeout(notifyListeners, MINUTE_MS - (Date.now() % MINUTE_MS));
}

function notifyListeners(): void {
  listeners.forEach((listener) => listener());
  scheduleTick();
}

/** Calls `listener` every minute, and on a return from the background, where timers pause. */
export function watchMinute(listener: () => void): Unsubscribe {
  const stopWatchingFocus = focusManager.subscribe(listener);
  listeners.add(listener);
  scheduleTick();
  return () => {
    stopWatchingFocus();
    listeners.delete(listener);
    scheduleTick();
  };
}
