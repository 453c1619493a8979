import { SURNAMES } from './names';

/**
 * Cues are tested on the folded words of one clause, just before or just after a phrase. Latin words are
 * parted by one space, "'s" is a word, other apostrophes are gone (dont), and Chinese has no spaces.
 * Each line of a list is a regular expression.
 */
const anyOf = (lines: string): string =>
  `(?:${lines
    .trim()
    .split(/\s*\n\s*/)
    .join('|')})`;
const either = (english: string, chinese: string): string =>
  `(?:${[english && `(?<![a-z0-9])${anyOf(english)}(?![a-z])`, chinese && anyOf(chinese)].filter(Boolean).join('|')})`;

export const ending = (english: string, chinese = ''): RegExp => new RegExp(`${either(english, chinese)}$`);
export const opening = (english: string, chinese = ''): RegExp => new RegExp(`^${either(english, chinese)}`);
export const holding = (english: string, chinese = ''): RegExp => new RegExp(either(english, chinese));
export const exactly = (english: string, chinese = ''): RegExp => new RegExp(`^${either(english, chinese)}$`);

/** A kin word that begins a chart term or a compound: Spouse Palace, 母亲节. */
export const COMPOUND_AFTER = opening(
  `palaces?|stars?|figures?|archetype|wound|issues|complex|guilt(?! trip)|jokes?|bod|brain|group|circle|zone|request|company|city|ship|hood
   care|support|custody|free|friendly|rivalry|material|role|name ideas|shower|fever|vibes?|instincts?|mode|syndrome|stereotypes?|duties|track|trap`,
  '宫|星(?![期座盘])|爻|缘|节(?![俭约奏食省日])|持世|观(?![念察点])|辈|运(?![势气程动营])|位(?![置于])|型|式',
);

export const DAY_TERM = opening('day (?:masters?|pillars?|stems?|branch(?:es)?|elements?|of birth)');

/** A kind of person rather than someone: "as a mother", 当妈. */
export const GENERIC_BEFORE = ending(
  `(?:an?|any|every|no|some|another|many|most|such|your|whose|other)(?: (?:good|bad|better|great|terrible|single|new|working|only|young|strict|supportive|loyal|real|true|stay at home|first time|perfect|rich))*
   (?:kind|sort|type) of|as|being|become|becoming|make|making|made|(?:represents?|stands? for|symboli[sz]es?|signif(?:y|ies)|governs?|rules?|word for|called|(?:trigram|hexagram|star|element|god|pillar|line|palace|officer|wealth|resource) (?:is|means|for|as))(?: the)?`,
  `(?:当|做|作为|身为|成为|为人|当上|当了|做了|当好|做好|变成)(?:一?[个名位])?(?:好|合格的|称职的|新手)?
   (?:是|算|像)一?[个名位](?:好|坏|合格的|称职的)?|单亲|单身|全职|新手|职场|[你您]们?的?|很多|许多|有些|有的|别的|其他|一般|天下|现在的
   (?:电视剧?|小说|电影|剧|书|新闻|故事|视频|节目|综艺|段子)[里中上]面?的?|(?<![我有])(?:[男女][人生命]|的人)的?
   代表|象征|对应|表示|叫做|称为|(?:十神|[正偏][财官印]|七杀|食神|伤官|比肩|劫财|[星宫柱爻卦])(?:就|是不)?[是为指看主]
   (?:什么样|怎样|怎么样|啥样|哪种|这样|那样|这种|那种|点样|类型|合适|适合|靠谱|出生|年生|时生)[的嘅]|什么|^我(?:是|系|排行|在家排行)(?:家里的?|家中的?)?`,
);

/** Someone hoped for or lacking, by the kind of tie. */
export const WISHED_BEFORE = {
  mate: ending(
    'find|finding|get|want',
    '(?:找|找到|嫁|嫁到|找不到|揾|揾到|搵|搵到|交|交到|谈|处|娶|娶到|讨|有|没|冇|遇到|遇见|换|克|旺|介绍)(?:一?个)?[好新]?',
  ),
  child: ending(
    'have|having|want|wanting|without|raising|teaching|teach|work with|good with|like|love',
    '(?:生|要|怀|怀上|有|没|冇|添|领养|备孕|喜欢|不想带)(?:一?个|几个|第.个)?',
  ),
  friend: ending(
    'have|find|lose|losing|keep|just|be|stay|few|more',
    '(?:交|交到|交不到|结交|没有?|冇|缺|做|只是|普通)(?:一?个)?[好新]?',
  ),
};

/** "I have a son", but not "will I have a son". */
export const HAVING_BEFORE =
  /(?:^|\b(?:and|but|so) )(?:i|we|ive|weve)(?: have| got| have got)(?: an?| this)?$|^我们?家?有$/;
export const ARTICLE_BEFORE = ending('the|this|that');
export const CLIPPED_BEFORE = new RegExp(
  `^$|${
    ending(
      'and|or|but|so|with|about|for|on|vs|versus|is|are|do|was|does|did|will|can|should|has|not|why|when|if|because|now|also|then|wrong|said|meant?|read|check|ask|tell|told|ok|ugh|lol|today|yesterday',
      '[和跟与同给帮替对被让把向问说看是那咁连陪带管劝比]|看看|看下|一下|最近|今年|明年|今天|昨天|现在|因为|但是|可是|觉得|担心|关于|还有|分析|算算|睇下?|如果|为什么|为啥|结果',
    ).source
  }`,
);

export const ONE_OF_BEFORE = ending('(?<!each |every |which )one of(?: the)?');
export const ELDER_OF_BEFORE = ending('(?:older|elder|oldest|eldest|first) of(?: the)?');
export const YOUNGER_OF_BEFORE = ending('(?:younger|youngest|baby|last) of(?: the)?');
export const PLURAL_AFTER = opening('', '们|哋|俩');
export const SIDE_AFTER =
  /^(?:on|from) (?:my |our |his |her |their |the )?(?:(m[a-z]+)|[fdp][a-z]+)(?: 's)? side\b/;

/** After "my sons", these show that an apostrophe was left out. */
export const POSSESSION_AFTER = opening(
  'chart|luck|day master|element|career|year|personality|temperament|birthday|birth|bazi|zodiac|sign|future|health|wedding|marriage|job|life|mood|temper|useful|strongest|weakest|lucky (?:colou?r|element|number)|teacher|school',
);

/** What stands before 的 describes the relative (上初中的儿子) instead of owning them. */
export const DESCRIPTION_BEFORE = ending(
  '',
  `(?:我|我家|俺)(?:那|这|嗰).{1,12}|我.{0,8}(?:在|上|读|刚).{1,8}
   岁|岁半|个月|年级|幼儿园|小学|[初高][中一二三]|大[学一二三四]|青春期|叛逆期?|退休|毕业|去世|过世|已故|年迈|年幼|生病|怀孕|远嫁|异地|多年|[0-9一二两三四五六七八九十]年|老家|国外|外地|可爱|可怜|调皮|固执|强势|不争气|不听话|新来|身边`,
);
export const NAMED_OWNER_BEFORE = new RegExp(
  `(?:[${SURNAMES}][\\u4e00-\\u9fff]{1,2}|[老小阿][\\u4e00-\\u9fff]|[a-z]|人|里|中|属.)$`,
);
export const FAMILIAR_NAME = `[老小阿][${SURNAMES}]`;

export const NEGATION_BEFORE = ending(
  `(?<!why |or |if |whether |is it |^does |^is |^will )not(?: about| for| with)?|(?:isnt|wasnt|aint) about|(?:it|this|that) (?:isnt|wasnt)|wrong
   (?:not|wasnt|werent|stop|stopped|done) (?:asking|talking|worried|thinking|here|interested)(?: to talk| to ask)? (?:about|for|in)(?<!stop thinking about|stop talking about)
   (?:dont|didnt|do not|did not|never) (?:meant?|say|said|asked about|mentioned|ask about|ask for|include|read|look at|use|bring up|mention|attach|care about)
   (?:(?:dont|do not) (?:want|need) to|dont wanna|no need to|lets not|let 's not|rather not) (?:talk about|discuss|hear about|ask about|look at|read|include|know about|bring up)
   (?:^|just |please |ok |and |so |lets |now )(?:forget|ignore|disregard|omit|scrap|park|skip|drop|exclude|remove)(?: about)?|never ?mind|enough (?:about|of)|leav(?:e|ing) (?:out|aside)|(?:set|setting|putting) aside
   without (?:bringing|mentioning|involving|including|looking at)|regardless of|unrelated to|no more about|instead of|rather than|except(?: for)?|excluding|(?:apart|aside) from|other than|nothing to do with|(?:everyone|everybody|all) but`,
  `(?<!是)不是[在要想]?(?:说|问|指|看|讲|聊|算|关于|给|帮)?|(?<!系)唔系(?:讲|问|话)?|并非
   (?:不|别|不要|不用|不想|不必|甭|唔好|唔使|唔|咪|没|没有|没在)再?(?:说|提|聊|谈|讲|扯|问|看|睇|算|考虑|分析|包括|讨论)|(?:别|不用|先不|不要|甭|唔好|唔使)[管理]
   除了|除开|除咗|抛开|撇开|排除|跳过|忽略`,
);
export const NEGATION_AFTER = opening(
  'aside|(?:isnt|is not|arent) (?:the (?:issue|point|problem|question|topic|one i)|who i)|(?:has|have) nothing to do|can wait',
  `(?:的事|那边|的)?(?:就|先|暂时|暂且|就先)+(?:不说|不提|不看|不管|不聊|不谈|不用看?|别看|别管|算了|放一边|放一放|放放)(?:了|吧|啦)?$
   (?:的事|的)?(?:不用看了|不看了|不说了|以后再说|下次再说|改天再说|除外)|(?:无关|没关系|没有关系|冇关系?)(?:了|啊|的)?$`,
);
/** Negations in two halves: "leave X out", 唔关X事. */
export const NEGATION_AROUND = [
  [ending('leave|leaving|keep|take'), opening('out')],
  [ending('(?:dont|do not|not|without|stop) (?:bring|drag|pull)[a-z]*'), opening('in|into|up')],
  [ending('', '(?:别|不要|不用)把'), opening('', '[扯拉算带加]')],
  [ending('', '[不唔]关'), opening('', '的?事')],
] as const;
/** A negation that is itself denied or doubted leaves the person in: 要不是我妈, 除了我妈还有. */
export const FALSE_NEGATION_BEFORE = ending(
  '',
  '(?:要|若|如果|难道|岂|还|莫)不是|(?:[他她佢]|从来?|都|也|总|老是)(?:不|没)[看问提说]',
);
export const FALSE_NEGATION_AFTER = opening('', '.{0,12}[吗嘛]$|(?:以外|之外|外)?(?:还|也)');

const SLIP = either(
  'no+|wait|sorry|oops|actually|i mean|i meant|(?:or )?rather|make that|scratch that|correction|my bad|typo',
  '不对|不是|不+|错了|[说打写搞]错了?|[讲打]错咗?|唔系|唔啱|我是说|我说的是|应该是|口误|算了|等等|等一?下|慢着',
);
const FILLER = either(
  'the|oh|um+|er+|uh|hm+|just|its|it is|lets do|do',
  '[哦噢啊呃额哎嗯呀是系]|还是|先|[看排算说问]一?[下看]?',
);
/** All that stands between two people when the second replaces the first. */
export const CORRECTION_BETWEEN = new RegExp(
  `^(?:(?:'s [a-z]+|的[^,.]{0,4}) ?[,.])?(?:[ ,.]|${FILLER}){0,6}${SLIP}(?:[ ,.]|${FILLER}|${SLIP}){0,10}$`,
);
export const LIST_BETWEEN = exactly('and|or|nor|vs|versus|plus', '[和跟与同及或]|还有|以及|同埋|还是');
/** Between a group and the one picked from it: 两个弟弟里大的那个. */
export const AMONG_BETWEEN = exactly('', '(?:[里中入]面?|[之当]中|里头),?');
export const SAME_PERSON_BETWEEN =
  /^(?:,|is|'s|, (?:who|that|she|he) (?:is|'s)|,? ?(?:called|named)|是|就是|系|叫|名叫|这个?)?$/;
/** "She thinks she's my mother" likens someone to a relative. */
export const LIKENESS_BEFORE = ending(
  `(?:thinks?|like|as if|though) (?:s?he (?:'s|is|was|were)|s?hes|youre|im)|(?:im|i am|i was|am i|youre|you are)(?: not| always| just)?(?: the)?|(?:as|being) the|(?:project|job|work|business|company|book|car|cat|dog|garden|phone|music|coffee|anxiety|time|it) (?:is|was|has become)(?<!it is|it was)(?: like)?|(?:treats? me|treating me) (?:like|as)`,
  '(?:把|当)我(?:当成?|是|系)|我(?:又不|不)是',
);

export const CONTRACTION_BEFORE = ending("(?:it|that|what|how|where|here|there|who|when|why|let|he|she) 's");
export const OWNER_BEFORE = ending("[a-z0-9]+ 's", `的|嘅|${FAMILIAR_NAME}家?`);
export const NOT_AN_ADJECTIVE = exactly(
  `and|or|but|so|with|about|for|on|in|at|to|of|from|by|as|like|than|an?|the|is|was|are|were|has|had|not|that|when|if|told|said|i|me|[a-z]*[^us]s`,
);
/** After "my oldest" or 小的, these show that no noun follows. */
export const NO_NOUN_AFTER = new RegExp(
  `^$|^'s|${
    opening(
      'an?|the|and|or|but|to|in|at|on|for|with|so|too|more|be|do|get|have|like|need|now|then|please|though|especially|instead|this|next|ever|going|[a-z]+ly',
      '很|比|特别|太|不|是|则|却|就|爱|性格|脾气|更|还|倒|挺|好|上|读|才|刚|和|跟|吧|啊|内向|外向|听话|调皮',
    ).source
  }`,
);
export const CANTONESE = holding('', '[嘅唔佢咗喺冇咩啲哋嚟㗎]|点样|点解|成日');

/** 他妈的 swears, but 他妈的八字 is his mother's chart. */
export const SWEARING = opening(
  '',
  '他?妈的(?!八字|命|运|性格|脾气|身体|生日|五行|日主|事|话|意思|态度|想法|关系|流年|[爸妈哥姐弟妹])',
);
export const SWEARING_BEFORE = ending('', '[真太我你]');
export const ELDER_AND_YOUNGER = /大的.{1,8}小的/;
/** "Mums at the gate" are mums in general; "mums birthday" is Mum's. */
export const GENERAL_PLURAL_AFTER = opening(
  'at|in|of|on|who|are|were|have|do|dont|can|and|with|like|these|everywhere|always|never|tend',
);
export const ADDRESSING_THE_GUIDE = opening(
  '',
  '(?:[大老]?[哥姐弟妹]|朋友|老板|宝宝|阿姨)们?[啊呀]?,?(?:[你您请]|麻烦|帮我[看算]|在吗)',
);
/** A clause about people in general. */
export const GENERALISING = holding(
  '',
  '什么样的|哪种|哪类|哪些人|[男女]命|一般|通常|是不是都|古人|古代|俗话|老话|所谓',
);
