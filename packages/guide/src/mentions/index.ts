export type { MentionContext, Mentions, MentionSpan, PersonOffer, WhichQuestion } from './types';
export { generationOf, kinLabel, SUGGESTED_KIN_ALIASES } from './archive/describe';
export { resolveMentions } from './resolveMentions';
