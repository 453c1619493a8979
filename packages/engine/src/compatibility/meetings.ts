import { branchesClash, branchesCombine, branchesHarm, branchesPunish, branchesShareFrame } from '../ganzhi';
import { elementOf, roleOf, stemsClash, stemsCombine } from '../ganzhi';
import type { Branch, ElementRole, Sign, Stem } from '../ganzhi';

type ElementMeeting = 'same' | 'feed' | 'overcome';
export type StemMeeting = 'pair' | 'clash' | ElementMeeting;
export type BranchMeeting = 'combine' | 'frame' | 'clash' | 'punish' | 'harm' | ElementMeeting;

const ELEMENT_MEETINGS: Record<ElementRole, ElementMeeting> = {
  companion: 'same',
  output: 'feed',
  resource: 'feed',
  wealth: 'overcome',
  officer: 'overcome',
};

export const elementMeeting = (a: Sign, b: Sign): ElementMeeting =>
  ELEMENT_MEETINGS[roleOf(elementOf(a), elementOf(b))];

export function stemMeeting(a: Stem, b: Stem): StemMeeting {
  if (stemsCombine(a, b)) return 'pair';
  return stemsClash(a, b) ? 'clash' : elementMeeting(a, b);
}

/** 贪合忘刑: where two rules apply, the combination counts. With none, the elements decide. */
export function branchMeeting(a: Branch, b: Branch): BranchMeeting {
  if (branchesCombine(a, b)) return 'combine';
  if (branchesShareFrame(a, b)) return 'frame';
  if (branchesClash(a, b)) return 'clash';
  if (branchesPunish(a, b)) return 'punish';
  return branchesHarm(a, b) ? 'harm' : elementMeeting(a, b);
}
