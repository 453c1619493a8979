import { COLLECTION_NAMES } from '@astrology/contract/records';
import { afterAll, beforeAll } from 'vitest';
import { sampleRecord } from '../../packages/contract/test/sampleRecords';
import { RecordRepository } from '../../server/src/records/RecordRepository';
import { startTestServer } from '../../server/test/testServer';
import { SimulatedDevice } from '../../tools/devices/SimulatedDevice';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** A new account that holds the sample record of each collection named. */
export async function accountWith(names = COLLECTION_NAMES) {
  const user = await server.signIn();
  const stored = new RecordRepository(server.db).of(user.id);
  for (const name of names) await stored.put(name, sampleRecord(name));

  async function syncedPhone(storage?) {
    const device = new SimulatedDevice(server.app, user.session, storage);
    const phone = { device, ...(await device.start()) };
    await phone.sync.run();
    return phone;
  }
  return { user, stored, syncedPhone, ...(await syncedPhone()) };
}

export const note = (body, id = 'note') => sampleRecord('notes', { id, body });
export const person = (changes) => sampleRecord('people', changes);
