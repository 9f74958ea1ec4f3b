import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { askConfirmation } from '@/lib/dialog';
import { i18n } from '@/lib/i18n';

function confirmDiscard(): Promise<boolean> {
  return askConfirmation({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    isDestructive: true,
  });
}

/**
 * Asks before the screen closes with unsaved input, whichever button or gesture closes it. While
 * `waitForInput` is given, the question awaits it, so that the answer covers that input too.
 */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  confirmLeaving = confirmDiscard,
  waitForInput?: () => Promise<void>,
): void {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedInput || waitForInput !== undefined, async ({ data }) => {
    await waitForInput?.();
    if (await confirmLeaving()) navigation.dispatch(data.action);
  });
}
