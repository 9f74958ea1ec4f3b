import type { en } from '../en';

export const leash: typeof en.leash = {};
