import type { TextFormat } from '../../catalogueTypes';
import { markdownChapter, readChapterFiles, readUnmarkedText } from './originals';
import {
  blocksOf,
  readArticles,
  readInterleaved,
  readSentencePairs,
  readTranslatedChunks,
} from './renderings';
import type { FormatReader } from './types';

export const FORMAT_READERS: Record<TextFormat, FormatReader> = {
  'daizhige-text': readUnmarkedText,
  'niutrans-text': readChapterFiles,
  'niutrans-bitext': readSentencePairs,
  'daozang-json': readTranslatedChunks,
  'chinesenotes-interleaved': readInterleaved,
  'mingli-articles': readArticles,
  'markdown-chapters': (files, original) =>
    original?.map((chapter, index) => ({ ...chapter, commentary: blocksOf(files[index]?.lines ?? []) })) ??
    files.map(markdownChapter),
};
