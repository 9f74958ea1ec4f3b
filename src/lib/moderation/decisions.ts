/** A moderator's writes. Each resolves once the lists show its result. */
import { callApi } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import type { Member } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';
import { refreshPlace } from '@/lib/places/changes';
import { showSuccessToast, showToast } from '@/lib/toast';

import { refreshModerationLists } from './queries';
import type { ModerationTarget, QueuedReport } from './report-groups';

/** A 404 means that another moderator, or a deletion, came first. */
async function applyDecision(request: Promise<unknown>, successMessage: string): Promise<void> {
  try {
    await request;
    showSuccessToast(successMessage);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    showToast(i18n.t('moderation.queue.alreadyHandled'));
  }
  await refreshModerationLists();
}

export async function hideReportedTarget({ id, target }: QueuedReport): Promise<void> {
  const params = { path: { report_id: id } };
  const request = callApi((client) => client.POST('/reports/{report_id}/hide', { params }));
  await applyDecision(request, i18n.t('moderation.queue.hidden'));
  refreshPlace(target.placeId);
}

export function dismissReports({ id }: QueuedReport): Promise<void> {
  const params = { path: { report_id: id } };
  const request = callApi((client) => client.POST('/reports/{report_id}/dismiss', { params }));
  return applyDecision(request, i18n.t('moderation.queue.dismissed'));
}

export async function unhideTarget({ type, id, placeId }: ModerationTarget): Promise<void> {
  const request = callApi((client) =>
    type === 'photo'
      ? client.POST('/photos/{photo_id}/unhide', { params: { path: { photo_id: id } } })
      : client.POST('/places/{place_id}/unhide', { params: { path: { place_id: id } } }),
  );
  await applyDecision(request, i18n.t('moderation.hidden.unhidden'));
  refreshPlace(placeId);
}

export function suspendMember({ id, displayName }: Member): Promise<void> {
  const params = { path: { user_id: id } };
  const request = callApi((client) => client.PUT('/users/{user_id}/suspension', { params }));
  return applyDecision(request, i18n.t('moderation.suspension.done', { name: displayName }));
}

export function liftSuspension({ id, displayName }: Member): Promise<void> {
  const params = { path: { user_id: id } };
  const request = callApi((client) => client.DELETE('/users/{user_id}/suspension', { params }));
  return applyDecision(request, i18n.t('moderation.suspension.lifted', { name: displayName }));
}
