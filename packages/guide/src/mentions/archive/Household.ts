import type { KnownPerson } from '@astrology/contract/person';
import type { Couple } from '../kinship/compose';
import { pathsAgree, shapeOf, type Path } from '../kinship/path';
import type { NameBook } from '../reading/names';
import { nameBookOf } from './nameBook';
import { placesOf, titlesOf, type KinTitle } from './places';

export interface Member {
  person: KnownPerson;
  titles: readonly KinTitle[];
  places: readonly Path[];
}

export const byBirth = (a: Member, b: Member): number =>
  Number(a.person.birthDate > b.person.birthDate) - Number(a.person.birthDate < b.person.birthDate);

function file(index: Map<string, Member[]>, key: string, member: Member): void {
  const members = index.get(key) ?? [];
  if (members.at(-1) !== member) members.push(member);
  index.set(key, members);
}

const households = new WeakMap<readonly KnownPerson[], Household>();

/** The archive, indexed so that a message costs about the same however many people are saved. */
export class Household {
  readonly user: KnownPerson | undefined;
  readonly couple: Couple;
  readonly names: NameBook;
  private readonly byId = new Map<string, Member>();
  private readonly byShape = new Map<string, Member[]>();
  private readonly byTitle = new Map<string, Member[]>();

  /** Indexes once for each archive array, since the resolver runs on every keystroke. */
  static of(archive: readonly KnownPerson[]): Household {
    const household = households.get(archive) ?? new Household(archive);
    households.set(archive, household);
    return household;
  }

  private constructor(archive: readonly KnownPerson[]) {
    this.user = archive.find((person) => person.relationship === 'self');
    const members = archive
      .filter((person) => person.relationship !== 'self')
      .map((person) => {
        const titles = titlesOf(person, this.user);
        return { person, titles, places: placesOf(person, this.user, titles) };
      })
      .sort(byBirth);
    for (const member of members) {
      this.byId.set(member.person.id, member);
      for (const place of member.places) file(this.byShape, shapeOf(place), member);
      for (const { word } of member.titles) if (word) file(this.byTitle, word, member);
    }
    this.names = nameBookOf(members);
    this.couple = { user: this.user?.gender, mate: this.byShape.get('mate')?.[0]?.person.gender };
  }

  /** Ids that are no longer in the archive are passed over. */
  withIds(ids: readonly string[]): Member[] {
    return [...new Set(ids)].flatMap((id) => this.byId.get(id) ?? []);
  }

  /** Those to whom any of the paths may lead, eldest first. */
  at(paths: readonly Path[]): Member[] {
    const found = paths.map((path) =>
      (this.byShape.get(shapeOf(path)) ?? []).filter(({ places }) =>
        places.some((place) => pathsAgree(place, path)),
      ),
    );
    return found.length > 1 ? [...new Set(found.flat())].sort(byBirth) : (found[0] ?? []);
  }

  /** Those saved under this very kin word. */
  called(word: string): Member[] {
    return this.byTitle.get(word) ?? [];
  }
}
