import type { DeviceOptions } from '../harness/device';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

export const VARIANTS: Record<string, DeviceOptions> = {
  en: { language: 'en', viewport: REGULAR_VIEWPORT },
  fr: { language: 'fr', viewport: SMALL_VIEWPORT },
  nl: { language: 'nl', viewport: REGULAR_VIEWPORT },
  'large-text': { language: 'en', viewport: REGULAR_VIEWPORT, fontScale: 2 },
};
