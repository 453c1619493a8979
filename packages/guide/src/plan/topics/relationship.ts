import type { Facet } from '@astrology/contract/turn';
import { branchMeeting, compareCharts, overallFit, stemMeeting } from '@astrology/engine/compatibility';
import type { DimensionScore } from '@astrology/engine/compatibility';
import { branchOf, cyclic } from '@astrology/engine/ganzhi';
import { BONDS, BOND_QUESTIONS, FITS, SEAT_MEETINGS } from '../../content/bonds';
import { FACET_VOICES } from '../../content/facets';
import type { Line } from '../../content/line';
import { TEMPERAMENT } from '../../content/temperament';
import { TROUBLE_VOICES } from '../../content/troubles';
import { ELEMENT_NAMES, signName } from '../../terms';
import { chartCaveats, godReason, remedyReasons } from '../grounds';
import { labelled, seatName, signLabel, together } from '../names';
import { onlyIf, type Asked, type Outline } from '../outline';
import { phrase, type Phrase } from '../phrase';
import type { Portrait } from '../Portrait';
import { byTurns, contrastOf, elementsMeeting } from './comparison';
import { advise, temperamentOutline } from './temperament';

type PairFacet = Exclude<Facet<'relationship'>, 'idealPartner'>;

const quarrelOf = ({ isChild, gods }: Portrait): Line =>
  isChild ? gods.lead.voice.child.struggle : gods.lead.voice.bond.quarrel;
const approachOf = ({ isChild, gods }: Portrait): Line =>
  isChild ? gods.lead.voice.child.support : gods.lead.voice.bond.approach;
const strainOf = ({ isChild, gods }: Portrait): Line =>
  isChild ? gods.lead.voice.child.struggle : gods.lead.voice.facets.stress;

function bondReasons(a: Portrait, b: Portrait, dimensions: DimensionScore[]): Phrase[] {
  const seats = [branchOf(a.analysis.pillars.day), branchOf(b.analysis.pillars.day)] as const;
  const seatLine = SEAT_MEETINGS[branchMeeting(...seats)];
  const seatSlots = { first: labelled(signName(seats[0])), second: labelled(signName(seats[1])) };
  const seatReason = b.say(
    seatLine ?? BONDS.quietSeats,
    seatSlots,
    seatName({ place: 'day', sign: seats[1] }),
  );
  const stems = stemMeeting(a.analysis.dayMaster, b.analysis.dayMaster);
  const stemSlots = { first: signLabel(a.analysis.dayMaster), second: signLabel(b.analysis.dayMaster) };
  const gifts = dimensions
    .flatMap(({ factors }) => factors)
    .flatMap(({ kind, subject }) => {
      if (kind !== 'supplies' && kind !== 'burdens') return [];
      const [from, to] = subject.from === 0 ? [a, b] : [b, a];
      return from.say(BONDS[kind], { element: ELEMENT_NAMES[subject.element], other: to.say(BONDS.whom) });
    });
  return [
    ...onlyIf(seatLine, seatReason),
    ...onlyIf(stems === 'pair', phrase(BONDS.stemPair, stemSlots)),
    ...onlyIf(stems === 'clash', phrase(BONDS.stemClash, stemSlots)),
    elementsMeeting(a, b),
    ...gifts,
    seatReason,
  ];
}

/** The answer and its readings. `b` is the one to be understood, and `a` the one who would adapt. */
function pairAnswer(
  a: Portrait,
  b: Portrait,
  facet: PairFacet,
  fitLine: Line,
  { turn }: Asked,
): [Phrase, ...Phrase[]] {
  const contrast = contrastOf(a, b);
  const slots = { both: together([a, b]), contrast: contrast ?? a.say(BONDS.bothAre) };
  const quarrels = [b.say(quarrelOf(b)), a.say(BONDS.ownPart, { line: quarrelOf(a) })];
  const needs = [b, a].flatMap((each) => onlyIf(!each.isMinor, each.say(each.gods.inner.voice.bond.needs)));
  const approach = b.say(approachOf(b));
  const trouble = turn.trouble && !b.isChild ? TROUBLE_VOICES[turn.trouble].answers[b.gods.lead.role] : null;
  switch (facet) {
    case 'match':
      return [a.say(fitLine, slots), ...needs, approach, ...quarrels];
    case 'friction':
      return [a.say(contrast ? BONDS.friction : BONDS.frictionAlike, slots), ...quarrels, approach];
    case 'getAlong':
      return [b.say(BONDS.getAlong, { line: approachOf(b) }), ...quarrels];
    case 'support':
      return [
        b.say(BONDS.support, { line: strainOf(b) }),
        ...b.sayEach(trouble ? [trouble] : []),
        ...b.sayEach(b.isChild ? [approachOf(b), b.stem.child] : [b.stem.weathering, b.remedy.meaning]),
        approach,
      ];
  }
}

export function pairOutline(a: Portrait, b: Portrait, facet: PairFacet, asked: Asked): Outline {
  const dimensions = compareCharts(a.facts.chart, b.facts.chart, asked.today);
  const { fit } = overallFit(dimensions);
  const both = together([a, b]);
  const [verdict, ...readings] = pairAnswer(a, b, facet, FITS[fit].verdict, asked);
  const voices = [b.gods.lead, ...b.besides(b.gods.lead)].map(({ voice }) => voice);
  const natures = [b, a].map((person) => temperamentOutline(person, 'inner'));
  const ownReasons = [b, a].map((person) => godReason(person, person.gods.lead, FACET_VOICES.core.matter));
  const shared = bondReasons(a, b, dimensions);
  return {
    stance: fit,
    verdict,
    items: asked.subjects.slice(2).map((person) => person.say(approachOf(person))),
    readings: [...readings, ...natures.map((nature) => nature.verdict)],
    reasons: facet === 'support' ? [cyclic(ownReasons, 0), ...remedyReasons(b)] : [...shared, ...ownReasons],
    caveats: [...onlyIf(facet === 'match', phrase(BONDS.notFate)), ...chartCaveats(b)],
    plain: [phrase(FITS[fit].plain, { both }), ...[b, a].map((person) => person.say(TEMPERAMENT.plain))],
    examples: byTurns([
      natures[0]?.examples,
      voices.map(({ bond }) => b.say(BONDS.example, { line: bond.opener })),
    ]),
    doubts: byTurns(natures.map(({ doubts }) => doubts)),
    practices: voices.map(({ child, bond }) =>
      b.isChild ? b.say(child.practice) : b.say(BONDS.opener, { line: bond.opener }),
    ),
    questions: b.ownOrder(BOND_QUESTIONS).map((line) => phrase(line, { both })),
    balances: facet === 'match' ? [a.balance, b.balance] : undefined,
    followUps: ['getAlong', 'friction', 'stress', 'example', 'why'],
  };
}

/** A question on relationships with only one chart to read. */
export function loneBondOutline(person: Portrait, facet: Facet<'relationship'>): Outline {
  const general = temperamentOutline(person, facet === 'idealPartner' ? 'inLove' : 'inner');
  if (person.isMinor) return general;
  const { inner } = person.gods;
  const { bond, practice } = inner.voice;
  if (facet === 'idealPartner') {
    return {
      ...general,
      verdict: person.sayOf(inner, bond.needs),
      readings: [person.say(person.remedy.partner), ...(general.readings ?? [])],
      reasons: byTurns([general.reasons?.slice(0, 1), remedyReasons(person)]),
      followUps: ['inLove', 'why', 'example'],
    };
  }
  return {
    ...general,
    verdict: person.sayOf(inner, BONDS.ownQuarrel, { line: bond.quarrel }),
    readings: [...person.sayEach([bond.approach, bond.needs]), ...(general.readings ?? [])],
    caveats: [phrase(BONDS.addOther)],
    practices: [advise(person, practice)],
  };
}
