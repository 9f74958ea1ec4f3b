import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage, type StateStorage } from 'zustand/middleware';

import { i18n } from './i18n';
import { showToast } from './toast';

// Android cannot read back a stored value over 2 MB, and a character can take more than one byte.
const MAX_STORED_CHARACTER_COUNT = 900_000;

interface PersistedStoreOptions<State> {
  name: string;
  /** Raise it when the shape changes, and pass `migrate` unless the data is only a cache. */
  version: number;
  schema: z.ZodType<State>;
  initialState: State;
  migrate?: (storedState: unknown, storedVersion: number) => unknown;
  /** Returns the JSON of the state, or of the part of it to store. */
  serializeState?: (state: State) => string;
  /** True for data that exists nowhere else, as opposed to a cache or a setting. */
  isUserContent?: boolean;
}

const hydrators: (() => Promise<void> | void)[] = [];
const unreadKeys = new Set<string>();

const cacheStorage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  // The state stays in memory, and its next change stores all of it.
  setItem: (key, text) => AsyncStorage.setItem(key, text).catch(() => undefined),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

async function readUserContent(key: string): Promise<string | null> {
  unreadKeys.add(key);
  const text = await AsyncStorage.getItem(key);
  unreadKeys.delete(key);
  return text;
}

async function writeUserContent(key: string, text: string): Promise<void> {
  if (unreadKeys.has(key)) throw new Error(`Reading "${key}" failed, so a write would erase it.`);
  await AsyncStorage.setItem(key, text);
}

const userContentStorage: StateStorage = {
  ...cacheStorage,
  getItem: readUserContent,
  setItem: (key, text) =>
    writeUserContent(key, text).catch(() => showToast(i18n.t('contribute.storageFailed'))),
};

/** Reads and writes the format of zustand's `createJSONStorage`, which takes no serialiser. */
function createStateStorage<State>(
  textStorage: StateStorage,
  serializeState: (state: State) => string,
): PersistStorage<State> {
  return {
    getItem: async (key) => JSON.parse((await textStorage.getItem(key)) ?? 'null'),
    setItem: (key, { state, version }) =>
      textStorage.setItem(key, `{"state":${serializeState(state)},"version":${version}}`),
    removeItem: textStorage.removeItem,
  };
}

function getStorageKey(storeName: string): string {
  return `kwispel.${storeName}`;
}

/** Removes a store's value from the device, and leaves its state in memory. */
export function removeStoredValue(storeName: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(storeName));
}

/** A store that is saved on the device. Stored data that fails `schema` gives `initialState`. */
export function createPersistedStore<State extends object>({
  name,
  version,
  schema,
  initialState,
  migrate = () => undefined,
  serializeState = JSON.stringify,
  isUserContent = false,
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name: getStorageKey(name),
      version,
      // `merge` validates the result.
      migrate: (storedState, storedVersion) => migrate(storedState, storedVersion) as State,
      storage: createStateStorage(
        isUserContent ? userContentStorage : cacheStorage,
        serializeState,
      ),
      merge: (storedState) => schema.safeParse(storedState).data ?? initialState,
      skipHydration: true,
    }),
  );
  hydrators.push(store.persist.rehydrate);
  return store;
}

export async function hydratePersistedStores(): Promise<void> {
  await Promise.all(hydrators.map((hydrateStore) => hydrateStore()));
}

/** True when the device holds user content that this run of the app could not read. */
export function hasUnreadUserContent(): boolean {
  return unreadKeys.size > 0;
}

/** Parses an array and omits its invalid items, where `z.array` would reject all of it. */
export function createLenientArraySchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .transform((items) => items.flatMap((item) => itemSchema.safeParse(item).data ?? []));
}

/** Returns the leading `items` that fit in one stored value. */
export function takeWithinStorageLimit<Item>(
  items: Item[],
  serializeItem: (item: Item) => string = JSON.stringify,
): Item[] {
  let characterCount = 0;
  return items.filter((item) => {
    characterCount += serializeItem(item).length;
    return characterCount <= MAX_STORED_CHARACTER_COUNT;
  });
}
