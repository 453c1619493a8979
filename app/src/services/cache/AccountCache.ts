import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import type { Vault } from './Vault';

const FOLDER = 'state/';

/** Encrypted state that stays on this device, such as drafts. Calls take effect in the order made. */
export class AccountCache {
  private readonly turns = new Mutex();

  constructor(
    private readonly vault: Vault,
    private readonly store = vault.small,
  ) {}

  /** Undefined if the value is absent, damaged or no longer fits the schema. */
  async get<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    const sealed = await this.turns.runExclusive(() => this.store.read(FOLDER + key));
    return schema.safeParse(await this.vault.unseal(sealed)).data;
  }

  set(key: string, value: unknown): Promise<void> {
    return this.turns.runExclusive(async () => this.store.write(FOLDER + key, await this.vault.seal(value)));
  }

  remove(key: string): Promise<void> {
    return this.turns.runExclusive(() => this.store.remove(FOLDER + key));
  }

  async keys(prefix: string): Promise<string[]> {
    const paths = await this.turns.runExclusive(() => this.vault.smallPaths(FOLDER + prefix));
    return paths.map((path) => path.slice(FOLDER.length));
  }
}
