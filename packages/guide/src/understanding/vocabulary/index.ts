import type { Area, Facet, Move, Trait, Trouble } from '@astrology/contract/turn';
import { phraseTable } from '../../phrases';
import * as enDiscourse from './en/discourse';
import * as enFacets from './en/facets';
import * as enHints from './en/hints';
import * as enQualities from './en/qualities';
import * as zhDiscourse from './zh/discourse';
import * as zhFacets from './zh/facets';
import * as zhHints from './zh/hints';
import * as zhQualities from './zh/qualities';

const [en, zh] = [enFacets.CUES, zhFacets.CUES];

export const CUES = {
  smalltalk: phraseTable(enFacets.SMALL_TALK, zhFacets.SMALL_TALK),
  pleasantries: phraseTable(enFacets.PLEASANTRIES, zhFacets.PLEASANTRIES),
  dates: phraseTable(en.dates, zh.dates),
  explain: phraseTable(en.explain, zh.explain),
  timing: phraseTable(en.timing, zh.timing),
  growth: phraseTable<Facet<'growth'>>(en.growth, zh.growth),
  relationship: phraseTable<Facet<'relationship'>>(en.relationship, zh.relationship),
  decision: phraseTable<Facet<'decision'>>(en.decision, zh.decision),
  temperament: phraseTable<Facet<'temperament'>>(en.temperament, zh.temperament),
  career: phraseTable<Facet<'career'>>(en.career, zh.career),
  hints: phraseTable(enHints.HINTS, zhHints.HINTS),
};

export const MOVES = phraseTable<Move>(enDiscourse.MOVES, zhDiscourse.MOVES);
export const SIGNALS = phraseTable(enDiscourse.SIGNALS, zhDiscourse.SIGNALS);
export const TRAITS = phraseTable<Trait>(enQualities.TRAITS, zhQualities.TRAITS);
export const TROUBLES = phraseTable<Trouble>(enQualities.TROUBLES, zhQualities.TROUBLES);
export const AREAS = phraseTable<Area>(enQualities.AREAS, zhQualities.AREAS);
export const PURPOSES = phraseTable(enQualities.PURPOSES, zhQualities.PURPOSES);
export const WEEKDAYS = phraseTable(enQualities.WEEKDAYS, zhQualities.WEEKDAYS);

const { sunday, monday, tuesday, wednesday, thursday, friday, saturday } = WEEKDAYS;
export const DAYS_OF_WEEK = [sunday, monday, tuesday, wednesday, thursday, friday, saturday];
