import { randomUUID } from 'node:crypto';
import type { CollectionName } from '@astrology/contract/records';
import { sampleRecord } from '../../packages/contract/test/sampleRecords';
import type { OwnedRecords } from '../../server/src/records/RecordRepository';

const MESSAGE_TEXT = 'A steady year favours patient work. '.repeat(25);

/** The usual account, `times` over: 50 people, 200 charts with a note each, 2,000 messages in 50 conversations. */
export async function fillAccount(records: OwnedRecords, times: number): Promise<void> {
  for (let person = 0; person < 50 * times; person++)
    await records.transact(async (writer) => {
      const add = async (name: CollectionName, fields: object): Promise<string> => {
        const id = randomUUID();
        await writer.put(name, sampleRecord(name, { id, ...fields }));
        return id;
      };
      const personId = await add('people', { name: `Person ${person}` });
      for (let chart = 0; chart < 4; chart++)
        await add('notes', { chartId: await add('charts', { personId }) });
      const conversationId = await add('conversations', { personIds: [personId] });
      for (let message = 0; message < 40; message++)
        await add('messages', { conversationId, personIds: [], chartIds: [], text: MESSAGE_TEXT });
    });
}
