import { readSamplePhoto } from '../../dev/fake-api';

/**
 * The picker and the document directory. Set `pickResult` to what the next pick returns; `files`
 * holds the stored bytes by name.
 */
export function createTestPhotos() {
  const photos = {
    pickResult: ['file:///cache/picked.heic'] as string[] | 'denied',
    documentUri: 'file:///documents',
    files: new Map<string, Uint8Array<ArrayBuffer>>(),

    pick: async () => photos.pickResult,
    saveFile: async (_sourceUri, fileName) => void photos.files.set(fileName, readSamplePhoto()),
    getFileUri: (fileName) => `${photos.documentUri}/${fileName}`,
    listFileNames: async () => [...photos.files.keys()],
    removeFile: async (fileName) => void photos.files.delete(fileName),

    async uploadFile(fileName, { url, headers, fields, signal, onProgress }) {
      const body = new FormData();
      for (const [name, value] of Object.entries<string>(fields)) body.append(name, value);
      body.append('file', new Blob([photos.files.get(fileName)]), fileName);
      onProgress(0.5);
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      return { status: response.status, body: await response.text() };
    },
  };
  return photos;
}
