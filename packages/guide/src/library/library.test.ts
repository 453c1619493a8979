import { factsOf } from '@astrology/contract/chat';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SELF } from '../../../contract/test/family';
import { understandTurn } from '../understanding';
import { sentencesIn } from '.';
import { wordQuote } from './reply';

test('a sentence keeps its closing quotation mark', () => {
  expect(sentencesIn('曰：“可。”客问何故？')).toEqual(['曰：“可。”', '客问何故？']);
});

test('unpunctuated text is cut into clause-sized spans', () => {
  const spans = sentencesIn('春木得水而荣者顺也秋金遇火而成器者炼也'.repeat(4));
  expect(spans.slice(0, 2)).toEqual(['春木得水而荣者顺也', '秋金遇火而成器者炼也']);
  expect(Math.max(...sentencesIn('木'.repeat(300)).map(({ length }) => length))).toBeLessThan(30);
});

test('the spans of any text join up to that text', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'木木木木木木木木也，。”】 \n𠀀'), size: 'large' });
  fc.assert(fc.property(anyText, (text) => void expect(sentencesIn(text).join('')).toBe(text)));
});

describe('a reply about a quote', () => {
  const setting = { title: { en: 'A Sample', zh: '样书' }, chapterTitle: '论水', rendering: null, words: [] };
  const reply = (text, changes = {}) => {
    const turn = understandTurn({ text, today: '2027-01-06', people: [SELF], previous: null });
    const quote = { workId: 'sample', passage: '癸水见七杀，*宜*静。', setting: { ...setting, ...changes } };
    return wordQuote(quote, { text, turn, people: [factsOf(SELF)] });
  };

  test('gives its place, its terms and its tie to the chart, and invents no rendering', () => {
    expect(reply('What does this passage mean?').text).toMatch(
      /A Sample 样书.*论水[^]*no modern rendering[^]*Seven Killings 七杀:[^]*Yin Water 癸, which is your own day master/,
    );
  });

  test('labels a machine-made rendering, and keeps it as text', () => {
    const rendering = { text: '[Keep](still)', isMachineMade: true };
    expect(reply('这句话是什么意思？', { rendering }).text).toContain(
      '（机器生成）是：\n\n> \\[Keep\\](still)',
    );
  });

  test('answers its own follow-up, and leaves other subjects to the general writer', () => {
    const [aboutChart, ...others] = reply('What does this passage mean?').details.followUps;
    expect(reply(aboutChart).text).not.toContain('rendering');
    expect(others.map((question) => reply(question))).toEqual([null, null]);
  });
});
