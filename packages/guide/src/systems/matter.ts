import type { Matter } from '@astrology/engine/divination';
import { firstMeaning, phraseTable, plainWords } from '../phrases';

// What is asked comes before whom it concerns, so "my son's exam" is study.
const MATTER_WORDS = phraseTable<Exclude<Matter, 'other'>>(
  {
    love: `(in|find|my|true|about) love, ^love, love (life|me), loves me, roman(ce|tic), marr(y|ied|ying|iage), wedding, engage(d|ment), propose,
      dating, crush, (boy|girl)friend, fiance*, soulmate, break up, breakup, back together, my ex, ask ~ out, (our|this) relationship`,
    study: `exam, exams, stud(y|ies|ying), school, university, college, degree, thesis, phd, scholarship, admission*, grades, pass … test, graduat*`,
    work: `job*, career*, (at|my|for|of|new|find|about|his|her) work, ^work, promot(ion|ed), boss, manager, interview*, employ*, hired, resign*, office,
      project, (the|this|new|that) (role|position|offer), laid off, fired`,
    livelihood: `money, income, salary, (a|pay) (raise|rise), bonus, wealth*, earn*, livelihood, business*, shop, cafe, startup, sales, profit*,
      customer*, client*, (the|this) deal, finances, get paid`,
    travel: `travel*, trip, journey, flight, abroad, overseas, visa, holiday, vacation, relocat*, emigrat*,
      mov(e|ing) (to|house|home|away|back|out|in), (i|we|the|this|our) move$, (the|this|our) move`,
    home: `house, home, flat, apartment, renovat*, landlord, lease`,
    children: `child*, kid, kids, son, sons, daughter*, baby, grandchild*`,
    parents: `parent*, mother, father, mum, mom, dad, grand(ma|pa|mother|father|parent*)`,
    siblings: `sibling*, brother*, sister*`,
    friends: `friend*, colleague*, coworker*, neighbo*, roommate*, classmate*`,
  },
  {
    love: '感情,恋爱,爱情,婚,姻缘,桃花,表白,复合,分手,相亲,脱单,正缘,(男|女)[朋]友,(喜欢|爱)我,前任',
    study: '考(试|研|上|博|证|得),(高|中)考,学业,学习,升学,留学,读(书|研|博),论文,成绩,录取,毕业,学校,大学',
    work: '工作,事业,(升|求|辞|离|入)职,职(位|场|业),晋升,跳槽,面试,老板,领导,上司,项目,考(公|编),岗位,裁员,转行',
    livelihood: '财,钱,收入,工资,薪,奖金,生意,生计,创业,开店,店铺,客户,订单,买卖',
    travel: '出(行|差|国|远门),旅(行|游|途),搬,迁,移(民|居),签证,行程,远行',
    home: '房,家宅,住(处|所),装修,家里',
    children: '孩子,子女,儿子,女儿,小孩,宝宝,孙(子|女)',
    parents: '父,母亲,爸,妈,长辈,爷爷,奶奶,外(公|婆),婆婆',
    siblings: '兄弟,姐,妹,哥,弟弟',
    friends: '朋友,友(情|谊),闺蜜,同(事|学),室友,邻居',
  },
);

const PARTNER_WORDS = phraseTable(
  { love: 'wife, husband, spouse, my partner, relationship' },
  { love: '老(公|婆),丈夫,妻子,伴侣,爱人,对象' },
);

/** What a question is about, which decides its significator in every system. */
export function matterOf(question: string): Matter {
  const words = plainWords(question);
  return firstMeaning(MATTER_WORDS, words) ?? firstMeaning(PARTNER_WORDS, words) ?? 'other';
}
