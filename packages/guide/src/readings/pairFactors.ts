import type { Bilingual } from '@astrology/contract/primitives';
import type { Both, BranchMeeting, PairFactor, Side, StemMeeting } from '@astrology/engine/compatibility';
import type { TenGod } from '@astrology/engine/ganzhi';
import { PLACES } from '../content/reasons';
import { TONES } from '../content/timing/periods';
import { en, say, sign, zh, type Named } from '../sentence';
import { ELEMENT_NAMES, baziTermName } from '../terms';

const MEETINGS: Record<StemMeeting | BranchMeeting, Bilingual> = {
  pair: { en: 'form a natural pair', zh: '相合' },
  combine: { en: 'combine', zh: '六合' },
  frame: { en: 'belong to one frame', zh: '同属一个三合局' },
  feed: { en: 'have elements that feed one another', zh: '五行相生' },
  same: { en: 'share an element', zh: '五行相同' },
  overcome: { en: 'have elements at odds', zh: '五行相克' },
  harm: { en: 'harm each other', zh: '相害' },
  punish: { en: 'chafe', zh: '相刑' },
  clash: { en: 'clash', zh: '相冲' },
};

const FIXED = {
  opposite: say('One day master is yin and the other yang.', '两人日主一阴一阳。'),
  alike: say('The day masters have the same polarity.', '两人日主阴阳相同。'),
  unlike: say(
    'One day master is strong and the other light, so the roles sort themselves out.',
    '两人日主一强一弱，分工自然。',
  ),
  bothStrong: say('Both day masters are strong, so both want to steer.', '两人都是身强，都想拿主意。'),
  bothWeak: say('Both day masters are light, so each looks for backing.', '两人都是身弱，都盼着有人撑腰。'),
  bothLoud: say('Both charts are rich in Output, so both want the floor.', '两人食伤都旺，都抢着说。'),
  bothQuiet: say('Neither chart has much Output, so things go unsaid.', '两人食伤都少，有话容易闷着。'),
};

const god = (of: TenGod): Named => ({ name: baziTermName(of) });

export function wordPairFactor({ kind, subject, points }: PairFactor, names: Both<string>): Bilingual {
  const sides = (from: Side): Both<string> => (from === 0 ? names : [names[1], names[0]]);
  const [a, b] = names;
  switch (kind) {
    case 'stems':
    case 'branches': {
      const [place, signs, how] = [PLACES[subject.place], subject.signs.map(sign), MEETINGS[subject.meeting]];
      return say(
        en`The ${place[0]} ${kind}, ${signs}, ${how}.`,
        zh`两人的${place[1]}${kind === 'stems' ? '干' : '支'}${signs}${how}。`,
      );
    }
    case 'polarity':
    case 'strength':
    case 'voices':
      return FIXED[subject];
    case 'peachBlossom': {
      const [from, to] = sides(subject.from);
      return say(
        en`${from}’s day branch is ${to}’s star of charm, 桃花.`,
        zh`${from}的日支是${to}的桃花，容易投缘。`,
      );
    }
    case 'supplies':
    case 'burdens':
    case 'keepsCompany': {
      const [[from, to], element] = [sides(subject.from), ELEMENT_NAMES[subject.element]];
      const effects = {
        supplies: { en: `which ${to} most needs`, zh: `正是${to}最需要的` },
        burdens: { en: `which most strains ${to}`, zh: `却是${to}最忌的` },
        keepsCompany: {
          en: `which ${to} meets as a peer or a playmate`,
          zh: `是${to}的比劫或食伤，玩得到一起`,
        },
      };
      return say(
        en`${from} is rich in ${element}, ${effects[kind]}.`,
        zh`${from}盘里${element}多，${effects[kind]}。`,
      );
    }
    case 'sharedElement':
      return say(en`Both charts welcome ${ELEMENT_NAMES[subject]}.`, zh`两人都喜${ELEMENT_NAMES[subject]}。`);
    case 'opposedElement':
      return say(
        en`${ELEMENT_NAMES[subject]} helps one and strains the other.`,
        zh`${ELEMENT_NAMES[subject]}对一人是用神，对另一人是忌神。`,
      );
    case 'gods':
      return say(
        en`To ${b}, ${a} stands as ${god(subject[0])}, and in return ${b} as ${god(subject[1])}.`,
        zh`${a}是${b}的${god(subject[0])}，${b}是${a}的${god(subject[1])}。`,
      );
    case 'structures': {
      if (subject[0] === subject[1])
        return say(en`Both charts are built on ${god(subject[0])}.`, zh`两人都以${subject[0]}立格。`);
      const how =
        points > 0
          ? { en: 'pull the same way', zh: '方向相近' }
          : { en: 'pull against each other', zh: '彼此相制' };
      return say(
        en`The structures, ${subject.map(god)}, ${how}.`,
        zh`两人分别以${subject.map(god)}立格，${how}。`,
      );
    }
    case 'heard':
    case 'unheard': {
      const [from, to] = sides(subject);
      const ear =
        kind === 'heard' ? { en: 'plenty of', zh: '足，听得进' } : { en: 'little', zh: '少，不易接住' };
      return say(
        en`${from}’s Output, which speaks, meets ${ear} Resource, which listens, in ${to}.`,
        zh`${from}有食伤，肯表达；${to}印星${ear}。`,
      );
    }
    case 'sharedGods':
      return subject.length > 0
        ? say(en`Both are led by ${subject.map(god)}.`, zh`${subject.map(god)}在两人盘里分量都重。`)
        : say('They have no leading god in common.', '两人盘里分量重的十神各不相同。');
    case 'period': {
      const when = subject.year
        ? { en: `${subject.year}`, zh: `${subject.year}年` }
        : { en: 'The present decade', zh: '眼下的大运' };
      const [first, second] = [TONES[subject.verdicts[0]], TONES[subject.verdicts[1]]];
      return first === second
        ? say(en`${when} is ${first[0]} for both.`, zh`${when}对两人都${first[1]}。`)
        : say(
            en`${when} is ${first[0]} for ${a} and ${second[0]} for ${b}.`,
            zh`${when}对${a}${first[1]}，对${b}${second[1]}。`,
          );
    }
  }
}
