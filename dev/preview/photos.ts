/** Stands in for the picker and the document directory, with a file input and IndexedDB. */
import { MAX_PHOTO_SIDE_PX, PHOTO_JPEG_QUALITY } from '@/constants/limits';
import type { FileUpload, PhotoService } from '@/platform/photos';

import { deviceStore } from './device';

const STORE_NAME = 'files';
const objectUrlByFileName = new Map<string, string>();

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

const openRequest = indexedDB.open('preview.photos');
openRequest.onupgradeneeded = () =>
  openRequest.result.createObjectStore(STORE_NAME, { keyPath: 'name' });
const database = waitForResult(openRequest);

async function queryFiles<Result>(query: (store: IDBObjectStore) => IDBRequest<Result>) {
  const transaction = (await database).transaction(STORE_NAME, 'readwrite');
  return waitForResult(query(transaction.objectStore(STORE_NAME)));
}

const filesLoaded = queryFiles<File[]>((store) => store.getAll()).then((files) => {
  for (const file of files) objectUrlByFileName.set(file.name, URL.createObjectURL(file));
});

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: isMultiple });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

async function encodeJpeg(sourceUri: string): Promise<Blob> {
  const image = await createImageBitmap(await (await fetch(sourceUri)).blob());
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
}

// fetch reports no upload progress.
function postForm(form: FormData, { url, headers, signal, onProgress }: FileUpload) {
  return new Promise<{ status: number; body: string }>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error(`POST ${url} got no response.`));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

export const photos: PhotoService = {
  async pick(source, maxCount) {
    if (source === 'camera' && !deviceStore.getState().isCameraAllowed) return 'denied';
    const files = await chooseFiles(source === 'library' && maxCount > 1);
    return files.map((file) => URL.createObjectURL(file));
  },

  async saveFile(sourceUri, fileName) {
    const file = new File([await encodeJpeg(sourceUri)], fileName, { type: 'image/jpeg' });
    await queryFiles((store) => store.put(file));
    objectUrlByFileName.set(fileName, URL.createObjectURL(file));
  },

  getFileUri: (fileName) => objectUrlByFileName.get(fileName) ?? '',

  async listFileNames() {
    await filesLoaded;
    return [...objectUrlByFileName.keys()];
  },

  async removeFile(fileName) {
    await queryFiles((store) => store.delete(fileName));
    objectUrlByFileName.delete(fileName);
  },

  async uploadFile(fileName, upload) {
    const form = new FormData();
    for (const [name, value] of Object.entries(upload.fields)) form.append(name, value);
    form.append('file', await queryFiles<File>((store) => store.get(fileName)));
    return postForm(form, upload);
  },
};
