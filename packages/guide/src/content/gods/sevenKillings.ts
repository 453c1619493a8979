import type { GodVoice } from './voice';

export const SEVEN_KILLINGS: GodVoice = {
  gist: ['pressure and the courage to meet it', '压力，以及迎着压力上的魄力'],
  plain: ['driven, tough and always a little on guard', '要强，能扛事，心里总绷着一根弦'],
  facets: {
    core: [
      'You live~ as though something were always at stake, which makes you^ formidable in a crisis and restless on a quiet afternoon.',
      '你活得像随时有一场硬仗要打，真出了事比谁都顶得住，闲下来反倒不自在。',
    ],
    outer: [
      'You come~ across as intense and capable, and people often admit later that they were slightly afraid of you^.',
      '你给人的印象是干练、有气场，不少人熟了以后才承认，起初有点怕你。',
    ],
    inner: [
      'Privately you keep~ watch for what could go wrong, and you drive~ yourself in a voice you would never use on a friend.',
      '你心里总在提防哪里会出事，逼自己时的那种口气，绝不会拿去对朋友。',
    ],
    strengths: [
      'You get~ calmer as things get worse, and you will make the hard decision that everyone else is walking around.',
      '局面越糟你越冷静，人人绕着走的那个难决定，你敢拍板。',
    ],
    blindSpots: [
      'You bring~ emergency force to everyday matters, and hear~ a challenge in remarks that were only remarks.',
      '你常拿救火的力气处理日常小事，别人随口一句，也容易听成挑衅。',
    ],
    stress: [
      'Under pressure you take~ command and go~ short with people, and you feel~ the cost only when it is over.',
      '压力一来，你会立刻接管局面，说话变得又短又硬，事情过了才觉出累。',
    ],
    atWork: [
      'You want~ a difficult goal and the authority to reach it, and an easy job makes you^ irritable.',
      '你要的是有难度的目标和相应的权限，太轻松的差事反而让你烦躁。',
    ],
    inLove: [
      'You love~ fiercely and protectively, but you test~ a person for a long time before showing a soft spot.',
      '你爱得浓烈，也很护人，只是要考验很久，才肯露出软的那一面。',
    ],
    asParent: [
      'You would face anything for a child, and in preparing them for a hard world you can become the hard part of it.',
      '为了孩子你什么都敢挡，只是太想让孩子经得起风雨，自己有时就成了那场风雨。',
    ],
    asChild: [
      'Growing up, you probably felt you had to be strong early, and you still find~ it hard to bring a problem home.',
      '你多半很早就觉得自己必须坚强，到现在也习惯对家里报喜不报忧。',
    ],
    asFriend: [
      'You are~ the friend to ring in an emergency, slow to trust and unlikely to forgive a betrayal.',
      '你是出了大事第一个该找的朋友，不轻易信人，被辜负了也很难回头。',
    ],
    withMoney: [
      'You treat~ money as armour, sparing with it day to day and then suddenly decisive about something large.',
      '钱对你来说是盔甲，平时不乱动，认准了大事却下手很果断。',
    ],
    values: [
      'You respect~ people who keep their nerve, own their mistakes and get to the point.',
      '你敬重的是遇事不慌、错了敢认、说话不绕弯的人。',
    ],
    learning: [
      'You learn~ best against a deadline, from a demanding teacher who has earned your respect.',
      '有期限压着，再有个让你服气的严师，你学得最快。',
    ],
  },
  scenes: {
    daily: [
      'The flight is cancelled, and while others are groaning you have~ already rebooked and feel~ oddly well.',
      '比如航班突然取消，别人还在抱怨，你已经改签完毕，精神反而特别好。',
    ],
    work: [
      'A message says only “can we talk?”, and you arrive~ with a full defence of a project nobody was attacking.',
      '上司只发来一句“聊一下”，你就备好了整套辩词，其实根本没人要追究。',
    ],
    close: [
      'Someone close mentions a worry, and you issue~ three instructions when they wanted an arm round them.',
      '家里人说了件烦心事，你当场给出三条指示，可对方只是想要个拥抱。',
    ],
    strain: [
      'You get~ through a brutal month without a slip, then snap~ over a mislaid key on the first day off.',
      '最难的一个月你一点岔子没出，放假头一天，却为一把找不到的钥匙发了火。',
    ],
  },
  practice: [
    'Once a day this week, rate the matter in front of you^ from one to ten, and use only that much force.',
    '这周每天一次，给眼前的事按一到十打个分，是几分就只使几分力。',
  ],
  question: [
    'What do~ you think would happen if you eased off by a tenth?',
    '要是少使一成劲，你觉得会出什么事？',
  ],
  work: {
    fields: [
      'You are~ suited to work with real stakes, such as turnarounds, emergency services, negotiation, security or leading a hard project.',
      '你适合动真格的工作，比如扭转困局、应急救援、谈判、风控，或是带队攻坚。',
    ],
    boss: [
      'Friction with a boss most likely starts because you follow~ only people who have proved themselves, and you meet~ pressure with pressure.',
      '和上司不顺，多半是因为你只服有真本事的人，对方越压，你越硬顶。',
    ],
    bossQuestion: [
      'Has there been a boss you did respect, and what did that one do differently?',
      '有没有哪位上司是你真服气的，那个人哪里不一样？',
    ],
    business: [
      'You have~ the stomach for the hard years of a business; the risk is wearing out yourself and the first people you hire~.',
      '创业最苦的那几年你扛得住，怕的是把自己和最早跟着干的人都累垮。',
    ],
    deciding: [
      'You tend~ to assume that the harder road is the right one, so check that you are~ not choosing it just to prove you can.',
      '你容易认定难走的那条才是对的，所以要想想，是不是只为证明自己扛得住。',
    ],
  },
  bond: {
    needs: [
      'You need~ someone steady enough not to flinch, with whom you can finally be off duty.',
      '你需要的人得够稳、不被你的气势吓住，让你终于可以卸下盔甲。',
    ],
    quarrel: [
      'In a disagreement you go~ straight on the offensive, and sound~ much angrier than you are~.',
      '一有冲突，你就先发制人，听上去比实际生气得多。',
    ],
    approach: [
      'You respond~ to calm, direct words said once, and treat~ both hints and threats as the start of a fight.',
      '平静、直接、只说一遍，你最听得进；暗示和威胁都会被当成宣战。',
    ],
    opener: [
      '“I’m not here to fight; I’ll say it straight, and then I want to hear [your] side.”',
      '“我不是来吵架的，我直说，说完想听听[你]的。”',
    ],
  },
  child: {
    core: [
      'You are~ an intense, strong-willed child who feels every challenge keenly and rarely backs away.',
      '你是个性子烈、很要强的孩子，什么挑战都当真，很少往后缩。',
    ],
    gift: [
      'You have~ real courage, and will try again at something that has already hurt.',
      '你是真的勇敢，摔疼了的事还敢再试。',
    ],
    struggle: [
      'When frightened you look~ angry, so you get~ told off at just the moments you need~ reassurance.',
      '你害怕的时候看起来像在发脾气，于是最需要安慰的时候，偏偏挨了训。',
    ],
    support: [
      'You do~ best with calm, firm limits and a hard physical challenge, and shouting only teaches you^ to shout.',
      '大人平静而坚定，再给些费力气的挑战，你就安稳；吼只会让你学会吼。',
    ],
    scene: [
      'After falling off the climbing frame, you push~ away the hug and climb~ straight back up in tears.',
      '从攀爬架上摔下来，你推开大人的手，挂着眼泪又爬了上去。',
    ],
    practice: [
      'At the next outburst, get down to your height, speak more quietly than usual, and name the fear before the rule.',
      '下次你发作时，蹲下来，把声音放得比平时更轻，先说出那份害怕，再讲规矩。',
    ],
  },
  period: {
    theme: ['challenge and decisive moves', '迎接挑战与当机立断'],
    trial: ['pressure and deadlines', '压力与紧迫感'],
    helpful: [
      'A demanding task can be the making of you^, and authority goes to whoever steps forward.',
      '这种时候，一件棘手的事反而能成就你，谁敢站出来，担子和权力就归谁。',
    ],
    testing: [
      'The catch is demands that come faster than you can recover, until everything feels urgent.',
      '这种时候难在要求一个接一个，你还没缓过来，就觉得件件都是急事。',
    ],
    scene: [
      'It might look like being handed a problem that someone else dropped, with half the time it needs.',
      '比如别人撂下的难题突然交到你手上，时间还只给一半。',
    ],
    advice: [
      'Name the one battle that matters, and book your rest in advance as if it were a meeting.',
      '认准最要紧的那一仗，再把休息像开会一样提前排进日程。',
    ],
    question: [
      'Which of the pressures on you^ did you actually agree to?',
      '压在你身上的事，哪些是自己真答应过的？',
    ],
  },
};
