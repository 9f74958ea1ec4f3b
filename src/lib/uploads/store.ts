/**
 * The upload queue's entries. Each has its own storage key, so a damaged entry affects no other and
 * is never overwritten. Memory changes only after storage has.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { getProfile } from '@/lib/auth/session';
import { i18n } from '@/lib/i18n';
import { UserFacingError } from '@/lib/i18n/describe-error';

import { uploadSchema, type Upload } from './upload';

const KEY_PREFIX = 'kwispel.upload.';

type UploadKey = Pick<Upload, 'id' | 'ownerId'>;

interface Queue {
  /** Of every account, oldest first. */
  uploads: Upload[];
  /** Stored entries that are damaged, or that a newer version of the app wrote. */
  unreadableKeys: UploadKey[];
}

export const uploadStore = create<Queue>(() => ({ uploads: [], unreadableKeys: [] }));

let lastWrite: Promise<unknown> = Promise.resolve();

function toStorageKey({ ownerId, id }: UploadKey): string {
  return `${KEY_PREFIX}${ownerId}.${id}`;
}

function parseStorageKey(storageKey: string): UploadKey {
  const [ownerId = '', id = ''] = storageKey.slice(KEY_PREFIX.length).split('.');
  return { ownerId, id };
}

async function readUpload(key: UploadKey): Promise<Upload | null> {
  try {
    return uploadSchema.parse(JSON.parse((await AsyncStorage.getItem(toStorageKey(key))) ?? ''));
  } catch {
    return null;
  }
}

export async function loadUploads(): Promise<void> {
  lastWrite = Promise.resolve();
  const storageKeys = await AsyncStorage.getAllKeys();
  const keys = storageKeys.filter((key) => key.startsWith(KEY_PREFIX)).map(parseStorageKey);
  const uploads = await Promise.all(keys.map(readUpload));
  uploadStore.setState({
    uploads: uploads.filter((upload) => upload !== null).sort((a, b) => a.queuedAt - b.queuedAt),
    unreadableKeys: keys.filter((_key, index) => uploads[index] === null),
  });
}

/** Runs writes one at a time, so that each sees the result of the one before. */
function serializeWrite(write: () => Promise<void>): Promise<void> {
  const result = lastWrite.then(write).catch((cause: unknown) => {
    throw new UserFacingError(i18n.t('contribute.storageFailed'), { cause });
  });
  lastWrite = result.catch(() => undefined);
  return result;
}

/** Stores the entries that `update` adds or replaces, then removes those that it leaves out. */
export function updateUploads(update: (uploads: Upload[]) => Upload[]): Promise<void> {
  return serializeWrite(async () => {
    const previousUploads = new Set(uploadStore.getState().uploads);
    const uploads = update([...previousUploads]);
    const ids = new Set(uploads.map(({ id }) => id));
    const changedUploads = uploads.filter((upload) => !previousUploads.has(upload));
    const removedUploads = [...previousUploads].filter(({ id }) => !ids.has(id));

    if (changedUploads.length > 0) {
      await AsyncStorage.multiSet(
        changedUploads.map((upload) => [toStorageKey(upload), JSON.stringify(upload)]),
      );
    }
    if (removedUploads.length > 0) await AsyncStorage.multiRemove(removedUploads.map(toStorageKey));
    uploadStore.setState({ uploads });
  });
}

/** Does nothing when the entry has left the queue. */
export function changeUpload(
  id: string,
  changes: Partial<Pick<Upload, 'refusal' | 'rateLimitedUntil'> & { allowDuplicate: boolean }>,
): Promise<void> {
  return updateUploads((uploads) =>
    uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  );
}

export function removeUploads(isRemoved: (upload: Upload) => boolean): Promise<void> {
  return updateUploads((uploads) => uploads.filter((upload) => !isRemoved(upload)));
}

export function removeUnreadableUploads(ownerId: string): Promise<void> {
  return serializeWrite(async () => {
    const { unreadableKeys } = uploadStore.getState();
    const ownKeys = unreadableKeys.filter((key) => key.ownerId === ownerId);
    for (const key of ownKeys) await AsyncStorage.removeItem(toStorageKey(key));
    uploadStore.setState({
      unreadableKeys: unreadableKeys.filter((key) => !ownKeys.includes(key)),
    });
  });
}

/** The signed-in member's entries. */
export function getOwnUploads(): Upload[] {
  const ownerId = getProfile()?.id;
  return uploadStore.getState().uploads.filter((upload) => upload.ownerId === ownerId);
}
