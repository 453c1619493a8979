import type { Concepts } from './concepts';

export const CALENDAR_CONCEPTS: Concepts = {
  大运: {
    meaning: 'Luck pillar',
    definition: [
      'A pillar that colours ten years of a life, counted on from the birth month and starting at an age set by the birth date.',
      '八字里每十年一换的干支，从月柱顺推或逆推，起运年龄由生日离节气的远近决定。',
    ],
  },
  流年: {
    meaning: 'Annual pillar',
    definition: [
      'The pillar of a given year, read against the birth chart and the current decade.',
      '某一年的干支，要结合原局和当时的大运来看。',
    ],
  },
  流月: {
    meaning: 'Monthly pillar',
    definition: [
      'The pillar of a solar month, which shades the year it falls in.',
      '某个节气月的干支，在流年的基调上再添起伏。',
    ],
  },
  本命年: {
    meaning: 'Own animal year',
    definition: [
      'A year with the same branch as the birth year, once in twelve; custom calls it unlucky, but here it is judged like any other.',
      '地支与出生年相同的年份，十二年一次，民俗认为不顺，这里仍和别的年份一样按五行来断。',
    ],
  },
  太岁: {
    meaning: 'Tai Sui',
    definition: [
      'The branch of the current year, personified in custom as its ruler.',
      '当年的地支，民俗中尊为一年之主。',
    ],
  },
  生肖: {
    meaning: 'Zodiac animal',
    definition: [
      'The animal of the birth year’s branch, which is only one of a chart’s eight characters.',
      '出生年地支所对应的动物，只占八个字里的一个。',
    ],
  },
  节气: {
    meaning: 'Solar term',
    definition: [
      'One of 24 points on the sun’s yearly path; every second one opens a BaZi month.',
      '太阳周年运行中的二十四个节点，其中十二个“节”是八字换月的界线。',
    ],
  },
  农历: {
    meaning: 'Lunar calendar',
    definition: [
      'The Chinese calendar, whose months begin at new moon and are kept in step with the sun by leap months.',
      '以朔日为月首、用闰月与太阳年对齐的传统历法。',
    ],
  },
  闰月: {
    meaning: 'Leap month',
    definition: [
      'An extra lunar month, added about seven times in nineteen years; BaZi months ignore it.',
      '农历约十九年加七次的额外月份，八字按节气分月，不受它影响。',
    ],
  },
  时辰: {
    meaning: 'Double hour',
    definition: [
      'One of the day’s twelve two-hour periods, each named after a branch.',
      '一天分成的十二段，每段两小时，以地支命名。',
    ],
  },
  真太阳时: {
    meaning: 'True solar time',
    definition: [
      'The time by the sun at a place, which is clock time corrected for summer time, longitude and the season.',
      '按当地太阳位置定的时间，由钟表时间扣除夏令时、再校正经度和均时差得到。',
    ],
  },
  黄历: {
    meaning: 'Almanac',
    definition: [
      'The traditional calendar of what each day is thought to suit, the same for everyone.',
      '记载每日宜忌的传统历书，内容对所有人都一样。',
    ],
  },
};
