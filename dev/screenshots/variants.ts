import type { DeviceOptions } from '../harness/device';
import { REGULAR_VIEWPORT, SMALL_VIEWPORT } from '../harness/display';

export const VARIANTS: Record<string, DeviceOptions> = {
  en: { language: 'en', viewport: REGULAR_VIEWPORT },
  fr: { language: 'fr', viewport: SMALL_VIEWPORT },
  nl: { language: 'nl', viewport: REGULAR_VIEWPORT },
  'large-text': { language: 'en', viewport: REGULAR_VIEWPORT, fontScale: 2 },
};
