import { byBirth, type Member } from '../archive/Household';
import { parsePaths, withLast } from '../kinship/path';
import type { Phrase } from '../reading/phrases';
import type { Term } from '../reading/terms';
import { narrow } from './narrow';
import { preferring, recent, type Referent, type Scene } from './referent';

const CHILD = parsePaths('child');

/** Others with the same tie to the user: those of the same gender, if there are any. */
function peersOf(member: Member, { household }: Scene): readonly Member[] {
  const peers = household.at(
    member.places.map((place) => withLast(place, { gender: undefined, seniority: undefined })),
  );
  const alike = peers.filter(({ person }) => person.gender === member.person.gender);
  return alike.length > 1 ? alike : peers;
}

function groupInView(scene: Scene): readonly Member[] | undefined {
  const spelledOut = recent(scene).filter(({ phrase }) => phrase.terms[0]?.paths.length !== 0);
  return [...spelledOut.map(({ members }) => members), scene.previous]
    .map((group) => (group.length === 1 ? group.flatMap((member) => peersOf(member, scene)) : group))
    .find((group) => group.length > 1);
}

/** "The other" leaves out whoever was spoken of last. */
export function withoutLastMentioned(members: readonly Member[], scene: Scene): readonly Member[] {
  const groups = [
    ...recent(scene)
      .filter((each) => each.isSure && !each.isPlural && !each.phrase.terms[0]?.traits.other)
      .map((each) => each.members),
    scene.previous,
  ];
  const last = groups.find((group) => group.some((member) => members.includes(member)));
  return preferring(members, (member) => !last?.includes(member));
}

/** "The younger one" picks from the people under discussion, and otherwise from the user's children. */
export function resolveEllipsis(phrase: Phrase, { traits }: Term, scene: Scene): Referent {
  const children = traits.other ? [] : scene.household.at(CHILD);
  const group = phrase.root.kind === 'mine' && !traits.other ? children : (groupInView(scene) ?? children);
  const peers = [...group].sort(byBirth);
  const selection = narrow(traits.other ? withoutLastMentioned(peers, scene) : peers, traits, scene);
  return {
    phrase,
    ...selection,
    missing: phrase.root.kind === 'mine' && peers.length === 0 && traits.rank ? CHILD : [],
  };
}
