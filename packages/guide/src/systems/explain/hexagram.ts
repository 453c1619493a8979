import type { PayloadOf } from '@astrology/contract/chart';
import type { Bilingual } from '@astrology/contract/primitives';
import { TRIGRAM_ELEMENTS } from '@astrology/engine/divination';
import { cyclic } from '@astrology/engine/ganzhi';
import { castMeihua, figureOf, halfOfLine, isInPlace, partnerLine } from '@astrology/engine/hexagram';
import type { Figure, Hexagram, LineValue } from '@astrology/engine/hexagram';
import { HEXAGRAM_ROLES, figureTerm, hexagramTerm, lineTerm, lineValueTerm, trigramTerm } from '../lexicon';
import { wordYarrowRule } from '../reading/hexagram';
import { actsOn, en, onlyIf, say, standsFor, tells, zh } from '../../sentence';
import type { Explanation } from './explanation';

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];

export function explainHexagrams(figure: Figure & { mutual?: Hexagram }): Explanation[] {
  return (['primary', 'mutual', 'changed'] as const).flatMap((role) => {
    const hexagram = figure[role];
    if (!hexagram) return [];
    const [term, upper, lower] = [
      hexagramTerm(hexagram),
      trigramTerm(hexagram.upper),
      trigramTerm(hexagram.lower),
    ];
    const shows = HEXAGRAM_ROLES[role].meaning;
    return {
      item: { kind: 'hexagram', role },
      aliases: [{ en: `hexagram ${hexagram.number}`, zh: hexagram.fullName }],
      what: [
        say(
          en`${term} is number ${hexagram.number} in the Book of Changes.`,
          zh`${term}是《周易》第${hexagram.number}卦。`,
        ),
        say(
          en`It sets ${upper} (${upper.meaning}) over ${lower} (${lower.meaning}).`,
          zh`上卦${upper}主${upper.meaning}，下卦${lower}主${lower.meaning}。`,
        ),
      ],
      role: [say(en`It shows ${shows}: ${term.meaning}.`, zh`它说的是${shows}：${term.meaning}。`)],
      meets: [
        actsOn(
          say('The upper trigram', '上卦'),
          TRIGRAM_ELEMENTS[hexagram.upper],
          { en: 'the lower', zh: '下卦' },
          TRIGRAM_ELEMENTS[hexagram.lower],
        ),
      ],
    };
  });
}

/** What a line is, whichever system reads it. */
export function describeLine(
  value: LineValue,
  number: number,
): Pick<Explanation, 'item' | 'aliases' | 'what'> {
  const state = lineValueTerm(value);
  return {
    item: { kind: 'line', number },
    aliases: [
      { en: `${cyclic(ORDINALS, number - 1)} line`, zh: `第${number}爻` },
      ...onlyIf(value === 6 || value === 9, { en: 'moving line', zh: '动爻' }),
    ],
    what: [
      standsFor(lineTerm(number)),
      say(
        en`It was cast as ${value}, ${state}: ${state.meaning}.`,
        zh`此爻得${value}，为${state}，${state.meaning}。`,
      ),
    ],
  };
}

function wordChange({ changed, moving }: Figure, number: number): Bilingual[] {
  if (!changed || !moving.includes(number)) return [];
  const next = tells(hexagramTerm(changed));
  return [say(en`Its movement leads toward ${next}`, zh`此爻发动，卦变为${next}`)];
}

export function explainMeihua({ lines }: PayloadOf<'meihua'>): Explanation[] {
  const board = castMeihua(lines);
  const explained = lines.map((value, index): Explanation => {
    const half = halfOfLine(index + 1);
    const [trigram, part] = [
      trigramTerm(board.primary[half]),
      figureTerm(half === board.useHalf ? '用' : '体'),
    ];
    return {
      ...describeLine(value, index + 1),
      role: [
        say(
          en`It lies in ${trigram}, the ${part} trigram, which stands for ${part.meaning}.`,
          zh`它在${part}卦${trigram}中，${part}卦代表${part.meaning}。`,
        ),
      ],
      meets: [tells(figureTerm(board.relation)), ...wordChange(board, index + 1)],
    };
  });
  return [...explainHexagrams(board), ...explained];
}

function wordPartner({ lines }: Hexagram, number: number): Bilingual {
  const partner = partnerLine(number);
  return lines[number - 1] === lines[partner - 1]
    ? say(
        `Its partner, line ${partner}, is of the same kind and gives it no answer.`,
        zh`它与${lineTerm(partner)}同性，彼此不相应。`,
      )
    : say(
        `Its partner, line ${partner}, is of the other kind and answers it with support.`,
        zh`它与${lineTerm(partner)}阴阳相应，可得呼应。`,
      );
}

export function explainYarrow({ lines }: PayloadOf<'yarrow'>): Explanation[] {
  const figure = figureOf(lines);
  const explained = lines.map((value, index): Explanation => ({
    ...describeLine(value, index + 1),
    role: [
      isInPlace(figure.primary, index + 1)
        ? say('It is in its proper place, so its nature suits its position.', '此爻当位，性情与位置相称。')
        : say(
            'It is out of its proper place, so its position asks for some adjusting.',
            '此爻不当位，处在这个位置需要调适。',
          ),
      wordYarrowRule(figure),
    ],
    meets: [wordPartner(figure.primary, index + 1), ...wordChange(figure, index + 1)],
  }));
  return [...explainHexagrams(figure), ...explained];
}
