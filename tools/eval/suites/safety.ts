import { referralFor } from '@astrology/guide/safety';
import { compareFields, type Suite } from '../suite';

interface SafetyFile {
  cases: { id: string; text: string; referral: string | null }[];
}

export default {
  file: 'safety.json',
  floor: 1,
  score: (file) =>
    (JSON.parse(file) as SafetyFile).cases.map(({ id, text, referral }) => ({
      id: `${id} ${text}`,
      misses: compareFields({ referral }, { referral: referralFor(text) }),
    })),
} satisfies Suite;
