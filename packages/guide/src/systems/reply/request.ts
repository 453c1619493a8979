import type { ChartItem } from '@astrology/contract/chart';
import type { Bilingual } from '@astrology/contract/primitives';
import type { Move, Turn } from '@astrology/contract/turn';
import { firstMeaning, phraseTable, plainWords } from '../../phrases';
import { withDigits } from '../../text';
import type { Explanation } from '../explain/explanation';
import { itemName } from '../items';
import { SYSTEM_NAMES } from '../lexicon';

/** What a message wants to know about the chart in focus. */
export type Angle = 'overall' | 'reasons' | 'advice' | 'method' | 'plain';

const { pointing, ...ANGLE_WORDS } = phraseTable(
  {
    method: 'how (is|was) (it|this|the|my) ~ (cast|made|drawn|calculated|worked out), (which|what) school',
    reasons: 'how (is|was) (the|that|this) (verdict|reading) (reached|decided|scored), (which|what) factors',
    overall: 'overall, as a whole, whole (chart|board), verdict, summar*, good or bad, yes or no',
    advice:
      'what (should|can|do) i do [now|next|then|about it|with this]$, (any|your) advice, how (should|do|can) i (use|act on) (this|it|that)',
    pointing:
      '(this|that) (chart|board|cast|hexagram|palace|line|stem|branch|star|lesson), what (does|is) (it|this|that)( mean|$), explain (it|this|that)',
  },
  {
    method: '(怎么|如何)(排|起|算)(出|的|盘|卦), 流派, 哪一派',
    reasons: '(结论|判断)~(怎么|如何), 依据',
    overall: '整体, 总体, 总的, 全盘, 结论, 吉凶, 是好是坏',
    advice: '^[那]我?(该|应该|可以|要)怎么(做|办), 什么建议',
    pointing: '(这|那|此)[张|个|一]?(盘|卦|爻|宫|课), ^(这|那|它)[是]什么意思, 解释一下$',
  },
);

const MOVE_ANGLES: Partial<Record<Move, Angle>> = {
  simplify: 'plain',
  example: 'advice',
  disagree: 'reasons',
};

const keyOf = (text: string): string => withDigits(plainWords(text));

export const isSameItem = (a: ChartItem, b: ChartItem | null): boolean =>
  b !== null && itemName(a).en === itemName(b).en;

/** An item's own name wins over something that it holds. */
export function itemNamedIn(text: string, items: Explanation[]): Explanation | undefined {
  // The system's name holds the name of its first star.
  const words = keyOf(text).replaceAll(SYSTEM_NAMES.ziwei.zh, '');
  const spaced = ` ${words.replace(/[,.]/g, ' ')} `;
  const isNamed = ({ en, zh }: Bilingual): boolean =>
    spaced.includes(` ${keyOf(en)} `) || words.includes(keyOf(zh));
  return (
    items.find(({ item }) => isNamed(itemName(item))) ?? items.find(({ aliases }) => aliases?.some(isNamed))
  );
}

/** 'same' is a question about what is already under discussion; null is about something else. */
export function angleOf(text: string, { move }: Turn): Angle | 'same' | null {
  const words = plainWords(text);
  const angle = firstMeaning(ANGLE_WORDS, words) ?? (move && MOVE_ANGLES[move]);
  return angle ?? (move || pointing.foundIn(words) ? 'same' : null);
}

export const pointsAtChart = (text: string): boolean => pointing.foundIn(plainWords(text));
