export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

/** A browser copies the text instead, and the screen should say so. */
export type TextShareOutcome = 'shared' | 'copied';
