import type { en } from '../en';

export const contribute: typeof en.contribute = {};
