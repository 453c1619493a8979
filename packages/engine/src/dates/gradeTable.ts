import type { Officer } from '../almanac';

/** 卷十: the grade of a day that carries a harm, by its officer, from the 寅 month to the 丑 month. */
export const GRADES: Record<Officer, string> = {
  建: '--4-5--4-45-',
  除: '1321-21321-2',
  满: '--34-3--34-3',
  平: '445245345155',
  定: '--4-----4---',
  执: '-41-43-41-43',
  破: '------------',
  危: '32-34-32-34-',
  成: '3-----3-----',
  收: '153343144344',
  开: '2--2-32--2-3',
  闭: '544544544544',
};
