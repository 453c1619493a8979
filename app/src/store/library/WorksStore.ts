import { chapterSchema, paraphraseSchema, workContentsSchema } from '@astrology/contract/library';
import type {
  Chapter,
  ChapterAddress,
  Paraphrase,
  ParaphraseRequest,
  WorkContents,
} from '@astrology/contract/library';
import { action, observable, runInAction } from 'mobx';
import pMap from 'p-map';
import { z } from 'zod';
import { perAccount, requireConnection, type Account } from '../account';

const DOWNLOADED_KEY = 'library/downloaded';
const CHAPTERS_AT_ONCE = 4;

// A download is kept under the path that serves it.
const pathOfWork = (workId: string): string => `library/works/${workId}`;
const pathOfChapter = ({ workId, edition, chapter }: ChapterAddress): string =>
  `${pathOfWork(workId)}/${edition}/${chapter}`;

/** The texts: from the device where a work is downloaded, and otherwise from the server. */
export class WorksStore {
  readonly downloaded = observable.set<string>();
  /** The share done of each download under way. */
  readonly progress = observable.map<string, number>();
  private readonly loaded: Promise<unknown>;

  constructor(private readonly account: Account) {
    this.loaded = account.cache
      .get(DOWNLOADED_KEY, z.array(z.string()))
      .then(action((ids: string[] = []) => this.downloaded.replace(ids)));
  }

  contents(workId: string): Promise<WorkContents> {
    return this.read(workId, pathOfWork(workId), workContentsSchema);
  }

  chapter(address: ChapterAddress): Promise<Chapter> {
    return this.read(address.workId, pathOfChapter(address), chapterSchema);
  }

  /** The contents are written last, and a download that fails leaves nothing behind. */
  async download(workId: string): Promise<void> {
    const note = action((share: number) => this.progress.set(workId, share));
    note(0);
    try {
      const contents = await this.fetch(pathOfWork(workId), workContentsSchema);
      const addresses = contents.editions.flatMap(({ id, chapterTitles }) =>
        chapterTitles.map((_, chapter) => ({ workId, edition: id, chapter })),
      );
      let done = 0;
      await pMap(
        addresses,
        (address) =>
          this.keep(address).then(() => this.progress.has(workId) && note(++done / addresses.length)),
        { concurrency: CHAPTERS_AT_ONCE },
      );
      await this.account.files.set(pathOfWork(workId), contents);
      await this.list(() => this.downloaded.add(workId));
    } catch (error) {
      await this.remove(workId);
      throw error;
    } finally {
      runInAction(() => this.progress.delete(workId));
    }
  }

  async remove(workId: string): Promise<void> {
    await this.list(() => this.downloaded.delete(workId));
    await this.account.files.remove(pathOfWork(workId));
  }

  async paraphrase(request: ParaphraseRequest): Promise<Paraphrase> {
    requireConnection(this.account);
    const { data } = await this.account.api.post<unknown>('/library/paraphrases', request);
    if (this.downloaded.has(request.workId)) await this.keep(request);
    return paraphraseSchema.parse(data);
  }

  private async keep(address: ChapterAddress): Promise<void> {
    const path = pathOfChapter(address);
    await this.account.files.set(path, await this.fetch(path, chapterSchema));
  }

  private async list(change: () => unknown): Promise<void> {
    await this.loaded;
    runInAction(change);
    await this.account.cache.set(DOWNLOADED_KEY, [...this.downloaded]);
  }

  private async read<Value>(workId: string, path: string, schema: z.ZodType<Value>): Promise<Value> {
    await this.loaded;
    const kept = this.downloaded.has(workId) ? await this.account.files.get(path, schema) : undefined;
    return kept ?? this.fetch(path, schema);
  }

  private async fetch<Value>(path: string, schema: z.ZodType<Value>): Promise<Value> {
    requireConnection(this.account);
    return schema.parse((await this.account.api.get(path)).data);
  }
}

export const worksOf = perAccount((account) => new WorksStore(account));
