import type { GodVoice } from './voice';

export const DIRECT_OFFICER: GodVoice = {
  gist: ['duty, order and a good name', '责任、规矩和对名声的爱惜'],
  plain: ['responsible, fair and keen to do things properly', '负责，讲理，凡事想做得妥当'],
  facets: {
    core: [
      'You want~ to do things properly, and you keep~ your word even when nobody would have noticed the lapse.',
      '你凡事想做得端正，答应了的事，就算没人会发现，也不肯打折扣。',
    ],
    outer: [
      'You come~ across as courteous and composed, and people assume you are~ in charge or soon will be.',
      '你给人的印象是得体、有分寸，常被当成管事的那一个。',
    ],
    inner: [
      'Privately you answer~ to an inner examiner, and a mild criticism can stay with you^ for weeks.',
      '你心里住着一位考官，别人一句不轻不重的批评，能让你惦记好几个星期。',
    ],
    strengths: [
      'You are~ fair and consistent, so people trust you^ with things they would not hand to someone more dazzling.',
      '你公道、前后一致，所以别人不敢交给聪明人的事，敢交给你。',
    ],
    blindSpots: [
      'You ask~ what is expected so automatically that you can go years without asking what you want~.',
      '你太习惯先问“应该怎样”，以至于好多年都想不起问自己“想要怎样”。',
    ],
    stress: [
      'Under pressure you become~ more correct and more rigid, meeting every obligation while resentment builds underneath.',
      '压力一来，你会变得更守规矩也更僵，该做的一样不落，怨气却在底下越积越多。',
    ],
    atWork: [
      'You thrive~ where roles are clear and merit is recognised, and disorder tires you^ more than hard work does.',
      '职责清楚、赏罚分明的地方最适合你，混乱比辛苦更让你累。',
    ],
    inLove: [
      'You take~ commitment seriously and want~ it named, though you can be so dutiful that a partner misses the playfulness.',
      '你对感情认真，也看重名分，只是尽责尽得太周正，对方会想念一点随性。',
    ],
    asParent: [
      'You give~ children clear standards and a good example, and they may need telling that your love is not a mark to be earned.',
      '你给孩子立得起规矩，也做得出榜样，只是要常说一句：做不好也一样爱。',
    ],
    asChild: [
      'Growing up, you were~ probably the sensible one, and disappointing the family still weighs more with you^ than it should.',
      '你多半从小就是懂事的那个，直到现在，还是很怕让家里失望。',
    ],
    asFriend: [
      'You are~ the friend who keeps the date and the secret, and who seldom lets anyone see you^ in a mess.',
      '你是守约也守得住秘密的朋友，却很少让人看见自己狼狈的样子。',
    ],
    withMoney: [
      'You handle~ money by the rules, paying early and spending mostly on what a person in your position ought to have.',
      '你用钱规规矩矩，从不拖欠，花销多半是为了“该有的体面”。',
    ],
    values: [
      'You value~ good manners, fair dealing and people who go through the proper door.',
      '你看重礼数、公道，以及办事走正路的人。',
    ],
    learning: [
      'You learn~ well from a clear syllabus with a standard to meet, and hesitate~ to guess aloud.',
      '有大纲、有标准，你就学得很扎实，只是没把握时不太敢开口。',
    ],
  },
  scenes: {
    daily: [
      'At an empty crossing late at night, you still wait~ for the light.',
      '比如深夜的路口一辆车也没有，你还是会等到绿灯。',
    ],
    work: [
      'Your review has nine compliments and one suggestion, and you can recite the suggestion a year later.',
      '考评里九条表扬、一条建议，一年以后你还背得出的，是那条建议。',
    ],
    close: [
      'You attend~ a family event you dread~, behave~ perfectly and are~ silent all the way home.',
      '不想去的家庭聚会你照样到场，全程周到得体，回家路上却一句话也不想说。',
    ],
    strain: [
      'Already overloaded, you are~ asked to chair one more thing and hear~ yourself say “of course”.',
      '明明已经忙不过来，别人再托一件事，你还是脱口而出“没问题”。',
    ],
  },
  practice: [
    'Catch one “I should” each day this week, and ask who exactly is requiring it.',
    '这周每天抓住一个“我应该”，问问到底是谁在这样要求。',
  ],
  question: ['Whose approval are~ you still working for?', '你到现在还在争取谁的认可？'],
  work: {
    fields: [
      'You are~ suited to work that rests on trust and standards, such as management, public service, compliance or running an institution.',
      '你适合讲信誉、讲标准的工作，比如管理、公共事务、合规，或是在大机构里挑担子。',
    ],
    boss: [
      'Friction with a boss most likely starts because you hold~ them to the rules they set, and lose~ respect quietly when they bend them.',
      '和上司不顺，多半是因为你拿对方定的规矩去衡量对方，一见双重标准，心里就不服了。',
    ],
    bossQuestion: [
      'Have~ you ever told the boss what you expected, or only noted the failures?',
      '你的期待跟上司明说过吗，还是只在心里扣分？',
    ],
    business: [
      'You would run a business that people trust; the risk is missing the structure and the clear marks that an organisation gives you^.',
      '你做生意能让人信得过，怕的是离开了组织，没人给框架、没人打分，心里发空。',
    ],
    deciding: [
      'You lean~ toward the option that is easiest to explain to others, so ask which you would pick if nobody were to know.',
      '你容易选那个最好向人交代的，所以不妨问问：要是没人知道，自己会选哪个？',
    ],
  },
  bond: {
    needs: [
      'You need~ someone who keeps promises and with whom you do~ not have to be impressive.',
      '你需要的人得说话算数，又能让你不必时时端着。',
    ],
    quarrel: [
      'In a disagreement you turn~ formal and explain~ what is right, which lands as a verdict on the other person.',
      '一有分歧，你就板起脸讲道理，对方听着像在受审。',
    ],
    approach: [
      'You respond~ to a courteous word in private and an appeal to fairness, and cannot bear a scene.',
      '私下里客客气气地讲“怎样才公平”，你都听得进；最受不了的是当众闹开。',
    ],
    opener: [
      '“[You] haven’t done anything wrong; could we agree a way of doing this that’s fair to us both?”',
      '“不是[你]做错了什么，咱们商量个对两边都公平的办法好吗？”',
    ],
  },
  child: {
    core: [
      'You are~ a conscientious child who wants to get it right and notices when others break the rules.',
      '你是个认真守规矩的孩子，总想做对，别人犯规也都看在眼里。',
    ],
    gift: [
      'You can be trusted, and you have~ a strong early sense of what is fair.',
      '你让人放心，小小年纪就很懂得什么叫公平。',
    ],
    struggle: [
      'You take~ correction very hard, and may avoid anything you might not be good at.',
      '你挨一句说就难过很久，没把握做好的事，干脆不去碰。',
    ],
    support: [
      'You do~ best when effort is praised above results and the adults admit their own mistakes.',
      '多夸过程、少盯结果，大人错了也肯认，你就放得开。',
    ],
    scene: [
      'One wrong letter, and you want~ to start the whole page again.',
      '只写错一个字，你就想把整页撕了重来。',
    ],
    practice: [
      'At dinner this week, tell you^ about a mistake [you] made that day and how it turned out all right.',
      '这周吃饭时，跟你讲一件大人当天做错的事，以及后来其实也没怎样。',
    ],
  },
  period: {
    theme: ['responsibility and recognition', '责任与认可'],
    trial: ['duty and other people’s expectations', '责任与旁人的期待'],
    helpful: [
      'Reliability gets seen, and arrangements that were informal tend to be made official.',
      '这种时候你的可靠容易被看见，原先没名没分的事，也容易定下来。',
    ],
    testing: [
      'The catch is feeling watched and measured, with more obligations than say.',
      '这种时候难在总觉得被人盯着、量着，责任多了，说话的分量却没跟上。',
    ],
    scene: [
      'It might look like being asked to take a role with a title, along with the meetings that come with it.',
      '比如有人请你担个正式的名头，随之而来的是一堆会议和规矩。',
    ],
    advice: [
      'Accept the one responsibility you would be proud of, and get what is expected put in plain words.',
      '只接那份自己会引以为荣的责任，并请对方把要求说清楚。',
    ],
    question: [
      'Which responsibility would you choose again, if it were offered fresh?',
      '身上这些责任，要是能重选，你还会接哪一个？',
    ],
  },
};
