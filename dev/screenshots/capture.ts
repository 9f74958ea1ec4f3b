import { writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Device } from '../harness/device';

const SETTLE_TIMEOUT_MS = 5000;
const COMPARISON_INTERVAL_MS = 250;

/**
 * Saves the screen once no request is pending and nothing moves. A loading state never gets there,
 * so it is saved after SETTLE_TIMEOUT_MS.
 */
export async function captureScreen(device: Device, path: string): Promise<void> {
  const deadline = Date.now() + SETTLE_TIMEOUT_MS;
  let previousImage: Buffer;
  let image = await device.page.screenshot();
  do {
    await sleep(COMPARISON_INTERVAL_MS);
    previousImage = image;
    image = await device.page.screenshot();
  } while ((device.hasPendingRequests() || !image.equals(previousImage)) && Date.now() < deadline);
  writeFileSync(path, image);
}
