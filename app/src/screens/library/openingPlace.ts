import type { Edition, WorkContents } from '@astrology/contract/library';
import type { Language } from '@astrology/contract/primitives';
import type { ReadingPlace } from '../../store/library/BookmarkStore';

/** A rendering of less than this share of a work is offered, but not opened first. */
const MOSTLY_WHOLE = 0.6;

function meritOf({ id, rendering }: Edition, language: Language): number {
  if (!rendering) return 1;
  if (rendering.coverage < MOSTLY_WHOLE) return 0;
  return id === language ? 3 : 2;
}

/** A cited passage, or else the bookmark, or else the start: in the edition that best suits the reader. */
export function openingPlace(
  { id: workId, editions }: WorkContents,
  language: Language,
  { phrase, bookmark }: { phrase?: string; bookmark?: ReadingPlace },
): ReadingPlace | undefined {
  const preferred = [...editions].sort((a, b) => meritOf(b, language) - meritOf(a, language));
  const cited = preferred.flatMap(({ id, cited }) =>
    cited
      .filter((each) => each.phrase === phrase)
      .map(({ chapter, passage }) => ({ workId, edition: id, chapter, passage })),
  );
  const isMarked = editions.some(
    ({ id, chapterTitles }) => id === bookmark?.edition && bookmark.chapter < chapterTitles.length,
  );
  const starts = preferred.map(({ id }) => ({ workId, edition: id, chapter: 0, passage: 0 }));
  return cited[0] ?? (isMarked ? bookmark : starts[0]);
}
