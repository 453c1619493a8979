import type { Facet } from '@astrology/contract/turn';
import type { Line } from './line';

interface FacetVoice {
  /** A noun phrase that names the facet. */
  matter: Line;
  strong: { reading: Line; question: Line };
  weak: { reading: Line; question: Line };
}

/** How the day master's strength colours each facet. */
export const FACET_VOICES: Record<Facet<'temperament'>, FacetVoice> = {
  core: {
    matter: ['basic character', '性格底色'],
    strong: {
      reading: [
        'With a well-supported day master, you run~ on your own fuel and get~ restless when it is not used.',
        '日主有力，你的动力来自自己，劲使不出去就会烦。',
      ],
      question: ['Where does your spare energy go at the moment?', '你多出来的那股劲，眼下都用在了哪儿？'],
    },
    weak: {
      reading: [
        'With a lightly supported day master, you are~ noticeably different in good company and in bad.',
        '日主偏弱，你在对的人身边和错的人身边，简直判若两人。',
      ],
      question: ['Around whom are~ you most yourself?', '你在谁面前最像自己？'],
    },
  },
  outer: {
    matter: ['first impressions', '给人的印象'],
    strong: {
      reading: [
        'Because your day master is strong, you seem~ surer than you may feel, and people hesitate to offer help.',
        '因为日主有力，你看起来比实际更笃定，别人也就不太敢来帮忙。',
      ],
      question: [
        'What do people say they got wrong about you^ at first?',
        '熟了以后，别人说起初看错了你哪一点？',
      ],
    },
    weak: {
      reading: [
        'Because your day master is on the light side, keeping up that front takes energy, and you drop~ it gladly at the door.',
        '因为日主偏弱，撑着这副样子挺耗神，你一进家门就想卸下来。',
      ],
      question: [
        'How long do~ you need to recover after a day of new faces?',
        '见了一整天生人之后，你要多久才缓得过来？',
      ],
    },
  },
  inner: {
    matter: ['the private self', '内心'],
    strong: {
      reading: [
        'A strong day master digests things alone, so people usually hear about your struggles once they are over.',
        '日主有力的人习惯自己消化，别人听说你的难处时，事情多半已经过去了。',
      ],
      question: ['Who has seen that side of you^?', '你的这一面，有谁见过？'],
    },
    weak: {
      reading: [
        'A lighter day master lets the world in, so one reassuring person makes a great difference to you^.',
        '日主偏弱的人容易受外界牵动，身边有一个让你安心的人，就大不一样。',
      ],
      question: [
        'Who can you talk to without tidying it up first?',
        '有没有一个人，你不用先把话想好就能聊？',
      ],
    },
  },
  strengths: {
    matter: ['strengths', '长处'],
    strong: {
      reading: [
        'Your day master has the stamina to use all this daily, so the real waste would be a life that asks too little.',
        '你的日主撑得起天天用这些本事，真正可惜的是环境对你要求太低。',
      ],
      question: ['Which of these is going unused right now?', '这几样里，哪一样眼下正闲着？'],
    },
    weak: {
      reading: [
        'Your day master is on the light side, so these gifts show best when you are~ rested and have~ someone behind you^.',
        '你日主偏弱，休息够了、背后有人撑着的时候，这些长处才最显。',
      ],
      question: [
        'When did you last have the backing to do your best?',
        '你上一次有人撑腰、放开手脚做事，是什么时候？',
      ],
    },
  },
  blindSpots: {
    matter: ['blind spots', '盲点'],
    strong: {
      reading: [
        'With a strong day master you can afford the habit for years, so other people feel the cost before you do~.',
        '日主有力，这个习惯你自己多年都耗得起，先吃不消的反倒是旁人。',
      ],
      question: [
        'What complaint have~ you heard from more than one person?',
        '有哪句抱怨，你从不止一个人嘴里听到过？',
      ],
    },
    weak: {
      reading: [
        'With a lighter day master this is mostly self-protection, and it gets worse when you are~ tired.',
        '日主偏弱，这多半是你的自我保护，越累越明显。',
      ],
      question: ['What is that habit protecting you^ from?', '这个习惯，是在替你挡什么？'],
    },
  },
  stress: {
    matter: ['pressure', '压力下的反应'],
    strong: {
      reading: [
        'Your chart has force to spare, so hard exercise or making something will settle you^ sooner than lying down.',
        '你的命局力量有余，出一身汗或动手做点东西，比躺着更能平复。',
      ],
      question: ['What is the first sign that other people notice?', '旁人最先察觉到的信号是什么？'],
    },
    weak: {
      reading: [
        'Your chart runs on modest reserves, so sleep, a meal and one ally will do more for you^ than trying harder.',
        '你的命局储备不算厚，睡一觉、吃顿饭、找个自己人，比硬撑管用。',
      ],
      question: [
        'What is the first thing you give~ up when it gets busy?',
        '一忙起来，你最先牺牲掉的是什么？',
      ],
    },
  },
  atWork: {
    matter: ['working style', '做事风格'],
    strong: {
      reading: [
        'A strong day master wants the load, so you do~ better with too much responsibility than with too little.',
        '日主有力就担得起事，对你来说，责任多一点好过少一点。',
      ],
      question: ['Does your present work use all of you^?', '现在的工作，把你的劲用足了吗？'],
    },
    weak: {
      reading: [
        'A lighter day master borrows strength from its setting, so the team matters more for you^ than the title.',
        '日主偏弱要靠环境借力，对你来说，跟什么团队比挂什么头衔重要。',
      ],
      question: [
        'Who at work leaves you^ with more energy than before?',
        '同事里，跟谁共事完你反而更有精神？',
      ],
    },
  },
  inLove: {
    matter: ['love', '感情'],
    strong: {
      reading: [
        'With a strong day master you tend~ to set the terms without noticing, so it is worth asking what the other person would choose.',
        '日主有力，你常不知不觉就定了调子，不妨多问问对方想怎样。',
      ],
      question: ['When did you last let a partner lead?', '你上一次完全听对方安排，是什么时候？'],
    },
    weak: {
      reading: [
        'With a lighter day master you take~ on a partner’s weather, so kindness matters more for you^ than excitement.',
        '日主偏弱，你很受另一半情绪的影响，所以体贴比刺激更要紧。',
      ],
      question: [
        'What do~ you need in love that you have~ never asked for outright?',
        '感情里有什么是你很需要、却从没直说过的？',
      ],
    },
  },
  asParent: {
    matter: ['parenting', '为人父母'],
    strong: {
      reading: [
        'Your day master is strong, so a child feels your opinion even when you have~ not given it.',
        '你日主有力，就算没开口，孩子也感觉得到你的态度。',
      ],
      question: ['Where could you step back by one pace?', '在哪件事上，你可以往后退一步？'],
    },
    weak: {
      reading: [
        'Your day master is on the light side, so your patience depends on your rest, and taking a break is part of the job.',
        '你日主偏弱，耐心多少全看休息够不够，所以歇一歇也是在尽责。',
      ],
      question: [
        'At what hour of the day are~ you the parent you want~ to be?',
        '一天里的哪个时候，你最像自己想做的那种家长？',
      ],
    },
  },
  asChild: {
    matter: ['the family role', '在家里的角色'],
    strong: {
      reading: [
        'A strong day master pushes back early, so some old quarrels at home were really about room to be yourself.',
        '日主有力的人很早就会顶回去，家里有些旧争执，争的其实是你做自己的空间。',
      ],
      question: [
        'Do~ you still play that part when the family is together?',
        '一家人聚在一起时，你还在演这个角色吗？',
      ],
    },
    weak: {
      reading: [
        'A lighter day master fits itself to the household, so some of your habits were answers to what the family needed.',
        '日主偏弱的人会顺着家里长，你有些习惯，原是为了配合家人才有的。',
      ],
      question: ['Which of those habits would you keep by choice?', '那些习惯里，哪些是你自己也愿意留下的？'],
    },
  },
  asFriend: {
    matter: ['friendship', '交友'],
    strong: {
      reading: [
        'With a strong day master you are~ usually the one leaned on, and friends may not know that you would like a turn.',
        '日主有力，你通常是被依靠的那个，朋友未必知道你也想靠一靠。',
      ],
      question: ['Which friend would you ring on a bad night?', '真难受的晚上，你会打给哪个朋友？'],
    },
    weak: {
      reading: [
        'With a lighter day master, good friends are a real source of strength for you^, and draining ones cost double.',
        '日主偏弱，好朋友是你实实在在的力量，消耗人的朋友也加倍伤神。',
      ],
      question: ['Which friendship gives back as much as it takes?', '哪一段友情，是有来有往、不让人累的？'],
    },
  },
  withMoney: {
    matter: ['habits with money', '对钱的态度'],
    strong: {
      reading: [
        'A strong day master trusts itself to cope, so you worry~ about it less than the people around you^ do.',
        '日主有力的人相信自己总有办法，所以你对钱的担心，比身边的人少。',
      ],
      question: ['What did you last buy that was really worth it?', '你最近哪一笔钱花得真值？'],
    },
    weak: {
      reading: [
        'A lighter day master feels practical burdens keenly, so money can take up more of your mind than the sums deserve.',
        '日主偏弱的人对现实负担敏感，钱的事占去你的心思，常比数目本身大。',
      ],
      question: ['What did money mean in the house you grew up in?', '在你长大的那个家里，钱意味着什么？'],
    },
  },
  values: {
    matter: ['values', '看重的东西'],
    strong: {
      reading: [
        'Your day master is strong, so these standards do not bend much for rank or affection.',
        '你日主有力，这些标准不太会因为对方的身份或交情而松动。',
      ],
      question: ['Who has met that standard lately?', '最近有谁达到过这个标准？'],
    },
    weak: {
      reading: [
        'Your day master is on the light side, so you seldom announce~ these standards and simply drift~ from those who miss them.',
        '你日主偏弱，这些标准很少挂在嘴上，只是会慢慢疏远达不到的人。',
      ],
      question: [
        'Do the people around you^ know that this is what counts?',
        '身边的人知道你在意的是这些吗？',
      ],
    },
  },
  learning: {
    matter: ['learning', '学习方式'],
    strong: {
      reading: [
        'With a strong day master you learn~ by putting out, so testing yourself beats rereading.',
        '日主有力适合以输出带学习，你做题、讲给人听，都比反复看书强。',
      ],
      question: ['What could you make with what you already know~?', '凭已经会的东西，你现在能做出点什么？'],
    },
    weak: {
      reading: [
        'With a lighter day master, short regular sessions and an encouraging teacher take you^ further than cramming.',
        '日主偏弱，少量多次，再有位肯鼓励的老师，比突击更适合你。',
      ],
      question: [
        'Which teacher got the most out of you^, and how?',
        '哪位老师最能把你带出来，用的是什么办法？',
      ],
    },
  },
};
