import { Directory, File, Paths } from 'expo-file-system';
import { Platform as NativePlatform, Share } from 'react-native';

import { hasNativeErrorCode } from './errors';

/** The share sheet of iOS offers "Save to Files". */
async function shareFile(fileName: string, content: string): Promise<boolean> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  try {
    file.write(content);
    return (await Share.share({ url: file.uri })).action === Share.sharedAction;
  } finally {
    if (file.exists) file.delete();
  }
}

/** On Android, React Native's Share cannot send a file. */
async function saveInPickedDirectory(fileName: string, content: string): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    directory.createFile(fileName, 'application/json').write(content);
    return true;
  } catch (error) {
    if (hasNativeErrorCode(error, 'ERR_PICKER_CANCELLED')) return false;
    throw error;
  }
}

export const saveJsonFile = NativePlatform.OS === 'ios' ? shareFile : saveInPickedDirectory;
