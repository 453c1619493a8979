import type { GodVoice } from './voice';

export const EATING_GOD: GodVoice = {
  gist: ['ease, taste and the pleasure of making things', '从容、品味和做东西的乐趣'],
  plain: ['easy-going and happiest making or enjoying something', '随和，爱琢磨自己喜欢的东西'],
  facets: {
    core: [
      'You go~ at your own pace and do~ your best work for the pleasure of it, with little appetite for fighting over rank.',
      '你有自己的节奏，做得最好的事都是因为喜欢，对争高低没多大兴趣。',
    ],
    outer: [
      'You come~ across as relaxed and good-humoured, and people lower their guard around you^ without noticing.',
      '你给人的印象是松弛、和气，别人不知不觉就卸下了防备。',
    ],
    inner: [
      'Privately you want~ a peaceful life with a few things done beautifully, and you guard~ that comfort more firmly than anyone guesses.',
      '你心底想要的是安稳日子加几样讲究的爱好，而且护起这份自在来，比谁都固执。',
    ],
    strengths: [
      'You can stay with a craft for years without forcing it, and you make~ hard things feel unthreatening to others.',
      '你能不紧不慢地把一样东西磨上好多年，还能让难事在别人眼里变得不吓人。',
    ],
    blindSpots: [
      'You step~ around unpleasantness so smoothly that a small problem can grow for months with your full knowledge.',
      '你太会绕开不愉快，一个小问题明明看在眼里，也能由着它长上几个月。',
    ],
    stress: [
      'Under pressure you drift~ toward something comforting and let~ the difficult message sit unread.',
      '压力一来，你会先躲进让自己舒服的事里，那条难回的消息就一直放着。',
    ],
    atWork: [
      'You produce~ quality when given room and a humane deadline, and being chased only slows you^ down.',
      '给足空间和时间，你交出来的东西很见功夫；越被催，反而越慢。',
    ],
    inLove: [
      'You show~ love through meals, jokes and unhurried time, and you put~ off the serious conversation as long as possible.',
      '你的爱都在一顿饭、一个玩笑和慢悠悠的陪伴里，严肃的话题则能拖就拖。',
    ],
    asParent: [
      'You give~ children a warm, unhurried home, and tend~ to leave the unpopular decisions to someone else.',
      '你能给孩子一个宽松暖和的家，只是唱黑脸的事总想留给别人。',
    ],
    asChild: [
      'Growing up, you were~ probably the easy one, so content on the surface that few people asked what you wanted.',
      '小时候你多半是省心的那个，看着总是乐呵呵的，也就少有人问你到底要什么。',
    ],
    asFriend: [
      'You are~ the friend people rest with, who knows where to eat and never turns an evening into a lecture.',
      '你是让人放松的朋友，知道哪里好吃，也从不把聊天变成说教。',
    ],
    withMoney: [
      'You spend~ on daily quality more than on show, and trust~ a little too easily that there will be enough.',
      '你花钱图的是日子舒服，不为摆阔，只是容易觉得“总会够用的”。',
    ],
    values: [
      'You value~ good nature and work done with care, and you distrust~ anyone in a permanent hurry.',
      '你看重厚道和用心，对永远急吼吼的人信不太过。',
    ],
    learning: [
      'You learn~ through enjoyment, going very deep where you are~ curious and nowhere at all under drilling.',
      '你靠兴趣学东西，喜欢的能钻得很深，硬灌的一点也留不下。',
    ],
  },
  scenes: {
    daily: [
      'With a form due tomorrow, you somehow spend~ the afternoon making an excellent soup.',
      '比如表格明天就要交，你却不知怎么花一下午炖了锅好汤。',
    ],
    work: [
      'Others rush out three rough versions, while you hand~ in one, a day late, that nobody needs to fix.',
      '别人赶出三个粗稿，你晚一天只交一个，却谁也不用再改。',
    ],
    close: [
      'After a quarrel you come~ back with a favourite snack and hope~ that it counts as the conversation.',
      '吵完架，你买回对方爱吃的东西，心想这就算谈过了吧。',
    ],
    strain: [
      'The hard phone call is set for ten, and at noon you are~ still tidying the kitchen.',
      '那通难打的电话定在十点，到了中午，你还在收拾厨房。',
    ],
  },
  practice: [
    'Each morning this week, give ten minutes to the thing you are~ avoiding before anything pleasant begins.',
    '这周每天早上，先花十分钟碰一碰那件一直躲着的事，再去做喜欢的。',
  ],
  question: [
    'What are~ you putting up with because raising it would spoil the mood?',
    '有什么事，你是怕坏了气氛才一直忍着没提？',
  ],
  work: {
    fields: [
      'You are~ suited to work where quality ripens slowly, such as design, food, teaching, writing or looking after a product.',
      '你适合慢工出细活的行当，比如设计、餐饮、教学、写作，或是长期打磨一个产品。',
    ],
    boss: [
      'Friction with a boss most likely starts because you nod~ pleasantly and then keep~ to your own pace, which reads as not caring.',
      '和上司不顺，多半是因为你答应得和气，做起来还是自己的节奏，被当成了不上心。',
    ],
    bossQuestion: [
      'Would an earlier word about timing have prevented the last clash?',
      '上一回要是早点说清进度，还会闹得不愉快吗？',
    ],
    business: [
      'You could build a small business on something you make~ well; the risk is disliking the selling and the chasing of invoices.',
      '你可以凭手艺做一门小而美的生意，怕的是不爱吆喝，也拉不下脸催款。',
    ],
    deciding: [
      'You lean~ toward whichever option avoids an awkward conversation, so check that comfort is not casting the vote.',
      '你容易偏向那个不用跟人红脸的选项，所以要留意，别让“省事”替自己做了主。',
    ],
  },
  bond: {
    needs: [
      'You need~ someone who enjoys ordinary days and can raise a problem without raising their voice.',
      '你需要的人，得能把平常日子过出滋味，有问题也肯好好说。',
    ],
    quarrel: [
      'In a disagreement you make~ a joke or change~ the subject, so nothing quite gets settled.',
      '一有分歧，你就打个哈哈岔开话题，事情总也落不了地。',
    ],
    approach: [
      'You open~ up over a meal or a walk, and shut~ down when a talk is announced in advance.',
      '边吃边聊、边走边聊，你才说得出心里话；郑重其事地“谈一谈”只会让你想躲。',
    ],
    opener: [
      '“Let’s get something to eat; there’s one small thing I’d like to sort out, and no rush.”',
      '“先去吃点东西吧，有件小事想顺便商量，不着急。”',
    ],
  },
  child: {
    core: [
      'You are~ a sunny, unhurried child who can disappear into a game or a drawing for an hour.',
      '你是个乐呵呵、不着急的孩子，玩起来、画起来能一个钟头不抬头。',
    ],
    gift: [
      'You have~ a natural imagination and a sweetness that other children are drawn to.',
      '你想象力好，性子又甜，别的孩子都愿意凑过来。',
    ],
    struggle: [
      'When hurried or scolded you slow~ down further and slip~ off to something nicer.',
      '越催越骂，你越磨蹭，一转眼又溜去玩别的了。',
    ],
    support: [
      'You do~ best with early warning before a change and with hard tasks cut into small, playful pieces.',
      '换事情之前早点打招呼，把难事拆成好玩的小步，你就跟得上。',
    ],
    scene: [
      'Sent to fetch socks, you will be found ten minutes later, sockless, building something.',
      '让你去拿袜子，十分钟后一看，脚还光着，积木倒搭了一半。',
    ],
    practice: [
      'This week, set a ten-minute timer for one dull task with you^, and follow it with time to make anything at all.',
      '这周陪你定个十分钟的闹钟做一件枯燥的事，做完就放手去玩。',
    ],
  },
  period: {
    theme: ['creative work and enjoyment', '创作与享受生活'],
    trial: ['drift and scattered energy', '精力分散与松懈'],
    helpful: [
      'Your abilities come out without strain, and what you make~ for pleasure tends to find an audience.',
      '这种时候你的本事使得很顺，凭兴趣做的东西也容易有人欣赏。',
    ],
    testing: [
      'The catch is drift, with energy running out through pleasant things while the necessary ones wait.',
      '这种时候难在容易松懈，精力都从舒服的事上流走，要紧的事却一直搁着。',
    ],
    scene: [
      'It might look like a hobby taking over the weekends, until someone asks whether you would do it for them.',
      '比如一个爱好渐渐占满了周末，后来竟有人来问能不能请你做。',
    ],
    advice: [
      'Give one piece of creative work a fixed slot each week and a date on which someone will see it.',
      '给一件想做的作品每周留出固定时间，再定个日子拿给人看。',
    ],
    question: ['What would you make if nobody were marking it?', '要是没人打分，你最想做点什么？'],
  },
};
