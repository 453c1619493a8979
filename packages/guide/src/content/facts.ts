import type { Element } from '@astrology/engine/ganzhi';
import type { Line } from './line';

export const ELEMENT_EMBLEMS: Record<Element, Line> = {
  wood: ['green and the east', '青绿色和东方'],
  fire: ['red and the south', '红色和南方'],
  earth: ['yellow and the place you already are', '黄色和本地'],
  metal: ['white and the west', '白色和西方'],
  water: ['black, deep blue and the north', '黑色、深蓝和北方'],
};

export const FACTS = {
  birthHour: [
    'The birth hour gives one pillar of four, so without it your day master and season still hold, while strength and the useful element are less sure.',
    '时辰只占四柱里的一柱：没有它，你的日主和月令照样能看，只是强弱和用神没那么有把握。',
  ],
  findingHour: [
    'A birth record is the best source, and failing that, Rectification on the Charts tab estimates the hour from life events.',
    '最可靠的是出生记录；实在查不到，可以用排盘页的“校正时辰”，从人生大事来推测。',
  ],
  emblems: [
    'Custom links {useful} with {emblems}, which can serve as a reminder but change nothing by themselves.',
    '民俗把{useful}配{emblems}，可以当个提醒，它们本身改变不了什么。',
  ],
  definition: ['{term} is {line}', '{term}：{line}'],
  siblings: [
    '{first} and {second} are one relationship in two polarities: the first is about {firstGist}, the second about {secondGist}.',
    '{first}和{second}是同一种生克关系，只差在阴阳：前者是{firstGist}，后者是{secondGist}。',
  ],
  inPerson: ['Someone with a lot of {term} tends to be {plain}.', '{term}重的人，往往{plain}。'],
  inPeriod: [
    'When {term} arrives in a year or decade, the theme is {theme}.',
    '流年或大运遇到{term}，主题就是{theme}。',
  ],
  neutral: [
    'No ten god is good or bad in itself, since it depends on what the rest of the chart needs.',
    '十神本身没有好坏，要看整张盘需要什么。',
  ],
  related: ['It helps to know that {term} is {line}', '顺带说说{term}：{line}'],
  imagine: ['Imagine having a lot of {term}: {line}', '假设盘里{term}很重：{line}'],
  unknownTerm: [
    'That term is not in my glossary, and I would rather not guess; could [you] give its Chinese name, or say where [you] saw it?',
    '这个词我的词表里没有，不想乱猜；能说说是在哪儿看到的，或者换个叫法吗？',
  ],
  chart: ['Your pillars, from the year onward, are {pillars}.', '你的八字从年柱起依次是{pillars}。'],
  elements: [
    'Your chart has most {most}, at {mostShare}%, and least {least}, at {leastShare}%.',
    '你盘里{most}最多，占 {mostShare}%；{least}最少，占 {leastShare}%。',
  ],
  missing: [
    'Your chart has no {missing} at all, even among the hidden stems.',
    '你的盘里没有{missing}，连藏干里也没有。',
  ],
  noneMissing: [
    'Nothing is missing from your chart, though {least} is scarcest, at {leastShare}%.',
    '你五行不缺，只是{least}最少，占 {leastShare}%。',
  ],
  missingIsNotNeeded: [
    'A scarce element is not automatically a needed one, and nothing has to be bought or renamed to supply it.',
    '少的不一定就是需要的，也用不着靠买东西或改名字来补。',
  ],
  sides: [
    'Your chart also welcomes {favourable}, and is most strained by {unfavourable}.',
    '你的盘也喜{favourable}，最忌的是{unfavourable}。',
  ],
  strong: [
    'Your day master is strong, which describes its support and is no better than being weak.',
    '你是身强，这说的是日主得到的支持多，并不比身弱更好。',
  ],
  weak: [
    'Your day master is weak, which describes its support and says nothing against your character.',
    '你是身弱，这说的是日主得到的支持少，与性格软弱无关。',
  ],
  follow: [
    'Yours is a following chart, too one-sided to be called simply strong or weak.',
    '你的盘是从格，力量一边倒，不能简单地说强或弱。',
  ],
  structure: [
    'Your chart has the {god} structure, so its organising theme is {gist}.',
    '你的格局以{god}立格，主线是{gist}。',
  ],
  animal: ['Your animal is the {animal}, from the year pillar {pillar}.', '你属{animal}，年柱是{pillar}。'],
  animalTurns: [
    'BaZi changes the animal at the Start of Spring, about 4 February, and it is only one of the eight characters.',
    '八字以立春（2月4日前后）换属相，而且它只是八个字里的一个。',
  ],
  has: ['Yes, you have~ {term}, in the {seats}.', '有，你的{term}见于{seats}。'],
  hasHidden: [
    'You have~ {term} only in stored form, inside the {seats}, so it shows less on the surface.',
    '你有{term}，不过只藏在{seats}里，表面上不太显。',
  ],
  hasNot: [
    'You do~ not have {term} in the birth chart, though passing years can bring it.',
    '你的原局里没有{term}，不过流年、大运会带来。',
  ],
  hasMeeting: ['Yes, your chart has a {term}, between {signs}.', '有，你盘里的{signs}构成{term}。'],
  seeChart: [
    'I cannot check {term} from here, but your full chart shows all that I calculate.',
    '{term}我在这里查不了，你的完整命盘上列着我能算的全部内容。',
  ],
} satisfies Record<string, Line>;

export const YEAR_START: readonly Line[] = [
  [
    'The BaZi year starts at the Start of Spring 立春, about 4 February, and so neither on 1 January nor at Chinese New Year.',
    '八字的一年从立春开始，在2月4日前后，既不是元旦，也不是春节。',
  ],
  [
    'Today still belongs to the year {current}, and the next one opens on {turn}.',
    '今天属于{current}年，下一年从{turn}开始。',
  ],
  [
    'Someone born in January or early February therefore often has a different animal here from the one they grew up with.',
    '所以一月到二月初出生的人，在这里的属相常和从小听说的不一样。',
  ],
];

export const YEAR_START_REASONS: readonly Line[] = [
  [
    'It is because BaZi reads the seasons, and seasons follow the sun.',
    '因为八字看的是时令，而时令跟着太阳走。',
  ],
  [
    'The Start of Spring lies midway between the winter solstice and the spring equinox, the same point of the sun’s path every year.',
    '立春在冬至和春分的正中间，每年都是太阳运行的同一个位置。',
  ],
  [
    'Chinese New Year follows the moon and wanders across a month, so it would put the same weather in different years.',
    '春节跟着月亮走，前后能差一个月，拿它分年，同样的节候就会落到不同的年份里。',
  ],
];

export const METHOD: readonly Line[] = [
  [
    'I calculate the four pillars from the birth’s true solar time, then read them by the balance of the five elements.',
    '我先按出生时的真太阳时排出四柱，再看五行的平衡。',
  ],
  [
    'The order is season, roots, strength, and then the element that best mends the chart’s main imbalance.',
    '次序是先看月令，再看通根和强弱，最后找出最能补救命局的那个五行。',
  ],
  [
    'A year or decade counts as supportive when it brings that element, and as demanding when it harms it.',
    '流年、大运带来这个五行就算顺，伤到它就算费力。',
  ],
  [
    'The method follows 滴天髓, in the tradition attributed to Liu Bowen, as Ren Tieqiao explained it; the practices are this app’s own addition.',
    '方法依据相传出自刘伯温一脉的《滴天髓》和任铁樵的阐释，那些小练习则是本应用自己加的。',
  ],
];
