import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sentencesOf } from './sentences';

async function split(pieces) {
  const sentences = [];
  for await (const sentence of sentencesOf(pieces)) sentences.push(sentence);
  return sentences;
}

test.each([
  [['It starts at 3.5 years. ', 'Ask Dr. Li! ', 'Why?']],
  [['**你是辛金。**', '他说：“好。走吧。”', '然后呢？']],
  [['Two things:\n', '1. Rest.\n', '2. Walk.\n\n', '**Then** see.']],
  [['It says, "Be still. Then act." ', 'Try it.']],
])('splits %j however the text arrives', async (sentences) => {
  expect(await split([sentences.join('')])).toEqual(sentences);
  expect(await split([...sentences.join('')])).toEqual(sentences);
});

test('loses no character', () => {
  const piece = fc.string({ unit: fc.constantFrom(...'ab 1.!?\n"“”。金*') });
  return fc.assert(
    fc.asyncProperty(fc.array(piece), async (pieces) => (await split(pieces)).join('') === pieces.join('')),
  );
});
