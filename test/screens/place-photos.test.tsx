import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { navigationRef } from '@/lib/navigation';

import { getSheet, renderPlace } from '../support/place-sheet';
import { fakeApi, setOnline } from '../support/render-app';
import { pressButton } from '../support/sign-in';

const PAGE_WIDTH = 390;

const getViewer = () => within(screen.getByTestId('photo-viewer'));
const listImageUris = (scope) =>
  scope.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);
const listFullImages = () =>
  getViewer()
    .UNSAFE_getAllByType(Image)
    .filter(({ props }) => !props.source.uri.includes('thumbnail'));

function createPlaceWithPhotos(uploaders) {
  const place = fakeApi.createPlace();
  const photos = uploaders.map((uploader, index) =>
    fakeApi.createPhoto({
      place,
      uploader,
      createdAt: new Date(Date.UTC(2025, 4, 1 + index, 12)).toISOString(),
    }),
  );
  return { place, photos };
}

const createUsers = (...names) => names.map((displayName) => fakeApi.createUser({ displayName }));

async function openViewer(uploaders, position, user?) {
  const { place, photos } = createPlaceWithPhotos(uploaders);
  await renderPlace(place, { user });
  await pressButton(new RegExp(`^Photo ${position} of`));
  await screen.findByTestId('photo-viewer');
  return photos;
}

describe('the strip', () => {
  it('loads thumbnails only', async () => {
    await renderPlace(createPlaceWithPhotos(createUsers('Sanne', 'Joris')).place);
    await screen.findByRole('button', { name: /^Photo 2 of 2/ });

    expect(listImageUris(getSheet())).toEqual(
      Array(2).fill(expect.stringContaining('size=thumbnail')),
    );
  });

  it('opens the sign-in prompt for a guest who adds a photo', async () => {
    await renderPlace(fakeApi.createPlace());

    await pressButton('Add photo');

    expect(await screen.findByText('Sign in to add a photo')).toBeOnTheScreen();
  });

  it('shows an added photo', async () => {
    await renderPlace(fakeApi.createPlace(), {
      user: fakeApi.createUser({ displayName: 'Lotte' }),
    });

    await pressButton('Add photo');
    await pressButton('Choose from library');

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1, by Lotte' })).toBeOnTheScreen();
  });

  it('counts queued photos towards the limit of 30', async () => {
    const user = fakeApi.createUser();
    await renderPlace(createPlaceWithPhotos(Array(29).fill(user)).place, { user });
    await screen.findByRole('button', { name: /^Photo 1 of 29/ });
    await setOnline(false);
    await pressButton('Add photo');
    await pressButton('Choose from library');
    await screen.findByRole('button', { name: /^Your photo/ });

    await pressButton('Add photo');

    expect(await screen.findByText('This place already has 30 photos.')).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  it('opens at the pressed photo, with its uploader and date', async () => {
    await openViewer(createUsers('Sanne', 'Joris'), 2);

    expect(screen.getByTestId('photo-viewer')).toHaveTextContent(/2 of 2.*Joris2 May 2025/);
  });

  it('follows a swipe', async () => {
    await openViewer(createUsers('Sanne', 'Joris'), 1);

    await fireEventAsync.scroll(screen.getByTestId('photo-pager'), {
      nativeEvent: {
        contentOffset: { x: PAGE_WIDTH },
        contentSize: { width: 2 * PAGE_WIDTH },
        layoutMeasurement: { width: PAGE_WIDTH },
      },
    });

    expect(getViewer().getByText('Joris')).toBeOnTheScreen();
  });

  it('loads at most 3 of 30 photos at full size', async () => {
    await openViewer(Array(30).fill(fakeApi.createUser()), 3);

    expect(listFullImages().length).toBeLessThanOrEqual(3);
  });

  it('loads a failed photo again on a retry', async () => {
    await openViewer(createUsers('Sanne'), 1);
    await fireEventAsync(listFullImages()[0], 'error');

    await pressButton('Try again');

    expect(listFullImages()).toHaveLength(1);
  });

  it("opens Report for another member's photo", async () => {
    const [photo] = await openViewer(createUsers('Sanne'), 1, fakeApi.createUser());

    await pressButton('Report photo');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Report',
      params: { photoId: photo.id },
    });
  });

  it('offers Delete to the uploader only', async () => {
    await openViewer(createUsers('Sanne'), 1, fakeApi.createUser());

    expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
  });

  it('shows the next photo after a deletion', async () => {
    const users = createUsers('Sanne', 'Lotte', 'Joris');
    await openViewer(users, 2, users[1]);

    await pressButton('Delete photo');
    await pressButton('Delete');

    await waitFor(() =>
      expect(screen.getByTestId('photo-viewer')).toHaveTextContent(/2 of 2.*Joris/),
    );
  });

  it('closes when its last photo is deleted', async () => {
    const user = fakeApi.createUser();
    await openViewer([user], 1, user);

    await pressButton('Delete photo');
    await pressButton('Delete');

    await waitFor(() => expect(screen.queryByTestId('photo-viewer')).toBeNull());
  });

  it('tells the uploader why a photo is hidden', async () => {
    const user = fakeApi.createUser();
    const place = fakeApi.createPlace();
    fakeApi.createPhoto({ place, uploader: user, hidden: true, hiddenReason: 'wrong' });
    await renderPlace(place, { user });

    await pressButton(/^Photo 1 of 1.*Hidden$/);

    expect(await screen.findByText('Hidden by a moderator: Wrong')).toBeOnTheScreen();
  });
});
