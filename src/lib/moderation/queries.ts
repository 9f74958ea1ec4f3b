import { queryOptions } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { restartQueries } from '@/lib/api/query-client';

import { groupByTarget } from './report-groups';

/** The first element of the key of each of a moderator's lists. */
const MODERATION_KEY = 'moderation';

export const reportGroupsQuery = queryOptions({
  queryKey: [MODERATION_KEY, 'reports'],
  queryFn: ({ signal }) => callApi((client) => client.GET('/reports', { signal })),
  select: ({ reports }) => groupByTarget(reports),
});

export const hiddenItemsQuery = queryOptions({
  queryKey: [MODERATION_KEY, 'hidden'],
  queryFn: ({ signal }) => callApi((client) => client.GET('/moderation/hidden', { signal })),
  select: ({ items }) => items,
});

export const suspensionsQuery = queryOptions({
  queryKey: [MODERATION_KEY, 'suspensions'],
  queryFn: ({ signal }) => callApi((client) => client.GET('/moderation/suspensions', { signal })),
  select: ({ suspensions }) => suspensions,
});

export function refreshModerationLists(): Promise<void> {
  return restartQueries({ queryKey: [MODERATION_KEY] });
}
