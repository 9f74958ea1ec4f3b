import { File, Paths, UploadType } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { photos } from './photos';

jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () => ({
  __esModule: true,
  default: { manipulate: jest.fn() },
}));
jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  __esModule: true,
  default: {
    requestCameraPermissionsAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
  },
}));

const picker = jest.requireMock('expo-image-picker/src/ExponentImagePicker').default;

/** Makes the manipulator decode an image of `size`, and returns what it is asked to do. */
function mockImage(size: { width: number; height: number }) {
  const saveAsync = jest.fn(async () => {
    const file = new File(Paths.cache, 'manipulated.jpg');
    file.create({ overwrite: true });
    return { uri: file.uri };
  });
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { resize: context.resize, saveAsync };
}

afterEach(async () => {
  for (const fileName of await photos.listFileNames()) await photos.removeFile(fileName);
});

it('picks from the library without asking for a permission', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.heic' }] });

  expect(await photos.pick('library', 3)).toEqual(['file:///a.heic']);
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

it('reports a denied camera', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photos.pick('camera', 1)).toBe('denied');
});

it('returns nothing when the camera is cancelled', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pick('camera', 1)).toEqual([]);
});

it.each([
  [{ width: 4032, height: 3024 }, [[{ width: 2048 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 2048 }]]],
  [{ width: 2048, height: 1000 }, []],
])('limits the long side of %j to 2048 px', async (size, expectedCalls) => {
  const { resize } = mockImage(size);

  await photos.saveFile('file:///a.heic', 'a.jpg');

  expect(resize.mock.calls).toEqual(expectedCalls);
});

it('re-encodes a small image too', async () => {
  const { saveAsync } = mockImage({ width: 400, height: 300 });

  await photos.saveFile('file:///a.heic', 'a.jpg');

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('keeps the file in the document directory', async () => {
  mockImage({ width: 400, height: 300 });

  await photos.saveFile('file:///a.heic', 'a.jpg');

  expect(new File(Paths.document, 'uploads', 'a.jpg').exists).toBe(true);
  expect(await photos.listFileNames()).toEqual(['a.jpg']);
});

it('uploads the file as the part named "file" of a multipart request', async () => {
  const upload = jest.spyOn(File.prototype, 'upload');
  const request = { headers: { Authorization: 'Bearer t' }, fields: { id: 'a' } };

  await photos.uploadFile('a.jpg', { url: 'https://x.test', ...request, onProgress() {} });

  expect(upload).toHaveBeenCalledWith(
    'https://x.test',
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: request.fields,
      headers: request.headers,
    }),
  );
});
