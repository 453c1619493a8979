import { factsOf } from '@astrology/contract/chat';
import {
  compatibilitySchema,
  type Compatibility,
  type CompatibilityRequest,
} from '@astrology/contract/compatibility';
import type { Person } from '@astrology/contract/person';
import { latestFirst, localToday } from '../../helpers/dates';
import { currentLanguage } from '../../helpers/i18n';
import { newId } from '../../helpers/newId';
import { perAccount, postSynced, type Account } from '../account';

export class CompatibilityStore {
  constructor(private readonly account: Account) {}

  get saved(): Compatibility[] {
    return latestFirst(this.account.records.compatibility.list);
  }

  /** A pair has one result, which a new comparison replaces. */
  async compare(a: Person, b: Person): Promise<Compatibility> {
    const earlier = this.saved.find(({ personAId, personBId }) =>
      [personAId, personBId].every((id) => id === a.id || id === b.id),
    );
    const request: CompatibilityRequest = {
      id: earlier?.id ?? newId(),
      today: localToday(),
      language: currentLanguage(),
      people: [factsOf(a), factsOf(b)],
    };
    const result = compatibilitySchema.parse(await postSynced(this.account, '/compatibility', request));
    this.account.records.compatibility.accept(result);
    return result;
  }

  remove(id: string): Promise<void> {
    return this.account.records.compatibility.remove(id);
  }
}

export const compatibilityOf = perAccount((account) => new CompatibilityStore(account));
