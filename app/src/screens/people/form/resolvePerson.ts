import { ALIAS_COUNT, NAME_LENGTH, nameSchema, personSchema, type Person } from '@astrology/contract/person';
import type { ResolverResult } from 'react-hook-form';
import { localToday } from '../../../helpers/dates';
import { i18n } from '../../../helpers/i18n';
import { readTypedTime } from '../../../helpers/typed/time';
import { clockQuestionOf, settledClockRule } from './birthClock';
import { readBirthDate } from './birthDate';
import { splitAliases, type PersonDraft } from './personDraft';

function timeSourceOf(
  birthTime: Person['birthTime'] | undefined,
  before: Partial<Person>,
): Person['timeSource'] {
  if (!birthTime) return 'unknown';
  return before.timeSource === 'rectified' && birthTime === before.birthTime ? 'rectified' : 'known';
}

/** The draft as a record, or a message for every field that stands in the way. */
export function resolvePerson(
  draft: PersonDraft,
  before: Partial<Person>,
): ResolverResult<PersonDraft, Person> {
  const t = i18n.getFixedT(null, 'people', 'errors');
  const today = localToday();
  const birth = readBirthDate(draft, today);
  const birthTime = draft.timeUnknown ? null : readTypedTime(draft.time);
  const aliases = splitAliases(draft.aliases);
  const clockRule = settledClockRule(clockQuestionOf(draft, today), draft.clockRule);

  const problems = Object.entries({
    name: !nameSchema.safeParse(draft.name).success && t('name', { length: NAME_LENGTH }),
    relationship: !draft.relationship && t('choose'),
    aliases:
      !personSchema.shape.aliases.safeParse(aliases).success &&
      t('aliases', { most: ALIAS_COUNT, length: NAME_LENGTH }),
    gender: !draft.gender && t('choose'),
    date: birth.error,
    time: birthTime === undefined && t('time'),
    place: !draft.place && t('place'),
    clockRule: !clockRule && t('choose'),
  }).flatMap(([field, message]) => (message ? [[field, { type: 'validate', message }] as const] : []));
  if (problems.length > 0) return { values: {}, errors: Object.fromEntries(problems) };

  const values = personSchema.parse({
    ...before,
    ...draft,
    ...draft.place,
    isSelf: draft.relationship === 'self',
    aliases,
    birthDate: birth.date,
    birthTime,
    timeSource: timeSourceOf(birthTime, before),
    clockRule,
    updatedAt: new Date().toISOString(),
  });
  return { values, errors: {} };
}
