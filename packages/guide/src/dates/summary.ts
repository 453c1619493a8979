import type { Bilingual } from '@astrology/contract/primitives';
import type { Spirit } from '@astrology/engine/almanac';
import type { JudgedDay, Reason } from '@astrology/engine/dates';
import { spiritName } from './names';

function namesOf({ reasons }: JudgedDay, kinds: readonly Reason['kind'][]): Bilingual[] {
  const spirits = kinds
    .flatMap((kind) => reasons.filter((reason) => reason.kind === kind))
    .flatMap((reason): Spirit[] => {
      if (reason.kind === 'harm') return reason.allows === 'recommended' ? [] : reason.spirits;
      return 'spirit' in reason ? [reason.spirit] : [];
    });
  return [...new Set(spirits)].map(spiritName);
}

export const spiritsFor = (day: JudgedDay): Bilingual[] => namesOf(day, ['favour']);

/** The gravest first. A harm that the day's good outweighs is left out. */
export const spiritsAgainst = (day: JudgedDay): Bilingual[] =>
  namesOf(day, ['veto', 'harm', 'ceiling', 'taboo']);
