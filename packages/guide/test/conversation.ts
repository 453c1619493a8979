import { factsOf } from '@astrology/contract/chat';
import type { Person } from '@astrology/contract/person';
import type { ReplyDetails } from '@astrology/contract/reply';
import type { Turn } from '@astrology/contract/turn';
import { HISTORY_REPLIES, planReply, type Recollection } from '../src/plan';
import { understandTurn } from '../src/understanding';
import { writeReply } from '../src/wording';

/** Talks with the built-in writer as the app and the server together would. */
export function conversation(people: Person[], { today = '2027-01-06', memory = [] as Recollection[] } = {}) {
  const history: ReplyDetails[] = [];
  const facts = people.map(factsOf);
  let previous: Turn | null = null;
  return (text: string) => {
    const turn = (previous = understandTurn({ text, today, people, previous }));
    const plan = planReply({ turn, people: facts, today, history: history.slice(-HISTORY_REPLIES), memory });
    const reply = writeReply(plan);
    history.push(reply.details);
    return { ...reply, turn, plan };
  };
}
