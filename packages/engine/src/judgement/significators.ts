import type { Inquiry, Matter, Relative } from '../divination';
import type { ElementRole, PillarPosition, Stem } from '../ganzhi';
import type { QimenDoor, QimenGod, QimenStar } from '../qimen';
import type { ZiweiPalaceName } from '../ziwei';

/** A door, star, god or stem, the horse, or the stem of one of the cast's pillars. */
export type QimenMarker = QimenDoor | QimenStar | QimenGod | Stem | '驿马' | { stemOf: PillarPosition };

/** 用神: what stands for a matter in each system. */
interface Significators {
  roles: ElementRole[];
  pillar?: PillarPosition;
  palace: ZiweiPalaceName;
  qimen: [main: QimenMarker, second?: QimenMarker];
  /** For Liu Yao and Da Liu Ren. */
  relative?: Relative;
}

// prettier-ignore
const SIGNIFICATORS: Record<Matter, Significators> = {
  work: { roles: ['officer', 'resource'], palace: '官禄', qimen: ['开门'], relative: '官鬼' },
  livelihood: { roles: ['wealth', 'output'], palace: '财帛', qimen: ['生门', '戊'], relative: '妻财' },
  love: { roles: ['wealth'], pillar: 'day', palace: '夫妻', qimen: ['六合'], relative: '妻财' },
  parents: { roles: ['resource'], pillar: 'month', palace: '父母', qimen: [{ stemOf: 'year' }], relative: '父母' },
  home: { roles: ['resource'], pillar: 'month', palace: '田宅', qimen: [{ stemOf: 'year' }], relative: '父母' },
  study: { roles: ['resource'], pillar: 'month', palace: '父母', qimen: ['天辅', { stemOf: 'year' }], relative: '父母' },
  children: { roles: ['output'], pillar: 'hour', palace: '子女', qimen: [{ stemOf: 'hour' }], relative: '子孙' },
  friends: { roles: ['companion'], palace: '交友', qimen: [{ stemOf: 'month' }], relative: '兄弟' },
  siblings: { roles: ['companion'], palace: '兄弟', qimen: [{ stemOf: 'month' }], relative: '兄弟' },
  travel: { roles: [], palace: '迁移', qimen: ['驿马', '九天'] },
  other: { roles: [], palace: '命宫', qimen: [{ stemOf: 'hour' }] },
};

export const significatorsOf = ({ matter, gender }: Inquiry): Significators =>
  matter === 'love' && gender === 'female'
    ? { ...SIGNIFICATORS.love, roles: ['officer'], relative: '官鬼' }
    : SIGNIFICATORS[matter];
