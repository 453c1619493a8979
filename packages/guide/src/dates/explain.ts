import type { Citation } from '@astrology/contract/library';
import type { Language } from '@astrology/contract/primitives';
import type { JudgedDay, Purpose, Reason } from '@astrology/engine/dates';
import { bookSentence } from './bookSentences';
import { personalSentence } from './personalSentences';
import { SOURCES, sourceKeyOf } from './sources';

/** In the order that a reader needs them. */
const BEARINGS = ['rulesOut', 'holdsBack', 'helps', 'cautions', 'scoring'] as const;
export type Bearing = (typeof BEARINGS)[number];

export interface Audience {
  purpose: Purpose;
  language: Language;
  /** Anyone not named here is addressed as "you". */
  people: readonly { id: string; name: string }[];
}

export interface ExplainedReason {
  text: string;
  bearing: Bearing;
  points: number;
  personId: string | null;
  source: string;
  citation: Citation | null;
}

function bearingOf({ kind, allows, points }: Reason): Bearing {
  if (allows !== 'recommended') return allows === 'avoid' ? 'rulesOut' : 'holdsBack';
  if (kind === 'base' || kind === 'limit') return 'scoring';
  return points < 0 || kind === 'taboo' || kind === 'harm' || kind === 'lifted' ? 'cautions' : 'helps';
}

/** Every reason as a sentence with its source, what decided the day first. */
export function explainDay(day: JudgedDay, { purpose, language, people }: Audience): ExplainedReason[] {
  return day.reasons
    .map((reason): ExplainedReason => {
      const isPersonal = 'personId' in reason;
      const text = isPersonal
        ? personalSentence(
            reason,
            day.pillar,
            language,
            people.find(({ id }) => id === reason.personId)?.name,
          )
        : bookSentence(reason, day, purpose)[language];
      const { label, citation } = SOURCES[sourceKeyOf(reason, purpose)];
      return {
        text,
        bearing: bearingOf(reason),
        points: reason.points,
        personId: isPersonal ? reason.personId : null,
        source: label[language],
        citation,
      };
    })
    .sort((a, b) => BEARINGS.indexOf(a.bearing) - BEARINGS.indexOf(b.bearing));
}

/** The short version: what stops a day, or else its first merit, its best personal fit and its worst drawback. */
export function mainReasons(reasons: readonly ExplainedReason[]): ExplainedReason[] {
  const [first] = reasons;
  if (first?.bearing !== 'helps')
    return reasons.filter(({ bearing }) => bearing === first?.bearing).slice(0, 3);
  const byPoints = [...reasons].sort((a, b) => b.points - a.points);
  const fit = byPoints.find(({ personId, points }) => personId !== null && points > 0);
  const drawback = byPoints.filter(({ points }) => points < -3).at(-1);
  return [first, fit, drawback].filter((reason) => reason !== undefined);
}

export const withSource = ({ text, source }: ExplainedReason, language: Language): string =>
  language === 'zh' ? `${text}（${source}）` : `${text} (${source})`;
