import { getPlatform } from '@/platform/current';

import { askConfirmation } from './dialog';
import { i18n } from './i18n';

/** Says why the app needs a permission that was denied, and offers to open Settings. */
export async function offerSettings(title: string, message: string): Promise<void> {
  const confirmLabel = i18n.t('common.openSettings');
  if (await askConfirmation({ title, message, confirmLabel })) await getPlatform().openSettings();
}
