import type { Bilingual } from '@astrology/contract/primitives';
import type { ReadingAttachment } from '@astrology/contract/readings';
import type { Reply } from '@astrology/contract/reply';
import type { Turn } from '@astrology/contract/turn';
import { cyclic } from '@astrology/engine/ganzhi';
import { findTerms } from '../glossary';
import { phraseTable, plainWords } from '../phrases';
import { bold, bullets, en, markdownOf, paragraph, say, zh, type Passage } from '../sentence';
import { OUTLOOK_NAMES, SYSTEM_NAMES } from '../systems';
import { ADVICE, methodPassage, overallPassage, reasonsPassage } from '../systems/reply/passages';
import { angleOf } from '../systems/reply/request';
import { agreementPassage, counselPassage, headlineOf, jointVerdict, mainFactorOf } from './synthesis';
import { readSystem, synthesisOf, type SystemReading } from './synthesis';

const { differing } = phraseTable(
  { differing: 'disagree*, differ*, agree, conflict*, contradict*, which ~ (to|should i) (trust|believe)' },
  { differing: '分歧, 不一致, 不一样, 矛盾, 一致, 信哪' },
);

const FOLLOW_UPS = {
  reasons: say('How was the verdict reached?', '这个结论是怎么得出的？'),
  advice: say('What should I do with this?', '那我该怎么做？'),
  differing: say('Where do the systems disagree?', '几种方法的分歧在哪里？'),
};

const askAbout = ({ system }: SystemReading): Bilingual =>
  say(en`What does ${SYSTEM_NAMES[system]} say?`, zh`${SYSTEM_NAMES[system]}怎么说？`);

const groundsPassage = (readings: readonly SystemReading[]): Passage => [
  say(
    'Each system has one vote. This is what weighs most in each:',
    '每种方法各算一票，各自分量最重的依据是：',
  ),
  bullets(
    readings.map((reading) => {
      const [name, verdict] = [SYSTEM_NAMES[reading.system], OUTLOOK_NAMES[reading.verdict]];
      return paragraph([
        say(en`${bold(name)}: ${verdict}.`, zh`${bold(name)}：${verdict}。`),
        ...mainFactorOf(reading),
      ]);
    }),
  ),
];

function systemPassage(reading: SystemReading, text: string, turn: Turn): Passage {
  const angle = angleOf(text, turn);
  if (angle === 'method') return methodPassage(reading.system);
  const wantsReasons = angle === 'reasons' || /why|为什么/i.test(text);
  return [
    bold(SYSTEM_NAMES[reading.system]),
    ...(wantsReasons ? reasonsPassage(reading) : overallPassage(reading).slice(1)),
  ];
}

function jointPassage(readings: readonly SystemReading[], text: string, turn: Turn): Passage | null {
  if (differing.foundIn(plainWords(text)))
    return [...agreementPassage(readings), ...groundsPassage(readings)];
  const angle = angleOf(text, turn);
  if (angle === 'advice') return counselPassage(readings);
  if (angle === 'plain') return [headlineOf(readings), ADVICE[jointVerdict(readings)]];
  if (angle === 'reasons' || angle === 'method' || turn.move) return groundsPassage(readings);
  return angle || turn.topic === 'unclear' || turn.topic === 'decision' ? synthesisOf(readings) : null;
}

/** Follows up a multi-system reading. Null leaves a message about anything else to the general writer. */
export function wordReading(
  { charts, askedOn }: ReadingAttachment,
  { text, turn }: { text: string; turn: Turn },
): Reply | null {
  const { language } = turn;
  const readings = charts.flatMap(({ chart, chartId }) => {
    const reading = readSystem(chart, askedOn);
    return reading ? { ...reading, chartId } : [];
  });
  const terms = findTerms(text, { everyday: true });
  const named = readings.find(({ system }) => terms.includes(SYSTEM_NAMES[system].zh));
  const passage = named ? systemPassage(named, text, turn) : jointPassage(readings, text, turn);
  if (!passage || readings.length === 0) return null;

  const next = askAbout(cyclic(readings, named ? readings.indexOf(named) + 1 : 0));
  const open = Object.values(FOLLOW_UPS).filter((question) => question[language] !== text);
  return {
    text: markdownOf(passage, language),
    details: {
      followUps: [cyclic(open, 0)[language], cyclic(open, 1)[language], next[language]],
      evidence: (named ? [named] : readings).map(({ system, chartId }) => ({
        label: SYSTEM_NAMES[system][language],
        chartId,
      })),
    },
  };
}
