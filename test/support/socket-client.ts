/** Takes the place of socket.io-client: connected to the fake API while the device is online. */
import { EventEmitter } from 'node:events';

import { getPlatform } from '@/platform/current';

import { fakeApi } from './network';

export function io() {
  const socket = new EventEmitter();
  let isConnected = false;

  const stopWatchingConnectivity = getPlatform().watchConnectivity((isOnline) => {
    isConnected = isOnline;
    // Later, so that the caller has added its listeners before the first event.
    void Promise.resolve().then(() => socket.emit(isOnline ? 'connect' : 'disconnect'));
  });
  const stopWatchingChanges = fakeApi.watchPlaceChanges((change) => {
    if (isConnected) socket.emit('place_changed', change);
  });

  return Object.assign(socket, {
    disconnect() {
      stopWatchingConnectivity();
      stopWatchingChanges();
    },
  });
}
