import { createInstance } from 'i18next';

import { en } from '../../src/lib/i18n/locales/en';
import { fr } from '../../src/lib/i18n/locales/fr';
import { nl } from '../../src/lib/i18n/locales/nl';

/** The app's texts, without the Hermes polyfills that the app's own instance loads. */
export const translations = createInstance();

void translations.init({
  resources: { nl: { translation: nl }, en: { translation: en }, fr: { translation: fr } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
