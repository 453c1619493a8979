import type { Citation } from '@astrology/contract/library';
import type { Bilingual } from '@astrology/contract/primitives';
import type { Spirit } from '@astrology/engine/almanac';
import type { PersonalRule, Purpose, Reason } from '@astrology/engine/dates';
import { tabulate } from '@astrology/engine/ganzhi';
import { withDigits } from '../text';
import { DATE_PASSAGES } from './passages';

type PassageKey = keyof typeof DATE_PASSAGES;
type SourceKey = PassageKey | 'custom' | 'convention';

interface Source {
  label: Bilingual;
  citation: Citation | null;
}

/** Any other spirit is named in the purpose's own entry. */
// prettier-ignore
const SPIRIT_SOURCES: Partial<Record<Spirit, SourceKey>> = {
  岁破: 'breakers', 四离: 'endings', 四绝: 'endings', 上朔: 'endings', 晦日: 'endings', 分至: 'midSeason',
  月忌: 'midSeason', 癸亥: 'cycleEnd', 阴阳会冲: 'conflict', 气往亡: 'noReturn',
  受死: 'forfeit', 杨公忌: 'masterYang', 红沙: 'redSand', 三娘煞: 'custom', 鬼月: 'custom',
};

// prettier-ignore
const CUSTOMARY_RULES: readonly PersonalRule[] = [
  'day-double-clash', 'spouse-seat-clash', 'day-clash', 'year-friction', 'day-friction', 'day-harmony',
];

export function sourceKeyOf(reason: Reason, purpose: Purpose): SourceKey {
  switch (reason.kind) {
    case 'base':
    case 'limit':
      return 'convention';
    case 'element':
      return 'custom';
    case 'personal':
      if (CUSTOMARY_RULES.includes(reason.rule)) return 'custom';
      return reason.allows === 'avoid' ? 'clash' : 'person';
    case 'harm':
    case 'lifted':
      return 'grades';
    case 'virtue':
      return 'virtues';
    case 'path':
      return 'path';
    case 'unfavoured':
      return purpose;
    default:
      return SPIRIT_SOURCES[reason.spirit] ?? purpose;
  }
}

function bookSource(key: PassageKey): Source {
  const { citation } = DATE_PASSAGES[key];
  const chapter = withDigits(citation.chapterTitle.slice(1));
  return {
    label: {
      en: `Imperial Almanac 协纪辨方书, ch. ${chapter}`,
      zh: `《协纪辨方书》${citation.chapterTitle}`,
    },
    citation,
  };
}

export const SOURCES: Record<SourceKey, Source> = {
  ...tabulate(Object.keys(DATE_PASSAGES) as PassageKey[], bookSource),
  custom: { label: { en: 'Custom', zh: '民间习俗' }, citation: null },
  convention: { label: { en: 'This app’s scoring', zh: '本应用的计分约定' }, citation: null },
};
