import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { MAX_PHOTO_SIDE_PX, PHOTO_JPEG_QUALITY } from '@/constants/limits';

import type { PhotoService } from '../photos';

const DIRECTORY_NAME = 'uploads';

function ensureDirectory(): Directory {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

function getFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

function listUris({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

/** Measures the decoded image, which is upright, rather than the size that the picker reports. */
async function renderWithinSizeLimit(sourceUri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= MAX_PHOTO_SIDE_PX) return original;
    const size = width > height ? { width: MAX_PHOTO_SIDE_PX } : { height: MAX_PHOTO_SIDE_PX };
    const resized = await context.resize(size).renderAsync();
    original.release();
    return resized;
  } finally {
    context.release();
  }
}

export const photos: PhotoService = {
  async pick(source, maxCount) {
    if (source === 'library') {
      // The system's photo picker needs no permission.
      const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
      return listUris(await ImagePicker.launchImageLibraryAsync(options));
    }
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? listUris(await ImagePicker.launchCameraAsync()) : 'denied';
  },

  async saveFile(sourceUri, fileName) {
    const image = await renderWithinSizeLimit(sourceUri);
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY })
      .finally(() => image.release());
    await new File(uri).move(new File(ensureDirectory(), fileName));
  },

  getFileUri: (fileName) => getFile(fileName).uri,

  listFileNames: async () =>
    ensureDirectory()
      .list()
      .map(({ name }) => name),

  removeFile: async (fileName) => getFile(fileName).delete(),

  uploadFile: (fileName, { url, headers, fields, signal, onProgress }) =>
    getFile(fileName).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
};
