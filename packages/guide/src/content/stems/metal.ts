import type { StemVoice } from './voice';

export const YANG_METAL: StemVoice = {
  image: ['an axe blade', '一把刀斧'],
  seasons: {
    spring: [
      'You are~ {dayMaster} born in spring, an axe in a thick wood, always seeing more to be done than one blade can do.',
      '你是春天的{dayMaster}，像进了密林的斧头，眼里的活总比力气多。',
    ],
    summer: [
      'You are~ {dayMaster} born in summer, iron in the forge, so you have~ been shaped by demands and half expect~ them.',
      '你是夏天的{dayMaster}，像炉中的铁，是被要求锤炼出来的，也习惯了被要求。',
    ],
    autumn: [
      'You are~ {dayMaster} born in autumn, a blade at its keenest, quick to divide right from wrong.',
      '你是秋天的{dayMaster}，正是刀锋最利的时候，是非分得又快又清。',
    ],
    winter: [
      'You are~ {dayMaster} born in winter, steel in cold water, clear-headed and cooler in manner than in heart.',
      '你是冬天的{dayMaster}，像淬过冷水的钢，头脑清楚，面冷心不冷。',
    ],
  },
  vigour: {
    strong: [
      'The blade is heavy, so you need~ something hard to work on or you start~ on the people nearby.',
      '这把刀分量足，你得有硬活可干，不然锋芒就会冲着身边的人去。',
    ],
    weak: [
      'The blade is lighter than it sounds, so you talk~ tough and feel~ the knocks afterwards.',
      '这把刀没有听上去那么硬，你嘴上刚强，磕碰都是事后自己疼。',
    ],
  },
  facets: {
    core: [
      'You like~ things settled one way or the other, and unfairness gets under your skin.',
      '你喜欢凡事有个了断，最见不得不公平。',
    ],
    outer: [
      'There is a directness in your manner that saves time and startles the delicate.',
      '你言行里有股干脆劲，省事，也容易吓着心细的人。',
    ],
    inner: [
      'Like a sword in its sheath, you are~ waiting for something worth being loyal to.',
      '你像鞘里的剑，一直在等值得效力的人和事。',
    ],
    strengths: [
      'You also have~ an axe’s ability to end what is not working, cleanly and without spite.',
      '你还有刀斧的利落，行不通的事说断就断，也不记恨。',
    ],
    blindSpots: [
      'An axe has one way of solving things, and you sometimes cut~ what could have been untied.',
      '斧头只会一种解法，有些本来解得开的结，被你一刀砍了。',
    ],
    stress: [
      'You get~ an urge to end something, anything, just to have it decided.',
      '你会特别想了断点什么，好像只要定下来就行。',
    ],
    atWork: [
      'You want~ clear calls and honest feedback, and you improve~ under criticism that would crush others.',
      '你要的是明确的决定和直接的反馈，别人受不了的批评，反而让你长进。',
    ],
    inLove: ['You are~ loyal in deeds and clumsy with soft words.', '你的忠诚都在行动上，软话却说不来。'],
    asParent: [
      'You are~ scrupulously fair, and your ordinary voice can sound like a ruling to a child.',
      '你一碗水端得很平，只是平常的口气，在孩子听来也像判决。',
    ],
    asChild: [
      'You tend~ to be the one who says what the family has agreed not to mention.',
      '全家心照不宣的事，说破的往往是你。',
    ],
    asFriend: [
      'You criticise~ friends to their faces and defend~ them behind their backs.',
      '你当面说朋友的不是，背后却替朋友说话。',
    ],
    withMoney: ['You like~ accounts settled promptly, in both directions.', '不管谁欠谁，你都喜欢尽快两清。'],
    values: [
      'You would take a blunt no over a polite maybe.',
      '你宁可听一句干脆的“不行”，也不要客气的“再说吧”。',
    ],
    learning: ['You improve~ through drills and frank correction.', '反复操练、有错直说，你进步最快。'],
  },
  child: [
    'Like new iron, you are~ sturdy and blunt, and “that’s not fair” is a serious charge.',
    '你像块新铁，皮实又直来直去，一句“不公平”就是很重的控诉。',
  ],
  growth: [
    'For a blade, growing up means knowing when to stay in the sheath.',
    '对刀斧来说，成长是知道什么时候该留在鞘里。',
  ],
  weathering: [
    'Iron is improved by the forge, and you get~ through best by treating a hard time as training with an end date.',
    '铁越炼越成器，你把难关当成一段有期限的训练，就过得去。',
  ],
};

export const YIN_METAL: StemVoice = {
  image: ['a cut jewel', '一块珠玉'],
  seasons: {
    spring: [
      'You are~ {dayMaster} born in spring, a fine knife in a thicket, made for precise work and often handed the rough kind.',
      '你是春天的{dayMaster}，像落在灌木丛里的小刀，本该做细活，却常被派去干粗活。',
    ],
    summer: [
      'You are~ {dayMaster} born in summer, a jewel near the fire, so pressure from others feels personal.',
      '你是夏天的{dayMaster}，像靠近火的珠玉，外来的压力总是直接烫到心上。',
    ],
    autumn: [
      'You are~ {dayMaster} born in autumn, a jewel already cut, and you know~ your worth even when you do~ not mention it.',
      '你是秋天的{dayMaster}，像已经琢好的玉，嘴上不说，心里很清楚自己的分量。',
    ],
    winter: [
      'You are~ {dayMaster} born in winter, a jewel in clear water, lucid and a little apart.',
      '你是冬天的{dayMaster}，像清水里的珠玉，通透，也带着点距离。',
    ],
  },
  vigour: {
    strong: [
      'The stone is hard, so your standards survive any amount of persuasion.',
      '这块玉质地很硬，别人怎么劝，你的标准也不会降。',
    ],
    weak: [
      'The stone scratches easily, so a careless word marks you^ for longer than you let~ on.',
      '这块玉容易留痕，别人无心的一句话，你记得比表现出来的久。',
    ],
  },
  facets: {
    core: [
      'You notice~ fine differences, and you would rather have little than have it shoddy.',
      '你分得出很细的好坏，宁缺毋滥。',
    ],
    outer: [
      'There is a polish about you^ that makes people take a little more care.',
      '你身上有种讲究，让人在你面前不自觉地注意分寸。',
    ],
    inner: [
      'Like a jewel, you want~ to be picked out without having to ask, and you know~ every flaw of your own.',
      '你像珠玉，盼着不用开口就被人识得，自己的每道瑕疵也都一清二楚。',
    ],
    strengths: [
      'You also have~ a jeweller’s eye for the last small change that makes a thing excellent.',
      '你还有匠人的眼力，看得出从“不错”到“出色”还差哪一点。',
    ],
    blindSpots: [
      'Under a jeweller’s glass everything has flaws, and you forget~ to mention the parts that were good.',
      '放大镜下什么都有瑕疵，你常忘了把好的那部分也说出来。',
    ],
    stress: [
      'You turn~ cool and exact, and small imperfections become unbearable.',
      '你会变得又冷又较真，一点小毛病都忍不了。',
    ],
    atWork: [
      'You care~ about finish, and being made to ship something rough feels like an insult.',
      '你在意成色，被逼着交出粗糙的东西，简直像受了侮辱。',
    ],
    inLove: [
      'You choose~ carefully and need~ to feel treasured in particular ways.',
      '你挑人很仔细，也需要被用心地珍惜。',
    ],
    asParent: [
      'You bring~ out a child’s best, and your raised eyebrow is louder than you think~.',
      '你很能把孩子打磨出来，只是你一皱眉，分量比自己想的重。',
    ],
    asChild: [
      'You tend~ to remember exactly when you were~ praised and when you were~ compared.',
      '哪次被夸、哪次被拿去比较，你都记得清清楚楚。',
    ],
    asFriend: [
      'You admit~ few people, and choose~ their presents perfectly.',
      '能走近你的人不多，可你送的礼物总是正中心意。',
    ],
    withMoney: [
      'You would sooner own one fine thing than five adequate ones.',
      '你宁可买一件好的，也不要五件凑合的。',
    ],
    values: ['You notice~ whether people take trouble.', '一个人用没用心，你一眼就看得出。'],
    learning: [
      'You like~ to get each piece right in private before anyone sees it.',
      '你喜欢私下把每一处练到位，再拿给人看。',
    ],
  },
  child: [
    'Like a small jewel, you are~ particular about things and very sensitive to being embarrassed.',
    '你像颗小珠子，样样有讲究，脸皮也特别薄。',
  ],
  growth: [
    'For a jewel, growing up means being worn every day, scratches and all.',
    '对珠玉来说，成长是不怕磕碰，敢天天戴出去。',
  ],
  weathering: [
    'A jewel in mud is still a jewel, and you get~ through best by doing one small thing to your own standard each day.',
    '珠玉蒙尘也还是珠玉，你每天按自己的标准做好一件小事，就过得去。',
  ],
};
