import { COLLECTIONS, type AnyRecord } from '@astrology/contract/records';
import {
  anyRecordSchema,
  changePageSchema,
  CHANGES_PATH,
  servedFieldsSchema,
  type ChangePage,
} from '@astrology/contract/sync';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { RequestFailure } from '../../helpers/http/failure';
import type { QueuedWrite } from '../cache/outboxStorage';
import { mergeEdits } from './merge';

const MOST_ATTEMPTS = 5;
const servedRecordSchema = anyRecordSchema.extend(servedFieldsSchema.shape);

type Edit = QueuedWrite & { record: AnyRecord };

const urlOf = ({ collection, id }: QueuedWrite): string => `${COLLECTIONS[collection].path}/${id}`;
const codeOf = (error: unknown): RequestFailure['code'] =>
  error instanceof RequestFailure ? error.code : undefined;

const asCopy = ({ copyId: id, ...edit }: Edit): Edit => ({
  ...edit,
  id,
  record: { ...edit.record, id },
  baseVersion: 0,
  copyId: edit.writeId,
});

/** Another device made the account's self first. This one's is kept in the archive, with its charts. */
const asAnotherPerson = (edit: Edit): Edit => ({
  ...edit,
  record: { ...edit.record, isSelf: false, relationship: 'other' },
});

/** The device's side of the protocol. */
export class SyncClient {
  private readonly lifetime = new AbortController();

  constructor(private readonly api: AxiosInstance) {}

  async changesSince(cursor: number): Promise<ChangePage> {
    return changePageSchema.parse(await this.request({ url: CHANGES_PATH, params: { cursor } }));
  }

  async deliver(write: QueuedWrite): Promise<void> {
    const { record, writeId } = write;
    if (record) await this.put({ ...write, record }, MOST_ATTEMPTS);
    else await this.request({ method: 'DELETE', url: urlOf(write), params: { writeId } });
  }

  /** After a sign-out the same axios client may carry another account's token. */
  close(): void {
    this.lifetime.abort();
  }

  private async put(edit: Edit, attempts: number): Promise<void> {
    const { record, writeId, baseVersion } = edit;
    try {
      await this.request({ method: 'PUT', url: urlOf(edit), data: record, params: { writeId, baseVersion } });
    } catch (error) {
      const code = codeOf(error);
      // Deletion beats an edit.
      if (code === 'gone') return;
      if (attempts === 1 || (code !== 'conflict' && code !== 'secondSelf')) throw error;
      await this.put(code === 'conflict' ? await this.rebased(edit) : asAnotherPerson(edit), attempts - 1);
    }
  }

  private async rebased(edit: Edit): Promise<Edit> {
    try {
      const theirs = servedRecordSchema.parse(await this.request({ url: urlOf(edit) }));
      const record = mergeEdits(edit.collection, { before: edit.before, mine: edit.record, theirs });
      return record ? { ...edit, record, before: theirs, baseVersion: theirs.version } : asCopy(edit);
    } catch (error) {
      if (codeOf(error) === 'notFound') return edit;
      throw error;
    }
  }

  private async request(config: AxiosRequestConfig): Promise<unknown> {
    return (await this.api.request<unknown>({ ...config, signal: this.lifetime.signal })).data;
  }
}
