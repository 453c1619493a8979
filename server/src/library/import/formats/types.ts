import type { Chapter } from '@astrology/contract/library';
import type { SourceFile } from '../../catalogueTypes';

export interface ReadFile extends Pick<SourceFile, 'path' | 'role'> {
  /** The chapter's title, or the work's for a file that holds all of it. */
  title: string;
  lines: string[];
}

/** `original` is the work's own chapters, for a rendering that carries no copy of them. */
export type FormatReader = (files: readonly ReadFile[], original?: readonly Chapter[]) => Chapter[];
