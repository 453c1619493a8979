import type { Bilingual } from '@astrology/contract/primitives';
import { cyclic } from '@astrology/engine/ganzhi';
import type { BodyUseRelation, LineValue, PalaceStage } from '@astrology/engine/hexagram';
import { lexicon, type Term } from './term';

const PLACES: readonly Bilingual[] = [
  { en: 'the beginning, when little shows yet', zh: '事之初始，尚未显露' },
  { en: 'the inner centre, where steady work is done', zh: '内卦之中，宜踏实做事' },
  { en: 'the threshold, where it is easy to overreach', zh: '内外之交，容易冒进' },
  { en: 'the place beside authority, which calls for tact', zh: '近于尊位，须知进退' },
  { en: 'the seat of authority, with the matter at its height', zh: '居于尊位，事至鼎盛' },
  { en: 'the end, when it is time to let go', zh: '事之终了，宜知收手' },
];

export const lineTerm = (number: number): Term => ({
  name: { en: `Line ${number}`, zh: `${'初二三四五上'.charAt(number - 1)}爻` },
  meaning: cyclic(PLACES, number - 1),
});

// prettier-ignore
export const lineValueTerm = lexicon<LineValue>({
  6: ['old yin', 'a broken line that is turning solid', '阴极而动，将变为阳'],
  7: ['young yang', 'a solid line that stays as it is', '阳爻安静不变'],
  8: ['young yin', 'a broken line that stays as it is', '阴爻安静不变'],
  9: ['old yang', 'a solid line that is breaking', '阳极而动，将变为阴'],
}, (value) => ({ 6: '老阴', 7: '少阳', 8: '少阴', 9: '老阳' })[value]);

// prettier-ignore
export const figureTerm = lexicon<BodyUseRelation | PalaceStage | '本卦' | '互卦' | '变卦' | '世' | '应' | '体' | '用'>({
  本卦: ['Cast hexagram', 'things as they stand', '眼下的局面'],
  互卦: ['Mutual hexagram', 'the course of the matter', '事情的经过'],
  变卦: ['Changed hexagram', 'where things are heading', '事情的去向'],
  世: ['Self', 'the person asking', '问卦的人'],
  应: ['Other', 'the other party or the situation', '对方或所处的环境'],
  体: ['Body', 'the person asking', '问卦的人'],
  用: ['Use', 'the matter asked about', '所问的事'],
  比和: ['Body and use agree', 'you and the matter pull the same way', '人与事同气相求'],
  用生体: ['Use feeds body', 'the matter comes to meet you', '事来就我'],
  体克用: ['Body overcomes use', 'the matter is yours to master, with effort', '事在掌握，但须出力'],
  体生用: ['Body feeds use', 'the matter takes more than it gives', '付出多于所得'],
  用克体: ['Use overcomes body', 'the matter presses on you', '事来压我'],
  本宫: ['head', 'the palace’s own trigram, doubled', '八纯卦'],
  一世: ['first change', 'change has just begun', '变化初起'],
  二世: ['second change', 'change is taking root', '变化渐成'],
  三世: ['third change', 'the inside has wholly changed', '内卦尽变'],
  四世: ['fourth change', 'change has reached the outside', '变及于外'],
  五世: ['fifth change', 'change is nearly complete', '变化将极'],
  游魂: ['wandering soul', 'the mind is unsettled', '心意未定'],
  归魂: ['returning soul', 'things come back home', '事归本位'],
});

export const HEXAGRAM_ROLES = {
  primary: figureTerm('本卦'),
  mutual: figureTerm('互卦'),
  changed: figureTerm('变卦'),
};
