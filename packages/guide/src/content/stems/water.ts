import type { StemVoice } from './voice';

export const YANG_WATER: StemVoice = {
  image: ['a great river', '一条大江'],
  seasons: {
    spring: [
      'You are~ {dayMaster} born in spring, a river let into many fields, with your energy running to whatever is growing.',
      '你是春天的{dayMaster}，像分流灌田的江水，哪里有新东西，精力就往哪里去。',
    ],
    summer: [
      'You are~ {dayMaster} born in summer, a river in the dry season, in demand on every side and in need of a source.',
      '你是夏天的{dayMaster}，像旱季的河，处处都要用你，自己却得找源头。',
    ],
    autumn: [
      'You are~ {dayMaster} born in autumn, a river near its spring, clear in thought and seldom short of ideas.',
      '你是秋天的{dayMaster}，像靠近源头的江水，思路清，点子不断。',
    ],
    winter: [
      'You are~ {dayMaster} born in winter, deep water in its own season, with a stronger current than the surface shows.',
      '你是冬天的{dayMaster}，正当令的深水，底下的劲比水面上大得多。',
    ],
  },
  vigour: {
    strong: [
      'The river runs full, so you have~ great momentum and need~ banks to get anywhere with it.',
      '这条江水量很足，你冲劲大，得有堤岸才流得到地方。',
    ],
    weak: [
      'The river is wide but shallow, so your range of interests is greater than your reserves.',
      '这条江宽而不深，你想涉猎的，总比精力够得着的多。',
    ],
  },
  facets: {
    core: [
      'You think~ in long distances, and you go~ stale when kept in one place.',
      '你看得远，也待不住，一被圈在原地就没了生气。',
    ],
    outer: [
      'You seem~ at home with all kinds of people and hard to shock.',
      '三教九流你都处得来，好像什么事都见怪不怪。',
    ],
    inner: [
      'Like a river, part of you^ is always already round the next bend.',
      '你像江水，总有一部分心思已经到了下一个弯。',
    ],
    strengths: [
      'You also have~ a river’s reach, linking people and ideas that would never otherwise meet.',
      '你还有江河的气量，能把原本碰不到一起的人和想法连起来。',
    ],
    blindSpots: [
      'A river does not look back, and you can move on before others have understood that you were~ leaving.',
      '江水不回头，别人还没反应过来，你已经往前走了。',
    ],
    stress: [
      'Like dammed water, you look~ for any way out, and the urge to be elsewhere gets very strong.',
      '你像被堵住的水，到处找出口，特别想一走了之。',
    ],
    atWork: [
      'You need~ scope and changing problems, and close supervision makes you^ slippery.',
      '你需要施展的余地和不断变化的题目，被盯得太紧就想溜。',
    ],
    inLove: [
      'You stay~ longest with someone who feels like a fellow traveller.',
      '能一起往前走的人，才留得住你。',
    ],
    asParent: [
      'You give~ a child a long rope and a wide view, and less in the way of routine.',
      '你给孩子的自由多、眼界宽，规律就少了点。',
    ],
    asChild: [
      'You tend~ to be the one who goes furthest from home, in miles or in outlook.',
      '家里走得最远的往往是你，不是路远，就是想法远。',
    ],
    asFriend: [
      'You collect~ friends from every stretch of your life and judge~ none of them.',
      '人生每一段你都交得到朋友，也从不对人指指点点。',
    ],
    withMoney: ['You think~ of it as a current that comes and goes.', '在你看来，钱像流水，有去就有来。'],
    values: ['Small-mindedness is the fault you find~ hardest to bear.', '你最受不了的是小心眼。'],
    learning: [
      'You range~ widely first and find~ the connections afterwards.',
      '你喜欢先广泛地看，再回头找其中的联系。',
    ],
  },
  child: [
    'Like a stream in spring, you need~ to keep moving and will find the gap in any fence.',
    '你像开春的溪水，一刻不停，哪儿有缝就往哪儿钻。',
  ],
  growth: ['For a river, growing up means choosing its own banks.', '对江河来说，成长是自己给自己选定堤岸。'],
  weathering: [
    'A river goes round what it cannot move, and you get~ through best by keeping something in motion, however small.',
    '江水搬不动的就绕过去，你只要手上还有事在往前走，就过得去。',
  ],
};

export const YIN_WATER: StemVoice = {
  image: ['soft rain', '细雨'],
  seasons: {
    spring: [
      'You are~ {dayMaster} born in spring, rain on new shoots, and much of what you do~ shows up as other people’s growth.',
      '你是春天的{dayMaster}，像润物的春雨，做的许多事，最后都成了别人的长进。',
    ],
    summer: [
      'You are~ {dayMaster} born in summer, a shower on hot ground, welcome everywhere and quickly used up.',
      '你是夏天的{dayMaster}，像落在热地上的阵雨，到哪儿都受欢迎，也很快被耗干。',
    ],
    autumn: [
      'You are~ {dayMaster} born in autumn, dew on a clear morning, seeing things plainly and in no hurry to say so.',
      '你是秋天的{dayMaster}，像清晨的露水，看得明白，却不急着说。',
    ],
    winter: [
      'You are~ {dayMaster} born in winter, a spring under ice, much deeper and more determined than you appear~.',
      '你是冬天的{dayMaster}，像冰下的泉，比看上去深得多，也坚定得多。',
    ],
  },
  vigour: {
    strong: [
      'This is rain that keeps falling, so you get~ your way by persistence so gentle that nobody resists it.',
      '这是一场下不完的细雨，你靠不声不响的坚持，让人不知不觉就依了你。',
    ],
    weak: [
      'This is closer to mist than downpour, so you pick~ up every mood nearby and need~ quiet to gather yourself again.',
      '这场雨更像薄雾，周围的情绪你都会沾上，得静一静才聚得回来。',
    ],
  },
  facets: {
    core: [
      'You sense~ things before you can explain them, and you prefer~ influence to force.',
      '很多事你说不出道理就先感觉到了，做事也喜欢潜移默化，不爱硬来。',
    ],
    outer: [
      'You arrive~ softly, and people realise only later how much they told you^.',
      '你待人轻声细气，别人事后才发觉，自己竟说了那么多。',
    ],
    inner: [
      'Like groundwater, your feelings travel a long way unseen and come up somewhere unexpected.',
      '你的情绪像地下水，悄悄走很远，再从意想不到的地方冒出来。',
    ],
    strengths: [
      'You also have~ rain’s way of getting through to people who have shut out everyone louder.',
      '你还有细雨的渗透力，谁的话都不听的人，却听得进你的。',
    ],
    blindSpots: [
      'Mist has no edges, and you can be so indirect that people truly do not know what you asked for.',
      '雾没有轮廓，你有时太委婉，别人是真不知道你要什么。',
    ],
    stress: [
      'Your imagination clouds over, and you live~ through several futures that never arrive.',
      '你的想象会蒙上一层阴云，把好几种不会发生的结局都先过一遍。',
    ],
    atWork: [
      'You do~ well just behind the front line, where noticing matters more than announcing.',
      '你适合稍靠幕后的位置，那里看得准比说得响更重要。',
    ],
    inLove: [
      'You attune~ yourself to a partner’s moods and hope~ to be read as closely in return.',
      '你对另一半的情绪体察入微，也盼着被同样细心地读懂。',
    ],
    asParent: [
      'You guide~ so gently that a child hardly feels it, and you worry~ more than you show~.',
      '你的引导轻得孩子几乎察觉不到，担的心却比露出来的多。',
    ],
    asChild: [
      'You tend~ to know what everyone at home is feeling before they do.',
      '家里人的心情，你常比本人还先知道。',
    ],
    asFriend: [
      'You are~ often the first to notice that a friend is not all right.',
      '朋友不对劲，最先察觉的常是你。',
    ],
    withMoney: [
      'Your spending follows your mood, in drops more than floods.',
      '你花钱跟着心情走，多是零零碎碎的小笔。',
    ],
    values: [
      'You trust~ people who are gentle when they do not have to be.',
      '本可以不客气却依然温和的人，你最信得过。',
    ],
    learning: [
      'You absorb~ by long soaking, often without knowing when you learned it.',
      '你靠慢慢浸泡来学，常说不清是什么时候学会的。',
    ],
  },
  child: [
    'Like morning dew, you are~ dreamy and delicate, and you feel~ more than you can put into words.',
    '你像清晨的露珠，爱做梦，心思细，感受到的比说得出的多。',
  ],
  growth: [
    'For rain, growing up means gathering into a stream that others can see.',
    '对细雨来说，成长是汇成一条别人看得见的溪流。',
  ],
  weathering: [
    'Dripping water wears through stone, and you get~ through best by very small steps taken daily.',
    '水滴石穿，你每天只走很小的一步，就过得去。',
  ],
};
