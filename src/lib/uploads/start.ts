import { profileStore } from '@/lib/auth/session';
import { promptSignIn } from '@/lib/auth/sign-in-prompt';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import type { Unsubscribe } from '@/platform/types';

import { removeUnusedPhotoFiles } from './photo-files';
import { startUploadScheduler } from './scheduler';
import { loadUploads, uploadStore } from './store';

/** A session can expire in the background, which would pause its entries unnoticed. */
function watchPausedUploads(): Unsubscribe {
  return profileStore.subscribe(({ profile }, { profile: previousProfile }) => {
    const { uploads } = uploadStore.getState();
    if (profile || !uploads.some(({ ownerId }) => ownerId === previousProfile?.id)) return;
    showToast(i18n.t('contribute.queue.paused'), {
      label: i18n.t('contribute.signIn'),
      onPress: () => promptSignIn('expired'),
    });
  });
}

/** Call this after the drafts and the session are restored. */
export async function startUploadQueue(): Promise<Unsubscribe> {
  await loadUploads()
    .then(removeUnusedPhotoFiles)
    // The app starts all the same. Stored entries and their files stay for the next start.
    .catch(() => undefined);
  const stopFunctions = [watchPausedUploads(), startUploadScheduler()];
  return () => stopFunctions.forEach((stop) => stop());
}
