import type { PatternKey } from '@astrology/engine/analysis';
import type { Element, ElementRole } from '@astrology/engine/ganzhi';
import type { Line } from './line';

/** The temperament patterns of 滴天髓阐微, chapter 性情. */
export const PATTERNS: Record<PatternKey, Line> = {
  'fierce-fire': [
    'The chart also has fierce Fire with just enough opposition to provoke it, the classic mark of a temper that rises before you have~ decided to be angry.',
    '盘里火势很猛，又偏有一点东西去激它，所以你常常还没想生气，火已经上来了。',
  ],
  'rushing-water': [
    'The chart also has rushing Water meeting a barrier, so being told no tends to double your determination.',
    '盘里水势很急又遇到阻挡，所以越有人说不行，你越要做。',
  ],
  'wood-spent-on-fire': [
    'The chart’s Wood also burns quickly into Fire, which makes you^ bright and quick to change enthusiasms.',
    '盘里的木都去生了火，所以你聪明外露，兴头也换得快。',
  ],
  'strong-metal-meets-water': [
    'Strong Metal also finds Water here, a happy pairing that lets you^ be firm on principle and flexible on method.',
    '盘里金旺又见水，这是很好的搭配，让你原则上站得稳，方法上转得开。',
  ],
  'weak-metal-in-water': [
    'Light Metal also sits in a lot of Water here, so you can think of a way round anything, including your own rules.',
    '盘里金轻水多，你什么事都想得出变通的办法，连自己定的规矩也不例外。',
  ],
  'bright-metal-shut': [
    'The chart’s Metal is also shut in damp Earth, which often feels like having more to offer than you have~ been able to show.',
    '盘里的金埋在湿土里，你常会觉得有本事却使不出来。',
  ],
  'dark-fire-shut': [
    'The chart’s Fire is also shut in damp Wood, so your enthusiasm tends to meet a doubt before it meets the air.',
    '盘里的火闷在湿木里，你的热情往往还没冒头，就先遇上了疑虑。',
  ],
  'blade-strong': [
    'The chart also carries the Blade 羊刃 on a strong day master, which adds pride and makes backing down feel like injury.',
    '盘里身强又带羊刃，添了一份傲气，要你让步就像割肉。',
  ],
  'blade-weak': [
    'The chart also carries the Blade 羊刃 on a light day master, a hidden edge that comes out when you feel~ cornered.',
    '盘里身弱而带羊刃，你平时不露锋芒，被逼到墙角才会亮出来。',
  ],
  'hurting-officer-clear': [
    'The outspoken streak in this chart is well balanced, so you can be brilliant and gracious in the same breath.',
    '盘里的伤官配得清，你有才气，又不失分寸。',
  ],
  'hurting-officer-muddied': [
    'The outspoken streak in this chart has little to temper it, so your confidence can land as scorn.',
    '盘里的伤官少了调和，你的自信有时会被听成看不起人。',
  ],
  'scattered-aims': [
    'Several elements also compete to lead this chart, so you can see yourself in many lives and find it hard to pick one.',
    '盘里几股力量不相上下，你觉得哪条路都能走，反而难选定一条。',
  ],
  'withered-hour': [
    'The hour pillar also gives little support, so you start~ more strongly than you finish~ unless you pace~ yourself.',
    '时柱不太得力，你若不留着点劲，容易开头猛、后劲弱。',
  ],
};

/** The two weightiest roles together: the first leads and the second colours it. */
export const BLENDS: Record<ElementRole, Record<ElementRole, Line>> = {
  companion: {
    companion: [
      'With so much of your own element about, you are~ much the same person in every room.',
      '盘里同类的力量这么多，你走到哪儿都是同一个样子。',
    ],
    output: [
      'Self-will joined to expression means that you need~ to do things your way and to be seen doing them.',
      '主见加上表达欲，你既要照自己的方式做，也希望被人看见。',
    ],
    wealth: [
      'Self-will joined to practicality means that you would rather earn a small thing than be given a large one.',
      '主见加上务实，你宁可自己挣个小的，也不要别人给个大的。',
    ],
    officer: [
      'Self-will joined to a sense of duty means that you keep~ rules strictly, provided you agreed to them.',
      '主见加上责任心，规矩你守得很严，前提是自己认可过。',
    ],
    resource: [
      'Self-will joined to reflection means that your opinions are well researched and nearly impossible to shift.',
      '主见加上好思考，你的看法都有根有据，也几乎改不动。',
    ],
  },
  output: {
    companion: [
      'Expression backed by self-belief means that you will say the thing even when nobody seconds it.',
      '表达欲有自信撑着，就算没人附和，你也照说不误。',
    ],
    output: [
      'With expression doubled, an idea does not feel real to you^ until it has been said or made.',
      '食伤叠见，一个念头不说出来、不做出来，你就觉得不算数。',
    ],
    wealth: [
      'Expression flowing into practicality means that your ideas usually come with a use attached.',
      '才气顺着流向务实，你的点子多半自带用处。',
    ],
    officer: [
      'Expression set against duty means that one part of you^ wants to break the rule while another wants top marks for keeping it.',
      '才气和规矩在盘里较劲，你一边想打破常规，一边又想当模范。',
    ],
    resource: [
      'Expression checked by reflection means that you have~ a bold first draft and a severe inner editor.',
      '表达欲被思虑管着，你心里既有个大胆的作者，也有个严厉的编辑。',
    ],
  },
  wealth: {
    companion: [
      'Practicality joined to self-will means that you keep~ a close eye on what is yours and what is fair.',
      '务实加上主见，什么是自己的、怎样才公道，你分得很清。',
    ],
    output: [
      'Practicality fed by invention means that you are~ good at finding the easier way to a solid result.',
      '务实有巧思来帮，你很会找省力又见效的办法。',
    ],
    wealth: [
      'With practicality doubled, you find~ it hard to rest while anything useful remains undone.',
      '财星叠见，只要还有正事没做完，你就歇不下来。',
    ],
    officer: [
      'Practicality feeding duty means that you get~ handed responsibility because you so clearly will not drop it.',
      '务实又生出责任心，别人看准你不会撂挑子，担子就都给了你。',
    ],
    resource: [
      'Practicality set against reflection means that you are~ often torn between what pays and what means something.',
      '务实和理想在盘里较劲，你常在“划算”和“有意义”之间为难。',
    ],
  },
  officer: {
    companion: [
      'Duty met by self-will means that you carry~ the load and argue~ with whoever put it there.',
      '责任碰上主见，担子你照挑，但也要跟派活的人理论一番。',
    ],
    output: [
      'Duty met by a quick tongue means that you feel~ pressure sharply and answer~ it with words and ideas.',
      '压力碰上才气，你对管束很敏感，又总用言辞和点子顶回去。',
    ],
    wealth: [
      'Duty fed by practicality means that you measure~ yourself by results and seldom feel~ finished.',
      '责任心有务实来添柴，你拿结果衡量自己，很少觉得可以收工。',
    ],
    officer: [
      'With duty doubled, you feel~ answerable even for things that nobody assigned to you^.',
      '官杀叠见，没人交代的事，你也觉得自己有责任。',
    ],
    resource: [
      'Duty softened by reflection means that you turn~ pressure into understanding, and people trust your judgement.',
      '压力有印星来化，你能把难处变成见识，别人也信你的判断。',
    ],
  },
  resource: {
    companion: [
      'Reflection feeding self-will means that you reach~ conclusions slowly and then treat~ them as settled.',
      '思虑生出主见，你下结论很慢，下了就不再改。',
    ],
    output: [
      'Reflection with an urge to speak means that you rehearse~ far more than you ever say~.',
      '思虑重又想表达，你在心里排练的，远比说出口的多。',
    ],
    wealth: [
      'Reflection prodded by practicality means that you want~ time to think and feel~ guilty for taking it.',
      '思虑被现实催着，你想慢慢想清楚，又为花了时间而不安。',
    ],
    officer: [
      'Reflection fed by duty means that you prepare~ thoroughly, because being caught out would be unbearable.',
      '思虑有责任心在推，你准备得格外周全，因为受不了当场出错。',
    ],
    resource: [
      'With reflection doubled, a great deal of your life takes place before anything visible happens.',
      '印星叠见，外面还没动静，你心里已经走过了很长的路。',
    ],
  },
};

/** The scarcest element, read as the virtue that takes effort. */
export const SCARCE: Record<Element, Line> = {
  wood: [
    'Wood is the scarcest element here, so starting from nothing takes you^ more effort than carrying on.',
    '盘里木最少，对你来说，从零起头比接着做更费劲。',
  ],
  fire: [
    'Fire is the scarcest element here, so you often feel~ more warmth than you show~.',
    '盘里火最少，你心里的热，常比露出来的多。',
  ],
  earth: [
    'Earth is the scarcest element here, so routine is something you have~ to build on purpose.',
    '盘里土最少，规律的生活得靠你刻意去建立。',
  ],
  metal: [
    'Metal is the scarcest element here, so ending things and drawing lines take you^ extra effort.',
    '盘里金最少，做了断、划界限，你得多花些力气。',
  ],
  water: [
    'Water is the scarcest element here, so pausing and changing course do not come to you^ by reflex.',
    '盘里水最少，停一停、转个弯，不是你的本能反应。',
  ],
};
