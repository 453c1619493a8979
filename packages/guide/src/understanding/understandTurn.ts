import type { KnownPerson } from '@astrology/contract/person';
import type { Language } from '@astrology/contract/primitives';
import { TURN_LIMITS, type Question, type Turn } from '@astrology/contract/turn';
import { yearOf, type CivilDate } from '@astrology/engine/civil';
import { resolveMentions, type Mentions } from '../mentions';
import { firstMeaning } from '../phrases';
import { concernIn } from '../safety';
import { cluesOf } from './clues';
import { featuresOfIntent, intentOf } from './intent';
import { readMessage, speaksOfSelf, type Message } from './message';
import { castOf, distinct, othersBefore, pointedAt, type Cast } from './people';
import { findPeriods } from './periods';
import { questionOf } from './question';
import { CUES } from './vocabulary';

export interface TurnRequest {
  text: string;
  today: CivilDate;
  /** The archive, the user included. */
  people: readonly KnownPerson[];
  previous: Turn | null;
  /** The other people that the composer settled on, when it has. */
  attached?: readonly string[];
  /** The app's language, for a first message with no words in it. */
  language?: Language;
}

function othersMeant(
  message: Message,
  mentions: Mentions,
  cast: Cast,
  attached: readonly string[] = mentions.attach,
): string[] {
  const chosen = attached.filter((id) => !mentions.attach.includes(id) && !cast.self.includes(id));
  const namesSomeone = mentions.spans.some(({ kind }) => kind !== 'pronoun');
  const found = namesSomeone || chosen.length > 0 ? mentions.attach : pointedAt(message, cast);
  const isRemoved = (id: string): boolean => mentions.attach.includes(id) && !attached.includes(id);
  return distinct(found, chosen).filter((id) => !isRemoved(id));
}

/** An age is that of the person spoken of, or else of whom the talk is about. */
function birthYearFor(message: Message, others: string[], cast: Cast, today: CivilDate): number {
  const [id] = [...others, ...(speaksOfSelf(message) ? [] : cast.before), ...cast.self];
  return yearOf(cast.people.find((person) => person.id === id)?.birthDate ?? today);
}

function asQuestion({
  language,
  move,
  referral,
  followsUp,
  thread,
  recentPeople,
  periodBefore,
  ...question
}: Turn): Question {
  return question;
}

const isAside = ({ topic }: Question): boolean => topic === 'smalltalk' || topic === 'unclear';

export function understandTurn({
  text,
  today,
  people,
  previous,
  attached,
  language = 'en',
}: TurnRequest): Turn {
  const cast = castOf(people, previous);
  const mentions = resolveMentions(text, people, { previous: othersBefore(cast), today });
  const message = readMessage(text, mentions.spans, previous?.language ?? language);
  const others = othersMeant(message, mentions, cast, attached);

  const latest = previous && !isAside(previous) ? asQuestion(previous) : null;
  const thread = previous?.thread ?? latest;
  const birthYear = birthYearFor(message, others, cast, today);
  // A first search for dates "in March" means the coming March, whichever year was last read.
  const startsAfresh =
    thread?.topic !== 'dates' && firstMeaning(CUES.dates, message.words) && !message.says('thatYear');
  const periods = findPeriods(message.words, {
    today,
    birthYear,
    earlier: startsAfresh ? [] : (thread?.periods ?? []),
  });
  // A definition has no period, so "and next year?" reaches past it.
  const last = periods.length > 0 ? thread : (latest ?? thread);

  const namesStranger = others.length === 0 && mentions.ask.length + mentions.offer.length > 0;
  const { referral, isWorrying } = concernIn(text);
  const clues = cluesOf(message, { others, namesStranger, periods, referral }, last);
  const { verdict, move } = intentOf(clues, last);
  const question = questionOf(
    verdict,
    { ...clues, move },
    { text, today, cast, last, periodBefore: previous?.periodBefore },
  );
  const pressesOn = question.followsUp || (question.topic === 'unclear' && !message.says('offTopic'));
  const carried = pressesOn && previous?.referral !== 'crisis' ? previous?.referral : null;
  const spokenOf = question.subjects.filter((id) => !cast.self.includes(id));
  return {
    ...question,
    language: message.language,
    move: isAside(question) ? null : move,
    referral: referral ?? carried ?? null,
    ...(isWorrying && { isWorrying }),
    thread: question.subjects.length > 0 && !isAside(question) ? null : thread,
    periodBefore: periods.length > 0 ? thread?.periods.at(-1) : previous?.periodBefore,
    recentPeople: distinct(others, spokenOf, cast.recent).slice(0, TURN_LIMITS.subjects),
  };
}

/** What the classifier learns from a message. None of it depends on the date or the archive. */
export function intentFeaturesOf(text: string): string[] {
  const message = readMessage(text, resolveMentions(text, []).spans, 'en');
  const periods = findPeriods(message.words, { today: '2000-01-01', birthYear: 1970, earlier: [] });
  return featuresOfIntent({ message, periods });
}
