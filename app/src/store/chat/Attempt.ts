import type { ChatRequest } from '@astrology/contract/chat';
import { action, makeObservable, observable, runInAction } from 'mobx';
import { RequestFailure, type Failure } from '../../helpers/http/failure';
import { askGuide, stopGuide } from '../../services/chat/guideApi';
import type { Account } from '../account';

/** Why a question has no answer: the request failed, the reply broke off, or the user stopped it. */
export type Setback = Failure | 'brokeOff' | 'stopped';

/** One try at getting a question answered. */
export class Attempt {
  text = '';
  private readonly connection = new AbortController();

  constructor(
    readonly questionId: string,
    private readonly account: Account,
  ) {
    makeObservable(this, { text: observable });
  }

  /** Resolves to null once the answer is among the conversation's messages. */
  async run(prepare: () => Promise<ChatRequest>): Promise<Setback | null> {
    const { connection, sync, stream, plan, records } = this.account;
    const { signal } = this.connection;
    try {
      const request = await prepare();
      if (!connection.isOnline) return { kind: 'offline' };
      await sync.flush();
      const last = await askGuide(stream, request, {
        signal,
        onText: action((text) => void (this.text = text)),
      });
      if (last.quota) plan.noteQuota(last.quota);
      else void plan.refresh();
      if (last.type === 'failed') return 'brokeOff';
      const messages = records.messagesOf(request.conversationId);
      runInAction(() => [last.question, last.answer].forEach((message) => messages.accept(message)));
      return null;
    } catch (error) {
      if (signal.aborted) return 'stopped';
      if (!(error instanceof RequestFailure)) return { kind: 'refused' };
      // Another device may have deleted someone in the question. The retry is built from what the pull brings.
      if (error.kind === 'refused') sync.run().catch(() => undefined);
      return error;
    }
  }

  /** Once text has come, the stream stays open for the server's word on what it kept. */
  stop(): void {
    if (!this.text) this.connection.abort();
    stopGuide(this.account.api, this.questionId).catch(() => this.connection.abort());
  }
}
