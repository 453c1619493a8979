/** From the life palace, backward through the branches. */
// prettier-ignore
export const ZIWEI_PALACES = [
  '命宫', '兄弟', '夫妻', '子女', '财帛', '疾厄', '迁移', '交友', '官禄', '田宅', '福德', '父母',
] as const;
export type ZiweiPalaceName = (typeof ZIWEI_PALACES)[number];

// prettier-ignore
export const MAJOR_STARS = [
  '紫微', '天机', '太阳', '武曲', '天同', '廉贞', '天府', '太阴', '贪狼', '巨门', '天相', '天梁', '七杀', '破军',
] as const;
export const LUCKY_STARS = ['左辅', '右弼', '文昌', '文曲', '天魁', '天钺'] as const;
export const MALEFIC_STARS = ['擎羊', '陀罗', '火星', '铃星', '地空', '地劫'] as const;
export const ZIWEI_STARS = [...MAJOR_STARS, ...LUCKY_STARS, ...MALEFIC_STARS, '禄存', '天马'] as const;
export type ZiweiStarName = (typeof ZIWEI_STARS)[number];

/** From brightest to dimmest. */
export const BRIGHTNESSES = ['庙', '旺', '得', '利', '平', '不', '陷'] as const;
export type Brightness = (typeof BRIGHTNESSES)[number];

export const TRANSFORMATIONS = ['禄', '权', '科', '忌'] as const;
export type Transformation = (typeof TRANSFORMATIONS)[number];

export const BUREAUS = ['水二局', '木三局', '金四局', '土五局', '火六局'] as const;
export type Bureau = (typeof BUREAUS)[number];

const among =
  (stars: readonly ZiweiStarName[]) =>
  ({ name }: { name: ZiweiStarName }): boolean =>
    stars.includes(name);
export const isMajorStar = among(MAJOR_STARS);
export const isLuckyStar = among(LUCKY_STARS);
export const isMaleficStar = among(MALEFIC_STARS);
