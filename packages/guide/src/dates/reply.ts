import type { PersonFacts } from '@astrology/contract/bazi';
import type { DateFacts, DayFacts, SearchFacts } from '@astrology/contract/dates';
import type { Bilingual, Language } from '@astrology/contract/primitives';
import type { Reply, ReplyDetails } from '@astrology/contract/reply';
import type { Move, Turn } from '@astrology/contract/turn';
import type { CivilDate } from '@astrology/engine/civil';
import { NO_FILTER, byMerit, type Tier } from '@astrology/engine/dates';
import { escapeMarkdown } from '../wording/markdown';
import { explainDay, mainReasons, withSource, type Audience, type ExplainedReason } from './explain';
import { dayName, listOf, rangeName, weekdayName } from '../terms';
import { hoursText } from './hours';
import { eventName } from './names';
import * as lines from './replyLines';

interface Asked {
  turn: Pick<Turn, 'language' | 'move'>;
  people: readonly Pick<PersonFacts, 'id' | 'name' | 'relationship'>[];
  today: CivilDate;
}

type Voice = Audience & { today: CivilDate };

const VERDICTS: Record<Tier, Bilingual> = {
  recommended: { en: 'is a good day for', zh: '适合' },
  plain: { en: 'is usable, but not one I would pick for', zh: '只算平常，可用但不推荐用来' },
  avoid: { en: 'is a day to avoid for', zh: '不宜' },
};

const bullets = (reasons: readonly ExplainedReason[], language: Language): string =>
  reasons.map((reason) => `- ${escapeMarkdown(withSource(reason, language))}`).join('\n');

function hoursLine({ hours }: DayFacts, language: Language): string {
  const times = hoursText(hours, language);
  return times && { en: `Best hours where you are: ${times}.`, zh: `你所在地的吉时：${times}。` }[language];
}

function verdictLine({ date, tier, score }: DayFacts, { purpose, language, today }: Voice): string {
  const [day, verdict, event] = [dayName(date, today), VERDICTS[tier], eventName(purpose)];
  return {
    en: `**${day.en}** ${verdict.en} ${event.en}: ${score} out of 100.`,
    zh: `**${day.zh}**${verdict.zh}${event.zh}，${score}分。`,
  }[language];
}

function scoredList(days: readonly DayFacts[], { language, today }: Voice): string {
  const scored = ({ date, score }: DayFacts): string =>
    dayName(date, today)[language] + { en: ` (${score})`, zh: `（${score}分）` }[language];
  return listOf(days.map(scored), language);
}

function searchLine(facts: SearchFacts, { language, today, people, purpose }: Voice): string {
  const you = { en: 'you', zh: '你' }[language];
  const names = facts.personIds.map((id) =>
    escapeMarkdown(people.find((person) => person.id === id)?.name ?? you),
  );
  const [whom, range, event] = [listOf(names, language), rangeName(facts, today), eventName(purpose)];
  const weekdays = listOf(
    (facts.weekdays ?? []).map((weekday) => weekdayName(weekday)[language]),
    language,
  );
  const only = weekdays && { en: ` (${weekdays} only)`, zh: `（只看${weekdays}）` }[language];
  const [best] = facts.best;
  if (!best) {
    return {
      en: `No day from ${range.en}${only} is recommended for ${event.en} for ${whom}. I would rather look further than offer a poor one.`,
      zh: `${range.zh}${only}没有适合${whom}${event.zh}的吉日。与其将就，不如再往后看看。`,
    }[language];
  }
  const day = dayName(best.date, today);
  const count = facts.recommendedCount;
  const standing =
    count > 1
      ? { en: `the best of ${count} good days`, zh: `共有${count}个吉日，以这天最好` }
      : { en: 'the only good day', zh: '只有这一个吉日' };
  return {
    en: `For ${event.en} that suits ${whom}, I would choose **${day.en}**. At ${best.score} out of 100, it is ${standing.en} from ${range.en}${only}.`,
    zh: `${whom}${event.zh}，首选**${day.zh}**，${best.score}分。${range.zh}${only}${standing.zh}。`,
  }[language];
}

/** Which of several days wins, or else what beats the one that was asked about. */
function closingLine(facts: SearchFacts, explained: readonly DayFacts[], voice: Voice): string {
  const [top] = [...explained].sort(byMerit);
  if (top?.tier === 'recommended' && explained.length > 1) {
    const day = dayName(top.date, voice.today);
    return { en: `Of these, I would take **${day.en}**.`, zh: `相比之下，我会选**${day.zh}**。` }[
      voice.language
    ];
  }
  const others = scoredList(
    top ? facts.best.filter(({ score }) => score > top.score) : facts.best.slice(1),
    voice,
  );
  const lead = top ? { en: 'Better', zh: '更好的选择' } : { en: 'Also good', zh: '其次' };
  return others && { en: `${lead.en}: ${others}.`, zh: `${lead.zh}：${others}。` }[voice.language];
}

/** A bare "why?" is about the day that was offered, and "compare" about the best two. */
function daysToExplain({ asked, best }: SearchFacts, move: Move | null): DayFacts[] {
  if (asked.length > 0 || !move) return asked;
  return best.slice(0, move === 'compare' ? 2 : 1);
}

function reasonsToGive(day: DayFacts, voice: Voice, move: Move | null, isAlone: boolean): ExplainedReason[] {
  const reasons = explainDay(day, voice).filter(({ bearing }) => bearing !== 'scoring');
  if (move === 'simplify') return reasons.slice(0, 1);
  const inFull = isAlone && (day.tier === 'recommended' || move === 'elaborate');
  return inFull ? reasons : mainReasons(reasons);
}

const inLanguage = ([a, b, c]: lines.FollowUps, language: Language): ReplyDetails['followUps'] => [
  a[language],
  b[language],
  c[language],
];

function linkTo({ purpose, from, to, personIds, weekdays }: SearchFacts): ReplyDetails['dateLink'] {
  const [personId, ...otherPersonIds] = personIds;
  return { purpose, from, to, personId, otherPersonIds, filter: { ...NO_FILTER, weekdays } };
}

/** One link for each chapter cited. */
const citationsOf = (reasons: readonly ExplainedReason[]): ReplyDetails['citations'] =>
  reasons
    .filter(({ source }, index) => reasons.findIndex((other) => other.source === source) === index)
    .flatMap(({ citation, source }) => (citation ? [{ ...citation, label: source }] : []));

function wordSearch(facts: SearchFacts, { turn: { language, move }, people, today }: Asked): Reply {
  const others = people.filter(({ relationship }) => relationship !== 'self');
  const voice: Voice = { purpose: facts.purpose, language, today, people: others };
  const explained = daysToExplain(facts, move);
  const shown = (explained.length > 0 ? explained : facts.best.slice(0, 1)).map((day) => ({
    day,
    reasons: reasonsToGive(day, voice, move, explained.length === 1),
  }));
  const paragraphs = [
    move === 'disagree' ? lines.ALMANACS_DIFFER[language] : '',
    explained.length > 0 ? '' : searchLine(facts, voice),
    ...shown.flatMap(({ day, reasons }) => [
      explained.length > 0 ? verdictLine(day, voice) : '',
      bullets(reasons, language),
      hoursLine(day, language),
    ]),
    closingLine(facts, explained, voice),
  ];
  const followUps = lines.searchFollowUps(
    facts,
    explained.map(({ date }) => date),
    today,
  );
  return {
    text: paragraphs.filter(Boolean).join('\n\n'),
    details: {
      followUps: inLanguage(followUps, language),
      citations: citationsOf(shown.flatMap(({ reasons }) => reasons)),
      dateLink: linkTo(facts),
    },
  };
}

/** The guide's answer to a question about dates. */
export function wordDates(facts: DateFacts, asked: Asked): Reply {
  const { language } = asked.turn;
  if (facts.outcome === 'searched') return wordSearch(facts, asked);
  if (facts.outcome === 'needsPurpose')
    return {
      text: lines.ASK_PURPOSE[language],
      details: { followUps: inLanguage(lines.PURPOSE_FOLLOW_UPS, language) },
    };
  return {
    text: lines.problemLine(facts.outcome, facts, asked.today)[language],
    details: {
      followUps: inLanguage(lines.RANGE_FOLLOW_UPS, language),
      dateLink: { purpose: facts.purpose },
    },
  };
}
