import { roleOf, type Element, type ElementRole } from '../ganzhi';

export type Relative = '兄弟' | '子孙' | '妻财' | '官鬼' | '父母';

const RELATIVES: Record<ElementRole, Relative> = {
  companion: '兄弟',
  output: '子孙',
  wealth: '妻财',
  officer: '官鬼',
  resource: '父母',
};

/** 六亲: the five roles under their family names. */
export const relativeOf = (self: Element, other: Element): Relative => RELATIVES[roleOf(self, other)];
