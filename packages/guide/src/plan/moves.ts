import type { Move } from '@astrology/contract/turn';
import { cyclic } from '@astrology/engine/ganzhi';
import { CLASSICS } from '../content/classics';
import type { ClassicIdea } from '../content/classics/idea';
import { GROWTH } from '../content/growth';
import type { Line } from '../content/line';
import { CONCESSIONS, EXHAUSTED, MOVE_LINES } from '../content/moves';
import { REASONS } from '../content/reasons';
import { Narrator } from './grammar';
import { onlyIf, type Asked, type Outline } from './outline';
import { phrase, type Phrase } from './phrase';
import type { Unsaid } from './Unsaid';

/** The part of an outline that one reply gives. */
export interface Selection {
  opening: Phrase;
  items?: Phrase[];
  readings?: Phrase[];
  reasons?: Phrase[];
  caveats?: Phrase[];
  /** The practice, then its pacing. */
  advice?: Phrase[];
  classic?: { spoken: Phrase; idea: ClassicIdea };
  questions?: Phrase[];
}

type Selector = (outline: Outline, unsaid: Unsaid, asked: Asked) => Selection;

/** In English words. Another sentence is added only below this, which keeps a reply to about 200. */
const ROOM = 160;

function lengthOf({ opening, classic, ...lists }: Selection): number {
  const all = [opening, ...(classic ? [classic.spoken] : []), ...Object.values(lists).flat()];
  return all.reduce((sum, each) => sum + new Narrator().fragment(each).en.split(' ').length, 0);
}

const oneOf = (lines: readonly Line[], unsaid: Unsaid): Phrase =>
  unsaid.take(lines.map((line) => phrase(line)))[0] ?? unsaid.open(phrase(cyclic(lines, 0)));

const ledBy = (leadIn: Line, spoken: Phrase): Phrase => ({
  ...spoken,
  line: leadIn,
  slots: { line: spoken },
});

function adviceFrom({ practices, pacing }: Outline, unsaid: Unsaid): Phrase[] {
  const practice = unsaid.take(practices);
  return practice.length > 0 ? [...practice, ...unsaid.take(pacing)] : [];
}

function classicFrom({ classics = [] }: Outline, unsaid: Unsaid): Selection['classic'] {
  return classics
    .map((key) => {
      const idea = CLASSICS[key];
      return { idea, spoken: phrase(GROWTH.classic, { source: idea.source, idea: idea.idea }) };
    })
    .find(({ spoken }) => unsaid.take([spoken]).length > 0);
}

/** Adds readings and reasons by turns while there is room. */
function filledOut(selection: Selection, outline: Outline, unsaid: Unsaid): Selection {
  const filled = { ...selection };
  for (const part of ['readings', 'readings', 'reasons'] as const) {
    if (lengthOf(filled) < ROOM) filled[part] = [...(filled[part] ?? []), ...unsaid.take(outline[part])];
  }
  return filled;
}

const answerWith = (opening: Phrase, outline: Outline, unsaid: Unsaid): Selection =>
  filledOut(
    {
      opening,
      items: unsaid.take(outline.items, Infinity),
      readings: unsaid.take(outline.readings),
      reasons: unsaid.take(outline.reasons),
      caveats: unsaid.take(outline.caveats),
      advice: adviceFrom(outline, unsaid),
      classic: classicFrom(outline, unsaid),
      questions: unsaid.take(outline.questions),
    },
    outline,
    unsaid,
  );

const answer: Selector = (outline, unsaid) =>
  answerWith(unsaid.take(outline.rewordings)[0] ?? unsaid.open(outline.verdict), outline, unsaid);

const elaborate: Selector = (outline, unsaid) => {
  const [opening] = unsaid.take([
    ...(outline.readings ?? []),
    ...(outline.examples ?? []),
    ...(outline.reasons ?? []),
  ]);
  return opening ? answerWith(opening, outline, unsaid) : { opening: oneOf(EXHAUSTED, unsaid) };
};

const why: Selector = (outline, unsaid, asked) => {
  const main = [outline.reasons?.[0] ?? []].flat();
  if (!main[0]) return elaborate(outline, unsaid, asked);
  const [first, ...reasons] = unsaid.take(outline.reasons, 4);
  const leadIn = first && main.includes(first) ? MOVE_LINES.because : MOVE_LINES.further;
  const opening = first ? ledBy(leadIn, first) : unsaid.open(main[0]);
  return { opening, reasons, caveats: unsaid.take(outline.caveats, 2) };
};

const simplify: Selector = ({ plain = [], verdict }, unsaid) => {
  const [first, ...readings] = unsaid.take(plain, 3);
  return { opening: first ? ledBy(MOVE_LINES.simply, first) : unsaid.open(plain[0] ?? verdict), readings };
};

const example: Selector = (outline, unsaid, asked) => {
  const [opening, another] = unsaid.take(outline.examples, 2);
  if (!opening) return elaborate(outline, unsaid, asked);
  return {
    opening,
    readings: another && [ledBy(MOVE_LINES.another, another)],
    caveats: unsaid.take(onlyIf(asked.turn.topic !== 'growth', phrase(MOVE_LINES.invented))),
    questions: unsaid.take(outline.questions),
  };
};

/** The chart is not bent to fit. The guide concedes, offers the runner-up, and asks after the birth time. */
const disagree: Selector = (outline, unsaid, { turn, subjects }) => {
  const isAboutAdvice = turn.topic === 'growth';
  const timed = subjects.filter(({ analysis }) => analysis.pillars.hour && !isAboutAdvice);
  const questions = isAboutAdvice ? [MOVE_LINES.whatStops] : [MOVE_LINES.whatDiffers, MOVE_LINES.whatHappens];
  return {
    opening: oneOf([...onlyIf(isAboutAdvice, MOVE_LINES.tooBig), ...CONCESSIONS], unsaid),
    readings: unsaid.take(outline.doubts),
    caveats: unsaid.take(
      [...timed.map((person) => person.say(REASONS.checkHour)), ...(outline.caveats ?? [])],
      2,
    ),
    questions: unsaid.take(questions.map((line) => phrase(line))),
  };
};

const SELECTORS: Record<Move, Selector> = { why, elaborate, simplify, example, disagree, compare: answer };

/** A move applies to an answer already given: "why am I so stubborn?" wants the answer itself first. */
export const select: Selector = (outline, unsaid, asked) => {
  const { move, followsUp } = asked.turn;
  return (move && followsUp && !outline.kind ? SELECTORS[move] : answer)(outline, unsaid, asked);
};
