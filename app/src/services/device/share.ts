import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharedFile, TextShareOutcome } from './share.types';

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** The receiving app may read a file after the sheet closes, so it stays until the next share or sign-out. */
export function discardSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

export async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  discardSharedFiles();
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export async function shareText(text: string): Promise<TextShareOutcome> {
  await Share.share({ message: text });
  return 'shared';
}
