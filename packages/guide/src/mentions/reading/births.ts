import { withDigits } from '../../text';
import { NUMBER_WORDS } from '../lexicon/englishWords';
import type { Traits } from '../lexicon/entry';
import type { Passage } from './Passage';
import { unitsOf } from './units';

const ANIMALS = '鼠牛虎兔龙蛇马羊猴鸡狗猪';
const NUMBER = `\\d{1,2}|(?:${NUMBER_WORDS.join('|')})\\b|[一二两三四五六七八九十]{1,3}`;
const CAN_START = new RegExp(`^(?:${NUMBER}|属)`);
const AGE = `(?<age>${NUMBER}) ?(?:(?:years?|yrs?|(?<months>months?)) old\\b|yo\\b|y and o\\b|周?岁半?)`;
const BIRTH = new RegExp(`^(?:${AGE}|(?<year>\\d{4}|\\d{2})年(?:出?生)|属(?<animal>[${ANIMALS}]))`);

const ASIDE = "^(?:, ?)?(?:(?:the one )?(?:who 's|whos|who is|who was) |the one |the |aged? |今年|才|都)?";
const LEAD_IN = new RegExp(ASIDE);
const BARE_AGE = new RegExp(
  `${ASIDE}(?:is |'s |just turned |turns )?(?<age>\\d{1,2})[mf]?(?= [,.]| [a-z]+s | and |$)`,
);
const BORN_IN = new RegExp(`${ASIDE}(?:was )?born (?:in )?(?<year>\\d{4})`);
const LONGEST_ASIDE = 9;

function traitsOf({ groups = {} }: RegExpExecArray): Traits {
  const { age = '', months, year, animal } = groups;
  if (year) return { yearEnding: year };
  if (animal) return { animal: ANIMALS.indexOf(animal) };
  const value = NUMBER_WORDS.includes(age) ? NUMBER_WORDS.indexOf(age) : Number(withDigits(age));
  const years = months ? Math.floor(value / 12) : value;
  return { ages: [years, years] };
}

/** Reads "7-year-old", 七岁, 2018年生 or 属马. */
export function birthAt(passage: Passage, from: number): { traits: Traits; to: number } | undefined {
  const match = CAN_START.test(passage.wordAt(from)) && BIRTH.exec(passage.after(from));
  return match ? { traits: traitsOf(match), to: from + unitsOf(match[0]).length } : undefined;
}

/** The same, said after the kin word: "my son (13)", "my son, born in 2018", 我女儿今年八岁. */
export function birthAfter(passage: Passage, to: number): Traits {
  const words = passage.between(to, to + LONGEST_ASIDE);
  const match = BIRTH.exec(words.replace(LEAD_IN, '')) ?? BARE_AGE.exec(words) ?? BORN_IN.exec(words);
  const isAnotherTime = /岁(?:[的那以之前后时]|会|能)/.test(words);
  return match && !isAnotherTime ? traitsOf(match) : {};
}
