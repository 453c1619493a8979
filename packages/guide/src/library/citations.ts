import type { CitedPassage } from '@astrology/contract/library';
import { CLASSICS } from '../content/classics';
import { DATE_PASSAGES } from '../dates/passages';

/** Every passage that the guide or date selection cites, with our own model-written commentary. */
export const CITED_PASSAGES: readonly CitedPassage[] = [
  ...Object.values(CLASSICS).map(({ citation, idea }) => ({ citation, commentary: idea })),
  ...Object.values(DATE_PASSAGES),
];

export const citedIn = (workId: string): CitedPassage[] =>
  CITED_PASSAGES.filter(({ citation }) => citation.workId === workId);
