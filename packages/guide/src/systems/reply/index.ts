import { isNatalSystem, type ChartAttachment, type ChartSystem } from '@astrology/contract/chart';
import type { Bilingual, Language } from '@astrology/contract/primitives';
import type { Reply, ReplyDetails } from '@astrology/contract/reply';
import type { Referral, Turn } from '@astrology/contract/turn';
import type { CivilDate } from '@astrology/engine/civil';
import { cyclic } from '@astrology/engine/ganzhi';
import { CRISIS_HELP, REFERRAL_LINES } from '../../safety';
import { explainItems } from '../explain';
import type { Explanation } from '../explain/explanation';
import { focusName, questionAbout } from '../items';
import { readChart, type ChartReading } from '../reading';
import { markdownOf, say, type Passage } from '../../sentence';
import * as passages from './passages';
import { angleOf, isSameItem, itemNamedIn, pointsAtChart, type Angle } from './request';

export interface ChartQuestion {
  text: string;
  turn: Turn;
  today: CivilDate;
  /** The conversation's earlier replies, oldest first. */
  history: ReplyDetails[];
}

/** An angle on one item, or on the whole chart when there is none. */
interface Subject {
  angle: Angle;
  item?: Explanation;
}

const FOLLOW_UPS = {
  overall: questionAbout(null),
  reasons: say('How was the verdict reached?', '这个结论是怎么得出的？'),
  advice: say('What should I do with this?', '那我该怎么做？'),
  method: say('How was this chart cast?', '这张盘是怎么排出来的？'),
};

/** A reply's evidence chip names what it was about, which is how a follow-up finds its subject. */
function lastSubject(
  system: ChartSystem,
  items: Explanation[],
  history: ReplyDetails[],
): Pick<Subject, 'item'> | undefined {
  const label = history.at(-1)?.evidence?.[0]?.label;
  return [undefined, ...items]
    .map((item) => ({ item }))
    .find(({ item }) =>
      Object.values(focusName({ system, item: item?.item ?? null })).some((name) => name === label),
    );
}

function chooseSubject(
  { focus, chart }: ChartAttachment,
  items: Explanation[],
  { text, turn, history }: ChartQuestion,
): Subject | null {
  const named = itemNamedIn(text, items);
  if (named) return { angle: 'overall', item: named };

  const last = lastSubject(chart.system, items, history);
  const isOnChart = last !== undefined || history.length === 0 || pointsAtChart(text);
  if (!isOnChart) return null;
  const { item } = last ?? { item: items.find((each) => isSameItem(each.item, focus.item)) };
  const angle = angleOf(text, turn);
  if (angle === 'plain') return { angle, item };
  if (angle === 'same' && last && turn.move === 'why') return { angle: 'reasons', item };
  if (angle === 'same')
    return last && turn.move === 'elaborate'
      ? { angle: item ? 'overall' : 'reasons' }
      : { angle: 'overall', item };
  if (angle) return { angle };
  // "So will it work out?" asks for a cast's verdict. Of a birth chart, the general writer answers it better.
  return !isNatalSystem(chart.system) && ['unclear', 'decision'].includes(turn.topic)
    ? { angle: 'overall' }
    : null;
}

function answer({ angle, item }: Subject, reading: ChartReading, system: ChartSystem): Passage {
  switch (angle) {
    case 'overall':
      return item ? passages.itemPassage(item) : passages.overallPassage(reading);
    case 'reasons':
      return item ? passages.itemGroundsPassage(item, system) : passages.reasonsPassage(reading);
    case 'plain':
      return item ? passages.plainItemPassage(item) : passages.plainPassage(reading);
    case 'advice':
      return passages.advicePassage(reading);
    case 'method':
      return passages.methodPassage(system);
  }
}

/** Terms and method can still be taught, but nothing is said of how the matter stands. */
function decline({ angle, item }: Subject, referral: Referral, system: ChartSystem): Passage {
  if (referral === 'crisis') return [say(CRISIS_HELP.en.body, CRISIS_HELP.zh.body)];
  const lesson = angle === 'method' ? passages.methodPassage(system) : [];
  return [...(item ? passages.definitionPassage(item) : lesson), REFERRAL_LINES[referral]];
}

function followUpsAfter(
  { angle, item }: Subject,
  items: Explanation[],
  hasVerdict: boolean,
  language: Language,
): ReplyDetails['followUps'] {
  const onward = (steps: number): Bilingual =>
    questionAbout(cyclic(items, (item ? items.indexOf(item) : -1) + steps).item);
  const others = Object.entries(FOLLOW_UPS).flatMap(([key, question]) => (key === angle ? [] : [question]));
  const withVerdict = item
    ? [FOLLOW_UPS.overall, onward(1), FOLLOW_UPS.method]
    : [...others.slice(-3, -1), onward(1)];
  const questions = hasVerdict ? withVerdict : [1, 2, 3].map(onward);
  return [cyclic(questions, 0)[language], cyclic(questions, 1)[language], cyclic(questions, 2)[language]];
}

/** Answers a message about the chart in focus. Null leaves a message about anything else to the general writer. */
export function wordChart(attachment: ChartAttachment, question: ChartQuestion): Reply | null {
  const { chart, focus } = attachment;
  const { language, referral } = question.turn;
  if (referral) return null;
  const items = explainItems(chart, focus.item, question.today);
  const subject = chooseSubject(attachment, items, question);
  if (!subject) return null;

  const reading = readChart(chart, question.today);
  const passage =
    'referral' in reading
      ? decline(subject, reading.referral, chart.system)
      : answer(subject, reading, chart.system);
  const label = focusName({ system: chart.system, item: subject.item?.item ?? null })[language];
  return {
    text: markdownOf(passage, language),
    details: {
      followUps: followUpsAfter(subject, items, 'verdict' in reading, language),
      evidence: [{ label, chartId: focus.chartId ?? undefined, personId: focus.personId ?? undefined }],
    },
  };
}
