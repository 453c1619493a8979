import { resolveMentions } from '..';
import { FAMILIES } from './families';

export const TODAY = '2027-01-06';

/**
 * Model-written, model-labelled messages, one a line: `family [previous,ids] | message | expected`.
 * In the last part an id is attached, `?a,b` is a question and `+relationship` an offer.
 */
export const casesIn = (file: string) =>
  file
    .trim()
    .split('\n')
    .map((line) => {
      const [setting = '', text = '', expected = ''] = line.split('|').map((part) => part.trim());
      const [name, previous] = setting.split(' ');
      return {
        text,
        archive: FAMILIES[name as keyof typeof FAMILIES],
        previous: previous?.split(','),
        expected: expected
          .split(' ')
          .filter(Boolean)
          .map((part) => part.replace(/(?<=^\?).*/, (ids) => ids.split(',').sort().join()))
          .sort(),
      };
    });

export function outcomeOf({ text, archive, previous }: Omit<ReturnType<typeof casesIn>[number], 'expected'>) {
  const { attach, ask, offer } = resolveMentions(text, archive, { previous, today: TODAY });
  return [
    ...attach,
    ...ask.map(({ candidates }) => `?${[...candidates].sort().join()}`),
    ...offer.map(({ prefill }) => `+${prefill.relationship}`),
  ].sort();
}
