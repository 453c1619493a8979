import type { Pillar } from '@astrology/engine/ganzhi';
import { castLiuren, lessonsOf, transmissionsOf, type Lesson } from '@astrology/engine/liuren';
import { boardSuite, momentOf, type MomentInput } from '../boards';

const written = ({ upper, lower }: Lesson): string => upper + lower;

export default boardSuite('liuren.json', (input: MomentInput | { day: Pillar; offset: number }) => {
  if ('offset' in input) {
    const { method, branches } = transmissionsOf(input.day, input.offset);
    return {
      lessons: lessonsOf(input.day, input.offset).map(written),
      transmissions: branches.join(''),
      method,
    };
  }
  const { monthGeneral, turn, seats, lessons, method, transmissions, voids } = castLiuren(momentOf(input));
  return {
    monthGeneral,
    offset: turn,
    heaven: Object.values(seats)
      .map(({ heaven }) => heaven)
      .join(''),
    generals: Object.values(seats).map(({ general }) => general),
    lessons: lessons.map(written),
    method,
    transmissions: transmissions.map(({ branch }) => branch).join(''),
    transmissionGenerals: transmissions.map(({ general }) => general),
    transmissionRelatives: transmissions.map(({ relative }) => relative),
    transmissionStems: transmissions.map(({ stem }) => stem),
    void: voids.join(''),
  };
});
