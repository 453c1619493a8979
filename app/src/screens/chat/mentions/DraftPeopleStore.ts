import type { Person } from '@astrology/contract/person';
import {
  resolveMentions,
  type MentionContext,
  type Mentions,
  type PersonOffer,
  type WhichQuestion,
} from '@astrology/guide/mentions';
import { makeAutoObservable } from 'mobx';
import { localToday } from '../../../helpers/dates';
import type { ArchiveStore } from '../../../store/ArchiveStore';
import type { ConversationChoices } from './ConversationChoices';

export interface Wording {
  text: string;
  /** Who was attached to the last message. */
  previous: readonly string[];
}

export interface DraftReading {
  attached: Person[];
  questions: WhichQuestion[];
  offers: PersonOffer[];
}

/** What the user has decided about the people in one unsent message, laid over what its words say. */
export class DraftPeopleStore {
  private pinned = new Set<string>();
  private removed = new Set<string>();
  private passingAnswers: Record<string, string[]> = {};
  /** The id under which each accepted offer will be saved. */
  private awaited = new Map<string, string>();

  constructor(
    private readonly archive: ArchiveStore,
    readonly choices: ConversationChoices,
  ) {
    makeAutoObservable<this, 'archive'>(this, { archive: false, choices: false });
  }

  read(wording: Wording): DraftReading {
    const { answers, declined } = this.choices.current;
    const { attach, ask, offer } = this.resolve(wording, {
      answers: { ...answers, ...this.passingAnswers },
      declined,
    });
    return {
      attached: this.saved([...new Set([...this.pinned, ...attach])].filter((id) => !this.removed.has(id))),
      questions: ask.filter(({ candidates }) => !candidates.some((id) => this.pinned.has(id))),
      offers: offer.filter(({ key }) => !this.archive.get(this.awaited.get(key))),
    };
  }

  pin(personId: string): void {
    this.pinned.add(personId);
    this.removed.delete(personId);
  }

  /** Someone just written into the text stays attached only while their name does, where the name is enough. */
  name(personId: string, wording: Wording): void {
    this.removed.delete(personId);
    if (!this.resolve(wording).attach.includes(personId)) this.pin(personId);
  }

  /** Removing the one person an answer chose takes the answer back, so that a wrong pick can be mended. */
  remove(personId: string, wording: Wording): void {
    this.pinned.delete(personId);
    this.removed.add(personId);
    for (const { key } of this.resolve(wording).ask) {
      if (this.passingAnswers[key]?.join() === personId) delete this.passingAnswers[key];
      if (this.choices.current.answers[key]?.join() === personId) this.choices.withdraw(key);
    }
  }

  answer({ key, isLasting }: WhichQuestion, personIds: string[]): void {
    for (const id of personIds) this.removed.delete(id);
    if (isLasting && personIds.length > 0) this.choices.answer(key, personIds);
    else this.passingAnswers[key] = personIds;
  }

  /** Someone about to be added is attached the moment they are saved. */
  expect(personId: string, offer?: PersonOffer): void {
    if (offer) this.awaited.set(offer.key, personId);
    this.pin(personId);
  }

  startNextDraft(): void {
    this.pinned.clear();
    this.removed.clear();
    this.awaited.clear();
    this.passingAnswers = {};
  }

  private saved(ids: readonly string[]): Person[] {
    return ids.flatMap((id) => this.archive.get(id) ?? []);
  }

  /** Once someone is picked by hand, "she" is that person and no longer the last message's. */
  private resolve({ text, previous }: Wording, choices: MentionContext = {}): Mentions {
    const picked = this.saved([...this.pinned]).map(({ id }) => id);
    return resolveMentions(text, this.archive.people, {
      ...choices,
      previous: picked.length > 0 ? picked : previous.filter((id) => !this.removed.has(id)),
      today: localToday(),
    });
  }
}
