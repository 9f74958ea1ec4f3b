import { signInAs } from '../../harness/members';
import { findDemoPlaceId } from '../../harness/places';
import type { Scenes } from '../scene';

/** The ways in which the app starts. */
export const scenes: Scenes = {
  guest: ({ openDevice }) => openDevice(),

  async link({ server, openDevice }) {
    const member = await signInAs(server, 'member');
    await openDevice({ member, path: `/p/${findDemoPlaceId('Hondenweide Sint Pieter')}` });
  },
};
