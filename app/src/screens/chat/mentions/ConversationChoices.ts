import { idSchema } from '@astrology/contract/primitives';
import { makeAutoObservable, runInAction } from 'mobx';
import { z } from 'zod';
import type { AccountCache } from '../../../store/accountData';

const FOLDER = 'mentions/';

const choicesSchema = z.object({
  answers: z.record(z.string(), z.array(idSchema)),
  declined: z.array(z.string()),
});
type Choices = z.infer<typeof choicesSchema>;

/** Which person the user meant, and whom they chose not to add, kept on the device for one conversation. */
export class ConversationChoices {
  current: Choices = { answers: {}, declined: [] };

  constructor(
    private readonly cache: AccountCache,
    private readonly conversationId: string,
  ) {
    makeAutoObservable<this, 'cache'>(this, { cache: false });
  }

  /** Also clears out the choices of conversations that have since been deleted. */
  async load(conversationExists: (id: string) => boolean): Promise<void> {
    const stored = await this.cache.get(FOLDER + this.conversationId, choicesSchema);
    runInAction(() => {
      this.current = {
        answers: { ...stored?.answers, ...this.current.answers },
        declined: [...new Set([...(stored?.declined ?? []), ...this.current.declined])],
      };
    });
    for (const key of await this.cache.keys(FOLDER)) {
      const id = key.slice(FOLDER.length);
      if (id !== this.conversationId && !conversationExists(id)) await this.cache.remove(key);
    }
  }

  answer(key: string, personIds: string[]): void {
    this.keep({ answers: { ...this.current.answers, [key]: personIds } });
  }

  withdraw(key: string): void {
    const { [key]: withdrawn, ...answers } = this.current.answers;
    this.keep({ answers });
  }

  decline(key: string): void {
    this.keep({ declined: [...this.current.declined, key] });
  }

  private keep(change: Partial<Choices>): void {
    this.current = { ...this.current, ...change };
    // If this write fails the choice still holds until the app closes, and is then asked for again.
    this.cache.set(FOLDER + this.conversationId, this.current).catch(() => undefined);
  }
}
