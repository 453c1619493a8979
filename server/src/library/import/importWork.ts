import { gzipSync } from 'node:zlib';
import type { Chapter, Citation, Edition } from '@astrology/contract/library';
import { citedIn } from '@astrology/guide/library';
import { searchKey } from '@astrology/guide/text';
import pMap from 'p-map';
import type { Database } from '../../db/tables';
import {
  hashOfHashes,
  sha256Of,
  type CatalogueEdition,
  type CatalogueWork,
  type TextSource,
} from '../catalogueTypes';
import type { ImportedEdition } from '../tables';
import { hanCount, keptLines } from './clean';
import type { Dictionary } from './Dictionary';
import { FORMAT_READERS } from './formats';
import type { ReadFile } from './formats/types';
import { inParts } from './passages';
import type { FileSource } from './sources';

const DOWNLOADS_AT_ONCE = 4;
const LEAST_KEPT = 0.98;

export interface Importing {
  db: Database;
  sources: readonly TextSource[];
  files: FileSource;
  dictionary: Dictionary;
}

async function readFiles(
  edition: CatalogueEdition,
  workTitle: string,
  { sources, files }: Importing,
): Promise<ReadFile[]> {
  const source = sources.find(({ name }) => name === edition.source);
  if (!source) throw new Error(`The catalogue has no source ${edition.source}`);
  const contents = await pMap(edition.files, ({ path }) => files.read(source, edition.folder + path), {
    concurrency: DOWNLOADS_AT_ONCE,
  });
  if (hashOfHashes(contents.map(sha256Of)) !== edition.sha256)
    throw new Error(`A file from ${source.name} is damaged: its hash is wrong`);
  return edition.files.map((file, index) => ({
    ...file,
    title: file.title ?? workTitle,
    lines: keptLines(new TextDecoder().decode(contents[index]), file),
  }));
}

/** Editions differ in script and punctuation, and in their chapters' titles, so the title only breaks a tie. */
function placesOf(citations: readonly Citation[], chapters: readonly Chapter[]): Edition['cited'] {
  if (citations.length === 0) return [];
  const places = chapters.flatMap(({ title, passages }, chapter) =>
    passages.map(({ text }, passage) => ({ chapter, passage, title, key: searchKey(text) })),
  );
  return citations.flatMap(({ phrase, chapterTitle }) => {
    const sought = searchKey(phrase);
    // The phrase may run on into the next passage.
    const holding = places.filter(({ key }, index) =>
      (key + (places[index + 1]?.key.slice(0, sought.length - 1) ?? '')).includes(sought),
    );
    const place = holding.find(({ title }) => title.replace(/ \(\d+\)$/, '') === chapterTitle) ?? holding[0];
    return place ? { phrase, chapter: place.chapter, passage: place.passage } : [];
  });
}

function checkOriginal(
  work: CatalogueWork,
  chapters: readonly Chapter[],
  { cited, chapterTitles }: ImportedEdition,
): void {
  const kept = hanCount(
    chapters.flatMap(({ title, passages }) => [title, ...passages.map(({ text }) => text)]).join(''),
  );
  if (kept < LEAST_KEPT * work.characters)
    throw new Error(`Only ${kept} of its ${work.characters} characters were read`);
  for (const { citation } of citedIn(work.id)) {
    const isThere = cited.some(
      ({ phrase, chapter }) =>
        phrase === citation.phrase && chapterTitles[chapter]?.startsWith(citation.chapterTitle),
    );
    if (!isThere) throw new Error(`The cited words ${citation.phrase} are not in ${citation.chapterTitle}`);
  }
}

/** Reads, checks and stores every edition of a work, or stores nothing. */
export async function importWork(work: CatalogueWork, importing: Importing): Promise<void> {
  const citations = citedIn(work.id).map(({ citation }) => citation);
  const read: (ImportedEdition & { chapters: Chapter[] })[] = [];
  for (const edition of work.editions) {
    const chapters = FORMAT_READERS[edition.format](
      await readFiles(edition, work.title.zh, importing),
      read[0]?.chapters,
    )
      .map((chapter) => ({ ...chapter, passages: chapter.passages.filter(({ text }) => text) }))
      .filter(({ passages }) => passages.length > 0)
      .flatMap(inParts);
    const imported = {
      id: edition.id,
      chapterTitles: chapters.map(({ title }) => title),
      cited: placesOf(citations, chapters),
    };
    if (edition.id === 'original') checkOriginal(work, chapters, imported);
    read.push({ ...imported, chapters });
  }

  const rows = read.flatMap(({ id: edition, chapters }) =>
    chapters.map((each, chapter) => ({
      workId: work.id,
      edition,
      chapter,
      body: gzipSync(JSON.stringify(importing.dictionary.annotate(each))),
    })),
  );
  const summary = {
    status: 'ready' as const,
    chapterCount: read[0]?.chapters.length ?? 0,
    editions: JSON.stringify(read.map(({ chapters, ...edition }) => edition)),
  };
  // Two servers on one database may import the same work at once.
  await importing.db.transaction().execute(async (trx) => {
    await trx
      .insertInto('libraryWorks')
      .values({ id: work.id, ...summary })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(summary))
      .execute();
    for (const row of rows)
      await trx
        .insertInto('libraryChapters')
        .values(row)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
  });
}
