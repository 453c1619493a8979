import type { Bilingual, Language } from '@astrology/contract/primitives';
import type { EvidenceChip } from '@astrology/contract/reply';
import { suggestFollowUps } from './followUps';
import { Narrator } from './grammar';
import { select } from './moves';
import type { Asked } from './outline';
import type { Phrase } from './phrase';
import { Portrait } from './Portrait';
import { outlineOf } from './topics';
import type { Claim, PlanRequest, ReplyPlan } from './types';
import { Unsaid } from './Unsaid';

/** How many earlier replies a new one avoids repeating. */
export const HISTORY_REPLIES = 12;
const EVIDENCE_CHIPS = 4;

const evidenceOf = ({ evidence }: Phrase): Bilingual | null =>
  evidence && 'line' in evidence ? new Narrator().sentence(evidence) : (evidence ?? null);

function chipsFor(spoken: readonly Phrase[], language: Language): EvidenceChip[] {
  const chips = spoken.flatMap((each) => {
    const [label, person] = [evidenceOf(each)?.[language], each.about];
    if (!label || !person) return [];
    return { label: person.isReader ? label : `${person.name} · ${label}`, personId: person.id };
  });
  return [...new Map(chips.map((chip) => [chip.label, chip])).values()].slice(0, EVIDENCE_CHIPS);
}

function askedIn({ people, ...request }: PlanRequest): Asked {
  const portraits = people.map((facts) => new Portrait(facts, request.today));
  const subjects = request.turn.subjects.flatMap((id) => portraits.filter((person) => person.id === id));
  return { ...request, subjects, reader: portraits.find(({ isReader }) => isReader) };
}

/** Decides all that a reply says. Language plays no part in it, so both languages get the same verdict. */
export function planReply(request: PlanRequest): ReplyPlan {
  const { language, move } = request.turn;
  const asked = askedIn(request);
  const outline = outlineOf(asked);
  const unsaid = new Unsaid(request.history);
  const {
    opening,
    items = [],
    readings = [],
    reasons = [],
    caveats = [],
    ...rest
  } = select(outline, unsaid, asked);

  const narrator = new Narrator({
    namesEachTime: asked.subjects.filter(({ isReader }) => !isReader).length > 1,
  });
  const claimsOf = (kind: Claim['kind'], spoken: Phrase[]): Claim[] =>
    spoken.map((each) => ({ kind, text: narrator.sentence(each), evidence: evidenceOf(each) }));
  const verdict = { stance: outline.stance, text: narrator.sentence(opening) };
  const claims = [
    ...claimsOf('item', items),
    ...claimsOf('reading', readings),
    ...claimsOf('reason', reasons),
    ...claimsOf('caveat', caveats),
  ];
  const { classic, advice = [], questions: [question] = [] } = rest;
  const showsCharts = !move || move === 'compare' || move === 'why';
  return {
    language,
    kind: outline.kind ?? 'reading',
    verdict,
    claims,
    advice: advice.map((each) => narrator.sentence(each)),
    classic: classic ? narrator.sentence(classic.spoken) : null,
    question: question ? narrator.sentence(question) : null,
    details: {
      followUps: suggestFollowUps(outline.followUps, asked, unsaid),
      // The main reason keeps its chip after its sentence has been used.
      evidence: chipsFor(
        [opening, ...(outline.reasons ?? []).slice(0, 1).flat(), ...reasons, ...readings],
        language,
      ),
      ...(showsCharts && { balances: outline.balances, timeline: outline.timeline }),
      citations: classic && [{ ...classic.idea.citation, label: classic.idea.source[language] }],
      practice: advice[0] && new Narrator().sentence(advice[0])[language],
      said: [...unsaid.said],
    },
  };
}
