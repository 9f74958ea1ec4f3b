import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { RootStackParamList } from '@/lib/navigation';
import type { Platform } from '@/platform/types';

export function createLinking(platform: Platform): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['kwispel://', platform.apiUrl],
    // The default drops a launch link that takes over 150 ms to arrive, as on a slow cold start.
    getInitialURL: () => Linking.getInitialURL(),
    config: {
      initialRouteName: 'Tabs',
      screens: {
        // A link's query string becomes parameters too, and must not set these two.
        Tabs: {
          screens: {
            Map: {
              path: 'p/:placeId?',
              parse: { camera: () => undefined, sourceTab: () => undefined },
            },
          },
        },
      },
    },
  };
}
