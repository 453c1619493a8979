import type { GodVoice } from './voice';

export const DIRECT_WEALTH: GodVoice = {
  gist: ['steady effort and care for what is real', '一步一个脚印的务实'],
  plain: ['practical, careful and dependable', '踏实，仔细，靠得住'],
  facets: {
    core: [
      'You trust~ what can be counted and kept, and you build~ a life the way a good wall is built, one checked brick at a time.',
      '你信的是看得见、守得住的东西，过日子像砌墙，一块砖放稳了才放下一块。',
    ],
    outer: [
      'You come~ across as sensible and prepared, the person a stranger would ask to mind their bag.',
      '你给人的印象是稳当、有准备，连陌生人都放心托你看行李。',
    ],
    inner: [
      'Privately you are~ always checking whether there is enough, of time, money or goodwill, and you rest~ only when the sum comes out.',
      '你心里总在盘算够不够：时间、钱、人情，算得过来才睡得踏实。',
    ],
    strengths: [
      'You finish~ what you start~ and your estimates come true, which is rarer than talent.',
      '你做事有始有终，说几天就是几天，这比聪明更难得。',
    ],
    blindSpots: [
      'You count~ the cost of acting so carefully that you overlook~ the cost of staying put.',
      '你把行动的代价算得很细，却常常漏算了原地不动的代价。',
    ],
    stress: [
      'Under pressure you tighten~ your grip on small things, working longer and fretting over details that were never the problem.',
      '压力一来，你会把小事抓得更紧，越干越晚，操心的却不是真正的症结。',
    ],
    atWork: [
      'You deliver~ on time with the details right, and you need~ to see a fair link between effort and reward.',
      '你交活准时、细节不出错，但也需要看到付出和回报对得上。',
    ],
    inLove: [
      'You love~ by providing and remembering, and you can be puzzled that a partner wants to hear what you have~ so plainly shown.',
      '你的爱是把日子安排妥当，所以常想不通：都做到这份上了，怎么还非要说出来。',
    ],
    asParent: [
      'You give~ children order and security, though your questions can be all homework and dinner when they hoped for something else.',
      '你给孩子的是安稳和条理，只是开口多是吃饭和作业，少了点闲话。',
    ],
    asChild: [
      'Growing up, you probably understood early what things cost, and you are~ still the one who handles the family’s practical matters.',
      '你多半很早就懂得家里的不容易，到现在，家中的实事也还是你在办。',
    ],
    asFriend: [
      'You are~ the friend who arrives with a van on moving day, and you keep~ the same few people for decades.',
      '你是搬家那天真会来出力的朋友，来往的就那几个，一处就是几十年。',
    ],
    withMoney: [
      'You know~ roughly what is in the account at any moment, and find~ it easier to spend on others’ needs than your own pleasure.',
      '账上有多少你随时有数，给家人花钱不含糊，给自己享受却总舍不得。',
    ],
    values: [
      'You value~ people who are punctual, concrete and as good as their word.',
      '你看重守时、实在、说到做到的人。',
    ],
    learning: [
      'You learn~ step by step from worked examples, once you know~ what the thing is for.',
      '你学东西得先知道有什么用，再照着例子一步一步来。',
    ],
  },
  scenes: {
    daily: [
      'You compare~ four kettles over a week, buy~ the right one and keep~ it for eleven years.',
      '比如买个水壶，你能比上一星期，买回来一用就是十来年。',
    ],
    work: [
      'Everyone is excited about the new idea, and you are~ the one who asks who will do it and by when.',
      '大家都在为新点子兴奋，只有你问了一句：谁来做，几号交？',
    ],
    close: [
      'Someone tells you^ about a miserable day, and you respond~ by fixing their bicycle.',
      '家里人说今天过得很糟，你没接话，转身把对方的车修好了。',
    ],
    strain: [
      'Worried about something large, you stay~ up reorganising a spreadsheet about something small.',
      '心里愁的是件大事，你却熬夜把一张无关紧要的表格重排了一遍。',
    ],
  },
  practice: [
    'Set aside two hours this week for something with no use at all, and do not make up the time.',
    '这周留两个小时做一件毫无用处的事，事后也不许补工。',
  ],
  question: [
    'What would count as enough, if you had to name it?',
    '要是非得说个数，到什么程度你才觉得“够了”？',
  ],
  work: {
    fields: [
      'You are~ suited to work where care adds up, such as operations, accounts, engineering, supply or running a steady shop.',
      '你适合越细心越见成果的工作，比如运营、财务、工程、供应链，或是稳稳当当开一家店。',
    ],
    boss: [
      'Friction with a boss most likely starts when plans keep changing, because you count~ the wasted work and store~ up the unfairness in silence.',
      '和上司不顺，多半起于计划变来变去，白做的工你一笔笔记着，委屈却不说。',
    ],
    bossQuestion: [
      'Does the boss actually know how much you have~ been carrying?',
      '你到底扛了多少活，上司真的知道吗？',
    ],
    business: [
      'You would run a business soundly and waste nothing; the risk is waiting for a certainty that self-employment never offers.',
      '你做生意会很稳，不糟蹋一分钱，怕的是总想等到万无一失，而创业没有那一天。',
    ],
    deciding: [
      'You give~ too much weight to what you have~ already put in, so ask what you would choose if starting today.',
      '你容易舍不得已经投入的，所以不妨问问：假如今天从头选，还会选它吗？',
    ],
  },
  bond: {
    needs: [
      'You need~ someone reliable, who notices the quiet work you do~ and says so.',
      '你需要的人得靠谱，看得见你默默做的那些事，也肯说出来。',
    ],
    quarrel: [
      'In a disagreement you bring~ out the record of who did what, when the other person was talking about a feeling.',
      '一有分歧，你就摆出谁做了多少的明细，可对方说的其实是感受。',
    ],
    approach: [
      'You respond~ to a specific request made in good time, and bristle~ at vague promises and late changes.',
      '要求提得具体、提得早，你都好商量；空口许诺和临时变卦最惹你烦。',
    ],
    opener: [
      '“I’ve seen how much [you] do; which one job can I take over this week?”',
      '“[你]做了多少我都看在眼里，这周哪一件可以交给我？”',
    ],
  },
  child: {
    core: [
      'You are~ a careful, practical child who likes to know the plan and where everything is kept.',
      '你是个仔细又实在的孩子，喜欢事先知道安排，东西也要各归各位。',
    ],
    gift: [
      'You stick~ at things and take~ real pride in a job done properly.',
      '你坐得住，把一件事做妥当了会特别自豪。',
    ],
    struggle: [
      'Sudden changes and having to share treasured things upset you^ more than adults expect.',
      '临时改计划，或是被要求分享心爱的东西，你会比大人想的难受得多。',
    ],
    support: [
      'You do~ best with a steady routine, progress you can see and gentle permission to make a mess.',
      '作息稳定，进步看得见，再时常告诉你弄乱了也没关系，就很好。',
    ],
    scene: [
      'Weeks after the party, you still have~ the sweets, and you know~ exactly how many.',
      '过完节好几周了，你的糖还存着，而且清楚地知道剩几颗。',
    ],
    practice: [
      'This week, plan one small surprise together with you^, so that change gets to feel safe.',
      '这周和你一起安排一次小小的“不按计划”，让变化也成为好玩的事。',
    ],
  },
  period: {
    theme: ['steady work and practical results', '踏实经营与实际收获'],
    trial: ['workload and practical burdens', '事务缠身与现实负担'],
    helpful: [
      'Effort turns into something you can point to, and ordinary routines pay their way.',
      '这种时候你下的功夫容易变成实在的成果，按部就班就有回报。',
    ],
    testing: [
      'The catch is upkeep, with so many practical duties that little of you^ is left over.',
      '这种时候难在琐事缠身，样样都得管，留给你自己的所剩无几。',
    ],
    scene: [
      'It might look like months of lists and errands, at the end of which one solid thing is finally in place.',
      '比如连着忙了一阵清单和杂事，回头一看，总算有一件大事落了地。',
    ],
    advice: [
      'Choose one practical goal that can be measured, and drop a chore for each new one you take~ on.',
      '定一个量得出来的实际目标；每多接一件杂事，就减掉一件旧的。',
    ],
    question: [
      'What one thing would you like to have finished and in hand?',
      '你最想把哪一件事真正做完、拿到手里？',
    ],
  },
};
