import type { Language } from '@astrology/contract/primitives';
import type { BestHour } from '@astrology/engine/dates';
import { branchOf } from '@astrology/engine/ganzhi';
import { hourName } from '../terms';
import type { ExplainedReason } from './explain';
import { HOUR_NOTES } from './names';
import { SOURCES } from './sources';

const COMMA = { en: ', ', zh: '、' };

export const hoursText = (hours: readonly BestHour[], language: Language): string =>
  hours
    .map(({ pillar, from, to }) =>
      language === 'zh' ? `${hourName(branchOf(pillar), 'zh')}${from}–${to}` : `${from}–${to}`,
    )
    .join(COMMA[language]);

export function explainHour({ pillar, merits, from, to }: BestHour, language: Language): ExplainedReason {
  const { label, citation } = SOURCES.hours;
  const notes = merits.map((merit) => HOUR_NOTES[merit][language]).join(COMMA[language]);
  const name = hourName(branchOf(pillar), language);
  const text = { en: `${from}–${to}, the ${name}: ${notes}.`, zh: `${name}${from}–${to}：${notes}。` }[
    language
  ];
  return { text, bearing: 'helps', points: 0, personId: null, source: label[language], citation };
}
