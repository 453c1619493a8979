import type { Fault, SeasonName } from '@astrology/engine/analysis';
import type { ElementRole, PillarPosition } from '@astrology/engine/ganzhi';
import type { Line } from './line';

export const PLACES: Record<PillarPosition | 'decade', Line> = {
  decade: ['decade', '运'],
  year: ['year', '年'],
  month: ['month', '月'],
  day: ['day', '日'],
  hour: ['hour', '时'],
};

export const SEASONS: Record<SeasonName, Line> = {
  spring: ['spring', '春天'],
  summer: ['summer', '夏天'],
  autumn: ['autumn', '秋天'],
  winter: ['winter', '冬天'],
};

export const SEATS = {
  stem: ['{place} stem {sign}', '{place}干{sign}'],
  branch: ['{place} branch {sign}', '{place}支{sign}'],
} satisfies Record<string, Line>;

/** Why a god is read, by the part of the chart that it is taken from. */
export const GOD_REASONS = {
  lead: [
    'The weightiest influence in your chart is {god}, found in the {seat}, and it stands for {gist}.',
    '你盘里分量最重的是{god}，见于{seat}，代表{gist}。',
  ],
  second: [
    'Next in weight in your chart comes {god}, in the {seat}, which adds {gist}.',
    '你盘里分量其次的是{god}，见于{seat}，添的是{gist}。',
  ],
  outer: [
    'What others meet first is read from the stems, and your {seat} shows {god}, which stands for {gist}.',
    '对外的一面看天干，你的{seat}透出{god}，代表{gist}。',
  ],
  inner: [
    'Private life is read from the branch under the day master, and your {seat} holds {god}, which stands for {gist}.',
    '内心和亲密关系看日支，你的{seat}里坐着{god}，代表{gist}。',
  ],
  work: [
    'Working life is read from the chart’s structure, and yours is set by {god} in the {seat}, which stands for {gist}.',
    '做事的路数看格局，你的格局取自{seat}里的{god}，代表{gist}。',
  ],
} satisfies Record<string, Line>;

export const REASONS = {
  godAgain: [
    'For {matter}, I am reading the {god} in your {seat}.',
    '说到{matter}，我看的是你{seat}的{god}。',
  ],
  dayMaster: [
    'Your day master, the character that stands for you^, is {dayMaster}, traditionally pictured as {image}.',
    '代表你本人的日主是{dayMaster}，传统上比作{image}。',
  ],
  rooted: [
    'Your day master has a root in the {seats}, which gives it staying power.',
    '你的日主在{seats}有根，所以有后劲。',
  ],
  rootless: [
    'Your day master has no root in any branch, so it depends on the help around it.',
    '你的日主在地支没有根，要靠周围的字来帮。',
  ],
  strong: [
    'About {support}% of the chart’s force stands with your day master, and I read it as strong, meaning that it wants outlets.',
    '全盘约 {support}% 的力量站在你的日主这边，我断为身强，也就是需要有处发挥。',
  ],
  weak: [
    'About {support}% of the chart’s force stands with your day master, and I read it as weak, meaning only that it wants backing.',
    '全盘约 {support}% 的力量站在你的日主这边，我断为身弱，意思只是需要借力。',
  ],
  follow: [
    'About {support}% of the chart’s force stands with your day master, which is so one-sided that I read it as following its main current.',
    '全盘约 {support}% 的力量站在你的日主这边，偏得很彻底，所以我按从格来看。',
  ],
  useful: [
    'The element that helps you^ most is {useful}, which in your chart means {need}.',
    '对你最有帮助的五行是{useful}，在这张盘里指的是{need}。',
  ],
  close: [
    'The strength of this chart is a close call, so hold that part lightly.',
    '这张盘的强弱很接近分界，这部分不妨只作参考。',
  ],
  noHour: [
    'I do not have your birth hour, so a quarter of the chart is missing from this.',
    '我没有你的出生时辰，这个判断少了四分之一的盘。',
  ],
  hourMatters: [
    'I do not have your birth hour, and {count} of the twelve possible hours would change which element helps most.',
    '我没有你的出生时辰，而十二个时辰里有 {count} 个会改变用神。',
  ],
  boundary: [
    'You were~ born close to the edge between two pillars, so a few minutes’ error in the recorded time would give a different chart.',
    '你出生的时刻靠近两柱的交界，记录差几分钟，就是另一张盘。',
  ],
  checkHour: [
    'It is also worth checking your recorded birth time, since a different hour changes a quarter of the chart.',
    '你的出生时间也值得再核对一下，时辰一变，四分之一的盘就变了。',
  ],
} satisfies Record<string, Line>;

export const SEASON_REASONS: Record<ElementRole, Line> = {
  companion: [
    'You were~ born in the {month} month, in {season}, when your own element is at its height.',
    '你生在{season}的{month}月，正是自己的五行当令的时候。',
  ],
  resource: [
    'You were~ born in the {month} month, in {season}, whose element feeds your own.',
    '你生在{season}的{month}月，月令生扶日主。',
  ],
  output: [
    'You were~ born in the {month} month, in {season}, whose element draws on your own.',
    '你生在{season}的{month}月，日主的气被月令泄出去。',
  ],
  wealth: [
    'You were~ born in the {month} month, in {season}, whose element keeps your own hard at work.',
    '你生在{season}的{month}月，日主要费力去驾驭月令。',
  ],
  officer: [
    'You were~ born in the {month} month, in {season}, whose element presses on your own.',
    '你生在{season}的{month}月，月令克制日主。',
  ],
};

export const FAULTS: Record<Fault, Line> = {
  'much-resource': [
    'Your {dayMaster} is fed more than it can use, and {useful} is what puts that store to work.',
    '你的{dayMaster}得到的生扶多得用不完，要靠{useful}把积蓄用起来。',
  ],
  'many-companions': [
    'Your {dayMaster} has a great deal of its own element around it, and {useful} gives that force somewhere to go.',
    '你的{dayMaster}身边同类很多，要靠{useful}给这股力量找个去处。',
  ],
  'light-officer': [
    'Your {dayMaster} is strong and only lightly governed, and {useful} firms up its sense of purpose.',
    '你的{dayMaster}有力而约束偏轻，要靠{useful}把方向立稳。',
  ],
  'heavy-officer': [
    'Your {dayMaster} is under more pressure than it has backing for, and {useful} is what makes that pressure bearable.',
    '你的{dayMaster}受的压力大过得到的支持，要靠{useful}才担得住。',
  ],
  'much-output': [
    'Your {dayMaster} gives out more than it takes in, and {useful} is what refills it.',
    '你的{dayMaster}付出多、补给少，要靠{useful}来回补。',
  ],
  'heavy-wealth': [
    'Your {dayMaster} has more to manage than strength to manage it with, and {useful} evens the odds.',
    '你的{dayMaster}要管的事多过自己的力气，要靠{useful}来帮一把。',
  ],
  'level-officer': [
    'Your {dayMaster} is evenly matched with the pressure on it, and {useful} is what tips the contest.',
    '你的{dayMaster}和所受的压力势均力敌，要靠{useful}来打开局面。',
  ],
  following: [
    'Your {dayMaster} sits in a chart that runs almost all one way, and {useful} goes with that current.',
    '你的{dayMaster}所在的命局几乎一边倒，{useful}正顺着这股势。',
  ],
};

/** The labels of evidence chips. */
export const CHIPS = {
  god: ['{god} · {seat}', '{seat} · {god}'],
  dayMaster: ['day master {dayMaster}', '日主{dayMaster}'],
  season: ['born in the {month} month', '生于{month}月'],
  strong: ['strong day master', '身强'],
  weak: ['weak day master', '身弱'],
  follow: ['following chart', '从格'],
  useful: ['useful element: {useful}', '用神{useful}'],
  period: ['{pillar} {unit}', '{pillar}{unit}'],
} satisfies Record<string, Line>;
