import type { GodVoice } from './voice';

export const DIRECT_RESOURCE: GodVoice = {
  gist: ['learning, patience and looking after people', '好学、包容和照顾人的心'],
  plain: ['kind, thoughtful and slow to rush', '心软，稳重，凡事先想明白'],
  facets: {
    core: [
      'You like~ to understand before you act~ and you give~ people the benefit of the doubt, so others come to you^ to be steadied.',
      '你凡事先求明白再动手，待人也总往好处想，所以别人心里没底时爱来找你。',
    ],
    outer: [
      'You come~ across as gentle and well brought up, and strangers tell you^ their troubles surprisingly soon.',
      '你给人的印象是温和、有教养，刚认识的人也常忍不住向你诉苦。',
    ],
    inner: [
      'Privately you wish~ someone would look after you^ the way you look~ after others, and you wait~ for it to be offered.',
      '你心底也盼着有人像你照顾别人那样来照顾你，却只是等着，从不开口。',
    ],
    strengths: [
      'You take~ in a great deal, keep~ it in proportion and can explain it kindly to someone who is lost.',
      '你装得下事，也分得清轻重，还能耐心地给一头雾水的人讲明白。',
    ],
    blindSpots: [
      'You feel~ one more round of preparation away from ready, and the moment often goes to someone who knew less.',
      '你总觉得再准备一下才算好，结果机会常被懂得更少的人拿走。',
    ],
    stress: [
      'Under pressure you retreat~ to what is familiar and wait~ for things to settle, reading about the problem in place of touching it.',
      '压力一来，你会退回熟悉的地方等风头过去，道理看了很多，事情却没碰。',
    ],
    atWork: [
      'You are~ the one who knows why things are done and trains the newcomers, and you are~ slow to claim credit.',
      '你是单位里懂门道、肯带新人的那一个，只是不太会给自己争功。',
    ],
    inLove: [
      'You love~ by taking care of someone and forgiving a lot, and can slide from partner into parent.',
      '你爱一个人就是照顾和包涵，一不留神，就从伴侣变成了家长。',
    ],
    asParent: [
      'You are~ a patient, sheltering parent, inclined to lift away difficulties that a child could have grown on.',
      '你是耐心又护孩子的家长，只是常把本可以让孩子长本事的难处提前搬走了。',
    ],
    asChild: [
      'Growing up, you were~ probably close to one elder whose good opinion still guides you^.',
      '你小时候多半和某位长辈特别亲，那个人的看法至今还影响着你。',
    ],
    asFriend: [
      'You are~ the friend who listens to the same problem for the fifth time, and rarely takes a turn.',
      '你是同一件烦心事听到第五遍也不嫌烦的朋友，却很少轮到自己说。',
    ],
    withMoney: [
      'You want~ money to mean safety and would rather not think about it, and you find~ naming your price embarrassing.',
      '钱对你来说够安稳就好，不爱多想，轮到给自己开价时还会不好意思。',
    ],
    values: [
      'You value~ kindness, learning and people who remember who helped them.',
      '你看重善良、有学识、懂得念人好的人。',
    ],
    learning: [
      'You learn~ thoroughly from a good teacher or a good book, and need~ a push to start using it.',
      '有好老师、好书，你就学得很透，只是得有人推一把才肯拿出来用。',
    ],
  },
  scenes: {
    daily: [
      'Before a first swimming lesson, you have~ read two books about swimming.',
      '比如还没下过水，你已经看完了两本讲游泳的书。',
    ],
    work: [
      'You spend~ the afternoon helping a new colleague, and start~ your own work at five.',
      '你花一下午帮新同事理清头绪，自己的活到五点才开始做。',
    ],
    close: [
      'Someone lets you^ down, and you have~ explained it on their behalf before they can apologise.',
      '对方失了约，还没来得及道歉，你已经替人家把理由想好了。',
    ],
    strain: [
      'With a decision overdue, you sign~ up for a course on the subject.',
      '一个决定早该做了，你却先去报了一门相关的课。',
    ],
  },
  practice: [
    'Start one thing this week at seven-tenths ready, and note what you only learned by starting.',
    '这周挑一件只准备了七成的事直接开始，记下哪些是动手之后才明白的。',
  ],
  question: [
    'What are~ you already ready for, though it does not feel that way?',
    '有什么事，你其实早就准备好了，只是自己不觉得？',
  ],
  work: {
    fields: [
      'You are~ suited to work that passes on knowledge or care, such as teaching, publishing, counselling, research or developing staff.',
      '你适合传递知识、照顾人的工作，比如教育、出版、辅导、研究或人才培养。',
    ],
    boss: [
      'Friction with a boss most likely starts because you hope~ for a mentor and get~ a manager, who wants speed where you want~ understanding.',
      '和上司不顺，多半是因为你盼的是师长，遇上的却是只要进度的管理者。',
    ],
    bossQuestion: [
      'Are~ you waiting for guidance that this boss does not know you want~?',
      '你是不是在等一份指点，而上司根本不知道？',
    ],
    business: [
      'You could build a practice on trust and knowledge; the risk is charging too little and preparing too long.',
      '你可以靠口碑和学识做起一摊事，怕的是收费太客气，筹备又太久。',
    ],
    deciding: [
      'You tend~ to wait for someone you respect~ to say that it is all right, so ask what you would advise a friend.',
      '你常在等一个信得过的人点头，所以不妨想想：换成朋友来问，自己会怎么劝？',
    ],
  },
  bond: {
    needs: [
      'You need~ someone gentle, who thinks to ask how you are~ and waits for the real answer.',
      '你需要的人得温厚，想得起问你好不好，还肯等你说出真话。',
    ],
    quarrel: [
      'In a disagreement you give~ way and look~ wounded, so the other person wins and feels guilty.',
      '一有分歧，你就带着委屈让步，对方赢了也落得一身内疚。',
    ],
    approach: [
      'You respond~ to warmth and a patient explanation, and freeze~ when hurried or spoken to sharply.',
      '先领情、再慢慢讲，你什么都能商量；一催一凶，你就僵住了。',
    ],
    opener: [
      '“I know [you] mean well, and I’m grateful; can I tell [you] what would help most?”',
      '“我知道[你]是好意，也很领情，我说说怎样最能帮到我，好吗？”',
    ],
  },
  child: {
    core: [
      'You are~ a gentle, thoughtful child who likes stories, familiar people and knowing that someone is near.',
      '你是个温和懂事的孩子，爱听故事，恋熟人，知道大人在旁边就安心。',
    ],
    gift: [
      'You take~ things in deeply and are~ kind to anyone who is left out.',
      '你学东西很入心，看到谁落了单，也会主动去关心。',
    ],
    struggle: [
      'Faced with something hard, you wait~ to be rescued, and you are~ easily bruised by a sharp voice.',
      '碰上难事，你会等着大人来帮；语气稍重一点，就委屈得不行。',
    ],
    support: [
      'You do~ best with warm encouragement and an adult who waits a little longer before stepping in.',
      '多给鼓励，大人出手之前再多等一会儿，你会长得更好。',
    ],
    scene: [
      'You know~ the answer, but look~ round at a trusted face before saying it.',
      '明明知道答案，你也要先回头看看大人的脸色才说。',
    ],
    practice: [
      'When you ask~ for help this week, count to twenty first and ask what you would try.',
      '这周你来求助时，先在心里数到二十，再问一句“[你]想先试试哪个办法”。',
    ],
  },
  period: {
    theme: ['learning and support', '学习与得人扶持'],
    trial: ['inertia and leaning on others', '依赖与迟迟不动'],
    helpful: [
      'Help comes when asked for, and study or rest puts back what earlier times took out.',
      '这种时候你开口就容易有人帮，读书、休整都能把先前的消耗补回来。',
    ],
    testing: [
      'The catch is too much shelter, with preparing and being advised taking the place of doing.',
      '这种时候难在太安逸，准备来准备去、听这个听那个，就是没动手。',
    ],
    scene: [
      'It might look like an older colleague taking an interest in you^, or a course you had put off becoming possible.',
      '比如有位前辈开始关照你，或是搁置很久的进修忽然有了条件。',
    ],
    advice: [
      'Ask one experienced person for guidance, and put one thing they say to use within the week.',
      '找一位有经验的人请教，并在一周之内把其中一条用起来。',
    ],
    question: ['What would you like to learn, and who could you ask?', '你最想学什么，又可以去问谁？'],
  },
};
