import type { ChapterAddress, Edition, Paraphrase } from '@astrology/contract/library';

/** What importing finds out about an edition. */
export type ImportedEdition = Pick<Edition, 'id' | 'chapterTitles' | 'cited'>;

export interface LibraryTables {
  /** A work with no row is waiting to be imported. */
  libraryWorks: {
    id: string;
    status: 'ready' | 'failed';
    chapterCount: number;
    /** JSON: a list of ImportedEdition. */
    editions: string;
  };
  /** `body` is a Chapter as gzipped JSON. */
  libraryChapters: ChapterAddress & { body: Buffer };
  libraryParaphrases: ChapterAddress & Paraphrase & { passage: number };
}
