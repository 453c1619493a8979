import type { Language } from '@astrology/contract/primitives';
import type { BestHour } from '@astrology/engine/dates';
import { branchOf, type Pillar } from '@astrology/engine/ganzhi';
import { signName } from '../terms';
import type { ExplainedReason } from './explain';
import { HOUR_NOTES } from './names';
import { SOURCES } from './sources';

const COMMA = { en: ', ', zh: '、' };

export function hourName(pillar: Pillar, language: Language): string {
  const { en, zh } = signName(branchOf(pillar));
  return language === 'zh' ? `${zh}时` : `${en} hour`;
}

export const hoursText = (hours: readonly BestHour[], language: Language): string =>
  hours
    .map(({ pillar, from, to }) =>
      language === 'zh' ? `${hourName(pillar, 'zh')}${from}–${to}` : `${from}–${to}`,
    )
    .join(COMMA[language]);

export function explainHour({ pillar, merits, from, to }: BestHour, language: Language): ExplainedReason {
  const { label, citation } = SOURCES.hours;
  const notes = merits.map((merit) => HOUR_NOTES[merit][language]).join(COMMA[language]);
  const name = hourName(pillar, language);
  const text = { en: `${from}–${to}, the ${name}: ${notes}.`, zh: `${name}${from}–${to}：${notes}。` }[
    language
  ];
  return { text, bearing: 'helps', points: 0, personId: null, source: label[language], citation };
}
