import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { resolveMentions } from '.';
import { casesIn, outcomeOf } from './test/cases';

const casesOf = (name) => casesIn(readFileSync(new URL(`test/${name}.txt`, import.meta.url), 'utf8'));
const CASES = casesOf('messages');
const fullWidth = (text) =>
  text.replace(/[!-~]/g, (each) => String.fromCharCode(each.charCodeAt(0) + 0xfee0));

test.each(CASES)('$text', ({ expected, ...message }) => {
  expect(outcomeOf(message)).toEqual(expected);
});

// When one of these starts to pass, move it to messages.txt.
test.each(casesOf('knownMisses'))('still misses: $text', ({ expected, ...message }) => {
  expect(outcomeOf(message)).not.toEqual(expected);
});

test('width, apostrophes, spare spaces and the archive’s order change nothing', () => {
  for (const { expected, text, archive, previous } of CASES) {
    for (const typed of [fullWidth(text), text.replaceAll("'", '’'), ` ${text.replaceAll(' ', '  ')} `])
      expect(outcomeOf({ text: typed, archive: archive.toReversed(), previous }), typed).toEqual(expected);
  }
});

test('a half-typed or garbled message attaches only other people from the archive', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...CASES),
      fc.nat(60),
      fc.string({ unit: 'binary' }),
      ({ text, archive }, typed, noise) => {
        const others = archive.filter(({ relationship }) => relationship !== 'self').map(({ id }) => id);
        expect(others).toEqual(
          expect.arrayContaining(resolveMentions(text.slice(0, typed) + noise, archive).attach),
        );
      },
    ),
  );
});
