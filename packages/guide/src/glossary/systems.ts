import type { Concepts } from './concepts';

export const SYSTEM_CONCEPTS: Concepts = {
  紫微斗数: {
    meaning: 'Zi Wei Dou Shu',
    definition: [
      'A birth chart that places named stars in twelve palaces, one for each part of life.',
      '把诸星排入十二宫、分别看人生各个方面的命理方法。',
    ],
  },
  大限: {
    meaning: 'Major period',
    definition: [
      'Zi Wei’s ten-year period, which moves from palace to palace and is read from the stars found there.',
      '紫微斗数里的十年运，逐宫推移，以所到宫位的星曜来论。',
    ],
  },
  命宫: {
    meaning: 'Life palace',
    definition: [
      'The first of Zi Wei’s twelve palaces, which describes character.',
      '紫微斗数十二宫之首，主看性情和一生的基调。',
    ],
  },
  奇门遁甲: {
    meaning: 'Qi Men Dun Jia',
    definition: [
      'A chart of one moment on a grid of nine palaces, used to think about timing and direction.',
      '把某一时刻排成九宫盘，用来斟酌时机和方位的术数。',
    ],
  },
  大六壬: {
    meaning: 'Da Liu Ren',
    definition: [
      'A chart of one moment that traces a matter’s start, middle and end through three branches.',
      '以四课三传推看一件事起因、经过和结果的术数。',
    ],
  },
  六爻: {
    meaning: 'Liu Yao',
    definition: [
      'A way of answering one question from a hexagram cast with three coins.',
      '用三枚铜钱摇卦、给六个爻配上干支来问事的方法。',
    ],
  },
  梅花易数: {
    meaning: 'Plum Blossom',
    definition: [
      'A way of forming a hexagram from a time or numbers and reading the elements of its two halves.',
      '以时间或数字起卦，再看体用生克的方法。',
    ],
  },
  金口诀: {
    meaning: 'Jin Kou Jue',
    definition: [
      'A short form of Liu Ren that reads a question from four stacked positions.',
      '六壬的简法，以人元、贵神、将神、地分四位断事。',
    ],
  },
  易经: {
    meaning: 'Book of Changes',
    definition: [
      'The classic of 64 hexagrams, each a picture of a situation and how it tends to change.',
      '由六十四卦组成的经典，每一卦描绘一种处境及其变化。',
    ],
  },
  风水: {
    meaning: 'Feng shui',
    definition: [
      'The traditional study of how a place’s direction and layout suit those who live there.',
      '研究居所方位、布局与人是否相宜的传统学问。',
    ],
  },
};
