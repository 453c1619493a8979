import type { TroubleVoice } from './voice';

export const DOING_TROUBLES = {
  procrastination: {
    answers: {
      companion: [
        'You stall~ on things that feel imposed, so the way in is to find your own reason for doing them.',
        '你拖的多是别人派下来的事，所以得先找到一个属于自己的理由。',
      ],
      output: [
        'You run~ on interest and stall~ when the interesting part is over, so make the dull part short and give it an audience.',
        '你靠兴趣驱动，有意思的部分一完就熄火，所以要把枯燥的那段切短，再找个人等着看。',
      ],
      wealth: [
        'You put~ off the large thing by doing small useful ones, so it has to come first in the day, before the list.',
        '你是用一堆有用的小事躲那件大事，所以得把它放在一天的最前面。',
      ],
      officer: [
        'You delay~ because starting means being judged, so lower the stakes of the first attempt.',
        '你拖延，是因为一动手就意味着要被评判，所以先把第一稿的分量降下来。',
      ],
      resource: [
        'Your delay disguises itself as preparation, so the cure is to begin before you have~ finished reading.',
        '你的拖延常扮成“还在准备”，所以办法是资料没看完就先动手。',
      ],
    },
    practices: {
      strong: [
        'Promise someone a rough version by a set hour tomorrow, and race the clock for twenty-five minutes.',
        '跟一个人说好明天几点交个粗稿，然后掐表冲二十五分钟。',
      ],
      weak: [
        'Work beside someone for ten minutes at the same time each day, with full permission to stop after that.',
        '每天固定时间，找个人陪着做十分钟，到点就可以理直气壮地停。',
      ],
      smaller: [
        'Tonight, just open the thing and write down what the first step would be.',
        '今晚只把那件事打开，写下第一步是什么，就算完成。',
      ],
    },
    plain: ['Start badly, for ten minutes, today.', '今天就做十分钟，做得差也算。'],
    scene: [
      '“Write the report” becomes “open the file at nine and type three bad headings”.',
      '把“写报告”改成“九点打开文档，随便敲三个小标题”。',
    ],
    question: ['Which moment of the task are~ you really avoiding?', '这件事里，你真正想躲的是哪一个环节？'],
    classics: ['easyEnd', 'shortRoad'],
  },
  perfectionism: {
    answers: {
      companion: [
        'You treat~ each piece of work as a statement of who you are~, so it helps to let some things be merely jobs.',
        '你把每件事都当成自己的脸面，所以要允许有些事只是一件差事。',
      ],
      output: [
        'You can always see a better version, so you need~ a rule for stopping that does not depend on being satisfied.',
        '你永远看得见更好的版本，所以需要一条不靠“满意”来决定的收手规矩。',
      ],
      wealth: [
        'You give~ every detail the same weight, so the skill to learn is deciding which ones matter.',
        '你对每个细节都一样用力，所以要练的是分清哪些才要紧。',
      ],
      officer: [
        'Your perfectionism is a way of being beyond criticism, so it loosens each time you survive~ a small fault.',
        '你求完美，是想让人挑不出错，所以每平安度过一次小差错，它就松一分。',
      ],
      resource: [
        'You keep~ work private until it is safe, so the remedy is to show it while it is still rough.',
        '你总把东西捂到万无一失，所以办法是趁还粗糙就拿给人看。',
      ],
    },
    practices: {
      strong: [
        'Set the time a task deserves before starting, and send whatever exists when it runs out.',
        '动手前先定好这件事值多少时间，到点做成什么样就交什么样。',
      ],
      weak: [
        'Show one unfinished thing this week to someone gentle, and ask only whether it is on the right track.',
        '这周把一件半成品给一个温和的人看，只问方向对不对。',
      ],
      smaller: [
        'Send one unimportant message today without rereading it.',
        '今天发一条不要紧的消息，发之前不检查。',
      ],
    },
    plain: ['Decide what good enough is, and stop there.', '先说好怎样算够，到了就停。'],
    scene: [
      'The draft goes out on Wednesday, marked “rough, is the direction right?”, and the weekend stays free.',
      '周三就把稿子发出去，附一句“还很粗，先看看方向”，周末便空了出来。',
    ],
    question: ['What has the polishing cost you^ this year?', '这一年，为了反复打磨，你搭进去了什么？'],
    classics: ['flawed', 'overshoot'],
  },
  indecision: {
    answers: {
      companion: [
        'You usually know~ what you want~ and stall~ because choosing limits your freedom, so count waiting as a choice too.',
        '你其实知道自己要什么，只是怕一选就不自由，所以要把“拖着”也算成一种选择。',
      ],
      output: [
        'You keep~ inventing new options, so close the list before you compare~.',
        '你总能想出新的选项，所以得先封住清单，再来比较。',
      ],
      wealth: [
        'You are~ looking for the choice with no loss in it, so ask which loss you would mind least.',
        '你在找一个毫无损失的选项，不如改问：哪种损失自己最受得了。',
      ],
      officer: [
        'You fear~ being blamed for the wrong choice, so begin by separating what can be undone from what cannot.',
        '你怕的是选错了要担责，所以先分清哪些能反悔、哪些不能。',
      ],
      resource: [
        'You hope~ that more information will decide for you^, so set a date after which you stop~ collecting it.',
        '你指望信息多了答案会自己出来，所以要定个日子，到时就不再查了。',
      ],
    },
    practices: {
      strong: [
        'Make every small choice this week within one minute, and do not reopen any of them.',
        '这周所有小事都在一分钟内决定，定了就不回头。',
      ],
      weak: [
        'Live for one day as if you had chosen the first option and one as if the second, then tell a friend which morning felt lighter.',
        '假装选了第一个过一天，再假装选了第二个过一天，然后告诉朋友哪天醒来更轻松。',
      ],
      smaller: [
        'Toss a coin, and only notice which side you were~ hoping for.',
        '抛一次硬币，不必照办，只留意自己盼的是哪一面。',
      ],
    },
    plain: ['Pick a day to decide, and let a good choice be enough.', '定个日子做决定，选个不错的就行。'],
    scene: [
      'At lunch you order~ the first thing that appeals and close~ the menu.',
      '点菜时看到第一个想吃的就点，然后把菜单合上。',
    ],
    question: [
      'Which answer would disappoint you^ if someone else chose it for you^?',
      '要是别人替你选，选中哪个你会暗暗失望？',
    ],
    classics: ['walking', 'fewer'],
  },
  lost: {
    answers: {
      companion: [
        'You feel~ lost when living by someone else’s map, so direction will come back with one project that is wholly yours.',
        '你照着别人的地图走就会迷茫，有一件完全属于自己的事，方向感才会回来。',
      ],
      output: [
        'You lose~ your bearings when nothing you do~ expresses you^, so look for direction by making things.',
        '做的事里没有一件像自己，你就会迷茫，所以方向要靠动手做东西来找。',
      ],
      wealth: [
        'You have~ most likely been so busy with what is needed that wanting has gone quiet, so start with small preferences.',
        '你多半是忙惯了“该做的”，“想做的”就没了声音，所以先从很小的喜好找起。',
      ],
      officer: [
        'You are~ good at meeting goals and adrift when nobody sets them, so the task now is to write your own.',
        '你擅长完成目标，没人出题就发空，所以眼下的功课是自己给自己出题。',
      ],
      resource: [
        'You are~ trying to work out the whole road before stepping on it, and direction will come from small trials instead.',
        '你想把整条路想清楚再上路，可方向是一次次小的尝试试出来的。',
      ],
    },
    practices: {
      strong: [
        'Choose one thing you are~ curious about and give it four Saturdays before judging it.',
        '挑一件好奇的事，连做四个周六，再下结论。',
      ],
      weak: [
        'Each evening for two weeks, note one moment that gave you^ energy, then read the list with someone who knows you^.',
        '连着两周，每晚记下一个让你来精神的时刻，最后找个懂你的人一起看。',
      ],
      smaller: ['List three things you know~ you do~ not want.', '先写下三样自己肯定不想要的。'],
    },
    plain: [
      'You do~ not need the whole plan, only one thing to try next.',
      '不用想好整条路，先试一件事就行。',
    ],
    scene: [
      '“What should I do with my life?” becomes “who has a week I envy, and can I buy them a coffee?”',
      '把“我这辈子该干什么”换成“谁的日子让我羡慕，能不能约出来聊聊”。',
    ],
    question: ['When did you last lose track of time?', '你上一次忙到忘了时间，是在做什么？'],
    classics: ['walking', 'nearEnd'],
  },
  focus: {
    answers: {
      companion: [
        'Your attention goes to whoever turns up, so focus for you^ begins with being unavailable.',
        '谁来找，你的注意力就跟谁走，所以专注要从“找不到人”开始。',
      ],
      output: [
        'Each new idea feels more alive than the one in hand, so you need~ somewhere to park ideas without following them.',
        '新点子总比手上的更诱人，所以你需要一个地方先把它们存起来。',
      ],
      wealth: [
        'You hate~ to let any chance go by, so focus means choosing what to neglect.',
        '你哪个机会都舍不得，所以专注其实是决定放掉什么。',
      ],
      officer: [
        'You keep~ scanning for the next demand, so you will concentrate only when you know~ that nothing urgent can be missed.',
        '你总在留神下一个要求，只有确信不会漏掉急事，才静得下心。',
      ],
      resource: [
        'Your mind wanders down side paths, so keep the one question you are~ answering written in front of you^.',
        '你的思路爱往岔道上走，所以要把正在回答的那个问题写在眼前。',
      ],
    },
    practices: {
      strong: [
        'Move hard for ten minutes, then give forty to a single task with the phone in another room.',
        '先使劲活动十分钟，再把手机放到别的房间，四十分钟只做一件事。',
      ],
      weak: [
        'Give your freshest twenty minutes each day to one task, in the same seat, before opening any messages.',
        '每天把精神最好的二十分钟留给一件事，坐同一个位置，做完再看消息。',
      ],
      smaller: [
        'Before picking up the phone, say aloud what it is for.',
        '拿起手机之前，先说出声是要干什么。',
      ],
    },
    plain: ['Do one thing at a time, and write the others down for later.', '一次只做一件，别的先记下来。'],
    scene: [
      'A bright idea arrives mid-task, goes on a page headed “Friday”, and by Friday has mostly stopped being urgent.',
      '做到一半冒出个好主意，就记在写着“周五再说”的纸上，到了周五，多半已经不急了。',
    ],
    question: [
      'Which one thing, if finished, would make the others matter less?',
      '哪一件事做完了，其余的就没那么要紧了？',
    ],
    classics: ['cicadas', 'carving'],
  },
} satisfies Record<string, TroubleVoice>;
