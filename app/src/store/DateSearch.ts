import { DATE_LIMITS, type DateQuery } from '@astrology/contract/dates';
import type { Person, Place } from '@astrology/contract/person';
import { almanacDay } from '@astrology/engine/almanac';
import { castBazi } from '@astrology/engine/bazi';
import { epochDayOf, type CivilDate } from '@astrology/engine/civil';
import {
  NO_FILTER,
  bestHours,
  byMerit,
  judgeDay,
  judgeRange,
  participantOf,
  rankDays,
} from '@astrology/engine/dates';
import type { BestHour, DayFilter, JudgedDay, Participant, Purpose, Taboo } from '@astrology/engine/dates';
import { makeAutoObservable } from 'mobx';
import type { ArchiveStore } from './ArchiveStore';

const toggled = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((each) => each !== item) : [...items, item];

/** One search for dates, with the filters and the shortlist that the user puts on it. */
export class DateSearch {
  readonly purpose: Purpose;
  filter: DayFilter;
  shortlist: CivilDate[];
  place: Place | null;

  constructor(
    private readonly opened: DateQuery,
    private readonly archive: Pick<ArchiveStore, 'get'>,
  ) {
    this.purpose = opened.purpose;
    this.filter = opened.filter ?? NO_FILTER;
    this.shortlist = opened.shortlist ?? [];
    this.place = opened.place ?? null;
    makeAutoObservable<this, 'opened' | 'archive'>(this, { opened: false, archive: false }, { deep: false });
  }

  get query(): DateQuery {
    return {
      ...this.opened,
      filter: this.filter,
      shortlist: this.shortlist,
      ...(this.place && { place: this.place }),
    };
  }

  get people(): Person[] {
    return [this.opened.personId, ...this.opened.otherPersonIds].flatMap((id) => this.archive.get(id) ?? []);
  }

  get participants(): Participant[] {
    return this.people.map((person) => participantOf(person.id, castBazi(person)));
  }

  get days(): JudgedDay[] {
    return judgeRange(this.opened, this.purpose, this.participants);
  }

  get ranked(): JudgedDay[] {
    return rankDays(this.days, this.filter);
  }

  /** What is saved, shared and exported: the shortlist, or else the head of the ranking. */
  get chosen(): JudgedDay[] {
    if (this.shortlist.length === 0) return this.ranked.slice(0, DATE_LIMITS.savedDays);
    return this.shortlist.map((date) => this.judge(date)).sort(byMerit);
  }

  get isShortlistFull(): boolean {
    return this.shortlist.length >= DATE_LIMITS.comparedDays;
  }

  /** Any date, in the range or not. */
  judge(date: CivilDate): JudgedDay {
    return judgeDay(almanacDay(epochDayOf(date)), this.purpose, this.participants);
  }

  hoursOf(day: JudgedDay): BestHour[] {
    return bestHours(day, this.purpose, this.participants, this.place);
  }

  setPlace(place: Place): void {
    this.place = place;
  }

  allowWeekdays(weekdays: number[] | null): void {
    this.filter = { ...this.filter, weekdays };
  }

  toggleTaboo(taboo: Taboo): void {
    this.filter = { ...this.filter, excludedTaboos: toggled(this.filter.excludedTaboos, taboo) };
  }

  toggleExcluded(date: CivilDate): void {
    this.filter = { ...this.filter, excludedDates: toggled(this.filter.excludedDates, date) };
    this.shortlist = this.shortlist.filter((each) => each !== date);
  }

  toggleShortlisted(date: CivilDate): void {
    this.shortlist = toggled(this.shortlist, date);
  }
}
