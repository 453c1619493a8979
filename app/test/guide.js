import { answerIdOf } from '@astrology/contract/conversation';
import { sampleRecord } from '../../packages/contract/test/sampleRecords';
import { sessionOf } from './served';

/** The events with which the server answers a chat request. */
export function answerTo({ people, ...request }, text = '**Steady** and warm.') {
  const personIds = people.slice(1).map(({ id }) => id);
  const question = sampleRecord('messages', {
    ...request,
    personIds,
    chartIds: [],
    createdAt: new Date().toISOString(),
  });
  const details = { followUps: ['Why?', 'Say more', 'And next year?'] };
  const answer = {
    ...question,
    id: answerIdOf(question.id),
    role: 'assistant',
    text,
    model: null,
    wasStopped: false,
    details,
  };
  return [
    { type: 'chunk', text },
    { type: 'done', question, answer, quota: { ...sessionOf().user, chatUsedToday: 1 } },
  ];
}

export const guideRoutes = { 'POST /chat': ({ body }) => answerTo(body) };
