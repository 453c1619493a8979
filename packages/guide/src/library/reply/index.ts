import type { PersonFacts } from '@astrology/contract/bazi';
import type { ChatRequest } from '@astrology/contract/chat';
import type { Quote } from '@astrology/contract/library';
import type { Bilingual } from '@astrology/contract/primitives';
import type { Reply } from '@astrology/contract/reply';
import { analyseChart, stanceOf, type Stance } from '@astrology/engine/analysis';
import { ELEMENTS } from '@astrology/engine/ganzhi';
import { entriesIn } from '../../glossary';
import { phraseTable, plainWords } from '../../phrases';
import {
  bold,
  bullets,
  en,
  markdownOf,
  onlyIf,
  paragraph,
  say,
  sign,
  zh,
  type Passage,
} from '../../sentence';
import { ELEMENT_NAMES, baziTermName } from '../../terms';
import { searchKey, toSimplified } from '../../text';
import { escapeMarkdown } from '../../wording';
import { citedIn } from '../citations';

const { ownChart, thePassage } = phraseTable(
  {
    ownChart: 'my (chart|life|bazi), (to|for|about) me$',
    thePassage: 'passage, sentence, quote, this line, (this|that|it) mean*, explain (this|that|it)',
  },
  {
    ownChart: '我的(盘|命盘|八字|命), (和|跟|对)我',
    thePassage: '这[一](句|段), ^(这|那)[是]什么意思, 解释一下$',
  },
);

const FOLLOW_UPS = [
  say('How does this passage bear on my chart?', '这句话和我的命盘有什么关系？'),
  say('What do the classics say for me?', '古书里有没有适合我的话？'),
  say('What is my useful god?', '我的用神是什么？'),
] as const;

const STANCES: Record<Stance, Bilingual> = {
  useful: { en: 'the element that helps you most', zh: '正是你的用神' },
  favourable: { en: 'which your chart welcomes', zh: '是你所喜的' },
  idle: { en: 'which matters little to your chart', zh: '对你影响不大' },
  unfavourable: { en: 'which strains your chart', zh: '是你所忌的' },
};

const NO_TIE = say(
  'It names nothing that leads your own chart, so I will not force a link. Does it describe a situation that you know?',
  '这句话没有提到你命盘里的要素，我不硬往上套。它让你想起了自己的哪段经历吗？',
);

function placeOf({ passage, setting }: Quote): Passage {
  const quoted = `> ${escapeMarkdown(passage)}`;
  if (!setting) return [say(quoted, quoted)];
  const [english, chinese, chapter] = [setting.title.en, setting.title.zh, setting.chapterTitle].map(
    escapeMarkdown,
  );
  return [
    say(
      `This is from ${english} ${chinese}, in the chapter ${chapter}.`,
      `这句话出自《${chinese}》，在“${chapter}”一篇里。`,
    ),
  ];
}

function senseOf({ workId, passage, setting }: Quote): Passage {
  const own = citedIn(workId)
    .filter(({ citation }) => searchKey(passage).includes(searchKey(citation.phrase)))
    .map(({ commentary }) => paragraph([say('In my own words:', '用我的话说：'), commentary]));
  const { rendering } = setting ?? {};
  if (!rendering) {
    return own.length > 0
      ? own
      : [
          say(
            'This edition has no modern rendering of it, and I will not make one up.',
            '这个版本没有这句话的今译，我不凭空编造。',
          ),
        ];
  }
  if (!rendering.text) {
    return [
      ...own,
      say(
        'Its rendering covers a longer stretch, so read it beside the text in the Reader.',
        '它的译解对应的是一大段，请在阅读页里对照着看。',
      ),
    ];
  }
  const maker = rendering.isMachineMade ? { en: 'machine-made ', zh: '（机器生成）' } : '';
  const quoted = `> ${escapeMarkdown(rendering.text)}`;
  return [
    say(en`The library’s ${maker}rendering of its passage reads:`, zh`书中这一段的译文${maker}是：`),
    say(quoted, quoted),
    ...own,
  ];
}

function termsOf({ passage, setting }: Quote): Passage {
  const notes = [
    ...entriesIn(passage).map((entry) =>
      say(en`${entry}: ${entry.definition}`, zh`${entry}：${entry.definition}`),
    ),
    ...(setting?.words ?? []).map(({ word, pinyin, sense }) => {
      const note = escapeMarkdown(`${word} (${pinyin}): ${sense}`);
      return say(note, note);
    }),
  ];
  return notes.length > 0 ? [bold(say('Its terms', '其中的词语')), bullets(notes)] : [];
}

function tiesTo({ chart }: PersonFacts, passage: string): Bilingual {
  const { dayMaster, leadingGods, useful } = analyseChart(chart);
  const text = toSimplified(passage);
  const ties = [
    ...onlyIf(
      new RegExp(`${dayMaster}[木火土金水日]`).test(text),
      say(
        en`It speaks of ${sign(dayMaster)}, which is your own day master.`,
        zh`它讲到了${dayMaster}，正是你的日主。`,
      ),
    ),
    ...leadingGods
      .filter(({ god }) => text.includes(god))
      .map(({ god }) =>
        say(
          en`It names ${{ name: baziTermName(god) }}, one of your chart’s three leading gods.`,
          zh`它提到的${god}，是你盘里分量最重的三个十神之一。`,
        ),
      ),
    ...ELEMENTS.filter((element) => text.includes(ELEMENT_NAMES[element].zh)).map((element) => {
      const [name, stance] = [ELEMENT_NAMES[element], STANCES[stanceOf(useful, element)]];
      return say(en`It mentions ${name}, ${stance}.`, zh`它提到了${name}，${stance}。`);
    }),
  ];
  const limit = say(
    'One line of an old book is no verdict on a whole chart.',
    '古书里的一句话，断不了一整张盘。',
  );
  return ties.length > 0 ? paragraph([...ties, limit]) : NO_TIE;
}

/** Speaks about a quoted passage. Null leaves a message about anything else to the general writer. */
export function wordQuote(
  quote: Quote,
  { text, turn, people }: Pick<ChatRequest, 'text' | 'turn' | 'people'>,
): Reply | null {
  const { language, topic, move } = turn;
  const words = plainWords(text);
  const isAboutIt = thePassage.foundIn(words) || topic === 'unclear' || (move && turn.subjects.length === 0);
  if (!isAboutIt) return null;

  const ties = people
    .filter(({ relationship }) => relationship === 'self')
    .map((self) => tiesTo(self, quote.passage));
  const passage =
    ownChart.foundIn(words) && !/mean|意思/.test(words)
      ? ties
      : [...senseOf(quote), ...termsOf(quote), ...ties];
  return {
    text: markdownOf([...placeOf(quote), ...passage], language),
    details: { followUps: [FOLLOW_UPS[0][language], FOLLOW_UPS[1][language], FOLLOW_UPS[2][language]] },
  };
}
