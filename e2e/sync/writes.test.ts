import { expect, test } from 'vitest';
import { sampleRecord } from '../../packages/contract/test/sampleRecords';
import { soundNetwork } from '../../tools/devices/SimulatedDevice';
import { accountWith, note, person } from './account';
import { answering, offline, thenFailing } from './faults';

const bodies = async (stored) => (await stored.list('notes')).map(({ body }) => body);

test('clashing note edits keep both, and a run of edits leaves one copy', async () => {
  const { records, sync, stored } = await accountWith();
  await records.notes.save(note('mine'));
  await records.notes.save(note('mine, revised'));
  await stored.put('notes', note('theirs'));
  await sync.run();
  expect(await bodies(stored)).toEqual(['theirs', 'mine, revised']);
});

test('a write whose reply was lost does not come back over a later edit', async () => {
  const { device, records, sync, stored } = await accountWith();
  await records.notes.save(note('first'));
  device.network = thenFailing(offline);
  await expect(sync.run()).rejects.toMatchObject({ kind: 'offline' });
  await stored.put('notes', note('second'));
  device.network = soundNetwork;
  await sync.run();
  expect(await bodies(stored)).toEqual(['second']);
});

test('an edit pulled while a form is open is merged with the form', async () => {
  const { records, sync, stored } = await accountWith();
  const opened = records.people.get('person');
  await stored.put('people', person({ birthTime: '09:00' }));
  await sync.run();
  await records.people.save({ ...opened, name: 'May' }, opened);
  await sync.run();
  expect(records.people.list).toMatchObject([{ name: 'May', birthTime: '09:00' }]);
});

test('a second self is kept as another person, with its charts', async () => {
  const { records, sync, stored } = await accountWith([]);
  await records.people.save(person({ isSelf: true, relationship: 'self' }));
  await records.charts.save(sampleRecord('charts'));
  await stored.put('people', person({ id: 'first', isSelf: true, relationship: 'self' }));
  await sync.run();
  expect(records.people.get('person')).toEqual(person({ relationship: 'other' }));
  expect(await stored.list('charts')).toMatchObject([{ personId: 'person' }]);
});

test('an offline deletion cascades just as the server will', async () => {
  const { records, sync } = await accountWith();
  await records.people.remove('person');
  const beforeSync = await records.readAll();
  expect(beforeSync).toMatchObject({ people: [], lifeEvents: [], charts: [{ personId: null }] });
  await sync.run();
  expect(await records.readAll()).toEqual(beforeSync);
});

test('a write that keeps failing is marked, holds up no other, and can be retried', async () => {
  const { device, records, sync, stored } = await accountWith();
  await records.notes.save(note('stuck'));
  await records.notes.save(note('behind it', 'next'));
  const due = [answering('internal'), answering('internal')];
  device.network = (send) => (due.shift() ?? soundNetwork)(send);
  await expect(sync.run()).rejects.toMatchObject({ status: 500 });
  await sync.run();
  expect([records.notes.statusOf('note'), records.notes.statusOf('next')]).toEqual(['failed', 'synced']);
  await sync.run();
  expect(await bodies(stored)).toEqual(['stuck', 'behind it']);
});

test('a correction replaces a refused write and keeps its other fields', async () => {
  const { device, records, sync, stored } = await accountWith();
  await records.people.save(person({ name: 'Refused', birthTime: '09:00' }));
  device.network = answering('invalid');
  await sync.flush();
  await records.people.save(person({ name: 'Corrected', birthTime: '09:00' }));
  expect(records.people.statusOf('person')).toBe('pending');
  device.network = soundNetwork;
  await sync.run();
  expect(await stored.list('people')).toMatchObject([{ name: 'Corrected', birthTime: '09:00' }]);
});

test('a list stays the same array until it changes', async () => {
  const { records, sync } = await accountWith();
  await records.people.save(person({ name: 'May' }));
  await sync.run();
  const { list } = records.people;
  await records.notes.remove('note');
  await sync.run();
  expect(records.people.list).toBe(list);
});
