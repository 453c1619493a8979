import type { Person } from '@astrology/contract/person';
import { computed, makeObservable } from 'mobx';
import { perAccount } from './account';
import type { AccountRecords } from './accountData';

/** The user and the people close to them. */
export class ArchiveStore {
  constructor(private readonly records: AccountRecords['people']) {
    // Kept alive, since the mention resolver caches its index by this array's identity.
    makeObservable(this, { people: computed({ keepAlive: true }), self: computed });
  }

  /** The user first, then everyone else from oldest to youngest. */
  get people(): readonly Person[] {
    return [...this.records.list].sort(
      (a, b) => Number(b.isSelf) - Number(a.isSelf) || (a.birthDate < b.birthDate ? -1 : 1),
    );
  }

  get self(): Person | undefined {
    return this.people.find(({ isSelf }) => isSelf);
  }

  get(id: string | null | undefined): Person | undefined {
    return id ? this.records.get(id) : undefined;
  }

  save(person: Person, editedFrom?: Person): Promise<void> {
    return this.records.save(person, editedFrom);
  }

  remove(id: string): Promise<void> {
    return this.records.remove(id);
  }
}

export const archiveOf = perAccount(({ records }) => new ArchiveStore(records.people));
