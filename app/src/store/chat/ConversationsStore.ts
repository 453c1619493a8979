import type { Conversation } from '@astrology/contract/conversation';
import { searchKey } from '@astrology/guide/text';
import { computed, makeObservable } from 'mobx';
import { perAccount, type Account } from '../account';
import { ThreadStore } from './ThreadStore';
import { unsentOf, type UnsentStore } from './UnsentStore';

export class ConversationsStore {
  private readonly threads = new Map<string, ThreadStore>();

  constructor(
    private readonly account: Account,
    private readonly unsent: UnsentStore,
  ) {
    makeObservable(this, { recent: computed });
  }

  /** All of them, the latest first. */
  get recent(): readonly Conversation[] {
    return [...this.account.records.conversations.list].sort(
      (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
    );
  }

  /** A conversation that names nobody else is about the user. */
  about(personId: string): readonly Conversation[] {
    const isSelf = this.account.records.people.get(personId)?.isSelf;
    return this.recent.filter(({ personIds = [] }) =>
      isSelf ? personIds.length === 0 : personIds.includes(personId),
    );
  }

  /** Every word must occur in the title, the latest message or the name of someone spoken of. */
  search(query: string): readonly Conversation[] {
    const words = query.split(/\s+/).map(searchKey).filter(Boolean);
    if (words.length === 0) return this.recent;
    return this.recent.filter(({ title, preview = '', personIds = [] }) => {
      const names = personIds.map((id) => this.account.records.people.get(id)?.name);
      const text = searchKey([title, preview, ...names].join(' '));
      return words.every((word) => text.includes(word));
    });
  }

  thread(id: string): ThreadStore {
    const thread = this.threads.get(id) ?? new ThreadStore(id, this.account, this.unsent);
    this.threads.set(id, thread);
    return thread;
  }

  rename(conversation: Conversation, title: string): Promise<void> {
    return this.account.records.conversations.save(
      { ...conversation, title, hasWorkingTitle: false },
      conversation,
    );
  }

  async remove(id: string): Promise<void> {
    this.threads.get(id)?.attempt?.stop();
    await this.account.records.conversations.remove(id);
    await this.unsent.forget(id);
  }
}

export const conversationsOf = perAccount((account) => new ConversationsStore(account, unsentOf(account)));
