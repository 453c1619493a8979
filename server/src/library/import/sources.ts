import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import ky from 'ky';
import { extract } from 'tar';
import type { TextSource } from '../catalogueTypes';

const NEARBY_ARCHIVES = '../shared/library';
const PUBLIC_ADDRESS = 'https://raw.githubusercontent.com';
const DOWNLOAD_MS = 60_000;

export interface FileSource {
  read(source: TextSource, path: string): Promise<Uint8Array>;
  close?(): void;
}

/** A folder of `<owner>/<repository>.tar.gz`. Each is unpacked when it is first needed. */
function archivesIn(folder: string): FileSource {
  const unpacked = mkdtempSync(join(tmpdir(), 'astrology-library-'));
  const unpacking = new Map<string, Promise<void>>();
  return {
    async read({ name }, path) {
      if (!unpacking.has(name))
        unpacking.set(name, extract({ file: join(folder, `${name}.tar.gz`), cwd: unpacked, strict: true }));
      await unpacking.get(name);
      return readFile(join(unpacked, name, path));
    },
    close: () => rmSync(unpacked, { recursive: true, force: true }),
  };
}

/** ky waits as long as a 429's Retry-After asks, and backs off on other passing failures. */
const downloadsFrom = (address: string): FileSource => ({
  async read({ name, commit }, path) {
    const location = `${name}/${commit}/${path.split('/').map(encodeURIComponent).join('/')}`;
    return new Uint8Array(
      await ky(location, { prefixUrl: address, timeout: DOWNLOAD_MS, retry: 4 }).arrayBuffer(),
    );
  },
});

export function openFileSource(setting: string | undefined): FileSource {
  const place = setting ?? (existsSync(NEARBY_ARCHIVES) ? NEARBY_ARCHIVES : PUBLIC_ADDRESS);
  return /^https?:\/\//.test(place) ? downloadsFrom(place) : archivesIn(place);
}
