import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { PHOTO_WAIT_TIMEOUT_MS } from '@/components/place-editor/use-photo-addition';
import { CATEGORY_STYLES } from '@/constants/categories';
import { colors } from '@/constants/theme';
import { endSession, startSession } from '@/lib/auth/session';
import { navigationRef } from '@/lib/navigation';
import { getOwnUploads } from '@/lib/uploads/store';
import { getPlatform } from '@/platform/current';

import { buildSquare, DEFAULT_POSITION, offsetPosition } from '../../dev/fake-api';
import { findMarker, moveMap } from '../support/map';
import {
  addPhotoToForm,
  chooseOption,
  fillPointForm,
  startAdding,
  submitForm,
  tapVertices,
} from '../support/place-editor';
import { fakeApi, renderApp, restartApp } from '../support/render-app';
import { fillField, pressButton, signInThroughPrompt } from '../support/sign-in';

const COLOGNE = { lat: 50.94, lon: 6.96 };
const SQUARE = buildSquare(DEFAULT_POSITION, 100);
const BOW_TIE = [SQUARE[0], SQUARE[1], SQUARE[3], SQUARE[2]];

let user;

beforeEach(() => {
  user = fakeApi.createUser();
});

async function waitForStoredPlace() {
  await screen.findByText('It’s on the map. Thank you!');
  return fakeApi.listPlaces().at(-1);
}

describe('a point', () => {
  it('opens on the map, unverified, once it is saved', async () => {
    await renderApp({ user });
    await fillPointForm('Water point', 'Kraan bij vijver');

    await submitForm();

    expect(await screen.findByText('0 of 3 confirmations')).toBeOnTheScreen();
    expect(await findMarker('Kraan bij vijver')).toHaveAccessibleName(/Unverified/);
  });

  it('goes where the crosshair is, with location denied', async () => {
    const target = { lat: 51.2194, lon: 4.4025 };
    await renderApp({ user, permission: 'denied' });
    await startAdding('Wash area');

    await moveMap(target, 17);
    await pressButton('It’s here');
    await fillField('Name', 'Hondendouche');
    await submitForm();

    expect((await waitForStoredPlace()).point).toEqual(target);
  });

  it('goes to the device’s position on request', async () => {
    await renderApp({ user });
    await startAdding('Shop');
    await moveMap(COLOGNE, 17);

    await pressButton('Use my position');

    await waitFor(() => expect(screen.getByRole('button', { name: 'It’s here' })).toBeEnabled());
  });

  it('cannot be placed from a view of the whole country', async () => {
    await renderApp({ user, permission: 'denied' });

    await startAdding('Shop');

    expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'It’s here' })).toBeNull();
  });

  it('is refused abroad before the form', async () => {
    await renderApp({ user });
    await startAdding('Shop');

    await moveMap(COLOGNE, 17);

    expect(screen.getByText('Only places in the Netherlands and Belgium')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'It’s here' })).toBeDisabled();
  });

  it('names a place of its category under the crosshair', async () => {
    fakeApi.createPlace({ title: 'Oude kraan' });
    await renderApp({ user });

    await startAdding('Water point');

    expect(await screen.findByText('“Oude kraan” is already here.')).toBeOnTheScreen();
  });
});

describe('a zone', () => {
  beforeEach(async () => {
    await renderApp({ user });
    await startAdding('Off-leash area');
    await screen.findByText('Tap each corner of the area.');
  });

  it.each([
    ['crosses itself', BOW_TIE, /crosses itself/],
    ['is too small', buildSquare(DEFAULT_POSITION, 5), /^Too small/],
    ['is too large', buildSquare(DEFAULT_POSITION, 3000), /^Too large/],
    ['is abroad', buildSquare(COLOGNE, 100), /^Only places in the Netherlands/],
  ])('turns red and says so when it %s', async (_name, vertices, message) => {
    await tapVertices(vertices);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByTestId('polygon')).toHaveProp('color', colors.error);
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('shows its area while it is drawn', async () => {
    await tapVertices(buildSquare(DEFAULT_POSITION, 200));

    expect(screen.getByText('4 ha')).toBeOnTheScreen();
  });

  it('loses its last corner on Undo', async () => {
    await tapVertices(BOW_TIE);

    await pressButton('Undo');

    expect(screen.getByTestId('polygon')).toHaveProp('color', CATEGORY_STYLES.offleash_zone.color);
    expect(screen.getByText('3 corners')).toBeOnTheScreen();
  });

  it('comes back on Undo after Clear', async () => {
    await tapVertices(SQUARE);
    await pressButton('Clear');
    expect(screen.queryByTestId('polygon')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByText(/4 corners/)).toBeOnTheScreen();
  });

  it('moves a corner that is dragged', async () => {
    const target = offsetPosition(DEFAULT_POSITION, -90, -90);
    await tapVertices(SQUARE);

    await fireEventAsync(screen.getByLabelText('Corner 1'), 'dragEnd', target);

    expect(screen.getByTestId('polygon').props.vertices[0]).toEqual(target);
  });

  it('moves a selected corner to the next tap', async () => {
    const target = offsetPosition(DEFAULT_POSITION, -90, -90);
    await tapVertices(SQUARE);

    await pressButton('Corner 1');
    await tapVertices([[target.lon, target.lat]]);

    expect(screen.getByTestId('polygon').props.vertices).toMatchObject([target, {}, {}, {}]);
  });

  it('is saved with its season and features', async () => {
    await tapVertices(SQUARE);
    await pressButton('Done');
    await fillField('Name', 'De Wei');
    await chooseOption('Seasonal');
    fireEvent.press(await screen.findByLabelText('Breeding season'));
    await chooseOption('Yes');

    await submitForm();

    expect(await waitForStoredPlace()).toMatchObject({
      polygon: SQUARE,
      leashPeriods: [{ rule: 'leashed' }],
      defaultLeashRule: 'off_leash',
      isFenced: true,
      hasLighting: null,
    });
  });

  it('survives a restart half drawn', async () => {
    await tapVertices(SQUARE.slice(0, 2));

    await restartApp();
    await pressButton('Add a place');

    expect(await screen.findByText('2 corners')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('shows each missing answer beside its field', async () => {
    await renderApp({ user });
    await fillPointForm('Food & stay', '🐕🐕');

    await submitForm();

    expect(await screen.findByText('Use at least 3 characters.')).toBeOnTheScreen();
    expect(screen.getAllByText('Choose one.')).toHaveLength(2);
  });

  it('sends one request when Save is pressed twice', async () => {
    await renderApp({ user });
    await fillPointForm('Shop', 'De Kluif');
    const button = screen.getByRole('button', { name: 'Put it on the map' });

    fireEvent.press(button);
    fireEvent.press(button);
    await waitForStoredPlace();

    expect(fakeApi.listRequests('POST /places')).toHaveLength(1);
  });

  it('is saved by the retry toast after a server error', async () => {
    await renderApp({ user });
    await fillPointForm('Shop', 'De Kluif');
    fakeApi.addFault('POST /places', { status: 500, count: 1 });
    await submitForm();

    await pressButton('Try again');

    expect((await waitForStoredPlace()).title).toBe('De Kluif');
  });

  it('withdraws the retry toast once its values are outdated', async () => {
    await renderApp({ user });
    await fillPointForm('Shop', 'De Kluif');
    fakeApi.addFault('POST /places', { status: 500 });
    await submitForm();
    await screen.findByText('Try again');
    await waitFor(() => expect(screen.getByLabelText('Put it on the map')).toBeEnabled());

    await fillField('Name', 'De Grote Kluif');

    await waitFor(() => expect(screen.queryByText('Try again')).toBeNull());
  });

  it('stays, with a message, when the device cannot store the place', async () => {
    await renderApp({ user });
    await fillPointForm('Shop', 'De Kluif');
    const write = jest.mocked(AsyncStorage.multiSet).getMockImplementation();
    jest
      .mocked(AsyncStorage.multiSet)
      .mockImplementation((pairs) =>
        pairs[0][0].startsWith('kwispel.upload.')
          ? Promise.reject(new Error('Full.'))
          : write(pairs),
      );

    await submitForm();
    await screen.findByText(/Free up some space/).finally(() => {
      jest.mocked(AsyncStorage.multiSet).mockImplementation(write);
    });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('De Kluif');
  });

  it('is still filled in after signing in again', async () => {
    await renderApp({ user });
    await fillPointForm('Shop', 'De Kluif');
    fakeApi.addFault('POST /places', { status: 401, count: 1 });
    await submitForm();

    await signInThroughPrompt(user);

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('De Kluif');
    expect(getOwnUploads()).toEqual([]);
  });

  it('asks only once to sign in again', async () => {
    await renderApp({ user });
    await fillPointForm('Shop', 'De Kluif');
    fakeApi.addFault('POST /places', { status: 401 });

    await submitForm();

    await screen.findByText('Please sign in again');
    expect(screen.queryByText('Sign in again to send what you saved.')).toBeNull();
  });

  it('steps back on Android’s back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({ user });
    await fillPointForm('Shop', 'De Kluif');

    await act(async () => addListener.mock.lastCall[1]());

    expect(await screen.findByText('Step 2 of 3')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('are uploaded after their place', async () => {
    await renderApp({ user });
    await fillPointForm('Shop', 'De Kluif');
    await addPhotoToForm();

    await submitForm();

    await waitFor(() => expect(fakeApi.listPlaces()[0].photos).toHaveLength(1));
  });

  it('stop at five', async () => {
    const platform = await renderApp({ user });
    platform.photos.pickResult = Array(7).fill('file:///cache/picked.heic');
    await fillPointForm('Shop', 'De Kluif');

    await addPhotoToForm();

    expect(screen.getByText('5/5')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  it('lead to Settings when the camera is denied', async () => {
    const platform = await renderApp({ user });
    platform.photos.pickResult = 'denied';
    await fillPointForm('Shop', 'De Kluif');

    await pressButton('Add photo');
    await pressButton('Take a photo');
    await pressButton('Open Settings');

    await waitFor(() => expect(platform.openSettings).toHaveBeenCalled());
  });
});

describe('a photo that is still being resized', () => {
  let finishResizing: () => void;

  beforeEach(async () => {
    const { photos } = await renderApp({ user });
    const { saveFile } = photos;
    const resizing = new Promise<void>((resolve) => (finishResizing = resolve));
    photos.saveFile = jest.fn((...args) => resizing.then(() => saveFile(...args)));
    await startAdding('Shop');
    for (const name of ['It’s here', 'Add photo', 'Choose from library']) await pressButton(name);
    await waitFor(() => expect(photos.saveFile).toHaveBeenCalled());
  });

  it('stays in the form when the member goes back a step', async () => {
    await pressButton('Back');
    await act(async () => finishResizing());

    await pressButton('It’s here');

    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });

  it('stays in the form when the member changes the location', async () => {
    await pressButton(/Change/);
    await act(async () => finishResizing());

    await screen.findByText('What did you find?');
    for (const name of ['Shop', 'It’s here']) await pressButton(name);

    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });

  it('can be kept in the draft when a swipe closes the screen', async () => {
    await act(async () => navigationRef.goBack());
    await act(async () => finishResizing());

    for (const name of ['Keep draft', 'Add a place']) await pressButton(name);

    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });

  describe('after the timeout', () => {
    async function runUntilTimeout(leaveStep: () => void) {
      jest.useFakeTimers();
      await act(async () => leaveStep());
      await act(() => jest.advanceTimersByTimeAsync(PHOTO_WAIT_TIMEOUT_MS));
      jest.useRealTimers();
    }

    const pressBack = () => fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    it('no longer delays going back', async () => {
      await runUntilTimeout(pressBack);

      expect(await screen.findByText('Step 2 of 3')).toBeOnTheScreen();
    });

    it('no longer delays closing the screen', async () => {
      await runUntilTimeout(navigationRef.goBack);

      expect(await screen.findByRole('button', { name: 'Keep draft' })).toBeOnTheScreen();
    });

    it('no longer disables Add photo', async () => {
      await runUntilTimeout(pressBack);

      await pressButton('It’s here');

      expect(await screen.findByRole('button', { name: 'Add photo' })).toBeEnabled();
    });

    it('joins a photo that was added in the meantime', async () => {
      await runUntilTimeout(navigationRef.goBack);
      await pressButton('Cancel');
      jest.mocked(getPlatform().photos.saveFile).mockResolvedValueOnce();
      await addPhotoToForm();

      await act(async () => finishResizing());

      expect(await screen.findByText('2/5')).toBeOnTheScreen();
    });
  });
});

describe('the duplicate question', () => {
  let existingPlace;

  beforeEach(async () => {
    existingPlace = fakeApi.createPlace({ title: 'Oude kraan' });
    await renderApp({ user, position: offsetPosition(existingPlace.point, 12) });
    await fillPointForm('Water point', 'Nieuwe kraan');
    await addPhotoToForm();
    await submitForm();
    await screen.findByText('Is this the same place?');
  });

  it('opens the existing place, and gives it the photo, on yes', async () => {
    await pressButton('Yes, open that one');

    expect(await screen.findByRole('heading', { name: 'Oude kraan' })).toBeOnTheScreen();
    await waitFor(() => expect(fakeApi.listPlaces()).toMatchObject([{ photos: [{}] }]));
  });

  it('adds the new place on no', async () => {
    await pressButton('No, add mine');

    expect((await waitForStoredPlace()).title).toBe('Nieuwe kraan');
  });
});

describe('a draft', () => {
  beforeEach(async () => {
    await renderApp({ user });
    await fillPointForm('Shop', 'De Kluif');
  });

  async function leaveForm(answer: string) {
    for (const name of ['Back', 'Back', 'Close', answer]) await pressButton(name);
  }

  async function expectEmptyDraft() {
    await pressButton('Add a place');
    await screen.findByText('What did you find?');
    expect(screen.queryByText('This is where you left off.')).toBeNull();
  }

  it('survives a restart with its photo', async () => {
    await addPhotoToForm();

    const platform = await restartApp();
    await pressButton('Add a place');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('De Kluif');
    expect(platform.photos.files.size).toBe(1);
  });

  it('is kept on request when its author leaves', async () => {
    await leaveForm('Keep draft');

    await pressButton('Add a place');

    expect(await screen.findByText('This is where you left off.')).toBeOnTheScreen();
  });

  it('is gone once discarded', async () => {
    await leaveForm('Discard');

    await expectEmptyDraft();
  });

  it('is gone once the queue has it, even if the app is killed while sending', async () => {
    fakeApi.holdRequests('POST /places');
    await submitForm();
    await waitFor(() => expect(fakeApi.listRequests('POST /places')).toHaveLength(1));

    await restartApp();

    await expectEmptyDraft();
  });

  it('is not shown to another account', async () => {
    await act(endSession);
    await act(() => startSession(fakeApi.createSession(fakeApi.createUser())));

    expect(await screen.findByText('What did you find?')).toBeOnTheScreen();
  });
});
