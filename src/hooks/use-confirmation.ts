import { useMutation } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { REQUIRED_CONFIRMATION_COUNT } from '@/constants/limits';
import { hasErrorCode, type ApiError } from '@/lib/api/errors';
import { requireMember } from '@/lib/auth/sign-in-prompt';
import { playErrorHaptic } from '@/lib/haptics';
import { i18n } from '@/lib/i18n';
import { describeError } from '@/lib/i18n/describe-error';
import { locateDevice } from '@/lib/location';
import { confirmPlace } from '@/lib/places/writes';
import { showSuccessToast, showWriteError } from '@/lib/toast';

interface Confirmation {
  confirm: () => void;
  isPending: boolean;
  /** A refusal that the member can remedy, and which therefore stays on the screen. */
  refusal: ApiError | null;
}

function isPositionRefusal(error: unknown): error is ApiError {
  return hasErrorCode(error, 'too_far', 'location_imprecise');
}

async function confirmFromDevicePosition(placeId: string): Promise<void> {
  const position = await locateDevice(i18n.t('place.confirm.needsLocation'));
  if (!position) return;
  const { confirmCount } = await confirmPlace(placeId, position);
  const hasReachedThreshold = confirmCount === REQUIRED_CONFIRMATION_COUNT;
  showSuccessToast(
    i18n.t(hasReachedThreshold ? 'place.confirm.nowVerified' : 'place.confirm.done'),
  );
}

export function useConfirmation(placeId: string): Confirmation {
  const mutation = useMutation({
    mutationFn: () => confirmFromDevicePosition(placeId),
    onError: (error) => {
      if (isPositionRefusal(error)) {
        playErrorHaptic();
        AccessibilityInfo.announceForAccessibility(describeError(error));
      } else {
        showWriteError(error, () => mutation.mutate());
      }
    },
  });

  return {
    confirm: () => requireMember('confirm', () => mutation.mutate()),
    isPending: mutation.isPending,
    refusal: isPositionRefusal(mutation.error) ? mutation.error : null,
  };
}
