import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { fillField, pressButton } from './sign-in';

export async function startAdding(categoryName: string) {
  await pressButton('Add a place');
  await pressButton(categoryName);
}

/** From the map to the form with its name filled in, for a place at the device's position. */
export async function fillPointForm(categoryName: string, title: string) {
  await startAdding(categoryName);
  await pressButton('It’s here');
  await fillField('Name', title);
}

export function submitForm() {
  return pressButton('Put it on the map');
}

/** `index` picks among the options with the same name. */
export async function chooseOption(name: string, index = 0) {
  fireEvent.press((await screen.findAllByRole('radio', { name }))[index]);
}

export async function addPhotoToForm() {
  await pressButton('Add photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Remove photo 1' });
}

export async function tapVertices(vertices: number[][]) {
  for (const [lon, lat] of vertices) {
    await fireEventAsync(screen.getByTestId('map'), 'press', { lat, lon });
  }
}

export async function openContributions() {
  fireEvent.press(await screen.findByLabelText(/^Mine/));
}
