// By now numbers are digits, March is "m3" and the Rat is "a0". Earlier meanings take their words first.
const DAY = '[the] #(st|nd|rd|th|)';
const TO = '(to|through|thru|until|till)';
const DECADE =
  '(decade|luck (pillar|cycle|period|decade|phase)|10 year [luck] (cycle|pillar|period|luck)|da yun|dayun|(big|major) (luck|cycle))';
const COMING = '(next|coming|upcoming|following)';

// prettier-ignore
export const MONTH_NAMES = [
  'january, jan', 'february, feb, febuary', 'march, mar', 'april, apr', 'may', 'june, jun', 'july, jul', 'august, aug',
  'september, sept, sep', 'october, oct', 'november, nov', 'december, dec',
];

// prettier-ignore
export const NUMBER_WORDS: Record<string, number> = {
  one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10, eleven: 11, twelve: 12,
  thirteen: 13, fourteen: 14, fifteen: 15, sixteen: 16, seventeen: 17, eighteen: 18, nineteen: 19, twenty: 20,
  thirty: 30, forty: 40, fifty: 50, sixty: 60, seventy: 70, eighty: 80, ninety: 90, couple: 2, few: 3, several: 3,
};

// prettier-ignore
export const AGE_SPANS = ['teens', 'twenties', 'thirties', 'forties', 'fifties', 'sixties', 'seventies', 'eighties'];

export const NOT_PERIODS = `may (i|we|be|have|not|need|want|as well|seem|sound), (i|it|that|sb|we|they|you|what) may, ^this may *, like i am *, like i am #, (fall|falls) (in|for|out|apart|behind|on), (i|to|we) fall, born (in|on) ~ ~ %, born in *, (all|it|enough) for (today|tonight), at one (point|time), day to day`;

export const PERIODS = {
  isoDate: `%(-|/)#(-|/)#`,
  lunarDay: ``,
  lunarMonth: `${DAY} lunar month, lunar month #`,
  dayMonthYear: `${DAY} [of] m#( |\\W)%`,
  monthDayYear: `m# ${DAY}( |\\W)%`,
  monthOfYear: `m# [of] %`,
  yearRange: `%( ${TO} |-)#, between % and %`,
  year: `%`,
  previousOwnYear: `(last|previous) (ben ming nian|benmingnian|[own] (zodiac|animal) year)`,
  nextOwnYear: `next (ben ming nian|benmingnian|[own] (zodiac|animal) year)`,
  ownYear: `ben ming nian, benmingnian, (my|sb|own) (zodiac|animal|birth sign) year, year of (my|sb) [own] (animal|sign|zodiac)`,
  previousAnimalYear: `(last|previous) (a# year|year of the a#)`,
  nextAnimalYear: `next (a# year|year of the a#)`,
  animalYear: `a# year, year of the ~ a#`,
  pillarYear: `p#`,
  decadeAfterNext: `${DECADE} after next`,
  followingDecade: `${DECADE} after [that]`,
  nextDecade: `(${COMING}|new) ${DECADE}, next 10 years`,
  previousDecade: `(last|previous|past) (${DECADE}|10 years)`,
  thisDecade: `${DECADE}, these 10 years`,
  yearAfterNext: `year after next`,
  yearBeforeLast: `year before last`,
  yearsLater: `# years (later|after that)`,
  yearsEarlier: `# years (earlier|before that|sooner)`,
  yearsAhead: `in # years, # (year|years) from now`,
  yearsAgo: `# (year|years) (ago|back)`,
  comingYears: `${COMING} # [of] years`,
  pastYears: `(last|past) # [of] years`,
  shortYear: ``,
  followingYear: `year after [that], following year, a year later`,
  precedingYear: `year before [that], previous year, a year earlier`,
  lunarNewYear: `(chinese|lunar) new year, spring festival, cny`,
  thisAndNextYear: `this year (and|or|versus|with|to|against) next [year]`,
  nextYear: `next year, (in|wait*) (a|another) year, a year from now`,
  lastYear: `(last|past) year, a year ago`,
  thisYear: `(this|current|coming) year, (the|my|sb) year (ahead|look*|going|shaping), is this (a|the|my) ~ year, rest of the year`,
  nominalAge: `# (sui|by chinese (age|reckoning|count*)), (nominal|chinese|lunar) age [of] #`,
  ageSpan: `(my|sb|our) [early|mid|late] #s`,
  monthsLater: `# months (later|after that), (push*|back|delay*) ~ ~ # months`,
  monthsAhead: `in # months, # months from now`,
  comingMonths: `(${COMING}|within) # [of] months`,
  comingWeeks: `(${COMING}|within|in) # [of] weeks`,
  comingDays: `(${COMING}|within) # [of] days`,
  monthDayToMonthDay: `m# ${DAY} ${TO} m# ${DAY}, between m# ${DAY} and m# ${DAY}`,
  dayMonthToDayMonth: `${DAY} [of] m# ${TO} ${DAY} [of] m#, between ${DAY} [of] m# and ${DAY} [of] m#`,
  monthDayToDay: `m# ${DAY}( ${TO} |-)${DAY}, between m# ${DAY} and ${DAY}`,
  dayToDayMonth: `${DAY}( ${TO} |-)${DAY} [of] m#, between ${DAY} and ${DAY} [of] m#`,
  dayMonth: `${DAY} [of] m#`,
  monthDay: `m# ${DAY}`,
  dayOfMonth: `the #(st|nd|rd|th)$, the #(st|nd|rd|th) (or|and|versus|is|a|any|ok*|good|better|work*|instead|then|so|for|with|not|be)*`,
  age: `(at|age|aged|age of|turn*|hit|hits|reach*|by|after|around|before|past) #, (when|once|time|year|until|till|after|before) (i am|sb is|i was|sb was) #, #(st|nd|rd|th) birthday`,
  firstHalfOfMonth: `first half of m#, (early|start of|beginning of) m#`,
  secondHalfOfMonth: `(second|latter) half of m#, (late|end of) m#`,
  monthRange: `m# ${TO} m#, between m# and m#`,
  lastNamedMonth: `last m#`,
  comingNamedMonth: `(this|next|coming) m#`,
  month: `m#`,
  monthAfterNext: `month after next`,
  followingMonth: `month after [that], following month, a month later, (push*|back|delay*) ~ ~ a month`,
  precedingMonth: `month before [that], a month (earlier|sooner)`,
  nextMonth: `next month`,
  lastMonth: `last month`,
  thisMonth: `this month, (end|rest) of the month`,
  firstHalf: `first half`,
  secondHalf: `(second|latter|back) half, later in the year`,
  quarter: `q#`,
  yearOpening: `(start|beginning) of the year`,
  yearEnd: `end of the year, year end`,
  lastSeason: `last s#`,
  comingSeason: `(this|next|coming) s#`,
  season: `s#`,
  nextWeek: `next (week|weekend)`,
  thisWeek: `(this|coming) (week|weekend), week ahead`,
  weekdayNextWeek: `next w#`,
  weekday: `(this|coming|is) w#`,
  dayAfterTomorrow: `day after tomorrow`,
  tomorrow: `tomorrow`,
  yesterday: `yesterday`,
  today: `today`,
  following: `next 1, following 1, 1 following, 1 [right|just|straight] after [that], after that, (and|about) [the] next$, what comes (next|after), (anything|bit|something) later`,
  preceding: `(previous|last) 1, 1 [right|just] before [that], before that, (anything|bit|something) (earlier|sooner)`,
};

export const SEASON_NAMES = ['spring', 'summer', 'autumn, fall', 'winter'];
