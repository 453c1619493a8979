import type { Timeline } from '@astrology/contract/reply';
import { yearOf } from '@astrology/engine/civil';
import { cyclic } from '@astrology/engine/ganzhi';
import type { Stretch } from './Stretch';
import { decadeOn, partsOf, yearsFrom } from './stretches';

const YEARS_SHOWN = 5;

/** The stretches spoken of, under the decades and years around them. */
export function timelineOf(focus: readonly Stretch[]): Timeline {
  const first = cyclic(focus, 0);
  const { person, middle, span } = first;
  const decades = [-1, 0, 1].flatMap((offset) => decadeOn(person, middle, offset) ?? []);
  const years = span.unit === 'decade' ? partsOf(first) : yearsFrom(person, yearOf(middle) - 1, YEARS_SHOWN);
  const around = span.unit === 'decade' || span.unit === 'year' ? [...decades, ...years] : years;
  const spans = [...around, ...focus].map((each) => ({
    ...each.span,
    tone: each.tone,
    inFocus: focus.includes(each),
  }));
  const distinct = new Map(spans.map((each) => [`${each.unit} ${each.from}`, each]));
  return { personId: person.id, spans: [...distinct.values()].sort((a, b) => a.from.localeCompare(b.from)) };
}
