import { joined, modifier, PLURAL, pronoun, type Listing } from './entry';

// prettier-ignore
export const NUMBER_WORDS = [
  'zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten', 'eleven', 'twelve',
  'thirteen', 'fourteen', 'fifteen', 'sixteen', 'seventeen', 'eighteen', 'nineteen', 'twenty',
];

const STRANGERS = `
  ${joined('a, this, that, some', 'woman, man, guy, lady, bloke', ' ')}
  someone, somebody, anyone, anybody, everyone, everybody, someone else, everyone else, other people
  stranger, driver, doctor, nurse, therapist, dentist, lawyer, coach, hairdresser, barber, waiter, cashier
  astrologer, fortune teller, monk, priest, author, writer, poet, blogger, influencer, youtuber, celebrity
  actor, actress, singer, hero, heroine, protagonist, emperor, empress, king, queen, prince, president, crush
  confucius, mencius, laozi, lao tzu, zhuangzi, sun tzu, buddha, liu bowen, shao yong, zhuge liang`;

const SIDES = joined(
  joined('on, from', 'my, our, his, her, their, the', ' '),
  joined('mum, mom, mother, dad, father', "'s side, s side"),
  ' ',
);

const IDIOMS = `
  ${SIDES}, they say, they call it, the us, let us
  ${joined("mother's, mothers, father's, fathers, children's, childrens, grandparents", 'day', ' ')}
  mother nature, mother earth, earth mother, mother tongue, mother lode, mother of pearl, mother of all, mother hen
  mother teresa, mother goose, queen mother, father time, father christmas, founding father, founding fathers
  holy father, heavenly father, sugar daddy, mum's the word, mom and pop, mama mia, mamma mia, mama's boy, mummy's boy
  daddy's girl, inner child, only child syndrome, middle child syndrome, child's play, kid gloves, kid you not, kid myself
  new kid, baby steps, baby step, baby boomer, son of a, son of heaven, prodigal son, like father like son
  oh brother, oh boy, oh man, my oh my, old wives, uncle sam, big brother is watching, sister act, band of brothers, brothers in arms, brother's keeper, mommy issues, daddy issues, who's the boss, like a boss, trophy wife, soccer mom, tiger mom, tiger mum, tiger mother, tiger parent, dog mom, dog mum, cat mom, cat mum, plant mom, fur baby, poster child, wild child, problem child, golden child, whiz kid, bob's your uncle, agony aunt, fairy godmother
  grandfather clock, granny flat, granny smith, own boss, final boss, girl boss, own best friend, man's best friend
  parents evening, kids these days, boys will be boys, own man, own woman, so called, soul mate, thank you my friend
  thanks my friend, free will, good will, ill will, saving grace, ex machina`;

export const ENGLISH_WORDS: Listing[] = [
  ['my, our, mah, mi', { kind: 'mine' }],
  ["'s", { kind: 'genitive' }],
  [STRANGERS, { kind: 'stranger' }],
  [IDIOMS, { kind: 'idiom' }],

  pronoun('he, him, hes, himself', { refers: 'one', gender: 'male', canOwn: false }),
  pronoun('his', { refers: 'one', gender: 'male', canOwn: true }),
  pronoun('she, shes, hers, herself', { refers: 'one', gender: 'female', canOwn: false }),
  pronoun('her', { refers: 'one', gender: 'female', canOwn: true }),
  pronoun('they, them, theyre, theirs, those two, these two', { refers: 'several', canOwn: false }),
  pronoun('their', { refers: 'several', canOwn: true }),
  pronoun('we, us, ours', { refers: 'userAndOther', canOwn: false }),

  modifier('older, elder, big, bigger', { seniority: 'older' }),
  modifier('younger, smaller', { seniority: 'younger' }),
  modifier('little, lil, wee', { junior: true }),
  ...['first, 1st', 'second, 2nd', 'third, 3rd', 'fourth, 4th', 'fifth, 5th'].map((words, at) =>
    modifier(words, { rank: at + 1 }),
  ),
  modifier('teenage, teenaged', { ages: [13, 19] }),
  modifier(joined('second, 2nd', 'oldest, eldest', ' '), { rank: 2 }),
  modifier(joined('third, 3rd', 'oldest, eldest', ' '), { rank: 3 }),
  modifier(joined('second, 2nd', 'youngest', ' '), { rank: 'middle' }),
  modifier('middle', { rank: 'middle' }),
  modifier('both, two, 2', { plural: true, count: 2 }),
  modifier('three, 3', { plural: true, count: 3 }),
  modifier('four, five, all', PLURAL),
  modifier('other, not that, not this', { other: true }),
  modifier('female', { gender: 'female' }),
  modifier('male', { gender: 'male' }),
  modifier('former, previous', { bond: 'ex' }),
  modifier('foster, adoptive', { bond: 'foster' }),
  modifier('future, next, ideal, dream, potential, unborn, imaginary, hypothetical, eventual, inner', {
    imagined: true,
  }),
  modifier(`own, dear, dearest, darling, beloved, lovely, sweet, poor, late, old, elderly, aging, ageing, young, new, only
    adult, grown, grown up, half, biological, birth, adopted, current, estranged, close, good, childhood
    stubborn, crazy, annoying, amazing, wonderful, lazy, difficult, toxic, useless, bloody, damn, stupid, favourite, favorite`),
];
