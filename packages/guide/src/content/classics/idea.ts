import type { Citation } from '@astrology/contract/library';
import type { Bilingual } from '@astrology/contract/primitives';
import type { Line } from '../line';

/** An idea from the classics in our own words, and where the library has it. */
export interface ClassicIdea {
  citation: Citation;
  source: Bilingual;
  idea: Bilingual;
}

const WORKS = {
  'lun-yu': ['Analects', '论语'],
  'meng-zi': ['Mencius', '孟子'],
  'xun-zi': ['Xunzi', '荀子'],
  'zhong-yong': ['Doctrine of the Mean', '中庸'],
  'dao-de-jing': ['Dao De Jing', '道德经'],
  'zhuang-zi': ['Zhuangzi', '庄子'],
} satisfies Record<string, Line>;

type Place = readonly [workId: keyof typeof WORKS, chapterTitle: string, phrase: string];

export function classicIdea(
  [workId, chapterTitle, phrase]: Place,
  chapter: Line,
  [en, zh]: Line,
): ClassicIdea {
  const work = WORKS[workId];
  return {
    citation: { workId, chapterTitle, phrase },
    source: { en: `${work[0]}, ${chapter[0]}`, zh: `《${work[1]}·${chapter[1]}》` },
    idea: { en, zh },
  };
}
