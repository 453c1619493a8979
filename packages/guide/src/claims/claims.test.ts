import { readFileSync } from 'node:fs';
import * as ganzhi from '@astrology/engine/ganzhi';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ANIMAL_NAMES, ELEMENT_NAMES, baziTermName, labelOf, pillarName, signName } from '../terms';
import { claimChecker } from '.';
import { PINYIN } from './vocabulary/statements';

const today = '2027-01-06';
const FACT = /\{(.+?)(?::(\w+))?\}/g;

const linesOf = (name) =>
  readFileSync(new URL(`fixtures/${name}.txt`, import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'));

const couple = (mine, his) => [
  { name: 'Nina', isSelf: true, relationship: 'self', gender: 'female', pillars: mine },
  { name: 'Tom Reed', isSelf: false, relationship: 'spouse', gender: 'male', pillars: his },
];

const pinyinOf = (sign) => PINYIN[ganzhi.isStem(sign) ? 'stems' : 'branches'][ganzhi.indexOfSign(sign)];
const nameOf = (value) =>
  value.length === 1 ? signName(value) : ganzhi.isPillar(value) ? pillarName(value) : baziTermName(value);
const STYLES = {
  plain: (value) => value,
  en: (value) => nameOf(value).en,
  label: (value) => labelOf(nameOf(value), 'en'),
  pinyin: (value) => [...value].map(pinyinOf).join(' '),
  zh: (sign) => sign + ELEMENT_NAMES[ganzhi.elementOf(sign)].zh,
  animal: (branch) => ANIMAL_NAMES[ganzhi.animalOf(branch)].zh,
};

function factOf(path, [mine, his]) {
  const pillars = path.startsWith('tom.') ? his : mine;
  const [position, part = 'pillar'] = path.replace('tom.', '').split('.');
  const pillar = pillars[position] ?? ganzhi.pillarOfYear(Number(position));
  return { pillar, stem: pillar[0], branch: pillar[1], god: ganzhi.tenGodOf(pillars.day[0], pillar[0]) }[
    part
  ];
}

/** Fills a template, moving its last fact `shift` places round that fact's cycle. */
function fill(template, charts, shift) {
  return template.replace(FACT, (_, path, style = 'plain', position) => {
    const fact = factOf(path, charts);
    const cycle = [ganzhi.STEMS, ganzhi.BRANCHES, ganzhi.PILLARS, ganzhi.TEN_GODS].find((each) =>
      each.includes(fact),
    );
    return STYLES[style](
      ganzhi.cyclic(cycle, cycle.indexOf(fact) + (position === template.lastIndexOf('{') ? shift : 0)),
    );
  });
}

describe('statements about random charts', () => {
  const pillar = fc.constantFrom(...ganzhi.PILLARS);
  const chart = fc.record({ year: pillar, month: pillar, day: pillar, hour: pillar });

  it.each(linesOf('statements'))('passes when true and stops when false: %s', (template) => {
    fc.assert(
      fc.property(chart, chart, fc.integer({ min: 1, max: 9 }), (mine, his, shift) => {
        const check = (sentence) => claimChecker({ people: couple(mine, his), today })(sentence);
        const [truth, planted] = [0, shift].map((each) => fill(template, [mine, his], each));
        expect(check(truth), truth).toBeNull();
        expect(check(planted), planted).not.toBeNull();
      }),
      { numRuns: 30 },
    );
  });
});

describe('a reply', () => {
  const people = couple(
    { year: '庚午', month: '壬午', day: '辛亥', hour: '壬辰' },
    { year: '丙寅', month: '丁酉', day: '丁丑', hour: null },
  );

  it.each(linesOf('sentences').map((line) => line.split(' | ')))('has fault %s in: %s', (fault, sentence) => {
    expect(claimChecker({ people, today })(sentence) ?? 'none').toBe(fault);
  });

  it.each([
    ['true', 0.99],
    ['false', 0.97],
  ])('in free wording is judged %s at a rate of %f or more', (truth, floor) => {
    const sentences = linesOf('replies').flatMap((line) => line.split(`${truth} | `)[1] ?? []);
    const missed = sentences.filter(
      (sentence) => String(!claimChecker({ people, today })(sentence)) !== truth,
    );
    expect(1 - missed.length / sentences.length, missed.join('\n')).toBeGreaterThanOrEqual(floor);
  });

  it('remembers whom the last sentence was about', () => {
    const check = claimChecker({ people, today });
    expect(['Now for Tom.', 'The day master is 丁.', 'The day pillar is 辛亥.'].map(check)).toEqual([
      null,
      null,
      'pillar',
    ]);
  });

  it('may not give an hour pillar to someone whose hour is unknown', () => {
    expect(claimChecker({ people, today })('His hour pillar is 壬辰.')).toBe('pillar');
  });

  it('may quote an attached passage, in either script', () => {
    const check = claimChecker({ people, today, quotations: ['辛金軟弱，溫潤而清。'] });
    expect(check('《滴天髓》说：“辛金软弱，温润而清。”')).toBeNull();
  });

  it('may not invent a quotation on the line after its source', () => {
    const check = claimChecker({ people, today });
    expect(['Liu Bowen puts it this way:', '> Soft metal outlasts the sword.'].map(check)).toEqual([
      null,
      'quotation',
    ]);
  });
});
