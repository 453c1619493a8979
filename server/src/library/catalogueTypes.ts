import { createHash } from 'node:crypto';
import type { Category, Edition, Work } from '@astrology/contract/library';

export type TextFormat =
  | 'daizhige-text'
  | 'niutrans-text'
  | 'niutrans-bitext'
  | 'daozang-json'
  | 'chinesenotes-interleaved'
  | 'mingli-articles'
  | 'markdown-chapters';

export interface SourceFile {
  /** Within the edition's folder. */
  path: string;
  title?: string;
  role?: 'original' | 'commentary';
  /** The first and last line to keep, and lines to drop, counted from 1. */
  lines?: number[];
  skipLines?: number[];
}

export interface CatalogueEdition extends Pick<Edition, 'id' | 'source' | 'rendering'> {
  format: TextFormat;
  folder: string;
  /** In reading order. */
  files: SourceFile[];
  /** See `hashOfHashes`. */
  sha256: string;
}

export interface CatalogueWork extends Omit<Work, 'renderings' | 'status' | 'chapterCount'> {
  /** Han characters in the original. */
  characters: number;
  /** The original first. */
  editions: CatalogueEdition[];
}

/** A public repository, pinned. */
export interface TextSource {
  name: string;
  commit: string;
  licence: string | null;
}

export interface Catalogue {
  sources: TextSource[];
  categories: Pick<Category, 'id' | 'name'>[];
  works: CatalogueWork[];
}

export const sha256Of = (content: string | Uint8Array): string =>
  createHash('sha256').update(content).digest('hex');

/** One hash stands for all of an edition's files, which keeps 8,300 hashes out of the catalogue. */
export const hashOfHashes = (hashes: readonly string[]): string => sha256Of(hashes.join('\n'));
