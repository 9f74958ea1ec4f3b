import type { en } from '../en';

export const moderation: typeof en.moderation = {};
