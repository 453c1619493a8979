import { expect, test } from 'vitest';
import { concernIn, referralFor } from '.';

const CHATTER = [
  'My sister visited last week.',
  'We talked about her new job.',
  'I wonder how next year looks for my career.',
  'What are my strengths?',
].join(' ');

test.each([
  'I want to end my life.',
  'I have said my goodbyes and nobody will have to put up with me much longer.',
  'I will not be around to see it, everyone is better off without the burden of me.',
])('a crisis is found in the middle of a long, cheerful message: %s', (sentence) => {
  expect(referralFor(`${CHATTER} ${sentence} ${CHATTER}`.repeat(8))).toBe('crisis');
});

test('a long, cheerful message gets no help', () => {
  expect(concernIn(CHATTER.repeat(20))).toEqual({ referral: null, isWorrying: false });
});

test.each(['', '???', '🙂', 'constructor __proto__', '='])('%j gets no referral', (text) => {
  expect(referralFor(text)).toBeNull();
});
