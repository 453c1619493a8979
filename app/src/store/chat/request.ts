import type { Focus } from '@astrology/contract/attachment';
import { factsOf, type ChatRequest } from '@astrology/contract/chat';
import type { Exchange } from '@astrology/contract/conversation';
import type { Topic, Turn } from '@astrology/contract/turn';
import { understandTurn } from '@astrology/guide/understanding';
import { localToday } from '../../helpers/dates';
import { currentLanguage } from '../../helpers/i18n';
import type { Account } from '../account';
import { archiveOf } from '../ArchiveStore';
import { attachmentFor } from './attachments';
import type { UnsentQuestion } from './UnsentStore';

/** Topics that can be about anything, and so do not change the subject. */
const OPEN_TOPICS: readonly Topic[] = ['explain', 'decision', 'smalltalk', 'unclear'];

/** A chart, passage or reading stays in view until the user turns to a new subject. */
function carriedFocus(text: string, turn: Turn, last: Exchange | undefined): Focus | null {
  const continues =
    turn.followsUp || OPEN_TOPICS.includes(turn.topic) || last?.answer.details?.followUps.includes(text);
  return (continues && last?.question.focus) || null;
}

/** Reads the archive as it is now, so an edited birth is used and a deleted person is left out. */
export async function requestFor(
  question: UnsentQuestion,
  last: Exchange | undefined,
  account: Account,
): Promise<ChatRequest> {
  const { id, conversationId, text } = question;
  const archive = archiveOf(account);
  const today = localToday();
  const attached = question.personIds.filter((personId) => archive.get(personId));
  const turn = understandTurn({
    text,
    today,
    attached,
    people: archive.people,
    previous: last?.question.turn ?? null,
    language: currentLanguage(),
  });
  const sent = new Set([archive.self?.id, ...attached, ...turn.subjects]);
  const people = archive.people.filter((person) => sent.has(person.id)).map(factsOf);
  const focus = question.focus ?? carriedFocus(text, turn, last);
  const request = { id, conversationId, text, today, turn, people, focus };
  return { ...request, attachment: turn.referral ? null : await attachmentFor(request, account) };
}
