import { Directory, File, Paths } from 'expo-file-system';
import type { TextStore } from './storage.types';

// Neither writing a file nor moving over one is atomic. So a text is written as `partial`, renamed to `whole`
// and then moved into place: wherever the app is killed, the old or the new text can still be read.
const STAGES = ['txt', 'whole', 'partial'] as const;
const fileAt = (path: string, stage: (typeof STAGES)[number]): File =>
  new File(Paths.document, `${path}.${stage}`);

/** For what is too large for AsyncStorage. `remove` takes a file or a whole folder. */
export const fileStore: TextStore = {
  async read(path) {
    const file = [fileAt(path, 'txt'), fileAt(path, 'whole')].find((each) => each.exists);
    return file ? await file.text() : null;
  },

  async write(path, text) {
    const partial = fileAt(path, 'partial');
    partial.create({ intermediates: true, overwrite: true });
    partial.write(text);
    await partial.move(fileAt(path, 'whole'), { overwrite: true });
    await fileAt(path, 'whole').move(fileAt(path, 'txt'), { overwrite: true });
  },

  remove: (path) =>
    new Promise((resolve) => {
      const entries = [new Directory(Paths.document, path), ...STAGES.map((stage) => fileAt(path, stage))];
      for (const entry of entries) if (entry.exists) entry.delete();
      resolve();
    }),
};
