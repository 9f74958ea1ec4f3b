import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { navigationRef } from '@/lib/navigation';
import { getCachedPlaces } from '@/lib/places/place-cache';

import { findMarker, queryMarker } from '../support/map';
import { fakeApi, renderApp, setOnline } from '../support/render-app';

const openRoute = (...route) => act(async () => navigationRef.navigate(...route));
const getRouteName = () => navigationRef.getCurrentRoute()?.name;
const listReports = () => [...fakeApi.store.reports.values()];
const getNoteInput = () => screen.getByLabelText('Note');

async function pressByRole(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

async function pressInDialog(title, name) {
  const dialog = await screen.findByLabelText(title);
  await fireEventAsync.press(within(dialog).getByRole('button', { name }));
}

function createPlaceByJoris(fields = {}) {
  const author = fakeApi.createUser({ displayName: 'Joris' });
  return fakeApi.createPlace({ author, title: 'De Brug', ...fields });
}

describe('reporting', () => {
  async function openReport(place, { photo, user = fakeApi.createUser() } = {}) {
    await renderApp({ user });
    await findMarker(place.title);
    await openRoute('Report', { placeId: place.id, photoId: photo?.id });
  }

  async function fillInReport() {
    await pressByRole('radio', /^Closed/);
    await fireEventAsync.changeText(getNoteInput(), 'Te huur');
  }

  it('sends the reason and the note, and closes', async () => {
    const place = createPlaceByJoris();
    await openReport(place);
    await fillInReport();

    await pressByRole('button', 'Send report');

    await waitFor(() => expect(getRouteName()).toBe('Map'));
    expect(listReports()).toMatchObject([
      { targetId: place.id, reason: 'closed', note: 'Te huur' },
    ]);
  });

  it('reports a photo rather than its place', async () => {
    const place = createPlaceByJoris();
    const photo = fakeApi.createPhoto({ place });
    await openReport(place, { photo });
    await fillInReport();

    await pressByRole('button', 'Send report');

    await screen.findByText(/A moderator will take a look/);
    expect(listReports()).toMatchObject([{ targetType: 'photo', targetId: photo.id }]);
  });

  it('cannot be sent without a reason', async () => {
    await openReport(createPlaceByJoris());

    expect(screen.getByRole('button', { name: 'Choose a reason' })).toBeDisabled();
  });

  it('refuses a note that is too long', async () => {
    await openReport(createPlaceByJoris());
    await fillInReport();
    await fireEventAsync.changeText(getNoteInput(), 'x'.repeat(501));

    await pressByRole('button', 'Send report');

    expect(await screen.findByText('Use at most 500 characters.')).toBeOnTheScreen();
  });

  it('keeps the form and says when to retry at the daily limit', async () => {
    await openReport(createPlaceByJoris());
    await fillInReport();
    fakeApi.addFault('POST /reports', { code: 'rate_limited', retryAfterSeconds: 7200 });

    await pressByRole('button', 'Send report');

    expect(await screen.findByText(/Try again in 2 hours/)).toBeOnTheScreen();
    expect(getNoteInput()).toHaveDisplayValue('Te huur');
  });

  it('stores one report when a lost response is retried', async () => {
    await openReport(createPlaceByJoris());
    await fillInReport();
    fakeApi.addFault('POST /reports', { drop: true, afterCommit: true, count: 1 });
    await pressByRole('button', 'Send report');

    await pressByRole('button', 'Try again');

    await waitFor(() => expect(getRouteName()).toBe('Map'));
    expect(listReports()).toHaveLength(1);
  });

  it('asks before discarding a note', async () => {
    await openReport(createPlaceByJoris());
    await fillInReport();

    await pressByRole('button', 'Close');
    await pressByRole('button', 'Keep editing');

    expect(getNoteInput()).toHaveDisplayValue('Te huur');
  });

  it('takes a blocked member’s unverified place off the map', async () => {
    await openReport(createPlaceByJoris());

    await pressByRole('button', 'Block Joris');
    await pressInDialog('Block Joris?', 'Block');

    await waitFor(() => expect(getRouteName()).toBe('Map'));
    expect(queryMarker('De Brug')).toBeNull();
  });

  it('can still send a begun report after blocking', async () => {
    await openReport(createPlaceByJoris());
    await fillInReport();
    await pressByRole('button', 'Block Joris');
    await pressInDialog('Block Joris?', 'Block');
    await waitFor(() => expect(getCachedPlaces()).toEqual([]));

    await pressByRole('button', 'Send report');

    await waitFor(() => expect(listReports()).toHaveLength(1));
  });

  it('offers to block the uploader of a photo, not the author of its place', async () => {
    const place = createPlaceByJoris();
    const uploader = fakeApi.createUser({ displayName: 'Amir' });

    await openReport(place, { photo: fakeApi.createPhoto({ place, uploader }) });

    expect(await screen.findByRole('button', { name: 'Block Amir' })).toBeOnTheScreen();
  });

  it('offers no block for a former member', async () => {
    await openReport(fakeApi.createPlace({ author: null, status: 'verified' }));

    await screen.findByText('Place · added by a former member');
    expect(screen.queryByRole('button', { name: /^Block/ })).toBeNull();
  });
});

describe('blocked members', () => {
  it('puts an unblocked member’s places back on the map', async () => {
    const place = createPlaceByJoris();
    await renderApp({ user: fakeApi.createUser({ blockedIds: [place.authorId] }) });
    await openRoute('BlockedMembers');

    await pressByRole('button', 'Unblock');
    await screen.findByText('You haven’t blocked anyone');
    await pressByRole('button', 'Back');

    expect(await findMarker('De Brug')).toBeOnTheScreen();
  });

  it('shows a failed load as an error, and recovers on retry', async () => {
    const removeFault = fakeApi.addFault('GET /me/blocks', { drop: true });
    await renderApp({ user: fakeApi.createUser() });
    await openRoute('BlockedMembers');
    await screen.findByText('No connection');
    removeFault();

    await pressByRole('button', 'Try again');

    expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });
});

describe('the Reports tab', () => {
  async function openReports(
    user = fakeApi.createUser({ role: 'moderator', displayName: 'Maud' }),
  ) {
    await renderApp({ user });
    await pressByRole('button', /^Reports/);
  }

  function createReportedPlace(reasons = ['closed']) {
    const place = createPlaceByJoris();
    for (const reason of reasons) fakeApi.createReport({ target: place, reason });
    return place;
  }

  it.each([
    ['a member', { role: 'member' }],
    ['a suspended moderator', { role: 'moderator', isSuspended: true }],
  ])('is absent for %s', async (_name, fields) => {
    await renderApp({ user: fakeApi.createUser(fields) });

    expect(screen.queryByRole('button', { name: /^Reports/ })).toBeNull();
  });

  it('shows one flagged card for three reports on a place', async () => {
    createReportedPlace(['closed', 'wrong', 'closed']);

    await openReports();

    expect(await screen.findByText('Flagged: 3 reports')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Open 1' })).toBeOnTheScreen();
  });

  it('shows further notes on request', async () => {
    const place = createPlaceByJoris();
    for (const note of ['Een', 'Twee', 'Drie']) fakeApi.createReport({ target: place, note });
    await openReports();

    await pressByRole('button', 'Show all 3 notes');

    expect(screen.getAllByText(/^“/)).toHaveLength(3);
  });

  it('opens a reported place on the map', async () => {
    const place = createReportedPlace();
    await openReports();

    await pressByRole('button', /added by Joris/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { placeId: place.id } });
  });

  it('hides a place for the chosen reason', async () => {
    const place = createReportedPlace(['closed', 'closed', 'unsafe']);
    await openReports();

    await pressByRole('button', 'Hide');
    await pressByRole('button', 'Hide: Unsafe');

    await screen.findByText('All clear');
    expect(fakeApi.store.places.get(place.id).hiding.reason).toBe('unsafe');
  });

  it('dismisses every report on a place', async () => {
    createReportedPlace(['closed', 'wrong']);
    await openReports();

    await pressByRole('button', 'Dismiss');
    await pressInDialog('Dismiss these 2 reports?', 'Dismiss');

    await screen.findByText('All clear');
    expect(listReports().map(({ state }) => state)).toEqual(['dismissed', 'dismissed']);
  });

  it('drops a card that another moderator has handled', async () => {
    createReportedPlace();
    await openReports();
    await pressByRole('button', 'Hide');
    listReports()[0].state = 'dismissed';

    await pressByRole('button', 'Hide: Closed');

    await screen.findByText('All clear');
    expect(screen.getByText('This was already handled or removed.')).toBeOnTheScreen();
  });

  it('keeps the card when a decision fails', async () => {
    createReportedPlace();
    await openReports();
    await pressByRole('button', 'Hide');
    await setOnline(false);

    await pressByRole('button', 'Hide: Closed');

    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.getByRole('button', { name: 'Hide' })).toBeEnabled();
  });

  it('shows new reports on returning to the tab', async () => {
    await openReports();
    await screen.findByText('All clear');
    await pressByRole('button', /^Map/);
    createReportedPlace();

    await pressByRole('button', /^Reports/);

    expect(await screen.findByRole('tab', { name: 'Open 1' })).toBeOnTheScreen();
  });

  it.each([
    ['place', () => createPlaceByJoris({ status: 'hidden' })],
    ['photo', () => fakeApi.createPhoto({ place: createPlaceByJoris(), hidden: true })],
  ])('unhides a %s', async (_type, createHiddenTarget) => {
    createHiddenTarget();
    await openReports();
    await pressByRole('tab', 'Hidden');

    await pressByRole('button', 'Unhide');

    expect(await screen.findByText('Nothing is hidden')).toBeOnTheScreen();
  });

  it('suspends the author of a hidden place', async () => {
    createPlaceByJoris({ status: 'hidden' });
    await openReports();
    await pressByRole('tab', 'Hidden');

    await pressByRole('button', 'Suspend author');
    await pressInDialog('Suspend Joris?', 'Suspend');
    await screen.findByText('Author suspended');
    await pressByRole('tab', 'Suspended');

    expect(await screen.findByText('By Maud · just now')).toBeOnTheScreen();
  });

  it('lifts a suspension', async () => {
    fakeApi.createUser({ displayName: 'Joris', isSuspended: true });
    await openReports();
    await pressByRole('tab', 'Suspended');

    await pressByRole('button', 'Lift');
    await pressInDialog('Lift the suspension of Joris?', 'Lift');

    expect(await screen.findByText('No one is suspended')).toBeOnTheScreen();
  });
});
