import type { StemVoice } from './voice';

export const YANG_WOOD: StemVoice = {
  image: ['a tall tree', '参天大树'],
  seasons: {
    spring: [
      'You are~ {dayMaster} born in spring, a tree with the sap rising, so you are~ never content unless something is growing.',
      '你是春天的{dayMaster}，像正在抽枝的大树，日子没有长进就不踏实。',
    ],
    summer: [
      'You are~ {dayMaster} born in summer, a tree in full leaf, giving shade to everyone and often thirsty yourself.',
      '你是夏天的{dayMaster}，枝叶全开，替别人遮了阴，自己却常常缺水。',
    ],
    autumn: [
      'You are~ {dayMaster} born in autumn, timber at the time of pruning, so setbacks tend to give you^ shape.',
      '你是秋天的{dayMaster}，正逢修剪的时节，挫折往往反而让你成材。',
    ],
    winter: [
      'You are~ {dayMaster} born in winter, a tree growing underground, so your ambitions are older than anyone knows.',
      '你是冬天的{dayMaster}，劲都使在扎根上，志向早就有了，只是没人知道。',
    ],
  },
  vigour: {
    strong: [
      'The roots go deep, so you keep~ your direction through opposition and need~ real work to push against.',
      '你根扎得深，有阻力也不改方向，反倒需要有分量的事来磨。',
    ],
    weak: [
      'The trunk is taller than its roots are deep, so your aims can outrun your energy unless you choose~ good ground.',
      '树高而根浅，你的志向容易跑在精力前头，所以选对环境格外要紧。',
    ],
  },
  facets: {
    core: [
      'You need~ a direction to grow in, and you would sooner be disliked than be crooked.',
      '你得有个向上的方向，宁可不讨喜，也不愿走歪。',
    ],
    outer: [
      'There is something upright in your bearing that makes people expect a straight answer.',
      '你身上有股正气，别人自然觉得能从你这里听到实话。',
    ],
    inner: [
      'Like a tree that others lean on, you feel~ that you are~ not allowed to sway.',
      '像一棵被人靠惯了的树，你总觉得自己不能晃。',
    ],
    strengths: [
      'You also have~ a tree’s patience with long goals, adding a ring each year whether or not anyone is looking.',
      '你还有大树那样的长性，不管有没有人看，每年都添一圈年轮。',
    ],
    blindSpots: [
      'A trunk does not bend, and you can go on defending a course because it is yours.',
      '树干不会拐弯，你有时坚持一条路，只因为那是自己选的。',
    ],
    stress: [
      'Like a tree in a gale, you take~ the whole force standing up, when bending a little would cost less.',
      '你像大风里的树，总是直挺挺地硬受，其实稍微弯一弯会省力得多。',
    ],
    atWork: [
      'You need~ headroom, and a comfortable job with no way up slowly sours on you^.',
      '你需要向上的空间，再舒服的位置，一眼望到头也待不住。',
    ],
    inLove: [
      'You offer~ shelter and stay~ put, though apologising comes hard.',
      '你肯遮风挡雨，也不轻易变心，就是低头认错很难。',
    ],
    asParent: [
      'You have~ a clear picture of how a child should grow, and the child may turn out to be a different plant.',
      '孩子该长成什么样，你心里有张图，可孩子也许是另一个品种。',
    ],
    asChild: [
      'You tend~ to act as the eldest, whatever the order of birth.',
      '不管排行第几，你都像家里的老大。',
    ],
    asFriend: [
      'You want~ your friends to be getting somewhere, and you say~ so.',
      '你盼着朋友有出息，也会直接说出来。',
    ],
    withMoney: [
      'You part~ with it most willingly for things that build a future, such as study or tools.',
      '花在学习、工具这类能长本事的地方，你最不心疼。',
    ],
    values: ['Backbone matters more to you^ than charm.', '在你眼里，骨气比讨人喜欢重要。'],
    learning: ['You want~ the trunk of a subject before its twigs.', '你喜欢先抓主干，再看枝节。'],
  },
  child: [
    'Like a young tree, you grow~ straight toward what you want~ and hate~ being bent.',
    '你像棵小树苗，认准了就直直地长，最不喜欢被人硬掰。',
  ],
  growth: [
    'For a tall tree, growing up means learning to sway without feeling uprooted.',
    '对大树来说，成长是学会随风摆一摆，而不觉得动了根本。',
  ],
  weathering: [
    'A tree spends a hard season on its roots, and you too get~ through best by keeping one long aim in view.',
    '树在难熬的季节里长根，你也一样，心里有个长远目标就撑得过去。',
  ],
};

export const YIN_WOOD: StemVoice = {
  image: ['a climbing vine', '柔韧的藤蔓'],
  seasons: {
    spring: [
      'You are~ {dayMaster} born in spring, a vine in its own season, soft to the touch and very hard to stop.',
      '你是春天的{dayMaster}，正当时令的藤蔓，看着柔软，其实很难拦得住。',
    ],
    summer: [
      'You are~ {dayMaster} born in summer, a plant in flower, quick to show what you have~ and quick to wilt without care.',
      '你是夏天的{dayMaster}，像正开着的花，才情外露，缺了滋养也蔫得快。',
    ],
    autumn: [
      'You are~ {dayMaster} born in autumn, grass under the first frost, so you learned early to read the weather in a room.',
      '你是秋天的{dayMaster}，像经霜的草，很早就学会了察言观色。',
    ],
    winter: [
      'You are~ {dayMaster} born in winter, an orchid indoors, turning toward whoever brings some warmth.',
      '你是冬天的{dayMaster}，像屋里的兰草，哪里有暖意就朝哪里长。',
    ],
  },
  vigour: {
    strong: [
      'This vine is well rooted, so you give~ way on the route and almost never on the destination.',
      '这株藤根基很稳，你在走法上可以让，在目标上几乎从不让。',
    ],
    weak: [
      'This vine needs a trellis, so the people you attach~ yourself to shape your life more than most.',
      '藤要有架子才爬得高，跟什么人在一起，对你的影响比对别人更大。',
    ],
  },
  facets: {
    core: [
      'You find~ a way round what cannot be gone through, and you grow~ back after being cut.',
      '过不去的地方你会绕，被剪断了也能再长出来。',
    ],
    outer: [
      'You adjust~ your manner to each person, so different circles know quite different versions of you^.',
      '你见什么人有什么样的分寸，不同圈子认识的你不太一样。',
    ],
    inner: [
      'Like a vine feeling for the wall, you are~ always quietly checking who can be relied on.',
      '像藤在摸索墙面，你总在悄悄确认谁靠得住。',
    ],
    strengths: [
      'You also have~ a vine’s resilience, surviving changes that snap more rigid people.',
      '你还有藤蔓的韧性，能把硬脾气的人折断的变故，你熬得过去。',
    ],
    blindSpots: [
      'A vine takes the shape of its support, and you can adapt so well that you lose~ track of your own preference.',
      '藤随架子长，你适应得太好，有时连自己原本想要什么都忘了。',
    ],
    stress: [
      'Like grass in wind you bend~ first, agreeing to things that you later have~ to wriggle out of.',
      '你像风里的草，先伏下再说，当时应下的事，过后又得设法脱身。',
    ],
    atWork: [
      'You get~ things done through goodwill and side doors that the chart of who reports to whom does not show.',
      '你办事靠人缘和巧劲，很多门路在组织架构图上是看不到的。',
    ],
    inLove: [
      'You wind~ your life closely round another’s, and tend~ to hint where you could ask.',
      '你会把生活和对方缠得很紧，想要什么却多半只是暗示。',
    ],
    asParent: [
      'You steer~ by coaxing, and can find a different way in with each child.',
      '你管孩子靠顺势引导，对不同的孩子有不同的办法。',
    ],
    asChild: [
      'You tend~ to be the go-between when relatives are not speaking plainly.',
      '家里人有话不直说时，在中间传话圆场的常是你。',
    ],
    asFriend: [
      'You keep~ friendships alive with small, well-timed attentions.',
      '你靠一些恰到好处的小心意，把友情一直养着。',
    ],
    withMoney: [
      'You like~ to have more than one thing to fall back on.',
      '你喜欢多留几手，不把指望放在一处。',
    ],
    values: ['Tact counts with you^ as a form of kindness.', '在你看来，给人留余地就是一种善良。'],
    learning: [
      'You pick~ things up by staying close to someone who does them well.',
      '待在高手身边耳濡目染，你不知不觉就会了。',
    ],
  },
  child: [
    'Like a young vine, you hold~ on to someone first and explore~ from there.',
    '你像株小藤，得先抓牢一个人，才敢往外探。',
  ],
  growth: [
    'For a vine, growing up means having a stem of its own as well as a wall to climb.',
    '对藤蔓来说，成长是除了有墙可攀，还长出自己的主干。',
  ],
  weathering: [
    'Grass outlasts storms by bending, and you too get~ through best by changing the plan and keeping your people close.',
    '草靠弯腰躲过风雨，你也一样，肯改计划、靠紧自己人就过得去。',
  ],
};
