import { Directory, File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';

import { saveJsonFile } from './file-export';

const CONTENT = '{"displayName":"Sanne"}';

if (Platform.OS === 'ios') {
  it('shares a file with the content, and leaves no copy', async () => {
    let sharedContent;
    jest.spyOn(Share, 'share').mockImplementation(async ({ url }) => {
      sharedContent = await new File(url).text();
      return { action: Share.sharedAction };
    });

    expect(await saveJsonFile('data.json', CONTENT)).toBe(true);
    expect([sharedContent, new File(Paths.cache, 'data.json').exists]).toEqual([CONTENT, false]);
  });

  it('resolves with false when the share sheet is dismissed', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

    expect(await saveJsonFile('data.json', CONTENT)).toBe(false);
  });
} else {
  it('writes the file in the picked directory', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);

    expect(await saveJsonFile('data.json', CONTENT)).toBe(true);
    expect(await new File(Paths.document, 'data.json').text()).toBe(CONTENT);
  });

  it('resolves with false when the picker is cancelled', async () => {
    const error = Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);

    expect(await saveJsonFile('data.json', CONTENT)).toBe(false);
  });
}
