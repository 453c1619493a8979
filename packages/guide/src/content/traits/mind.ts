import type { TraitVoice } from './voice';

export const MIND_TRAITS = {
  overthinking: {
    name: ['prone to overthinking', '容易想太多'],
    yes: [
      'Overthinking does show in this chart: thinking is how you make~ yourself feel safe, so it carries on after it has stopped being useful.',
      '想太多这一点，盘里确实有：你靠思考来获得安全感，所以哪怕已经没用了也停不下来。',
    ],
    partly: [
      'You overthink~ selectively, quick about most things and stuck on the few where you could be judged or let someone down.',
      '你是挑着事想太多，多数事很干脆，只有可能被评判、可能辜负人的事才绕不出来。',
    ],
    no: [
      'You are~ built more for doing than for brooding, so when your mind circles, it is usually because some action is blocked.',
      '你本是行动多过琢磨的人，脑子要是转个不停，通常是有件事想做却做不了。',
    ],
    scene: [
      'A two-line message takes you^ four drafts, and you reread~ it after sending.',
      '两行字的消息，你改了四遍，发出去之后还要再读一遍。',
    ],
    question: [
      'Is it mostly about what has happened, or what might?',
      '翻来覆去想的，多是已经发生的，还是可能发生的？',
    ],
  },
  perfectionist: {
    name: ['exacting', '追求完美'],
    yes: [
      'Yes, you are~ a perfectionist, and the gap between what you pictured and what you made is the first thing you see~.',
      '是的，你有完美主义，第一眼看到的，总是成品和设想之间的差距。',
    ],
    partly: [
      'You are~ a perfectionist about the few things you identify~ with, and relaxed about the rest.',
      '你只对少数代表自己的事求完美，其余的都过得去就行。',
    ],
    no: [
      'Perfectionism is not native to this chart, so if you have~ it, you probably learned it from someone else’s standards.',
      '完美主义不是你盘里自带的，要是有，多半是从别人的标准里学来的。',
    ],
    scene: [
      'The work was good enough on Tuesday, and on Friday you are~ still adjusting it.',
      '东西周二就能交了，你到周五还在调。',
    ],
    question: ['Who else would notice the last five per cent?', '最后那半成的差别，还有谁看得出来？'],
  },
  indecisive: {
    name: ['hesitant', '容易犹豫'],
    yes: [
      'Deciding is hard for you^, because you see~ what each option would cost and feel~ every loss in advance.',
      '你确实不容易下决定，因为每个选项的代价都看得见，还没选就先心疼了。',
    ],
    partly: [
      'You decide~ well enough alone, and start~ to waver when other people’s wishes come into it.',
      '只关自己的事，你定得下来；一牵涉别人的想法，就开始摇摆。',
    ],
    no: [
      'You are~ decisive by nature, so a choice that will not settle usually means that you like~ neither option.',
      '你天性果断，真有定不下来的事，多半是两个选项都不称心。',
    ],
    scene: [
      'You choose~ at last, and at once the other option starts to look better.',
      '好不容易选定了，你立刻又觉得另一个更好。',
    ],
    question: [
      'Looking back, how often was your first instinct wrong?',
      '回头看，你的第一直觉到底错过几次？',
    ],
  },
  creative: {
    name: ['creative', '有创造力'],
    yes: [
      'Yes, you are~ creative, to the point of getting low or prickly when you have~ nothing to make.',
      '是的，你很有创造力，手上没东西可做时，甚至会闷得发慌。',
    ],
    partly: [
      'You are~ creative when there is a problem to solve, and less so in front of a blank page.',
      '有具体问题要解决时，你很有创意；对着一张白纸就未必。',
    ],
    no: [
      'Invention is not the loudest thing in this chart; your creativity shows more in making things work than in dreaming them up.',
      '天马行空不是这张盘的主调，你的创造力更多体现在把事情做成、做顺。',
    ],
    scene: [
      'Given a recipe or a template, you have~ changed it before the second use.',
      '不管是菜谱还是模板，到你手里用第二回，就已经改了样。',
    ],
    question: ['What did you make as a child without being asked?', '小时候没人要求，你自己会鼓捣些什么？'],
  },
  cautious: {
    name: ['cautious', '谨慎'],
    yes: [
      'Yes, you are~ cautious, and you like~ to know the way back before setting out.',
      '是的，你很谨慎，出发之前总要先看好退路。',
    ],
    partly: [
      'You are~ cautious until you have~ looked a thing over, and then bolder than people expect.',
      '没看清之前你很谨慎，看清之后，胆子比别人想的大。',
    ],
    no: [
      'Caution is not your first instinct, and you would usually rather find out by trying.',
      '谨慎不是你的第一反应，你多半宁可先试了再说。',
    ],
    scene: [
      'You read~ the bad reviews first, and the cancellation terms second.',
      '订东西之前，你先看差评，再看退改规则。',
    ],
    question: [
      'Which do~ you regret more, the risks taken or the ones passed up?',
      '冒过的险和错过的机会，你更后悔哪一种？',
    ],
  },
  impatient: {
    name: ['quick-tempered', '性急'],
    yes: [
      'Yes, you have~ a short fuse, because you reach~ the conclusion early and then have~ to wait for everyone else.',
      '是的，你性子急，因为总是早早有了结论，还得等别人跟上。',
    ],
    partly: [
      'You are~ patient with real difficulty and impatient with anything that looks like carelessness.',
      '真遇上难事你有耐心，碰上不上心的人才会急。',
    ],
    no: [
      'You are~ slow to heat by nature, so if you are~ snapping, something has been building for a long time.',
      '你天性不急，要是发了火，那一定是攒了很久。',
    ],
    scene: [
      'You finish~ other people’s sentences, and press~ the lift button a second time.',
      '别人话说一半你就接上了，电梯按钮也总要多按一下。',
    ],
    question: ['What kind of delay gets to you^ fastest?', '哪一种磨蹭最让你受不了？'],
  },
} satisfies Record<string, TraitVoice>;
