import type { GodVoice } from './voice';

export const INDIRECT_RESOURCE: GodVoice = {
  gist: ['intuition and a taste for the unusual', '直觉，以及不走寻常路的心思'],
  plain: ['perceptive, private and a deep thinker', '敏锐，喜静，想得深'],
  facets: {
    core: [
      'You stand~ a step back from things and see~ what is going on underneath, and you need~ more time alone than most people realise.',
      '你习惯退后一步看事情，常能看到表面底下的东西，需要的独处也比旁人以为的多。',
    ],
    outer: [
      'You come~ across as observant and a little hard to place, saying little and then something nobody expected.',
      '你给人的印象是话不多、有点看不透，偶尔一开口，却出人意料。',
    ],
    inner: [
      'Privately you run~ a whole second life of theories and replayed conversations, and you doubt~ that anyone would quite follow it.',
      '你心里另有一个世界，装满了各种琢磨和反复回放的对话，又总觉得说了也没人懂。',
    ],
    strengths: [
      'You sense~ patterns and motives early, and can teach yourself subjects that others find too odd or too hard.',
      '你很早就能察觉规律和别人的用意，冷门难啃的东西，也能自己钻通。',
    ],
    blindSpots: [
      'You trust~ your reading of people so much that you seldom check~ it, and you withdraw~ over things they never meant.',
      '你太信自己对人的判断，很少去求证，常为对方根本没有的意思而疏远。',
    ],
    stress: [
      'Under pressure you go~ quiet and unreachable, thinking in circles and calling it working things out.',
      '压力一来，你就不出声、找不着人，脑子里来回打转，还以为是在想办法。',
    ],
    atWork: [
      'You do~ your best work alone on a problem that has beaten other people, and meetings drain you^ fast.',
      '独自对付一个别人啃不动的难题，是你状态最好的时候；会一多就没电。',
    ],
    inLove: [
      'You want~ to be understood without explaining, and you move~ between deep closeness and a real need to be left alone.',
      '你盼着不用解释就被懂得，亲近起来很深，想独处时也是真的想独处。',
    ],
    asParent: [
      'You notice~ what a child is not saying and respect~ their oddness, though you can seem far away while in the same room.',
      '你看得出孩子没说出口的心事，也容得下孩子的特别，只是人在身边，心有时飘得很远。',
    ],
    asChild: [
      'Growing up, you probably felt slightly different from the rest of the household, and understood more than you were~ told.',
      '小时候你多半觉得自己和家里人不太一样，大人没说的事，其实早就看懂了。',
    ],
    asFriend: [
      'You are~ the friend for one long, strange, honest conversation, followed by three months of silence.',
      '你是能彻夜深谈的朋友，谈完之后，也可能三个月没有消息。',
    ],
    withMoney: [
      'You are~ indifferent to most of what money buys, and then extravagant about one private interest.',
      '大多数东西你都没什么购买欲，唯独在某个小众爱好上很舍得。',
    ],
    values: [
      'You value~ depth, discretion and people who think for themselves.',
      '你看重有深度、有边界感、肯独立思考的人。',
    ],
    learning: [
      'You learn~ sideways and alone, following a hunch through ten sources until the whole thing clicks.',
      '你学东西不按顺序，喜欢自己顺着一个念头翻遍资料，直到豁然贯通。',
    ],
  },
  scenes: {
    daily: [
      'You look~ up one small fact at ten, and at one in the morning you know~ the history of the whole subject.',
      '比如晚上十点只想查个小问题，到凌晨一点，你已经把来龙去脉全摸清了。',
    ],
    work: [
      'You say~ nothing in the meeting, then send~ two lines that evening which change the plan.',
      '会上你一言不发，晚上发去两行字，整个方案就改了方向。',
    ],
    close: [
      'A reply comes back one word shorter than usual, and you have~ three theories before asking a single question.',
      '对方的回复比平时短了几个字，你一句没问，心里已经有了三种解释。',
    ],
    strain: [
      'Messages pile up for a week because you want~ to answer them properly, once you have~ thought.',
      '消息攒了一星期没回，因为你总想等想清楚了再好好回。',
    ],
  },
  practice: [
    'Once this week, when you think~ you know~ what someone meant, ask them and compare.',
    '这周找一次，在你认定别人是某个意思的时候，当面问一句，对对答案。',
  ],
  question: [
    'Which of your conclusions about someone have~ you never actually checked?',
    '你对别人下过的结论里，哪一个其实从没求证过？',
  ],
  work: {
    fields: [
      'You are~ suited to specialist work, such as research, analysis, software, strategy or an uncommon craft.',
      '你适合专而深的工作，比如研究、分析、软件、策划，或是一门少有人会的手艺。',
    ],
    boss: [
      'Friction with a boss most likely starts because you work~ out of sight and keep~ your doubts to yourself, so silence is taken for resistance.',
      '和上司不顺，多半是因为你闷头做事、有疑虑也不说，沉默就被当成了抵触。',
    ],
    bossQuestion: [
      'How much of your thinking does the boss ever get to see?',
      '你想过的那些，上司到底看得到几成？',
    ],
    business: [
      'You could make a living from rare expertise; the risk is perfecting it in private while nobody learns that it exists.',
      '你可以靠独门本事立足，怕的是关起门来一直打磨，外面没人知道。',
    ],
    deciding: [
      'You keep~ researching after your instinct has answered, so notice whether new facts are still changing anything.',
      '直觉早有了答案，你却还在查资料，所以要看看，新信息是否真的还在改变结论。',
    ],
  },
  bond: {
    needs: [
      'You need~ someone who is curious about your inner world and does not take your silences personally.',
      '你需要的人，得对你的内心世界好奇，又不把你的沉默往自己身上揽。',
    ],
    quarrel: [
      'In a disagreement you withdraw~ and reach~ a conclusion alone, leaving the other person to guess the charge.',
      '一有分歧，你就退回去独自下结论，对方连错在哪儿都得靠猜。',
    ],
    approach: [
      'You talk~ when given a question and time to think it over, and vanish~ when pressed for an answer on the spot.',
      '把问题留下、容你慢慢想，你自会开口；逼着当场表态，你只会躲得更远。',
    ],
    opener: [
      '“No need to answer now, but I’d really like to know how it looks to [you].”',
      '“不用现在回答，我只是很想知道[你]是怎么看的。”',
    ],
  },
  child: {
    core: [
      'You are~ a watchful, imaginative child with a rich private world and a few deep interests.',
      '你是个爱观察、爱幻想的孩子，有自己的小世界，迷上什么就钻得很深。',
    ],
    gift: [
      'You notice~ what adults miss and ask~ questions well beyond your age.',
      '你能留意到大人忽略的东西，问的问题常常超出年龄。',
    ],
    struggle: [
      'When hurt you go~ quiet, and direct questions only send you^ further in.',
      '受了委屈，你就不说话，越追问缩得越深。',
    ],
    support: [
      'You do~ best with time to watch before joining in, and an adult who takes your odd interests seriously.',
      '允许你先在旁边看一会儿再加入，有个大人肯认真对待那些古怪的兴趣，就够了。',
    ],
    scene: [
      'Asked about the day, you say~ “nothing”, and then tell~ the whole story in the dark at bedtime.',
      '问今天怎么样，你说“没什么”；等关了灯，却一五一十全讲了出来。',
    ],
    practice: [
      'Spend fifteen minutes beside you^ this week doing whatever you choose~, without asking any questions.',
      '这周抽十五分钟，陪你做一件你自己挑的事，什么都不问。',
    ],
  },
  period: {
    theme: ['reflection and specialist study', '沉思与钻研'],
    trial: ['doubt and withdrawal', '多虑与闭门不出'],
    helpful: [
      'Time alone is productive, and an unusual interest can turn into real expertise.',
      '这种时候独处很出东西，一个冷门的兴趣，可能被你钻成真本事。',
    ],
    testing: [
      'The catch is living in your head, doubting plans before they have been tried.',
      '这种时候难在想得太多，事情还没试，你就先把它否了。',
    ],
    scene: [
      'It might look like losing interest in the usual social round and filling a notebook on a subject nobody expected.',
      '比如忽然懒得应酬，却为一个谁也想不到的题目记满了一本笔记。',
    ],
    advice: [
      'Study one thing deeply, and keep a standing date with someone who will ask what you have~ done about it.',
      '挑一样东西往深里学，同时约个人定期见面，专门问你做到了哪一步。',
    ],
    question: [
      'What keeps drawing your attention when nothing is required of you^?',
      '没人要求的时候，你的心思总往哪儿跑？',
    ],
  },
};
