import type { Bilingual, Language } from '@astrology/contract/primitives';

/** Blocks of Markdown. */
export type Passage = Bilingual[];

export const paragraph = (sentences: Bilingual[]): Bilingual => ({
  en: sentences.map((sentence) => sentence.en).join(' '),
  zh: sentences.map((sentence) => sentence.zh).join(''),
});

export const bullets = (sentences: Bilingual[]): Bilingual => ({
  en: sentences.map((sentence) => `- ${sentence.en}`).join('\n'),
  zh: sentences.map((sentence) => `- ${sentence.zh}`).join('\n'),
});

export const bold = (text: Bilingual): Bilingual => ({ en: `**${text.en}**`, zh: `**${text.zh}**` });

export const markdownOf = (passage: Passage, language: Language): string =>
  passage
    .map((block) => block[language])
    .filter(Boolean)
    .join('\n\n');
