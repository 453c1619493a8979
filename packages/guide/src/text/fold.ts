import { Converter } from 'opencc-js/t2cn';

let convert: ((text: string) => string) | undefined;

const HAN = /[\u3400-\u9fff]/;
export const hasHan = (text: string): boolean => HAN.test(text);

/**
 * Hong Kong's variants include the standard traditional forms. The dictionary is built on first need.
 * Cantonese 嗰 is kept, since nobody types its simplified form.
 */
export const toSimplified = (text: string): string =>
  hasHan(text) ? (convert ??= Converter({ from: 'hk', to: 'cn' }))(text).replaceAll('𠮶', '嗰') : text;

/** Typed text with its width, accents, curly apostrophes and script evened out. Case is kept. */
export function evenText(text: string): string {
  const plain = text
    .replace(/[‘’ʼ`´]/g, "'")
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|[\u200b-\u200d\ufeff]/g, '')
    .normalize('NFC');
  return toSimplified(plain);
}

/** The form in which typed text is compared and searched. */
export const foldText = (text: string): string => evenText(text).toLowerCase().replace(/\s+/g, ' ').trim();

/** Letters and digits alone, so that "Xi'an", "xi an" and "XIAN" are one name. */
export const searchKey = (text: string): string => foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
