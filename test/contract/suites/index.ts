import type { Server } from '../../../dev/harness/server';
import { setUpServer } from '../support/client';
import { listUnansweredOperations } from '../support/openapi';

import { describeBrowsing } from './browsing';
import { describeFeedback } from './feedback';
import { describeLiveUpdates } from './live-updates';
import { describeMapData } from './map-data';
import { describeModeration } from './moderation';
import { describePhotos } from './photos';
import { describePlaces } from './places';
import { describeProfile } from './profile';
import { describeSignIn } from './sign-in';

/** The one suite that the server and the fake API must both pass. */
export function describeContract(serverName: string, startServer: () => Promise<Server>) {
  describe(serverName, () => {
    setUpServer(startServer);

    describeSignIn();
    describeProfile();
    describePlaces();
    describeBrowsing();
    describeFeedback();
    describePhotos();
    describeModeration();
    describeMapData();
    describeLiveUpdates();

    it('has answered every documented operation in the tests above', () => {
      expect(listUnansweredOperations()).toEqual([]);
    });
  });
}
