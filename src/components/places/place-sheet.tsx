import type { ReactNode } from 'react';

/** The height of the sheet at rest, from the bottom of the window. */
export function usePlaceSheetPeekHeight(): number {
  return 300;
}

export function PlaceSheet(_props: { placeId: string; onClose: () => void }): ReactNode {
  return null;
}
