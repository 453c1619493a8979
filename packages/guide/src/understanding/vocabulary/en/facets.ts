// "sb" stands for any other person, named or by pronoun. The first facet that matches wins.
const WHO = '(i|sb|we|they)';
const WHOSE = '(my|sb|our|their)';
const IS = '(am i|is sb|are we|are they|i am|sb is)';
const HOW_TO = `(how (do|can|should|could|would|might|does) ${WHO}|how to|help (me|sb) [to]|ways to|(want|need|like|trying) to|(tips|advice) (on|for|to)|teach me to|can ${WHO} [ever|learn to])`;
const WHEN =
  '(when (will|does|do|is|would|should|can|am|are|did|was|might)|when$|(which|what) ~ (year|years|month|months|age|season|decade|period)|how (long|soon|much longer))';
const KIND_OF = '(kind|sort|type) of';
const GOOD =
  '(good|best|better|lucky|luckiest|auspicious|favourable|favorable|right|ideal|suitable|safe|decent|nice|strongest)';

export const SMALL_TALK = {
  recall: `what (did|have|were) (we|i|you) ~ (talk*|discuss*|ask*|cover*|suggest*), (do you|you) remember, remind me what, where (were we|did we leave), (our|the) (last|previous) (chat|conversation), you (tell|told|say|said) ~ last time`,
  identity: `who are you, what are you [anyway|exactly|then]$, who am i (talking|speaking), are you (a|an|real|human|ai|chatgpt|liu|really), your name, who (made|built|created|trained) you, introduce yourself`,
  abilities: `what (can|do) you (do|help|offer), what (can|should) i ask [you]$, how (do i use|can you help), what ~ ~ questions can`,
  doubt: `(does|do|can) (this|bazi|astrology|any of this) [stuff] [really|actually|even] work$, is (this|bazi|astrology|any of this|it all) ~ (real|true|accurate|scientific|legit|reliable|nonsense|scam|superstition|made up|rubbish|bullshit), (believe|trust) [in] (you|this|astrology|bazi|any of this), barnum, cold reading, pseudoscience, how (accurate|reliable), scientific (basis|evidence), (make|making|made) (this|it|that|things|stuff) [all] up, (just|only) (guessing|a guess), why should i (believe|trust)`,
};

export const PLEASANTRIES = {
  farewell: `bye*, goodbye, good night, goodnight, ^night, see (you|ya), cya, (talk|speak|chat) (soon|later|tomorrow), that is (all|it|enough|everything|plenty) (for *|then|from me), that is all$, that will (do|be all), got to (go|run), gtg, ttyl, i am (off|done)$, off to bed, signing off, leave it there, take care$, sleep on it`,
  thanks: `thanks, thank you, cheers, ^ta, appreciate (it|that|this|you), much appreciated, (that|this) ~ (helps|helped|helpful|useful|reassuring)$, (very|super|so|really) helpful`,
  greeting: `happy new year, ^(hi|hii*|hey*|hello*|hiya|yo|howdy|greetings|sup|ni hao), good (morning|afternoon|evening), ^(morning|evening)$, how are you, how is it going, what is up$, (are you|anyone) there, nice to meet, i am back`,
  acknowledge: `^(ok|okay|k|kk|cool|nice|great|lovely|perfect|awesome|brilliant|wow|lol|lmao|haha*|hm*|oh|ah|alright|right|sure|yes|yeah|yep|true|fair|interesting|noted|understood|ouch|exactly), got it, gotcha, i see$, makes sense, fair enough, sounds (good|right|like me), spot on, so me$, will do$, i will (try|give|think|do|keep|bear), good to know, ^(lma*|lol*|omg|damn|whoa), accurate$`,
};

export const CUES = {
  dates: {
    pickHour: `${GOOD} (hour|hours|time of day), (what|which) (hour|hours|time of day), what time (should|on|that day|is best)`,
    pickDay: `${GOOD} ~ (day|days|date|dates|weekend|saturday|sunday), (pick|choose|find|select|suggest|recommend|set|need) ~ ~ (day|days|date|dates)$, (pick|choose|find|select|suggest|recommend|set|need) ~ ~ (day|days|date|dates) (for|to|in|next|this), (which|what) (day|days|date|dates|weekend), (day|days|dates) ~ ~ avoid, (wedding|moving|opening|launch|signing|travel) (date|dates), date selection, ^[any] (date|dates|days) (for|to)`,
  },
  explain: {
    birthHour: `(not know|not sure|unsure|without|unknown|wrong|missing) ~ (birth (time|hour)|(time|hour) of birth), (birth (time|hour)|(time|hour) of birth) ~ (matter*|important|wrong|off|unknown)`,
    yearStart: `(bazi|zodiac|chinese|animal|solar|the) year [actually|really] (start|begin|turn|change) (on|at|in|with), when does the ~ year ~ (start|begin|turn|change)$`,
    method: `how (do|did) you (calculate|work out|compute|pick|choose|score), how (is|are) … (calculated|worked out|computed|determined), how does (bazi|it|this|zi wei|qi men|feng shui) work, (birth|solar) (time|hour|place) … (matter|important), why … (need|use|ask) … (birth|solar), which school, do not know ${WHOSE} [exact] birth (time|hour)`,
    usefulGod: `${WHOSE} (useful|favou*|favor*|lucky|unfavo*|helpful) (god*|element*|colo*), ${WHOSE} yong shen, (what|which) element* ~ ~ (need|help*|good for|suit*|favo*|best for), (what|which) (does|do) ${WHOSE} (chart|day master) (need|want|lack)`,
    missingElement: `${WHOSE} missing element*, element* … ${WHO} (missing|lack*), (${IS}|do i|does sb) (missing|lack*) ~ (element*|wood|fire|earth|metal|water), missing (from|in) ${WHOSE} chart`,
    strength: `${WHOSE} (day master|chart) ~ (strong|weak), ${IS} [a] (strong|weak) (or|day master|chart), how strong is ${WHOSE}`,
    dayMaster: `(what|which|and|tell me) ~ ${WHOSE} (day master|daymaster|day stem|element)$, (what|which) (day master|element) (${IS}|do i)`,
    structure: `${WHOSE} [chart] structure, (what|which) structure`,
    animal: `${WHOSE} [chinese] (zodiac|animal|sign) [animal|sign]$, (what|which) ~ (animal|sign) ${IS}`,
    elements: `${WHOSE} (five elements|elements|element* balance), how much (wood|fire|earth|metal|water), ${WHOSE} (strongest|weakest|dominant) element, (i|sb) (have|has|got) (too much|a lot of|enough|much) (wood|fire|earth|metal|water)`,
    chart: `(what is|what are|show|show me|give me|list) ${WHOSE} ~ (pillars|chart|bazi|eight characters)$, what is ${WHOSE} (year|month|day|hour) pillar`,
    hasTerm: `(do i|does sb|have i|has sb) (have|got) (it|one|any|either|that|this|those|them|both) [one|of those|of them|of that|too]$, (is|are) … in (${WHOSE} (chart|pillars|bazi)|mine) [anywhere|at all|somewhere|too]$, where is (mine|it in), which [one|ones] (do i|does sb) have`,
  },
  timing: {
    worry: `(should|need|must|do) (i|we|sb) [need to|have to] (be (worried|scared|afraid|concerned|nervous)|worry|panic) [about (it|that|this)]$, anything to (worry about|fear)$`,
    ease: `${WHEN} … (ease*|easier|better|improve*|end|over|pass|lift|let up|calm*|settle*|turn*|pick up|look up|stop|last|go on|clear|thaw), (will|does|going to) ~ ~ (get (better|easier)|ease|let up|improve|pass$), end in sight, light at the end, catch a break, how much longer`,
    hardTime: `${WHEN} … (hard*|tough*|worst|difficult|careful|watch*|risk*|bad|rough*|avoid|trick*), (hard*|tough*|worst|difficult|bad|rough*|trick*) (years|months|stretch|patch*|period*), (hardest|toughest|worst) (year|month|decade)`,
    bestTime: `${WHEN}, (best|luckiest|peak|golden|strongest) (time|year|years|month|months|decade|period|window), (good|right) (time|moment) (to|for)`,
  },
  growth: {
    fate: `(am i|i am|is sb) [just] (cursed|doomed|jinxed|born unlucky), (chart|fate|destiny) [a] (bad|unlucky|good or bad|fixed|set in stone) [one]$, (bad|unlucky) (chart|fate), (change|escape|beat) ~ (fate|destiny)`,
    classics: `(classic*|old (books|texts|masters)|ancient*|sages|liu bowen) … (say|me|line|advice|this|that), (line|quote|passage|saying|verse|wisdom|anything|something) (from|in) the ~ (classics|books|texts), (a|any) (quote|proverb|saying|verse|motto|mantra)`,
    meantime: `in the meantime, meanwhile, (until|till) then, while (i|we) wait, (get|getting) through (it|this|that|the), ride (it|this) out, (how|what) … prepare, make the (most|best) of, before then`,
    lesson: `lesson*, (meant|supposed|here|need|should ${WHO}) [to] [be] learn*, teach* me$, [life] purpose (in|of) [my] life, my [life] purpose`,
    practice: `(what|which|a|one|any|daily|small|another|different) ~ (habit|habits|practice|practices|exercise|routine|ritual), (first|small|one|next) [small] step, one ~ thing … (do|try|change), (can|could|should) ${WHO} (practi*|try), something … (try|practi*|i can do), journal*, reflect on, meditat*, where (do|should) i (start|begin), question to (sit|reflect|think|ask|ponder), (ask|reflect) myself, homework`,
    cultivate: `${HOW_TO} ~ (stop|quit *ing|be more|be less|be a better|(be|get) *er|become|get better|grow|improve|overcome|cope|build|develop|learn to|let go|relax|calm|slow down|break|get over|get past|get out of|move on|set boundaries|say no|stay|worry|trust|forgive|accept|control|speak up|stand up|open up|switch off|feel|beat|stick|recover|balance|soften), ${HOW_TO} (change|fix|handle|manage|deal with|use|work with|keep|find) (it|that|this|myself|my|stress|pressure|criticism|anger|anxiety|failure|rejection|motivation), ${HOW_TO} change$, work* on (it|that|this|myself|my), (work|working|focus|focusing) on$, (should|need to|to) ~ (work|focus) on, cultivat*, self improvement, (personal|my) (growth|development), grow as, better (person|version), do (about (it|that|this)|differently), (should|need to|could|can) ~ (improve|change about|develop|grow|let go), what (would help|helps), (could|can|might) ${WHO} (work|focus) on`,
  },
  relationship: {
    idealPartner: `${KIND_OF} (partner|man|woman|guy|girl|person|people|spouse|husband|wife) … (suit*|for me|for sb|should|need|match*|marry|attract|good for), (ideal|right|best|future) (partner|match|spouse|husband|wife), soulmate, look for in a, still single, (will|can) i [ever] (find love|meet someone|get married|marry), ${WHOSE} (love life|marriage|romance)`,
    support: `${HOW_TO} [best|better] (support|help|encourage|motivate|raise|parent|guide|comfort|discipline|praise|be there for) (sb|them), (need|needs|want|wants) [most] from (me|us), do (for|to help) sb`,
    getAlong: `${HOW_TO} … (with|to|at|around|approach|handle|tell|reach|manage|persuade|convince|ask|win|understand|upsetting|annoying) (sb|them), ${HOW_TO} ~ (communicat*|get along|get on|reconnect|make up|repair|argu*|fight*|compromise), (say to|talk to|speak to|through to|closer to|bring it up with) (sb|them), keep the peace, common ground, meet ~ halfway, in the middle$, what (might|could|should|do) i (say|open with|write|text)$`,
    friction: `(clash*|argu*|fight*|fought|squabbl*|bicker*|quarrel*|row|rows|rowing|fall* out|fell out|conflict*|friction|tension) … (sb|us|them|each other), (sb|we|they) … (clash*|argu*|fight*|shouting|yelling|squabbl*|bicker*|quarrel*|rowing|fall* out|fell out|not (getting|get) (on|along)|drift*|disagree*|not (talking|speaking)), butt* heads, lock* horns, (a|an|another) (row|argument|fight|shouting match)$, (feel|living|live) ~ like (flatmates|roommates|strangers), at odds, eye to eye, on ~ nerves, (drive*|driving|wind*|rub*) (me|each other|sb) (mad|crazy|nuts|up|the wrong), sb ~ (annoy*|irritat*|critici*|ignor*|nag*|resent*|undermin*|hate*|shut*|listen* to|talk to|pick* on) me, friction, under my skin, push* my buttons, can not stand sb, sb ~ ~ (hard on|cold to|rude to|against) me`,
    match: `compatib*, (get|gets|getting) (on|along), (good|bad|great|well) (match*|suited$|couple|pair|team), (${WHOSE}|the) (relationship|friendship|dynamic|bond|chemistry), relationship (with|between), each other, one another, (work|good|well|live|fit) together, between (us|them|sb|me), sb ~ (right for me|the one|good for me|see me|think of me|love me|like me$), (we|they) ~ (click|match|suited|complement), in common, (show* up|play* out) with sb, bring* out the (best|worst), (we|they) ~ (close|closer|last), close (to|with) (sb|me), (good|bad) influence, sb ~ ~ (friend|partner|match|fit|person) for (me|sb), (we|they) ~ (work|do|be good) [well] as ~ (partners|a team|a couple|friends|flatmates|colleagues)`,
  },
  decision: {
    choice: `^[so|but|and|ok|then|now] (should|shall) ${WHO}, (or|whether) (should|to|i should), (i|we|it|go) ~ ~ or not$, (good|bad|wise|terrible) (idea|move)$, (thinking|thought) (about|of) *ing, considering, torn between, (decide|deciding|choose|choosing) (between|whether|if), help me (decide|choose), (is it|would it be) ~ (wise|worth|mistake|better to|sensible|time to|crazy), stay or, or (stay|wait|leave|go)$, what if (i|we), which (option|offer|should|would you), (two|an|job) (offer|offers), been offered, take the (job|offer|plunge|leap), pros and cons, go for it, what would you (do|choose), weighing`,
  },
  temperament: {
    asParent: `${KIND_OF} (a parent|parent|mother|father|mum|mom|dad), as a (parent|mother|father|mum|mom|dad), parenting style, (${IS}|be|make) a * (parent|mother|father|mum|mom|dad)`,
    asChild: `${KIND_OF} (child|kid|son|daughter|teen*|baby|boy|girl), as a (child|kid|son|daughter|teen*)`,
    asFriend: `${KIND_OF} friend, as a friend, (in|with) (friendships|friends)$`,
    inLove: `(like|${IS}|behave|act) ~ in (love|a relationship|relationships|romance|marriage), ${KIND_OF} (partner|lover|husband|wife|boyfriend|girlfriend) (${IS}|(would|will|do|does) (i|sb) (be|make)), as a (partner|lover|husband|wife), love (language|style), attachment style, (show|express)* (love|affection), fall* for`,
    atWork: `(like|${IS}|behave|act) (at work|in a team|in the office|to work with|in meetings), (work|working|leadership|management) style, ${KIND_OF} (boss|leader|manager|colleague|worker|employee) (${IS}|would), as a (boss|leader|manager|colleague), team player`,
    withMoney: `spender, saver, (like|good|bad|careful|${IS}) with money, (attitude to|relationship with) money, stingy, frugal`,
    stress: `under (stress|pressure), when ~ (stressed|angry|upset|tired|cornered|overwhelmed|hurt|criticised|criticized), (handle*|react*|respond*|cope*|deal*|take) [to|with] (stress|pressure|conflict|criticism|change|setbacks|failure), in a crisis, how (do|does) ${WHO} (react|cope|take it)$, things go wrong, (stresses|triggers|drains|sets) (me|sb), how (do i|does sb) (argue|fight|sulk)$`,
    outer: `com* (across|off), first impression*, (people|others|strangers|colleagues|friends|world) ~ (see|think of|perceive|view|describe|read|find|misread) (me|sb), on the (outside|surface), outer, outwardly, vibe`,
    inner: `(on the|deep) inside, deep down, inner, underneath, (real|true) (me|self|sb|nature), know (me|sb) (well|better), in private, behind (closed doors|the mask), hidden side, inside$, when ~ alone, (under|beneath|below) the surface, in sb (head|mind|heart)`,
    blindSpots: `blind spot*, blindspot*, weakness*, weak (point*|spot*), flaw*, faults, shortcoming*, (worst|bad|negative|toxic) (trait*|qualit*|side|habit*), (dark|shadow|flip) side, hold* (me|sb) back, trip* (me|sb) up, achilles, red flag*, own way`,
    strengths: `strengths, (${WHOSE}|biggest|greatest|main) strength, strong (point*|suit*), (good|best|great) at$, talent*, gifts, gifted, (best|good|positive) (trait*|qualit*|side|points), superpower*`,
    values: `(do|does) ${WHO} ~ (value|care about|want|need|fear), (motivates|drives|matters [most] to) (me|sb), ${WHOSE} values, makes (me|sb) (tick|happy)`,
    learning: `learning style, (do|does) ${WHO} (learn|study), ${KIND_OF} (learner|student), like (at|in) school, academic*, studious`,
    core: `personalit*, temperament*, character, ${WHOSE} ~ nature, disposition, traits, what ${IS} ~ like, ${KIND_OF} (person|man|woman|guy|people), who (am i|i am|is sb), (describe|read|analy*) (me|sb|my chart|my bazi), (tell me|say|says) about (me|myself|sb)$, sum (me|sb) up, understand myself, (are we|are they|sb) ~ (alike|similar|different), take* after`,
  },
  career: {
    boss: `boss, bosses, manager, managers, supervisor*, authority, superiors, office politics`,
    business: `(own|start*|run*) ~ (business|company|shop), entrepreneur*, self employ*, freelanc*, startup, founder, work* for (myself|sb), go* solo`,
    advancement: `promot*, a raise, pay rise, get ahead, move up, (into|for) management, recogni* at work`,
    wealth: `(be|get|become) (rich|wealthy), (make|earn|making|earning) ~ (money|living), (wealth|money|financial) (luck|prospects|outlook|potential), ${WHOSE} (finances|wealth|income)$`,
    careerFit: `career*, profession*, vocation, occupation, industr*, line of work, working life, (what|which|${KIND_OF}) (work|job|jobs|field|fields|role|roles|workplace|major|subject*), (job|jobs|work|role) … (suit*|fit*|right for), (suited|cut out) (to|for), (make|be) a good *, (chang*|switch*|new) job*, ${WHOSE} (job|calling), for a living, (do well|thrive|good) in, work environment, (job|jobs|work|career*) (would|might|could) (i|sb) be (good|best) at`,
  },
};
