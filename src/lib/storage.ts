import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// Android cannot read back a stored value over 2 MB, and a character can take more than one byte.
const MAX_STORED_CHARACTER_COUNT = 900_000;

interface PersistedStoreOptions<State> {
  name: string;
  /** Raise it when the shape changes, and pass `migrate` unless the data is only a cache. */
  version: number;
  schema: z.ZodType<State>;
  initialState: State;
  migrate?: (storedState: unknown, storedVersion: number) => unknown;
  /** Selects the part of the state to store. */
  partialize?: (state: State) => State;
}

const hydrators: (() => Promise<void> | void)[] = [];

/** A store that is saved on the device. Stored data that fails `schema` gives `initialState`. */
export function createPersistedStore<State extends object>({
  name,
  version,
  schema,
  initialState,
  migrate = () => undefined,
  partialize = (state) => state,
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: `kwispel.${name}`,
      version,
      migrate,
      partialize,
      storage: createJSONStorage(() => AsyncStorage),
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

/** Returns the leading `items` that fit in one stored value. */
export function takeWithinStorageLimit<Item>(items: Item[]): Item[] {
  let characterCount = 0;
  return items.filter((item) => {
    characterCount += JSON.stringify(item).length;
    return characterCount <= MAX_STORED_CHARACTER_COUNT;
  });
}
