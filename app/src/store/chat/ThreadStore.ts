import { featureNeededBy } from '@astrology/contract/attachment';
import type { ChatRequest } from '@astrology/contract/chat';
import {
  exchangesIn,
  type AnswerMessage,
  type Conversation,
  type Exchange,
  type Receipt,
} from '@astrology/contract/conversation';
import type { PremiumFeature } from '@astrology/contract/plans';
import { titleFor, titleInOwnWords } from '@astrology/guide/titles';
import type { Turn } from '@astrology/contract/turn';
import { computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import { newId } from '../../helpers/newId';
import type { Account } from '../account';
import { Attempt, type Setback } from './Attempt';
import { requestFor } from './request';
import type { UnsentQuestion, UnsentStore } from './UnsentStore';

/** A question as the thread shows it, answered or not. */
export interface ThreadEntry {
  question: UnsentQuestion & { receipt?: Receipt | null; turn?: Turn };
  answer?: AnswerMessage;
}

/** One conversation. It outlives its screen, so a reply goes on arriving after the user has left. */
export class ThreadStore {
  attempt: Attempt | null = null;
  readonly setbacks = observable.map<string, Setback | null>([], { deep: false });

  constructor(
    readonly id: string,
    private readonly account: Account,
    private readonly unsent: UnsentStore,
  ) {
    makeObservable<ThreadStore, 'exchanges'>(this, {
      attempt: observableRef,
      exchanges: computed,
      entries: computed,
      conversation: computed,
    });
  }

  /** Undefined until the first question is asked. */
  get conversation(): Conversation | undefined {
    return this.account.records.conversations.get(this.id);
  }

  get isLoaded(): boolean {
    return this.account.records.messagesOf(this.id).isLoaded;
  }

  /** The latest first. */
  get entries(): readonly ThreadEntry[] {
    const answered = new Set(this.exchanges.map(({ question }) => question.id));
    const waiting = this.unsent.questions.filter(
      ({ id, conversationId }) => conversationId === this.id && !answered.has(id),
    );
    // The question being sent comes last whatever the device's clock says, and however long it has waited.
    const timeOf = ({ question }: ThreadEntry): number =>
      question.id === this.attempt?.questionId ? Infinity : Date.parse(question.createdAt);
    return [...this.exchanges, ...waiting.map((question) => ({ question }))]
      .sort((a, b) => timeOf(a) - timeOf(b))
      .reverse();
  }

  compose(written: Pick<UnsentQuestion, 'text' | 'personIds' | 'focus'>): UnsentQuestion {
    return { ...written, id: newId(), conversationId: this.id, createdAt: new Date().toISOString() };
  }

  async featureFor(question: UnsentQuestion): Promise<PremiumFeature | null> {
    return featureNeededBy((await requestFor(question, this.exchanges.at(-1), this.account)).attachment);
  }

  /** Sends a new question, or an unanswered one again. It is kept on the device until it has its answer. */
  async ask(question: UnsentQuestion): Promise<Setback | null> {
    if (this.attempt) return null;
    const attempt = new Attempt(question.id, this.account);
    runInAction(() => (this.attempt = attempt));
    const setback = await attempt.run(() => this.prepare(question));
    runInAction(() => {
      this.attempt = null;
      this.setbacks.set(question.id, setback);
    });
    if (!setback) await this.unsent.remove(question.id);
    return setback;
  }

  private get exchanges(): Exchange[] {
    return exchangesIn(this.account.records.messagesOf(this.id).list);
  }

  private async prepare(question: UnsentQuestion): Promise<ChatRequest> {
    await Promise.all([this.unsent.add(question), this.account.records.messagesOf(this.id).load()]);
    const request = await requestFor(question, this.exchanges.at(-1), this.account);
    if (!this.conversation) await this.begin(request, question.createdAt);
    return request;
  }

  private begin(request: ChatRequest, createdAt: string): Promise<void> {
    const title = titleFor(request);
    return this.account.records.conversations.save({
      id: this.id,
      title: title ?? titleInOwnWords(request.text),
      hasWorkingTitle: title === null,
      mode: 'normal',
      createdAt,
      updatedAt: createdAt,
    });
  }
}
