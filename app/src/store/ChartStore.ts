import {
  CHART_TITLE_LENGTH,
  type Chart,
  type ChartFacts,
  type NatalSystem,
  type Note,
} from '@astrology/contract/chart';
import type { Person } from '@astrology/contract/person';
import type { Listed } from '@astrology/contract/records';
import { birthMoment, castBazi } from '@astrology/engine/bazi';
import { solarMomentAt, type Locality, type SolarMoment } from '@astrology/engine/time';
import { castQuestion, solarStampOf, type CastRequest } from '@astrology/guide/systems';
import { computed, makeObservable } from 'mobx';
import { latestFirst } from '../helpers/dates';
import { newId } from '../helpers/newId';
import { loadZiwei } from '../services/charts/loadZiwei';
import { perAccount } from './account';
import type { AccountRecords } from './accountData';

async function castBirth(system: NatalSystem, person: Person, question: string | null): Promise<ChartFacts> {
  if (system === 'bazi') return { system, question, payload: castBazi(person) };
  if (person.birthTime === null) throw new RangeError('Zi Wei needs the birth hour');
  const castZiwei = await loadZiwei();
  return { system, question, payload: castZiwei(birthMoment(person).solar, person.gender) };
}

/** Saved charts and their notes. A chart is a snapshot: editing its person later leaves it as it was. */
export class ChartStore {
  constructor(private readonly records: Pick<AccountRecords, 'charts' | 'notes'>) {
    makeObservable(this, { latestFirst: computed });
  }

  get isLoaded(): boolean {
    return this.records.charts.isLoaded;
  }

  get latestFirst(): Listed<'charts'>[] {
    return [...this.records.charts.list].sort((a, b) => (a.castAt < b.castAt ? 1 : -1));
  }

  ofPerson(personId: string): Listed<'charts'>[] {
    return this.latestFirst.filter((chart) => chart.personId === personId);
  }

  has(id: string): boolean {
    return this.records.charts.get(id) !== undefined;
  }

  read(id: string): Promise<Chart | undefined> {
    return this.records.charts.read(id);
  }

  async saveNatal(system: NatalSystem, person: Person, question: string | null = null): Promise<Chart> {
    return this.save(await castBirth(system, person, question), birthMoment(person), {
      title: person.name,
      personId: person.id,
    });
  }

  saveCast({ place, ...request }: Omit<CastRequest, 'moment'> & { place: Locality }): Promise<Chart> {
    const moment = solarMomentAt(Date.now(), place);
    // The cut must not leave half of an emoji.
    const title = request.question
      .replace(/\s+/g, ' ')
      .slice(0, CHART_TITLE_LENGTH)
      .replace(/[\ud800-\udbff]$/, '');
    return this.save(castQuestion({ ...request, moment }), moment, { title, personId: null });
  }

  remove(id: string): Promise<void> {
    return this.records.charts.remove(id);
  }

  /** Latest first, or null while they are being read. */
  notesOn(chartId: string): Note[] | null {
    const { isLoaded, list } = this.records.notes;
    if (!isLoaded) return null;
    return latestFirst(list.filter((note) => note.chartId === chartId));
  }

  saveNote(chartId: string, body: string, editedFrom?: Note): Promise<void> {
    const now = new Date().toISOString();
    return this.records.notes.save(
      { id: newId(), chartId, createdAt: now, ...editedFrom, body, updatedAt: now },
      editedFrom,
    );
  }

  removeNote(id: string): Promise<void> {
    return this.records.notes.remove(id);
  }

  private async save(
    facts: ChartFacts,
    moment: SolarMoment,
    label: Pick<Chart, 'title' | 'personId'>,
  ): Promise<Chart> {
    const chart: Chart = {
      id: newId(),
      castAt: new Date().toISOString(),
      ...label,
      ...solarStampOf(moment),
      ...facts,
    };
    await this.records.charts.save(chart);
    return chart;
  }
}

export const chartsOf = perAccount(({ records }) => new ChartStore(records));
