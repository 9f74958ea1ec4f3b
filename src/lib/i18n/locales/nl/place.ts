import type { en } from '../en';

export const place: typeof en.place = {};
