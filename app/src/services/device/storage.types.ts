/** Texts under paths such as `works/abc/3`. A write replaces the whole text or nothing. */
export interface TextStore {
  read(path: string): Promise<string | null>;
  write(path: string, text: string): Promise<void>;
  remove(path: string): Promise<void>;
}

export interface ListedTextStore extends TextStore {
  paths(prefix: string): Promise<string[]>;
}

/** AES-GCM. Sealed bytes are a 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  encrypt(plain: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
  decrypt(sealed: Uint8Array): Promise<Uint8Array>;
}

export interface KeyRing {
  find(userId: string): Promise<Cipher | null>;
  create(userId: string): Promise<Cipher>;
  remove(userId: string): Promise<void>;
}

export interface DeviceStorage {
  /** Holds about 6 MB on Android. */
  small: ListedTextStore;
  /** Its `remove` also takes a folder. */
  files: TextStore;
  keyRing: KeyRing;
}
