import { exactly, holding, opening } from './cues';

/** These are tested on a whole message in which nobody is named. */
export const NEW_SUBJECT = holding(
  `(?:different|new|another|separate|unrelated|general) (?:question|topic|subject|note)|chang(?:e|ing) (?:of |the )?(?:subject|topic)|unrelated|moving on|switching gears|something (?:else|different)|start over|forget (?:that|it)|enough (?:of|about) that`,
  '换个?话题|换一个话题|换个问题|另一个问题|另外问|题外话|顺便问|说点别的|聊点别的|问个别的|问点别的|转个?话题|不说这个|不聊这个|讲第二样|先(?:说|聊)?到这|先放一?放|不说这些',
);

export const ABOUT_THE_USER = holding(
  `(?:about|and|for|to|just|only) (?:me|myself)(?= ?[,.]|$| now| then| instead)|mine|am i|do i have|will i|my own|(?:i am|im) (?:an?|so|too)
   my (?:[a-z]+ )?(?:chart|career|luck|elements?|day master|year|personality|pillars?|bazi|job|health|wealth|money|love life|future|strengths?|weakness|zodiac|life|colou?r|palace|temperament|work)`,
  '我自己|(?:觉得|感觉|发现)自己|我本人|^(?:那|咁)?我呢|说说我|看看我|回到我|我[的嘅](?!意思|话|问题)|我(?:今年|明年|这个月|这辈子|这个?人|份人|最近|八字|命|五行|适合|属|是什么|是不是|什么时候|几时|事业|财运|现在走)',
);

export const GENERAL_QUESTION = holding(
  `^(?:(?:so|and|ok|btw) (?:, )?)?(?:what (?:is|are|'s)|whats) (?:an?(?! good| better)|(?!the|that|this|it|an? |going|ahead|next|in |coming|behind|best|wrong)[a-z]+(?: [a-z]+){0,2}(?= ?\\.|$))
   difference between|who (?:is|was|wrote|invented) (?!more|the (?:more|most)|right|better)[a-z]+|define|how does (?!that|this|it)[a-z ]+ work|what does (?!that|this|it)[a-z ]+ mean(?! for)
   solar terms?|lunar (?:date|calendar|new year)|leap month|almanac|feng shui|i ching|weather|the (?:five elements|ten gods)|(?:today|tomorrow) an? [a-z]+ day|cast a|zi ?wei dou shu (?:is|and|or)|(?:western|chinese) (?:astrology|zodiac)|this app|are you|do you (?:store|believe|know|remember)`,
  '什么是|啥是|什么叫|啥叫|咩叫|咩系|(?<!^这|^那|这话)是(?:什么|啥)意思|有(?:什么|啥)区别|是谁|节气|黄历|农历几|闰月|风水|天气|易经|滴天髓|起一?个?卦|[今明]天(?:是|适合|宜)|怎么来的|(?:十神|神煞|天干|地支|八卦|主星|纳音|宫位|六亲|空亡|真太阳时)(?:都|一共)?(?:有哪些|有几|是什么|是啥|指|怎么)|哪个更?准|是几号|几点|立春|冬至|你是|科学|迷信|怎么[排学]|入门|原理',
);

export const SMALL_TALK = opening(
  "(?:(?:ok|okay|great|lovely|cool|got it|perfect)[ ,.]*)?(?:thanks|thank you|thx|ty|cheers|bye|goodbye|good (?:night|morning|evening)|goodnight|hello|hi|hey|thats all|that 's all)",
  '(?:(?:好的?|嗯+|明白了?|知道了)[,.]?)?(?:谢谢|多谢|感谢|谢啦|唔该|再见|拜拜|晚安|你好|早上好|早晨)',
);

export const CARRIES_ON = holding(
  `(?:^|[,.] )(?:and|but|so|then|also|why|how come|what if|what about|how about|anything|which|who)|that|those|it|more|else|example|instead|again|elaborate|explain|plain english|simpler|go on|each other|both|together|our
   (?:should|can|could|do) i (?:do|say|help|handle|respond|approach|start|word|phrase|put|bring|raise|explain|reply|react|apologi[sz]e|support|encourage|cope|fix)|advice|tips?|gifts?|presents?`,
  '^(?:那|咁|还有|然后|所以|可是|但是|为什么|为啥|点解|再|如果|要是)|呢\\.?$|具体|详细|细说|细讲|展开|继续|接着|例子|举个?例|怎么办|咋办|点算|怎么做|怎么[帮说劝]|建议|礼物|化解|这样|这种|这点|这个|这几|谁更|相处|白话|简单点|没听?懂',
);

/** A pronoun that belongs to a set phrase: "can we talk about work", 我们聊聊. */
export const EDITORIAL_WE_AFTER = opening(
  'talk about|look at|move on|switch|discuss|go back|start|change the',
  '来?(?:聊聊|说说|看看|换|谈谈|聊点|公司|单位|部门|这里|这边|老家)',
);

/** What stands between a person and a pronoun that must be someone else. */
export const PAIRED_BETWEEN = exactly(
  'and|or|vs|like|(?:gets? (?:on|along)|clash(?:es)?|compatible|fight|argue|compared?) (?:with|to)|(?:similar|close) to',
  '[和跟与同对比像]|(?:是不是|为什么|会不会|能不能)(?:不?喜欢|[和跟对像])',
);

/** After thanks, the talk goes on only if something more is asked. */
export const ASKS_MORE = holding(
  'what about|how about|and (?:in|next|for)|what (?:should|can) i|why|when',
  '呢|怎么|为什么|什么时候',
);

/** A question that stands on its own, however short: "Should I move?", 哪天适合理发. */
export const SELF_CONTAINED = holding(
  'i|im|my|(?:good|best|lucky|auspicious) (?:day|date)s?',
  '我|哪天|吉日|日子',
);

export const TERM_OF_THE_ART = holding(
  'hexagrams?|trigrams?|pillars?|stems?|branch(?:es)?|day masters?|ten gods?|elements|palaces?|bazi|zi ?wei|qi ?men|liu (?:yao|ren)|zodiac|calendar|yin|yang|na ?yin|solar time|officer|killings|eating god|peach blossom|tai sui|classics?|yarrow',
  '大运|流年|八字|四柱|[年月日时]柱|日主|十神|天干|地支|五行|八卦|卦|爻|紫微|奇门|六壬|纳音|神煞|用神|格局|生肖|太岁|桃花|真太阳时|空亡|[正偏][财官印]|七杀|食神|伤官|比肩|劫财|身[强弱]|阴阳|农历',
);
/** With a term of the art, these ask for knowledge and not about anyone. */
export const ASKS_TO_LEARN = holding(
  "how many|how (?:is|are|do you|do i)|why (?:is|are) there|comes? from|origins?|history|invented|teach me|learn|in general|generally|called|meaning of|meant by|what(?: is|s| are| 's) the(?! [a-z ]*(?:next|current|strongest|weakest))|what [a-z ]+ (?:is|are|means?)(?= [,.]|$)",
  '咋回事|怎么(?:回事|算|排|看|来|分|定|起|理解|判断)|如何(?:算|排|看|理解|判断|计算)|有哪些|有几|多少[个种]|指的?是?什么|意思|含义|由来|起源|发明|一般|通常|解释一下|介绍|科普|到底是(?:什么|啥)',
);

/** What a fragment can ask about the same people: a time or a side of life. */
export const TIME_OR_THEME = holding(
  `\\d+|years?|months?|weeks?|decade|next|later|future|when|long|spring|summer|autumn|winter|january|february|march|april|may|june|july|august|september|october|november|december
   career|work|job|money|wealth|love|marriage|relationships?|health|school|stud(?:y|ies)|luck|lucky|personality|temperament|strengths?|weakness(?:es)?|element|compatib[a-z]+|better|worse|change|help|sure|true`,
  '[0-9]|年|月|岁|以后|将来|时候|多久|下一步|事业|工作|财|钱|感情|婚|姻缘|健康|身体|学|运|性格|脾气|方面|优点|缺|五行|合|改善|办法|注意|好转|真的|不对|不准|唔系',
);
