import { classicIdea } from './idea';

export const DAOIST = {
  selfKnowledge: classicIdea(
    ['dao-de-jing', '道经 · 第三十三章', '自知者明'],
    ['chapter 33', '第三十三章'],
    [
      'Understanding other people is cleverness, and understanding oneself is clear sight.',
      '看得懂别人是聪明，看得懂自己才是通透。',
    ],
  ),
  stopping: classicIdea(
    ['dao-de-jing', '德经 · 第四十四章', '知止不殆'],
    ['chapter 44', '第四十四章'],
    [
      'Those who know when to stop stay out of danger, and so they last.',
      '知道什么时候该停的人不会把自己耗垮，所以走得长远。',
    ],
  ),
  fewer: classicIdea(
    ['dao-de-jing', '道经 · 第二十二章', '少则得，多则惑'],
    ['chapter 22', '第二十二章'],
    [
      'With a few things a person gains something, and with many they only get confused.',
      '要得少才拿得到，要得多反而迷了方向。',
    ],
  ),
  flawed: classicIdea(
    ['dao-de-jing', '德经 · 第四十五章', '大成若缺'],
    ['chapter 45', '第四十五章'],
    [
      'The most complete things look a little unfinished, and they never wear out in use.',
      '真正完满的东西看着总像缺了一点，用起来却不会穷尽。',
    ],
  ),
  muddyWater: classicIdea(
    ['dao-de-jing', '道经 · 第十五章', '静之徐清'],
    ['chapter 15', '第十五章'],
    ['Muddy water clears by being left still, a little at a time.', '浑水不用去搅，静一静，自己会慢慢变清。'],
  ),
  lastStep: classicIdea(
    ['dao-de-jing', '德经 · 第六十四章', '慎终如始'],
    ['chapter 64', '第六十四章'],
    [
      'Things are most often spoiled when nearly done, so the end deserves the same care as the start.',
      '事情多半坏在快做成的时候，所以收尾要像开头一样用心。',
    ],
  ),
  squall: classicIdea(
    ['dao-de-jing', '道经 · 第二十三章', '飘风不终朝'],
    ['chapter 23', '第二十三章'],
    [
      'A gale does not blow all morning, nor a cloudburst last all day, since even the sky cannot keep that up.',
      '狂风刮不了一早上，暴雨下不了一整天，连天地都没法一直使猛劲。',
    ],
  ),
  easyEnd: classicIdea(
    ['dao-de-jing', '德经 · 第六十三章', '图难于其易'],
    ['chapter 63', '第六十三章'],
    [
      'Take hold of a hard thing by its easy end, and of a large thing while it is small.',
      '难事从容易的那头下手，大事从细小的地方做起。',
    ],
  ),
  opinion: classicIdea(
    ['zhuang-zi', '内篇 · 逍遥游', '举世誉之而不加劝'],
    ['chapter 1', '逍遥游'],
    [
      'One man was neither spurred by the whole world’s praise nor slowed by its blame, because he knew what was his own affair.',
      '有人被全天下夸也不更起劲，被全天下骂也不泄气，因为分得清什么是自己的事。',
    ],
  ),
  deepWater: classicIdea(
    ['zhuang-zi', '内篇 · 逍遥游', '水之积也不厚'],
    ['chapter 1', '逍遥游'],
    ['Water has to gather depth before it can carry a large boat.', '水积得不够深，就托不起大船。'],
  ),
  walking: classicIdea(
    ['zhuang-zi', '内篇 · 齐物论', '道行之而成'],
    ['chapter 2', '齐物论'],
    [
      'A road is made by people walking on it, and is not there beforehand.',
      '路是走出来的，并不是先摆在那里等人找。',
    ],
  ),
  cicadas: classicIdea(
    ['zhuang-zi', '外篇 · 达生', '用志不分'],
    ['chapter 19', '达生'],
    [
      'An old man caught cicadas as if picking them up, because out of the whole world he attended only to their wings.',
      '有位老人捕蝉像捡东西一样容易，因为天地再大，他眼里也只有蝉翼。',
    ],
  ),
  emptyBoat: classicIdea(
    ['zhuang-zi', '外篇 · 山木', '虚船'],
    ['chapter 20', '山木'],
    [
      'Nobody shouts at an empty boat that drifts into theirs, since anger needs the belief that someone meant it.',
      '被一条空船撞上，谁也不会发火；人生气，是因为认定对方是故意的。',
    ],
  ),
  duckLegs: classicIdea(
    ['zhuang-zi', '外篇 · 骈拇', '凫胫虽短'],
    ['chapter 8', '骈拇'],
    [
      'A duck’s legs are short and a crane’s are long, and either would suffer from being corrected.',
      '野鸭腿短，仙鹤腿长，硬要接长或截短，哪个都受罪。',
    ],
  ),
};
