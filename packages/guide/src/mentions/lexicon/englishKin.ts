import { joined, kin, PLURAL, type Listing } from './entry';

const MOTHER = 'mother, mum, mom, mam, mama, mommy, mummy';
const FATHER = 'father, dad, papa, daddy';
const GRANDMOTHER =
  'grandmother, grandma, granny, grannie, gran, nan, nana, nanna, grandmum, grandmom, gramma, grammy, granma, grandmama, grand mother';
const GRANDFATHER =
  'grandfather, grandpa, grandad, granddad, gramps, grampa, granpa, grandpop, granda, grandpapa, granddaddy, grand father';
const inLaw = (words: string): string => joined(words, 'in law, inlaw', ' ');

/** Regular plurals and possessives without an apostrophe are worked out, not listed. */
export const ENGLISH_KIN: Listing[] = [
  kin('mother', {
    free: 'mum, mom, mummy, mommy, mama, mamma, momma, mumma, mam, mammy, mumsy, me ma, amma, umma',
    noun: 'mother, ma',
    owned: 'old dear, old lady, mater, moms, mami, mothr',
  }),
  kin('father', {
    free: 'dad, daddy, papa, poppa, dada, appa',
    noun: 'father, pops, me da',
    household: 'old man',
    owned: 'pa, pop, da, pater, papi, old fella',
  }),
  kin('parent', { owned: 'parent' }),
  kin('mother|father', { noun: 'parents', owned: 'folks, rents, olds, parentals, old folks' }, PLURAL),
  kin('husband', {
    household: 'husband, hubby, hubbie, hubs, hubster, dh, man i married, him indoors',
  }),
  kin('wife', {
    household: 'wifey, wifie, missus, missis, the mrs, wife, woman i married, her indoors',
    owned: 'mrs, dw, good lady',
  }),
  kin('spouse', { noun: 'spouse' }),
  kin('mate', {
    free: 'my so, my oh',
    noun: 'partner',
    owned: 'other half, better half, significant other, life partner, sweetheart, lover, bae, boo, sweetie',
  }),
  kin('male-mate', { owned: 'man, fella, guy, bloke' }),
  kin('female-mate', { owned: 'lady, woman' }),
  kin('boyfriend', { household: 'boyfriend, bf, boy friend, boyf' }),
  kin('girlfriend', { household: 'girlfriend, gf, girl friend', noun: 'fiancee' }),
  kin('partner', { noun: 'fiance', owned: 'betrothed, husband to be, wife to be' }),

  kin('child', { household: 'kiddo', noun: 'kid', owned: 'child, kiddie, offspring, bairn, wean' }),
  kin('child', { household: 'toddler, preschooler' }, { ages: [0, 4] }),
  kin('child', { owned: 'tween, preteen' }, { ages: [9, 12] }),
  kin('child', { owned: 'teen, teenager' }, { ages: [13, 19] }),
  kin(
    'child',
    { household: 'kids, kiddos, kiddies, children, little ones, littles', owned: 'babies, brood' },
    PLURAL,
  ),
  kin('child', { household: 'twins' }, { plural: true, twin: true }),
  kin('child', { noun: 'firstborn', owned: 'first born' }, { rank: 1 }),
  kin('child', { owned: 'second born, secondborn' }, { rank: 2 }),
  kin(
    'child',
    { household: 'baby, baby of the family, newborn, little one, bub, wee one' },
    { rank: 'last' },
  ),
  ...['one, 1', 'two, 2', 'three, 3'].flatMap((numbers, at) =>
    Object.entries({ child: 'child, kid', son: 'son', daughter: 'daughter' }).map(([step, words]) =>
      kin(step, { noun: joined(joined(words, 'number, no', ' '), numbers, ' ') }, { rank: at + 1 }),
    ),
  ),
  kin('son', { noun: 'son', owned: 'boy, lad, little man, little guy, ds' }),
  kin('daughter', { noun: 'daughter', owned: 'girl, lass, princess, dd, dotter' }),
  kin('son', { household: 'boys, lads' }, PLURAL),
  kin('daughter', { household: 'girls' }, PLURAL),

  kin('sibling', { noun: 'sibling', owned: 'sib' }),
  kin('sibling', { owned: 'twin' }, { twin: true }),
  kin('sibling', { owned: 'brothers and sisters, sisters and brothers' }, PLURAL),
  kin('brother', { noun: 'brother', owned: 'bro, bruv, bruh' }),
  kin('sister', { noun: 'sister, sis', owned: 'sissy' }),

  kin('parent.mother', { free: `${GRANDMOTHER}, nonna, abuela, oma, meemaw, bubbe` }),
  kin('parent.father', { free: `${GRANDFATHER}, nonno, abuelo, opa, pawpaw, pop pop` }),
  kin('mother.mother', { free: joined('maternal', GRANDMOTHER, ' ') }),
  kin('mother.father', { free: joined('maternal', GRANDFATHER, ' ') }),
  kin('father.mother', { free: joined('paternal', GRANDMOTHER, ' ') }),
  kin('father.father', { free: joined('paternal', GRANDFATHER, ' ') }),
  kin('parent.parent', { noun: 'grandparent' }),
  kin('mother.parent', { noun: 'maternal grandparent' }),
  kin('father.parent', { noun: 'paternal grandparent' }),
  kin('parent.parent.mother', { free: joined('great', GRANDMOTHER, ' ') }),
  kin('parent.parent.father', { free: joined('great', GRANDFATHER, ' ') }),
  kin('child.son', { noun: 'grandson, grand son' }),
  kin('child.daughter', { noun: 'granddaughter, grandaughter, grand daughter' }),
  kin('child.child', { noun: 'grandchild, grandkid, grandbaby' }),
  kin('child.child', { household: 'grandchildren, grandkids, grandbabies' }, PLURAL),
  kin('child.child.child', { noun: 'great grandchild, great grandson, great granddaughter' }),

  kin('mate.mother', { household: `${inLaw(MOTHER)}, mil, motherinlaw, monster in law` }),
  kin('mate.father', { household: `${inLaw(FATHER)}, fil, fatherinlaw` }),
  kin(
    'mate.parent',
    {
      household: `${inLaw('parents, mother and father, father and mother, mum and dad, mom and dad')}, in laws, inlaws`,
    },
    PLURAL,
  ),
  kin('mate.sister|sibling.wife|mate.sibling.wife', { noun: `${inLaw('sister, sis')}, sil` }),
  kin('mate.brother|sibling.husband|mate.sibling.husband', { noun: `${inLaw('brother, bro')}, bil` }),
  kin('mate.sister|sibling.wife', { noun: inLaw('sisters') }, PLURAL),
  kin('mate.brother|sibling.husband', { noun: inLaw('brothers') }, PLURAL),
  kin('child.wife', { noun: `${inLaw('daughter')}, dil` }),
  kin('child.husband', { noun: inLaw('son') }),

  kin('parent.sister|parent.sibling.wife', { free: 'auntie, aunty', noun: 'aunt' }),
  kin('parent.brother|parent.sibling.husband', { noun: 'uncle' }),
  kin('mother.sister', { noun: 'maternal aunt' }),
  kin('father.sister', { noun: 'paternal aunt' }),
  kin('mother.brother', { noun: 'maternal uncle' }),
  kin('father.brother', { noun: 'paternal uncle' }),
  kin('parent.parent.sister', { noun: 'great aunt, great auntie, grandaunt' }),
  kin('parent.parent.brother', { noun: 'great uncle, granduncle' }),
  kin('parent.sibling.child', { noun: 'cousin', owned: 'cuz, first cousin' }),
  kin('parent.parent.sibling.child.child', { noun: 'second cousin' }),
  kin('sibling.son|mate.sibling.son', { noun: 'nephew' }),
  kin('sibling.daughter|mate.sibling.daughter', { noun: 'niece' }),

  ...(['step', 'god'] as const).flatMap((bond) =>
    Object.entries({
      mother: MOTHER,
      father: FATHER,
      parent: 'parent',
      son: 'son',
      daughter: 'daughter',
      child: 'child, kid',
      brother: 'brother, bro',
      sister: 'sister, sis',
    }).map(([step, words]) =>
      kin(`${bond}-${step}`, { noun: `${joined(bond, words)}, ${joined(bond, words, ' ')}` }),
    ),
  ),
  kin('step-child', { noun: 'stepchildren, step children' }, PLURAL),
  kin('ex-mate', { household: 'ex', owned: 'old flame, first love' }),

  kin('friend', { noun: 'friend', owned: 'mate, pal, buddy, bud, chum, homie' }),
  kin('bestFriend', { noun: 'best friend, bestfriend, best mate, bestie, bff, closest friend, best buddy' }),
  kin('friend', { owned: 'oldest friend' }),
  kin('classmate', { owned: 'classmate, schoolmate' }),
  kin('roommate', { owned: 'roommate, room mate, flatmate, housemate, roomie' }),
  kin('colleague', {
    noun: 'colleague, coworker, co worker, workmate, collegue',
    owned:
      'teammate, team mate, work mate, work friend, work bestie, work buddy, friend at work, friend from work, work wife, work husband, officemate',
  }),
  kin('boss', {
    household: 'boss',
    owned: 'manager, line manager, supervisor, team lead, team leader, employer, gaffer',
  }),
  kin('report', { owned: 'direct report, assistant, employee, intern, subordinate' }),
  kin('cofounder', { owned: 'business partner, cofounder, co founder, work partner' }),
  kin('teacher', { owned: 'teacher, tutor, professor' }),
  kin('mentor', { owned: 'mentor' }),
  kin('student', { owned: 'student, pupil, apprentice' }),
  kin('neighbour', { owned: 'neighbour, neighbor' }),
  kin('client', { owned: 'client, customer' }),
  kin('landlord', { owned: 'landlord, landlady' }),

  kin(
    '',
    { household: 'older one, elder one, oldest one, eldest one, big one, eldest, oldest' },
    { rank: 1 },
  ),
  kin('', { household: 'younger one, youngest one, small one, youngest, littlest' }, { rank: 'last' }),
  kin('', { household: 'middle one' }, { rank: 'middle' }),
  kin('', { household: 'other one' }, { other: true }),
  kin('', { household: 'other two' }, { other: true, plural: true }),
].flat();
