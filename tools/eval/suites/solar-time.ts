import { MINUTE_MS, wallTimeOf } from '@astrology/engine/civil';
import { equationOfTime, readClock, solarMomentOfClock, type SolarMoment } from '@astrology/engine/time';
import { compareFields, compareWithin, type Suite } from '../suite';

interface Expected {
  utcOffsetSeconds: number;
  utc: string;
  equationOfTimeMinutes: number;
  trueSolarTime: string;
  offsetMinutes: number;
}

interface Case {
  id: string;
  input: { date: string; time: string; zone: string; longitude: number };
  expected: Expected & { clock: string };
  alternative?: Expected;
}

function compareMoment(expected: Expected, { instant, clock, solar, offsetMinutes }: SolarMoment): string[] {
  const minutes = expected.utcOffsetSeconds % 60 === 0 ? 0.5 : 1;
  return [
    ...compareWithin('utc', Date.parse(expected.utc), instant, MINUTE_MS),
    ...compareWithin('utcOffsetSeconds', expected.utcOffsetSeconds, (clock - instant) / 1000, minutes * 60),
    ...compareWithin('equationOfTime', expected.equationOfTimeMinutes, equationOfTime(instant), minutes),
    ...compareWithin('trueSolarTime', Date.parse(`${expected.trueSolarTime}Z`), solar, minutes * MINUTE_MS),
    ...compareWithin('offsetMinutes', expected.offsetMinutes, offsetMinutes, minutes),
  ];
}

export default {
  file: 'solar-time.json',
  floor: 1,
  score: (text) =>
    (JSON.parse(text) as Case[]).map(({ id, input, expected, alternative }) => {
      const clock = wallTimeOf(input.date, input.time);
      const place = { tzName: input.zone, longitude: input.longitude };
      const misses = [
        ...compareFields({ kind: expected.clock }, readClock(input.zone, clock)),
        ...compareMoment(expected, solarMomentOfClock(clock, place)),
        ...(alternative ? compareMoment(alternative, solarMomentOfClock(clock, place, 'after')) : []),
      ];
      return { id, misses };
    }),
} satisfies Suite;
