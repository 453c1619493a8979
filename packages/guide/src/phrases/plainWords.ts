import { foldText } from '../text';
import { CHINESE_SPELLINGS, ENGLISH_SPELLINGS } from './spellings';

function respeller(spellings: Record<string, string>, around: (forms: string) => string) {
  const standard = new Map(
    Object.entries(spellings).flatMap(([word, forms]) =>
      forms.split(' ').map((form) => [form, word] as const),
    ),
  );
  const forms = [...standard.keys()].sort((a, b) => b.length - a.length).join('|');
  const pattern = new RegExp(around(forms.replaceAll('.', '\\.')), 'g');
  return (text: string): string => text.replace(pattern, (form) => standard.get(form) ?? form);
}

const respellEnglish = respeller(ENGLISH_SPELLINGS, (forms) => `\\b(?:${forms})(?![a-z])`);
const respellChinese = respeller(CHINESE_SPELLINGS, (forms) => forms);

/** Typed text as vocabulary is written: standard spellings, "," between clauses and "." between sentences. */
export const plainWords = (text: string): string =>
  respellChinese(respellEnglish(foldText(text)))
    .replace(/'s\b/g, '')
    .replace(/(?<=\d) ?[-–—~] ?(?=\d)/g, '-')
    .replace(/[?!。]/g, '.')
    .replace(/ - |[;:、–—()]/g, ',')
    .replace(/["'“”「」『』《》*]/g, '')
    .replace(/(?<!\d)[-/]|[-/](?!\d)|[^a-z\d\u3400-\u9fff,./-]/g, ' ')
    .replace(/[ ,.]{2,}/g, (run) => (run.includes('.') ? '.' : run.includes(',') ? ',' : ' '))
    .replace(/(?<=[\u3400-\u9fff]) (?=[\u3400-\u9fff])/g, ',')
    .replace(/(?<=[\u3400-\u9fff]) (?=\d)|(?<=\d) (?=[\u3400-\u9fff])|^[ ,.]|[ ,.]$/g, '');
