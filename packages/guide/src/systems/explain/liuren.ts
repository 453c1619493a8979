import type { Cast } from '@astrology/contract/boards';
import type { Bilingual } from '@astrology/contract/primitives';
import type { General } from '@astrology/engine/divination';
import { BRANCHES, cyclic, stemOf, type Branch, type Sign } from '@astrology/engine/ganzhi';
import { castLiuren, type LiurenBoard } from '@astrology/engine/liuren';
import { generalTerm, liurenTerm, relativeTerm } from '../lexicon';
import { askerStem } from '../reading/liuren';
import { en, onlyIf, say, sign, signActsOn, signAs, standsFor, zh } from '../../sentence';
import { IS_VOID, fromGlossary, type Explanation } from './explanation';

const LESSONS = [
  say(
    'The first lesson stands over the day stem, and shows your own position.',
    '第一课是日干的上神，看你自己的处境。',
  ),
  say(
    'The second lesson stands over the first, and shows what lies behind your position.',
    '第二课是日干的阴神，看你这一方的隐情。',
  ),
  say(
    'The third lesson stands over the day branch, and shows the matter or the other party.',
    '第三课是日支的上神，看事情或对方的状况。',
  ),
  say(
    'The fourth lesson stands over the third, and shows what lies behind the matter.',
    '第四课是日支的阴神，看事情背后的隐情。',
  ),
];

function wordGeneral(name: General): Bilingual {
  const general = generalTerm(name);
  return say(
    en`It carries the general ${general}: ${general.meaning}.`,
    zh`所乘天将为${general}，主${general.meaning}。`,
  );
}

/** A heaven branch over something, as both a lesson and a seat are. */
function explainPair(
  board: LiurenBoard,
  upper: Branch,
  lower: Sign,
  general: General,
): Pick<Explanation, 'role' | 'meets'> {
  const stages = board.transmissions
    .filter(({ branch }) => branch === upper)
    .map(({ stage }) => liurenTerm(stage));
  return {
    role: [
      say(en`${sign(upper)} stands over ${sign(lower)}.`, `${upper}加于${lower}上。`),
      wordGeneral(general),
      ...onlyIf(
        upper === board.monthGeneral,
        say('It is the month general, from which the plate is turned.', '它正是月将，天盘由此转起。'),
      ),
      ...onlyIf(board.voids.includes(upper), IS_VOID),
    ],
    meets: [
      signActsOn(signAs('the upper sign', '上神', upper), upper, signAs('the lower', '下神', lower), lower),
      stages.length > 0
        ? say(en`It goes on to become the ${stages}.`, zh`它进入三传，成为${stages}。`)
        : say(
            'It does not enter the transmissions, so it stays in the background.',
            '它不入三传，只作背景参看。',
          ),
    ],
  };
}

export function explainLiuren(cast: Cast): Explanation[] {
  const board = castLiuren(cast);
  const dayStem = stemOf(cast.pillars.day);
  const transmissions = board.transmissions.map(
    ({ stage, branch, stem, general, relative }, index): Explanation => {
      const kin = relativeTerm(relative);
      return {
        item: { kind: 'transmission', number: index + 1 },
        what: [standsFor(liurenTerm(stage)), ...fromGlossary(branch)],
        role: [
          say(en`To you it is ${kin}: ${kin.meaning}.`, zh`六亲为${kin}，主${kin.meaning}。`),
          wordGeneral(general),
          ...onlyIf(!stem, IS_VOID),
        ],
        meets: [signActsOn(sign(branch), branch, askerStem(dayStem), dayStem)],
      };
    },
  );
  const lessons = board.lessons.map(({ upper, lower, general }, index): Explanation => ({
    item: { kind: 'lesson', number: index + 1 },
    what: [cyclic(LESSONS, index), ...fromGlossary(upper)],
    ...explainPair(board, upper, lower, general),
  }));
  const seats = BRANCHES.map((branch): Explanation => {
    const { heaven, general } = board.seats[branch];
    return {
      item: { kind: 'seat', branch },
      aliases: [generalTerm(general).name],
      what: [
        say(
          'The earth plate’s twelve seats stay still while the heaven plate turns over them.',
          '地盘十二位固定不动，天盘在其上转动。',
        ),
        ...fromGlossary(branch, heaven),
      ],
      ...explainPair(board, heaven, branch, general),
    };
  });
  return [...transmissions, ...lessons, ...seats];
}
