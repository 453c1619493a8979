import { gunzipSync } from 'node:zlib';
import type { Category, Chapter, ChapterAddress, Work, WorkContents } from '@astrology/contract/library';
import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';
import type { Catalogue, CatalogueEdition, CatalogueWork } from './catalogueTypes';
import type { ImportedEdition } from './tables';

type Progress = Pick<Work, 'status' | 'chapterCount'>;

/** The catalogue and the imported texts, less the renderings that the operator has turned off. */
export class Bookshelf {
  constructor(
    private readonly context: ServerContext,
    private readonly catalogue: Catalogue,
  ) {}

  async categories(): Promise<Category[]> {
    const rows = await this.context.db
      .selectFrom('libraryWorks')
      .select(['id', 'status', 'chapterCount'])
      .execute();
    const progress = new Map(rows.map((row) => [row.id, row]));
    return this.catalogue.categories.map((category) => {
      const works = this.catalogue.works
        .filter(({ categoryId }) => categoryId === category.id)
        .map((work) => this.listed(work, progress.get(work.id)));
      return { ...category, workCount: works.length, works };
    });
  }

  async contents(id: string): Promise<Omit<WorkContents, 'canParaphrase'>> {
    const work = this.workNamed(id);
    const row = await this.context.db
      .selectFrom('libraryWorks')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    const imported = JSON.parse(row?.editions ?? '[]') as ImportedEdition[];
    const editions = this.shownEditions(work).flatMap(({ id, source, rendering }) => {
      const licence = this.catalogue.sources.find(({ name }) => name === source)?.licence ?? null;
      return imported
        .filter((each) => each.id === id)
        .map((each) => ({ ...each, source, licence, rendering }));
    });
    return { ...this.listed(work, row), editions };
  }

  async chapter({ workId, edition, chapter }: ChapterAddress): Promise<Chapter> {
    const [{ db }, address] = [this.context, { workId, edition, chapter }];
    const isShown = this.shownEditions(this.workNamed(workId)).some(({ id }) => id === edition);
    const row = await db
      .selectFrom('libraryChapters')
      .select('body')
      .where((where) => where.and(address))
      .executeTakeFirst();
    if (!isShown || !row) throw new ApiError('notFound', 'No such chapter has been imported');

    const found = JSON.parse(gunzipSync(row.body).toString()) as Chapter;
    const paraphrases = await db
      .selectFrom('libraryParaphrases')
      .select(['passage', 'language', 'text', 'model'])
      .where((where) => where.and(address))
      .execute();
    for (const { passage, ...paraphrase } of paraphrases) {
      const target = found.passages[passage];
      if (target) (target.paraphrases ??= []).push(paraphrase);
    }
    return found;
  }

  /** The works that are waiting to be imported, or have failed. */
  async missing(): Promise<CatalogueWork[]> {
    const ready = await this.context.db
      .selectFrom('libraryWorks')
      .select('id')
      .where('status', '=', 'ready')
      .execute();
    return this.catalogue.works.filter((work) => !ready.some(({ id }) => id === work.id));
  }

  workNamed(id: string): CatalogueWork {
    const work = this.catalogue.works.find((each) => each.id === id);
    if (!work) throw new ApiError('notFound', 'No such work');
    return work;
  }

  private shownEditions({ editions }: CatalogueWork): CatalogueEdition[] {
    const hidden = this.context.settings.LIBRARY_HIDDEN_RENDERINGS;
    return editions.filter(({ rendering, source }) => !rendering || !hidden.includes(source));
  }

  private listed(
    work: CatalogueWork,
    { status, chapterCount }: Progress = { status: 'waiting', chapterCount: 0 },
  ): Work {
    const { editions, characters, ...facts } = work;
    const renderings = this.shownEditions(work).flatMap(({ id }) => (id === 'original' ? [] : id));
    return { ...facts, renderings, status, chapterCount };
  }
}
