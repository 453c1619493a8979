import type { TraitVoice } from './voice';

export const SOCIAL_TRAITS = {
  introvert: {
    name: ['introverted', '内向'],
    yes: [
      'Yes, you lean~ inward: company may be a pleasure, but it is time alone that restores you^.',
      '是的，你偏内向，跟人相处也能开心，但真正回血要靠独处。',
    ],
    partly: [
      'You are~ about half an introvert, lively with the right people and quickly drained by the wrong ones.',
      '你算半个内向的人，碰上对的人话很多，不对的人一会儿就累。',
    ],
    no: [
      'The chart does not read as an introvert’s, so if you keep~ to yourself, it is more likely tiredness or the company than your nature.',
      '从盘上看你不算内向，要是不爱理人，多半是累了或人不对，并非天性。',
    ],
    scene: [
      'When a party is cancelled at the last minute, you send~ a regretful message and feel~ wonderful.',
      '聚会临时取消，你嘴上说可惜，心里却一阵轻松。',
    ],
    question: [
      'After a full day with people, do~ you want more or want the door shut?',
      '跟人待了一整天之后，你是意犹未尽，还是只想关上门？',
    ],
  },
  extrovert: {
    name: ['outgoing', '外向'],
    yes: [
      'Yes, you are~ outgoing by nature, and you think~ and recover~ better with people around.',
      '是的，你天性外向，身边有人的时候，脑子更活，精神也更好。',
    ],
    partly: [
      'You are~ outgoing in spells, able to carry a room and then needing to leave it.',
      '你的外向是一阵一阵的，撑得起场面，过后也得躲开歇歇。',
    ],
    no: [
      'The chart leans inward, so however sociable you can be, it is a skill that costs you^ energy.',
      '你的盘偏内收，就算很会应酬，那也是练出来的本事，用着耗神。',
    ],
    scene: [
      'After a draining day, you ring~ someone on the way home and arrive~ refreshed.',
      '累了一天，你在回家路上打个电话聊一通，进门时反倒精神了。',
    ],
    question: [
      'How long can you be alone before it stops being pleasant?',
      '你一个人待多久，会开始觉得没意思？',
    ],
  },
  reserved: {
    name: ['reserved', '不爱表露'],
    yes: [
      'Yes, you keep~ a good deal back, and people can know you^ for years without hearing what you feel~ most.',
      '是的，你心里话留得多，认识好几年的人，也未必听过你最在意的事。',
    ],
    partly: [
      'You are~ selectively reserved, free with opinions and much slower with feelings.',
      '你是有选择地藏，看法可以随便讲，感受就不轻易说。',
    ],
    no: [
      'You are~ not closed by nature, so when you go~ quiet there is usually a particular reason.',
      '你天性并不封闭，要是不说话了，通常是有具体的原因。',
    ],
    scene: [
      'You mention~ a major piece of personal news months later, in passing.',
      '自己的一件大事，你过了几个月才顺口提起。',
    ],
    question: ['What makes it feel safe for you^ to say more?', '什么情况下，你会愿意多说一点？'],
  },
  kind: {
    name: ['soft-hearted', '心软'],
    yes: [
      'Yes, you are~ soft-hearted, and someone else’s trouble quickly starts to feel like your job.',
      '是的，你心软，别人的难处很快就成了自己的事。',
    ],
    partly: [
      'You are~ kind with a limit, generous to your own people and clear-eyed about the rest.',
      '你的善良有边界，对自己人很舍得，对旁人看得很清。',
    ],
    no: [
      'Your kindness is the practical sort more than the tender sort, so it is easily missed.',
      '你的好意偏实在、不偏温柔，所以容易被人看漏。',
    ],
    scene: [
      'You notice~ who has been left out of the conversation and turn~ to ask them something.',
      '一桌人聊天，谁被冷落了你都看在眼里，还会特意把话递过去。',
    ],
    question: ['Do~ you treat yourself as well as you treat~ others?', '你对自己，有对别人那么好吗？'],
  },
  loyal: {
    name: ['steadfast', '长情'],
    yes: [
      'Yes, you are~ the staying kind by temperament, though what anyone actually does is a choice that no chart can show.',
      '是的，论性情你是长情的人，不过一个人实际怎么做是选择，命盘看不出来。',
    ],
    partly: [
      'You stay~ as long as a bond feels alive and fair, and no chart can show what anyone has actually done.',
      '只要关系还有生气、还算公平，你就守得住；至于实际做过什么，命盘是看不出来的。',
    ],
    no: [
      'Habit alone does not hold you^, so your loyalty is something chosen, and no chart is evidence of anyone being unfaithful.',
      '光靠习惯留不住你，你的忠诚是自己选的；命盘也绝不能当作谁不忠的证据。',
    ],
    scene: [
      'You still go~ to the same barber or café long after moving across town.',
      '搬家好多年了，你还是绕远路去原来那家理发店。',
    ],
    question: [
      'What has made you^ stay, when leaving would have been easier?',
      '明明走更容易的时候，是什么让你留了下来？',
    ],
  },
  sensitive: {
    name: ['sensitive', '敏感'],
    yes: [
      'Yes, you are~ sensitive: you register~ tone and atmosphere that others miss, and it takes a while to wear off.',
      '是的，你很敏感，别人察觉不到的语气和气氛你都收得到，而且要好一阵才散。',
    ],
    partly: [
      'You are~ sensitive in a few particular places and fairly thick-skinned everywhere else.',
      '你只在几个特定的地方敏感，其余时候其实挺皮实。',
    ],
    no: [
      'You are~ fairly robust by nature, so if things are cutting deep just now, they are probably worth taking seriously.',
      '你天性不算敏感，如果最近特别容易受伤，那多半是事情本身值得重视。',
    ],
    scene: [
      'A friend says “fine” in a slightly flat voice, and you are~ still thinking about it at dinner.',
      '朋友一句“没事”说得淡了点，你到晚饭时还在琢磨。',
    ],
    question: ['Which kind of remark stays with you^ longest?', '哪一类话，会在你心里留得最久？'],
  },
} satisfies Record<string, TraitVoice>;
