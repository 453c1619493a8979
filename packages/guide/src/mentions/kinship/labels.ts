import type { Bilingual } from '@astrology/contract/primitives';
import { LABEL_TABLE } from './labelTable';
import { implies, parsePaths, type Path } from './path';

const LABELS = LABEL_TABLE.trim()
  .split('\n')
  .map((row) => {
    const [notation = '', en = '', zh = ''] = row.trim().split(', ');
    return { paths: parsePaths(notation), label: { en, zh } };
  });

const fitsRow = (place: Path, path: Path): boolean =>
  implies(place, path) && (!path.at(-1)?.wed || place.at(-1)?.wed === true);

/** The word that is true of someone whichever of these places is theirs. */
export const labelAt = (places: readonly Path[]): Bilingual | undefined =>
  places.length === 0
    ? undefined
    : LABELS.find(({ paths }) => places.every((place) => paths.some((path) => fitsRow(place, path))))?.label;

/** Words that lead back to a path: its label or, failing that, its steps spelt out. */
export function aliasAt(path: Path): Bilingual {
  const whole = labelAt([path]);
  const steps = whole ? [whole] : path.flatMap((step) => labelAt([[step]]) ?? []);
  return {
    en: steps.map(({ en }) => en.toLowerCase()).join("'s "),
    zh: steps.map(({ zh }) => zh).join('的'),
  };
}
