import { wallTimeOf } from '@astrology/engine/civil';
import { solarMomentOfClock } from '@astrology/engine/time';
import { solarStampOf } from '@astrology/guide/systems';
import { i18n } from '../../helpers/i18n';
import { solarTimeLine } from './solarTimeLine';

test.each([
  [
    '1990-06-15',
    '12:00',
    'zone',
    'Clock 12:00 · summer time −60 min · solar offset −130 min → 08:50 (−190 min in all)',
  ],
  ['1990-06-15', '12:00', 'standard', 'Clock 12:00 · solar offset −130 min → 09:50'],
  ['1994-06-15', '00:00', 'zone', 'Clock 00:00 · solar offset −130 min → 21:50 the day before'],
])('%s %s in Ürümqi, read by the %s clock', (date, time, rule, line) => {
  const moment = solarMomentOfClock(
    wallTimeOf(date, time),
    { tzName: 'Asia/Shanghai', longitude: 87.6 },
    rule,
  );
  expect(solarTimeLine(solarStampOf(moment), i18n.getFixedT('en', 'charts'))).toBe(line);
});
