import type { Cast } from '@astrology/contract/boards';
import type { CastSystem } from '@astrology/contract/chart';
import type { Bilingual } from '@astrology/contract/primitives';
import { PILLAR_POSITIONS, branchOf, stemOf, type PillarPosition } from '@astrology/engine/ganzhi';
import { say, sign, signActsOn, signAs } from '../../sentence';
import { fromGlossary, type Explanation } from './explanation';

const BACKGROUND = say(
  'It records when the question was asked, and is not weighed in the reading.',
  '它记录起盘的时间，不直接参与判断。',
);

const ROLES: Partial<Record<CastSystem, Partial<Record<PillarPosition, Bilingual>>>> = {
  qimen: {
    year: say('Its stem’s palace stands for parents and elders.', '年干落宫代表父母长辈。'),
    month: say('Its stem’s palace stands for siblings and friends.', '月干落宫代表兄弟朋友。'),
    day: say(
      'Its stem’s palace stands for you, and the day decides which of the term’s three settings is used.',
      '日干落宫代表你，日柱还决定用上、中、下哪一元。',
    ),
    hour: say(
      'Its stem’s palace stands for the matter in general. The hour turns the stars and doors, and fixes the void and the horse.',
      '时干落宫代表所问之事。星门随时柱转动，空亡与驿马也由它而定。',
    ),
  },
  liuren: {
    day: say(
      'Its stem stands for you and its branch for the matter. All four lessons are built on them.',
      '日干为人，日支为事，四课都由此而起。',
    ),
    hour: say(
      'The month general is set over its branch, which turns the whole heaven plate.',
      '月将加在时支之上，天盘由此而定。',
    ),
  },
  liuyao: {
    month: say(
      'Its branch decides which lines are in season, and breaks the line that it clashes with.',
      '月建决定各爻的旺衰，被它冲到的爻为月破。',
    ),
    day: say(
      'Its branch feeds or overcomes each line. The day also places the six spirits and the void.',
      '日辰生克各爻，六神与旬空也由日柱而定。',
    ),
  },
  jinkou: {
    day: say(
      'Its stem places the noble and gives each position its stem.',
      '日干决定贵人起处，也用来遁出各位的天干。',
    ),
    hour: say(
      'The month general is set over its branch, which brings a month spirit over your ground branch.',
      '月将加在时支之上，数到地分便得将神。',
    ),
  },
};

export function explainCastPillars(system: CastSystem, { pillars }: Cast): Explanation[] {
  return PILLAR_POSITIONS.map((position) => {
    const [stem, branch, dayStem] = [
      stemOf(pillars[position]),
      branchOf(pillars[position]),
      stemOf(pillars.day),
    ];
    return {
      item: { kind: 'castPillar', position },
      what: fromGlossary(stem, branch),
      role: [ROLES[system]?.[position] ?? BACKGROUND],
      meets: (position === 'day' ? [branch] : [stem, branch]).map((own) =>
        signActsOn(sign(own), own, signAs('the stem of the cast’s day', '起盘日干', dayStem), dayStem),
      ),
    };
  });
}
