import { LANGUAGES, type Bilingual, type Language } from '@astrology/contract/primitives';
import type { PersonalRule, Reason } from '@astrology/engine/dates';
import {
  BRANCHES,
  STEMS,
  branchOf,
  elementInRole,
  stemOf,
  tabulate,
  type Pillar,
} from '@astrology/engine/ganzhi';
import { ELEMENT_NAMES, labelOf, signName } from '../terms';

/** `branch` and `stem` are the date's; `own` and `ownStem` belong to the person's pillar. */
type Words = Record<'whose' | 'stem' | 'branch' | 'ownStem' | 'own', string>;

const SIGN_LABELS = tabulate(LANGUAGES, (language) =>
  tabulate([...STEMS, ...BRANCHES], (sign) => labelOf(signName(sign), language)),
);

const SENTENCES: Record<PersonalRule, (words: Words) => Bilingual> = {
  'year-double-clash': ({ branch, whose, own, stem, ownStem }) => ({
    en: `This ${branch} day strikes ${whose} ${own} birth year in both stem and branch (天克地冲), which rules it out.`,
    zh: `${stem}${branch}日与${whose}生年${ownStem}${own}天克地冲，不可用。`,
  }),
  'year-same-stem-clash': ({ branch, whose, own, stem, ownStem }) => ({
    en: `This ${branch} day clashes with ${whose} ${own} birth year under the same stem (天比地冲), which rules it out.`,
    zh: `${stem}${branch}日与${whose}生年${ownStem}${own}天比地冲，不可用。`,
  }),
  'year-clash': ({ branch, whose, own }) => ({
    en: `This ${branch} day clashes with ${whose} ${own} birth year, which rules it out.`,
    zh: `${branch}日正冲${whose}生肖（${own}年生），不可用。`,
  }),
  'day-double-clash': ({ branch, whose, own, stem, ownStem }) => ({
    en: `This ${branch} day strikes ${whose} ${own} birth day in both stem and branch (天克地冲), which rules it out.`,
    zh: `${stem}${branch}日与${whose}日柱${ownStem}${own}天克地冲，不可用。`,
  }),
  'spouse-seat-clash': ({ branch, own, whose }) => ({
    en: `This ${branch} day clashes with ${own}, the spouse’s seat in ${whose} chart, which rules out a wedding.`,
    zh: `${branch}日冲${whose}夫妻宫${own}，不宜嫁娶。`,
  }),
  'day-clash': ({ branch, whose, own }) => ({
    en: `This ${branch} day clashes with ${whose} ${own} birth day, which counts against it.`,
    zh: `${branch}日冲${whose}日支${own}，不够安稳。`,
  }),
  'stem-control': ({ stem, ownStem, whose }) => ({
    en: `The day’s ${stem} presses on ${ownStem}, the stem of ${whose} birth year.`,
    zh: `日干${stem}克${whose}年干${ownStem}，为七杀。`,
  }),
  'year-friction': ({ branch, whose, own }) => ({
    en: `This ${branch} day rubs against ${whose} ${own} birth year, a minor friction.`,
    zh: `${branch}日与${whose}年支${own}有刑害，略有不合。`,
  }),
  'day-friction': ({ branch, whose, own }) => ({
    en: `This ${branch} day rubs against ${whose} ${own} birth day, a minor friction.`,
    zh: `${branch}日与${whose}日支${own}有刑害，略有不合。`,
  }),
  'year-pair': ({ branch, whose, own }) => ({
    en: `This ${branch} day pairs with ${whose} ${own} birth year, the closest of the harmonies.`,
    zh: `${branch}日与${whose}年支${own}六合，最为相得。`,
  }),
  'year-frame': ({ branch, whose, own }) => ({
    en: `This ${branch} day is a natural ally of ${whose} ${own} birth year.`,
    zh: `${branch}日与${whose}年支${own}三合，彼此相助。`,
  }),
  'stem-pair': ({ stem, ownStem, whose }) => ({
    en: `The day’s ${stem} pairs with ${ownStem}, the stem of ${whose} birth year.`,
    zh: `日干${stem}与${whose}年干${ownStem}相合。`,
  }),
  noble: ({ branch, whose, ownStem }) => ({
    en: `${branch} is the noble helper of ${whose} ${ownStem} birth year, a sign of support.`,
    zh: `${branch}是${whose}年干${ownStem}的天乙贵人，主得人相助。`,
  }),
  salary: ({ branch, whose, ownStem }) => ({
    en: `${branch} is where ${whose} ${ownStem} birth year prospers.`,
    zh: `${branch}是${whose}年干${ownStem}的禄位，主丰足。`,
  }),
  horse: ({ branch, whose, own }) => ({
    en: `${branch} is the travelling horse of ${whose} ${own} birth year, good for being on the move.`,
    zh: `${branch}是${whose}年支${own}的驿马，利于走动。`,
  }),
  'day-harmony': ({ branch, whose, own }) => ({
    en: `This ${branch} day is in harmony with ${whose} ${own} birth day.`,
    zh: `${branch}日与${whose}日支${own}相合。`,
  }),
};

function elementSentence(
  { useful, points }: Extract<Reason, { kind: 'element' }>,
  whose: Bilingual,
): Bilingual {
  const [wanted, rival] = [ELEMENT_NAMES[useful], ELEMENT_NAMES[elementInRole(useful, 'officer')]];
  return points > 0
    ? {
        en: `The day brings ${wanted.en}, the element that ${whose.en} chart most needs.`,
        zh: `当日干支带${wanted.zh}，正是${whose.zh}用神。`,
      }
    : {
        en: `The day’s ${rival.en} holds back ${wanted.en}, the element that ${whose.en} chart most needs.`,
        zh: `当日干支带${rival.zh}，克制${whose.zh}用神${wanted.zh}。`,
      };
}

/** Without a name, the sentence speaks to the reader. */
export function personalSentence(
  reason: Extract<Reason, { personId: string }>,
  date: Pillar,
  language: Language,
  name?: string,
): string {
  const whose = name ? { en: `${name}’s`, zh: `${name}的` } : { en: 'your', zh: '你的' };
  if (reason.kind === 'element') return elementSentence(reason, whose)[language];
  const labels = SIGN_LABELS[language];
  return SENTENCES[reason.rule]({
    whose: whose[language],
    stem: labels[stemOf(date)],
    branch: labels[branchOf(date)],
    ownStem: labels[stemOf(reason.natal)],
    own: labels[branchOf(reason.natal)],
  })[language];
}
