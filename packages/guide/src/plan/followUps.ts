import type { ReplyDetails } from '@astrology/contract/reply';
import { yearOf } from '@astrology/engine/civil';
import { cyclic } from '@astrology/engine/ganzhi';
import { FOLLOW_UPS, type FollowUpKey } from '../content/followUps';
import { Narrator } from './grammar';
import { together } from './names';
import type { Asked } from './outline';
import type { Unsaid } from './Unsaid';

// prettier-ignore
const STANDBYS: readonly FollowUpKey[] = [
  'core', 'outlook', 'cultivate', 'strengths', 'decade', 'stress', 'lesson', 'nextYear', 'inner', 'classics',
];
const MOVES: readonly FollowUpKey[] = ['why', 'elaborate', 'example'];

/** The follow-up that this turn amounts to. */
function keyOf({ turn: { facet, periods }, today }: Asked): string {
  const [period] = periods;
  if (facet !== 'outlook' || !period) return facet;
  if (period.kind === 'decade') return ['decade', 'nextDecade'][period.offset] ?? '';
  return (period.kind === 'year' && ['outlook', 'nextYear'][period.year - yearOf(today)]) || '';
}

/** Three next questions, those not yet asked about these people first. */
export function suggestFollowUps(
  keys: readonly FollowUpKey[],
  asked: Asked,
  unsaid: Unsaid,
): ReplyDetails['followUps'] {
  const { turn, subjects } = asked;
  const whom = (subjects.length > 0 ? subjects : [asked.reader]).map((person) => person?.id).join();
  const noteOf = (key: string): string =>
    MOVES.some((move) => move === key) ? `${key} ${noteOf(keyOf(asked))}` : `${key} ${whom}`;
  unsaid.note(noteOf(turn.move ?? keyOf(asked)));

  const all = [...new Set([...keys, ...STANDBYS])];
  const ordered = [...new Set([...all.filter((key) => !unsaid.hasNoted(noteOf(key))), ...all])];
  const question = (rank: number): string =>
    new Narrator({ asUser: true, pronounsOnly: subjects.length === 1 }).sentence({
      line: FOLLOW_UPS[cyclic(ordered, rank)],
      about: subjects.at(-1) ?? null,
      slots: { both: together(subjects, true) },
    })[turn.language];
  return [question(0), question(1), question(2)];
}
