/** The mailed link carries its token in the fragment, which React Navigation does not parse. */
import { Linking } from 'react-native';

import { navigationRef } from '@/lib/navigation';
import type { Unsubscribe } from '@/platform/types';

import { isLinkUsed } from './sign-in';

const SIGN_IN_URL = /\/sign-in(?:\?[^#]*)?#token=([\w-]+)/;

function openSignInLink(url: string | null): void {
  const linkToken = url?.match(SIGN_IN_URL)?.[1];
  // Android delivers the launch link again when it restores an app that it had ended.
  if (linkToken && !isLinkUsed(linkToken)) navigationRef.navigate('SignInLink', { linkToken });
}

/** Opens the link that started the app, and each later one. Needs a mounted navigator. */
export function watchSignInLinks(): Unsubscribe {
  void Linking.getInitialURL().then(openSignInLink);
  const subscription = Linking.addEventListener('url', ({ url }) => openSignInLink(url));
  return () => subscription.remove();
}
