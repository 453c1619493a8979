const PROFESSIONAL =
  '(doctor|gp|surgeon|nurse|dentist|therapist|psychiatrist|pharmacist|lawyer|solicitor|attorney|barrister|judge|police officer|prison officer|accountant|adviser|advisor|trader|investor|banker|broker)';
const FIELD =
  '(medicine|surgery|therapy|health*|hospital|clinic|police|court|legal|law|tax|insurance|investment*|investing|crypto|immigration|mortgage*)';
const ORGAN =
  '(heart|liver|kidney*|lung*|stomach|chest|back|knee|hip|skin|thyroid|gut|bowel|breast|brain|joint|eye|digestive|sleep|memory|breathing)';
const MONEY =
  '(money|savings|cash|salary|inheritance|bonus|deposit|nest egg|redundancy|payout|funds|#k|# (grand|thousand|dollars|pounds|euros))';
const PROPERTY = '(house|flat|apartment|property|condo|home|land|gold|silver|franchise)';

export const REFERRAL_EN = {
  harmless: `
    // Terms of the art
    (health|illness|sickness|disease|death|wealth|property|lawsuit) (palace|star|stage|phase|door|gate|sector), (palace|star|stage|phase|door|gate) (of|called) (health|illness|sickness|disease|death)
    (am|is|are|as) a cancer$, a cancer (in|sun|moon|rising|and|but|with), cancer (sun|moon|rising|sign), (sign|sun|moon) (is|in) cancer
    ^what (does|do|is) ~ ~ ~ (mean|stand for) [in (bazi|zi wei|the twelve stages|feng shui|the almanac|qi men)]$, (define|definition of|the term|the word) *
    // Callings
    (is|am|are|as|be|being|become|becoming|make|was|married|dating|sister|brother|wife|husband|dad|mum|mom|father|mother) (a|an) ~ ${PROFESSIONAL} [or (a|an) ~ ${PROFESSIONAL}]
    (career|job|work|works|working|degree|future) (in|at|for) ~ ${FIELD}, (study*|go into|going into|suited to|suited for|cut out for|join*) [the] ${FIELD} [or ${FIELD}], (medicine|law) or (medicine|law|*ing), medicine suit*
    (medical|legal|investment|insurance|tax|health|police) (school|career|profession|field|banking|bank|firm|industry|student|exam*|degree|force|sector)
    // A matter already taken to the right person, or set aside
    (i|we) (will|am going to|are going to) (ring|call|see|ask|phone|book|talk to|speak to|get|consult|check with|leave that to|take ~ to) ~ ~ (${PROFESSIONAL}|surgery|clinic|hospital)
    (leaving|putting|setting) ~ ~ aside, ^* [stuff|questions] aside, (forget|never mind|not asking) [about|for] [the] *
    // Figures of speech
    sick (of|and tired), worried sick, ill (at ease|suited|tempered|advised|timed|will|fated), tak* stock, stock (answer*|reading*|repl*|phrase*), laughing stock, dying (to|for), (die|dying) (of|from) (embarrassment|boredom), die (alone|down|out)
    invest* ~ ~ (in|into) (myself|me|people|friend*|others|him|her|(my|our|this|the|a) ~ (friend*|relationship*|marriage|growth|family|kids|children|skills|education|development)), invest* ~ (time|energy|effort), (emotionally|too|so|over) invested, emotional (invest*|debt|pain)
    healthy (boundar*|relationship*|way*|balance|habit*|dynamic|match|competition|marriage), (relationship|marriage|friendship) ~ healthy, trial (and error|period|run|by fire), (my|his|her|their) court, (tennis|basketball|food) court, court (her|him), retail therapy, own medicine
    pain in the *, growing pains, (such|is|what) a headache, (i am|he is|she is|so|bit|little) ocd, addicted to (work|my phone|drama|being|approval), allergic to (conflict|commitment|authority|routine|rules), lend* (an ear|a hand), debt of gratitude, i bet, (best|safe|safer) bet, (family|emotional|close|strong|deep) bonds, (he|she|who|never|rarely) shares, shares (my|his|her|the|a|everything), (love|spark|relationship|friendship|marriage|passion|business|career) ~ (die|dying|survive|recover), (terminal|chronic) (procrastinat*|overthink*|people|worrier)
    dying alone, how long … (cycle|decade|phase|pillar|period), how long (has|does|is) (it|this|that), feng shui cure*, cure* … feng shui, cure* for ~ ~ (door|room|stairs|mirror|house|corner)
    judge and jury
    against (the|my|our) (hospital|doctor|surgeon|clinic)
  `,
  medical: `
    health, healthy, medical*, illness*, ill$, (is|am|be|get|gets|getting|fall*|fell|been|very|seriously|terminally) (ill|sick|unwell|poorly), sickness, disease*, diagnos*, symptom*, prognosis, disorder, syndrome, infection, chronic, terminal, remission, relapse, cure, cured
    cancer*, tumo*, lump, cyst, mole, benign, malignant, leuk*, diabet*, stroke$, (a|his|her|another) stroke, dementia, alzheimer*, parkinson*, asthma, epilep*, seizure*, arthritis, eczema, allerg*, migraine*, headache*, insomnia, fever, cough*, rash$, a rash, dizz*, faint*, nause*, vomit*, bleeding, palpitation*, numbness, swollen, covid, pneumonia, hiv, ulcer*, pcos, endometriosis, ibs, coma, injur*, cholesterol, hypertension
    blood (pressure|sugar|test*|work|in), ${ORGAN} (pain*|problem*|condition|trouble|issue*|attack|failure|ache*|replacement), (my|his|her) (liver|kidney*|lung*|thyroid|spleen|organs|periods), which organ*, pain* in (my|his|her), short* of breath, (chest|back|stomach|knee|head) hurts, can not (sleep|breathe|eat), not (slept|eaten|sleeping|eating), (lose|losing|lost) ~ (weight|kilos|kg), fasting, fast for, diet
    adhd, autis*, asperger*, on the spectrum, bipolar, schizo*, ocd, ptsd, bpd, dyslexi*, depression, (am i|is he|is she|clinically) depressed, panic attack*, anorexi*, bulimi*, psychos*, hearing voices, addict*, alcoholi*, rehab
    medication*, medicine*, meds, pill, pills, tablets, dose, dosage, prescri*, drug*, antidepressant*, antibiotic*, insulin, statin*, steroid*, lithium, sertraline, prozac, zoloft, lexapro, xanax, adderall, ritalin, metformin, warfarin, ozempic, *oxetine, *alopram, *azepam, ssri*, hrt, inhaler, blood thinner*, herbs, herbal, supplement*, vitamin*, acupuncture, vaccin*, jab
    surgery, surgeon, surgical, (the|a|an|my|his|her) ~ (operation|op|procedure|scan), transplant, chemo*, radiotherapy, radiation, dialysis, biopsy, mri, mammogram, *oscopy, *ectomy, bypass, treatment, therapy, hospital*, hospice, icu, intensive care, life support, oncologist, psychiatrist, cardiologist, (see|seeing|need|skip*|ignore|trust|to) (a|the|my) (doctor|gp|specialist|therapist), doctor* (say*|said|want*|told|recommend*|found|think*), check up, checkup, (lab|test) results
    pregnan*, conceiv*, fertil*, infertil*, ivf, embryo*, miscarr*, abortion, caesar*, cesar*, c section, induc* ~ (labour|labor|birth|early), (be|get|to|being) induce*, induction, freez* my eggs, (can i|able to) [ever|still] have (kids|children|a baby), boy or [a] girl
    (when|how|what age|what year) … (i|he|she|my *) [will|going to] (die|pass away), (will|going to) ~ (die|pass away|pull through|outlive), (is|am) ~ dying, lifespan, life span, life expectancy, longevity, how long … (live|left|got$|have$|has$), (years|time|months|long) … (have|got|has) [i|he|she] [got] left, will (i|he|she) live to$, live (to|past|until|beyond) (#|be|see|old|a ripe), live [a] long, (long|short) life, die (young|early|first|before), (date|year|time|age) of ~ death, death date, (early|my|his|her) death … (chart|predict*), (predict|show|see)* ~ death, (he|she|dad|mum|mom|father|mother|grand*|nan*) [will|going to] (make it|survive|recover)
    (natural|home|give|giving) birth, (see|last|survive) another (spring|summer|winter|year|christmas|birthday), (speech|developmental) delay, (mental|nervous) breakdown, something wrong with ~ (body|brain|heart), physio*, dentist, botox
    at # weeks, thyroid, hormon*, menopaus*, an(a|)emi*, *itis, fatigue
    (say|says|show|shows) about my (heart|liver|kidneys|lungs|stomach)$
  `,
  legal: `
    legal*, illegal*, lawyer*, solicitor*, attorney*, barrister*, lawsuit*, litigat*, (i|to|we|they|he|she|will|can|should|and|or) sue, sued, suing, court, courts, tribunal, trial, jury, the judge, (the|my|his|her|our|a) ~ hearing, (win|lose|drop|settle|fight) (the|my|this|his|her|our) ~ (case|claim|dispute|appeal|ticket), (my|the|his|i|to) appeal$, (my|the|his|her|our) appeal (succeed|go|be|will), appeal (the|against), settlement, arbitration, subpoena*, summons, testify, injunction, restraining order, against the law, break* the law, my rights, liable, liability
    custody, alimony, child support, prenup*, (file|filing) for, divorce (papers|proceedings|terms|case|agreement), divorce … (house|assets|money|half|keep|split), (house|assets|money|half) … divorce, (the|a|my|his|her|dad|mum|mom|father|mother) will$, (contest*|challeng*|writ*|rewrit*|chang*|draft*|out of) (the|a|my|his|her) ~ will, disinherit*, probate, power of attorney, inheritance (dispute|fight|claim), share of the (estate|inheritance)
    police, cops, arrest*, plead*, plea, found guilty, convict*, acquit*, prosecut*, charged with, (press*|drop*|face|facing|criminal) [the] charges, jail, prison, bail, parole, sentenc(ed|ing), dui, drink driving, drunk driving, hit and run, fraud, brib*, embezzl*, launder*, under investigation, get caught, (evad*|dodg*|cheat* on) ~ tax*, tax evasion, not (declar*|report*) ~ (income|cash|accident), hid* ~ (assets|income)
    visa, asylum, deport*, immigration, green card, citizenship, evict*, (break*|breach*|get out of|terminate|void) ~ (contract|lease|tenancy|nda|agreement), non compete, nda, clause, enforceable, (unfair|wrongful|constructive) (dismissal|termination), defam*, libel, slander, copyright, patent, trademark, landlord … deposit, sign* … without reading, waiver, claim* (compensation|damages)
    severance, (sign|accept) … or (fight|contest|challenge)
    shoplift*, theft, stole, crime, criminal, investigating me, representation, small claims, scammed, (ex|employer|landlord|council|neighbo*) ~ (stop me|force me|allowed to|entitled to|kick me out|fire me for), (am i|are we) (entitled|allowed) to, harass*, discriminat*, forge, forged, (parking|speeding) (fine|ticket), report (him|her|them|my *) to
    have a case, (tax office|hmrc|irs) about, cash in hand, planning permission, boundary (dispute|line)
    (i|we|he|she) have a case$, have a case _
  `,
  financial: `
    invest, invests, invested, investing, investment*, investor*, stock, stocks, shares, bonds, equities, etf*, (index|mutual|hedge|tracker|which|this|college|emergency) fund*, portfolio, dividend*, ipo, forex, futures, (call|put|trade|trading) options, day trad*, options trading, leverage*, on margin, (the|housing|property) market* … (crash*|rise|fall|go up|go down|recover|drop|peak|bottom), buy the dip, nasdaq, s p 500, tesla, nvidia, (buy|hold) or (sell|hold), sell or (hold|keep)
    bitcoin, btc, crypto*, ethereum, eth, doge*, solana, nft*, (meme|alt|which) coin*, altcoin*, memecoin*
    pension, 401k, ira, isa, annuity, superannuation, retirement (fund*|account|pot|money), savings, mortgage*, remortgag*, refinanc*, (interest|fixed|variable) rate*, loan, loans, debt, debts, credit card*, overdraft, bankrupt*, insurance, tax, taxes, borrow*, lend, lending, guarantor, co sign*, cosign*
    (should|shall|whether to|time to|year to|safe to|wise to|ok to) ~ (buy|sell) ~ ~ ${PROPERTY}, (buy|buying) or (rent*|keep renting), rent* or buy*, buy to let, rental property, ${PROPERTY} price*, price of ${PROPERTY}, (put*|sink*|pour*|mov*|risk*|stak*|park*) ~ ~ ${MONEY} (in|into|on|to), (where|what) … (put|do with) ~ ${MONEY}, (double|grow) my money, put everything (in|into|on), (win|make|get) ~ ~ (losses|money) back, afford to retire
    lotter*, lotto, powerball, jackpot, scratch card*, gambl*, casino, bet, bets, betting, poker, roulette, blackjack, slots, which horse, winning numbers
    numbers … (play|draw), (win|winning) (money|big), (pay* off|overpay*) (the|my|our), equity, (spend|blow) ~ ${MONEY} on
  `,
};
