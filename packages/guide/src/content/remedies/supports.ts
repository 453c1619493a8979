import type { RemedyVoice } from './voice';

export const SUPPORTS = {
  resource: {
    need: ['rest, study and good guidance', '休息、学习和可靠的指点'],
    meaning: [
      'Taking things in is real work for you^, and whatever you give~ out is only as good as that supply.',
      '对你来说，补充自己本身就是正事，能拿出多少，全看补进来多少。',
    ],
    plain: [
      'Fill your own cup first: sleep, read and let someone help.',
      '先把自己补足：睡够，读点书，肯让人帮。',
    ],
    practices: [
      [
        'Keep the first half hour of three mornings this week for reading or quiet, before anyone can ask for anything.',
        '这周挑三个早上，把头半个小时留给读书或静坐，赶在别人找来之前。',
      ],
      [
        'Take one problem you have~ been wrestling alone to someone ten years further along.',
        '把一个独自纠结了很久的问题，拿去请教一位早走十年的人。',
      ],
      [
        'Leave one evening a week empty, and defend it as you would an appointment.',
        '每周空出一个晚上，像守约一样守住它。',
      ],
    ],
    scenes: [
      [
        'It can be as small as putting the phone in the kitchen at ten and reading six pages of something that is no use for work.',
        '可以小到晚上十点把手机放到客厅，读六页跟工作无关的书。',
      ],
      [
        'It could be one message to a former teacher or manager: “could I borrow twenty minutes of [your] experience?”',
        '也可以是给从前的老师或上司发一句：“能不能占用二十分钟，请教一件事？”',
      ],
    ],
    questions: [
      [
        'What actually restores you^, as opposed to merely distracting you^?',
        '什么是真能让你恢复的，什么只是打发时间？',
      ],
      ['Who looks after you^?', '平时是谁在照顾你？'],
    ],
    workplace: [
      'Whatever the field, choose a place that trains people and has someone worth learning from.',
      '不论哪一行，都要挑肯培养人、有师傅可跟的地方。',
    ],
    partner: [
      'The chart is also eased by a calm, encouraging person, in whose company you sleep~ well.',
      '从全局看，平和、肯鼓励人、让你睡得安稳的人最养你。',
    ],
    classics: ['deepWater', 'study', 'hollows'],
  },
  companion: {
    need: ['allies and a firmer sense of your own ground', '同伴，以及自己的立场'],
    meaning: [
      'You take~ on more than one person can hold, and the same load becomes quite manageable with an equal beside you^.',
      '你揽下的事超过一个人的分量，可只要身边有个同伴，同样的担子就挑得动。',
    ],
    plain: ['Do not do it alone; find one person to do it with.', '别一个人扛，找个人一起。'],
    practices: [
      [
        'Choose the heaviest thing on your list, and ask one equal to share it or check in on it every week.',
        '挑出手上最重的一件事，请一位同伴分担，或者每周来问一次进展。',
      ],
      [
        'Once a day, state your own preference before asking for anyone else’s.',
        '每天一次，先说出自己想怎样，再去问别人。',
      ],
      [
        'Join one group that meets regularly, and go three times before deciding about it.',
        '加入一个定期见面的小圈子，去满三次再决定留不留。',
      ],
    ],
    scenes: [
      [
        'It can be as small as a Friday call in which you^ and a friend each say what got done and what is next.',
        '可以小到每周五和朋友通个电话，各自说说做完了什么、接下来做什么。',
      ],
      [
        'It could be answering “where shall we eat?” with the name of a place, for once.',
        '也可以是别人问“吃什么”的时候，不再说“随便”，直接报一个店名。',
      ],
    ],
    questions: [
      ['Who would say yes at once, if you asked?', '只要你开口，谁会立刻答应？'],
      ['Which of your burdens is really yours alone?', '你的担子里，哪些是真的只能自己挑？'],
    ],
    workplace: [
      'Whatever the field, choose a place with real teammates, where you are~ not the only one holding things up.',
      '不论哪一行，都要挑有真正队友的地方，别让自己成为唯一的顶梁柱。',
    ],
    partner: [
      'The chart is also eased by someone who feels like a friend first and takes half the load unasked.',
      '从全局看，先是朋友、又肯主动分担一半的人最适合你。',
    ],
    classics: ['borrowing', 'friends', 'neighbours'],
  },
} satisfies Record<string, RemedyVoice>;
