import { getLocales } from 'expo-localization';
import { z } from 'zod';

import type { Language } from '@/lib/api/types';
import { createPersistedStore } from '@/lib/storage';

import { i18n, LANGUAGES } from './index';

const languageSchema = z.enum(LANGUAGES);

const languageStore = createPersistedStore<{ chosenLanguage: Language | null }>({
  name: 'language',
  version: 1,
  schema: z.object({ chosenLanguage: languageSchema.nullable() }),
  initialState: { chosenLanguage: null },
});

function getDeviceLanguage(): Language {
  const languages = getLocales().map(({ languageCode }) => languageSchema.safeParse(languageCode));
  return languages.find(({ success }) => success)?.data ?? 'en';
}

export function getLanguage(): Language {
  return languageStore.getState().chosenLanguage ?? getDeviceLanguage();
}

export async function applyLanguage(): Promise<void> {
  await i18n.changeLanguage(getLanguage());
}

export async function chooseLanguage(language: Language): Promise<void> {
  languageStore.setState({ chosenLanguage: language });
  await applyLanguage();
}
