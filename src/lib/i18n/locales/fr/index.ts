import { account } from './account';
import { common } from './common';
import { contribute } from './contribute';
import { errors } from './errors';
import { leash } from './leash';
import { map } from './map';
import { moderation } from './moderation';
import { place } from './place';
import { search } from './search';

export const fr = { account, common, contribute, errors, leash, map, moderation, place, search };
