import {
  HIDDEN_STEMS,
  PILLAR_POSITIONS,
  branchOf,
  cyclic,
  indexOfPillar,
  indexOfSign,
  isYang,
  stemOf,
  tenGodOf,
  voidBranches,
} from '../ganzhi';
import type { Branch, NatalPillars, Pillar, PillarPosition, Stem, TenGod } from '../ganzhi';

// prettier-ignore
export const LIFE_STAGES = ['长生', '沐浴', '冠带', '临官', '帝旺', '衰', '病', '死', '墓', '绝', '胎', '养'] as const;
export type LifeStage = (typeof LIFE_STAGES)[number];

// prettier-ignore
export const NAYIN = [
  '海中金', '炉中火', '大林木', '路旁土', '剑锋金', '山头火', '涧下水', '城头土', '白蜡金', '杨柳木',
  '泉中水', '屋上土', '霹雳火', '松柏木', '长流水', '沙中金', '山下火', '平地木', '壁上土', '金箔金',
  '覆灯火', '天河水', '大驿土', '钗钏金', '桑柘木', '大溪水', '沙中土', '天上火', '石榴木', '大海水',
] as const;
export type Nayin = (typeof NAYIN)[number];

// prettier-ignore
const BIRTH_BRANCHES: Record<Stem, Branch> = {
  甲: '亥', 乙: '午', 丙: '寅', 丁: '酉', 戊: '寅', 己: '酉', 庚: '巳', 辛: '子', 壬: '申', 癸: '卯',
};

/** One pillar as the day master meets it. */
export interface PillarColumn {
  pillar: Pillar;
  stem: Stem;
  branch: Branch;
  stemGod: TenGod;
  hidden: { stem: Stem; god: TenGod }[];
  stage: LifeStage;
  nayin: Nayin;
  isVoid: boolean;
}

export interface PlacedPillar<Place extends string = PillarPosition> {
  place: Place;
  pillar: Pillar;
}

/** 十二长生: yang stems count forward from their birth branch, yin stems backward. */
export function lifeStageOf(stem: Stem, branch: Branch): LifeStage {
  const steps = indexOfSign(branch) - indexOfSign(BIRTH_BRANCHES[stem]);
  return cyclic(LIFE_STAGES, isYang(stem) ? steps : -steps);
}

export const nayinOf = (pillar: Pillar): Nayin => cyclic(NAYIN, indexOfPillar(pillar) >> 1);

/** Serves natal, decade, year and month pillars alike. */
export function describePillar(pillar: Pillar, dayPillar: Pillar): PillarColumn {
  const dayMaster = stemOf(dayPillar);
  const stem = stemOf(pillar);
  const branch = branchOf(pillar);
  return {
    pillar,
    stem,
    branch,
    stemGod: tenGodOf(dayMaster, stem),
    hidden: HIDDEN_STEMS[branch].map((hidden) => ({ stem: hidden, god: tenGodOf(dayMaster, hidden) })),
    stage: lifeStageOf(dayMaster, branch),
    nayin: nayinOf(pillar),
    isVoid: voidBranches(dayPillar).includes(branch),
  };
}

/** The pillars that are known, from year to hour. */
export function placedPillars(pillars: NatalPillars): PlacedPillar[] {
  return PILLAR_POSITIONS.flatMap((place) => {
    const pillar = pillars[place];
    return pillar ? [{ place, pillar }] : [];
  });
}
