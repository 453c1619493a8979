import type { Bilingual } from '@astrology/contract/primitives';
import { NAYIN } from '@astrology/engine/bazi';
import { TERM_NAMES } from '@astrology/engine/calendar';
import { ELEMENTS, ELEMENT_ROLES, branchAt, pillarAt, type Sign } from '@astrology/engine/ganzhi';
import type { Line } from '../content/line';
import { ELEMENT_NAMES, ROLE_NAMES, baziTermName, labelOf, signName, solarTermName } from '../terms';
import type { BaziTerm } from '../terms';
import { CALENDAR_CONCEPTS } from './calendar';
import { BAZI_CONCEPTS } from './concepts';
import { GOD_DEFINITIONS, ROLE_DEFINITIONS } from './gods';
import { INTERACTION_DEFINITIONS, STAGE_DEFINITIONS } from './relations';
import { ELEMENT_DEFINITIONS, SIGN_DEFINITIONS } from './signs';
import { SYSTEM_CONCEPTS } from './systems';

export interface GlossaryEntry {
  name: Bilingual;
  definition: Bilingual;
}

const entry = (name: Bilingual, [en, zh]: Line): GlossaryEntry => ({ name, definition: { en, zh } });

function solarTermDefinition(index: number): Line {
  const branch = branchAt((index >> 1) + 1);
  const [en, zh] = index % 2 === 0 ? ['opens', '起点'] : ['marks the middle of', '中点'];
  const degrees = (285 + 15 * index) % 360;
  return [
    `The solar term that ${en} the month of the ${labelOf(signName(branch), 'en')}, when the sun reaches ${degrees}° on its yearly path.`,
    `二十四节气之一，太阳到达黄经 ${degrees} 度，是${branch}月的${zh}。`,
  ];
}

function nayinDefinition(index: number): Line {
  const [first, second] = [pillarAt(2 * index), pillarAt(2 * index + 1)];
  return [
    `The poetic Na Yin name of the pillars ${first} and ${second}, shown for interest and not used in these readings.`,
    `${first}、${second}两柱的纳音，这里只作展示，不用来论命。`,
  ];
}

export const GLOSSARY: readonly GlossaryEntry[] = [
  ...Object.entries(SIGN_DEFINITIONS).map(([sign, line]) => entry(signName(sign as Sign), line)),
  ...ELEMENTS.map((element) => entry(ELEMENT_NAMES[element], ELEMENT_DEFINITIONS[element])),
  ...ELEMENT_ROLES.map((role) => entry(ROLE_NAMES[role], ROLE_DEFINITIONS[role])),
  ...Object.entries({ ...GOD_DEFINITIONS, ...INTERACTION_DEFINITIONS, ...STAGE_DEFINITIONS }).map(
    ([term, line]) => entry(baziTermName(term as BaziTerm), line),
  ),
  ...NAYIN.map((nayin, index) => entry(baziTermName(nayin), nayinDefinition(index))),
  ...TERM_NAMES.map((term, index) => entry(solarTermName(term), solarTermDefinition(index))),
  ...Object.entries({ ...BAZI_CONCEPTS, ...CALENDAR_CONCEPTS, ...SYSTEM_CONCEPTS }).map(
    ([zh, { meaning, definition }]) => entry({ en: meaning, zh }, definition),
  ),
];

const BY_NAME = new Map(GLOSSARY.map((each) => [each.name.zh, each]));

/** Looks a term up by its Chinese name. */
export const glossaryEntry = (term: string): GlossaryEntry | null => BY_NAME.get(term) ?? null;
