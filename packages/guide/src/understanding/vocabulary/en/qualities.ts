export const TRAITS = {
  introvert: `introvert*, shy, quiet, loner, antisocial, homebody, socially awkward`,
  extrovert: `extrovert*, extravert*, outgoing, sociable, people person, talkative, chatty`,
  stubborn: `stubborn*, obstinate, headstrong, (pig|hard) headed, pigheaded, inflexible, rigid, strong willed, wilful, rebellious, defiant`,
  overthinking: `overthink*, over think*, overanaly*, ruminat*, think* too much, worrier, anxious, in my [own] head`,
  sensitive: `sensitive, oversensitive, emotional, thin skinned, touchy, moody, (things|everything) [so] personally, cry, cries, empath*, jealous, clingy`,
  impatient: `impatien*, patient, impulsive, (hot|short|quick) (headed|tempered), hasty, reckless, restless, temper`,
  perfectionist: `perfectionis*, fussy, picky, (hard|harsh) on myself, critical`,
  indecisive: `indecisi*, dither*, make up ~ mind, wishy washy`,
  leader: `leader*, take charge, assertive, confident, decisive`,
  creative: `creativ*, artistic, imaginative, arty, intuitive`,
  ambitious: `ambitio*, driven, competitive, workaholic`,
  cautious: `cautious, risk (averse|taker), timid, play it safe, practical, sensible`,
  independent: `independent, self (reliant|sufficient), free spirit*`,
  controlling: `controlling, control freak, bossy, domineering, pushy, dominant`,
  reserved: `reserved, guarded, aloof, distant, cold, closed off, private, secretive, bottl* ~ up, shut* down`,
  kind: `kind$, kinder, kind hearted, caring, generous, too (nice|soft), gentle, warm, selfish`,
  lazy: `lazy, lazier, unmotivated, disciplined, undisciplined, messy, disorgani*`,
  loyal: `loyal*, faithful, reliable, dependable, trustworthy, honest`,
};

export const TROUBLES = {
  temper: `temper, anger, angry, snap*, irritab*, rage, shout*, yell*, blow* up, lash* out, los* my (cool|patience)`,
  procrastination: `procrastinat*, put* (things|everything|it|stuff) off, putting off, last minute, (no|lack of|find) motivation, can not get started`,
  burnout: `burnout, burn* out, exhaust*, drained, worn out, overwhelm*, overwork*, (so|always) tired, running on empty, switch off`,
  loneliness: `lonel*, isolated, (no|make|making) friends, (feel*|so) alone, left out`,
  worry: `worry*, worries, anxi*, overthink*, ruminat*, nervous, spiral*, on edge`,
  peoplePleasing: `people pleas*, say* no, say* yes to, boundar*, pushover, doormat, what (people|others) think, approval, stand up for myself, please everyone`,
  selfDoubt: `self (doubt|esteem|worth), confiden*, insecur*, impost*, not good enough, doubt* myself, failure`,
  comparison: `(stop|keep|always) comparing, compar* myself, envy, envious, jealous*, (falling|left) behind`,
  perfectionism: `perfectionis*, (hard|harsh) on myself, be perfect`,
  indecision: `indecisi*, (can not|never) (decide|make decisions), second guess*`,
  lost: `(feel*|am|so|bit) (lost|stuck|adrift|empty), directionless, aimless, no direction, in a rut, midlife, do with my life`,
  focus: `distract*, concentrat*, (can not|stay) focus*, scattered, (never|not) finish*, follow through, stick (to|with|at), give up (easily|halfway), sit still, daydream*, doomscroll*`,
  bluntness: `blunt*, tactless, too (direct|honest|harsh), sharp tongue*, offend*`,
  lettingGo: `let* [things|it] go, grudge*, mov* on, get over, forgiv*, resent*, dwell*, regret*`,
};

export const AREAS = {
  work: `(at|for|about|and|in|with|my) work, ^work, work wise, workwise, career*, job*, promot*, business, professional*`,
  love: `love, romance, romantic*, dating, marri*, marry, relationships, meet someone`,
  money: `money, wealth, financ*, income, rich`,
  study: `study, studies, studying, school, exam, exams, university, college, degree`,
  family: `family, at home, (a|another) (baby|child)`,
  home: `(move|moving) (house|home|abroad|to), relocat*, emigrat*`,
};

export const PURPOSES = {
  wedding: `wedding, marry, married, marriage, wed, tie the knot, elope, nuptials`,
  signing: `sign, signing, contract*, agreement, lease, clos* (the|a|on), paperwork`,
  opening: `open, opening, launch*, start* ~ (business|company|trading)`,
  moving: `move$, (to|the|a|our|my|house|we|i|sb) move, move (house|home|in|into), moving, relocat*, housewarming, new (house|home|flat|apartment)`,
  travel: `travel*, trip, journey, fly, flying, flight, holiday, vacation, set (off|out), depart*`,
};

export const WEEKDAYS = {
  anyDay: `any day of the week, any day (is|will|works), (weekdays|weekends) ~ ~ (too|as well)`,
  workdays: `weekday*, week day*, workday*, working day*, midweek, during the week, monday to friday`,
  weekend: `weekend*`,
  sunday: `sunday*`,
  monday: `monday*`,
  tuesday: `tuesday*`,
  wednesday: `wednesday*`,
  thursday: `thursday*`,
  friday: `friday*`,
  saturday: `saturday*`,
};
