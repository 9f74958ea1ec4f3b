import type { Query } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import { getApiUrl } from '@/lib/api/client';
import { queryClient, restartQueries } from '@/lib/api/query-client';
import type { Position } from '@/lib/api/types';
import { containsPosition, expandBounds, type Bounds } from '@/lib/geometry/bounds';
import type { Unsubscribe } from '@/platform/types';

import { getCachedPlaces } from './place-cache';
import { contributionsQuery, getPlaceKey, PLACE_LIST_KEY } from './queries';

const BATCH_DELAY_MS = 300;
// An event carries a zone's centroid, which can lie outside a viewport that the zone reaches into.
const ZONE_MARGIN_DEGREES = 0.05;

interface PlaceChange extends Position {
  id: string;
}

function isListAffected(query: Query, change: PlaceChange): boolean {
  const bounds = query.meta?.bounds as Bounds | undefined;
  return (
    (bounds !== undefined && containsPosition(expandBounds(bounds, ZONE_MARGIN_DEGREES), change)) ||
    getCachedPlaces().some(({ id }) => id === change.id)
  );
}

function refetchAffectedQueries(changes: PlaceChange[]): void {
  void restartQueries({
    queryKey: [PLACE_LIST_KEY],
    predicate: (query) => changes.some((change) => isListAffected(query, change)),
  });

  const changedIds = new Set(changes.map(({ id }) => id));
  for (const id of changedIds) void restartQueries({ queryKey: getPlaceKey(id) });

  const contributions = queryClient.getQueryData(contributionsQuery.queryKey);
  if (contributions?.places.some(({ id }) => changedIds.has(id))) {
    void restartQueries({ queryKey: contributionsQuery.queryKey });
  }
}

/** Refetches what other devices change, in batches, and everything after a lost connection. */
export function startLiveUpdates(): Unsubscribe {
  const socket = io(getApiUrl(''), { transports: ['websocket'] });
  const changes: PlaceChange[] = [];
  let batchTimer: ReturnType<typeof setTimeout> | undefined;
  let mayHaveMissedEvents = false;

  socket.on('place_changed', (change: PlaceChange) => {
    if (changes.push(change) > 1) return;
    batchTimer = setTimeout(() => refetchAffectedQueries(changes.splice(0)), BATCH_DELAY_MS);
  });
  for (const event of ['disconnect', 'connect_error']) {
    socket.on(event, () => {
      mayHaveMissedEvents = true;
    });
  }
  socket.on('connect', () => {
    if (mayHaveMissedEvents) void queryClient.invalidateQueries();
  });

  return () => {
    clearTimeout(batchTimer);
    socket.disconnect();
  };
}
