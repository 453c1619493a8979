import type { StemVoice } from './voice';

export const YANG_EARTH: StemVoice = {
  image: ['a mountain', '一座高山'],
  seasons: {
    spring: [
      'You are~ {dayMaster} born in spring, a hillside full of roots, so other people’s plans tend to grow on your back.',
      '你是春天的{dayMaster}，像长满草木的山坡，别人的打算常常压在你身上。',
    ],
    summer: [
      'You are~ {dayMaster} born in summer, sun-baked rock, firm in your views and slow to cool once heated.',
      '你是夏天的{dayMaster}，像晒透了的山石，主意很硬，热起来也不容易凉。',
    ],
    autumn: [
      'You are~ {dayMaster} born in autumn, a mountain with ore in it, holding more ability than shows from the road.',
      '你是秋天的{dayMaster}，像藏着矿的山，本事比外面看到的多。',
    ],
    winter: [
      'You are~ {dayMaster} born in winter, a mountain under snow, and it takes real warmth to find out what lives there.',
      '你是冬天的{dayMaster}，像覆着雪的山，得有足够的暖意，才见得到里面的生机。',
    ],
  },
  vigour: {
    strong: [
      'The mountain is massive, so very little shakes you^ and very little moves you^ either.',
      '这座山很厚重，没什么吓得倒你，也没什么推得动你。',
    ],
    weak: [
      'The mountain is less solid than it looks, so people load more on you^ than you can comfortably bear.',
      '这座山没有看上去那么厚，别人放上来的担子，常超过你吃得消的分量。',
    ],
  },
  facets: {
    core: [
      'You take~ a long time to commit and a longer one to leave.',
      '你认定一件事很慢，放下一件事更慢。',
    ],
    outer: [
      'You have~ a settled presence that makes people assume you are~ coping.',
      '你看着很沉稳，别人便总以为你应付得来。',
    ],
    inner: [
      'Like a mountain, you keep~ things buried in layers, some of them from very long ago.',
      '你像山一样把心事一层层埋着，有些已经埋了很多年。',
    ],
    strengths: [
      'You also have~ a mountain’s steadiness, and others take their bearings from you^.',
      '你还有山一样的定力，别人慌的时候，看看你就找得着方向。',
    ],
    blindSpots: [
      'A mountain waits for others to come to it, and you can let a relationship lapse for want of a first move.',
      '山总等着别人走过来，你可能只因没先迈一步，就让一段关系淡了。',
    ],
    stress: [
      'Like a slope in long rain, you absorb~ a great deal with no sign and then give~ way all at once.',
      '你像久雨中的山坡，一直不动声色地吸着，撑不住时却是一下子。',
    ],
    atWork: [
      'You are~ good at holding a thing together over years, and you dislike~ being reorganised.',
      '你擅长长年守住一摊事，最不喜欢三天两头调整。',
    ],
    inLove: ['You assume~ that still being here says it all.', '你觉得人一直在，就已经说明了一切。'],
    asParent: [
      'You are~ a safe place to come back to, if not an easy one to negotiate with.',
      '你是孩子随时能回来的靠山，只是不太好商量。',
    ],
    asChild: [
      'You tend~ to be the one whom the family assumes will always be there.',
      '家里人默认你永远都在，有事自然先想到你。',
    ],
    asFriend: ['What is told to you^ stays with you^.', '话到了你这里，就不会再传出去。'],
    withMoney: ['You feel~ better for owning things that last.', '手里有些经久的东西，你才觉得安心。'],
    values: [
      'You judge~ by years of conduct and discount~ first impressions.',
      '你看人看的是长年的表现，不太信第一印象。',
    ],
    learning: ['You take~ things in slowly and then never lose~ them.', '你吸收得慢，可一旦学会就忘不掉。'],
  },
  child: [
    'Like a little mountain, you are~ slow to warm up and hard to shift once settled.',
    '你像座小山，热得慢，一旦认定就很难挪动。',
  ],
  growth: [
    'For a mountain, growing up means letting a few paths be cut into it.',
    '对高山来说，成长是肯让人修几条路进来。',
  ],
  weathering: [
    'A mountain lets weather pass over it, and you get~ through best by keeping your routines exactly as they are.',
    '风雨总会从山上过去，你把日常作息守住，就过得去。',
  ],
};

export const YIN_EARTH: StemVoice = {
  image: ['garden soil', '田园沃土'],
  seasons: {
    spring: [
      'You are~ {dayMaster} born in spring, a field at planting time, with someone always needing something from you^.',
      '你是春天的{dayMaster}，像正在播种的田，总有人等着你供养。',
    ],
    summer: [
      'You are~ {dayMaster} born in summer, a field in the heat, productive for everyone and prone to running dry.',
      '你是夏天的{dayMaster}，像烈日下的田，很能出活，也容易干涸。',
    ],
    autumn: [
      'You are~ {dayMaster} born in autumn, a field at harvest, inclined to measure yourself by what you have~ handed over.',
      '你是秋天的{dayMaster}，像收获时的田，习惯拿交出了多少来衡量自己。',
    ],
    winter: [
      'You are~ {dayMaster} born in winter, a field lying fallow, with a lot stored up that waits for encouragement.',
      '你是冬天的{dayMaster}，像休耕的田，存着不少东西，只等一点暖意来唤醒。',
    ],
  },
  vigour: {
    strong: [
      'The soil is deep, so you can take in a great deal from others and still quietly do as you intended.',
      '这片土很厚，别人说什么你都容得下，最后还是不声不响照自己的来。',
    ],
    weak: [
      'The soil is thin, so you can grow a few things very well and are~ worn out by growing everyone’s.',
      '这片土偏薄，少种几样你能种得很好，谁的都种就要累垮。',
    ],
  },
  facets: {
    core: [
      'You make~ room for all sorts of people, and things tend to grow in your care.',
      '什么样的人你都容得下，交到你手里的人和事，多半都能养好。',
    ],
    outer: [
      'You have~ an unassuming manner, so people often underestimate how much you have~ noticed.',
      '你不爱显山露水，别人常低估了你看在眼里的东西。',
    ],
    inner: [
      'Like soil, you keep~ turning things over, and other people’s worries get mixed in with your own.',
      '你像泥土一样把事情翻来覆去，别人的愁也混成了自己的。',
    ],
    strengths: [
      'You also have~ a gardener’s sense of what each person needs in order to do well.',
      '你还有园丁般的眼力，知道每个人需要什么才长得好。',
    ],
    blindSpots: [
      'Soil feeds weeds as readily as crops, and you keep~ tending things that should have been pulled up.',
      '土不挑苗，杂草也养，有些早该拔掉的人和事，你还在照料。',
    ],
    stress: [
      'Like waterlogged ground, you go~ on soaking things up until you cannot tell which problem is yours.',
      '你像积了水的地，什么都往里吸，到后来分不清哪件才是自己的事。',
    ],
    atWork: [
      'You fill~ whatever gap appears, so your value is clearest when you are~ away.',
      '哪里缺人你就补哪里，所以你一休假，大家才知道你多重要。',
    ],
    inLove: [
      'You make~ a home around someone, and are~ slow to mention what you lack~ in it.',
      '你会围着对方把家经营起来，自己缺什么却迟迟不提。',
    ],
    asParent: [
      'You accept~ a child as they come, and show~ it by fussing.',
      '孩子什么样你都接纳，只是爱起来难免唠叨。',
    ],
    asChild: [
      'You tend~ to be the one who absorbs the family’s tensions.',
      '家里的别扭，常常是你默默消化掉的。',
    ],
    asFriend: ['People can turn up at your door in any state.', '朋友再狼狈，也敢来敲你的门。'],
    withMoney: [
      'You like~ to have a little put by, usually with someone else in mind.',
      '你总爱存一点备着，而且多半是替别人备的。',
    ],
    values: ['You warm~ to modest people who do more than they say.', '你喜欢做得多、说得少的本分人。'],
    learning: [
      'You gather~ a bit of everything, and it comes together later.',
      '你什么都吸收一点，过些时候自然融成一片。',
    ],
  },
  child: [
    'Like soft soil, you take~ the print of whatever is going on at home.',
    '你像松软的泥土，家里发生什么，都会留下印子。',
  ],
  growth: [
    'For a garden, growing up means having a fence and a gate.',
    '对田园来说，成长是有一道篱笆，也有一扇自己管的门。',
  ],
  weathering: [
    'A field recovers by lying fallow, and you get~ through best by looking after fewer people for a while.',
    '田靠休耕恢复地力，你暂时少操几个人的心，就过得去。',
  ],
};
