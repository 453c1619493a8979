import { solarTerm } from '@astrology/engine/calendar';
import { compareFields, compareWithin, csvRows, type Suite } from '../suite';

/** Later instants rest on a forecast of the Earth's rotation, on which sources differ. */
const LAST_MEASURED_YEAR = 2026;

export default {
  file: 'solar-terms.csv',
  floor: 1,
  score: (text) =>
    csvRows<'year' | 'index' | 'name' | 'utc'>(text).map(({ year, index, name, utc }) => {
      const term = solarTerm(Number(year), Number(index));
      const seconds = term.year <= LAST_MEASURED_YEAR ? 5 : 180;
      return {
        id: `${year} ${name}`,
        misses: [
          ...compareFields({ name }, term),
          ...compareWithin('utc', Date.parse(utc), term.instant, seconds * 1000),
        ],
      };
    }),
} satisfies Suite;
