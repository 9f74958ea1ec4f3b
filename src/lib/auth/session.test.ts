import AsyncStorage from '@react-native-async-storage/async-storage';

import { installPlatform } from '@/platform/current';

import { endSession, expireSession, getProfile, startSession, updateProfile } from './session';

const SANNE = { id: 'sanne', displayName: 'Sanne' };
const JORIS = { id: 'joris', displayName: 'Joris' };

beforeEach(async () => {
  installPlatform({ tokenStorage: { write: jest.fn(), remove: jest.fn() } });
  await startSession({ token: 'first', user: SANNE });
  await endSession();
  await startSession({ token: 'second', user: JORIS });
});

it('ignores a late profile of the previous member', () => {
  updateProfile(SANNE);

  expect(getProfile()).toEqual(JORIS);
});

it('ignores a late 401 for the previous token', async () => {
  await expireSession('first');

  expect(getProfile()).toEqual(JORIS);
});

it('holds no profile of the previous member while the next token is written', async () => {
  let storedProfile;
  const write = async () => (storedProfile = await AsyncStorage.getItem('kwispel.profile'));
  installPlatform({ tokenStorage: { write } });

  await startSession({ token: 'third', user: SANNE });

  expect(storedProfile).toBeNull();
});
