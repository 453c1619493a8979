import type { StemVoice } from './voice';

export const YANG_FIRE: StemVoice = {
  image: ['the sun', '太阳'],
  seasons: {
    spring: [
      'You are~ {dayMaster} born in spring, the sun that gets things growing, so you are~ drawn to beginnings and to people with promise.',
      '你是春天的{dayMaster}，像催生万物的暖阳，喜欢新的开始，也爱提携有潜力的人。',
    ],
    summer: [
      'You are~ {dayMaster} born in summer, the sun at noon, and you have~ more effect on a room than you intend~.',
      '你是夏天的{dayMaster}，像正午的日头，对周围的影响常比自己以为的大。',
    ],
    autumn: [
      'You are~ {dayMaster} born in autumn, a late-afternoon sun, warm but aware that the light has to be spent well.',
      '你是秋天的{dayMaster}，像午后的斜阳，依旧温暖，却懂得光要用在要紧处。',
    ],
    winter: [
      'You are~ {dayMaster} born in winter, the sun on a cold day, much needed by others and working hard to shine.',
      '你是冬天的{dayMaster}，像寒天里的太阳，人人都盼着，自己发光却很费力。',
    ],
  },
  vigour: {
    strong: [
      'There is plenty of fuel behind this sun, so you recover~ fast and do~ few things by halves.',
      '这轮太阳底气很足，你恢复得快，做事也很少留一半。',
    ],
    weak: [
      'This sun is often behind cloud, so you can light up an evening and need the next day to get over it.',
      '这轮太阳常被云遮，你能照亮一个晚上，第二天却得缓上一整天。',
    ],
  },
  facets: {
    core: [
      'You would rather have things out in the open, and you do~ not hold a grudge for long.',
      '你喜欢把事情摊在明处，也记不住隔夜的仇。',
    ],
    outer: [
      'Your mood shows on your face like weather, and people take their cue from it.',
      '你的心情像天气一样挂在脸上，周围的人都跟着变。',
    ],
    inner: [
      'Like the sun, you feel~ obliged to rise every day, and being overlooked hurts more than being opposed.',
      '你像太阳，觉得自己天天都得升起来；被忽视比被反对更让你难受。',
    ],
    strengths: [
      'You also have~ the sun’s even-handed warmth, and can make a discouraged group believe again.',
      '你还有太阳那种不挑人的热情，能让泄了气的一群人重新有盼头。',
    ],
    blindSpots: [
      'The sun lights everything at once, and you can miss the one quiet person who needed particular attention.',
      '太阳普照，却不细看，你容易漏掉那个需要单独关照的人。',
    ],
    stress: [
      'You tend~ to flare and then forget it, while others are still nursing the burn.',
      '你的火来得快去得也快，自己早忘了，别人还烫着。',
    ],
    atWork: [
      'You need~ your effort to be visible, and you are~ better at the big picture than the small print.',
      '你的付出需要被看见，抓大方向也比抠细节在行。',
    ],
    inLove: [
      'You give~ warmth openly, and a partner may want some that is not shared with everyone.',
      '你的热情从不藏着，只是另一半会想要一份不跟别人分的。',
    ],
    asParent: [
      'You are~ a great encourager, and sometimes so bright that a child has little room to shine.',
      '你很会给孩子打气，只是自己太亮时，孩子就没处发光了。',
    ],
    asChild: [
      'You tend~ to feel responsible for the mood of the house.',
      '你总觉得家里的气氛该由自己撑起来。',
    ],
    asFriend: ['You include~ people by instinct and forgive~ quickly.', '你天生不愿冷落谁，也很容易原谅人。'],
    withMoney: ['You dislike~ haggling over small sums.', '为一点小钱来回计较，你最不耐烦。'],
    values: ['You can forgive a blunder far more easily than a secret.', '做错事你能原谅，瞒着你却不行。'],
    learning: [
      'You understand~ a thing best once you have~ explained it to someone.',
      '给别人讲过一遍，你自己才算真懂。',
    ],
  },
  child: [
    'Like a small sun, you show~ every feeling at once and need~ to be noticed.',
    '你像个小太阳，喜怒都写在脸上，很需要被看见。',
  ],
  growth: [
    'For the sun, growing up means learning that it is allowed to set.',
    '对太阳来说，成长是明白自己也可以落山。',
  ],
  weathering: [
    'The sun is still there on a grey day, and you get~ through best by staying among people and not hiding the low moods.',
    '阴天里太阳也还在，你只要不躲着人、不硬装高兴，就过得去。',
  ],
};

export const YIN_FIRE: StemVoice = {
  image: ['a lamp flame', '一盏灯火'],
  seasons: {
    spring: [
      'You are~ {dayMaster} born in spring, a flame among green wood, slow to catch and long-burning once you do~.',
      '你是春天的{dayMaster}，像新柴上的火苗，点着得慢，烧起来却很久。',
    ],
    summer: [
      'You are~ {dayMaster} born in summer, a flame in a furnace, far more passionate than your manners suggest.',
      '你是夏天的{dayMaster}，像炉膛里的火，心里比外表热烈得多。',
    ],
    autumn: [
      'You are~ {dayMaster} born in autumn, a lamp on a clear evening, at your best bent over something exact.',
      '你是秋天的{dayMaster}，像清夜里的一盏灯，专注于精细的事时最有神采。',
    ],
    winter: [
      'You are~ {dayMaster} born in winter, a hearth on a long night, so you guard~ your warmth and give~ it where it counts.',
      '你是冬天的{dayMaster}，像长夜里的炉火，懂得护着自己的热，只给值得的人。',
    ],
  },
  vigour: {
    strong: [
      'The lamp is well supplied with oil, so you can keep a devotion, or a grievance, alight for years.',
      '这盏灯油很足，一份执着或一桩心结，你都能点上好多年。',
    ],
    weak: [
      'The flame moves with every draught, so the atmosphere around you^ decides how brightly you burn~.',
      '火苗见风就晃，你亮不亮，很看周围的气氛。',
    ],
  },
  facets: {
    core: [
      'You give~ your whole attention to a few people and things, and leave~ the rest in the dark.',
      '你的心思只照着少数几个人、几件事，其余的顾不上也不想顾。',
    ],
    outer: [
      'You have~ a way of attending to one person that makes them feel singled out.',
      '你听人说话时很专注，让对方觉得自己被特别对待。',
    ],
    inner: [
      'Like a flame, you are~ hottest at the centre, and feelings go on burning after the subject has been dropped.',
      '你像火苗，最烫的在芯里，话题过去了，情绪还在烧。',
    ],
    strengths: [
      'You also have~ a lamp’s gift for showing one person the next step in the dark.',
      '你还有灯火的本事，能在别人摸黑的时候，照亮眼前那一步。',
    ],
    blindSpots: [
      'A lamp cannot see its own base, and you can burn yourself low for someone while waiting to be noticed.',
      '灯下最黑，你常为别人耗着自己，又暗暗等着对方发现。',
    ],
    stress: [
      'You tend~ to smoulder for a long while, so the eventual flare seems to come from nowhere.',
      '你会闷着烧很久，等到终于冒火，别人还以为是无缘无故。',
    ],
    atWork: [
      'You need~ to believe that the work matters to somebody in particular.',
      '你得相信手上的事对某个具体的人有意义，才做得下去。',
    ],
    inLove: [
      'You remember~ small things, both the tender and the careless.',
      '细节你都记得，温柔的记得，敷衍的也记得。',
    ],
    asParent: [
      'You catch~ small changes in a child’s mood, and lie~ awake over some that have already passed.',
      '孩子情绪的一点变化你都察觉得到，有时孩子早没事了，你还睡不着。',
    ],
    asChild: [
      'You tend~ to be the one who remembers what was said, and how.',
      '家里谁说过什么、用的什么口气，你都记得。',
    ],
    asFriend: [
      'You are~ better across a small table than at a party.',
      '比起热闹的聚会，你更适合两个人对坐。',
    ],
    withMoney: [
      'You spend~ most readily on things with a personal meaning.',
      '有特别意义的东西，你最舍得买。',
    ],
    values: [
      'Sincerity in small things is how you decide~ about people.',
      '一个人真不真心，你是从小事上看的。',
    ],
    learning: [
      'You do~ best with one subject at a time, in a quiet place.',
      '安安静静、一次只学一样，你效率最高。',
    ],
  },
  child: [
    'Like a candle, you glow~ in a calm room and flicker~ when the adults are tense.',
    '你像支小蜡烛，家里安稳就亮堂，大人一紧张就跟着晃。',
  ],
  growth: [
    'For a lamp, growing up means refilling the oil before the flame gutters.',
    '对灯火来说，成长是学会在油尽之前先给自己添油。',
  ],
  weathering: [
    'A flame needs a shade in the wind, and you get~ through best by making your world smaller for a while.',
    '风大时灯要加罩，你把生活圈暂时收小一点，就过得去。',
  ],
};
