import type { GodVoice } from './voice';

export const ROB_WEALTH: GodVoice = {
  gist: ['daring, rivalry and loyalty to one’s own side', '敢拼、好胜、讲义气的那股劲'],
  plain: ['bold, loyal and competitive', '胆子大，讲义气，不服输'],
  facets: {
    core: [
      'You come~ alive among people and against a rival, and you will do for a friend what you would never bother to do for yourself.',
      '你是人越多、越有对手就越来劲的人，为朋友肯做的事，常常比为自己还多。',
    ],
    outer: [
      'You come~ across as game and easy to know, the sort who is on first-name terms within ten minutes.',
      '你给人的印象是爽快、自来熟，十分钟就能跟人称兄道弟。',
    ],
    inner: [
      'Privately you keep~ a running measure of how you are~ doing against the people you love~, and you would hate them to know.',
      '你私下总忍不住和身边的人比一比，越亲近越在意，却绝不想让人看出来。',
    ],
    strengths: [
      'You move~ while others are still conferring, and your nerve makes the people around you^ braver.',
      '别人还在商量，你已经动手了，而且这份胆气能把周围的人也带起来。',
    ],
    blindSpots: [
      'You say~ yes in the warmth of the moment, and the bill in time or money reaches you^ long after the applause.',
      '你容易一热血就答应，等场面散了，才发现搭进去的时间和钱都得自己补。',
    ],
    stress: [
      'Under pressure you raise~ the stakes, going out more, promising more and turning a setback into a contest.',
      '压力越大你越要加码，应酬更多、话说得更满，非把一次挫折变成一场较量。',
    ],
    atWork: [
      'You work~ best with a scoreboard and a crew, and you fade~ in a quiet room with a long deadline.',
      '有队伍、有输赢的工作最能激发你，一个人对着遥远的截止日期就容易泄气。',
    ],
    inLove: [
      'You pursue~ wholeheartedly and defend~ a partner against anyone, though the partner may feel they share you^ with all your friends.',
      '你追人追得热烈，护短也护得彻底，只是另一半常觉得要和一群朋友分你的时间。',
    ],
    asParent: [
      'You are~ the parent who joins the game and takes the child’s side, and you find~ the dull, consistent rules harder.',
      '你是能陪孩子疯、肯替孩子出头的家长，难的是把枯燥的规矩一天天守下去。',
    ],
    asChild: [
      'Growing up, you probably had a sharp eye for who got the bigger slice, and fought outsiders on behalf of the same people.',
      '小时候你多半很在意谁分得多，可外人一来，最先替家里人出头的也是你。',
    ],
    asFriend: [
      'You are~ the friend who turns up at midnight, and you are~ deeply hurt when that is not returned.',
      '你是半夜一个电话就能赶到的朋友，也正因如此，别人不够意思时你格外伤心。',
    ],
    withMoney: [
      'Money moves quickly through your hands, mostly on other people and on not looking mean.',
      '钱在你手里留不久，多半花在了人情和面子上。',
    ],
    values: [
      'You judge~ people by whether they show up when it costs them something.',
      '你看人只看一条：要付出代价的时候，这个人还在不在。',
    ],
    learning: [
      'You learn~ fastest in a group, with someone slightly better to chase.',
      '你在一群人里学得最快，前面最好有个稍强一点的人可以追。',
    ],
  },
  scenes: {
    daily: [
      'The bill arrives at a dinner for six, and your card is out before you have~ looked at the total.',
      '比如六个人吃饭，账单刚到，你连数目都没看就抢着付了。',
    ],
    work: [
      'A target bores you^ for weeks, until another team gets close to it and you finish~ in three days.',
      '一个指标你拖了几周都提不起劲，一听说别的组快做到了，三天就拿下。',
    ],
    close: [
      'A quiet evening at home is planned, a friend rings in trouble, and you are~ in the car before explaining.',
      '说好今晚在家陪家人，朋友一个电话说有难处，你没顾上解释就出了门。',
    ],
    strain: [
      'After losing one argument you take~ on two new commitments, mainly to prove something.',
      '刚输了一场争论，你转头又揽下两件事，其实只是想争口气。',
    ],
  },
  practice: [
    'For one week, answer every request with “let me tell [you] tomorrow”, and see which ones you still want~ by morning.',
    '这一周，谁来开口都先回一句“明天答复”，看看睡一觉之后还想答应几件。',
  ],
  question: [
    'Who are~ you measuring yourself against, and do they know there is a race?',
    '你心里在跟谁较劲，对方知道有这场比赛吗？',
  ],
  work: {
    fields: [
      'You are~ suited to work with a contest and a team in it, such as sales, sport, events, recruiting or opening a new market.',
      '你适合有竞争、有团队的工作，比如销售、体育、活动、招聘，或是开拓新市场。',
    ],
    boss: [
      'Friction with a boss most likely starts because the team looks to you^ first, and you take~ up other people’s grievances as your own.',
      '和上司不顺，多半是因为同事更听你的，而你又爱替别人出头。',
    ],
    bossQuestion: ['How many of those fights were really yours?', '那些冲突里，有几次真是为了你自己的事？'],
    business: [
      'You have~ the nerve to start a business and the pull to gather people; the risk is a partnership built on a handshake.',
      '你有创业的胆量，也聚得起人，怕的是合伙只凭交情，丑话没说在前头。',
    ],
    deciding: [
      'You decide~ fastest when someone doubts you^, so check whether you want~ the thing or only the win.',
      '越有人不看好，你决定得越快，所以得分清自己是真想要，还是只想赢。',
    ],
  },
  bond: {
    needs: [
      'You need~ someone who is openly on your side and still able to tell you^ when to stop.',
      '你需要的人，得明明白白站在你这边，又敢在该停的时候喊停。',
    ],
    quarrel: [
      'In a disagreement you play~ to win, and the original subject is soon lost.',
      '一吵起来你就非赢不可，原本为了什么反倒忘了。',
    ],
    approach: [
      'You will do almost anything when asked as an ally, and nothing when corrected in front of others.',
      '把你当自己人来商量，几乎什么都好说；当众挑错，就什么都免谈。',
    ],
    opener: [
      '“I’m on [your] side, and I need [your] help with this.”',
      '“我是站[你]这边的，这件事想请[你]帮我一把。”',
    ],
  },
  child: {
    core: [
      'You are~ a child who runs with the pack and wants to be at the front of it.',
      '你是个爱扎堆、还总想冲在最前头的孩子。',
    ],
    gift: [
      'You are~ brave and generous, quick to share and to stick up for a friend.',
      '你胆大又大方，肯分享，也肯替小伙伴出头。',
    ],
    struggle: [
      'Losing, or getting the smaller share, can feel enormous to you^, and the protest is loud.',
      '输了或者分少了，对你来说是天大的事，动静也小不了。',
    ],
    support: [
      'You do~ best with plenty of physical play, visibly fair rules and no comparisons with other children.',
      '让你多跑多动，规矩定得公平，别拿别的孩子来比，就顺多了。',
    ],
    scene: [
      '“Time to get dressed” gets nowhere with you^, while “race [you] to the door” works at once.',
      '喊“快穿衣服”，你纹丝不动；换成“看谁先到门口”，立刻就动了。',
    ],
    practice: [
      'This week, help you^ race against your own last score, and praise a good loss as warmly as a win.',
      '这周让你只跟自己上一次的成绩比，输得起的时候，要像赢了一样夸。',
    ],
  },
  period: {
    theme: ['competition and alliances', '竞争与结盟'],
    trial: ['rivalry and other people’s claims', '争强好胜与人情牵扯'],
    helpful: [
      'It lends you^ nerve, and friends open doors that applications would not.',
      '这种时候你胆气足，靠朋友打开的门，比自己去敲的还多。',
    ],
    testing: [
      'The catch is leakage, with time and effort going to other people’s causes and to contests you never chose.',
      '这种时候难在守不住，时间精力容易耗在别人的事和无谓的较量上。',
    ],
    scene: [
      'It might look like a peer going for the same opening, or a friend asking a favour that is slightly too big.',
      '比如同辈和你看上了同一个机会，或是朋友提了个有点过分的请求。',
    ],
    advice: [
      'Choose one contest worth entering, and decide in advance how much you will give to other people’s plans.',
      '只挑一场值得打的仗，帮别人帮到什么程度，事先给自己划条线。',
    ],
    question: [
      'Who is really on your side, and who is only good company?',
      '身边的人里，谁是真帮你的，谁只是玩得来？',
    ],
  },
};
