import { act, screen, within } from '@testing-library/react-native';

import { renderApp } from './render-app';

/** Queries within the open place sheet. */
export function getSheet() {
  return within(screen.getByTestId('place-sheet'));
}

/** Starts the app from the link to `place`, and waits until its sheet shows every section. */
export async function renderPlace(place, options: Parameters<typeof renderApp>[0] = {}) {
  const platform = await renderApp({ initialUrl: `kwispel://p/${place.id}`, ...options });
  await screen.findByRole('heading', { name: place.title });
  // The lower sections follow one frame later.
  await act(() => new Promise(requestAnimationFrame));
  return platform;
}
