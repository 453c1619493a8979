import type { GodVoice } from './voice';

export const HURTING_OFFICER: GodVoice = {
  gist: ['the urge to question things and say them better', '爱追问、敢直言的才气'],
  plain: ['quick, original and outspoken', '脑子快，点子多，有话直说'],
  facets: {
    core: [
      'You see~ how a thing could be better almost before you have~ seen the thing, and keeping quiet about it takes real effort.',
      '你看什么都能一眼看出哪里还能更好，要忍着不说，反而很费劲。',
    ],
    outer: [
      'You come~ across as quick and funny, and a little dangerous to anyone who is bluffing.',
      '你给人的印象是机灵、风趣，肚里没货的人在你面前会有点发怵。',
    ],
    inner: [
      'Privately you long~ to be recognised by someone whose judgement you respect~, and your sharpest reviews are of yourself.',
      '你心里很盼着被真正懂行的人认可，最刻薄的评语其实都留给了自己。',
    ],
    strengths: [
      'You find~ the weak joint in an idea and can say in one line what others have circled for an hour.',
      '你能一下找到问题的要害，别人绕了一个钟头的话，你一句就说透。',
    ],
    blindSpots: [
      'You assume~ that being right is enough, and miss~ the moment when the other person stopped listening to protect their pride.',
      '你总以为说得对就够了，没留意对方为了面子，早就不在听了。',
    ],
    stress: [
      'Under pressure your tongue gets faster and more exact, and you are~ tempted to throw over the whole arrangement.',
      '压力一来，你的话会又快又准地扎人，还动不动想掀桌子不干。',
    ],
    atWork: [
      'You are~ at your best improving or inventing something, and at your worst following a procedure nobody can justify.',
      '让你改进、创新，你比谁都出彩；让你照着说不出道理的流程走，就浑身难受。',
    ],
    inLove: [
      'You fall~ for a mind you can spar with, and your way of caring, which is to suggest improvements, can sound like disappointment.',
      '你会爱上接得住话的人，只是你表达在乎的方式是挑毛病，听着很像嫌弃。',
    ],
    asParent: [
      'You treat~ children as people worth arguing with, which makes them bright and sometimes makes them feel edited.',
      '你肯跟孩子平等地讲道理，孩子因此机灵，但有时也觉得总在被纠正。',
    ],
    asChild: [
      'Growing up, you were~ probably the one who asked why, and got called cheeky for questions that were simply good.',
      '小时候你多半是爱问“凭什么”的那个，问得明明在理，却被说成顶嘴。',
    ],
    asFriend: [
      'You are~ the friend who tells the truth about the haircut and the fiancé, and makes it funny.',
      '你是肯说真话的朋友，发型不行、对象不行都敢讲，还讲得让人发笑。',
    ],
    withMoney: [
      'You trust~ your wits to earn more, so you spend~ freely on whatever is new or unusually well made.',
      '你相信凭本事总能再挣，所以碰上新鲜的、做得漂亮的东西，出手不太犹豫。',
    ],
    values: [
      'You respect~ competence and candour, and a title earns nothing from you^ by itself.',
      '你服的是真本事和真话，光有头衔在你这里不管用。',
    ],
    learning: [
      'You learn~ by arguing with the material, grasping it fast and resenting the repetition that would make it stay.',
      '你靠质疑来学东西，领会得极快，却最烦那些能把知识留住的重复练习。',
    ],
  },
  scenes: {
    daily: [
      'Two minutes into a queue, you have~ redesigned the whole system and told the person next to you^.',
      '比如排队才两分钟，你已经想好这个流程该怎么改，还讲给了旁边的人听。',
    ],
    work: [
      'The plan is on its second slide when you point~ out why it will fail, correctly, in front of its author.',
      '方案才讲到第二页，你就当着起草人的面指出它行不通，而且还真说对了。',
    ],
    close: [
      'Someone cooks for you^, and “lovely, it just needs lemon” is out before “thanks”.',
      '家里人做了一桌菜，你的“谢谢”还没出口，“就是淡了点”先出来了。',
    ],
    strain: [
      'At the end of a bad day you write~ a brilliant, unanswerable message, and regret~ it by breakfast.',
      '憋了一天的火，你发出一条句句在理、让人没法回的消息，第二天一早就后悔。',
    ],
  },
  practice: [
    'This week, hold one objection overnight, then bring it back as a proposal.',
    '这周试着把一条反对意见留过夜，第二天改成一个建议再提。',
  ],
  question: [
    'When you were~ last proved right, did it get you^ what you wanted?',
    '上一次证明了自己是对的之后，你得到想要的结果了吗？',
  ],
  work: {
    fields: [
      'You are~ suited to work that pays for a fresh eye, such as design, media, advocacy, product work or consulting.',
      '你适合靠眼光和表达吃饭的工作，比如设计、传媒、评论、产品或咨询。',
    ],
    boss: [
      'Friction with a boss most likely starts because you spot~ the flaw in an instruction before agreeing to it, and it shows.',
      '和上司不顺，多半是因为指令还没接下，你就先看出了漏洞，而且藏不住。',
    ],
    bossQuestion: [
      'Is it worse under a vague boss or a strict one?',
      '是碰上含糊的上司更严重，还是碰上严厉的？',
    ],
    business: [
      'You have~ the originality to start something of your own; the risk is losing interest once it needs running.',
      '你有自立门户的创意，怕的是新鲜劲一过，到了日常经营就没了耐心。',
    ],
    deciding: [
      'You can argue brilliantly for leaving anything, so check that you are~ moving toward something as well as away.',
      '要论证“该走”，你总能说得头头是道，所以得确认前面真有想去的地方。',
    ],
  },
  bond: {
    needs: [
      'You need~ someone who admires your mind and is secure enough to laugh and argue back.',
      '你需要的人，得真心欣赏你的才气，又稳得住，能笑着顶回来。',
    ],
    quarrel: [
      'In a disagreement you find~ the one sentence that cannot be answered, and it is remembered for years.',
      '一吵起来，你总能找到最让人接不住的那一句，对方一记就是好几年。',
    ],
    approach: [
      'You cooperate~ once you have~ been given the reason and asked for an opinion, and never on “because I said so”.',
      '先讲清理由、再问问你的看法，你就肯配合；“照做就是了”最行不通。',
    ],
    opener: [
      '“[You] usually see what I miss, so how would [you] fix this?”',
      '“[你]常能看到我漏掉的，这事换[你]会怎么办？”',
    ],
  },
  child: {
    core: [
      'You are~ a bright, questioning child who needs to know why before doing anything.',
      '你是个机灵又爱追问的孩子，不弄明白为什么就不肯动。',
    ],
    gift: [
      'You have~ a way with words and ideas that nobody taught you^.',
      '你能说会想，很多点子根本没人教过。',
    ],
    struggle: [
      'When you feel~ unheard you answer~ back, and a public telling-off makes it much worse.',
      '觉得没人听自己说话时，你就会顶嘴，当众挨批只会闹得更凶。',
    ],
    support: [
      'You do~ best with a few rules that come with reasons, and a stage of some kind to shine on.',
      '规矩少一点、每条讲清道理，再给个能表现的舞台，你就很好带。',
    ],
    scene: [
      'Told that it is bedtime, you point~ out that the adults are still up and ask~ for the evidence.',
      '一说该睡觉了，你马上反问：大人怎么还不睡？',
    ],
    practice: [
      'This week, let you^ make the case against one house rule, and change it if the case is good.',
      '这周让你挑一条家规说说哪里不合理，说得有理就真的改。',
    ],
  },
  period: {
    theme: ['speaking up and breaking routine', '表达与求变'],
    trial: ['restlessness and sharp words', '心浮气躁与口舌'],
    helpful: [
      'Your ideas get noticed, and leaving a stale routine is easier than usual.',
      '这种时候你的想法容易被看见，要跳出旧套路也比平时轻松。',
    ],
    testing: [
      'The catch is impatience with rules and the people who keep them, so words run ahead of plans.',
      '这种时候难在看什么规矩都不顺眼，话容易说在打算前头。',
    ],
    scene: [
      'It might look like finally saying in a meeting what you have~ thought for a year, and being handed the problem.',
      '比如憋了一年的话终于在会上说了出来，结果这件事就落到了你头上。',
    ],
    advice: [
      'Put the restlessness into one piece of visible work, and sleep on any message that would burn a bridge.',
      '把那股不安分用在一件看得见的作品上；会伤和气的话，隔一夜再发。',
    ],
    question: ['What have~ you outgrown but not yet said so?', '有什么事你早已不想将就，却还没说出口？'],
  },
};
