import type { TraitVoice } from './voice';

export const WILL_TRAITS = {
  stubborn: {
    name: ['stubborn', '固执'],
    yes: ['Yes, you are~ stubborn, and pushing only sets you^ harder.', '是的，你挺固执，而且越推越不动。'],
    partly: [
      'You are~ stubborn about a few matters of principle and easy about almost everything else.',
      '你只在几件原则问题上固执，其余的大多好商量。',
    ],
    no: [
      'You are~ not stubborn by nature, so when you dig~ in, it usually means that you have~ already given way too often.',
      '你天性不算固执，真犟起来，多半是之前已经让了太多次。',
    ],
    scene: [
      'You reject~ a suggestion on Monday, and adopt~ it a month later once it feels like your own idea.',
      '别人的建议你当场否了，过一个月觉得是自己想出来的，才肯照做。',
    ],
    question: ['What did it take, the last time you changed your mind?', '你上一次改主意，是因为什么？'],
  },
  leader: {
    name: ['inclined to take the lead', '适合拿主意'],
    yes: [
      'Yes, you have~ a leader’s make-up, and when nobody is in charge you find~ it hard not to be.',
      '是的，你有带头的底子，场面上没人做主时，很难忍住不出手。',
    ],
    partly: [
      'You can lead when the cause matters to you^, but you do~ not need the chair for its own sake.',
      '事情值得的时候你带得了头，但并不贪那个位置。',
    ],
    no: [
      'You lead~ better by expertise and example than by command.',
      '比起发号施令，你更适合靠专业和榜样来影响人。',
    ],
    scene: [
      'Eight people cannot agree where to eat, and somehow they all end up looking at you^.',
      '八个人定不下吃什么，最后不知怎么都看向了你。',
    ],
    question: [
      'Do~ you enjoy being in charge, or only dislike seeing it done badly?',
      '你是喜欢做主，还是只是看不得别人做不好？',
    ],
  },
  ambitious: {
    name: ['ambitious', '有企图心'],
    yes: [
      'Yes, you are~ ambitious, and reaching one mark mostly shows you^ the next.',
      '是的，你很有企图心，刚到一个目标，眼里就有了下一个。',
    ],
    partly: [
      'You are~ ambitious on your own terms, willing to climb but not at any price.',
      '你有上进心，但有自己的条件，不会什么代价都肯付。',
    ],
    no: [
      'Rank is not what drives you^; you care~ more about how the days feel and whether the work is good.',
      '名位不是你的动力，你更在意日子舒不舒心、事情做得好不好。',
    ],
    scene: [
      'On the evening of a success, you are~ already quietly planning what comes next.',
      '庆功的当晚，你心里已经在盘算下一步。',
    ],
    question: [
      'What would you still aim for if nobody could be told?',
      '要是不能告诉任何人，你还想争取什么？',
    ],
  },
  independent: {
    name: ['independent', '独立'],
    yes: [
      'Yes, you are~ very independent, and help can feel to you^ like interference.',
      '是的，你非常独立，别人帮忙有时都像在添乱。',
    ],
    partly: [
      'You like~ to act alone with someone in reach, so you are~ independent without being solitary.',
      '你喜欢自己做事，但身后得有个人在，独立而不孤僻。',
    ],
    no: [
      'You do~ your best in partnership, and going it alone costs you^ more than it proves.',
      '你有人搭伴时状态最好，硬要单打独斗，往往得不偿失。',
    ],
    scene: [
      'Lost in a strange town, you will walk an extra mile before asking the way.',
      '在陌生地方迷了路，你宁可多走两里，也不开口问人。',
    ],
    question: ['What kind of help do~ you find easiest to accept?', '什么样的帮助，你接受起来最不别扭？'],
  },
  controlling: {
    name: ['inclined to take control', '强势'],
    yes: [
      'Yes, you like~ to hold the reins, mostly because you can see how things will go wrong in other hands.',
      '是的，你喜欢把事情抓在手里，多半是因为预见得到别人会在哪儿出错。',
    ],
    partly: [
      'You take~ control when you are~ anxious, and are~ quite easy-going when you trust~ the people involved.',
      '心里没底时你会抓得紧，信得过人的时候其实挺放手。',
    ],
    no: [
      'Control is not a natural need of yours, so any tight grip is probably a response to feeling unsafe.',
      '你天性不爱控制人，要是抓得紧，多半是心里不踏实。',
    ],
    scene: [
      'Someone else loads the dishwasher, and you quietly reload~ it.',
      '别人刚收拾好的碗柜，你又悄悄重新摆了一遍。',
    ],
    question: [
      'What could be done worse than you would do it, and still be fine?',
      '有哪件事，就算别人做得不如你，其实也没关系？',
    ],
  },
  lazy: {
    name: ['fond of an easy pace', '爱安逸'],
    yes: [
      'You do~ have a taste for ease, though it is less laziness than an engine that starts only for things you care~ about.',
      '你确实爱安逸，不过与其说懒，不如说只有在意的事才发动得起来。',
    ],
    partly: [
      'You work~ in bursts, so the rests in between can look like laziness.',
      '你做事是一阵一阵的，中间歇着的时候，看起来就像懒。',
    ],
    no: [
      'This is not a lazy chart, so if you cannot get going, suspect tiredness or a goal that is not really yours.',
      '这不是一张懒人的盘，你要是提不起劲，多半是累了，或者目标不是自己想要的。',
    ],
    scene: [
      'A ten-minute chore waits a fortnight, while something you love~ gets six hours straight.',
      '十分钟的家务能拖半个月，喜欢的事你却能连做六个钟头。',
    ],
    question: ['What do~ you never need to be pushed to do?', '有什么事，你从来不用人催？'],
  },
} satisfies Record<string, TraitVoice>;
