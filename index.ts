import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';
import { nativePlatform } from '@/platform/native';

registerRootComponent(() => createElement(App, { platform: nativePlatform }));
