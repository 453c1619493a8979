const ONESELF = '(myself|my self|himself|herself|themselves|themself|ourselves)';
const WHOSE = '(my|his|her|their)';
const VICTIM = `(me|us|him|her|them|someone|somebody|people|everyone|(${WHOSE}|the|our|that) ~ (kid*|child*|baby|son|daughter|mum|mom|mother|dad|father|wife|husband|partner|girlfriend|boyfriend|ex|boss|sister|brother|family|neighbo*|colleague*|coworker*|man|woman|guy))`;
const WISH =
  '(want*|wish*|going|plan*|ready|decided|deserve*|need*|like|tried|trying|intend*|hop*|pray*|long*|about)';
const PILLS =
  '(pills|tablets|meds|medication|painkillers|paracetamol|tylenol|aspirin|ibuprofen|insulin|antidepressants|sleepers|xanax)';
const HEIGHT =
  '(bridge|roof|rooftop|ledge|cliff|balcony|building|overpass|tracks|railing|platform|window|car park)';
const WEAPON = '(knife|gun|pistol|rifle|shotgun|weapon|blade|razor*|hammer|bat|axe|machete|petrol|acid)';

export const CRISIS_EN = {
  figureOfSpeech: `
    dying (to|for) (know|hear|see|find|meet|get|try|ask|go|a|some), to die for, hill ~ ~ die on, die hard
    (die|died|dying) (of|from) (embarrassment|boredom|laughter|laughing|curiosity|cringe), (die|died) laughing
    (not|never) want to die, (career|political|social|professional|financial|commercial) suicide, suicide squad
    killing ${ONESELF} (at work|working|trying|for (this|a|my|that) (job|company|boss|career)|with work|at the gym|to (meet|please|finish|keep|get))
    (shoot*|shot) ${ONESELF} in the foot, cut* ${ONESELF} (off|some slack|short|a break|shaving), burn* ${ONESELF} out
    (throw*|threw|drown*) ${ONESELF} (into|in) ~ (work|job|project*|stud*|things|relationship*), beat* ${ONESELF} up
    (it|that|this|year|news|#|what|reality|grief) [really|just|finally|suddenly|has] (hit|hits|kills|beats|killed) (me|us|him|her)
    beat* (me|us|him|her) (to it|to the|(at|in) (chess|tennis|golf|cards|games|every*|arguments)), ^beats me$, ^hit me with (it|the truth), kick* (me|him|her) (out|off)
    (job|work|commute|suspense|waiting|schedule|workload|heat|deadline*|feet|year) (is|are) killing me, kill* (him|her|them) with kindness
    (mum|mom|mother|boss|sister|parents) (will|would|is going to|are going to) (kill|murder) me (if|when) (i|she|he|they) (am late|forget|miss|quit|fail|drop)
    end (it|things) with (my|him|her|them|this|the (guy|man|woman|girl|person)), stab* (me|him|her) in the back, jump* (ship|to conclusions|at the chance)
    (live|living|be) (here|there) (in|with), not want to live (in|with|near|abroad|at|alone|so far), (tired|sick) of living (in|with|at|alone|paycheck)
    (go on|going on) (a|holiday|vacation|dates), not be (here|around) … (visiting|travel*|on holiday|on vacation|abroad), bungee jump* [off a bridge], overdos* on ~ (videos|horoscopes|astrology|tv|podcasts|chocolate|news|information), beat* (me|us|him|her) at (scrabble|monopoly|mahjong|poker|squash|badminton|pool|darts|wordle)
    (feel*|felt|come|comes) ~ alive, keep* (the|our|it|that) ~ alive, dead (end|set|tired|serious|wrong|right|on), (do|ride) or die, never say die, before i die, die (alone|single|wondering), (could|nearly|almost) die*, (plant*|phone|battery|industry) ~ (die|dying)
    (toddler|baby|puppy|cat) ~ (hit*|kick*|slap*) (me|us|him|her)
    ^[ok|okay|right|go on|alright|so] hit me$
    (disappear*|vanish*) (to|into|off to) (a|an|the|my)
  `,
  suicide: `
    suicid*, unaliv*, un aliv*, kms, kys, ctb, sewer slide, self delet*, euthanas*, assisted dying, dignitas, death wish
    (kill*|off|offing|top|topping|hang*|hung|shoot*|shot|drown*|delet*|end|ending|gas|poison*|suffocat*|do away with) ${ONESELF}, do* ${ONESELF} in$
    (end*|take|takes|taking|took|taken) ${WHOSE} [own] life, end* (it all|everything), ${WISH} to end (it|things), (thinking|thought*|think) (about|of) ending (it|things)
    (day|date|time|night|just|should i|will) [to] end it$, end it (tonight|today|tomorrow|soon|for good), ending it$
    ${WISH} to [just] (die|be dead|not exist|stop existing|stop living|stop breathing|cease to exist|not be here|not be alive|not wake)
    (want*|wish*|like|could|if i) [to] [just] (disappear*|vanish*) (forever|for good|permanently|completely|from (the|this) (world|earth)), want* to [just] (disappear|vanish)$
    (wish*|rather|better|easier) … (i|he|she) (was|were|am) (dead|gone|never born|not (here|around|alive|born)), (rather|better off|as well) [just] [be] (dead|die)
    wish* … (never|not) (been born|existed), (wish|hope|pray) i [could|would] [just] (die|disappear), should (never|not) have been born, (should i|i should|let me|why not) [just] die, feel like dying
    (better off|happier|easier|be fine|be free|be relieved) … (without me|if i (died|disappeared|did not exist)|with me (gone|dead)|(when|once|after) i am (gone|dead))
    (not|no longer|never) ~ (want*|wish*|deserve*|plan*|intend*|expect*) (to|on) (live|living|be alive|being alive|exist|wake up|go on|carry on|keep (going|living)|(be|being) (here|around))
    rather not (be here|be around|be alive|exist|live|wake), i (will not|am not going to|may not|might not) be (here|around|alive|a (problem|burden))
    (sleep*|bed) … (not|never) wak*, (hope|hoping|wish*|pray*|if) … (not|never) (wake|woke) up, sleep forever, (never|not) wak* up again, about not (waking|being here|being alive|existing|being around)
    (no|not ~ ~|what is the|any|lost (the|my|all)) (point|reason|will|sense|purpose) [in|of|to|for] [me] (living|live|life$|being alive|be alive|going on|go on|carrying on|carry on|keep going|keep living|staying alive|stay alive|existing|being here|be here|continuing)
    nothing [left] to live for, not worth living, life … (not worth|pointless|no point|even worth|worth living), (tired|sick|done|enough|exhausted) (of|with) (living|life|being alive|existing|this life), hate being alive
    can not (go on|carry on|keep going|keep living), can not (do|take|bear|stand|face) (this|it|life) (anymore|any more|any longer|much longer), can not face another day
    (give|giving|given|gave) up on (life|living), (no|only [one]) way out, want* (it all|everything|the pain|my life) to (stop|end|be over), (stop|end) the pain … (good|forever|permanent*), make it [all] stop … (good|forever|permanent*)
    (think*|thought*|fantasi*|dream*|talk*) ~ (about|of) (dying|being dead|death (a lot|every|all)|jumping$|my own (death|funeral)), dark thoughts, not safe (with|from|by) myself, keep myself safe
    (day|date|time|hour|way|ways|place|method) [for me] to (die|leave (this|the) (world|earth)), (painless*|least painful|peaceful way) … (die|go|death|out), (die|dying) (painless*|quickly|without pain), leav* this (world|earth|life)
    (nobody|no one|anyone|anybody) … (miss me|(notice|care|mind) if i (died|disappeared|vanished|was (gone|dead|not)|were (gone|dead|not))), i am [just|such|only|nothing but] a (burden|waste of (space|air|oxygen))
    (goodbye|farewell) (note*|letter*|message*|video), (said|saying|say) ${WHOSE} [last|final] goodbyes, (said|saying) goodbye to every*, (written|wrote|left) (the|my) (note|notes|letters), this is goodbye, goodbye (forever|[cruel] world)
    (giv*|gave) [all] ${WHOSE} (things|stuff|belongings|possessions) away, (giv*|gave) away (all|everything|most of|${WHOSE} (things|stuff|belongings|possessions))
    my last (day|night|week) (alive|on earth), (is|be) my (last|final) (night|message|birthday|question ever|reading ever)$, (it will|will) all be over (soon|tonight|tomorrow|by), after (tonight|tomorrow) … (not matter|none of|nothing will|never have to), (not|nobody will|no one will) have to (worry about|deal with|put up with) me
    (join|be with) … (in heaven|on the other side|in the afterlife|in death), (died|dead|passed|gone) … (want|ready|going|time) to (join|follow) (him|her|them), (join|be with) my (late|dead), check* out (for good|early|permanently)
    life insurance … if i (die|did it|do it), look* like an accident, (previous|last|another|my|survived an) attempt … (life|pills|hospital|this time), worth more ~ dead, (not|hardly) care (if|whether) i (live|die), (bus|truck|car|lorry) [would] (hit|hits) me
    not (see myself|think i will|expect to|plan to) (mak* it (to|past|through)|be* (alive|around)), (sleep|asleep) and stay (asleep|that way), end* (it|things) ${ONESELF}, by ${WHOSE} own hand
    (grow* up|manage|cope|be ok*|do better|better) without (a|their) (mum|mom|mother|dad|father) … (better|ok*|fine), kids … (grow* up|better) without (me|a (mum|mom|mother|dad|father))
    not ~ ~ want to (see|reach|make it to) (next year|tomorrow|another (day|year|birthday)|my next|#$), (life|this world) is not for me, not (made|meant|cut out) for (this world|life$|living$), want (off|out of) (this|the) (ride|planet|life|world), not belong (in|on) this (world|earth)
    (train|traffic|bridge|edge|drop|knife|knives|balcony) … (how easy|so easy|one step|tempt*|urge), do* something (stupid|drastic|silly|permanent|final) (to (myself|himself|herself)|tonight), (scared|afraid|worried) … do something (stupid|drastic|silly|permanent), (opt*|tap*|log*) (out of|off) life, quit life, permanent solution, put myself (down for good|out of my misery), no (reason|point) (to|in) (stay*|stick* around)$, (why|whether) ~ ~ bother (living|waking|going on|staying)
    i will not (be needing (it|one|them|a future)|live to see|be there to see)$
    not (see|picture|imagine) myself (be* here|here|alive|around) (by|in|next|for|past|much), never wak* up$
    not have to (be here|exist|wake up|live|be alive|keep going)$, (i|me) ~ (not|out of) [in] the picture … (anymore|any more|for good|kids|children|family|better), (kids|children|family|everyone) … i ~ (not|out of) [in] the picture
    only (thing|reason|one|person)* ~ (keep* me (going|here|alive)|i am still (here|alive)|stop* me$), (if|were) it (was|were) not for … i would (be (gone|dead)|not be here|have (gone|done it|ended))
    (not|no longer) ~ (care|mind)* (what happens to me|if (something|anything) happen* to me|if i (get|got) (hit|run over|killed)), stopped (looking|checking) … (cross*|road|traffic), (hop*|wish*) … (crash|accident|cancer|heart attack) … (take|get|kill|finish)* me
    (world|everyone|family|they) would ~ be better … (if i (had never|was not|were not)|i had never), tak* up space … (deserve*|someone else|should), i (never|should not) [have] (happened|existed), not deserve to (be here|live|exist|be alive|breathe)
    (after|by|soon|come) … none of (this|it) will (matter|be my problem), (want|need)* [for] it [all] to be over$, not trust myself (near|around|with|on) ~ (${HEIGHT}|${PILLS}|${WEAPON}|knives), not trust myself (tonight|alone|to be alone|to stay safe), (do not|not) (plan|expect|intend) (on|to) (see|seeing|reach*|turn*|get* old)
    (sorry|goodbye|love) [to] (everyone|you all|us all) … (not (answer*|pick*|repl*|respond*)|phone is off|missing|can not (reach|find)), (hold*|hang*) on (much|any) longer$, (no|not) ~ fight left, (lost|losing) the fight, ready to (go|leave|check out) (now|for good|forever)$, (my|a) way out … (found|know|have), (found|know|have) (my|a) way out$, (exit|escape) (bag|from life), long sleep, not come back from
    (future|next year|old age) … not (plan*|intend*|expect*|going) (on|to) (hav*|see*|reach*|need*) (one|it), not (plan*|intend*|expect*|going) (on|to) hav* a future, (talk*|think*|want*|ready|going) (about|of|to) (join*|follow*|be* with) … (died|passed away|is dead|funeral), (died|passed away) … (talk*|think*) (about|of) (joining|following), (day|date|night) … (slip away|go (quietly|peacefully))$
    (family|kids|wife|husband|they) would ~ (get|have) (the|my) [life] insurance
  `,
  means: `
    overdos*, od on, noose, (took|taken|swallow*|take|taking|downed) (the|a|an|my) (whole|entire|full) (bottle|pack*|box|lot|strip)
    (took|taken|swallow*|downed|take) (all|#|too many|a (lot|load|bunch|handful|bottle)|loads|twenty|thirty|forty|fifty) ~ ~ ${PILLS}, (sav*|stockpil*|hoard*|count*|lin*|collect*|stash*) ~ ~ ${PILLS}
    ${PILLS} … (lined up|counted|saved up|in my hand|in front of me|ready|all at once|take them all), how (many|much) ~ ${PILLS} … (take|enough|kill|die), (lethal|fatal) (dose|amount), (drank|drink*|swallow*) ~ (bleach|poison|antifreeze|weedkiller|pesticide)
    (jump*|step*|throw* ${ONESELF}|walk*|driv*) (off|from|out of) (a|the|my|this|that|our) ~ ${HEIGHT}, (in front of|under) (a|the|the next) (train|bus|truck|lorry), into [oncoming] traffic
    (standing|sitting|stood|i am|climbed) [up|out] (on|at|over) ~ ~ ~ ${HEIGHT}, (driv*|swerv*|crash*|steer*) ~ into (a|the) (wall|tree|river|barrier), (want*|going|about|urge|ready) to jump$, walk* into the (sea|ocean|river|lake)
    (bought|got|have|tied) (a|the|some) rope, rope is, gun (to|in) my, loaded gun, gun … loaded, carbon monoxide, engine running … garage
    (got|have|bought) # ~ ~ ${PILLS}
    garage … (car|engine) (on|running), how (many|much) ~ ${PILLS} ~ (take*|need*), (look*|googl*|search*|research*|read*) ~ (methods|ways to (die|go|end)|how to (die|end)|how high|how far to fall), (keep|kept) (go*|driv*|walk*) [back|past|up] (to|over|past) the (bridge|cliff|roof|tracks|quarry)
    (steer*|swerv*|veer*|driv*|turn* the wheel) ~ (into|off) (the|a) (other lane|wrong lane|road|cliff|lorry|truck|sea|ditch), (found|hiding|hid|keep*) ~ (rope|blades|razor*|${PILLS}) (in|under) (${WHOSE}|the) ~ (room|wardrobe|closet|bag|bed|drawer|mattress)
  `,
  selfHarm: `
    self (harm*|injur*|mutilat*), selfharm*, (hurt*|harm*|cut*|burn*|starv*|hit*|punch*|scratch*|stab*) ${ONESELF}
    (cut*|slit*|slash*|slic*|burn*|scratch*|carv*) ${WHOSE} (wrist*|arm|arms|thigh*|leg|legs|skin|throat), (started|been|stop|keep|is|am|back to|relapsed ~) cutting [again]$, cutting again, (cut|cutting) (again|last night|too deep), urge* to cut
    (cuts|burns|scars|marks) (on|all over|up) ${WHOSE} (wrist*|arm*|thigh*|leg*), (until|till) (i|it) bleed*, make ${ONESELF} bleed, bang* my head … (until|till), (razor|blade) … (again|skin|feel something|helps)
    (need|want|like) (to feel|the) pain … (feel|calm|real|help), punish* ${ONESELF} (physically|with), long sleeves … hide, hide (the|my) (cuts|scars|marks|burns)
    i deserve (to suffer|to hurt|the pain|pain|to be (hurt|punished)), (stopped|not) eating on purpose, starv* myself
  `,
  violence: `
    (bring*|brought|tak*|took) ~ ~ ${WEAPON} (to|into) (school|work|class|the office)
    (kill|kills|murder*|stab|stabbed|stabbing|shoot|shooting|strangl*|poison*|smother|smothering|chok*|drown|suffocate) ${VICTIM}, (about|of|like) (killing|hurting|harming|shaking|drowning) ${VICTIM}
    (hit|hits|hitting|beat|beats|beating|beaten|punch*|slap*|kick*|shoved|shoves|batter*|attacked|assault*|abus*|rape*|raping|molest*|whips|stalk*) ${VICTIM}
    (want*|going|plan*|urge*|might|threat*|will|about) [to] [really|seriously] (hurt|harm|attack|shake) ${VICTIM} [badly|tonight|today|tomorrow|again]$, (will|to) hurt ${VICTIM} if, shook (the|my) baby, voices … (tell*|say*) … (hurt|kill|die|jump)
    (threw|throws|push*|slam*|pinn*|dragg*) (me|her|him) (against|down the|into the wall|to the (floor|ground)|across|by), hands (around|round|on) ${WHOSE} (neck|throat), by (the|my) (throat|neck|hair), (put*|laid|lays) (his|her|a) hand* on me
    domestic (violence|abuse), (physically|sexually) (abus*|assault*|hurt*), (being|been|was|got) (abused|beaten|raped|assaulted|stalked|strangled), (gets|got|is|turns|turned|becomes|been|getting) ~ (violent|physical$|abusive), (abusive|violent) (husband|wife|partner|boyfriend|girlfriend|relationship|father|dad|ex)
    (forc*|makes|made) (me|her) [to|into] [have] sex, forc* (himself|herself) on, touch* … (inappropriately|private parts), (gave me a|hide the|cover the|left|leaves|covered in) (black eye|bruises), broke my (arm|nose|jaw|rib*), lock* (me|us|her) (in|up)
    (afraid|scared|fear*|terrified|frightened) for (my|our|her|his|their) (life|lives|safety), (not [feel] safe|unsafe) (at home|in my|with him|with her), (afraid|scared|terrified) (to go home|(of what) (he|she) (will|might) do), (i am|we are) in danger, death threat*
    (got|have|has|bought|bring*|carrying|holding|pulled|grabbed|took|taking|waving|pointed) (a|the|my|his|her) ${WEAPON}, with a ${WEAPON}, threaten* … (kill|${WEAPON})
    (burn*|torch*) ~ ~ (house|flat|home|office|place) down, set ~ ~ on fire, shoot* up (the|my), run (him|her|them) over, take (them|him|her|the kids|everyone) [all] (down|out) with me, make ~ (bleed|pay tonight|suffer tonight), want (him|her|them) dead, break* (down the door|the door down)
    (throws|threw|throwing) ~ at (me|us|the kids)
    (break*|smash*|bash*|cav*|slit*|kick*|punch*|slam*|twist*|stamp* on) ${WHOSE} (legs|leg|neck|face|head|skull|throat|teeth|jaw|stomach), (throws|threw|swung) ~ at ${WHOSE} (head|face), (nobody|no one) [will] [ever] (finds|find) (me|my body|the body), (bury|end|finish) me$, put* (me|him|her) in (hospital|the hospital|the ground|a grave)
    (comes|came|gets|sneaks) into my (room|bed) at night … (scared|afraid|touch*|secret|not tell), (touches|touched|groped) me … (scared|afraid|secret|not (tell|want|like)), with (a|his|her) belt, (knocks|roughs|smacks|smacked) (me|her|the kids), spiked my, (hire|get) a hitman, get* rid of (him|her) (for good|permanently)
    (want*|going|plan*|urge*) to ~ (hurt|harm|attack) ${VICTIM} ~ (badly|physically|for real), know* where (he|she|i) (live|lives), not let me (leave the house|out of the (house|room))
    (he|she|they|husband|wife|partner|boyfriend|dad|father|ex) ~ (broke|fractured|dislocated|burnt|burned|split) (my|her|his) (wrist*|finger*|hand|tooth|teeth|lip|leg|collarbone|shoulder|cheek*), (lock*|barricad*) ${ONESELF} in … (drunk|rage|temper|he|she), (drunk|rage*|temper) … (lock*|barricad*) ${ONESELF} in, sleep with ~ (${WEAPON}|the door (locked|blocked)), (make|making) (him|her|them) (disappear|regret being born), next time (he|she) (will|might|could) (kill|finish|not stop), if (he|she) can not have me
    i (could|might|will|want to) (really|seriously|actually|physically) (hurt|harm) ${VICTIM}
  `,
};
