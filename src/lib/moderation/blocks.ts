import { queryOptions } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { restartQueries } from '@/lib/api/query-client';
import type { Member } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';
import { refreshAllPlaces } from '@/lib/places/changes';
import { removeCachedPlaces } from '@/lib/places/place-cache';
import { showSuccessToast } from '@/lib/toast';

export const blockedMembersQuery = queryOptions({
  queryKey: ['blockedMembers'],
  queryFn: ({ signal }) => callApi((client) => client.GET('/me/blocks', { signal })),
  select: ({ members }) => members,
});

function refreshAfterBlockChange(): Promise<void> {
  refreshAllPlaces();
  return restartQueries({ queryKey: blockedMembersQuery.queryKey });
}

export async function blockMember({ id, displayName }: Member): Promise<void> {
  const params = { path: { user_id: id } };
  await callApi((client) => client.PUT('/me/blocks/{user_id}', { params }));
  // The map draws from the cache, also where no request will replace these places.
  removeCachedPlaces((place) => place.authorId === id && place.status === 'unverified');
  showSuccessToast(i18n.t('moderation.block.done', { name: displayName }));
  await refreshAfterBlockChange();
}

export async function unblockMember({ id, displayName }: Member): Promise<void> {
  const params = { path: { user_id: id } };
  await callApi((client) => client.DELETE('/me/blocks/{user_id}', { params }));
  showSuccessToast(i18n.t('moderation.block.unblocked', { name: displayName }));
  await refreshAfterBlockChange();
}
