import type { Line } from '../content/line';

export type Concepts = Record<string, { meaning: string; definition: Line }>;

export const BAZI_CONCEPTS: Concepts = {
  八字: {
    meaning: 'BaZi',
    definition: [
      'A birth’s year, month, day and hour written as four pairs of characters, and the art of reading their balance.',
      '把出生的年、月、日、时写成四组干支，共八个字，再看其中五行的平衡。',
    ],
  },
  天干: {
    meaning: 'Heavenly stem',
    definition: [
      'One of ten characters, a yang and a yin for each element, that form the top of a pillar and show what is on the surface.',
      '甲到癸十个字，五行各分阴阳，位于每柱上方，代表显露在外的部分。',
    ],
  },
  地支: {
    meaning: 'Earthly branch',
    definition: [
      'One of twelve characters, known by their animals, that form the foot of a pillar and hold its season and roots.',
      '子到亥十二个字，对应十二生肖，位于每柱下方，代表时令和根基。',
    ],
  },
  干支: {
    meaning: 'Pillar',
    definition: [
      'A stem over a branch, one of sixty pairs that count years, months, days and hours.',
      '一个天干配一个地支，共六十组，循环记录年、月、日、时。',
    ],
  },
  五行: {
    meaning: 'Five elements',
    definition: [
      'Wood, Fire, Earth, Metal and Water, five phases of change that feed and check one another.',
      '木、火、土、金、水，五种相生相克的变化状态。',
    ],
  },
  阴阳: {
    meaning: 'Yin and yang',
    definition: [
      'The receptive and the active side of anything, neither of them the better.',
      '事物内敛与外放的两面，互相依存，没有高下。',
    ],
  },
  日主: {
    meaning: 'Day master',
    definition: [
      'The stem of the day of birth, which stands for the person and against which everything else is read.',
      '出生那天的天干，代表本人，盘里其余的字都以它为中心来看。',
    ],
  },
  十神: {
    meaning: 'Ten gods',
    definition: [
      'The ten ways in which a stem can relate to the day master; they are roles, and none is good or bad in itself.',
      '其他天干与日主的十种关系，是角色而非神明，本身没有好坏。',
    ],
  },
  藏干: {
    meaning: 'Hidden stems',
    definition: [
      'The one to three stems stored inside a branch, read as what is present but not on show.',
      '地支里所藏的一到三个天干，代表存在却不外露的力量。',
    ],
  },
  年柱: {
    meaning: 'Year pillar',
    definition: [
      'The pillar of the birth year, linked with ancestry, early life and the wider world.',
      '出生年的干支，关联祖辈、早年和外部环境。',
    ],
  },
  月柱: {
    meaning: 'Month pillar',
    definition: [
      'The pillar of the solar month of birth, linked with upbringing and working life.',
      '出生月的干支，按节气划分，关联成长环境和事业。',
    ],
  },
  日柱: {
    meaning: 'Day pillar',
    definition: [
      'The pillar of the day of birth, whose stem is the person and whose branch is private life and partnership.',
      '出生日的干支，天干代表本人，地支代表内心和伴侣。',
    ],
  },
  时柱: {
    meaning: 'Hour pillar',
    definition: [
      'The pillar of the two-hour period of birth, linked with children, aims and later life.',
      '出生时辰的干支，关联子女、志向和晚年。',
    ],
  },
  夫妻宫: {
    meaning: 'Spouse palace',
    definition: [
      'The place in a chart that describes close partnership; in BaZi it is the branch under the day master.',
      '命盘里看亲密关系的位置，在八字中就是日支。',
    ],
  },
  月令: {
    meaning: 'Month command',
    definition: [
      'The branch of the birth month, which sets the chart’s season and weighs more than any other character.',
      '出生月的地支，决定全局的时令，是八个字里分量最重的一个。',
    ],
  },
  通根: {
    meaning: 'Root',
    definition: [
      'A stem’s own element found in a branch, which gives the stem staying power.',
      '天干在地支里有同类五行，像树有了根，力量才持久。',
    ],
  },
  身强: {
    meaning: 'Strong day master',
    definition: [
      'A day master with more support than demands, which wants outlets; it is no better than a weak one.',
      '日主得到的生扶多于消耗，需要有处发挥，并不比身弱更好。',
    ],
  },
  身弱: {
    meaning: 'Weak day master',
    definition: [
      'A day master with more demands than support, which wants backing; it does not mean a weak person or body.',
      '日主的消耗多于生扶，需要借力，并不是说性格软弱或身体差。',
    ],
  },
  从格: {
    meaning: 'Following chart',
    definition: [
      'A chart so one-sided that it is read by going with its main current instead of balancing it.',
      '力量极度偏向一方的命局，不再求平衡，而是顺着大势来看。',
    ],
  },
  格局: {
    meaning: 'Structure',
    definition: [
      'The chart’s organising theme, usually named after the ten god that the birth month brings forward.',
      '命局的主线，通常以月令所透出的十神来命名。',
    ],
  },
  用神: {
    meaning: 'Useful god',
    definition: [
      'The element that best mends a chart’s main imbalance, and the yardstick for judging any period.',
      '最能补救命局主要偏颇的那个五行，也是判断运势顺逆的标尺。',
    ],
  },
  喜神: {
    meaning: 'Favourable element',
    definition: ['An element that assists the useful god.', '能帮助用神的五行。'],
  },
  忌神: {
    meaning: 'Unfavourable element',
    definition: [
      'An element that harms the useful god or adds to what the chart already has too much of.',
      '损伤用神，或让命局偏得更厉害的五行。',
    ],
  },
  闲神: {
    meaning: 'Idle element',
    definition: ['An element that neither helps nor harms the chart much.', '对命局既无大益也无大害的五行。'],
  },
  调候: {
    meaning: 'Climate',
    definition: [
      'The need of a winter chart for warmth and of a summer chart for moisture.',
      '调节命局的寒暖燥湿，冬生的要暖，夏生的要润。',
    ],
  },
  羊刃: {
    meaning: 'Blade',
    definition: [
      'The branch in which a yang day master is at its very peak, read as force with an edge.',
      '阳日主最旺的那个地支，代表带着锋芒的力量。',
    ],
  },
  禄: {
    meaning: 'Salary',
    definition: [
      'The branch in which a stem is fully at home, and one of its firmest roots.',
      '天干临官所在的地支，是最稳的根之一。',
    ],
  },
  空亡: {
    meaning: 'Void',
    definition: [
      'The two branches left without a stem in a run of ten pillars, traditionally read as less solid.',
      '一旬之中配不上天干的两个地支，传统上认为力量较虚。',
    ],
  },
  纳音: {
    meaning: 'Na Yin',
    definition: [
      'A poetic element name given to each two pillars of the sixty, shown for interest and not used in these readings.',
      '六十甲子每两组配一个富有意象的五行名称，这里只作展示，不用来论命。',
    ],
  },
  十二长生: {
    meaning: 'Twelve life stages',
    definition: [
      'The rise and fall of a stem’s strength through the twelve branches, named after the stages of a life.',
      '天干在十二地支中由生到旺、由衰到绝的过程，借人生的阶段来命名。',
    ],
  },
  神煞: {
    meaning: 'Symbolic stars',
    definition: [
      'Lucky and unlucky labels looked up from single characters, which the school followed here sets aside.',
      '按单个干支查出的吉凶名目，这里所依的一派不以它论命。',
    ],
  },
  桃花: {
    meaning: 'Peach blossom',
    definition: [
      'A symbolic star of charm and attraction, and in everyday speech a word for romantic luck.',
      '表示魅力和人缘的神煞，日常也用来泛指感情机缘。',
    ],
  },
  驿马: {
    meaning: 'Travelling horse',
    definition: ['A symbolic star of travel and changes of place.', '表示出行、迁动的神煞。'],
  },
  贵人: {
    meaning: 'Nobleman',
    definition: [
      'A symbolic star of timely help, and in everyday speech anyone who gives it.',
      '表示逢事有人相助的神煞，也泛指帮得上忙的人。',
    ],
  },
  天克地冲: {
    meaning: 'Double clash',
    definition: [
      'Two pillars at odds in both stem and branch, the sharpest sign of upheaval.',
      '两柱天干相克、地支相冲，是变动最明显的一种关系。',
    ],
  },
  盖头: {
    meaning: 'Capped',
    definition: [
      'A pillar whose stem controls its own branch, so that the branch gives about half its help.',
      '一柱之中天干克地支，地支的助力因此减半。',
    ],
  },
  截脚: {
    meaning: 'Footless',
    definition: [
      'A pillar whose branch controls its own stem, so that the stem can do little.',
      '一柱之中地支克天干，天干因此使不上力。',
    ],
  },
};
