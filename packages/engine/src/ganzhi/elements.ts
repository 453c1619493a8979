import { cyclic, tabulate } from './cycle';

/** In generating order: each feeds the next and controls the one after. */
export const ELEMENTS = ['wood', 'fire', 'earth', 'metal', 'water'] as const;
export type Element = (typeof ELEMENTS)[number];

export const ELEMENT_ROLES = ['companion', 'output', 'wealth', 'officer', 'resource'] as const;
/** What another element is to a subject: the same, fed by it, controlled by it, controlling it or feeding it. */
export type ElementRole = (typeof ELEMENT_ROLES)[number];

const ELEMENT_INDEX = tabulate(ELEMENTS, (_, index) => index);

export function roleOf(subject: Element, other: Element): ElementRole {
  return cyclic(ELEMENT_ROLES, ELEMENT_INDEX[other] - ELEMENT_INDEX[subject]);
}

export function elementInRole(subject: Element, role: ElementRole): Element {
  return cyclic(ELEMENTS, ELEMENT_INDEX[subject] + ELEMENT_ROLES.indexOf(role));
}
