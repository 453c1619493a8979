import { TURN_LIMITS } from '@astrology/contract/turn';
import { evenText } from '../text';

// prettier-ignore
const OPENERS = [
  'should i ', 'should we ', 'shall i ', 'shall we ', 'whether to ', 'between ', 'thinking about ', 'thinking of ', 'considering ', 'better to ', 'wise to ',
  '要不要', '该不该', '应不应该', '应该', '该', '选', '打算', '是(?=.+还是)',
];

const CHOICE = new RegExp(`(?:${OPENERS.join('|')})((?:[^,.?!。]|, ?(?=or |还是))+)`, 'i');
const BARE_CHOICE = /([^,.?!。]+,?(?: or |还是)[^,.?!。]+)/i;

/** What a decision is between, in the user's own words. */
export function optionsIn(text: string): string[] {
  const even = evenText(text);
  const [opening = '', choice = ''] =
    CHOICE.exec(even) ?? (/ or |还是/i.test(even) ? BARE_CHOICE.exec(even) : null) ?? [];
  return choice
    .split(/^between/i.test(opening) ? / and | or /i : /,? or |,?还是/i)
    .map((option) => option.replace(/^ ?should (i|we) |(比较好|更好|好)?[吗呢啊]?$/gi, '').trim())
    .filter((option) => option && option !== 'not' && option.length <= TURN_LIMITS.phrase)
    .slice(0, TURN_LIMITS.options);
}
