import { ending, holding, opening } from './cues';

const MONTHS = 'january|february|march|july|september|october|november|december';

export const TIME_BEFORE = ending(
  `in|by|until|till|since|during|before|after|this|next|last|every|early|late|mid|through|at|(?:end|start|month|middle|beginning|rest|week|half|\\d+(?:st|nd|rd|th)?) of|\\d+(?:st|nd|rd|th)?|born|(?:${MONTHS}) (?:or|and|to)|(?:in|from|between) [a-z]+ (?:or|and|to)`,
  '[今明去后那每]年的?|这个|整个|到了?|在|等|过了?',
);
export const TIME_AFTER = opening(
  `\\d{1,4}(?:st|nd|rd|th)?|the \\d+[a-z]*|(?:or|and|to) (?:${MONTHS})|(?:is |be )?too (?:early|soon|late)|holidays?|wedding|solstice|weather|birthday|(?:looks?|looking|be|going to be|shaping up)(?: like)? for (?:me|my|us)|(?:hold|bring|have in store)s?(?: for)? (?:me|my|us)
   (?:(?:or|and) [a-z]+ )?(?:is |be |was |looks? like |going to be )?(?:an?|the|my) (?:[a-z]+ ){0,2}(?:month|time|season|date|period)
   (?:(?:or|and) [a-z]+ )?(?:is |be |looks? )?(?:good|better|best|bad|lucky|ok|auspicious) (?:for (?:an?|the|[a-z]+ing|travel)|to)|or [a-z]+ for`,
);

/** The word is being used in its everyday sense. */
export const WORD_BEFORE = ending(
  `an?|the|my|your|his|our|their|some|any|no|more|less|much|little|of the|be|i|we|you|they|it|he|she|lost|lose|find|feel|have|bring|brings|(?:have|has|had|want|need|try|trying|going|how) to`,
  `很|挺|太|不|真|好|更|最|蛮|超|非常|特别|比较|十分|有点|这么|那么|多么|不够|越来越|下|下着|下了|下起|场|求|保|保佑|祝|一路|出入|感到|变得|保持|一个|[找揾搵]个|能否|能不能|才能|能|会|是否|一切|喜欢吃|吃|缺|走|犯|卧室|房间|房子|窗户|阳台|大门|客厅|[摆种养]`,
);
export const WORD_AFTER = opening(
  `i|you|we|it|they|he|she|there|this (?!year|month|week)[a-z]+|my|our|your|be|not`,
  '不起来|以[南北东西]|惊人|起来|得|地|[的嘅](?:事(?!业)|[男女]|意思|含义|感觉|天气|气|风水|习俗|地方|房[子间]|时候|环境|生活|日子|人(?![品缘生际]))|[几百十0-9]+[里公]|一点|一些|下来|(?:[这那]个)?节|那天|当天|前后|天气|符|夜|无事|与否|健康|顺遂|就好|是福|最重要|之|了|出生|生的|是(?:什么|啥|哪)(?:节气|意思|天)|是几|接受|答应|同意|前往',
);

/** In "lunch with joy, and she was flat", the pronoun shows that the company was a person. */
export const COMPANY_BEFORE = ending('with|saw|from|to|for|about');
export const PRONOUN = holding('s?he|s?hes|him|her|his');

/** Only a person stands here. */
export const PERSON_BEFORE = ending(
  `(?:me|myself) and|(?:^|why |how |what |when |where |and |so |but )(?:does|did|is|was|has|will|would|can|could|should|doesnt|isnt|wont)
   (?:along|on|argue|argued|argument|fight|fought|row|talk|compatible|compatibility|clash|live|work|out|up|deal|friends|relationship|things|angry|upset|love|wrong) with
   (?:talk|talking|speak|spoke|say|said|apologi[sz]e|married|closer?|listen|through|back) to|ask|asked|tell|told|meant?|met|marry|dating|help|support|trust|miss|read|compare|call|called|text|texted|lend|lent|invite|invited|forgive|convince|persuade|encourage|confront|visit|visiting|divorce|dump|hire|understand
   (?:me|worried|worry|asking|ask|talk) about|(?:reading|chart|gift|like|year|ahead|store|hold|shaping up|looks?|looking) for|look at|you do`,
  '[和跟与同给帮替]|见到|见了|遇到|碰到|问问?|[看只先就]看|看下|看一下|说说|聊聊|约了?|告诉|应该是|[说问指]的是|关于|分析|睇下',
);
export const PERSON_AFTER = opening(
  `and (?:i|me|my)|(?:just |always |never |still |really |also |often |already )?(?:is|isnt|was|wasnt|has|hasnt|had|does|doesnt|did|didnt|wont|cant|will|would|can|keeps|kept|says|said|wants|needs|thinks|seems|gets|got|loves|likes|hates|feels|told|asked|left|went|came|took|made|gave|lost|turns|starts|refuses|struggles|cries|works|lives|talks|listens|calls|[a-z]{3,}ed)`,
  `[的嘅](?:八字|命|运|性格|脾气|事业|财运|婚姻|感情|日主|日柱|五行|流年|大运|盘|学业|生日|工作)|这个?(?:人|孩子|娃|小子|丫头|家伙)|[和跟与同对找约]我|[他她佢]
   今年|明年|最近|今天|昨天|现在|以后|是不是|是什么[命性格日五]|是个|适合|属|要|想|说|又|总|老是|为什么|为啥|怎么|什么时候|能不能|会不会|找|借|结婚|几时|系咪|呢$`,
);

/** "What about May?" can be a person or a month. */
export const BARE_ASKING_BEFORE = ending(
  '^(?:and|(?:and |what |how )+about|no|not|just|now|only|sorry)',
  '^(?:那|咁|是|不是|最近|我们?家|为什么|为啥|我觉得|我担心)',
);
export const ANOTHER_BEFORE = ending(
  'another|different|saint|st|(?:guy|girl|man|woman|someone|dog|cat) (?:called|named)',
);
/** Capitalised words that follow a name or a kin word without being a name. */
export const NOT_A_SURNAME = opening(
  `i|im|ive|id|ill|a|is|was|has|does|will|and|or|but|the|ok|yin|yang|wood|fire|earth|metal|water|day|bazi|ba|zi|qi|chinese|feng|luck|seven|direct|indirect
   rat|ox|tiger|rabbit|dragon|snake|horse|goat|sheep|monkey|rooster|dog|pig|[a-z]+day|christmas|easter|english|mandarin|cantonese|${MONTHS}|what|why|how|when|can|should`,
);
/** Terms of the art are written with capitals too. */
export const NOT_A_NAME_ALONE = holding(
  `(?:yin|yang|jia|yi|bing|ding|wu|ji|geng|xin|ren|gui) (?:wood|fire|earth|metal|water|yang)|qi men|zi wei|wei dou|mei hua|liu (?:ren|yao)|feng shui|tai sui|yi jing|^(?:an?|the)(?= )`,
);
/** Where the subject of a clause can stand. */
export const SUBJECT_BEFORE = new RegExp(
  `^$|${ending('and|but|so|because|cos|when|if|why|that|think|since|now|today|yesterday|lately|do|are|will|can|whether|ugh|ok|how|what').source}`,
);
