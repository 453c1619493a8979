import { classify, featuresOf } from '@astrology/guide/classifier';
import { expect, test } from 'vitest';
import { train } from './train';

const EXAMPLES = Object.entries({
  wet: ['it is raining', 'rain again', 'a rainy day', '今天下雨', '又下雨了'],
  dry: ['it is sunny', 'sun again', 'a sunny day', '今天晴天', '又是晴天'],
}).flatMap(([label, texts]) => texts.map((text) => ({ label, features: featuresOf(text, []) })));

test.each([
  ['rained all night', 'wet'],
  ['明天会是晴天吗', 'dry'],
])('a classifier carries what it learnt over to "%s"', (text, label) => {
  expect(classify(train(EXAMPLES, 100), featuresOf(text, [])).get(label)).toBeGreaterThan(0.7);
});

test('training keeps to its size, and gives the same weights each time', () => {
  expect(train(EXAMPLES, 10).rows.match(/;/g).length).toBeLessThanOrEqual(10);
  expect(train(EXAMPLES, 10)).toEqual(train(EXAMPLES, 10));
});
