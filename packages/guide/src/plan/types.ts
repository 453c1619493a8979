import type { PersonFacts } from '@astrology/contract/bazi';
import type { Bilingual, Language } from '@astrology/contract/primitives';
import type { ReplyDetails } from '@astrology/contract/reply';
import type { Turn } from '@astrology/contract/turn';
import type { CivilDate } from '@astrology/engine/civil';

export interface Recollection {
  personIds: string[];
  topic: string;
  question: string;
  practice: string | null;
}

export interface PlanRequest {
  turn: Turn;
  /** The turn's subjects and the user, in any order. */
  people: readonly PersonFacts[];
  today: CivilDate;
  /** The details of this conversation's latest replies, oldest first. */
  history: readonly ReplyDetails[];
  /** From other conversations, the latest first. */
  memory: readonly Recollection[];
}

export interface Claim {
  /** A reading says what is so, a reason where the chart shows it; items make a list. */
  kind: 'reading' | 'reason' | 'item' | 'caveat';
  text: Bilingual;
  evidence: Bilingual | null;
}

/** All that a reply says, in both languages, as plain text. */
export interface ReplyPlan {
  language: Language;
  /** `unplaced` is a question that the planner could not place; a `referral` must get no verdict. */
  kind: 'reading' | 'talk' | 'referral' | 'unplaced';
  /** `stance` is the answer as a code, such as `yes` or `testing`. */
  verdict: { stance: string; text: Bilingual };
  claims: Claim[];
  /** One practice, then how hard to push it. */
  advice: Bilingual[];
  classic: Bilingual | null;
  question: Bilingual | null;
  details: ReplyDetails;
}
