/** Saves a completed form. Each function resolves with the place to open, or null to stay. */
import { hasErrorCode } from '@/lib/api/errors';
import type { PlaceSummary } from '@/lib/api/types';
import { askConfirmation } from '@/lib/dialog';
import { i18n } from '@/lib/i18n';
import { showSuccessToast } from '@/lib/toast';
import { mergeIntoExistingPlace, submitPlace } from '@/lib/uploads/actions';

import { applyPlaceChange } from './changes';
import { changesCategoryOrGeometry, placeContentSchema, updatePlaceContent } from './content';
import type { PlaceSubmission } from './draft';
import { askIfSamePlace } from './duplicate-prompt';

export async function saveNewPlace(
  ownerId: string,
  submission: PlaceSubmission,
  allowDuplicate = false,
): Promise<string | null> {
  try {
    const outcome = await submitPlace(ownerId, submission, { allowDuplicate });
    showSuccessToast(i18n.t(outcome === 'sent' ? 'contribute.added' : 'contribute.queued'));
    return submission.id;
  } catch (error) {
    if (!hasErrorCode(error, 'duplicate_place')) throw error;
    const photoCount = submission.photoIds.length;
    const answer = await askIfSamePlace(error.details, { photoCount, canView: false });
    if (answer === 'different') return saveNewPlace(ownerId, submission, true);
    if (answer !== 'same') return null;

    const existingPlaceId = String(error.details.placeId);
    await mergeIntoExistingPlace(ownerId, submission, existingPlaceId);
    return existingPlaceId;
  }
}

function confirmVerificationReset({ confirmCount }: PlaceSummary): Promise<boolean> {
  return askConfirmation({
    title: i18n.t('contribute.edit.resetTitle'),
    message: i18n.t('contribute.edit.resetMessage', { count: confirmCount }),
    confirmLabel: i18n.t('contribute.edit.resetConfirm'),
    isDestructive: true,
  });
}

export async function savePlaceChanges(
  place: PlaceSummary,
  { content }: PlaceSubmission,
): Promise<string | null> {
  const hasConfirmations = place.confirmCount > 0 || place.status === 'verified';
  const resetsVerification =
    hasConfirmations && changesCategoryOrGeometry(placeContentSchema.parse(place), content);
  if (resetsVerification && !(await confirmVerificationReset(place))) return null;

  applyPlaceChange(await updatePlaceContent(place.id, content));
  showSuccessToast(i18n.t('contribute.edit.saved'));
  return place.id;
}
