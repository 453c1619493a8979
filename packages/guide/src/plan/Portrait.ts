import type { PersonFacts } from '@astrology/contract/bazi';
import type { ElementBalance } from '@astrology/contract/reply';
import { analyseChart, isStrong, type ChartAnalysis, type PlacedSign } from '@astrology/engine/analysis';
import type { Gender } from '@astrology/engine/bazi';
import { ADULT_AGE, ageOn, type CivilDate } from '@astrology/engine/civil';
import { ELEMENTS, HIDDEN_STEMS, branchOf, cyclic, indexOfPillar, roleOfGod } from '@astrology/engine/ganzhi';
import {
  stemOf,
  tabulate,
  tenGodOf,
  type ElementRole,
  type Stem,
  type TenGod,
} from '@astrology/engine/ganzhi';
import { GODS } from '../content/gods';
import type { GodVoice } from '../content/gods/voice';
import type { Line } from '../content/line';
import { CHIPS } from '../content/reasons';
import { REMEDIES } from '../content/remedies';
import type { RemedyVoice } from '../content/remedies/voice';
import { DAY_MASTERS } from '../content/stems';
import type { StemVoice } from '../content/stems/voice';
import { ELEMENT_NAMES } from '../terms';
import { godLabel, seatName, signLabel } from './names';
import type { Phrase, Slots, Subject } from './phrase';

/** The parts of a chart that a ten god is read from. */
export const SOURCES = ['lead', 'second', 'inner', 'outer', 'work'] as const;
export type Source = (typeof SOURCES)[number];

export interface Influence {
  source: Source;
  god: TenGod;
  role: ElementRole;
  seat: PlacedSign;
  voice: GodVoice;
}

const TEENAGE = 14;

function influencesIn({
  dayMaster,
  pillars,
  leadingGods,
  structure,
}: ChartAnalysis): Record<Source, Influence> {
  const influence = (source: Source, stem: Stem, seat: PlacedSign): Influence => {
    const god = tenGodOf(dayMaster, stem);
    return { source, god, role: roleOfGod(god), seat, voice: GODS[god] };
  };
  const ranked = (source: Source, rank: number): Influence => {
    const { stem, signs } = cyclic(leadingGods, rank);
    return influence(source, stem, signs.find(({ place }) => place === 'month') ?? cyclic(signs, 0));
  };
  const [face, hearth] = [stemOf(pillars.month), branchOf(pillars.day)];
  const frame = branchOf(pillars[structure.place] ?? pillars.month);
  return {
    lead: ranked('lead', 0),
    second: ranked('second', 1),
    inner: influence('inner', HIDDEN_STEMS[hearth][0], { place: 'day', sign: hearth }),
    outer: influence('outer', face, { place: 'month', sign: face }),
    work: influence('work', structure.stem, { place: structure.place, sign: frame }),
  };
}

/** One person's analysed chart, joined to the content that speaks for it. */
export class Portrait implements Subject {
  readonly id: string;
  readonly name: string;
  readonly gender: Gender;
  readonly isReader: boolean;
  readonly isMinor: boolean;
  /** A child is described to the adult who asks. */
  readonly isChild: boolean;
  readonly analysis: ChartAnalysis;
  readonly gods: Record<Source, Influence>;
  readonly vigour: 'strong' | 'weak';
  readonly stem: StemVoice;
  readonly remedy: RemedyVoice;

  constructor(
    readonly facts: PersonFacts,
    readonly today: CivilDate,
  ) {
    const age = ageOn(facts.birthDate, today);
    this.id = facts.id;
    this.name = facts.name;
    this.gender = facts.chart.gender;
    this.isReader = facts.relationship === 'self';
    this.isMinor = age < ADULT_AGE;
    this.isChild = age < TEENAGE && !this.isReader;
    this.analysis = analyseChart(facts.chart);
    this.gods = influencesIn(this.analysis);
    this.vigour = isStrong(this.analysis) ? 'strong' : 'weak';
    this.stem = DAY_MASTERS[this.analysis.dayMaster];
    this.remedy = REMEDIES[this.analysis.useful.role];
  }

  get balance(): ElementBalance {
    const { balance, useful } = this.analysis;
    const shares = tabulate(ELEMENTS, (element) => balance[element] / 100);
    return { personId: this.id, shares, useful: useful.element };
  }

  say(line: Line, slots: Slots = {}, evidence?: Phrase['evidence']): Phrase {
    const own: Slots = {
      dayMaster: signLabel(this.analysis.dayMaster),
      image: this.stem.image,
      useful: ELEMENT_NAMES[this.analysis.useful.element],
      need: this.remedy.need,
      plain: this.gods.lead.voice.plain,
      gist: this.gods.lead.voice.gist,
    };
    return { line, about: this, slots: { ...own, ...slots }, evidence };
  }

  sayEach(lines: readonly Line[], slots: Slots = {}): Phrase[] {
    return lines.map((line) => this.say(line, slots));
  }

  /** A line about one god, with its seat as the evidence. */
  sayOf({ god, seat, voice }: Influence, line: Line, slots: Slots = {}): Phrase {
    const named = { god: godLabel(god), seat: seatName(seat), gist: voice.gist, plain: voice.plain };
    return this.say(line, { ...named, ...slots }, this.say(CHIPS.god, named));
  }

  /** The chart's other gods, each once, the weightiest first. */
  besides(main: Influence): Influence[] {
    const all = [main, ...SOURCES.map((source) => this.gods[source])];
    return all.filter((each, index) => index > 0 && all.findIndex(({ god }) => god === each.god) === index);
  }

  /** Starts a list of equals at a place set by the chart, so that two people seldom hear the same one first. */
  ownOrder<Item>(items: readonly Item[]): Item[] {
    const { day, year } = this.analysis.pillars;
    return items.map((_, index) => cyclic(items, index + indexOfPillar(day) + (indexOfPillar(year) >> 1)));
  }
}
