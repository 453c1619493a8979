import type { Spirit } from '../almanac';
import { PURPOSES, type Purpose, type Taboo } from './types';

export const FOUR_VIRTUES: readonly Spirit[] = ['天德', '月德', '天德合', '月德合'];
export const VIRTUES: readonly Spirit[] = [...FOUR_VIRTUES, '天赦', '天愿'];

const SETTING_OUT: readonly Purpose[] = ['wedding', 'moving', 'travel'];
const TRADE: readonly Purpose[] = ['opening', 'signing'];

interface Veto {
  binds: readonly Purpose[];
  liftedBy?: readonly Spirit[];
  /** With this spirit on the day too, nothing lifts it. */
  sealedBy?: Spirit;
}

/** 卷十 and 卷十一; 岁破 is from 卷三十四. */
export const VETOES = new Map<Spirit, Veto>([
  ['月破', { binds: PURPOSES }],
  ['岁破', { binds: PURPOSES }],
  ['四离', { binds: PURPOSES }],
  ['四绝', { binds: PURPOSES }],
  ['上朔', { binds: PURPOSES }],
  ['四废', { binds: PURPOSES }],
  ['阴阳会冲', { binds: PURPOSES }],
  ['往亡', { binds: SETTING_OUT }],
  ['气往亡', { binds: SETTING_OUT }],
  ['月厌', { binds: SETTING_OUT }],
  ['归忌', { binds: ['moving'] }],
  ['天贼', { binds: ['travel'] }],
  ['巳日', { binds: ['travel'] }],
  ['四忌', { binds: ['wedding'] }],
  ['亥日', { binds: ['wedding'] }],
  ['八专', { binds: ['wedding'], liftedBy: ['天愿'] }],
  ['厌对', { binds: ['wedding'], liftedBy: VIRTUES }],
  ['四穷', { binds: ['wedding', ...TRADE], liftedBy: ['天愿'] }],
  // 五墓 meets 月德 only in the 午 and 子 months.
  ['五墓', { binds: PURPOSES, liftedBy: ['月德'] }],
  ['小耗', { binds: TRADE, liftedBy: VIRTUES, sealedBy: '劫煞' }],
  ['四耗', { binds: TRADE, liftedBy: [...FOUR_VIRTUES, '三合'] }],
  ['九空', { binds: TRADE, liftedBy: FOUR_VIRTUES }],
  ['五离', { binds: ['signing'], liftedBy: [...VIRTUES, '三合', '六合'] }],
]);

/** 卷十一 */
export const FAVOURS: Record<Purpose, ReadonlySet<Spirit>> = {
  wedding: new Set([...VIRTUES, '三合', '天喜', '六合', '不将']),
  moving: new Set([...VIRTUES, '月恩', '四相', '时德', '民日', '驿马', '天马', '成', '开']),
  opening: new Set(['天愿', '民日', '满', '成', '开', '五富']),
  travel: new Set([...VIRTUES, '月恩', '四相', '时德', '王日', '驿马', '天马', '建', '除', '天喜', '开']),
  signing: new Set(['天愿', '民日', '三合', '满', '六合', '五富', '五合']),
};

const COMMON_HARMS: readonly Spirit[] = ['平', '收', '劫煞', '灾煞', '月煞', '月刑', '月厌', '大时', '天吏'];

/** 卷十一: these are weighed by the six grades, and do not strike a day out by themselves. */
export const HARMS: Record<Purpose, ReadonlySet<Spirit>> = {
  wedding: new Set([...COMMON_HARMS, '闭', '月害']),
  moving: new Set([...COMMON_HARMS, '闭']),
  opening: new Set([...COMMON_HARMS, '闭', '月害']),
  travel: new Set([...COMMON_HARMS, '闭']),
  signing: new Set([...COMMON_HARMS, '月害']),
};

/** 卷十: days that are at best plain. */
export const CEILINGS: ReadonlySet<Spirit> = new Set(['晦日', '月忌', '分至', '癸亥']);

/** What families still mind. 红沙 is shown but never scored. */
export const TABOO_RULES: Record<Taboo, { binds: readonly Purpose[]; points: number }> = {
  杨公忌: { binds: PURPOSES, points: -6 },
  受死: { binds: PURPOSES, points: -6 },
  三娘煞: { binds: ['wedding'], points: -6 },
  鬼月: { binds: ['wedding', 'moving'], points: -6 },
  红沙: { binds: ['wedding'], points: 0 },
};
