import type { RemedyVoice } from './voice';

export const OUTLETS = {
  output: {
    need: ['room to make things and speak your mind', '创作和表达的出口'],
    meaning: [
      'What stays inside you^ turns into tension, and the same thing said or made turns into talent.',
      '同样一股劲，憋在你心里是烦闷，说出来、做出来就是才华。',
    ],
    plain: ['Let it out: make something, or say what you think~.', '别憋着，做点东西出来，或者把话说出来。'],
    practices: [
      [
        'Make one small thing this week, a page, a dish or a sketch, and show it to somebody.',
        '这周做一样小东西，一页字、一道菜、一张画都行，做完给一个人看。',
      ],
      [
        'Write for ten minutes each morning without stopping or correcting.',
        '每天早上不停笔、不修改地写十分钟。',
      ],
      [
        'Teach one thing you know~ to someone who would like to learn it.',
        '把自己会的一样东西，教给一个想学的人。',
      ],
    ],
    scenes: [
      [
        'It can be as small as turning the complaint you keep~ rehearsing into one page on how it could be done better.',
        '可以小到把心里反复念叨的那句抱怨，写成一页“怎样做会更好”。',
      ],
      [
        'It could be speaking in the first five minutes of a meeting, before the thought has been perfected.',
        '也可以是开会头五分钟就发言，不等想法完全成熟。',
      ],
    ],
    questions: [
      [
        'What have~ you been meaning to make or say for over a year?',
        '有什么东西，你想做或想说已经超过一年了？',
      ],
      ['Where do~ you feel free to think aloud?', '在哪儿，你可以放心地想到什么说什么？'],
    ],
    workplace: [
      'Whatever the field, choose a place where you produce~ something of your own and may speak freely.',
      '不论哪一行，都要挑能出自己的作品、也容得下直话的地方。',
    ],
    partner: [
      'The chart is also eased by someone who draws you^ out and makes you^ playful.',
      '从全局看，能引你开口、让你变得爱玩的人最适合你。',
    ],
    classics: ['delight', 'basket', 'path'],
  },
  wealth: {
    need: ['practical goals and finished work', '具体的目标和做完的成果'],
    meaning: [
      'You have~ more capacity than you are~ spending, and it settles as soon as there is something concrete to be responsible for.',
      '你的力气比用出去的多，一旦有件具体的事要负责，整个人就定下来了。',
    ],
    plain: ['Pick one real job and finish it.', '挑一件实在的事，把它做完。'],
    practices: [
      [
        'Choose one unfinished job, write down what done looks like, and get it there by Sunday.',
        '挑一件没做完的事，写清怎样才算完成，周日之前做到。',
      ],
      [
        'End each day by writing down one thing that exists now and did not this morning.',
        '每天收工时，写下一样早上还没有、现在有了的东西。',
      ],
      [
        'Put one of your ideas in front of a person who might really use it, and note what they do.',
        '把一个想法拿给真可能用得上的人，看看对方实际怎么反应。',
      ],
    ],
    scenes: [
      [
        'It can be as small as changing “get fit” to “walk to the station on Monday, Wednesday and Friday”, and ticking each one off.',
        '可以小到把“多运动”改成“周一三五走路去车站”，做一次勾一次。',
      ],
      [
        'It could be spending Saturday morning on the shelf that has been waiting since spring.',
        '也可以是用周六一上午，把搁了半年的那个架子装好。',
      ],
    ],
    questions: [
      [
        'What could you finish this month that you could point to afterwards?',
        '这个月，你能做完哪一件拿得出手的事？',
      ],
      ['Which plan of yours has never met the real world?', '你有哪个计划，还从没拿到现实里试过？'],
    ],
    workplace: [
      'Whatever the field, choose a place where results are visible and you are~ close to the customer.',
      '不论哪一行，都要挑成果看得见、离客户近的位置。',
    ],
    partner: [
      'The chart is also eased by a down-to-earth person with whom you can build something.',
      '从全局看，脚踏实地、能一起把日子建起来的人最适合你。',
    ],
    classics: ['deedFirst', 'lastStep', 'shortRoad'],
  },
  officer: {
    need: ['structure and a commitment worth keeping', '规律，以及值得守的承诺'],
    meaning: [
      'You have~ plenty of force, and a promise or a timetable is what turns it into something that lasts.',
      '你不缺力量，有了承诺和章法，这股力量才留得下东西。',
    ],
    plain: ['Make one promise and keep it every day.', '定一条规矩，天天守住。'],
    practices: [
      [
        'Set yourself one rule for the next thirty days, and tell someone who will ask about it.',
        '给自己定一条三十天的规矩，并告诉一个真会来过问的人。',
      ],
      ['Take on one duty in which other people depend on your turning up.', '接下一份别人指着你到场的责任。'],
      [
        'Ask someone you respect~ for one criticism, and follow it for a week without arguing.',
        '请一位你敬重的人提一条意见，不辩解，照做一周。',
      ],
    ],
    scenes: [
      [
        'It can be as small as being at the desk by half past eight every day, whether or not the mood has arrived.',
        '可以小到每天八点半准时坐到桌前，不管有没有心情。',
      ],
      [
        'It could be entering for an exam or a race, so that the date does the arguing.',
        '也可以是报一场考试或比赛，让那个日期来管着自己。',
      ],
    ],
    questions: [
      ['What would be worth giving up some freedom for?', '有什么事，值得你让出一点自由？'],
      ['Who is allowed to tell you^ that you are~ wrong?', '谁有资格当面说你不对？'],
    ],
    workplace: [
      'Whatever the field, choose a place with high standards and real responsibility to grow into.',
      '不论哪一行，都要挑标准高、有真担子可挑的地方。',
    ],
    partner: [
      'The chart is also eased by someone principled, whom you respect~ enough to listen to.',
      '从全局看，有原则、让你服气到肯听劝的人最适合你。',
    ],
    classics: ['restraint', 'carving', 'standing'],
  },
} satisfies Record<string, RemedyVoice>;
