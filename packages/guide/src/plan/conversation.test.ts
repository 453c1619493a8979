import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MOTHER, SELF, person } from '../../../contract/test/family';
import { anyPerson } from '../../../contract/test/randomPeople';
import { conversation } from '../../test/conversation';
import { sentencesIn, sharedSentences } from '../../test/sameness';
import { FOLLOW_UPS } from '../content/followUps';
import { Narrator } from './grammar';
import { together } from './names';

const anySelf = anyPerson({ id: 'self', name: 'Mei', relationship: 'self' });
/** 庚午 壬午 辛亥 壬辰 */
const WEI = person({
  id: 'self',
  relationship: 'self',
  gender: 'male',
  birthDate: '1990-06-15',
  birthTime: '12:00',
  longitude: 87.6,
});

// prettier-ignore
const QUESTIONS = [
  ['What am I like?', '我是什么性格？'], ['What are my blind spots?', '我的盲点是什么？'], ['Am I stubborn?', '我固执吗？'],
  ['How is this year?', '今年运势怎么样？'], ['How is my next decade?', '我下一步大运怎么样？'],
  ['When does it ease?', '什么时候能轻松一些？'], ['What should I cultivate?', '我最该培养什么？'],
  ['How do I stop procrastinating?', '我怎么才能不拖延？'], ['What work suits me?', '我适合什么工作？'],
  ['How do I get along with my mother?', '我和我妈怎么相处？'], ['Should I change jobs?', '我该不该换工作？'],
];
const MOVES = [
  'Why?',
  'Say more',
  'Simpler, please',
  'Give me an example',
  'That’s not me',
  'And next year?',
  'What about my mother?',
];

test.for(QUESTIONS)(
  'two charts asked “%s” share under a quarter of their sentences',
  async ([question], { annotate }) => {
    const replies = fc
      .sample(
        fc.tuple(anySelf, anyPerson({ id: 'mother', name: 'Lan', relationship: 'mother', gender: 'female' })),
        200,
      )
      .map((family) => conversation(family)(question).text);
    const share = sharedSentences(replies);
    await annotate(share.toFixed(3));
    expect(share).toBeLessThan(0.25);
  },
);

test('no sentence is said twice in twelve turns', () => {
  const anyTalk = fc.array(fc.constantFrom(...QUESTIONS.map(([en]) => en), ...MOVES, ...MOVES), {
    minLength: 11,
    maxLength: 11,
  });
  const insistent = [...MOVES, 'What am I like?'].map((text) => [SELF, Array(11).fill(text)]);
  fc.assert(
    fc.property(anySelf, anyTalk, (self, questions) => {
      const ask = conversation([self, MOTHER]);
      const said = ['What am I like?', ...questions].flatMap((question) => sentencesIn(ask(question).text));
      expect(said.filter((sentence, index) => said.indexOf(sentence) !== index)).toEqual([]);
    }),
    { numRuns: Number(process.env.RUNS ?? 60), examples: insistent },
  );
});

test.each(QUESTIONS)('“%s” and “%s” get the same verdict, each in its own language', (english, chinese) => {
  for (const self of fc.sample(anySelf, 5)) {
    const [en, zh] = [english, chinese].map((question) => conversation([self, MOTHER])(question));
    expect(zh.plan.verdict).toEqual(en.plan.verdict);
    expect(en.text).toContain(en.plan.verdict.text.en);
    expect(zh.text).toContain(zh.plan.verdict.text.zh);
  }
});

describe('a suggested follow-up is understood as what it stands for', () => {
  const OUTLOOKS = ['nextYear', 'decade', 'nextDecade'];
  const [self, mother] = [SELF, MOTHER].map((each) => ({ ...each, isReader: each.isSelf }));
  const keys = Object.keys(FOLLOW_UPS).filter((key) => key !== 'hasTerm');
  test.each(keys)('%s', (key) => {
    for (const [about, opening] of [
      [self, 'What am I like?'],
      [mother, 'What is my mother like?'],
    ]) {
      const slots = { both: together([self, mother], true) };
      const spoken = new Narrator({ asUser: true, pronounsOnly: true }).sentence({
        line: FOLLOW_UPS[key],
        about,
        slots,
      });
      for (const text of Object.values(spoken)) {
        const ask = conversation([SELF, MOTHER]);
        ask(opening);
        const { move, facet, subjects } = ask(text).turn;
        expect(move ?? facet, text).toBe(OUTLOOKS.includes(key) ? 'outlook' : key);
        expect(subjects, text).toContain(about.id);
      }
    }
  });
});

test('a clash with bosses is answered from the stems, with a practice and a question', () => {
  const { text, details } = conversation([WEI])('Why do I clash with every boss?');
  expect(text).toMatch(/^Friction with a boss[^]*Yin Metal 辛 born in summer[^]*Hurting Officer 伤官[^]*\?$/);
  expect(text).toContain(details.practice);
  expect(details.evidence).toContainEqual({
    label: 'Hurting Officer 伤官 · month stem 壬',
    personId: 'self',
  });
});

test('before the Start of Spring, a year’s reading says where the year turns', () => {
  expect(conversation([WEI])('How is this year?').text).toContain(
    'turns on 4 February, so until then the year is still Fire Horse 丙午',
  );
  expect(conversation([WEI], { today: '2027-03-01' })('How is this year?').text).not.toContain('丙午');
});

test('“when does it ease?” gets supportive months that are not yet over', () => {
  for (const self of fc.sample(anySelf, 30)) {
    const { text, details } = conversation([self])('When does it ease?');
    const window = details.timeline.spans.filter(({ inFocus }) => inFocus);
    expect(text).toMatch(/^[^.]*\d+ [A-Z][a-z]+/);
    expect(window.every(({ tone, to }) => tone === 'helpful' && to >= '2027-01-06')).toBe(true);
  }
});

test('growth cites a classic, and builds on a practice from another conversation', () => {
  const first = conversation([WEI])('What should I cultivate?');
  expect(first.text).toContain(first.details.citations[0].label);
  const memory = [{ personIds: ['self'], topic: 'growth', question: '', practice: first.details.practice }];
  const later = conversation([WEI], { memory })('What should I cultivate?');
  expect(later.details.practice).not.toBe(first.details.practice);
  expect(later.text).toContain('In an earlier conversation');
});

test('disagreement is conceded, with the runner-up and the birth hour', () => {
  const ask = conversation([WEI]);
  ask('What am I like?');
  expect(ask('That’s not me').text).toMatch(/^Then trust what you know[^]*Seven Killings[^]*birth time/);
});

test('what is not understood gets no reading', () => {
  const { plan } = conversation([WEI])('Blorp the fizzle');
  expect(plan).toMatchObject({ kind: 'unplaced', claims: [{ evidence: null }] });
});

test('a name stays text', () => {
  const mother = { ...MOTHER, name: '*you~* {god} [x](y)' };
  expect(conversation([SELF, mother])('What is my mother like?').text).toContain(
    '\\*you\\~\\* {god} \\[x\\](y)',
  );
});

test('“who does she take after?” names the nearer of the two, whatever was asked before', () => {
  const ask = conversation([
    SELF,
    MOTHER,
    person({ id: 'Bo', relationship: 'child', birthDate: '2016-04-02' }),
  ]);
  ask('What should I cultivate?');
  expect(ask('Is Bo more like me or my mother?').text).toMatch(
    /^[^.]*Bo is nearer in nature to (you than to Lan|Lan than to you)\./,
  );
});

test('a new decision is not read in periods compared earlier', () => {
  const ask = conversation([WEI]);
  ask('2026 against 2028');
  expect(ask('Should I quit my job?').turn.periods).toEqual([]);
});

test('a message that is not understood says so, and points to help', () => {
  expect(conversation([WEI])('purple monkey dishwasher').text).toMatch(/^I did not understand.*life-buoy/);
});

test.each([
  ['Should I be worried?', /^A chart is no reason to worry/],
  ['我命是不是不好', /^命盘没有好坏之判/],
  ['I don’t know my birth time, does that matter?', /^The birth hour gives one pillar/],
])('“%s” is answered before any reading', (question, opening) => {
  expect(conversation([WEI])(question).text).toMatch(opening);
});

test.each([
  ['最近觉得自己很多余，明年会好起来吗', SELF],
  ['她最近觉得自己很没用，明年会好起来吗', MOTHER],
])('after a question about the mother, “%s” is read for the one who feels it', (text, { id }) => {
  const ask = conversation([SELF, MOTHER]);
  ask('我妈今年怎么样？');
  expect(ask(text).turn.subjects).toEqual([id]);
});
