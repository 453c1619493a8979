import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyMoment, momentOf } from '../divination/test/moments';
import { castQimen } from '.';

test('turns the chief star and door in a yin chart', () => {
  expect(castQimen(momentOf('立秋', '戊辰', '丁巳'))).toMatchObject({
    dun: '阴',
    ju: 2,
    yuan: '上',
    chiefStar: { name: '天心', palace: 2 },
    chiefDoor: { name: '开门', palace: 3 },
  });
});

test('a chief door that starts in the centre walks before it lodges', () => {
  expect(castQimen(momentOf('秋分', '乙未', '丁亥'))).toMatchObject({
    chiefStar: { name: '天禽', palace: 1 },
    chiefDoor: { name: '死门', palace: 2 },
  });
});

test('every board holds each star, door, god and stem once, with the first god on the chief star', () => {
  fc.assert(
    fc.property(anyMoment, (moment) => {
      const { palaces, chiefStar } = castQimen(moment);
      expect(new Set(palaces.flatMap(({ star, door, god }) => [star, door, god])).size).toBe(24);
      expect(new Set(palaces.flatMap(({ heaven, rider }) => [heaven, rider ?? heaven])).size).toBe(9);
      expect(palaces.find(({ god }) => god === '值符')?.number).toBe(chiefStar.palace);
    }),
  );
});
