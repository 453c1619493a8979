import type { ChatRequest } from '@astrology/contract/chat';
import { answerIdOf, exchangesIn, type Conversation, type Exchange } from '@astrology/contract/conversation';
import { HISTORY_REPLIES } from '@astrology/guide/plan';
import { previewOf, titleFor } from '@astrology/guide/titles';
import { ApiError } from '../http/errors';
import type { RecordRepository } from '../records/RecordRepository';
import { exchangeOf, type Past, type WrittenAnswer } from './exchange';
import { memoryOf } from './memory';

const MEMORIES_RECALLED = 100;

function conversationAfter(
  conversation: Conversation,
  request: ChatRequest,
  { answer }: Exchange,
): Conversation {
  const title = conversation.hasWorkingTitle ? titleFor(request) : null;
  return {
    ...conversation,
    ...(title && { title, hasWorkingTitle: false }),
    personIds: [...new Set([...(conversation.personIds ?? []), ...answer.personIds])],
    preview: previewOf(answer.text),
    updatedAt: answer.createdAt,
  };
}

export type OwnRecords = ReturnType<RecordRepository['of']>;

export async function storedExchange(records: OwnRecords, questionId: string): Promise<Exchange | undefined> {
  const question = await records.get('messages', questionId);
  const answer = await records.get('messages', answerIdOf(questionId));
  if (question?.role === 'user' && answer?.role === 'assistant') return { question, answer };
  if (question ?? answer) throw new ApiError('conflict', 'That id belongs to another message');
}

/** The stored side of one question: what came before it, and what it leaves behind. */
export class Transcript {
  constructor(
    private readonly records: OwnRecords,
    private readonly request: ChatRequest,
    private readonly now: () => Date,
  ) {}

  /** A device that has not yet heard of a deletion must not bring the person back into a reply. */
  async requireRecords(): Promise<void> {
    if (!(await this.records.get('conversations', this.request.conversationId))) {
      throw new ApiError('notFound', 'No such conversation');
    }
    for (const { id } of this.request.people) {
      if (!(await this.records.get('people', id)))
        throw new ApiError('gone', 'An attached person is not in the archive');
    }
  }

  async past(): Promise<Past> {
    const { conversationId } = this.request;
    const messages = await this.records.list('messages', {
      within: conversationId,
      last: 2 * HISTORY_REPLIES,
    });
    const memories = await this.records.list('memories', { last: MEMORIES_RECALLED });
    return {
      // A question loses its receipt when someone in it is deleted.
      exchanges: exchangesIn(messages).filter(({ question }) => question.receipt),
      memory: memories.filter((memory) => memory.conversationId !== conversationId).reverse(),
    };
  }

  /** Null if the conversation was deleted while the answer was written. */
  async keep(written: WrittenAnswer): Promise<Exchange | null> {
    const { conversationId } = this.request;
    const exchange = exchangeOf(this.request, written, this.now().toISOString());
    const earlier = await this.records.list('memories', { within: conversationId, last: MEMORIES_RECALLED });
    const memory = memoryOf(exchange, earlier);
    return this.records.transact(async (writer) => {
      if (!(await writer.put('messages', exchange.question))) return null;
      await writer.put('messages', exchange.answer);
      await writer.update('conversations', conversationId, (stored) =>
        conversationAfter(stored, this.request, exchange),
      );
      if (memory) await writer.put('memories', memory);
      return exchange;
    });
  }
}
