import type { Platform } from './types';

// Not a React context: the API client and the upload queue run outside any component.
let currentPlatform: Platform | undefined;

export function installPlatform(platform: Platform): void {
  currentPlatform = platform;
}

export function getPlatform(): Platform {
  if (!currentPlatform) throw new Error('getPlatform() was called before installPlatform().');
  return currentPlatform;
}
