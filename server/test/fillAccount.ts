import { COLLECTION_NAMES } from '@astrology/contract/records';
import { SELF } from '../../packages/contract/test/family';
import { sampleRecord } from '../../packages/contract/test/sampleRecords';
import { RecordRepository } from '../src/records/RecordRepository';

/** Gives an account a self and one record of every collection. */
export async function fillAccount(db, userId, changes = {}) {
  const owned = new RecordRepository(db).of(userId);
  await owned.put('people', SELF);
  for (const name of COLLECTION_NAMES) await owned.put(name, sampleRecord(name, changes));
}
