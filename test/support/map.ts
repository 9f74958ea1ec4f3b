import { fireEventAsync, screen } from '@testing-library/react-native';

/** The marker whose label starts with `title`. */
export function findMarker(title: string) {
  return screen.findByLabelText(new RegExp(`^${title},`));
}

export function queryMarker(title: string) {
  return screen.queryByLabelText(new RegExp(`^${title},`));
}

export function moveMap(center, zoom = 16) {
  return fireEventAsync(screen.getByTestId('map'), 'cameraChange', { center, zoom });
}
