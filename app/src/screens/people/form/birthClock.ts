import { wallTimeOf, type CivilDate } from '@astrology/engine/civil';
import { readClock, solarMomentOfClock, type ClockRule } from '@astrology/engine/time';
import { readTypedTime } from '../../../helpers/typed/time';
import { readBirthDate } from './birthDate';
import type { PersonDraft } from './personDraft';

export type ClockQuestion = { kind: 'summer'; minutes: number } | { kind: 'gap' | 'overlap'; time: string };

/** What the history of the birth place's clocks leaves open, once date, time and place are all given. */
export function clockQuestionOf(draft: PersonDraft, today: CivilDate): ClockQuestion | null {
  const { date } = readBirthDate(draft, today);
  const time = readTypedTime(draft.time);
  if (!date || !time || !draft.place || draft.timeUnknown) return null;

  const clock = wallTimeOf(date, time);
  const { kind } = readClock(draft.place.tzName, clock);
  if (kind !== 'unique') return { kind, time };
  const minutes = solarMomentOfClock(clock, draft.place).summerMinutes;
  return minutes > 0 ? { kind: 'summer', minutes } : null;
}

/** Drops an answer to a question that no longer arises. Undefined while an answer is owed. */
export function settledClockRule(question: ClockQuestion | null, answer: ClockRule): ClockRule | undefined {
  if (!question) return 'zone';
  if (question.kind === 'summer') return answer === 'standard' ? answer : 'zone';
  return answer === 'before' || answer === 'after' ? answer : undefined;
}
