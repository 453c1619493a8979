import { indexOfSign, stemAt, type Branch, type Stem } from '../ganzhi';

// prettier-ignore
const NOBLES: Record<Stem, string> = {
  甲: '丑未', 乙: '子申', 丙: '亥酉', 丁: '亥酉', 戊: '丑未', 己: '子申', 庚: '丑未', 辛: '寅午', 壬: '卯巳', 癸: '卯巳',
};

/** 天乙贵人 (卷七) */
export const isNobleOf = (branch: Branch, stem: Stem): boolean => NOBLES[stem].includes(branch);

/** 七杀: the stem six places on, which controls with the same polarity. */
export const isKilling = (stem: Stem, target: Stem): boolean => stemAt(indexOfSign(target) + 6) === stem;
