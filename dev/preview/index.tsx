import 'leaflet/dist/leaflet.css';
import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '@/app';

import { Desk } from './desk';
import { previewPlatform } from './platform';

const MIN_DESK_WIDTH = 760;
const showsDesk = window.self === window.top && window.innerWidth >= MIN_DESK_WIDTH;

registerRootComponent(() => (showsDesk ? <Desk /> : <App platform={previewPlatform} />));
