/** A phone's screen: its size, safe area and font size setting. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page, ViewportSize } from 'playwright-core';

export const REGULAR_VIEWPORT: ViewportSize = { width: 390, height: 844 };
export const SMALL_VIEWPORT: ViewportSize = { width: 320, height: 568 };

const REGULAR_INSETS = { top: 47, bottom: 34 };
const SMALL_INSETS = { top: 20, bottom: 0 };

export async function emulateSafeArea(page: Page, { height }: ViewportSize): Promise<void> {
  const insets = height < REGULAR_VIEWPORT.height ? SMALL_INSETS : REGULAR_INSETS;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** The page's context must be `isMobile`, or Chromium ignores text-size-adjust. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  const script = readFileSync(join(__dirname, 'font-scale.js'), 'utf8');
  await page.addInitScript(`${script}\napplyFontScale(${fontScale});`);
}
