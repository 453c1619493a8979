import type { Attachment } from '@astrology/contract/attachment';
import type { ChatRequest } from '@astrology/contract/chat';
import { dateFactsFor } from '@astrology/guide/dates';
import type { Account } from '../account';
import { chartAttachment } from '../chartAttachment';
import { currentPlaceOf } from '../CurrentPlaceStore';
import { multiReadingsOf } from '../readings/MultiReadingStore';

/** The facts that another feature adds to a question. They are worked out afresh for each send and retry. */
export async function attachmentFor(
  { focus, turn, people, today }: Omit<ChatRequest, 'attachment'>,
  account: Account,
): Promise<Attachment | null> {
  if (turn.topic === 'dates' && turn.dates) {
    const facts = dateFactsFor(turn.dates, {
      people: people.filter(({ id }) => turn.subjects.includes(id)),
      today,
      plan: account.plan.plan,
      place: currentPlaceOf(account).place,
    });
    return { kind: 'dates', facts };
  }
  if (!focus) return null;
  switch (focus.kind) {
    case 'quote':
      return focus;
    case 'chart':
      return chartAttachment(focus, account);
    case 'reading':
      return multiReadingsOf(account).attachmentFor(focus.readingId);
  }
}
