import type { ChartSystem } from '@astrology/contract/chart';
import type { Bilingual } from '@astrology/contract/primitives';
import type { Outlook } from '@astrology/engine/judgement';
import { fromGlossary, type Explanation } from '../explain/explanation';
import { itemName } from '../items';
import { OUTLOOK_NAMES, SCHOOLS, SYSTEM_NAMES } from '../lexicon';
import { withSign, type ChartReading } from '../reading';
import { bold, bullets, en, paragraph, say, zh, type Passage } from '../../sentence';

const LEADING_FACTORS = 3;

export const ADVICE: Record<Outlook, Bilingual> = {
  favourable: say(
    'Choose one concrete step and take it this week. A good sign is a reason to begin, and no reason to skip your usual checks.',
    '挑一件具体的小事，这周就动手。盘面顺是起步的理由，该核实的仍要核实。',
  ),
  mixed: say(
    'Try a small step that you can undo, and decide beforehand what result would make you go on or stop.',
    '先迈出可以回头的一小步，并事先想好：看到什么结果就继续，看到什么就停下。',
  ),
  unfavourable: say(
    'Slow down before you commit. Name the obstacle that you already suspect, and talk it over with someone who knows the situation.',
    '先别急着定下来。把你隐约担心的那个障碍说清楚，再找了解情况的人商量。',
  ),
};

export const definitionPassage = ({ item, what }: Explanation): Passage => [
  bold(itemName(item)),
  paragraph(what),
];

export const itemPassage = (explanation: Explanation): Passage => [
  ...definitionPassage(explanation),
  bold(say('Its role here', '在此盘中的作用')),
  paragraph(explanation.role),
  bold(say('What it meets', '与周围的关系')),
  bullets(explanation.meets),
];

export const plainItemPassage = ({ role }: Explanation): Passage => [
  paragraph([say('In short:', '简单说：'), ...role.slice(0, 2)]),
];

export const itemGroundsPassage = ({ meets }: Explanation, system: ChartSystem): Passage => [
  say(
    'Its meaning is the traditional one. How it plays out here follows from what it meets:',
    '它的含义沿用传统说法；在这张盘里如何表现，则取决于这些关系：',
  ),
  bullets(meets),
  say(en`The school: ${SCHOOLS[system]}`, zh`所用流派：${SCHOOLS[system]}`),
];

export const overallPassage = ({ verdict, headline, basis, factors }: ChartReading): Passage => [
  bold(OUTLOOK_NAMES[verdict]),
  headline,
  paragraph(basis),
  bullets(factors.slice(0, LEADING_FACTORS).map(({ text }) => text)),
  say(
    'Take it as a way to think things over. The choice stays yours.',
    '不妨把它当作思考的一个角度，决定仍在你自己。',
  ),
];

export const plainPassage = ({ headline, verdict }: ChartReading): Passage => [
  paragraph([say('In short:', '简单说：'), headline]),
  ADVICE[verdict],
];

export const reasonsPassage = ({ score, factors }: ChartReading): Passage => [
  factors.length > 0
    ? say('The verdict is the sum of these factors:', '结论由以下各项相加而来：')
    : say('Nothing on the board counts clearly for or against.', '盘中没有明显有利或不利的因素。'),
  bullets(
    factors.map(({ text, points }) =>
      say(en`${text} (${withSign(points)})`, zh`${text}（${withSign(points)}）`),
    ),
  ),
  say(
    `That makes ${withSign(score)}. From +2 a chart reads as favourable, and from −2 as unfavourable. The rules are traditional and the weights are this app’s own, so trust what you know of the situation first.`,
    `合计 ${withSign(score)}。达到 +2 算偏顺，低至 −2 算偏阻。规则出自传统，分值是本应用自定的，请以你了解的实际情况为先。`,
  ),
];

export function advicePassage({ verdict, factors }: ChartReading): Passage {
  const [help, hindrance] = [
    factors.find(({ points }) => points > 0),
    factors.find(({ points }) => points < 0),
  ];
  const pointers = [
    help && paragraph([say('In your favour:', '可以借力之处：'), help.text]),
    hindrance && paragraph([say('To watch:', '需要留意之处：'), hindrance.text]),
  ];
  return [ADVICE[verdict], bullets(pointers.filter((pointer) => pointer !== undefined))];
}

export const methodPassage = (system: ChartSystem): Passage => [
  ...fromGlossary(SYSTEM_NAMES[system].zh),
  SCHOOLS[system],
  say(
    'The chart is worked out by fixed rules, on true solar time. I only put it into words.',
    '盘是按真太阳时、依固定规则排出的，我只负责把它讲明白。',
  ),
];
