import type { KnownPerson } from '@astrology/contract/person';
import { DOUBLE_SURNAMES, HONORIFICS, PINYIN_SURNAMES, SHORT_FORMS, SURNAME_TITLES } from '../lexicon/names';
import type { Bearers, NameBook } from '../reading/names';
import { slipFinder } from '../reading/slips';
import { unitsOf } from '../reading/units';
import { vocabulary } from '../reading/vocabulary';
import { WordTree } from '../reading/WordTree';
import type { KinTitle } from './places';

type NameForm = readonly [words: string[], form: Bearers['form']];

const PRECEDENCE: Bearers['form'][] = ['guess', 'part', 'saved'];

function chineseForms(name: string, isFamily: boolean): NameForm[] {
  if (name.length < 2 || name.length > 4) return [];
  const surname = DOUBLE_SURNAMES.exec(name)?.[0] ?? name.charAt(0);
  const given = name.slice(surname.length).slice(-2);
  const last = name.slice(-1);
  const petNames = [`小${last}`, `阿${last}`, last + last];
  const byTitle = isFamily
    ? []
    : [`老${surname}`, `小${surname}`, ...SURNAME_TITLES.map((title) => surname + title)];
  return [
    ...(given.length > 1 ? [name, given] : [name, ...petNames]).map((form): NameForm => [[...form], 'part']),
    ...(given.length > 1 ? [...petNames, ...byTitle] : byTitle).map((form): NameForm => [[...form], 'guess']),
  ];
}

/** "Dr Mary Jane Cole" also goes by Mary Jane and Mary, and perhaps by Dr Cole. */
function latinForms(words: string[]): NameForm[] {
  const proper = words.filter((word) => !HONORIFICS.includes(word) && !vocabulary().entries.get(word));
  const surname = proper.slice(1).slice(-1);
  const isSurnameFirst = proper.length > 1 && PINYIN_SURNAMES.has(proper[0] ?? '');
  return [
    [proper.slice(0, 1), 'part'],
    [proper.slice(0, 2), 'part'],
    [[...proper.slice(0, 1), ...surname], 'part'],
    [isSurnameFirst ? proper.slice(1) : [], 'part'],
    ...(SHORT_FORMS.get(proper[0] ?? '') ?? []).map((short): NameForm => [[short], 'guess']),
    ...surname.flatMap((word) => HONORIFICS.map((title): NameForm => [[title, word], 'guess'])),
  ];
}

function formsOf(typed: string, person: KnownPerson, title: KinTitle | undefined): NameForm[] {
  if (title?.isKinOnly) return [];
  const units = unitsOf(typed);
  const inScript = (script: string): string[] =>
    units.filter((unit) => unit.script === script).map((unit) => unit.text);
  const whole: NameForm = [units.map((unit) => unit.text), 'saved'];
  if (typed !== person.name && !title) return [whole];
  const isFamily = person.relationship !== 'friend' && person.relationship !== 'colleague';
  return [
    whole,
    ...latinForms(inScript('latin')),
    ...(title ? [] : chineseForms(inScript('han').join(''), isFamily)),
  ];
}

/** Two people who answer to a name both bear it, but a guess gives way to a real name. */
function withBearer(held: Bearers | undefined, id: string, form: Bearers['form']): Bearers {
  if (!held || (held.form === 'guess' && form !== 'guess')) return { ids: [id], form };
  if (held.ids.includes(id) || (form === 'guess' && held.form !== 'guess')) return held;
  return {
    ids: [...held.ids, id],
    form: PRECEDENCE.indexOf(form) > PRECEDENCE.indexOf(held.form) ? form : held.form,
  };
}

export function nameBookOf(
  people: readonly { person: KnownPerson; titles: readonly KinTitle[] }[],
): NameBook {
  const tree = new WordTree<Bearers>();
  const singleWords: string[] = [];
  for (const { person, titles } of people) {
    const forms = [person.name, ...person.aliases].flatMap((typed) =>
      formsOf(
        typed,
        person,
        titles.find((title) => title.typed === typed),
      ),
    );
    for (const [words, form] of forms) {
      if (words.length === 0 || (form !== 'saved' && vocabulary().entries.get(...words)?.kind === 'kin'))
        continue;
      tree.update(words, (held) => withBearer(held, person.id, form));
      if (words.length === 1) singleWords.push(...words);
    }
  }
  return { tree, findSlip: slipFinder(singleWords) };
}
