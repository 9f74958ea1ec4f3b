import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform as NativePlatform, Share } from 'react-native';

import type { Platform } from '../types';

export const shareLink: Platform['shareLink'] = async ({ text, url }) => {
  // Android drops the `url` field.
  await Share.share(
    NativePlatform.OS === 'ios' ? { message: text, url } : { message: `${text}\n${url}` },
  );
};

export const openMapApp: Platform['openMapApp'] = async ({ position, title }) => {
  const coordinates = `${position.lat},${position.lon}`;
  // In a geo: URL parentheses delimit the label, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(title).replaceAll('(', '%28').replaceAll(')', '%29');
  // iOS has no handler for geo: URLs.
  await Linking.openURL(
    NativePlatform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${coordinates}&q=${label}`
      : `geo:${coordinates}?q=${coordinates}(${label})`,
  );
};

export const openLink: Platform['openLink'] = async (url) => {
  await (url.startsWith('mailto:') ? Linking.openURL(url) : openBrowserAsync(url));
};
