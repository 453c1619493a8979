/** The standard spelling, and the ways people type it. */
// prettier-ignore
export const ENGLISH_SPELLINGS: Record<string, string> = {
  'i am': "i'm im", 'i have': "i've ive", 'i will': "i'll", 'i would': "i'd id", 'i am going to': 'imma',
  'you are': "you're youre", 'you have': "you've youve", 'we are': "we're", 'we have': "we've weve", 'we will': "we'll",
  'they are': "they're theyre", 'they would': "they'd theyd", 'they will': "they'll theyll", 'they have': "they've theyve",
  'he is': "he's hes", 'she is': "she's shes", 'he will': "he'll", 'she will': "she'll", 'he would': "he'd", 'she would': "she'd",
  'it is': "it's its", 'it will': "it'll itll", 'it would': "it'd", 'that is': "that's thats", 'there is': "there's theres",
  'what is': "what's whats wats", 'how is': "how's hows", 'when is': "when's whens", 'who is': "who's whos",
  'where is': "where's wheres", 'why is': "why's", 'what will': "what'll", 'how will': "how'll", 'let us': "let's",
  'do not': "don't dont", 'does not': "doesn't doesnt", 'did not': "didn't didnt", 'can not': "can't cant cannot",
  'will not': "won't wont", 'is not': "isn't isnt ain't aint", 'are not': "aren't arent", 'was not': "wasn't wasnt",
  'were not': "weren't werent", 'have not': "haven't havent", 'has not': "hasn't hasnt", 'had not': "hadn't hadnt",
  'would not': "wouldn't wouldnt", 'should not': "shouldn't shouldnt", 'could not': "couldn't couldnt",
  'want to': 'wanna', 'going to': 'gonna', 'got to': 'gotta', 'kind of': 'kinda', 'give me': 'gimme', 'i do not know': 'idk dunno',
  you: 'u', your: 'ur', are: 'r', please: 'pls plz', 'right now': 'rn atm', year: 'yr', years: 'yrs', next: 'nxt',
  about: 'abt bout', with: 'w', people: 'ppl', because: 'cuz coz bc', what: 'wat wut', should: 'shud shld', tomorrow: 'tmrw tmr',
  tonight: 'tonite', thanks: 'thx ty tysm thanx thankyou', tldr: 'tl;dr', versus: 'vs. vs', 'for example': 'e.g. e.g eg',
  myself: 'myslef meself', suicide: 'sucide suicde suiside sewerslide su1cide', kill: 'k1ll k!ll', die: 'd1e',
  personality: 'personailty personalty persnality', career: 'carreer carrer', relationship: 'relashionship realtionship',
};

/** Mandarin for Cantonese and regional words, as they read once simplified. */
// prettier-ignore
export const CHINESE_SPELLINGS: Record<string, string> = {
  是不是: '系咪 系唔系', 不是: '唔系', 我是: '我系', 是什么: '系咩 系乜嘢 系乜', 还是: '定系', 就是: '即系', 真是: '真系',
  是怎么样: '系点样 系点', 为什么: '点解 为啥 为何 为甚么 为什麽', 什么: '乜嘢 咩嘢 咩 乜 啥 甚么 什麽 神马',
  怎么样: '点样 咋样 怎样 如何 咋个样', 怎么: '咋 怎麽 肿么', 怎么办: '点算好 点算 咋整', 怎么改: '点改', 怎么才: '点先',
  怎么跟: '点同', 什么时候: '几时 何时 啥时候', 哪个: '边个', 哪样: '边样', 哪天: '边日 边一日 哪一天', 哪年: '边年 边一年 哪一年',
  哪些: '边啲', 哪里: '边度 哪儿', 谢谢: '唔该晒 多谢', 不要: '唔好再', 不: '唔', 没: '冇', 有没有: '有冇 有木有',
  他们: '佢哋 佢地 她们 他俩 她俩 他们俩 她们俩', 我们: '我哋 咱们', 我俩: '咱俩', 我: '俺', 你: '您 妳', 的: '嘅', 在: '喺', 点: '啲', 来: '嚟', 了: '咗', 那: '咁 嗰',
  现在: '而家 依家', 总是: '成日', 看: '睇', 喜欢: '钟意', 我这个人: '我份人', 今天: '今日', 明天: '听日', 去年: '旧年',
  这个: '呢个', 最近: '呢排', 吵架: '嗌交 闹交', 生气: '嬲', 他们俩: '佢两个', 恋爱: '拍拖', 换工作: '转工', 上班: '返工', 找: '揾 搵', 睡: '瞓', 想: '谂', 着: '著',
};
