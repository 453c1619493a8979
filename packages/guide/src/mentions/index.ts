export type { MentionContext, Mentions, MentionSpan, PersonOffer, WhichQuestion } from './types';
