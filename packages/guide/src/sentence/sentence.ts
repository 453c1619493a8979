import type { Bilingual, Language } from '@astrology/contract/primitives';
import { elementOf, roleOf } from '@astrology/engine/ganzhi';
import type { Element, ElementRole, Pillar, Sign } from '@astrology/engine/ganzhi';
import { ELEMENT_NAMES, labelOf, listOf, pillarName, signName } from '../terms';

export interface Named {
  name: Bilingual;
}
type Explained = Named & { meaning: Bilingual };
/** What a sentence can hold: plain text, a phrase in both languages, a term shown by its label, or a list. */
export type Slot = string | number | Bilingual | Named | Slot[];

function fill(slot: Slot, language: Language): string {
  if (typeof slot !== 'object') return String(slot);
  if (!Array.isArray(slot)) return 'name' in slot ? labelOf(slot.name, language) : slot[language];
  const items = slot.map((item) => fill(item, language));
  return language === 'zh' ? items.join('、') : listOf(items, language);
}

const template =
  (language: Language) =>
  (texts: TemplateStringsArray, ...slots: Slot[]): string =>
    texts.map((text, index) => text + fill(slots[index] ?? '', language)).join('');

export const en = template('en');
export const zh = template('zh');

/** One sentence in both languages. */
export const say = (english: string, chinese: string): Bilingual => ({
  en: english.charAt(0).toUpperCase() + english.slice(1),
  zh: chinese,
});

export const sign = (of: Sign): Named => ({ name: signName(of) });
export const pillar = (of: Pillar): Named => ({ name: pillarName(of) });

export const standsFor = (term: Explained): Bilingual =>
  say(en`${term} stands for ${term.meaning}.`, zh`${term}主${term.meaning}。`);
export const tells = (term: Explained): Bilingual =>
  say(en`${term}: ${term.meaning}.`, zh`${term}：${term.meaning}。`);

export const onlyIf = (holds: boolean, sentence: Bilingual): Bilingual[] => (holds ? [sentence] : []);

/** How one thing treats another by their elements: "A feeds B (Wood feeds Fire)." */
export function actsOn(actor: Slot, actorElement: Element, target: Slot, targetElement: Element): Bilingual {
  const [a, b] = [ELEMENT_NAMES[actorElement], ELEMENT_NAMES[targetElement]];
  const sentences: Record<ElementRole, Bilingual> = {
    resource: say(en`${actor} supports ${target}: ${a} feeds ${b}.`, zh`${actor}生${target}（${a}生${b}）。`),
    companion: say(
      en`${actor} stands with ${target}: both are ${a}.`,
      zh`${actor}与${target}比和（同属${a}）。`,
    ),
    wealth: say(
      en`${actor} yields to ${target}: ${b} overcomes ${a}.`,
      zh`${actor}受${target}所克（${b}克${a}）。`,
    ),
    output: say(
      en`${actor} draws on ${target}: ${b} feeds ${a}.`,
      zh`${actor}泄${target}之气（${b}生${a}）。`,
    ),
    officer: say(
      en`${actor} presses on ${target}: ${a} overcomes ${b}.`,
      zh`${actor}克${target}（${a}克${b}）。`,
    ),
  };
  return sentences[roleOf(targetElement, actorElement)];
}

export const signActsOn = (actor: Slot, actorSign: Sign, target: Slot, targetSign: Sign): Bilingual =>
  actsOn(actor, elementOf(actorSign), target, elementOf(targetSign));

/** A sign under the name of its part on the board: "the month (Rat 子)". */
export const signAs = (english: string, chinese: string, of: Sign): Bilingual => ({
  en: en`${english} (${sign(of)})`,
  zh: chinese + of,
});
