import type { CitedPassage } from '@astrology/contract/library';
import type { Bilingual } from '@astrology/contract/primitives';

/** The phrase is spelt as the 四库全书 text spells it, variant characters included. */
const passage = (chapterTitle: string, phrase: string, commentary: Bilingual): CitedPassage => ({
  citation: { workId: 'xie-ji-bian-fang-shu', chapterTitle, phrase },
  commentary,
});

/** The passages of 协纪辨方书 that date selection cites, with our own commentary. */
export const DATE_PASSAGES = {
  wedding: passage('卷十一', '天赦天愿三合天喜六合不将', {
    en: 'The entry for the wedding day itself; a betrothal has its own. It asks for a virtue, a harmony with the month or an Unopposed Day, then lists some twenty things to avoid. That is why wedding days are the scarcest.',
    zh: '这是迎娶当天的宜忌，订婚另有“结婚姻”一条。宜取德神、与月建相合之日或不将日，所忌却有二十来项，所以婚期最难挑。',
  }),
  moving: passage('卷十一', '时徳民日驿马天马成日开日', {
    en: 'A move is part journey and part settling in, so it welcomes the two horses as well as the People’s Day. Of our five purposes, only this one minds the Homecoming Taboo.',
    zh: '搬家既是出行，也是安居，所以既喜驿马、天马，也喜民日。五类用事里，只有搬家要避归忌。',
  }),
  opening: passage('卷十一', '宜天愿民日满日成日开日五富', {
    en: 'A business opens under signs of plenty and growth. The four virtues are missing from this list: they can soften a harm, but are no reason to open.',
    zh: '开市取丰盈、生发之象。天德、月德及其合日不在所宜之列：它们能解小凶，却不是开业的理由。',
  }),
  travel: passage('卷十一', '王日驿马天马建日吉期天喜开日', {
    en: 'Written for imperial tours and envoys, with a note that ordinary travel follows the same rule. It wants vigour and horses, and avoids the Thief, No Return and every Snake day.',
    zh: '此条本为巡幸、遣使而设，小注说明寻常出行同例。喜旺气与二马，忌天贼、往亡和巳日。',
  }),
  signing: passage('卷十一', '宜天愿民日三合满日六合五富五合', {
    en: 'A contract joins two parties, so three of its seven good spirits are unions. What it avoids is leakage and parting.',
    zh: '立券是两家成约，所宜七神中有三个取“合”义；所忌则多是耗散、分离之日。',
  }),
  virtues: passage('卷十', '按天德月德乃月建三合旺气', {
    en: 'The editors explain the virtues by the elements: they are the stems at their strongest in the month’s frame, and the stems that pair with those. Hence they rank first among good days.',
    zh: '编者用五行解释二德：它们是当月三合局中最旺的天干，德合则是与之相合的天干，因此同列上吉。',
  }),
  grades: passage('卷十', '其上吉足胜凶从宜不从忌', {
    en: 'Most days carry both good and bad. Rather than strike them all out, the book sorts them into six grades and says for each whether a virtue can save it. This is the heart of its method.',
    zh: '多数日子吉凶并见。本书不一概而忌，而是分成六等，逐等说明遇德能否化解。这是全书择日的关键。',
  }),
  path: passage('卷十', '与吉神并则从所宜与凶神并则从所忌', {
    en: 'People speak of a “yellow-path day” as if that settled it. The book says the path gods only side with whatever else is present, so they move a score a little and never decide it.',
    zh: '俗话常说“黄道吉日”，本书却认为黄道诸神只是随吉而吉、随凶而凶。因此黄黑道只微调分数，不定吉凶。',
  }),
  breakers: passage('卷三十四', '破日大凶与月相冲日冲嵗亦大凶', {
    en: 'A day opposite the month is the worst of the twelve, and a day opposite the year is judged as harshly. Printed almanacs often miss the second.',
    zh: '与月建对冲的破日最凶，与太岁对冲的日子同样大凶。坊间黄历常漏掉后一条。',
  }),
  endings: passage('卷十', '按上朔为隂阳与嵗徳俱尽之日', {
    en: 'These are the calendar’s seams, where a year’s goodwill, a season or a moon runs out. They suit cleaning and clearing, not beginnings, and no virtue changes that.',
    zh: '上朔、四离、四绝、晦日都处在历法的交接处，只宜扫除去旧，不宜开创，遇德神也不改。',
  }),
  midSeason: passage('卷十', '不注上册进表章庆赐赏贺', {
    en: 'On the equinoxes and solstices, and on the Month’s Taboo days listed just after, the almanac withholds its approval from large undertakings. They are not forbidden, only never recommended.',
    zh: '二分二至以及下文的月忌日，历书对大事一概“不注宜”：并非禁止，只是不推荐。',
  }),
  cycleEnd: passage('卷十', '惟癸亥为干支俱尽日', {
    en: '癸亥 joins the last stem to the last branch. The book pardons other empty days when a virtue is present, but not this one.',
    zh: '癸亥是天干、地支同时走到尽头的一天。其他无禄日遇德可解，唯独此日不解。',
  }),
  conflict: passage('卷十', '十一月壬子十二月癸亥为隂阳大', {
    en: 'The month’s yang marker moves forward and its yin marker backward. On the few days when they meet or cross, the book avoids everything, even under a virtue.',
    zh: '阳建顺行，阴建逆行。两者相会、相冲的少数日子，即使遇上德神，也是诸事皆忌。',
  }),
  noReturn: passage('卷十', '按徃亡本不为凶', {
    en: 'The editors admit that No Return is not a bad day in itself. It is avoided for its image of leaving and not coming back, so it binds weddings, moves and journeys but not trade.',
    zh: '编者承认往亡本身不算凶日，只因有“往而不返”之象，所以忌嫁娶、搬家、出行，而不忌开市交易。',
  }),
  person: passage('卷三十三', '从来皆论生年不论生日', {
    en: 'The old method fits a date to the year of birth, not the day. It seeks the year’s partners, noble helper, prosperity and horse. The chapter is about building and burial; using it for other events is later practice.',
    zh: '古法相主看生年而不看生日，取与年命相合及贵人、禄、马。此篇本论修造、安葬，用于其他事项是后来的引申。',
  }),
  clash: passage('卷三十三', '本命地支切忌四柱地支冲之', {
    en: 'However good a day is in general, it must not oppose the person’s own animal. It is worst when the stem attacks the birth stem as well.',
    zh: '日子再好，也不可冲本人的生肖；若天干同时克年干，即天克地冲，最为不利。',
  }),
  hours: passage('卷三十四', '时者日之用也', {
    en: 'The hour’s job is to support the day: match it or harmonise with it, and never clash. A clash with the month or year matters only for large events.',
    zh: '时辰的作用在于帮扶日辰：宜比和、宜相合，不可相冲。时冲月令、太岁，大事才忌，小事可以不论。',
  }),
  forfeit: passage('卷六', '受死三辰并仍旧歴从删', {
    en: 'The editors could find no reasoning behind this day and left it out of the official almanac. Its grim name has kept it alive in folk practice.',
    zh: '编者找不出受死日的道理，官历中删而不用；只因名字吓人，民间至今仍有避讳。',
  }),
  masterYang: passage('卷三十六', '世俗多畏杨公忌', {
    en: 'The book traces these thirteen dates to a faulty count of the lunar mansions, restarted each New Year, and dismisses them.',
    zh: '本书查明这十三天来自每年元旦重起角宿的错误数法，认为不足为据。',
  }),
  redSand: passage('卷三十六', '红沙者孟月酉仲月巳季月丑', {
    en: 'A wedding taboo drawn from number lore. The book files it among the errors, noting that the same arithmetic also yields a lucky spirit.',
    zh: '红沙是由数理附会出的婚嫁禁忌。本书将它列入辨讹，指出同样的算法也能推出吉神驿马。',
  }),
};
