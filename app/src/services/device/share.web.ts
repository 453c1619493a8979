import { setStringAsync } from 'expo-clipboard';
import type { SharedFile, TextShareOutcome } from './share.types';

let sharedUrl = '';

export const discardSharedFiles = (): void => URL.revokeObjectURL(sharedUrl);

export function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  discardSharedFiles();
  sharedUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: sharedUrl, download: name }).click();
  return Promise.resolve();
}

export async function shareText(text: string): Promise<TextShareOutcome> {
  if (!(await setStringAsync(text))) throw new Error('The browser refused to copy the text');
  return 'copied';
}
