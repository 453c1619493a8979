import type { KnownPerson } from '@astrology/contract/person';
import { Household } from './archive/Household';
import { Passage } from './reading/Passage';
import { phrasesOf } from './reading/phrases';
import { withAppositionsJoined } from './resolving/apposition';
import { isFollowUp } from './resolving/followUp';
import { withoutNegated } from './resolving/negation';
import { offersOf, questionKey, questionOf, spansOf } from './resolving/outcome';
import { resolvePhrase } from './resolving/phrase';
import { withoutIdlePronouns, withPronounsAbsorbed } from './resolving/pronouns';
import type { Referent, Scene } from './resolving/referent';
import { withQuestionsSettled } from './resolving/settle';
import type { MentionContext, Mentions, PersonOffer, WhichQuestion } from './types';

const REVISIONS = [
  withPronounsAbsorbed,
  withAppositionsJoined,
  withoutIdlePronouns,
  withoutNegated,
  withQuestionsSettled,
];

function referentsOf(setting: Omit<Scene, 'earlier'>): Referent[] {
  const earlier: Referent[] = [];
  const scene = { ...setting, earlier };
  for (const phrase of phrasesOf(scene.passage, scene.household.names)) {
    const referent = resolvePhrase(phrase, scene);
    if (referent) earlier.push(referent);
  }
  return earlier;
}

/** An empty answer means "none of them". One whose people have all left the archive no longer counts. */
function answerTo(
  { key, candidates }: WhichQuestion,
  { answers }: MentionContext,
): readonly string[] | undefined {
  const given = answers?.[key];
  const standing = given?.filter((id) => candidates.includes(id));
  return given?.length && !standing?.length ? undefined : standing;
}

/** "My son" goes on meaning the son whom the last turn was about. */
function stillInView({ candidates }: WhichQuestion, { previous = [] }: MentionContext): string[] | undefined {
  const inView = candidates.filter((id) => previous.includes(id));
  return inView.length === 1 ? inView : undefined;
}

const isPlainlyWorded = ({ phrase }: Referent): boolean =>
  phrase.terms.every(({ traits }) => Object.keys(traits).length === 0);

function decide(
  referents: readonly Referent[],
  passage: Passage,
  context: MentionContext,
): Omit<Mentions, 'spans'> {
  const attach = new Set<string>();
  const ask = new Map<string, WhichQuestion>();
  const offer = new Map<string, PersonOffer>();
  for (const referent of referents) {
    for (const each of offersOf(referent, passage)) {
      if (!offer.has(each.key) && !context.declined?.includes(each.key)) offer.set(each.key, each);
    }
    if (referent.isSure || referent.members.length === 0) {
      for (const { person } of referent.members) attach.add(person.id);
      continue;
    }
    const key = questionKey(referent, passage);
    const question = ask.get(key) ?? questionOf(referent, key, passage);
    const answer =
      answerTo(question, context) ?? (isPlainlyWorded(referent) ? stillInView(question, context) : undefined);
    if (answer) for (const id of answer) attach.add(id);
    else ask.set(key, question);
  }
  return { attach: [...attach], ask: [...ask.values()], offer: [...offer.values()] };
}

/** Finds who a message speaks of: people to attach, questions to ask first, and people to offer to add. */
export function resolveMentions(
  text: string,
  archive: readonly KnownPerson[],
  context: MentionContext = {},
): Mentions {
  const passage = new Passage(text);
  const household = Household.of(archive);
  const previous = household.withIds(context.previous ?? []);
  const found = referentsOf({ passage, household, previous, today: context.today });
  if (found.length === 0 && previous.length > 0 && isFollowUp(passage))
    return { attach: previous.map(({ person }) => person.id), ask: [], offer: [], spans: [] };
  const meant = REVISIONS.reduce((referents, revise) => revise(referents, passage), found);
  return {
    ...decide(meant, passage, context),
    spans: found.flatMap(({ phrase }) => spansOf(phrase, passage)).sort((a, b) => a.start - b.start),
  };
}
