import type { TroubleVoice } from './voice';

export const RELATING_TROUBLES = {
  loneliness: {
    answers: {
      companion: [
        'You look~ so self-sufficient that people assume you want~ no company, so closeness starts with letting a need show.',
        '你看着太不需要人，别人就真以为你不想被打扰，所以亲近要从露出一点需要开始。',
      ],
      output: [
        'You can entertain people without being known by them, so closeness starts with saying something unpolished.',
        '你能把人逗得很开心，却未必被了解，所以亲近要从说一句没修饰过的话开始。',
      ],
      wealth: [
        'Most of your contact with people has a purpose, so closeness starts with time that has none.',
        '你跟人来往多半带着事，所以亲近要从没事也见一面开始。',
      ],
      officer: [
        'You show~ people only the version that is coping, so closeness starts with letting one of them see the rest.',
        '你只给人看撑得住的那一面，所以亲近要从让一个人看到其余部分开始。',
      ],
      resource: [
        'You wait~ to be found by someone who understands, and it will happen sooner if you make~ the first small move.',
        '你在等一个懂的人找上门，可自己先迈一小步，会快得多。',
      ],
    },
    practices: {
      strong: [
        'Start one small weekly thing, such as a walk or a meal, and invite the same two people every time.',
        '发起一件每周一次的小事，散步、吃饭都行，每次都叫同样的两个人。',
      ],
      weak: [
        'Write to one person you miss~, and name a day on which you could meet.',
        '给一个想念的人发条消息，直接说哪天可以见面。',
      ],
      smaller: [
        'Send someone a picture of something that reminded you^ of them.',
        '看到让你想起某个人的东西，拍下来发过去就好。',
      ],
    },
    plain: ['Reach out to one person, and do it again next week.', '先联系一个人，下周再联系一次。'],
    scene: [
      '“We should catch up sometime” becomes “I’ve missed talking to [you]; is Thursday any good?”',
      '把“有空聚聚”换成“挺想跟[你]聊聊的，周四行吗”。',
    ],
    question: ['Who would be glad to hear from you^ today?', '今天收到你的消息，谁会很高兴？'],
    classics: ['neighbours', 'path'],
  },
  peoplePleasing: {
    answers: {
      companion: [
        'Disappointing people feels to you^ like disloyalty, so the thing to learn is that good friends can survive your no.',
        '让人失望在你看来就是不够意思，所以要学的是：真朋友经得起一句“不行”。',
      ],
      output: [
        'You watch~ faces for a response and hurry~ to keep the mood up, so the thing to learn is to let an awkward moment pass unrepaired.',
        '你总盯着别人的反应，急着把气氛圆回来，所以要学的是让尴尬自己待一会儿。',
      ],
      wealth: [
        'You earn~ your place by being useful, so the thing to learn is that you are~ still wanted when you have~ nothing to offer.',
        '你习惯靠“有用”来换位置，所以要学的是：帮不上忙的时候，自己也照样被需要。',
      ],
      officer: [
        'You hear~ other people’s opinions as marks and their wishes as duties, so the thing to learn is whose actually count.',
        '你把别人的看法当成打分，把别人的愿望当成义务，所以要学的是分清谁的话才算数。',
      ],
      resource: [
        'You feel~ the other person’s disappointment before your own wish, so the thing to learn is to consult yourself first.',
        '你总是先感觉到对方的失望，才轮到自己的想法，所以要学的是先问自己。',
      ],
    },
    practices: {
      strong: [
        'Turn down one small request this week in a single sentence, with no reason attached.',
        '这周拒绝一个小请求，只用一句话，不附理由。',
      ],
      weak: [
        'Replace the instant yes with “let me check and come back to [you]”, and decide when you are~ alone.',
        '把脱口而出的“好”换成“我看一下再回[你]”，等一个人的时候再决定。',
      ],
      smaller: [
        'Nothing has to be said aloud yet: wait ten minutes before answering one request, and answer it in writing.',
        '先不用当面说出口，只挑一个请求，晚十分钟再回，而且用文字回。',
      ],
    },
    plain: ['Pause before saying yes, and ask what you want~.', '答应之前停一下，先问问自己想不想。'],
    scene: [
      'Asked to cover on Saturday, you say~ “I can’t this time, I hope it goes well”, and then nothing more.',
      '有人请你周六顶班，就说“这次不行，祝顺利”，然后不再解释。',
    ],
    question: [
      'Whose opinion will still matter to you^ in five years?',
      '五年以后，还有谁的看法对你是要紧的？',
    ],
    classics: ['leaveUndone', 'opinion'],
  },
  comparison: {
    answers: {
      companion: [
        'You find~ your position by looking sideways at your peers, so give that competitive streak your own past to race.',
        '你习惯看着同辈来给自己定位，不如把这股好胜心用来跟过去的自己比。',
      ],
      output: [
        'What stings is most likely seeing others noticed for what you could do, so the answer is to put your own work out.',
        '刺痛你的，多半是别人凭你也会的东西被看见了，所以办法是把自己的也拿出来。',
      ],
      wealth: [
        'You compare~ the things that can be counted, so bring into the sum what those people paid for them.',
        '你比的都是数得出来的东西，那就把别人为此付出的代价也一起算上。',
      ],
      officer: [
        'You carry~ a timetable of where you should be by now, so ask who wrote it.',
        '你心里有一张“这个年纪该到哪儿”的时间表，先问问它是谁定的。',
      ],
      resource: [
        'You compare~ your private doubts with other people’s public faces, so get closer to one of them and hear the rest.',
        '你在拿自己的心事比别人的门面，不如走近其中一个，听听另一半故事。',
      ],
    },
    practices: {
      strong: [
        'Name exactly what you envy~ in one person, and take one step toward that thing this week.',
        '说清楚自己到底羡慕某个人的哪一点，这周就朝那一点走一步。',
      ],
      weak: [
        'Mute the three feeds that leave you^ smallest for a fortnight, and note each night one thing you can do that you once could not.',
        '把最让你泄气的三个动态屏蔽两周，每晚记一件从前不会、现在会了的事。',
      ],
      smaller: [
        'Keep the first ten minutes of the morning free of other people’s news.',
        '早上醒来的头十分钟，不看别人的消息。',
      ],
    },
    plain: ['Measure yourself against last year’s self, and nobody else.', '只跟去年的自己比。'],
    scene: [
      '“They are so far ahead” becomes “what I want is their freedom on weekdays”, which is something you can plan for.',
      '把“人家都走那么远了”换成“我想要的是那份自由”，后者是可以着手安排的。',
    ],
    question: [
      'Would you swap for the whole of that person’s life?',
      '要换就得换对方的整个人生，你还愿意吗？',
    ],
    classics: ['duckLegs', 'opinion'],
  },
  bluntness: {
    answers: {
      companion: [
        'You speak~ to others as you would like to be spoken to, so the skill to add is checking whether they are built the same way.',
        '你是拿自己受得了的方式对别人说话，所以要补的，是先看看对方受不受得了。',
      ],
      output: [
        'The exact phrase comes to you^ so fast that it is out before you have~ weighed it, so keep the honesty and change the timing.',
        '那句最准的话来得太快，你还没掂量就出了口，所以真话可以留着，改的是时机。',
      ],
      wealth: [
        'You go~ straight to the fix, so the skill to add is one sentence about the person before any about the problem.',
        '你总是直奔解决办法，所以要补的，是说事之前先说一句关心人的话。',
      ],
      officer: [
        'You use~ on others the tone you use~ on yourself, so softening will have to begin at home.',
        '你对别人用的，正是对自己的那种口气，所以要变柔和，得先从对自己开始。',
      ],
      resource: [
        'You think~ for a long time and then deliver~ only the conclusion, so let people hear some of the road to it.',
        '你想了很久，说出来的却只有结论，所以要让人也听到中间的过程。',
      ],
    },
    practices: {
      strong: [
        'Before each criticism this week, ask one real question and listen to the whole answer.',
        '这周每次想批评之前，先真心问一个问题，并把回答听完。',
      ],
      weak: [
        'Save hard remarks for when you are~ rested and alone with the person, and begin with what you would keep.',
        '难听的话留到休息好了、只有两个人的时候再说，并且先说哪里值得保留。',
      ],
      smaller: [
        'After one frank remark, ask “how did that land?”',
        '说完一句直话，补问一声“这样讲会不会太重”。',
      ],
    },
    plain: ['Say the true thing, a little later and in private.', '真话照说，晚一点，私下说。'],
    scene: [
      '“That won’t work” becomes “I like the aim; what happens if the supplier is late?”',
      '把“这根本不行”换成“方向我赞成，万一那边延期怎么办”。',
    ],
    question: [
      'Do~ you want them to know they are wrong, or to do it differently?',
      '你是想让对方知道错了，还是想让对方改？',
    ],
    classics: ['candour', 'trustFirst'],
  },
} satisfies Record<string, TroubleVoice>;
