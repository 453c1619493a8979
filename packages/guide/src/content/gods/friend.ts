import type { GodVoice } from './voice';

export const FRIEND: GodVoice = {
  gist: ['self-reliance and the wish to meet people as an equal', '凡事靠自己、与人平起平坐的心气'],
  plain: ['independent and hard to push around', '有主见，不爱被人推着走'],
  facets: {
    core: [
      'You are~ someone who makes up your own mind, and you would rather do a thing the slow way than be indebted for the quick one.',
      '你是个自己拿主意的人，宁可多绕点路，也不愿为了省事欠下人情。',
    ],
    outer: [
      'You come~ across as level and self-contained, friendly enough but plainly not trying to impress anyone.',
      '你给人的印象是不卑不亢，客气归客气，却看得出没打算讨好谁。',
    ],
    inner: [
      'In private you keep~ a room that nobody else enters, and even good advice has to wait outside until you have~ reached the same view alone.',
      '你心里留着一间谁也进不去的屋子，再好的建议，也要等自己想通了才算数。',
    ],
    strengths: [
      'You hold~ your position when the mood of a room turns, so people know where you will be tomorrow.',
      '你最难得的是立得住，风向变了也不跟着倒，别人因此心里有底。',
    ],
    blindSpots: [
      'You treat~ needing help as a small defeat, so people stop offering and you conclude~ that you were~ right to manage alone.',
      '你总把求助当成认输，久而久之别人不再伸手，你反倒更认定只能靠自己。',
    ],
    stress: [
      'Under pressure you close~ ranks, take~ back every task you had shared out and say~ that everything is fine.',
      '压力一来，你会把分出去的事全收回来自己扛，嘴上还说没事。',
    ],
    atWork: [
      'You work~ best with a patch that is clearly yours and a colleague good enough to keep pace with.',
      '工作上，你需要一块自己说了算的地盘，最好再有个旗鼓相当的同伴。',
    ],
    inLove: [
      'You love~ like a teammate, side by side and fair about the load, and you cool~ quickly when you feel~ managed.',
      '你在感情里像个并肩的队友，讲究公平分担，一觉得被管就会冷下来。',
    ],
    asParent: [
      'You raise~ children to stand on their own feet, and can forget that sometimes they only want to be carried.',
      '你带孩子看重自立，只是偶尔会忘了，孩子有时不过是想让人抱一抱。',
    ],
    asChild: [
      'In the family you grew up in, you were~ probably the one who said “I can do it myself” and was then left to.',
      '在原来的家里，你多半是那个总说“我自己来”、后来也真没人帮的孩子。',
    ],
    asFriend: [
      'You are~ the friend who keeps no score and needs no upkeep, the same after two years of silence as before.',
      '你做朋友不黏人也不计较，两年不联系，见了面还是老样子。',
    ],
    withMoney: [
      'You see~ money as the freedom to walk away, so you pay~ your share exactly and hate~ to borrow.',
      '钱对你来说是不求人的底气，该出的一分不少，开口借钱却万分为难。',
    ],
    values: [
      'You respect~ people who carry their own weight and say the same thing to everyone.',
      '你看重的是自己的事自己担、人前人后一个样。',
    ],
    learning: [
      'You learn~ by trying it yourself first, and an explanation only sticks once you have~ got stuck.',
      '你学东西得先自己上手，卡住以后再听讲解才进得去。',
    ],
  },
  scenes: {
    daily: [
      'Say a wardrobe needs moving: you will walk it across the room corner by corner before it occurs to you^ to knock next door.',
      '比如要挪一个衣柜，你会一个角一个角地蹭过去，压根想不起可以敲敲邻居的门。',
    ],
    work: [
      'A colleague offers to take half the report, and you say~ “no need”, then stay~ until nine finishing it.',
      '同事说报告可以分一半过去，你回一句“不用”，然后一个人做到晚上九点。',
    ],
    close: [
      'Someone at home books the weekend as a surprise, and your first feeling is that nobody asked you^.',
      '家里人悄悄把周末安排好了想给个惊喜，你的第一反应却是“怎么没先问我”。',
    ],
    strain: [
      'In a terrible week, three people ask how you are~ and all three hear “fine, just busy”.',
      '最难熬的那一周，三个人来问你怎么样，听到的都是“还行，就是忙”。',
    ],
  },
  practice: [
    'This week, ask one person for help with something you could have managed alone.',
    '这周挑一件自己也能做的事，特意请别人搭把手。',
  ],
  question: ['When did you last let someone change your mind?', '你上一次被别人说服，是什么时候？'],
  work: {
    fields: [
      'You are~ suited to work with your own name on it, such as an independent practice, a skilled trade, coaching or a small team of equals.',
      '你适合能署自己名字的工作，比如独立执业、专门手艺、教练，或是人人平等的小团队。',
    ],
    boss: [
      'Friction with a boss most likely starts because you see~ a colleague where they see a chain of command, and you decide~ things without checking in.',
      '和上司不顺，多半是因为对方讲上下级，你却只当是同事，事情没打招呼就自己定了。',
    ],
    bossQuestion: [
      'Is it the decisions that grate, or having to report them?',
      '让你别扭的，是那些决定本身，还是事事都得汇报？',
    ],
    business: [
      'You have~ the independence to work for yourself; the risk is a business that can never grow beyond your own two hands.',
      '你有单干所需的独立劲儿，怕的是什么都亲力亲为，生意永远大不过自己一双手。',
    ],
    deciding: [
      'You tend~ to decide alone and announce it afterwards, so the missing piece is usually someone else’s information.',
      '你习惯自己想定了再通知别人，所以漏掉的往往是别人手里的信息。',
    ],
  },
  bond: {
    needs: [
      'You need~ someone with a life of their own, who stands beside you^ without steering.',
      '你需要的人得有自己的生活，肯站在身边，却不来抢方向盘。',
    ],
    quarrel: [
      'In a disagreement you dig~ in and carry~ on as before, which can feel like talking to a wall.',
      '一有分歧，你就不吭声地照旧做，让人觉得像在对墙说话。',
    ],
    approach: [
      'You come~ round when given the facts and left to decide, and almost never when told what to do.',
      '把情况摆出来、让你自己定，你多半会转弯；直接下命令则几乎没用。',
    ],
    opener: [
      '“It’s [your] call; can I tell [you] one thing I’ve noticed first?”',
      '“这事[你]来定，我只先说一个我看到的情况，行吗？”',
    ],
  },
  child: {
    core: [
      'You are~ a do-it-myself child, happiest when trusted with something real.',
      '你是个凡事要“自己来”的孩子，被当回事、被信任的时候最开心。',
    ],
    gift: [
      'You know~ your own mind and are~ not easily led by other children.',
      '你有自己的主意，不容易被别的孩子带着跑。',
    ],
    struggle: [
      'When upset you refuse~ help and will not budge, because giving way feels like being small.',
      '闹情绪时，你不让人帮，也不肯让步，因为一让就觉得自己输了。',
    ],
    support: [
      'You do~ best with two acceptable choices and enough time to finish alone.',
      '给两个都可以的选项，再留够时间让你自己做完，效果最好。',
    ],
    scene: [
      'With the family late and a zip stuck, you would still rather struggle for five minutes than have it done for you^.',
      '全家都要迟到了，拉链卡住，你还是宁可自己折腾五分钟，也不让大人碰。',
    ],
    practice: [
      'This week, hand you^ one small job entirely, and do not redo it afterwards.',
      '这周把一件小事完全交给你，做成什么样都别返工。',
    ],
  },
  period: {
    theme: ['independence and peers', '自立与同伴'],
    trial: ['going it alone and sharing fairly', '独自硬扛与分担不均'],
    helpful: [
      'It is easier to back yourself, and equals turn up who share the load.',
      '这种时候你更敢相信自己，身边也容易出现能分担的同路人。',
    ],
    testing: [
      'The catch is that everyone wants to steer, and holding your ground can cost more than the ground is worth.',
      '这种时候难在谁都想做主，你为了争一口气，付出的可能比争到的还多。',
    ],
    scene: [
      'It might look like an old classmate proposing a joint project, and the two sides having to settle who decides what.',
      '比如老同学找上门想一起做点事，接着就得谈清楚谁说了算。',
    ],
    advice: [
      'Pick one thing to do on your own terms, and agree the shares in anything joint before it starts.',
      '挑一件事完全按自己的意思做；凡是合伙的事，开始前先把分工讲明。',
    ],
    question: ['Where do~ you most want to stand on your own feet?', '你最想在哪件事上自己说了算？'],
  },
};
