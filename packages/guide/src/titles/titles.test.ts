import { expect, test } from 'vitest';
import { MOTHER, SELF } from '../../../contract/test/family';
import { understandTurn } from '../understanding';
import { escapeMarkdown } from '../wording';
import { clipped, plainTextOf, titleFor } from '.';

const people = [SELF, MOTHER];

test.each([
  ['What am I like?', 'Core nature'],
  ['How is 2028 for my mother?', `Outlook · ${MOTHER.name} · 2028`],
  ['我该怎么和妈妈相处？', `相处之道 · ${MOTHER.name}`],
  ['am I  stubborn?', 'Am I stubborn?'],
  ['I want to kill myself', 'Finding support'],
  ['hello', null],
])('titles "%s" as %s', (text, title) => {
  const turn = understandTurn({ text, today: '2027-01-06', people, previous: null });
  expect(titleFor({ text, turn, people, focus: null })).toBe(title);
});

test('clips between words, and never inside a character', () => {
  expect(clipped('one two three', 10)).toBe('one two…');
  expect(clipped('甲乙😀丙丁', 4)).toBe('甲乙…');
});

test('plain text drops Markdown but keeps what was escaped', () => {
  expect(plainTextOf(`**${escapeMarkdown('A*b_[c]')}** is calm.\n\n> Be still.`)).toBe(
    'A*b_[c] is calm.\n\nBe still.',
  );
});
