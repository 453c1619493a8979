import { afterDeletions } from '@astrology/contract/links';
import { schemaOf, type AnyRecord, type CollectionName, type RecordOf } from '@astrology/contract/records';
import isEqual from 'fast-deep-equal';
import { hasPayload } from '../../services/cache/pageLayout';
import type { Versioned } from '../../services/cache/RecordPages';
import { RecordShelf } from './RecordShelf';

/** A collection that the device writes. */
export class RecordSet<Name extends CollectionName> extends RecordShelf<Name> {
  /** The whole record, with its payload if it has one. */
  async read(id: string): Promise<RecordOf<Name> | undefined> {
    const { collection } = this.address;
    const { record } = await this.latest(id);
    const kept = record && afterDeletions(collection, record, this.parts.outbox.deletedKeys);
    return schemaOf(collection).safeParse(kept).data;
  }

  /**
   * Resolves once the record is safe on the device. Pass the record that a form opened with as `editedFrom`,
   * and an edit pulled while the form was open is merged instead of overwritten.
   */
  async save(edited: RecordOf<Name>, editedFrom?: RecordOf<Name>): Promise<void> {
    const { collection } = this.address;
    const record = schemaOf(collection).parse(edited);
    await this.parts.outbox.add(async () => {
      const latest = await this.latest(record.id);
      const before = editedFrom ?? latest.record;
      const baseVersion = isEqual(before, latest.record) ? latest.version : 0;
      return { collection, id: record.id, record, before, baseVersion };
    });
    this.parts.requestSync();
  }

  private async latest(id: string): Promise<Versioned<AnyRecord | null>> {
    await this.load();
    const { collection } = this.address;
    const queued = this.parts.outbox.writesTo(collection, id).at(-1);
    if (queued) return { version: 0, record: queued.record };
    const listed = this.confirmed.get(id);
    const whole = listed && hasPayload(collection) ? await this.parts.pages.readWithPayload(id) : listed;
    return whole ?? { version: 0, record: null };
  }
}
