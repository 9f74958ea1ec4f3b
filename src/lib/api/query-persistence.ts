import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  DehydratedState,
  DehydrateOptions,
  QueryCacheNotifyEvent,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type { z } from 'zod';

import { tileMetadataQuery, tileMetadataSchema } from '@/lib/map/tiles';
import { contributionsQuery, PLACE_KEY } from '@/lib/places/queries';
import { contributionsSchema, placeDetailSchema } from '@/lib/places/stored-schemas';
import { takeWithinStorageLimit } from '@/lib/storage';
import type { Unsubscribe } from '@/platform/types';

import { queryClient } from './query-client';

const CACHE_VERSION = '1';
const MAX_STORED_QUERY_COUNT = 100;
const WITHOUT_ERROR = { status: 'success', error: null, fetchFailureReason: null } as const;

/** The queries that are kept for offline use, by the first element of their key. */
const SCHEMA_BY_QUERY_NAME = new Map<unknown, z.ZodType>([
  [tileMetadataQuery.queryKey[0], tileMetadataSchema],
  [contributionsQuery.queryKey[0], contributionsSchema],
  [PLACE_KEY, placeDetailSchema],
]);

type StoredQuery = DehydratedState['queries'][number];

function replaceQueries(client: PersistedClient, queries: StoredQuery[]): PersistedClient {
  return { ...client, clientState: { mutations: [], queries } };
}

function serializeClient(client: PersistedClient): string {
  const newestQueries = client.clientState.queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_STORED_QUERY_COUNT)
    // A failed refetch leaves data that is worth keeping, and an error that is not.
    .map((query) => ({ ...query, state: { ...query.state, ...WITHOUT_ERROR } }));
  return JSON.stringify(replaceQueries(client, takeWithinStorageLimit(newestQueries)));
}

function deserializeClient(text: string): PersistedClient {
  const client: PersistedClient = JSON.parse(text);
  const validQueries = client.clientState.queries.filter(
    ({ queryKey, state }) => SCHEMA_BY_QUERY_NAME.get(queryKey[0])?.safeParse(state.data).success,
  );
  return replaceQueries(client, validQueries);
}

const dehydrateOptions: DehydrateOptions = {
  shouldDehydrateMutation: () => false,
  shouldDehydrateQuery: ({ queryKey, state }) =>
    SCHEMA_BY_QUERY_NAME.has(queryKey[0]) && Boolean(state.data),
};

function changesStoredQuery(event: QueryCacheNotifyEvent): boolean {
  if (!SCHEMA_BY_QUERY_NAME.has(event.query.queryKey[0])) return false;
  // A request starts while its screen opens, and changes no data.
  return event.type === 'removed' || (event.type === 'updated' && event.action.type !== 'fetch');
}

/** Restores the stored queries, and keeps storing them until the result is called. */
export async function startQueryPersistence(): Promise<Unsubscribe> {
  const persister = createAsyncStoragePersister({
    key: 'kwispel.queries',
    storage: AsyncStorage,
    serialize: serializeClient,
    deserialize: deserializeClient,
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };

  await persistQueryClientRestore({
    ...options,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  })
    // It rejects after removing a damaged cache, and the app starts without one.
    .catch(() => undefined);

  // persistQueryClientSubscribe would serialise the stored queries again after each pan or search.
  return queryClient.getQueryCache().subscribe((event) => {
    if (!changesStoredQuery(event)) return;
    // These queries are only a cache, so a failed write is left to the next change.
    persistQueryClientSave({ ...options, dehydrateOptions }).catch(() => undefined);
  });
}
