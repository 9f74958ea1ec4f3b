import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { installPlatform } from '@/platform/current';
import type { Platform, Unsubscribe } from '@/platform/types';

import { queryClient } from './api/query-client';
import { startQueryPersistence } from './api/query-persistence';
import { restoreSession, watchAccountChange } from './auth/session';
import { applyLanguage } from './i18n/language';
import { startLiveUpdates } from './places/live-updates';
import { removeCachedPlaces } from './places/place-cache';
import { startSavedPlaceSync } from './places/saved-places';
import { hydratePersistedStores } from './storage';
import { startUploadQueue } from './uploads/start';

/** Most responses depend on the account, so none is kept for the next one. */
function discardAccountData(): void {
  removeCachedPlaces(({ status }) => status === 'hidden');
  void queryClient.resetQueries({ predicate: ({ meta }) => !meta?.isPublic });
}

function watchAppFocus(): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

/** Reads device storage and starts the background work. It waits for nothing on the network. */
export async function startApp(platform: Platform): Promise<Unsubscribe> {
  installPlatform(platform);
  const [stopQueryPersistence] = await Promise.all([
    startQueryPersistence(),
    hydratePersistedStores(),
  ]);
  const stopWatchingAccount = watchAccountChange(discardAccountData);
  await Promise.all([restoreSession(), applyLanguage()]);

  const stopFunctions = [
    stopQueryPersistence,
    stopWatchingAccount,
    platform.watchConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    watchAppFocus(),
    startLiveUpdates(),
    startSavedPlaceSync(),
    await startUploadQueue(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
