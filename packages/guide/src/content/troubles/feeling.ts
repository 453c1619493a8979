import type { TroubleVoice } from './voice';

export const FEELING_TROUBLES = {
  temper: {
    answers: {
      companion: [
        'Your temper most likely fires when you feel~ overruled, so the place to work is the second in which a disagreement starts to feel like disrespect.',
        '你的火多半起于觉得被人压了一头，所以要下功夫的，是把“意见不同”听成“不尊重”的那一秒。',
      ],
      output: [
        'Your words arrive faster than your second thoughts, so aim to delay the sentence and leave the feeling alone.',
        '你的话总比第二个念头快，所以不必压住情绪，只要让那句话晚一点出口。',
      ],
      wealth: [
        'Your anger is most likely about wasted effort and wrecked plans, so more slack in the day will do more than willpower.',
        '你生气多半是因为白费了力气、打乱了安排，所以给日程留点余地，比硬忍管用。',
      ],
      officer: [
        'You hold~ yourself in so tightly elsewhere that the anger comes out where it is safest, so the work is to let pressure off earlier.',
        '你在外面绷得太紧，火就撒在了最安全的地方，所以关键是早一点给自己减压。',
      ],
      resource: [
        'You most likely put~ up with things until they burst, so the cure is to complain sooner and smaller.',
        '你多半是忍到忍不住才爆发，所以办法是早点说，趁事情还小就说。',
      ],
    },
    practices: {
      strong: [
        'At the first heat, say “give me ten minutes” and walk fast until it passes, then come back and make one request.',
        '火一上来就说“给我十分钟”，出去快走一圈，回来只提一个具体的要求。',
      ],
      weak: [
        'For a week, note the time of each flare and when you last ate and rested, then protect the hour that keeps appearing.',
        '连着一周记下每次发火的钟点，以及之前有没有吃饭休息，再把最常出事的那个时段空出来。',
      ],
      smaller: [
        'Do not try to stop it yet; just go back within the hour and say “that came out harder than I meant”.',
        '先不求忍住，只要在一小时之内回去补一句“刚才我话说重了”。',
      ],
    },
    plain: ['Step away first, and talk when you have~ cooled down.', '先走开，等气消了再说。'],
    scene: [
      'In place of “how many times have I told [you]”, try “I’m getting cross, so I’ll take a minute, and then let’s start again”.',
      '把“说了多少遍了”换成“我有点上火，先缓一分钟，咱们再重新说”。',
    ],
    question: [
      'What do~ you feel in the moment just before the anger?',
      '火上来之前的那一瞬间，你心里其实是什么感觉？',
    ],
    classics: ['aftermath', 'emptyBoat'],
  },
  worry: {
    answers: {
      companion: [
        'You worry~ because you assume~ that everything will fall to you^ alone, so it eases when one other person knows the whole picture.',
        '你焦虑，是因为默认所有事都得自己扛，所以只要有一个人知道全部情况，就会松不少。',
      ],
      output: [
        'Your worry is imagination with nothing to work on, so it eases when you give~ that mind something to make.',
        '你的焦虑其实是没处使的想象力，给脑子找件能做出来的事，它就消停了。',
      ],
      wealth: [
        'You worry~ by trying to account for everything in advance, so the relief lies in sorting what you can act on from what you cannot.',
        '你焦虑，是因为想把一切提前算清，所以先分开哪些管得了、哪些管不了。',
      ],
      officer: [
        'Your worry is a guard who never goes off duty, so it needs a set end to the shift more than it needs reassurance.',
        '你的焦虑像个从不下岗的哨兵，它需要的是明确的下班时间，光安慰没有用。',
      ],
      resource: [
        'You try~ to think your way to feeling safe, so the way out is one small action that brings back a real fact.',
        '你总想靠“想明白”来安心，可出路是做一件小事，换回一个真实的答案。',
      ],
    },
    practices: {
      strong: [
        'When a thought comes round for the third time, get up and do five minutes of anything that moves it forward.',
        '同一个念头转到第三遍，就站起来，花五分钟做点能推动它的事。',
      ],
      weak: [
        'Give the worries fifteen minutes on paper each afternoon, and tell any that come later that they have an appointment tomorrow.',
        '每天下午留十五分钟，把担心的事写在纸上；过了点再冒出来的，一律排到明天。',
      ],
      smaller: [
        'Write down one prediction that frightens you^, and check in a week whether it happened.',
        '只写下一条最怕发生的事，一周后看看它发生了没有。',
      ],
    },
    plain: [
      'Get the worry out of your head and onto paper, then do one small thing.',
      '把担心的事写下来，再去做一件小事。',
    ],
    scene: [
      'At midnight, “what if it all goes wrong” becomes one line on a pad: “ask about the deadline, ten o’clock”.',
      '半夜那句“万一全搞砸了呢”，落到纸上就只剩一行：“明早十点，问清截止日期。”',
    ],
    question: ['Of last month’s worries, how many came true?', '上个月担心的那些事，成真的有几件？'],
    classics: ['muddyWater', 'ownPlace'],
  },
  burnout: {
    answers: {
      companion: [
        'You are~ most likely worn out from carrying alone what was meant for several people, so recovery starts with handing something over.',
        '你的累，多半是一个人扛了几个人的事，所以恢复要从交出去一件开始。',
      ],
      output: [
        'You have~ most likely been giving out far more than you take~ in, so recovery starts with time in which nothing is produced.',
        '你多半是输出太多、补进来太少，所以恢复要从一段什么都不产出的时间开始。',
      ],
      wealth: [
        'You treat~ rest as something to be earned by finishing, and the list never finishes, so rest has to go in first.',
        '你总想做完了再歇，可事情永远做不完，所以得先把休息排进去。',
      ],
      officer: [
        'You keep~ meeting demands long after the tank is empty, so the first step is to let one standard drop on purpose.',
        '你早就没油了，还在硬撑着达标，所以第一步是有意放低一条标准。',
      ],
      resource: [
        'You are~ most likely tired from absorbing other people’s needs, so recovery starts with hours when nobody can reach you^.',
        '你的累，多半来自接住了太多别人的事，所以恢复要从一段谁也找不到你的时间开始。',
      ],
    },
    practices: {
      strong: [
        'Cancel one obligation this week, and spend that time outdoors on something with no goal.',
        '这周推掉一件事，把那段时间用在户外，不带任何目标。',
      ],
      weak: [
        'Fix an hour at which the day ends, keep it for seven nights, and ask one person to hold you^ to it.',
        '定一个每天收工的钟点，连守七晚，再请一个人来监督。',
      ],
      smaller: [
        'Take ten minutes between work and home in which you do~ nothing for anyone.',
        '下班到进家门之间，留十分钟，不为任何人做任何事。',
      ],
    },
    plain: [
      'Do less for a while, and rest before it feels deserved.',
      '先少做一点，别等觉得配得上了才休息。',
    ],
    scene: [
      'When one more task arrives, the answer is “I can do that if this other one waits; which comes first?”',
      '再有事派下来，就回一句：“可以做，但手上那件得往后放，先做哪个？”',
    ],
    question: ['If you did a fifth less, who would really mind?', '你要是少做两成，到底有谁会真的在意？'],
    classics: ['stopping', 'seedlings'],
  },
  selfDoubt: {
    answers: {
      companion: [
        'You count~ only what you did entirely unaided, so confidence will come from keeping fairer books.',
        '你只肯把全靠自己做成的事算数，所以要有自信，先得把账记公道。',
      ],
      output: [
        'Your taste runs ahead of your work and you mistake~ that gap for lack of talent, so confidence will come from finishing more.',
        '你的眼光跑在手艺前面，又把这段差距当成了没天分，所以自信要靠多做完几件来攒。',
      ],
      wealth: [
        'You value~ yourself by the latest result, so confidence will come from looking at a longer record.',
        '你总拿最近一次结果给自己定价，所以要有自信，得把账往长里看。',
      ],
      officer: [
        'You have~ an inner judge who moves the pass mark, so confidence will come from fixing it before you start~.',
        '你心里的考官总在抬高及格线，所以要有自信，得在动手之前就把线定死。',
      ],
      resource: [
        'You wait~ to feel ready, but that feeling only comes afterwards, so confidence will follow action.',
        '你在等“准备好了”的感觉，可它总是事后才来，所以得先做，自信才会跟上。',
      ],
    },
    practices: {
      strong: [
        'Volunteer this week for one thing slightly beyond you^, and write down afterwards what actually happened.',
        '这周主动接一件稍微够不着的事，做完把实际经过写下来。',
      ],
      weak: [
        'Ask two people who know you^ well what they rely on you^ for, and keep their exact words.',
        '找两个熟悉你的人，问问最信得过你哪一点，把原话记下来。',
      ],
      smaller: [
        'The next time you are~ praised, say thanks and add nothing.',
        '下次被夸的时候，只说“谢谢”，后面什么都别加。',
      ],
    },
    plain: [
      'Go by what you have~ actually done, and less by how sure you feel~.',
      '多看自己实际做成了什么，少看心里有没有底。',
    ],
    scene: [
      'In a meeting, “this is probably a silly idea, but” becomes “here is one option”.',
      '开会时，把“我这想法可能不太成熟”换成“我有一个方案”。',
    ],
    question: ['Whose voice does the doubt speak in?', '那个说“不行”的声音，听起来像谁？'],
    classics: ['ownLine', 'basket'],
  },
  lettingGo: {
    answers: {
      companion: [
        'Letting go feels to you^ like losing, so it helps to treat it as a decision of your own.',
        '放下对你来说像认输，所以不妨把它当成自己主动做的一个决定。',
      ],
      output: [
        'What holds you^ is most likely something you never got to say, so it needs saying, even if nobody hears it.',
        '你放不下的，多半是没说出口的话，所以得说出来，哪怕没人听见。',
      ],
      wealth: [
        'You hold~ on because of all you put in, so it helps to count what you get~ to keep.',
        '你放不下，是因为投入了太多，所以不妨数一数，有哪些是带得走的。',
      ],
      officer: [
        'You keep~ retrying the case to find who was at fault, so release begins with accepting that there may be no ruling.',
        '你一遍遍重审，想判出是谁的错，所以放下要从接受“也许没有判决”开始。',
      ],
      resource: [
        'You hope~ that understanding it fully will stop it hurting, but new experiences will do more than another explanation.',
        '你以为彻底想通就不疼了，其实新的经历比再多一种解释更管用。',
      ],
    },
    practices: {
      strong: [
        'Write the letter you will never send, then clear out one thing that keeps the story in view.',
        '写一封不寄出的信，再清走一样总让你想起这件事的东西。',
      ],
      weak: [
        'Find the hour of the week when it hurts most, and arrange to spend it with someone kind.',
        '找出一周里最难受的那个时段，约一个温和的人一起过。',
      ],
      smaller: [
        'When the memory comes, say “there it is again” and go on with what your hands were doing.',
        '回忆冒出来时，只说一句“又来了”，然后接着做手上的事。',
      ],
    },
    plain: [
      'It is all right to miss it, and to start something new anyway.',
      '可以还惦记着，同时开始一点新的。',
    ],
    scene: [
      'The letter might begin “what I wanted was”, and end “what I am taking with me is”.',
      '那封信可以从“我当时想要的是”写起，到“我要带走的是”结束。',
    ],
    question: [
      'What would you have room for, if this took up half the space?',
      '这件事要是少占一半地方，你想拿空出来的做什么？',
    ],
    classics: ['bygones', 'squall'],
  },
} satisfies Record<string, TroubleVoice>;
