import { fromByteArray, toByteArray } from 'base64-js';
import type { Cipher, DeviceStorage, TextStore } from '../device/storage.types';

/** A release that changes the layout writes under a new name, after carrying over this one's outbox. */
const FORMAT = 'v1';

const folderOf = (userId: string): string => `account/${userId}`;
const encoder = new TextEncoder();
const decoder = new TextDecoder();

async function removeContents({ small, files }: DeviceStorage, userId: string): Promise<void> {
  const paths = await small.paths(`${folderOf(userId)}/`);
  await Promise.all([files.remove(folderOf(userId)), ...paths.map((path) => small.remove(path))]);
}

/** One account's part of the device's storage, and the key that seals everything put there. */
export class Vault {
  readonly small: TextStore;
  readonly files: TextStore;
  private readonly root: string;
  private isClosed = false;

  private constructor(
    private readonly storage: DeviceStorage,
    private readonly cipher: Cipher,
    userId: string,
  ) {
    this.root = `${folderOf(userId)}/${FORMAT}/`;
    this.small = this.underRoot(storage.small);
    this.files = this.underRoot(storage.files);
  }

  static async open(storage: DeviceStorage, userId: string): Promise<Vault> {
    const cipher = await storage.keyRing.find(userId);
    // What a lost key sealed can never be read. Starting empty pulls it all again.
    if (!cipher) await removeContents(storage, userId);
    return new Vault(storage, cipher ?? (await storage.keyRing.create(userId)), userId);
  }

  /** The key goes first, so that an interrupted erasure leaves nothing readable. */
  static async erase(storage: DeviceStorage, userId: string): Promise<void> {
    await storage.keyRing.remove(userId);
    await removeContents(storage, userId);
  }

  async seal(value: unknown): Promise<string> {
    return fromByteArray(await this.cipher.encrypt(encoder.encode(JSON.stringify(value))));
  }

  /** Undefined if the text is missing or damaged. */
  async unseal(sealed: string | null): Promise<unknown> {
    if (sealed === null) return undefined;
    try {
      return JSON.parse(decoder.decode(await this.cipher.decrypt(toByteArray(sealed))));
    } catch {
      return undefined;
    }
  }

  async smallPaths(prefix: string): Promise<string[]> {
    return (await this.storage.small.paths(this.root + prefix)).map((path) => path.slice(this.root.length));
  }

  /** Stops work still under way from writing after a sign-out has cleared the device. */
  close(): void {
    this.isClosed = true;
  }

  private underRoot(store: TextStore): TextStore {
    return {
      read: (path) => store.read(this.root + path),
      remove: (path) => store.remove(this.root + path),
      write: async (path, text) => {
        if (this.isClosed) throw new Error('The account is closed');
        await store.write(this.root + path, text);
      },
    };
  }
}
