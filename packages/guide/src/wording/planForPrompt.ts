import type { ReplyPlan } from '../plan/types';

/** The plan in the reply's language alone, for a language model to word. */
export const planForPrompt = ({ language, kind, verdict, claims, ...plan }: ReplyPlan): object => ({
  kind,
  verdict: verdict.text[language],
  claims: claims.map(({ kind, text }) => ({ kind, text: text[language] })),
  practice: plan.advice.map((sentence) => sentence[language]),
  classic: plan.classic?.[language],
  question: plan.question?.[language],
});
