import type { CivilDate } from '@astrology/engine/civil';
import { TEN_GODS, cyclic, roleOfGod, type TenGod } from '@astrology/engine/ganzhi';
import { FACTS, METHOD, YEAR_START, YEAR_START_REASONS } from '../../content/facts';
import { GODS } from '../../content/gods';
import { entriesIn, glossaryEntry, type GlossaryEntry } from '../../glossary';
import { godLabel, labelled } from '../names';
import { onlyIf, type Outline } from '../outline';
import { phrase, type Phrase, type Slots } from '../phrase';
import { yearTurnSlots } from './timing/yearTurn';

const entrySlots = ({ name, definition }: GlossaryEntry): Slots => ({
  term: labelled(name),
  line: [definition.en, definition.zh],
});

const godSlots = (god: TenGod): Slots => ({
  term: godLabel(god),
  plain: GODS[god].plain,
  theme: GODS[god].period.theme,
});

function siblingNote([first, second]: TenGod[]): Phrase[] {
  if (!first || !second || roleOfGod(first) !== roleOfGod(second)) return [];
  const gists = { firstGist: GODS[first].gist, secondGist: GODS[second].gist };
  return [phrase(FACTS.siblings, { first: godLabel(first), second: godLabel(second), ...gists })];
}

export function definitionOutline(terms: readonly string[]): Outline {
  const entries = terms.flatMap((term) => glossaryEntry(term) ?? []);
  const [verdict, ...others] = entries.map((entry) => phrase(FACTS.definition, entrySlots(entry)));
  if (!verdict)
    return { kind: 'unplaced', stance: 'unknown', verdict: phrase(FACTS.unknownTerm), followUps: [] };

  const gods = terms.flatMap((term) => TEN_GODS.filter((god) => god === term));
  const related = entries.flatMap(({ definition }) => entriesIn(definition.en));
  return {
    stance: 'define',
    verdict,
    readings: [
      ...others,
      ...siblingNote(gods),
      ...gods.map((god) => phrase(FACTS.inPeriod, godSlots(god))),
      ...onlyIf(gods.length, phrase(FACTS.neutral)),
      ...related.map((entry) => phrase(FACTS.related, entrySlots(entry))),
    ],
    plain: gods.map((god) => phrase(FACTS.inPerson, godSlots(god))),
    examples: gods.map((god) => phrase(FACTS.imagine, { ...godSlots(god), line: GODS[god].scenes.daily })),
    followUps: ['hasTerm', 'usefulGod', 'core'],
  };
}

export function yearStartOutline(today: CivilDate): Outline {
  const readings = YEAR_START.map((line) => phrase(line, yearTurnSlots(today)));
  const reasons = YEAR_START_REASONS.map((line) => phrase(line));
  return {
    stance: 'yearStart',
    verdict: cyclic(readings, 0),
    readings,
    reasons,
    followUps: ['outlook', 'decade'],
  };
}

export function methodOutline(): Outline {
  const readings = METHOD.map((line) => phrase(line));
  return { stance: 'method', verdict: cyclic(readings, 0), readings, followUps: ['usefulGod', 'elements'] };
}
