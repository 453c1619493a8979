import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileStore } from './fileStore';
import { keyRing } from './keyRing';
import { discardSharedFiles, shareFile } from './share';

afterEach(() => jest.restoreAllMocks());

describe('the file store', () => {
  test('replaces a file, and removes a folder but not its neighbour', async () => {
    await fileStore.write('works/a/1', 'old');
    await fileStore.write('works/a/1', '天行健');
    await fileStore.write('works/ab/1', 'neighbour');
    expect(await fileStore.read('works/a/1')).toBe('天行健');
    await fileStore.remove('works/a');
    await fileStore.remove('never/written');
    expect([await fileStore.read('works/a/1'), await fileStore.read('works/ab/1')]).toEqual([
      null,
      'neighbour',
    ]);
  });

  test('keeps the old text when the disk fills', async () => {
    await fileStore.write('page', 'old');
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left');
    });
    await expect(fileStore.write('page', 'new')).rejects.toThrow('No space');
    expect(await fileStore.read('page')).toBe('old');
  });

  test('has the new text when the app dies as the old file is replaced', async () => {
    await fileStore.write('page', 'old');
    const { move } = File.prototype;
    jest
      .spyOn(File.prototype, 'move')
      .mockImplementationOnce(move)
      .mockImplementationOnce(async (target) => {
        target.delete();
        throw new Error('Killed');
      });
    await expect(fileStore.write('page', 'new')).rejects.toThrow('Killed');
    expect(await fileStore.read('page')).toBe('new');
  });
});

test('each account has its own key, which lasts until it is removed', async () => {
  const plain = Uint8Array.of(1, 2, 3);
  const sealed = await (await keyRing.create('first')).encrypt(plain);
  expect(await (await keyRing.find('first')).decrypt(sealed)).toEqual(plain);
  await expect((await keyRing.create('second')).decrypt(sealed)).rejects.toThrow();
  await keyRing.remove('first');
  expect(await keyRing.find('first')).toBeNull();
});

test('a shared file reaches the share sheet, and is discarded later', async () => {
  await shareFile({ name: 'data.json', mimeType: 'application/json', text: '"命"' });
  const [uri, options] = shareAsync.mock.lastCall;
  expect([await new File(uri).text(), options]).toEqual(['"命"', { mimeType: 'application/json' }]);
  discardSharedFiles();
  expect(Paths.cache.list()).toEqual([]);
});
