import type { ChatRequest } from '@astrology/contract/chat';
import type { Reply } from '@astrology/contract/reply';
import { planReply, type ReplyPlan } from '@astrology/guide/plan';
import { writeReply } from '@astrology/guide/wording';
import type { Past } from './exchange';
import { specialistReply } from './specialists';

/** The built-in reply. A specialist's has no plan: its text is what a language model is asked to reword. */
export interface Draft extends Reply {
  plan: ReplyPlan | null;
}

export function draftReply(request: ChatRequest, { exchanges, memory }: Past): Draft {
  const { turn, people, today } = request;
  const history = exchanges.flatMap(({ answer }) => answer.details ?? []);
  const special = turn.referral ? null : specialistReply({ ...request, history });
  if (special) return { ...special, plan: null };
  const plan = planReply({ turn, people, today, history, memory });
  return { ...writeReply(plan), plan };
}
