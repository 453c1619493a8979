import type { Facet, Referral } from '@astrology/contract/turn';
import { cyclic } from '@astrology/engine/ganzhi';
import { DECLINES, NOT_UNDERSTOOD, SMALL_TALK, TALK } from '../../content/talk';
import type { Asked, Outline } from '../outline';
import { phrase, verbatim, type Phrase } from '../phrase';

const plainly = (
  kind: Outline['kind'],
  stance: string,
  [verdict, ...readings]: [Outline['verdict'], ...Phrase[]],
): Outline => ({
  kind,
  stance,
  verdict,
  readings,
  followUps: [],
});

function recollection({ memory, history }: Asked): [Phrase, ...Phrase[]] {
  const [last, earlier] = memory;
  const here = history.flatMap(({ practice }) => practice ?? []).at(-1);
  const takeAway = here ? [phrase(TALK.takeAway, { practice: verbatim(here) })] : [];
  if (!last) return [takeAway[0] ?? phrase(TALK.nothingKept)];
  const practice = memory.find((each) => each.practice)?.practice;
  return [
    phrase(TALK.lastTime, { question: verbatim(last.question) }),
    ...(earlier ? [phrase(TALK.earlier, { question: verbatim(earlier.question) })] : []),
    ...(practice
      ? [phrase(TALK.lastPractice, { practice: verbatim(practice) }), phrase(TALK.howDidItGo)]
      : takeAway),
  ];
}

function sequelTo(facet: Facet<'smalltalk'>, { reader }: Asked): Phrase[] {
  if (facet === 'greeting' || facet === 'identity') return [phrase(TALK.offer)];
  if (facet === 'abilities') return [phrase(TALK.abilities)];
  if (facet !== 'doubt') return [];
  const claim = reader?.say(TALK.testable, { line: reader.gods.lead.voice.facets.stress });
  return [phrase(TALK.mirror), ...(claim ? [claim] : [])];
}

export function smallTalkOutline(facet: Facet<'smalltalk'>, asked: Asked): Outline {
  if (facet === 'recall') return plainly('talk', facet, recollection(asked));
  const ways = SMALL_TALK[facet].map((line) => phrase(line));
  return { ...plainly('talk', facet, [cyclic(ways, 0), ...sequelTo(facet, asked)]), rewordings: ways };
}

export function unplacedOutline(): Outline {
  const ways = NOT_UNDERSTOOD.map(([admission]) => phrase(admission));
  const questions = NOT_UNDERSTOOD.map(([, question]) => phrase(question));
  // A crisis in words that we do not know ends up here.
  const said = plainly('unplaced', 'unknown', [cyclic(ways, 0), phrase(TALK.helpIsNear)]);
  return { ...said, rewordings: ways, questions };
}

/** Answers a fear first, and only then reads the chart. */
export const reassuring = (
  fear: 'fate' | 'worry',
  { verdict, readings = [], ...rest }: Outline,
): Outline => ({
  ...rest,
  verdict: phrase(TALK[fear]),
  readings: [verdict, ...readings],
});

export const noChartOutline = (): Outline => plainly('talk', 'noChart', [phrase(TALK.noChart)]);

export const declineOutline = (referral: Referral): Outline => ({
  ...plainly('referral', referral, [phrase(DECLINES[referral])]),
  followUps: ['stress', 'cultivate', 'strengths'],
});
