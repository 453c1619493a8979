import type { PeriodScale, PeriodVerdict } from '@astrology/engine/analysis';
import type { ElementRole } from '@astrology/engine/ganzhi';
import type { Line } from '../line';

export const PERIOD_NAMES = {
  year: ['{year}', '{year}年'],
  age: ['{year} (age {age})', '{year}年（{age}岁）'],
  decade: ['the {pillar} decade ({first} to {last})', '{pillar}大运（{first}至{last}年）'],
  same: ['that {unit}', '这个{unit}'],
  month: ['{month} {year}', '{year}年{month}'],
} satisfies Record<string, Line>;

export const UNITS: Record<PeriodScale, Line> = {
  decade: ['decade', '大运'],
  year: ['year', '年'],
  month: ['month', '月'],
  day: ['day', '日'],
};

/** A period's theme in a child's life. */
export const CHILD_THEMES: Record<ElementRole, Line> = {
  companion: ['friends and doing things unaided', '交朋友和学着自己来'],
  output: ['play, talk and showing off a little', '玩耍、表达和显身手'],
  wealth: ['hands-on interests and new experiences', '动手和见世面'],
  officer: ['rules and expectations', '规矩和大人的期望'],
  resource: ['learning and being looked after', '学习和被照顾'],
};

export const TONES: Record<PeriodVerdict, Line> = {
  helpful: ['supportive', '偏顺'],
  mixed: ['mixed', '有顺有逆'],
  testing: ['demanding', '偏费力'],
};

/** The verdict on one period, when it is clear and when it is slight. No tense, so that the past reads well. */
export const OUTLOOKS: Record<PeriodVerdict, Record<'clear' | 'slight' | 'plain', Line>> = {
  helpful: {
    clear: [
      '{period} reads as one of your better stretches, and its theme is {theme}.',
      '{period}对你来说是顺的，主题是{theme}。',
    ],
    slight: [
      '{period} leans gently in your favour, and its theme is {theme}.',
      '{period}对你略偏顺，主题是{theme}。',
    ],
    plain: ['{period} has the wind behind you^.', '{period}，你是顺风。'],
  },
  mixed: {
    clear: [
      '{period} gives you^ about as much as it asks, and its theme is {theme}.',
      '{period}对你有得有失，大体持平，主题是{theme}。',
    ],
    slight: [
      '{period} is a mixed stretch for you^, in which a lot depends on how you handle~ {theme}.',
      '{period}对你有顺有逆，关键看怎么处理{theme}。',
    ],
    plain: [
      '{period} is some good and some hard for you^, with nothing extreme.',
      '{period}，你有好有难，都不极端。',
    ],
  },
  testing: {
    clear: [
      '{period} reads as uphill for you^, and what it tests you^ with is {theme}.',
      '{period}对你来说是上坡路，难处主要在于{theme}。',
    ],
    slight: [
      '{period} asks a little more of you^ than it gives, mostly through {theme}.',
      '{period}对你略偏费力，要留意的是{theme}。',
    ],
    plain: [
      '{period} is uphill for you^, which means slower and not impossible.',
      '{period}，你是上坡，慢一点，但走得动。',
    ],
  },
};

export const TIMING = {
  yearNotTurned: [
    'The BaZi year turns on {turn}, so until then the year is still {current}.',
    '八字的年份到{turn}立春才换，在那之前仍是{current}年。',
  ],
  yearNotOver: [
    'In BaZi that year is not over yet, since {current} runs until the Start of Spring on {turn}.',
    '按八字算，这一年还没过完，{current}年要到{turn}立春才结束。',
  ],
  ownAnimal: [
    'It is your own animal year, which custom calls unlucky, but I judge it by its elements like any other.',
    '这是你的本命年，民俗说不顺，我仍和别的年份一样按五行来看。',
  ],
  decadeDates: [
    'It opens around {from}, when you are~ {age}, and is read as one setting for all ten years.',
    '这步运约在{from}交入，那时你{age}岁，十年作为一个整体来看。',
  ],
  nextDecade: [
    'Your next decade, {pillar}, opens around {from} and turns toward {theme}.',
    '你的下一步大运是{pillar}，约在{from}交入，主题转向{theme}。',
  ],
  withinDecade: [
    'In the background stands {period}, a {tone} setting of {theme}.',
    '大背景是{period}，整体{tone}，讲的是{theme}。',
  ],
  beforeDecades: [
    'Your first luck decade only opens around {from}, so I am reading the year instead.',
    '你要到{from}前后才起运，所以这里先看流年。',
  ],
  otherSystem: [
    'I am reading the BaZi decade here; Zi Wei’s own periods are marked on a Zi Wei chart under Charts.',
    '这里看的是八字大运；紫微的大限，可以在排盘页的紫微命盘上看到。',
  ],
  undertone: [
    'Underneath runs a second theme, {theme}, from the branch of {pillar}.',
    '{pillar}的地支还带着一条暗线，是{theme}。',
  ],
  bestWindow: ['The easiest part is {range}, which favours {theme}.', '最顺的一段是{range}，利于{theme}。'],
  hardWindow: [
    'The most demanding part is {range}, when the thing to watch is {theme}.',
    '最费力的是{range}，要留意{theme}。',
  ],
  item: ['{period}: {tone}, with a theme of {theme}.', '{period}：{tone}，主题是{theme}。'],
  personItem: ['For you^ it is {tone}, with a theme of {theme}.', '对你{tone}，主题是{theme}。'],
  bestOf: [
    'Of these, {best} suits you^ best, with its theme of {theme}, and {worst} asks the most.',
    '比较下来，{best}对你最顺，主题是{theme}；{worst}最费力。',
  ],
  betterOf: [
    '{best} is easier for you^ than {worst}, and its theme is {theme}.',
    '对你来说，{best}比{worst}顺，主题是{theme}。',
  ],
  allAlike: [
    'All of that time reads as {tone} for you^, with {best} the pick of it.',
    '这段时间对你都{tone}，其中{best}相对最好。',
  ],
  monthDates: [
    'BaZi months turn on the solar terms, so {period} here means {range}.',
    '八字按节气分月，这里的{period}指{range}。',
  ],
  however: ['{line}', '不过，{line}'],
  evenOf: [
    'There is little between them for you^: they differ in theme more than in ease, with {best} slightly ahead.',
    '对你来说差别不大，不同的主要是主题，{best}略好一点。',
  ],
  easierFor: ['{period} goes more easily for you^ than for {other}.', '{period}，你比{other}更顺一些。'],
  sameFor: [
    '{period} treats {both} much alike, and reads as {tone}.',
    '{period}对{both}差不多，都是{tone}。',
  ],
  ease: [
    'The next real let-up for you^ runs from {range}, when the emphasis moves to {theme}.',
    '你下一段明显松快的日子是{range}，那时重心转向{theme}。',
  ],
  easeNow: [
    'By the chart you are~ already in an easier stretch, which lasts until {to} and favours {theme}.',
    '从盘上看，你已经在一段较松快的日子里了，一直到{to}，利于{theme}。',
  ],
  easeYear: [
    'For a whole year that is on your side, look to {period}, which opens on {from} and brings {theme}.',
    '要说整年都顺，得看{period}，从{from}开始，主题是{theme}。',
  ],
  easeAgain: ['The one after it runs from {range}.', '再下一段是{range}。'],
  plainEase: ['Things should feel lighter from {range}.', '{range}会轻松一些。'],
  onlyRelative: [
    'That is only by comparison, since in itself it reads as {tone}.',
    '这只是相对而言，它本身{tone}。',
  ],
  during: ['As for {period}, {line}', '单说{period}，{line}'],
  forPerson: ['On your side: {line}', '你这边：{line}'],
  notHard: [
    'The chart does not mark {period} as hard for you^, so if it feels that way, look at the circumstances too.',
    '盘上并没有把{period}标成你的难关，要是觉得难，也要看看现实里的原因。',
  ],
  bestTime: [
    'The best opening I can see for you^{forArea} is {period}, which brings {theme}.',
    '你{forArea}最好的时机是{period}，主题是{theme}。',
  ],
  hardTime: [
    'The stretch that asks most of you^{forArea} is {period}, when the thing to watch is {theme}.',
    '你{forArea}最需要留神的是{period}，难处在于{theme}。',
  ],
  runnerUp: [
    'After that I would name {period}, with its theme of {theme}.',
    '其次是{period}，主题是{theme}。',
  ],
  noEvents: [
    'A chart shows the weather of a time, and cannot promise or rule out any event in it.',
    '命盘看的是一段时间的气候，不能保证也不能排除哪件具体的事。',
  ],
  pastQuestion: [
    'Does {theme} match what you remember~ of {period}?',
    '回想{period}，{theme}这个主题对得上吗？',
  ],
  outOfRange: [
    'I can only read times between your birth and the end of 2099, so which time in that span shall I look at?',
    '我只能看你出生之后、2099年底之前的时间，想看其中哪一段？',
  ],
  rethinkTesting: [
    'A demanding period is one that takes effort, and people often count those among their best because of what they built.',
    '“费力”说的是要花力气，不少人恰恰因为那时做成了事，把它算作最好的日子。',
  ],
  rethinkHelpful: [
    'A supportive period only means that effort meets less resistance, and it cannot cancel a real loss or a bad situation.',
    '“顺”只是说用力时阻力小些，抵消不了真实的损失或糟糕的处境。',
  ],
} satisfies Record<string, Line>;
