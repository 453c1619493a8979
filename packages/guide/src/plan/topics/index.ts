import { FACETS, type Facet, type Topic } from '@astrology/contract/turn';
import type { Asked, Outline } from '../outline';
import type { Portrait } from '../Portrait';
import { careerOutline, decisionOutline } from './career';
import { chartFactOutline } from './chartFacts';
import { comparisonOutline } from './comparison';
import { definitionOutline, methodOutline, yearStartOutline } from './definitions';
import { growthOutline } from './growth';
import { loneBondOutline, pairOutline } from './relationship';
import { declineOutline, noChartOutline, reassuring, smallTalkOutline, unplacedOutline } from './talk';
import { temperamentOutline } from './temperament';
import { timingOutline } from './timing';
import { traitOutline } from './trait';

const isFacetOf = <Of extends Topic>(topic: Of, facet: Facet): facet is Facet<Of> =>
  (FACETS[topic] as readonly Facet[]).includes(facet);

function personalOutline(person: Portrait, asked: Asked): Outline {
  const { turn, subjects } = asked;
  const { facet, trait } = turn;
  const other = subjects[1];
  if (facet === 'fate') return reassuring(facet, growthOutline(person, 'cultivate', asked));
  if (facet === 'worry') return reassuring(facet, timingOutline(person, 'outlook', asked));
  if (isFacetOf('temperament', facet)) {
    if (other) return comparisonOutline(subjects, facet, trait);
    return trait ? traitOutline(person, trait) : temperamentOutline(person, facet, turn.trouble);
  }
  if (isFacetOf('growth', facet)) {
    // "What can I do about it?" after talk of someone else asks how to help them.
    return other && !turn.trouble
      ? pairOutline(person, other, 'support', asked)
      : growthOutline(person, facet, asked);
  }
  if (isFacetOf('relationship', facet)) {
    const isPair = other && facet !== 'idealPartner';
    return isPair ? pairOutline(person, other, facet, asked) : loneBondOutline(other ?? person, facet);
  }
  if (isFacetOf('career', facet)) {
    if (other && facet === 'boss') return pairOutline(person, other, 'friction', asked);
    return careerOutline(person, facet, asked);
  }
  if (isFacetOf('timing', facet)) return timingOutline(person, facet, asked);
  if (isFacetOf('explain', facet)) return chartFactOutline(subjects, facet, turn.terms);
  return facet === 'choice' ? decisionOutline(person, asked) : unplacedOutline();
}

export function outlineOf(asked: Asked): Outline {
  const { facet, referral, terms } = asked.turn;
  const [person] = asked.subjects;
  if (referral) return declineOutline(referral);
  if (isFacetOf('smalltalk', facet)) return smallTalkOutline(facet, asked);
  if (facet === 'define') return definitionOutline(terms);
  if (facet === 'yearStart') return yearStartOutline(asked.today);
  if (facet === 'method') return methodOutline();
  if (facet === 'unknown') return unplacedOutline();
  return person ? personalOutline(person, asked) : noChartOutline();
}
