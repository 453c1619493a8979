import { questionMessageSchema } from '@astrology/contract/conversation';
import { action, makeObservable, observableRef, reaction, runInAction } from 'mobx';
import { z } from 'zod';
import { perAccount, type Account } from '../account';

const DRAFTS_KEY = 'chat/drafts';
const QUESTIONS_KEY = 'chat/unsent';
const TYPING_PAUSE_MS = 200;

/** Where the draft of a conversation that has not begun is kept. */
export const NEW_DRAFT = 'new';

const draftsSchema = z.record(z.string(), z.string());
const unsentSchema = questionMessageSchema.pick({
  id: true,
  conversationId: true,
  text: true,
  personIds: true,
  focus: true,
  createdAt: true,
});
export type UnsentQuestion = z.infer<typeof unsentSchema>;

/** What the user has written that the server does not hold yet: drafts, and questions with no answer. */
export class UnsentStore {
  drafts: Readonly<Record<string, string>> = {};
  questions: readonly UnsentQuestion[] = [];
  private readonly loaded: Promise<void>;
  private readonly stopSaving: () => void;

  constructor(private readonly account: Pick<Account, 'cache' | 'records'>) {
    makeObservable(this, { drafts: observableRef, questions: observableRef, setDraft: action });
    this.loaded = this.load().catch(() => undefined);
    this.stopSaving = reaction(
      () => this.drafts,
      // A draft that cannot be stored is still on the screen.
      (drafts) => void account.cache.set(DRAFTS_KEY, drafts).catch(() => undefined),
      { delay: TYPING_PAUSE_MS },
    );
  }

  setDraft(key: string, text: string): void {
    const { [key]: replaced, ...others } = this.drafts;
    this.drafts = text ? { ...others, [key]: text } : others;
  }

  add(question: UnsentQuestion): Promise<void> {
    return this.keep([...this.questions.filter(({ id }) => id !== question.id), question]);
  }

  remove(id: string): Promise<void> {
    return this.keep(this.questions.filter((question) => question.id !== id));
  }

  forget(conversationId: string): Promise<void> {
    this.setDraft(conversationId, '');
    return this.keep(this.questions.filter((question) => question.conversationId !== conversationId));
  }

  dispose(): void {
    this.stopSaving();
  }

  private async keep(questions: readonly UnsentQuestion[]): Promise<void> {
    runInAction(() => (this.questions = questions));
    await this.loaded;
    await this.account.cache.set(QUESTIONS_KEY, this.questions);
  }

  private async load(): Promise<void> {
    const { cache, records } = this.account;
    const [drafts = {}, questions = []] = await Promise.all([
      cache.get(DRAFTS_KEY, draftsSchema),
      cache.get(QUESTIONS_KEY, z.array(unsentSchema.nullable().catch(null))),
    ]);
    const isWanted = (key: string): boolean => key === NEW_DRAFT || Boolean(records.conversations.get(key));
    const waiting = questions.flatMap((question) =>
      question && isWanted(question.conversationId) ? question : [],
    );
    runInAction(() => {
      this.drafts = {
        ...Object.fromEntries(Object.entries(drafts).filter(([key]) => isWanted(key))),
        ...this.drafts,
      };
      this.questions = [...waiting, ...this.questions];
    });
  }
}

export const unsentOf = perAccount((account) => new UnsentStore(account));
