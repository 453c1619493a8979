import { citedIn } from '@astrology/guide/library';
import type { ServerContext } from '../../context';
import { Bookshelf } from '../Bookshelf';
import type { Catalogue } from '../catalogueTypes';
import { Dictionary } from './Dictionary';
import { importWork } from './importWork';
import { openFileSource } from './sources';

/** By then the source is unreachable, and the rest can wait for the next run. */
const FAILURES_IN_A_ROW = 5;

export interface ImportSummary {
  works: number;
  categories: number;
  withRendering: number;
  failed: number;
}

async function importMissing(
  context: ServerContext,
  { works, sources }: Catalogue,
  report: (line: string) => void,
): Promise<void> {
  const { db, settings } = context;
  const importing = {
    db,
    sources,
    files: openFileSource(settings.LIBRARY_SOURCE),
    dictionary: new Dictionary(),
  };
  const mostCitedFirst = works.toSorted((a, b) => citedIn(b.id).length - citedIn(a.id).length);
  let failures = 0;
  try {
    for (const [index, work] of mostCitedFirst.entries()) {
      const step = `${index + 1}/${works.length} ${work.title.zh}`;
      try {
        await importWork(work, importing);
        failures = 0;
        report(step);
      } catch (error) {
        report(`${step} failed: ${error instanceof Error ? error.message : String(error)}`);
        const failed = { id: work.id, status: 'failed', chapterCount: 0, editions: '[]' } as const;
        await db
          .insertInto('libraryWorks')
          .values(failed)
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        if (++failures === FAILURES_IN_A_ROW) return;
      }
    }
  } finally {
    importing.files.close?.();
  }
}

/** Imports each work that is not ready yet, so a second run resumes the first. */
export async function importLibrary(
  context: ServerContext,
  catalogue: Catalogue,
  report: (line: string) => void,
): Promise<ImportSummary> {
  const shelf = new Bookshelf(context, catalogue);
  const missing = await shelf.missing();
  if (missing.length > 0) await importMissing(context, { ...catalogue, works: missing }, report);

  const ready = (await shelf.categories())
    .flatMap(({ works }) => works)
    .filter(({ status }) => status === 'ready');
  return {
    works: ready.length,
    categories: new Set(ready.map(({ categoryId }) => categoryId)).size,
    withRendering: ready.filter(({ renderings }) => renderings.length > 0).length,
    failed: catalogue.works.length - ready.length,
  };
}
