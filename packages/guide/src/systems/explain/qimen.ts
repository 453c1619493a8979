import type { Cast } from '@astrology/contract/boards';
import type { Bilingual } from '@astrology/contract/primitives';
import { PALACE_TRIGRAMS, palaceElement } from '@astrology/engine/divination';
import { judgeQimen, type QimenJudgement } from '@astrology/engine/judgement';
import { castQimen, type QimenBoard, type QimenPalace } from '@astrology/engine/qimen';
import { ELEMENT_NAMES } from '../../terms';
import { luoshuPalaceName } from '../items';
import { DIRECTION_NAMES, qimenTerm, trigramTerm } from '../lexicon';
import { actsOn, en, onlyIf, say, sign, signActsOn, signAs, standsFor, zh } from '../../sentence';
import { IS_VOID, fromGlossary, type Explanation } from './explanation';

function wordRole({ number }: QimenPalace, { askerPalace, matterPalace }: QimenJudgement): Bilingual[] {
  const roles = [
    ...onlyIf(
      number === askerPalace.number,
      say('The day stem is here, so this palace stands for you.', '日干落在此宫，代表你。'),
    ),
    ...onlyIf(
      number === matterPalace.number,
      say('This palace stands for the matter you asked about.', '用神落在此宫，代表所问之事。'),
    ),
  ];
  return roles.length > 0
    ? roles
    : [
        say(
          'It holds neither you nor the matter, so it describes the surroundings in that direction.',
          '日干与用神都不在此宫，它反映的是这个方位的外部环境。',
        ),
      ];
}

function explainPalace(palace: QimenPalace, judgement: QimenJudgement): Explanation {
  const { number, door, star, god, heaven, earth, rider } = palace;
  const [trigram, element] = [trigramTerm(PALACE_TRIGRAMS[number]), palaceElement(number)];
  const held = [door, star, ...(rider ? ['天禽' as const] : []), god].map(qimenTerm);
  const isAsker = number === judgement.askerPalace.number;
  const other = isAsker ? judgement.matterPalace : judgement.askerPalace;
  const otherName = isAsker ? { en: 'the matter’s', zh: '用神落宫' } : { en: 'yours', zh: '日干落宫' };
  return {
    item: { kind: 'qimenPalace', number },
    aliases: [
      qimenTerm(door).name,
      { en: en`${qimenTerm(star).name} star`, zh: star },
      { en: en`${qimenTerm(god).name} god`, zh: god },
    ],
    what: [
      say(
        en`Palace ${number} belongs to the trigram ${trigram}, and its element is ${ELEMENT_NAMES[element]}.`,
        zh`此宫属${trigram}卦，位在${DIRECTION_NAMES[number]}，五行属${ELEMENT_NAMES[element]}。`,
      ),
    ],
    role: [
      ...wordRole(palace, judgement),
      ...held.map(standsFor),
      ...onlyIf(palace.hasHorse, standsFor(qimenTerm('驿马'))),
      ...onlyIf(palace.isVoid, IS_VOID),
    ],
    meets: [
      signActsOn(
        signAs('the heaven stem', '天盘', heaven),
        heaven,
        signAs('the earth stem', '地盘', earth),
        earth,
      ),
      ...onlyIf(
        other.number !== number,
        actsOn(say('This palace', '此宫'), element, otherName, palaceElement(other.number)),
      ),
    ],
  };
}

const explainCentre = ({ centreStem, palaces }: QimenBoard): Explanation => ({
  item: { kind: 'qimenPalace', number: 5 },
  what: [
    say(
      'The centre is Earth. It has no direction, door or god of its own.',
      '中宫属土，没有自己的方位、门和神。',
    ),
    ...fromGlossary(centreStem),
  ],
  role: [
    say(
      en`It holds ${sign(centreStem)}, and is read through the Southwest palace, where it lodges.`,
      `中宫地盘干为${centreStem}，寄在坤二宫来看。`,
    ),
  ],
  meets: palaces
    .filter(({ rider }) => rider)
    .map(({ number }) =>
      say(
        en`Its stem travels with the star ${qimenTerm('天禽')}, now in the ${luoshuPalaceName(number)}.`,
        zh`此干随天禽星转动，现落${luoshuPalaceName(number)}。`,
      ),
    ),
});

export function explainQimen(cast: Cast): Explanation[] {
  const [board, judgement] = [castQimen(cast), judgeQimen(cast, cast.inquiry)];
  return [...board.palaces.map((palace) => explainPalace(palace, judgement)), explainCentre(board)];
}
