import { chartFactsSchema, isNatalSystem, type Chart } from '@astrology/contract/chart';
import type { Person, Place } from '@astrology/contract/person';
import { READING_SYSTEMS, pendingCard, readingEventSchema } from '@astrology/contract/readings';
import type {
  MultiReading,
  ReadingAttachment,
  ReadingRequest,
  ReadingSystem,
} from '@astrology/contract/readings';
import type { ReadingEvent, SentChart, SystemCard } from '@astrology/contract/readings';
import { titleInOwnWords } from '@astrology/guide/titles';
import { languageOf } from '@astrology/guide/understanding';
import { action, observable, runInAction } from 'mobx';
import { latestFirst, localToday } from '../../helpers/dates';
import { currentLanguage } from '../../helpers/i18n';
import { newId } from '../../helpers/newId';
import { drawStalks } from '../../services/charts/drawStalks';
import { perAccount, requireConnection, type Account } from '../account';
import { chartsOf } from '../ChartStore';

export interface ReadingOrder {
  question: string;
  person: Person;
  place: Place;
  /** Without one, the reading begins a conversation of its own. */
  conversationId?: string;
}

export class MultiReadingStore {
  /** Readings that have been cast here and that the server has not yet finished. */
  private readonly unfinished = observable.map<string, MultiReading>([], { deep: false });

  constructor(private readonly account: Account) {}

  get saved(): MultiReading[] {
    return latestFirst(this.account.records.readings.list);
  }

  get(id: string | undefined): MultiReading | undefined {
    return id ? (this.unfinished.get(id) ?? this.account.records.readings.get(id)) : undefined;
  }

  /** Casts and saves the five charts, once. `send` can then be tried any number of times. */
  async cast(order: ReadingOrder): Promise<MultiReading> {
    requireConnection(this.account);
    const { question, person } = order;
    const createdAt = new Date().toISOString();
    const charts = await Promise.all(READING_SYSTEMS.map((system) => this.castOne(system, order)));
    const reading: MultiReading = {
      id: newId(),
      conversationId: order.conversationId ?? (await this.beginConversation(question, createdAt)),
      question,
      personId: person.id,
      systems: READING_SYSTEMS.map((system, index) => pendingCard(system, charts[index]?.id)),
      synthesis: null,
      askedOn: localToday(),
      language: languageOf(question) ?? currentLanguage(),
      createdAt,
    };
    runInAction(() => this.unfinished.set(reading.id, reading));
    return reading;
  }

  async send({ systems, synthesis, createdAt, ...asked }: MultiReading): Promise<void> {
    const { records, stream, sync } = this.account;
    requireConnection(this.account);
    await sync.flush();
    const request: ReadingRequest = { ...asked, charts: await this.chartsOn(systems) };
    await stream('/readings', request, {
      schema: readingEventSchema,
      onEvent: action(({ type, reading }: ReadingEvent) => {
        if (type === 'progress') return void this.unfinished.set(reading.id, reading);
        records.readings.accept(reading);
        this.unfinished.delete(reading.id);
      }),
    });
  }

  /** What the guide is sent for a follow-up. Null once the reading is gone. */
  async attachmentFor(id: string): Promise<ReadingAttachment | null> {
    await this.account.records.readings.load();
    const reading = this.get(id);
    if (!reading) return null;
    const charts = await this.chartsOn(reading.systems.filter(({ status }) => status === 'done'));
    return { kind: 'reading', askedOn: reading.askedOn, charts };
  }

  private async castOne(
    system: ReadingSystem,
    { question, person, place }: ReadingOrder,
  ): Promise<Chart | null> {
    const charts = chartsOf(this.account);
    if (system === 'ziwei' && person.birthTime === null) return null;
    if (isNatalSystem(system)) return charts.saveNatal(system, person, question);
    const source = system === 'liuyao' ? drawStalks() : ({ method: 'time' } as const);
    return charts.saveCast({ system, question, place, source, gender: person.gender });
  }

  private async chartsOn(cards: readonly SystemCard[]): Promise<SentChart[]> {
    const ids = cards.flatMap(({ chartId }) => chartId ?? []);
    const charts = await Promise.all(ids.map((id) => chartsOf(this.account).read(id)));
    return charts.flatMap((chart) =>
      chart ? { chartId: chart.id, chart: chartFactsSchema.parse(chart) } : [],
    );
  }

  private async beginConversation(question: string, createdAt: string): Promise<string> {
    const [id, title] = [newId(), titleInOwnWords(question)];
    await this.account.records.conversations.save({
      id,
      title,
      mode: 'multi',
      createdAt,
      updatedAt: createdAt,
    });
    return id;
  }
}

export const multiReadingsOf = perAccount((account) => new MultiReadingStore(account));
