/** Other names that people type for a term. */
// prettier-ignore
export const ALIASES: Record<string, readonly string[]> = {
  甲: ['jia wood', '甲木'], 乙: ['yi wood', '乙木'], 丙: ['bing fire', '丙火'], 丁: ['ding fire', '丁火'],
  戊: ['wu earth', '戊土'], 己: ['ji earth', '己土'], 庚: ['geng metal', '庚金'], 辛: ['xin metal', '辛金'],
  壬: ['ren water', '壬水'], 癸: ['gui water', '癸水'],
  子: ['子水'], 丑: ['丑土'], 寅: ['寅木'], 卯: ['卯木'], 辰: ['辰土'], 巳: ['巳火'],
  午: ['午火'], 未: ['未土', 'sheep'], 申: ['申金'], 酉: ['酉金'], 戌: ['戌土'], 亥: ['亥水'],
  比肩: ['bi jian', 'friend star'], 劫财: ['jie cai'], 食神: ['shi shen'], 伤官: ['shang guan'],
  七杀: ['qi sha', '7 killings', 'seven killing', '偏官', '七煞'], 偏印: ['枭神', '枭印'],
  比劫: ['companion', 'companion star'], 食伤: ['output star'], 财星: ['wealth star'],
  官杀: ['officer star', '官星'], 印星: ['resource star', '印绶'],
  八字: ['four pillars', 'ba zi', '四柱'], 天干: ['stem'], 地支: ['branch'], 五行: ['element', '5 elements'],
  阴阳: ['yin', 'yang'], 日主: ['daymaster', 'day stem', '日元', '日干'], 十神: ['ten god', '10 gods'],
  藏干: ['hidden stem'], 身强: ['strong chart', '身旺'], 身弱: ['weak chart'], 从格: ['follow chart'],
  用神: ['useful element', 'yong shen', '喜用神', '喜用'], 喜神: ['favorable element'], 忌神: ['unfavorable element'],
  羊刃: ['yang blade', 'goat blade', '阳刃'], 纳音: ['nayin'], 十二长生: ['life stage'], 空亡: ['旬空'],
  六冲: ['相冲', '冲'], 六合: ['相合'], 相刑: ['三刑', '自刑', '刑'], 六害: ['相害'], 三合: ['three harmony'],
  天干五合: ['stem combination', '五合'], 大运: ['luck cycle', 'luck decade', 'decade', 'da yun'],
  本命年: ['ben ming nian', 'zodiac year'], 生肖: ['zodiac', '属相'], 真太阳时: ['solar time'],
  农历: ['阴历'], 立春: ['li chun', 'lichun'], 紫微斗数: ['zi wei', 'ziwei', '紫微'],
  奇门遁甲: ['qi men', 'qimen', '奇门'], 大六壬: ['liu ren', '六壬'], 易经: ['i ching', 'yijing', '周易'],
};
