import { randomUUID } from 'node:crypto';
import type { Exchange } from '@astrology/contract/conversation';
import type { Memory } from '@astrology/contract/memory';
import { clipped } from '@astrology/guide/titles';

const QUESTION_LENGTH = 200;

/**
 * The memory that an exchange adds or changes, given its conversation's earlier ones.
 * Small talk, definitions and anything medical, legal, financial or urgent leave none.
 */
export function memoryOf({ question, answer }: Exchange, earlier: readonly Memory[]): Memory | null {
  const { topic, subjects, referral, followsUp, move } = question.turn;
  if (referral || subjects.length === 0 || topic === 'smalltalk' || topic === 'unclear') return null;

  const asked = clipped(question.text, QUESTION_LENGTH);
  const practice = answer.details?.practice ?? null;
  const continued = earlier.findLast(
    (memory) =>
      memory.topic === topic &&
      memory.personIds.join() === subjects.join() &&
      (followsUp || memory.question === asked),
  );
  if (continued) return practice ? { ...continued, practice } : null;
  if (followsUp && move && move !== 'compare') return null;

  const { conversationId, createdAt } = question;
  return {
    id: randomUUID(),
    conversationId,
    personIds: subjects,
    topic,
    question: asked,
    practice,
    createdAt,
  };
}
