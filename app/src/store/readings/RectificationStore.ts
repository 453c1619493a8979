import type { Person } from '@astrology/contract/person';
import { rectificationSchema } from '@astrology/contract/rectification';
import type { LifeEvent, Rectification, RectificationRequest } from '@astrology/contract/rectification';
import { chartsOfHours, type DatedEvent } from '@astrology/engine/rectification';
import { latestFirst, localToday } from '../../helpers/dates';
import { newId } from '../../helpers/newId';
import { loadZiwei } from '../../services/charts/loadZiwei';
import { perAccount, postSynced, type Account } from '../account';

/** Life events, and the birth hours estimated from them. */
export class RectificationStore {
  constructor(private readonly account: Account) {}

  eventsOf(person: Person): LifeEvent[] {
    return this.account.records.lifeEvents.list
      .filter(({ personId }) => personId === person.id)
      .sort((a, b) => a.year - b.year);
  }

  addEvent(person: Person, event: DatedEvent): Promise<void> {
    return this.account.records.lifeEvents.save({ ...event, id: newId(), personId: person.id });
  }

  removeEvent(id: string): Promise<void> {
    return this.account.records.lifeEvents.remove(id);
  }

  resultFor({ id, birthDate }: Person): Rectification | undefined {
    return latestFirst(this.account.records.rectifications.list).find(
      (result) => result.personId === id && result.birthDate === birthDate,
    );
  }

  async rank(person: Person): Promise<void> {
    const request: RectificationRequest = {
      id: this.resultFor(person)?.id ?? newId(),
      personId: person.id,
      birthDate: person.birthDate,
      today: localToday(),
      events: this.eventsOf(person).map(({ year, type }) => ({ year, type })),
      hours: chartsOfHours(person, await loadZiwei()),
    };
    const result = rectificationSchema.parse(await postSynced(this.account, '/rectifications', request));
    this.account.records.rectifications.accept(result);
  }

  /** Null undoes an estimate. */
  apply(person: Person, birthTime: string | null): Promise<void> {
    const timeSource = birthTime ? 'rectified' : 'unknown';
    return this.account.records.people.save(
      { ...person, birthTime, timeSource, updatedAt: new Date().toISOString() },
      person,
    );
  }
}

export const rectificationsOf = perAccount((account) => new RectificationStore(account));
