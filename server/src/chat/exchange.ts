import type { ChatRequest } from '@astrology/contract/chat';
import {
  answerIdOf,
  type AnswerMessage,
  type Exchange,
  type Receipt,
} from '@astrology/contract/conversation';
import type { Memory } from '@astrology/contract/memory';

export type WrittenAnswer = Pick<AnswerMessage, 'text' | 'details' | 'model' | 'wasStopped'>;

/** What was said before a question. */
export interface Past {
  /** The latest of this conversation, oldest first. */
  exchanges: Exchange[];
  /** From other conversations, the latest first. */
  memory: Memory[];
}

const receiptOf = ({ today, people, attachment }: ChatRequest): Receipt => ({
  today,
  people: people.map(({ chart: { gender, pillars }, ...person }) => ({
    ...person,
    chart: { gender, pillars },
  })),
  attachment: attachment?.kind ?? null,
});

export function exchangeOf(request: ChatRequest, written: WrittenAnswer, createdAt: string): Exchange {
  const { id, conversationId, text, turn, focus, people } = request;
  const shared = {
    conversationId,
    personIds: people.filter(({ relationship }) => relationship !== 'self').map((person) => person.id),
    chartIds: focus?.kind === 'chart' && focus.chartId ? [focus.chartId] : [],
    quote: focus?.kind === 'quote' ? focus.quote : null,
    status: 'done' as const,
    createdAt,
  };
  return {
    question: { ...shared, id, role: 'user', text, turn, focus, receipt: receiptOf(request) },
    answer: { ...shared, ...written, id: answerIdOf(id), role: 'assistant', quote: null },
  };
}
