import type { GodVoice } from './voice';

export const INDIRECT_WEALTH: GodVoice = {
  gist: ['an eye for openings and an open hand', '看得见机会、也舍得出手的活络'],
  plain: ['sociable, generous and quick to spot a chance', '活络，大方，会抓机会'],
  facets: {
    core: [
      'You notice~ openings that other people walk past, and you would rather have five things in motion than one thing guaranteed.',
      '你总能看见别人错过的机会，宁可同时张罗五件事，也不愿守着一件十拿九稳的。',
    ],
    outer: [
      'You come~ across as worldly and generous, someone who knows a person for every problem.',
      '你给人的印象是见过世面、出手大方，什么事都找得到门路。',
    ],
    inner: [
      'Privately you dread~ being boxed in, and you keep~ one door ajar even when you are~ happy where you are~.',
      '你心里最怕被困住，哪怕眼下过得很好，也要给自己留一扇门。',
    ],
    strengths: [
      'You connect~ people, timing and resources quickly, and you get~ over a loss while others are still discussing it.',
      '你擅长把人、时机和资源接到一起，吃了亏也翻篇得比谁都快。',
    ],
    blindSpots: [
      'You mistake~ starting for progress, and the people who finish things behind you^ get more tired than they say.',
      '你容易把“开了头”当成“有进展”，跟在后面收尾的人，其实比嘴上说的累。',
    ],
    stress: [
      'Under pressure you get~ busier, finding a new plan or a trip that keeps you^ one step ahead of the feeling.',
      '压力一来你反而更忙，不是起个新计划就是往外跑，总之不让自己停下来难受。',
    ],
    atWork: [
      'You shine~ at the front of a job, finding the client or the shortcut, and you need~ someone who loves the paperwork.',
      '你擅长打头阵，找客户、找捷径都在行，身后最好有个细心管账的人。',
    ],
    inLove: [
      'You are~ a generous, entertaining partner, better at the surprise weekend than at the ordinary Tuesday.',
      '你在感情里大方又有趣，制造惊喜很拿手，过平淡日子就差点耐心。',
    ],
    asParent: [
      'You show~ children a big world, and sometimes offer~ a treat when they wanted an hour.',
      '你很会带孩子见世面，只是有时孩子要的是陪伴，你给的却是礼物。',
    ],
    asChild: [
      'Growing up, you were~ probably out of the house a lot, and you still show~ family love with gifts more than visits.',
      '你多半从小就爱往外跑，如今对家里的心意，也是东西到得比人勤。',
    ],
    asFriend: [
      'You are~ the friend who makes the introduction and picks the place, with a wide circle and very few confidants.',
      '你是张罗饭局、帮人牵线的那个朋友，认识的人很多，交心的没几个。',
    ],
    withMoney: [
      'You treat~ money as something to keep moving, and you remember~ the wins more clearly than the total.',
      '你觉得钱要流动才有用，只是赚的那几笔记得很清，总账却未必算过。',
    ],
    values: [
      'You like~ people who are resourceful and not petty, and who bring a solution along with the problem.',
      '你欣赏脑子活、不小气、带着办法来谈问题的人。',
    ],
    learning: [
      'You learn~ from people and real situations, taking the useful fifth of a book and leaving the rest.',
      '你靠跟人聊、在事上练来学东西，一本书只挑用得上的那两成看。',
    ],
  },
  scenes: {
    daily: [
      'You go~ out for coffee and come~ back with a stranger’s number and half a plan.',
      '比如只是下楼买杯咖啡，你回来时已经多了个新朋友和半个计划。',
    ],
    work: [
      'You win~ the project over lunch, and three weeks later someone is still asking you^ for the receipts.',
      '一顿午饭你就把项目谈下来了，三周以后，同事还在追着要单据。',
    ],
    close: [
      'You forget~ the small errand you promised, and make~ up for it with something far too grand.',
      '答应好的小事你转头就忘，事后又拿一份大得过头的礼来补。',
    ],
    strain: [
      'With one project in trouble, you spend~ the evening excitedly researching a different one.',
      '手上的项目出了问题，你却兴致勃勃地研究了一晚上另一个项目。',
    ],
  },
  practice: [
    'List everything you have~ in motion, and close or hand over one item before starting another.',
    '把手头张罗的事全列出来，了结或交出去一件，才准开始下一件。',
  ],
  question: [
    'Which of your open doors would be a relief to shut?',
    '你留着的那些后路里，关掉哪一条反而会松口气？',
  ],
  work: {
    fields: [
      'You are~ suited to work with deals and movement in it, such as trade, marketing, partnerships, travel or producing.',
      '你适合常走动、常谈事的工作，比如贸易、市场、商务合作、旅游或制片。',
    ],
    boss: [
      'Friction with a boss most likely starts because you care~ about the result and skip~ the process, so they hear of things last.',
      '和上司不顺，多半是因为你只看结果、跳过流程，对方总是最后一个才知道。',
    ],
    bossQuestion: [
      'What did the boss last find out from somebody else?',
      '最近有哪件事，上司是从别人嘴里听说的？',
    ],
    business: [
      'You have~ a trader’s instinct for what people will pay for; the risk is opening a second venture before the first can stand.',
      '你天生知道别人愿意为什么买单，怕的是头一摊还没站稳，又铺开第二摊。',
    ],
    deciding: [
      'You see~ the upside in vivid detail and the upkeep hardly at all, so picture an ordinary week a year in.',
      '好处你看得活灵活现，日后的麻烦却几乎不想，所以要设想一下一年后最普通的一周。',
    ],
  },
  bond: {
    needs: [
      'You need~ someone who enjoys an adventure and does not read your need for room as a lack of love.',
      '你需要的人，得乐意一起折腾，也不把你要空间当成不够爱。',
    ],
    quarrel: [
      'In a disagreement you offer~ a quick deal and move~ on, before the other person feels heard.',
      '一有分歧，你就急着给个方案翻篇，可对方的话还没说完。',
    ],
    approach: [
      'You respond~ to a short, upbeat proposal with something in it for everyone, and tune~ out a list of old grievances.',
      '话短一点、说清对大家有什么好处，你就听得进；一翻旧账你就走神。',
    ],
    opener: [
      '“I have an idea that could suit us both; have [you] got five minutes?”',
      '“我有个对咱俩都好的主意，给我五分钟？”',
    ],
  },
  child: {
    core: [
      'You are~ an outgoing, curious child, always on to the next thing and the next friend.',
      '你是个外向又好奇的孩子，总惦记着下一样新鲜事、下一个新朋友。',
    ],
    gift: [
      'You settle~ into new places quickly and can talk almost anyone into a plan.',
      '你到哪儿都适应得快，还特别会说动别人一起玩。',
    ],
    struggle: [
      'You lose~ interest once the novelty goes, and try~ to bargain your way out of the rest.',
      '新鲜劲一过你就想撂下，剩下的部分总要讨价还价。',
    ],
    support: [
      'You do~ best with short goals, real variety and a deal that is kept on both sides.',
      '目标定短一点，花样多一点，说好的条件双方都算数，你就有劲头。',
    ],
    scene: [
      'You leave~ for school with one snack and come~ home having traded it for three stickers and an invitation.',
      '你早上带着一包零食出门，回来时已经换成了三张贴纸和一个邀请。',
    ],
    practice: [
      'This week, let you^ choose one small project, and celebrate only when it is finished.',
      '这周让你自己挑一件小事做，等真正做完了再好好庆祝。',
    ],
  },
  period: {
    theme: ['openings and a wider circle', '机会与人脉'],
    trial: ['too many openings at once', '摊子铺得太开'],
    helpful: [
      'Chances arrive through people, and getting out of your usual round is rewarded.',
      '这种时候机会多从人身上来，你多出去走动就有收获。',
    ],
    testing: [
      'The catch is too many tempting things at once, each of which takes more out of you^ than it promised.',
      '这种时候难在诱人的事太多，每一件都比看上去更耗你。',
    ],
    scene: [
      'It might look like three invitations in one month, of which only one is still real by the next.',
      '比如一个月里来了三个邀约，到下个月还作数的只剩一个。',
    ],
    advice: [
      'Write down what a good opportunity must have before any arrives, and pursue only one at a time.',
      '先写下好机会必须满足的几个条件，再去看机会，而且一次只追一个。',
    ],
    question: [
      'Which opening would you still want if nobody were impressed by it?',
      '哪个机会是就算没人羡慕，你也还想要的？',
    ],
  },
};
