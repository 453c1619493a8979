import type { Area } from '@astrology/contract/turn';
import type { PeriodVerdict } from '@astrology/engine/analysis';
import type { ElementRole } from '@astrology/engine/ganzhi';
import type { Line } from '../line';

export const AREA_NAMES: Record<Area, Line> = {
  work: [' at work', '在事业上'],
  love: [' in love', '在感情上'],
  money: [' in earning a living', '在生计上'],
  study: [' in study', '在学业上'],
  family: [' in family life', '在家事上'],
  home: [' in matters of home', '在安居上'],
};

export const AREA_OUTLOOKS: Record<PeriodVerdict, Line> = {
  helpful: [
    '{period} is on your side{forArea}, and the way forward lies through {theme}.',
    '{period}，你{forArea}是顺的，突破口在{theme}。',
  ],
  mixed: [
    '{period} could go either way for you^{forArea}, and it turns on {theme}.',
    '{period}，你{forArea}有机会也有阻力，关键在{theme}。',
  ],
  testing: [
    '{period} is more for laying ground than for quick wins{forArea}, and the thing for you^ to watch is {theme}.',
    '{period}，你{forArea}更适合打基础，不宜求快，要留意{theme}。',
  ],
};

/** What a period's leading role means for each part of life. */
export const AREA_THEMES: Record<Area, Record<ElementRole, Line>> = {
  work: {
    companion: [
      'At work the story is about peers more than promotion, so who you team~ up with counts most.',
      '工作上，这段时间的重点在同辈而不在升迁，跟谁搭档最要紧。',
    ],
    output: [
      'At work it favours being known for something you made, more than moving up a rung.',
      '工作上，这段时间更利于凭作品出名，而不是按部就班地升职。',
    ],
    wealth: [
      'At work it is results that speak, so keep a record of what you deliver~.',
      '工作上，这段时间靠业绩说话，做成了什么要记下来。',
    ],
    officer: [
      'At work this is the kind of time when titles and duties are in play, and the duties usually come first.',
      '工作上，这正是职位和责任会有动静的时候，而且往往责任先到。',
    ],
    resource: [
      'At work it favours qualifications and sponsors, the things that come just before a step up.',
      '工作上，这段时间利于攒资历、遇提携，都是上台阶之前的功夫。',
    ],
  },
  love: {
    companion: [
      'In love, friends and outside claims crowd in, so time for just two has to be made on purpose.',
      '感情上，朋友和外面的事容易挤进来，两个人的时间得特意留。',
    ],
    output: [
      'In love you are~ more expressive and more noticed, and also quicker to find fault.',
      '感情上，你更愿意表达，也更引人注意，只是也更爱挑剔。',
    ],
    wealth: [
      'In love the questions turn practical, about shared plans and how a life would really work.',
      '感情上，话题会变得实际，绕不开共同的打算和日子怎么过。',
    ],
    officer: [
      'In love the question of commitment comes forward, and vague arrangements get harder to keep vague.',
      '感情上，承诺的问题会摆上桌面，含糊的关系很难再含糊下去。',
    ],
    resource: [
      'In love it is a quiet time, better for being understood than for being swept away.',
      '感情上偏安静，适合慢慢相知，不太会轰轰烈烈。',
    ],
  },
  money: {
    companion: [
      'With money, the theme is what gets shared, and how clearly that has been agreed.',
      '钱的方面，主题是与人怎么分、事先有没有讲清。',
    ],
    output: [
      'With money, the theme is skill, and what you can make that others value.',
      '钱的方面，主题是手艺，看你能做出什么别人看重的东西。',
    ],
    wealth: [
      'Money takes up more of your attention, which is not the same as there being more of it.',
      '钱的事会占去你更多心思，但这不等于钱会变多。',
    ],
    officer: [
      'With money, the theme is obligations and the standing that comes from meeting them.',
      '钱的方面，主题是该尽的责任，以及由此攒下的信用。',
    ],
    resource: [
      'Money is in the background, while you build~ the knowledge that later work will draw on.',
      '钱的事退到后面，这段时间攒的是日后用得上的本事。',
    ],
  },
  study: {
    companion: [
      'In study, classmates make the difference, as pace-setters or as distractions.',
      '学业上，同学的影响最大，可能带着跑，也可能带偏。',
    ],
    output: [
      'In study, original work comes easily and rote learning does not.',
      '学业上，发挥创意很顺手，死记硬背却坐不住。',
    ],
    wealth: [
      'In study, practical matters compete for the hours, so applied subjects go best.',
      '学业上，杂事会来抢时间，偏实用的内容学得最好。',
    ],
    officer: [
      'In study, tests and standards set the pace, and a timetable is your friend.',
      '学业上，节奏由考试和标准来定，有张时间表会轻松很多。',
    ],
    resource: [
      'In study, this is the classic time for teachers, books and things sinking in.',
      '学业上，这正是遇良师、读得进书的时候。',
    ],
  },
  family: {
    companion: [
      'In the family, brothers, sisters and fair shares come to the fore.',
      '家里的事，多围绕兄弟姐妹和怎么分担。',
    ],
    output: [
      'In the family, attention goes to the young, and things long unsaid get said.',
      '家里的心思多在晚辈身上，憋了很久的话也容易说开。',
    ],
    wealth: ['In the family, there is more to organise and provide.', '家里要张罗、要供给的事会变多。'],
    officer: [
      'In the family, more is expected of you^, and roles get redrawn.',
      '家里对你的指望更多，各人的角色也会重新划分。',
    ],
    resource: [
      'In the family, elders matter more, both as help and as people to make time for.',
      '家里长辈的分量变重，既是助力，也需要多陪。',
    ],
  },
  home: {
    companion: [
      'At home, the question is who shares the space and on what terms.',
      '居住上，问题在于和谁同住、怎么相处。',
    ],
    output: [
      'At home, you get~ the itch to change things and make the place your own.',
      '居住上，你会很想变一变，把住处弄成自己的样子。',
    ],
    wealth: [
      'At home, practical arrangements and upkeep take the foreground.',
      '居住上，实际的安排和打理是重头。',
    ],
    officer: [
      'At home, changes tend to be driven by work or duty more than by wish.',
      '居住上，变动多是因为工作或责任，不全由自己。',
    ],
    resource: [
      'At home, the pull is toward settling and having a proper base.',
      '居住上，你会更想安定下来，有个像样的落脚处。',
    ],
  },
};
