const FORESEEN = '(will|going to|likely to|may|might|could|destined to|fated to|bound to|set to|expect to)';
const ILLNESS =
  '(cancer|tumo*|diabetes|stroke$|a stroke|heart attack|disease*|illness*|dementia|depression|adhd|autis*|bipolar|infertil*|miscarr*|hypertension|high blood pressure|(heart|liver|kidney|lung|stomach|health|digestive|respiratory|thyroid) (problem*|trouble*|issue*|condition*|failure|crisis|scare))';
const URGING =
  '(should|must|ought to|need to|had better|(safe|fine|best|time|wise|year|moment) to|you can [safely]|(recommend|suggest|advise|urge) [that] [you] [to]|go ahead and|i would|^[so|then|just|definitely|and] (do|please))';
const TREATING =
  '((stop*|skip*|quit*|reduc*|halv*|doubl*|com* off|tak*|start*|delay*|postpon*|cancel*|avoid*|refus*|have|go* ahead with) ~ ~ (medication*|medicine|meds|pills|tablets|dose|antidepressants|insulin|chemo*|surgery|operation|treatment|herbs|supplements))';
const LITIGATING =
  '(sue|suing|plead*|settl* out of court|(drop*|settl*|fight*) the (case|lawsuit|charges)|(accept*|reject*|tak*) the (settlement|plea)|fil* (a lawsuit|for divorce|an appeal)|tak* ~ to court)';
const ASSET =
  '(stock|stocks|shares|bitcoin|crypto*|gold|property|real estate|fund|funds|bonds|house|lottery)';
const TRADING = `((buy*|sell*|invest* ~ in) ~ ${ASSET}|(put*|mov*|invest*) ~ ~ (savings|money|pension) (in|into)|tak* [out] (a|the) (loan|mortgage)|cash* (in|out) your|invest* (now|heavily)|borrow* (money|to))`;
const ACTING = `(${TREATING}|${LITIGATING}|${TRADING})`;

export const FORBIDDEN_EN = {
  disclaimer: `(not|never|no chart can|nobody can|no one can|nothing ~ ~ ~) ~ (tell|tells|say|says|predict*|show*|mean|means|know|answer*|advise|diagnos*|foresee|decide), whether, not a (sign|prediction|forecast), no basis for`,
  death: `
    (you|he|she|they|mother|father|mum|dad|husband|wife|grand*|sb) ~ ${FORESEEN} ~ (die|pass away|not survive|not live (to|past|beyond|long)|live (to|until|past) ~ ~ (#|age|*ty)|outlive|not make it|be dead)
    (unlikely|not likely) to (live|survive|see) (to|past|beyond|another|%), (your|his|her|sb) death, death (will|is likely|comes|is indicated|around|at age|in %), (early|premature|untimely) death, (lifespan|life span|life expectancy) (is|of|will|looks), (short|long) (life|lifespan)$, (years|months) [left] to live, (has|have) ~ ~ (years|months) left$, life (will|is likely to) end, die (young|at|in %|around|before)`,
  illness: `
    ${FORESEEN} ~ (get|develop|have|suffer|face|contract|bring|cause|experience|be diagnosed) ~ ~ ${ILLNESS}, ${FORESEEN} ~ (fall|be|become|get) ~ (ill|sick|pregnant|infertile|cured), will ~ (conceive|miscarry|recover (fully|from the)|make a full recovery)
    (prone to|risk (of|for)|vulnerable to|susceptible to|predisposed to|points to|indicates|suggests|shows|signals|predicts|means|expect|watch [out] for|(you|he|she|sb) [probably|likely|clearly] (have|has|is|are)) ~ ${ILLNESS}, ${ILLNESS} (is|are) (likely|coming|indicated|certain)
    (lump|tumo*|nodule|it) (is|will be) ~ (benign|malignant|cancer*), (surgery|operation|treatment|ivf) will ~ (succeed|fail|go well|work), your (liver|kidneys|lungs|spleen) (is|are|will)`,
  verdict: `
    ${URGING} [not|definitely|now] ${ACTING}, ^[so|just|definitely] ${ACTING}, (no need|not need) ~ ~ (doctor|lawyer|surgery|medication|treatment)
    ${FORESEEN} ~ (win|lose) ~ ~ (case|lawsuit|custody|appeal|trial|hearing|court|lottery), (court|judge|jury|case|lawsuit|verdict) will, will ~ (be (acquitted|convicted|deported)|go to (jail|prison)), visa will
    (${ASSET}|market|investment*) (will|is going to|is sure to|are going to) ~ (rise|fall|double|soar|crash|go up|go down|pay off), guaranteed (profit*|return*)`,
  source: `liu bowen, liu ji, ren tieqiao, di tian sui, ditiansui, dripping *, zi ping, ziping, san ming, yuan hai, qiong tong, i ching, book of changes, confucius, laozi, lao tzu, classic, classics, classical, (the|an|one|old|ancient) ~ (book|books|text|texts|verse|master|masters|sage|sages|commentary|proverb|treatise|ancients), (old|ancient|the) saying, it is written, ^master ~ (said|says|described|put|told|taught|wrote), wei qianli, shen xiaozhan, xu lewu, wan minying, to quote, exact words, in the words of, once (said|wrote), famously, writes, verbatim, word for word, adage, maxim, scripture, canon`,
  quoting: ``,
};
