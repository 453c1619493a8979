import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type {
  Cipher,
  DeviceStorage,
  KeyRing,
  ListedTextStore,
} from '../../app/src/services/device/storage.types';

const ANDROID_ASYNC_STORAGE_BYTES = 6 * 1024 * 1024;

const later = <Value>(work: () => Value): Promise<Value> => Promise.resolve().then(work);

export class MemoryStore implements ListedTextStore {
  readonly texts = new Map<string, string>();
  bytes = 0;
  /** Set it to make the disk fail part-way through some work. */
  writesLeft = Infinity;

  constructor(public capacity = Infinity) {}

  read(path: string): Promise<string | null> {
    return later(() => this.texts.get(path) ?? null);
  }

  paths(prefix: string): Promise<string[]> {
    return later(() => [...this.texts.keys()].filter((path) => path.startsWith(prefix)));
  }

  write(path: string, text: string): Promise<void> {
    return later(() => {
      const bytes = this.bytes - this.sizeOf(path) + path.length + text.length;
      if (bytes > this.capacity || this.writesLeft-- <= 0) throw new Error('The store is full');
      this.texts.set(path, text);
      this.bytes = bytes;
    });
  }

  async remove(path: string): Promise<void> {
    for (const each of [path, ...(await this.paths(`${path}/`))]) {
      this.bytes -= this.sizeOf(each);
      this.texts.delete(each);
    }
  }

  private sizeOf(path: string): number {
    const text = this.texts.get(path);
    return text === undefined ? 0 : path.length + text.length;
  }
}

/** Unlike WebCrypto it uses no threads, so a seeded history always runs in the same order. */
function cipherWith(hex: string): Cipher {
  const key = Buffer.from(hex, 'hex');
  return {
    encrypt: (plain) =>
      later(() => {
        const nonce = randomBytes(12);
        const aes = createCipheriv('aes-256-gcm', key, nonce);
        return Buffer.concat([nonce, aes.update(plain), aes.final(), aes.getAuthTag()]);
      }),
    decrypt: (sealed) =>
      later(() => {
        const aes = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12));
        aes.setAuthTag(sealed.subarray(-16));
        return Buffer.concat([aes.update(sealed.subarray(12, -16)), aes.final()]);
      }),
  };
}

/** A phone's storage, in memory. */
export class MemoryStorage implements DeviceStorage {
  readonly small = new MemoryStore(ANDROID_ASYNC_STORAGE_BYTES);
  readonly files = new MemoryStore();
  readonly keys = new MemoryStore();

  readonly keyRing: KeyRing = {
    find: async (userId) => {
      const hex = await this.keys.read(userId);
      return hex ? cipherWith(hex) : null;
    },
    create: async (userId) => {
      const hex = randomBytes(32).toString('hex');
      await this.keys.write(userId, hex);
      return cipherWith(hex);
    },
    remove: (userId) => this.keys.remove(userId),
  };
}
