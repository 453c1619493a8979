import type { TimelineSpan } from '@astrology/contract/reply';
import { judgePeriod, stanceOf } from '@astrology/engine/analysis';
import type { PeriodFactor, PeriodJudgement, PeriodVerdict } from '@astrology/engine/analysis';
import { luckCycleOn } from '@astrology/engine/bazi';
import { ADULT_AGE, ageOn, dateOfEpochDay, epochDayOf, type CivilDate } from '@astrology/engine/civil';
import { branchOf, cyclic, elementOf, roleOfGod, stemOf } from '@astrology/engine/ganzhi';
import type { Element, ElementRole, TenGod } from '@astrology/engine/ganzhi';
import { GODS } from '../../../content/gods';
import type { GodVoice } from '../../../content/gods/voice';
import type { Line } from '../../../content/line';
import { CHIPS } from '../../../content/reasons';
import { FACTORS, PILLAR_REASONS, SPHERES, WORTHS } from '../../../content/timing/factors';
import { CHILD_THEMES, PERIOD_NAMES, TONES, UNITS } from '../../../content/timing/periods';
import { ELEMENT_NAMES, dateName, pillarName, rangeName } from '../../../terms';
import { godLabel, labelled, seatName, signLabel } from '../../names';
import type { Phrase, Slots } from '../../phrase';
import type { Portrait } from '../../Portrait';

export type Span = Pick<TimelineSpan, 'unit' | 'pillar' | 'from' | 'to'>;

const WORTH_OF = {
  useful: WORTHS.helps,
  favourable: WORTHS.helps,
  idle: WORTHS.idle,
  unfavourable: WORTHS.harms,
};

/** A decade, year, month or day, judged against one person's chart. */
export class Stretch {
  readonly judgement: PeriodJudgement;
  readonly tone: PeriodVerdict;
  readonly middle: CivilDate;
  /** 岁运: a year and a day are led by their stem, a decade and a month by their branch. */
  readonly god: TenGod;
  readonly role: ElementRole;
  readonly voice: GodVoice;

  constructor(
    readonly person: Portrait,
    readonly span: Span,
    readonly name: Slots[string],
  ) {
    const { unit, pillar, from, to } = span;
    this.middle = dateOfEpochDay(Math.floor((epochDayOf(from) + epochDayOf(to)) / 2));
    const decade = unit === 'year' ? luckCycleOn(person.facts.chart.luck, this.middle)?.pillar : null;
    this.judgement = judgePeriod(person.analysis, pillar, unit, decade);
    this.tone = this.judgement.verdict;
    this.god = unit === 'year' || unit === 'day' ? this.judgement.stemGod : this.judgement.branchGod;
    this.role = roleOfGod(this.god);
    this.voice = GODS[this.god];
  }

  get isPast(): boolean {
    return this.span.to < this.person.today;
  }

  /** Whether the person is under age during it, which may be long before or after today. */
  get isInChildhood(): boolean {
    return ageOn(this.person.facts.birthDate, this.middle) < ADULT_AGE;
  }

  /** What the pillar brings, then what it stirs in the chart, the weightiest first. */
  get reasons(): Phrase[] {
    const [stem, branch] = [elementOf(stemOf(this.span.pillar)), elementOf(branchOf(this.span.pillar))];
    const worthOf = (element: Element): Line => WORTH_OF[stanceOf(this.person.analysis.useful, element)];
    const mixture = worthOf(stem) === worthOf(branch) ? 'agreed' : 'split';
    const own = this.say(PILLAR_REASONS[stem === branch ? 'single' : mixture], {
      stem: ELEMENT_NAMES[stem],
      branch: ELEMENT_NAMES[branch],
      stemWorth: worthOf(stem),
      branchWorth: worthOf(branch),
    });
    const contacts = this.judgement.factors.flatMap((factor) => this.contact(factor));
    return [{ ...own, evidence: this.say(CHIPS.period) }, ...contacts];
  }

  themeOf(god: TenGod): Line {
    if (this.isInChildhood) return CHILD_THEMES[roleOfGod(god)];
    return GODS[god].period[this.tone === 'testing' ? 'trial' : 'theme'];
  }

  say(line: Line, slots: Slots = {}): Phrase {
    const { person, span } = this;
    return person.say(line, {
      period: this.name,
      theme: this.themeOf(this.god),
      tone: TONES[this.tone],
      god: godLabel(this.god),
      pillar: labelled(pillarName(span.pillar)),
      unit: UNITS[span.unit],
      when: span.unit === 'year' ? this.name : PERIOD_NAMES.same,
      from: dateName(span.from, person.today),
      range: rangeName(span, person.today),
      ...slots,
    });
  }

  private contact({ kind, signs, against, element, points }: PeriodFactor): Phrase[] {
    if (kind === 'stem' || kind === 'branch' || points === 0) return [];
    const met: Slots = against
      ? { met: seatName({ place: against, sign: cyclic(signs, 1) }), sphere: SPHERES[against] }
      : {};
    return [
      this.say(FACTORS[kind], { own: signLabel(cyclic(signs, 0)), element: ELEMENT_NAMES[element], ...met }),
    ];
  }
}
