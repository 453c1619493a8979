import type { ChatRequest } from '@astrology/contract/chat';
import { claimChecker, type ClaimSubject } from '@astrology/guide/claims';
import type { FastifyBaseLogger } from 'fastify';
import type { Draft } from './draft';

function subjectsOf({ people, attachment }: ChatRequest): ClaimSubject[] {
  const subjects = people.map(({ name, relationship, chart: { gender, pillars } }) => ({
    name,
    relationship,
    gender,
    pillars,
    isSelf: relationship === 'self',
  }));
  // A saved chart can outlive its person.
  return attachment?.kind === 'chart' && attachment.chart.system === 'bazi' && !attachment.focus.personId
    ? [...subjects, { name: 'this chart', isSelf: false, pillars: attachment.chart.payload.pillars }]
    : subjects;
}

/** Passes on only the sentences that agree with the request's charts and quote nothing new. */
export async function* checked(
  sentences: AsyncIterable<string>,
  request: ChatRequest,
  draft: Draft,
  log: FastifyBaseLogger,
): AsyncIterable<string> {
  const { today, text, attachment } = request;
  const quotations = [text, draft.text, ...(attachment?.kind === 'quote' ? [attachment.quote.passage] : [])];
  const faultIn = claimChecker({ today, people: subjectsOf(request), quotations });
  for await (const sentence of sentences) {
    const fault = faultIn(sentence);
    if (fault) log.warn({ fault }, 'A sentence was withheld');
    // A withheld sentence leaves its line breaks, or two paragraphs would run together.
    yield fault ? (/\n+$/.exec(sentence)?.[0] ?? '') : sentence;
  }
}
