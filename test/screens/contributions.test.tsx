import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { submitPlace } from '@/lib/uploads/actions';

import { DEFAULT_POSITION, offsetPosition } from '../../dev/fake-api';
import { findMarker, moveMap } from '../support/map';
import { fillPointForm, openContributions, submitForm } from '../support/place-editor';
import { fakeApi, renderApp, restartApp, setOnline } from '../support/render-app';
import { fillField, pressButton, signInThroughPrompt } from '../support/sign-in';
import { buildSubmission } from '../support/submissions';

let user;

beforeEach(() => {
  user = fakeApi.createUser();
});

async function openPhotosTab() {
  await openContributions();
  fireEvent.press(await screen.findByRole('tab', { name: /^Photos/ }));
}

async function queueOffline(fields) {
  await renderApp({ user, isOnline: false });
  await act(() => submitPlace(user.id, buildSubmission(fields)));
}

describe('the list', () => {
  it('opens for a guest after sign-in', async () => {
    await renderApp();
    await openContributions();

    await signInThroughPrompt(user);

    expect(await screen.findByText('No places yet')).toBeOnTheScreen();
  });

  it.each([
    [{ confirmCount: 1 }, /1 of 3 confirmations/],
    [{ confirmCount: 14 }, /14 confirmations/],
    [{ status: 'hidden', hiddenReason: 'closed' }, /Reason: Closed/],
  ])('describes a place with %j', async (fields, text) => {
    fakeApi.createPlace({ author: user, ...fields });
    await renderApp({ user });

    await openContributions();

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('opens the place of a photo', async () => {
    fakeApi.createPhoto({ place: fakeApi.createPlace({ title: 'Kraan' }), uploader: user });
    await renderApp({ user });
    await openPhotosTab();

    await pressButton(/^Your photo of/);

    expect(await screen.findByRole('heading', { name: 'Kraan' })).toBeOnTheScreen();
  });

  it('mounts only the first rows of a long list', async () => {
    for (let count = 0; count < 200; count += 1) {
      fakeApi.createPlace({ author: user, point: { lat: 52, lon: 5 + count / 1000 } });
    }
    await renderApp({ user });

    await openContributions();

    expect((await screen.findAllByText(/0 of 3 confirmations/)).length).toBeLessThan(50);
  });

  it('shows what it showed before, after a restart offline', async () => {
    fakeApi.createPlace({ author: user, confirmCount: 2 });
    await renderApp({ user });
    await openContributions();
    await screen.findByText(/2 of 3 confirmations/);

    await restartApp({ isOnline: false });
    await openContributions();

    expect(await screen.findByText(/2 of 3 confirmations/)).toBeOnTheScreen();
  });
});

describe('a waiting place', () => {
  it('is open on its author’s map after saving offline', async () => {
    await renderApp({ user, isOnline: false });
    await fillPointForm('Shop', 'De Kluif');

    await submitForm();

    expect(await screen.findByText('Sends when you’re online')).toBeOnTheScreen();
    expect(await findMarker('De Kluif')).toHaveAccessibleName(/Waiting to send/);
  });

  it('moves into the list once it is sent', async () => {
    await queueOffline({ photoCount: 2 });
    await openContributions();
    await screen.findByText('Shop · 2 photos');

    await setOnline(true);

    expect(await screen.findByText('Shop · 0 of 3 confirmations')).toBeOnTheScreen();
  });

  it('can be discarded from its sheet', async () => {
    await queueOffline({ title: 'De Kluif' });
    await openContributions();
    await pressButton(/De Kluif/);

    await pressButton('Discard');
    await screen.findByText('Discard it?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

    await waitFor(() => expect(screen.queryByTestId('place-sheet')).not.toBeOnTheScreen());
  });

  it('is not sent while it is being edited', async () => {
    await queueOffline({ title: 'De Kluif' });
    await openContributions();
    await pressButton(/De Kluif/);
    await pressButton('Edit');
    await fillField('Name', 'De Grote Kluif');

    await setOnline(true);
    await submitForm();

    await screen.findByText('It’s on the map. Thank you!');
    expect(fakeApi.listRequests('POST /places')).toMatchObject([
      { body: { title: 'De Grote Kluif' } },
    ]);
  });

  it('shows the progress of its photo', async () => {
    fakeApi.holdRequests('POST /places/:id/photos');
    await queueOffline({ photoCount: 1 });
    await setOnline(true);

    await openPhotosTab();

    await screen.findByRole('button', { name: 'Your photo, Sending…' });
    expect(screen.getByTestId('progress')).toHaveStyle({ width: '50%' });
  });

  it('gives its photo to the place that it duplicates', async () => {
    const { point } = fakeApi.createPlace({ category: 'shop' });
    await queueOffline({ point: offsetPosition(point, 12), photoCount: 1 });
    await setOnline(true);
    await openContributions();

    await pressButton(/A shop is already 12.m away/);
    await pressButton('Yes, open that one');

    await waitFor(() => expect(fakeApi.listPlaces()).toMatchObject([{ photos: [{}] }]));
  });

  it('is sent with its photo after an edit that removes the reason for refusal', async () => {
    await queueOffline({ point: { lat: 48.86, lon: 2.35 }, photoCount: 1 });
    await setOnline(true);
    await openContributions();

    await pressButton(/Only places in the Netherlands and Belgium/);
    for (const name of ['Edit', /Change/, 'Shop']) await pressButton(name);
    await moveMap(DEFAULT_POSITION, 17);
    await pressButton('It’s here');
    await submitForm();

    await waitFor(() =>
      expect(fakeApi.listPlaces()).toMatchObject([{ point: DEFAULT_POSITION, photos: [{}] }]),
    );
  });

  it('is reported when it cannot be read', async () => {
    await renderApp({ user });
    await AsyncStorage.setItem(`kwispel.upload.${user.id}.1`, '{');

    await restartApp();
    await openContributions();

    expect(await screen.findByText('1 item can’t be read')).toBeOnTheScreen();
  });
});

describe('editing a verified place', () => {
  let place;

  beforeEach(async () => {
    place = fakeApi.createPlace({ author: user, status: 'verified', title: 'Kraan' });
    await renderApp({ user, initialUrl: `kwispel://p/${place.id}` });
    await pressButton('Edit');
  });

  async function movePin(northM: number) {
    for (const name of [/Change/, 'Water point']) await pressButton(name);
    await moveMap(offsetPosition(place.point, northM), 17);
    await pressButton('It’s here');
    await pressButton('Save changes');
  }

  it('keeps the status for a new name', async () => {
    await fillField('Name', 'Kraan bij vijver');

    await pressButton('Save changes');

    expect(await screen.findByRole('heading', { name: 'Kraan bij vijver' })).toBeOnTheScreen();
    expect(fakeApi.findPlace(place.id).status).toBe('verified');
  });

  it('warns before it saves a move', async () => {
    await movePin(40);

    expect(await screen.findByText(/loses its 3 confirmations/)).toBeOnTheScreen();
    expect(fakeApi.listRequests('PATCH /places/:id')).toEqual([]);
  });

  it('resets the status once the warning is accepted', async () => {
    await movePin(40);

    await pressButton('Save anyway');

    expect(await screen.findByText('0 of 3 confirmations')).toBeOnTheScreen();
  });

  it('takes the map’s rounding for no move', async () => {
    await movePin(0.5);

    await screen.findByText('Your changes are saved.');
    expect(fakeApi.findPlace(place.id).status).toBe('verified');
  });

  it('asks before changes are lost', async () => {
    await fillField('Name', 'Kraan bij vijver');

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});
