import { Linking, Platform, Share } from 'react-native';

import { openMapApp, shareLink } from './links';

const POSITION = { lat: 52.0907, lon: 5.1214 };

it('opens the map app of the platform with decimal points', async () => {
  await openMapApp({ position: POSITION, title: 'Kraan' });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=52.0907,5.1214&q=Kraan',
      android: 'geo:52.0907,5.1214?q=52.0907,5.1214(Kraan)',
    }),
  );
});

it('keeps a title as text in the URL', async () => {
  await openMapApp({ position: POSITION, title: 'A&ll=1 (B)' });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining('A%26ll%3D1%20%28B%29'));
});

it('puts the link in the field that the platform shares', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareLink({ text: 'Kraan', url: 'https://example.com/p/1' });

  expect(share).toHaveBeenCalledWith(
    Platform.select({
      ios: { message: 'Kraan', url: 'https://example.com/p/1' },
      android: { message: 'Kraan\nhttps://example.com/p/1' },
    }),
  );
});
