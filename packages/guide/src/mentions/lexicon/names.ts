import { spellingsIn } from './entry';

export const SURNAMES =
  '王李张刘陈杨黄赵吴周徐孙马朱胡郭何林罗郑梁谢宋唐许韩冯邓曹彭曾肖田董袁潘蒋蔡余杜叶程苏魏吕丁沈姚卢姜崔钟谭陆汪范廖贾夏韦邹孟熊秦邱尹薛闫段雷侯陶黎贺顾毛郝龚邵钱严戴莫孔汤';

export const DOUBLE_SURNAMES = /^(?:欧阳|司马|上官|诸葛|司徒|东方|皇甫|慕容|夏侯|令狐|尉迟|公孙|端木|南宫)/;

/** Names that also name a time. */
export const CALENDAR_NAMES = new Set(
  spellingsIn(
    'january, jan, march, april, may, june, jun, july, august, summer, autumn, winter, spring, dawn, eve, sunday, tuesday, wednesday',
  ),
);

/** Names that are also everyday words, and so need the sentence to show that a person is meant. */
export const EVERYDAY_NAMES = new Set([
  ...CALENDAR_NAMES,
  ...spellingsIn(`
    will, bill, mark, frank, grace, hope, rose, joy, faith, charity, patience, prudence, honor, honour, mercy, destiny, harmony
    melody, serenity, liberty, justice, chance, chase, rob, pat, sue, jack, nick, art, ray, drew, grant, miles, max, rich, don
    dean, earl, duke, gene, glen, cliff, clay, wade, lance, hunter, mason, cooper, carter, parker, archer, reed, heath, dale
    lily, daisy, ivy, iris, holly, hazel, olive, violet, poppy, heather, willow, fern, jasmine, ginger, sage, basil, rosemary
    amber, ruby, pearl, jade, crystal, coral, penny, sandy, rusty, sunny, misty, stormy, rocky, lucky, happy, merry, bonnie, carol
    sky, skye, rain, river, brook, ocean, storm, star, moon, sun, snow, forest, stone, wood, fire, water, earth, metal, ash, blaze
    robin, jay, wren, raven, phoenix, dragon, tiger, rabbit, monkey, bear, bunny, kitty, fox, wolf, bee, bug, bean, peanut, pumpkin
    honey, candy, cherry, peach, apple, cookie, sugar, angel, love, dear, buddy, junior, chip, buck, chuck, bob, matt, skip, trip
    victor, norm, earnest, constant, noble, young, long, king, queen, prince, major, page, lane, gay, van, kit, hank, harry, sally
    an, so, do, to, go, no, in, on, you, can, man, song, ming, yin, yang, qi, chi, li, wei, zi, dou, shu, mei, hua, yi, jin, ren
    jia, bing, ding, wu, ji, geng, xin, gui, chou, mao, chen, si, shen, xu, hai, feng, shui, liu, yao, tai, sui, kun, qian, gen, tao, dao
    高兴,开心,快乐,欢喜,欢乐,喜悦,愉快,幸福,幸运,平安,安静,安宁,安心,安然,安全,安康,宁静,文静,静静,平静,冷静,淡定,从容,温柔,温暖,温馨
    健康,建康,顺利,胜利,成功,成长,成才,发财,富贵,吉祥,如意,吉利,兴旺,光明,光辉,辉煌,希望,理想,梦想,未来,永远,长远,高远,远方,向上,前进
    方圆,方正,方向,方方,文明,文化,文章,文学,文雅,文昌,文武,智慧,聪明,聪慧,优秀,美丽,美好,美满,可爱,可心,可可,可乐,秀丽,英俊,英雄,勇敢,坚强,刚强,自强
    小雨,大雨,细雨,春雨,雷雨,小雪,大雪,白雪,冰雪,雨水,谷雨,小满,立春,立夏,立秋,立冬,清明,白露,夏至,冬至,春天,夏天,秋天,冬天,晴天,晴朗,阳光,太阳
    彩虹,白云,蓝天,天天,星星,星辰,月亮,明月,晨曦,黎明,朝阳,朝霞,海洋,大海,江河,长江,江山,江南,高山,高峰,高原,高明,高大,高飞,森林,田野,田园,石头
    建国,建军,建设,建业,国庆,和平,爱国,爱民,卫生,学习,学文,明白,明明,明亮,多多,点点,团团,圆圆,满满,甜甜,好好,乖乖,悠悠,默默,微微
    向阳,向东,向南,向前,常青,长青,长安,长久,长远,长城,青春,青山,青松,光荣,光华,光彩,红旗,红火,金秋,春风,春光,秋月,秋雨,东风,东方,东升,海燕,海风,雪花
    立新,立志,立业,创新,振兴,兴盛,兴隆,繁荣,荣华,荣耀,成就,前程,远大,远航,宏伟,宏图,伟大,卓越,超越,杰出,奋斗,进步,团结,忠诚,诚信,正直,正义,仁义
    安定,安稳,安乐,康乐,和谐,和睦,太平,圆满,完美,美玉,宝玉,珍珠,珍惜,玲珑,灵巧,灵敏,敏捷,伶俐,清秀,清风,清静,文采,才华,风华,风光,慧心,舒心,舒畅,称心
    豆豆,土豆,苹果,橙子,桃子,桃花,梅花,玫瑰,牡丹,小米,糯米,汤圆,元宝,饺子,包子,馒头,花生,黄金,金星,金水,水木,天乙,天德,天喜,天赐,紫微,子平,长生
    一诺,一心,一凡,一帆,一鸣,一一,浩然,自然,欣然,悠然,依然,思念,思考,思远,心怡,欣赏,知足,知道,感恩,周末,周全,周易,周正,马上,于是,许多,许诺,何必,何苦,余生,陈述,程度,向往,常在,齐全,严肃,叶子,杨柳,小心,小小,小说,小时`),
]);

/** Real words one slip away from a kin word or a name. */
export const NOT_SLIPS = new Set(
  spellingsIn(`bother, brothel, broth, farther, fatter, feather, faster, fathom, fiend, fried, patent, patents, parted, parts, sitter, sinister, sifter
    chill, chile, chili, spouts, souse, nice, piece, uncles, grand, granary, college, colleges, manger, manage, managed, manages, mental, couch, mouther, partnered, toddle, teaches, parrot, present, presents, brain, dairy, diary, angle, trail, lair, mania, carols, casual`),
);

export const HONORIFICS = spellingsIn('mr, mrs, ms, dr, prof');
export const SURNAME_TITLES = spellingsIn('总,哥,姐,老师,经理,主任,老板');
export const PINYIN_SURNAMES = new Set(
  spellingsIn(
    'wang, li, zhang, liu, chen, yang, huang, zhao, wu, zhou, xu, sun, zhu, hu, guo, lin, luo, zheng, liang, xie, tang, gao, wong, chan, cheung, leung, lau, ng, tan, lim',
  ),
);

export const CHINESE_SEASON = /[春夏秋冬]|清明|谷雨|小满|白露|[大小]雪|周末/;

/** The short forms that a given name may go by. */
export const SHORT_FORMS = new Map(
  spellingsIn(`michael mike mikey, robert rob bob bobby, william will bill billy, elizabeth liz lizzie beth, katherine kate katie kathy, catherine cathy cath
    james jim jimmy jamie, john johnny, jonathan jon, joseph joe joey, thomas tom tommy, daniel dan danny, david dave, richard rick ricky, charles charlie
    christopher chris, christine chris, matthew matt, andrew andy, anthony tony, nicholas nick, benjamin ben, samuel sam, samantha sam, alexander alex
    alexandra alex, edward ed eddie ted, stephen steve, steven steve, timothy tim, joshua josh, jacob jake, nathan nate, oliver ollie, peter pete, kenneth ken
    gregory greg, jennifer jen jenny, jessica jess, rebecca becky becca, margaret maggie, susan sue susie, deborah deb debbie, patricia pat trish
    victoria vicky, abigail abby, olivia liv, isabella bella izzy, charlotte lottie, stephanie steph, amanda mandy, barbara barb, zachary zach`).map(
    (row) => {
      const [name = '', ...forms] = row.split(' ');
      return [name, forms];
    },
  ),
);
