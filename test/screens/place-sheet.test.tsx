import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { BackHandler } from 'react-native';

import { LEASH_PRESETS } from '@/lib/leash/editing';

import { DEFAULT_POSITION, offsetPosition } from '../../dev/fake-api';
import { findMarker } from '../support/map';
import { getSheet, renderPlace } from '../support/place-sheet';
import { API_URL } from '../support/platform';
import { fakeApi, renderApp, restartApp, setOnline } from '../support/render-app';
import { pressButton, signInThroughPrompt } from '../support/sign-in';

const UNKNOWN_PLACE_URL = 'kwispel://p/00000000-0000-4000-8000-000000000000';
const RATING_ROUTE = 'PUT /places/:id/rating';

const querySheet = () => screen.queryByTestId('place-sheet');
const queryButton = (name) => screen.queryByRole('button', { name });
const getStar = (name) => screen.getByRole('radio', { name });
const pressStar = (name) => fireEventAsync.press(getStar(name));

async function renderAsMember(placeOptions = {}, appOptions = {}) {
  const place = fakeApi.createPlace(placeOptions);
  const platform = await renderPlace(place, { user: fakeApi.createUser(), ...appOptions });
  return { place, platform };
}

async function renderAsAuthor(placeOptions = {}) {
  const user = fakeApi.createUser();
  const place = fakeApi.createPlace({ author: user, ...placeOptions });
  await renderPlace(place, { user });
  return place;
}

describe('the content', () => {
  it('names the kind, area and distance of a zone', async () => {
    const point = offsetPosition(DEFAULT_POSITION, 260);

    await renderPlace(fakeApi.createPlace({ category: 'offleash_zone', point }));

    expect(getSheet().getByText(/^Off-leash area · 6,\d{3} m² · 260 m away$/)).toBeOnTheScreen();
  });

  it('names the author and the date', async () => {
    const author = fakeApi.createUser({ displayName: 'Sanne' });

    await renderPlace(fakeApi.createPlace({ author, createdAt: '2025-01-03T12:00:00Z' }));

    expect(screen.getByText('Added by Sanne · 3 January 2025')).toBeOnTheScreen();
  });

  it('credits a former member', async () => {
    await renderPlace(fakeApi.createPlace({ author: null, status: 'verified' }));

    expect(screen.getByText(/^Added by a former member/)).toBeOnTheScreen();
  });

  it('shows only the features that are known', async () => {
    await renderPlace(
      fakeApi.createPlace({ category: 'dog_beach', isFenced: false, hasLighting: true }),
    );

    const labels = getSheet().getAllByText(/fenced|swimming|^(un)?lit$/i);
    expect(labels.map(({ props }) => props.children)).toEqual(['Not fenced', 'Lit']);
  });

  it("shows a zone's schedule", async () => {
    await renderPlace(fakeApi.createPlace({ category: 'dog_beach', ...LEASH_PRESETS.breeding }));

    expect(screen.getByText('15 Mar – 15 Jul: on the leash')).toBeOnTheScreen();
  });

  it('shows the note of a seasonal zone without periods, and claims no rule', async () => {
    await renderPlace(
      fakeApi.createPlace({
        category: 'dog_beach',
        seasonal: true,
        seasonNote: 'Not while sheep graze',
      }),
    );

    expect(screen.getByText('Not while sheep graze')).toBeOnTheScreen();
    expect(getSheet().queryByText(/ now/)).toBeNull();
  });
});

describe('a place that does not load', () => {
  it('shows a skeleton while it is under way', async () => {
    fakeApi.holdRequests('GET /places/:id');

    await renderApp({ initialUrl: UNKNOWN_PLACE_URL });

    expect(getSheet().getByRole('progressbar')).toBeOnTheScreen();
  });

  it.each([UNKNOWN_PLACE_URL, 'kwispel://p/cut-off'])('is gone for %s', async (initialUrl) => {
    await renderApp({ initialUrl });

    expect(await screen.findByText('This place is gone')).toBeOnTheScreen();
  });

  it('loads on a retry', async () => {
    const place = fakeApi.createPlace();
    fakeApi.addFault('*', { drop: true });
    await renderApp({ initialUrl: `kwispel://p/${place.id}` });
    await getSheet().findByText('No connection');

    fakeApi.clearFaults();
    await fireEventAsync.press(getSheet().getByRole('button', { name: 'Try again' }));

    expect(await screen.findByRole('heading', { name: place.title })).toBeOnTheScreen();
  });

  it('shows offline if it was on the map before', async () => {
    const place = fakeApi.createPlace({ description: 'Behind the chapel' });
    await renderApp();
    await findMarker(place.title);

    await restartApp({ isOnline: false, initialUrl: `kwispel://p/${place.id}` });

    expect(await screen.findByText('Behind the chapel')).toBeOnTheScreen();
  });
});

describe('a hidden place', () => {
  it('tells its author why', async () => {
    await renderAsAuthor({ status: 'hidden', hiddenReason: 'closed' });

    expect(screen.getByText('Hidden by a moderator: Closed')).toBeOnTheScreen();
  });

  it('offers no confirming, rating, photos, sharing or saving', async () => {
    await renderAsAuthor({ status: 'hidden' });

    expect(getSheet().queryAllByLabelText(/^(Confirm|Add photo|Share|Save place|1 star)$/)).toEqual(
      [],
    );
  });
});

describe('Navigate and Share', () => {
  it("opens the map app at a zone's centroid", async () => {
    const place = fakeApi.createPlace({ category: 'dog_beach' });
    const platform = await renderPlace(place);

    await pressButton('Navigate');

    expect(platform.openMapApp).toHaveBeenCalledWith({
      position: place.centroid,
      title: place.title,
    });
  });

  it('gives the coordinates when there is no map app', async () => {
    const platform = await renderPlace(fakeApi.createPlace());
    platform.openMapApp.mockRejectedValue(new Error('No activity handles geo: URLs.'));

    await pressButton('Navigate');

    expect(await screen.findByText(/The place is at 50.84920, 5.68850/)).toBeOnTheScreen();
  });

  it('shares the title and the HTTPS link', async () => {
    const place = fakeApi.createPlace({ title: 'Kraan' });
    const platform = await renderPlace(place);

    await pressButton('Share');

    expect(platform.shareLink).toHaveBeenCalledWith({
      text: 'Kraan (Water point) on Kwispel',
      url: `${API_URL}/p/${place.id}`,
    });
  });
});

describe('closing', () => {
  const listeners = new Set<() => boolean>();
  const pressBack = () => act(async () => void [...listeners].findLast((listener) => listener()));

  beforeEach(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });

  it('follows Close', async () => {
    await renderPlace(fakeApi.createPlace());

    await pressButton('Close');

    await waitFor(() => expect(querySheet()).toBeNull());
  });

  it("follows Android's back button", async () => {
    await renderPlace(fakeApi.createPlace());

    await pressBack();

    expect(querySheet()).toBeNull();
  });

  it('leaves the back button to a screen that covers the sheet', async () => {
    await renderAsMember();
    await pressButton('Report');
    await screen.findByText('Report this place');

    await pressBack();

    expect(screen.queryByText('Report this place')).toBeNull();
    expect(querySheet()).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('is not offered to another member', async () => {
    await renderAsMember();

    expect(queryButton(/^(Edit|Delete)$/)).toBeNull();
  });

  it('says what goes with the place', async () => {
    await renderAsAuthor({ confirmCount: 2 });

    await pressButton('Delete');

    expect(await screen.findByText('Its 2 confirmations are lost.')).toBeOnTheScreen();
  });

  it('removes the place and closes the sheet', async () => {
    await renderAsAuthor();

    await pressButton('Delete');
    await pressButton('Delete place');

    await waitFor(() => expect(querySheet()).toBeNull());
    expect(fakeApi.listPlaces()).toEqual([]);
  });

  it('succeeds on a retry after a lost answer', async () => {
    await renderAsAuthor();
    fakeApi.addFault('DELETE /places/:id', { drop: true, afterCommit: true, count: 1 });

    await pressButton('Delete');
    await pressButton('Delete place');
    await pressButton('Try again');

    expect(await screen.findByText('Place deleted.')).toBeOnTheScreen();
  });
});

describe('Confirm', () => {
  it('counts a confirmation', async () => {
    await renderAsMember();

    await pressButton('Confirm');

    expect(await screen.findByText('1 of 3 confirmations')).toBeOnTheScreen();
  });

  it('removes the unverified badge at the third', async () => {
    await renderAsMember({ confirmCount: 2 });

    await pressButton('Confirm');

    await screen.findByText('You did it! This place is now verified.');
    expect(getSheet().queryByText('Unverified')).toBeNull();
  });

  it('plays a haptic on success', async () => {
    const playHaptic = jest.spyOn(Haptics, 'notificationAsync').mockClear();
    await renderAsMember({ confirmCount: 2 });

    await pressButton('Confirm');

    await waitFor(() => expect(playHaptic).toHaveBeenCalledWith('success'));
  });

  it('is disabled for the author, with the reason', async () => {
    await renderAsAuthor();

    expect(queryButton('Confirm')).toBeDisabled();
    expect(
      screen.getByText('You added this place, so it’s up to others to confirm it.'),
    ).toBeOnTheScreen();
  });

  it('is disabled while offline, with the reason', async () => {
    await renderAsMember();

    await setOnline(false);

    expect(queryButton('Confirm')).toBeDisabled();
    expect(screen.getByText('You need a connection to confirm.')).toBeOnTheScreen();
  });

  it('says how far away the member is', async () => {
    await renderAsMember({}, { position: offsetPosition(DEFAULT_POSITION, 5000) });

    await pressButton('Confirm');

    expect(await screen.findByText(/too far away: 5 km. Come within 1 km/)).toBeOnTheScreen();
  });

  it('asks for precise location instead of saying "too far"', async () => {
    await renderAsMember(
      {},
      { position: { ...offsetPosition(DEFAULT_POSITION, 1500), accuracyM: 2000 } },
    );

    await pressButton('Confirm');

    expect(await screen.findByText(/Turn on precise location/)).toBeOnTheScreen();
  });

  it('explains that it needs location', async () => {
    await renderAsMember({}, { permission: 'denied' });

    await pressButton('Confirm');

    expect(await screen.findByText(/^Confirming needs your location/)).toBeOnTheScreen();
  });

  it('shows the stored confirmation on a retry after a lost answer', async () => {
    await renderAsMember();
    fakeApi.addFault('POST /places/:id/confirm', { drop: true, afterCommit: true, count: 1 });

    await pressButton('Confirm');
    await pressButton('Try again');

    expect(await screen.findByText('You confirmed this place. Thank you!')).toBeOnTheScreen();
  });

  it("continues after a guest's sign-in", async () => {
    await renderPlace(fakeApi.createPlace());

    await pressButton('Confirm');
    await signInThroughPrompt(fakeApi.createUser());

    expect(await screen.findByText('1 of 3 confirmations')).toBeOnTheScreen();
  });
});

describe('rating', () => {
  it('shows the new average before the server answers', async () => {
    await renderAsMember({ ratingSum: 13, ratingCount: 3 });
    fakeApi.holdRequests(RATING_ROUTE);

    await pressStar('4 stars');

    expect(await getSheet().findByLabelText('4.3 stars, 4 ratings')).toBeOnTheScreen();
  });

  it("replaces the member's earlier stars", async () => {
    const user = fakeApi.createUser();
    const place = fakeApi.createPlace();
    fakeApi.createRating({ place, user, stars: 4 });
    await renderPlace(place, { user });
    fakeApi.holdRequests(RATING_ROUTE);

    await pressStar('2 stars');

    expect(await getSheet().findByLabelText('2.0 stars, 1 rating')).toBeOnTheScreen();
  });

  it('is rolled back on failure', async () => {
    await renderAsMember();
    fakeApi.addFault(RATING_ROUTE, { status: 500 });

    await pressStar('4 stars');

    await screen.findByRole('button', { name: 'Try again' });
    await waitFor(() => expect(getStar('4 stars')).not.toBeChecked());
  });

  it('stores the last of quick presses when the first is slow', async () => {
    const { place } = await renderAsMember();
    const releaseFirst = fakeApi.holdRequests(RATING_ROUTE, { count: 1 });

    await pressStar('5 stars');
    await pressStar('2 stars');
    await screen.findByRole('radio', { name: '2 stars', checked: true });
    expect(fakeApi.listRequests(RATING_ROUTE)).toHaveLength(1);
    releaseFirst();

    await waitFor(() => expect(fakeApi.findPlace(place.id).ratingSum).toBe(2));
  });

  it('is silent about a failed press that a later one replaced', async () => {
    const { place } = await renderAsMember();
    const failFirst = fakeApi.holdRequests(RATING_ROUTE, { count: 1, status: 500 });

    await pressStar('5 stars');
    await pressStar('2 stars');
    failFirst();

    await waitFor(() => expect(fakeApi.findPlace(place.id).ratingSum).toBe(2));
    expect(queryButton('Try again')).toBeNull();
  });

  it('is disabled while offline', async () => {
    await renderAsMember();

    await setOnline(false);

    expect(getStar('4 stars')).toBeDisabled();
  });

  it("is sent after a guest's sign-in", async () => {
    const place = fakeApi.createPlace();
    await renderPlace(place);

    await pressStar('3 stars');
    await signInThroughPrompt(fakeApi.createUser());

    await waitFor(() => expect(fakeApi.findPlace(place.id).ratingSum).toBe(3));
  });
});
