import { agree, isSiblingOrCousin, withLast, type Path } from '../kinship/path';
import { SIDE_AFTER } from '../lexicon/cues';
import type { Passage } from './Passage';
import type { Term } from './terms';

/** "On my mum's side" fixes the first step. */
function onSide(paths: Path[], after: string): Path[] {
  const side = SIDE_AFTER.exec(after);
  if (!side) return paths;
  const gender = side[1] ? 'female' : 'male';
  return paths.flatMap(([first, ...rest]) =>
    first?.link === 'parent' && agree(first.gender, gender) ? [[{ ...first, gender }, ...rest]] : [],
  );
}

/** A term's paths, made as exact as the words around it allow. */
export function pathsOfTerm(passage: Passage, { paths, traits, to }: Term): Path[] {
  const { gender, bond } = traits;
  const seniority = traits.seniority ?? (traits.junior ? 'younger' : undefined);
  const described = paths.map((path) =>
    withLast(path, {
      ...(gender && { gender }),
      ...(bond && { bond }),
      ...(seniority && isSiblingOrCousin(path) && { seniority }),
    }),
  );
  return onSide(described, passage.after(to));
}
