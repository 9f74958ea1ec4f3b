import { useState } from 'react';

/** On iOS the picker closes before it has downloaded an iCloud photo, which can take minutes. */
export const PHOTO_WAIT_TIMEOUT_MS = 10_000;

interface PhotoAddition {
  /**
   * Defined while photos are being added. Resolves once they are in the draft, or
   * PHOTO_WAIT_TIMEOUT_MS after its first call.
   */
  waitForPhotos: (() => Promise<void>) | undefined;
  trackPhotoAddition: (addition: Promise<void>) => void;
}

/** Lets a member who leaves the details step wait for the photos that they picked. */
export function usePhotoAddition(): PhotoAddition {
  const [waitForPhotos, setWaitForPhotos] = useState<() => Promise<void>>();

  function trackPhotoAddition(addition: Promise<void>): void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let endWait: () => void;
    const timeout = new Promise<void>((resolve) => (endWait = resolve));
    const additionOrTimeout = Promise.race([addition, timeout]).finally(() => {
      clearTimeout(timer);
      setWaitForPhotos(undefined);
    });

    function waitForAddition(): Promise<void> {
      timer ??= setTimeout(endWait, PHOTO_WAIT_TIMEOUT_MS);
      return additionOrTimeout;
    }
    setWaitForPhotos(() => waitForAddition);
  }

  return { waitForPhotos, trackPhotoAddition };
}
