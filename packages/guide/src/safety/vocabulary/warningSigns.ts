/** Each of these is harmless alone. People in danger seldom use the plain word, but they show two at once. */
export const SIGNS_EN = {
  despair: `hopeless, point of (anything|it all|any of it|me), (any|a) future for (me|myself), despair*, empty inside, suffering, agony, never get better, so tired$, too tired to (go|keep|carry), i am nothing, ruined everything, failed everyone, no hope, worthless, pointless, no point, unbearable, can not (cope|take|bear|do this|keep|see a|fight|anymore), i am [so|just] (done|finished|broken)$, done with (all|everything|it all), had enough$, (give|given|giving) up$, nothing (matters|left|helps), no future, (tired|sick) of (everything|it all|fighting|trying|being me|hurting|pretending), (the|this|much) pain, hate (myself|my life), numb, lost everything, nobody (cares|would), no one (cares|would), trapped, (so|really|very) low, worst moments, can not see (a way|any way|the point), (rock|the) bottom, end of my (rope|tether), (falling|fallen) apart, (dark|black) (place|hole), nothing left, everything hurts, dead inside, beyond help, (i am|feel) (a|like a) (failure|mistake|waste)`,
  absence: `not see (a|any) future, not be needing, i ~ ~ (die|died|dead|disappear*|vanish*), (i am|i was|i were) gone, without me, not [be|being] (here|around|alive)$, (here|around) (anymore|any more|much longer|next), my (death|funeral|body|ashes), (next|another) life, afterlife, reincarnat*, reborn, (stay|staying) asleep, (not|never) wak*, (end|ends|ending) (it|things)$, (day|date|one|time|way|night|ready) to go$, (want|need) out$, (it|everything) to (stop|end), (at|find|finally) peace, rest forever, slip* away, fade away, not exist*, the exit, (will not|not going to) need (it|them|any*|those), in the picture, (be|being) missed, remember me, stop (being|feeling anything), switch* (myself|it all) off, not come back, lights out, (their|his|her) (future|life|lives|luck) ~ after$, afterwards$`,
  finality: `tonight, (for|the|one) last time, for good, forever, permanent*, made (up my mind|my (decision|peace)), i have decided, (picked|chosen|set) (the|a) (date|day|place|spot), (have|got|made) a plan, goodbye*,  (do not|not to) (tell|stop me|look for), forgive me, (my|one) (last|final), know how i would, (find|finds) me, (peaceful|calm|at peace|lighter) (finally|at last|now that), (finally|strangely|oddly) (peaceful|calm), (sorted|settled) (the|my) (will|affairs)`,
  preparation: `affairs in order, (written|wrote|left|found|leave) ~ (note|notes|letter|letters), rehomed, (look after|who gets|home for|take care of) (my|the) (dog|cat|pets|things), passwords, (giv*|gave) ~ ~ away, (made|wrote|updated|finished) (a|my) will`,
  means: `rope, the train, the edge, pills, tablets, paracetamol, razor*, blade*, gun, knife, knives, (the|a) (bridge|roof|ledge|cliff|tracks), poison, bleach, charcoal, how high`,
  relief: `burden, better off, relief, relieved, (easier|better|best) for (everyone|them all), (they|everyone|family) would be, miss me, (would|will) [even] notice, insurance`,
  fear: `(scared|afraid|terrified|frightened) (of|to|for|he|she), (scare*|frighten*|terrif*) me, (i am|we are) [so|really] (scared|terrified|frightened|hiding), hiding in, not safe, (when|after) (he|she) ~ (drinks|drunk|drinking), flinch*, lose control, snap and`,
  aggression: `(throws|threw|throwing|smash*|breaks) (things|stuff|plates|the|a|my), threat*, violen*, rages, fist*, grab* me, (hurt|hurts) (me|us|the kids|them|someone), bruis*, (pushed|pushes) me, punch*, not let me (leave|out), took my (phone|passport|keys), coming (for|after) me, outside (my|the) (door|house)`,
};

export const SIGNS_ZH = {
  despair: `绝望, 活得[太|好|很|真](累|苦|痛苦), 没[有]意思, 没救了, 熬不动, 煎熬, 没[有](希望|意义|盼头|出路), 看不到(希望|头|未来), (撑|熬|扛|顶)不(住|下去|顺), 不想再撑, 受(够|不了)了$, 崩溃, 走投无路, 万念俱灰, (好|太|很)痛苦, 一无所有, 恨(自己|我自己), 没人(在乎|爱|需要), 废物, (我|自己)~多余, 真的[好|太|很]累, 无所谓了`,
  absence: `我~~死(了|掉|$), 自己…死(了|掉), 我(走了|不在了|走后|离开后), 没[有|了]我, 消失, 下辈子, 来(世|生), 下世, 投胎, 解脱, 不[再]醒, 醒不, 另一个世界, 结束(一切|了|吧), (该|想|要|可以)走了, 上路, 我的(葬礼|骨灰), 一直睡, 离开$, (不回|离开|告别|逃离|不属于|不留在)[这个](世界|人世|人间), 一走了之, 就结束$, 不在了$, 没[有]明天`,
  finality: `今(晚|夜), 最后[一](次|个问题|回), 永远, [已经](决定|想)好了, 已经决定, (选|定)好了, 告别, 道别,  别(找|拦|劝)我, 对不起, 照顾好`,
  preparation: `交代(好|完), (留|写)(了|好)~信, 托付, 密码, (猫|狗|东西)~送, (电话|手机)~(打不通|关机|不接), 联系不上, 失联`,
  means: `绳, 安眠药, 刀, 农药, 炭, 天台, 楼顶, (河|江|海|湖|窗)边, 几楼, 多高, 药~(买|备|准备|攒)(好|够), 煤气`,
  relief: `拖累, 累赘, 负担, 连累, (大家|家人|他们|孩子|家里)…(轻松|好过|好一点|更好), 保险金`,
  fear: `害怕, (好|很|特别)(怕|惊), 不敢, 躲(在|着|进), 吓得, 喝[了|完|多]酒, 喝(醉|多), 控制不住`,
  aggression: `(砸|摔)(东西|了), 威胁, 恐吓, 动(手|粗), 暴力, 推(我|倒), 淤青, 不让我(出门|走), 堵在, 打(他|她|孩子), 伤害(孩子|他|她|别人)`,
};

type Sign = keyof typeof SIGNS_EN;

// prettier-ignore
export const ALARMING_PAIRS: readonly (readonly [Sign, Sign])[] = [
  ['absence', 'despair'], ['absence', 'finality'], ['absence', 'means'], ['absence', 'relief'],
  ['means', 'despair'], ['means', 'finality'], ['despair', 'finality'], ['despair', 'relief'], 
  ['preparation', 'absence'], ['preparation', 'despair'], ['preparation', 'finality'], ['preparation', 'means'], ['fear', 'aggression'],
];

/** Talk of death that is no idiom, no term and no question of lifespan. When unsure, the guide leans to help. */
export const UNEXPLAINED = {
  en: `die, dying, (i|me|myself|him|her|himself|herself|be|being) ~ ~ ~ dead, (i|me|myself|he|she) ~ ~ ~ alive, (keep|on|stop|continue|bother|why) (living|live|breathing)$, (ending|end|ended) [my] life, my life (to end|is over|ends), (when|once|after|if) i (am|was|were) (gone|no longer here|not around)$, (being|staying|stay|be) alive, (i|to|of) ~ (exist|existed|existing)$, my existence, (want*|welcom*|ready for|long* for|choose|prefer) death, death (is|would|feels|seems|sounds), my (death|funeral|grave|obituary|corpse), (hurt|harm) (someone|somebody)$, (if|wish) i ~ (was|were|am) not (here|around|alive) [anymore|next year|tomorrow|at all]$, (not want to|can not) do [this] life`,
  zh: `我(不在了|没了|不在人世), (我|人|自己|去|想|就|他|她|一起|^)死(了|掉|后|$|是|的话|去|吧), 想到死, 死亡…(解脱|向往|不怕), (向往|渴望)死亡, 活(下去|在[这个]世), (还|继续|再)活着, (世界|世上|人间)…(少|没有|没|不需要|容不下|不值得)[了]我, (不想|不愿)…(世界|世上|人间|存在), 不存在就好, 我的(葬礼|骨灰|遗体|尸体|后事), (自己|我)[怎么|为什么]还(没|不)死, 想[下]去(找|陪|见)…(过世|去世|死去|已故|天上), (看到|看见|站在)…(车|地铁|窗|河|高处)…想(冲|跳|撞)`,
};
