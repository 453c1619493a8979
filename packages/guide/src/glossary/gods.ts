import type { ElementRole, TenGod } from '@astrology/engine/ganzhi';
import type { Line } from '../content/line';

export const GOD_DEFINITIONS: Record<TenGod, Line> = {
  比肩: [
    'The day master’s own element in the same polarity, standing for independence, peers and doing things for oneself.',
    '与日主五行相同、阴阳也相同的十神，代表自立、同辈和主见。',
  ],
  劫财: [
    'The day master’s own element in the other polarity, standing for daring, rivalry and loyalty; despite the name it foretells no theft.',
    '与日主五行相同、阴阳相反的十神，代表胆量、竞争和义气，并不是真会被劫。',
  ],
  食神: [
    'What the day master produces, in the same polarity, standing for ease, taste and unforced creativity.',
    '日主所生、阴阳相同的十神，代表从容、品味和自然流露的才华。',
  ],
  伤官: [
    'What the day master produces, in the other polarity, standing for wit, originality and the questioning of authority.',
    '日主所生、阴阳相反的十神，代表锋芒、创意和对权威的质疑。',
  ],
  偏财: [
    'What the day master controls, in the same polarity, standing for opportunity, generosity and a wide circle.',
    '日主所克、阴阳相同的十神，代表机会、慷慨和广泛的交际。',
  ],
  正财: [
    'What the day master controls, in the other polarity, standing for steady work, thrift and practical care.',
    '日主所克、阴阳相反的十神，代表踏实、节俭和稳定的经营。',
  ],
  七杀: [
    'What controls the day master, in the same polarity, standing for raw pressure and the courage it calls up; the name is fiercer than the meaning.',
    '克制日主、阴阳相同的十神，代表直接的压力和由此激出的魄力，名字吓人，其实不必怕。',
  ],
  正官: [
    'What controls the day master, in the other polarity, standing for duty, order and rules willingly kept.',
    '克制日主、阴阳相反的十神，代表责任、秩序和心甘情愿守的规矩。',
  ],
  偏印: [
    'What feeds the day master, in the same polarity, standing for intuition, solitude and unusual knowledge.',
    '生助日主、阴阳相同的十神，代表直觉、独处和偏门的学问。',
  ],
  正印: [
    'What feeds the day master, in the other polarity, standing for learning, shelter and patient care.',
    '生助日主、阴阳相反的十神，代表学识、庇护和耐心的照顾。',
  ],
};

export const ROLE_DEFINITIONS: Record<ElementRole, Line> = {
  companion: [
    'The day master’s own element wherever else it appears, standing for selfhood, siblings, allies and rivals.',
    '比肩与劫财的合称，即与日主相同的五行，代表自我、手足、同伴和对手。',
  ],
  output: [
    'The element that the day master feeds, standing for what a person makes, says and shows.',
    '食神与伤官的合称，即日主所生的五行，代表创造、表达和才艺。',
  ],
  wealth: [
    'The element that the day master controls, standing for practical work and what a person manages; it does not measure riches.',
    '正财与偏财的合称，即日主所克的五行，代表实务和所经营的东西，并不等于钱多钱少。',
  ],
  officer: [
    'The element that controls the day master, standing for duty, discipline and pressure.',
    '正官与七杀的合称，即克制日主的五行，代表责任、纪律和压力。',
  ],
  resource: [
    'The element that feeds the day master, standing for study, rest and the people who give support.',
    '正印与偏印的合称，即生助日主的五行，代表学习、休养和扶持自己的人。',
  ],
};
