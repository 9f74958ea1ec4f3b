import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from '@/lib/navigation';
import type { Platform } from '@/platform/types';

export function createLinking(platform: Platform): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['kwispel://', platform.apiUrl],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        // A link's query string becomes parameters too, and must not pass for a camera.
        Tabs: { screens: { Map: { path: 'p/:placeId?', parse: { camera: () => undefined } } } },
      },
    },
  };
}
