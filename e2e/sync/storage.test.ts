import { accountExportSchema } from '@astrology/contract/accountExport';
import { describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { Vault } from '../../app/src/services/cache/Vault';
import { buildExport } from '../../app/src/services/export/buildExport';
import { sampleRecord } from '../../packages/contract/test/sampleRecords';
import { fillAccount } from '../../tools/devices/fillAccount';
import { accountWith, note, person } from './account';
import { offline } from './faults';

const pathIn = (store, part) => [...store.texts.keys()].find((path) => path.includes(part));
const truncate = (store, part) =>
  store.write(pathIn(store, part), store.texts.get(pathIn(store, part)).slice(0, -8));

describe('signing out', () => {
  test('keeps everything sealed, unsent work too, and shows a second account none of it', async () => {
    const { device, records, cache, sync, close, stored } = await accountWith();
    await records.notes.save(note('A private worry'));
    await cache.set('draft', 'A private draft');
    close();
    await expect(sync.run()).rejects.toThrow();
    const { small, files } = device.storage;
    expect([...small.texts, ...files.texts].join()).not.toMatch(/private|Hangzhou|1962-03|林美/);

    const second = await (await accountWith([])).syncedPhone(device.storage);
    expect(Object.values(await second.records.readAll()).flat()).toEqual([]);
    expect(await second.cache.keys('')).toEqual([]);

    const again = await device.start();
    expect([again.sync.unsentCount, await again.cache.get('draft', z.string())]).toEqual([
      1,
      'A private draft',
    ]);
    await again.sync.run();
    expect(await stored.get('notes', 'note')).toMatchObject({ body: 'A private worry' });
  });

  test('can clear the device, even during a sync', async () => {
    const { device, sync, close, user, stored } = await accountWith();
    await stored.put('notes', note('late'));
    device.network = async (send) => {
      close();
      await Vault.erase(device.storage, user.id);
      return send();
    };
    await expect(sync.run()).rejects.toThrow();
    const { small, files, keys } = device.storage;
    expect([...small.texts, ...files.texts, ...keys.texts]).toEqual([]);
  });
});

describe('damage', () => {
  test('to one record spares the rest of its page, and the next sync mends it', async () => {
    const { device, records, sync } = await accountWith([]);
    for (const id of ['ab', 'ba']) await records.people.save(person({ id }));
    await sync.run();
    await truncate(device.storage.small, 'records/people');
    const restarted = await device.start();
    expect(restarted.records.people.list).toHaveLength(1);
    await restarted.sync.run();
    expect((await device.start()).records.people.list).toHaveLength(2);
  });

  test('to a chart’s file is mended too', async () => {
    const { device, records, sync } = await accountWith();
    await device.storage.files.remove(pathIn(device.storage.files, 'payloads/'));
    expect(await records.charts.read('chart')).toBeUndefined();
    await sync.run();
    expect(await records.charts.read('chart')).toEqual(sampleRecord('charts'));
  });

  test('that makes a file unreadable blocks neither its shelf nor the sync', async () => {
    const { device, records, sync } = await accountWith();
    const read = vi.spyOn(device.storage.files, 'read').mockRejectedValue(new Error('Not UTF-8'));
    await records.notes.load();
    read.mockRestore();
    await sync.run();
    expect(records.notes.list).toEqual([sampleRecord('notes')]);
  });

  test('to one unsent write spares the others', async () => {
    const { device, records, stored } = await accountWith([]);
    for (const id of ['a', 'b']) await records.people.save(person({ id }));
    await truncate(device.storage.small, 'outbox/');
    await (await device.start()).sync.run();
    expect(await stored.list('people')).toMatchObject([{ id: 'b' }]);
  });

  test('to the key makes the device pull again', async () => {
    const { device, records, user } = await accountWith();
    const before = await records.readAll();
    await device.storage.keyRing.remove(user.id);
    const restarted = await device.start();
    expect(restarted.sync.hasPulled).toBe(false);
    await restarted.sync.run();
    expect(await restarted.records.readAll()).toEqual(before);
  });
});

test('a full store refuses a save, still sends what waits, and catches up once there is room', async () => {
  const { device, records, sync, stored } = await accountWith([]);
  await records.people.save(person({ id: 'kept' }));
  device.storage.small.capacity = device.storage.small.bytes;
  await expect(records.people.save(person({ id: 'refused' }))).rejects.toThrow('full');
  await expect(sync.run()).rejects.toThrow('full');
  expect(sync.isStorageFull).toBe(true);
  expect([records.people.list, await stored.list('people')]).toMatchObject([
    [{ id: 'kept' }],
    [{ id: 'kept' }],
  ]);
  await sync.run();
  expect((await device.start()).records.people.list).toMatchObject([{ id: 'kept' }]);
});

test('the usual account takes under 100 kB of AsyncStorage, and a start reads no file', async () => {
  const { device, sync, stored } = await accountWith([]);
  await fillAccount(stored, 1);
  await sync.run();
  expect(device.storage.small.bytes).toBeLessThan(100_000);
  const readFile = vi.spyOn(device.storage.files, 'read');
  const { records } = await device.start();
  expect(readFile).not.toHaveBeenCalled();
  const { people, charts, messages } = await records.readAll();
  expect([people.length, charts.length, messages.length]).toEqual([50, 200, 2000]);
});

describe('the export', () => {
  test('holds every collection and unsent work, also offline', async () => {
    const account = await accountWith();
    account.device.network = offline;
    await account.records.notes.save(note('unsent'));
    const { records } = accountExportSchema.parse(
      await buildExport(account, account.user.session.user, new Date()),
    );
    for (const name in records)
      expect(records[name]).toEqual([name === 'notes' ? note('unsent') : sampleRecord(name)]);
  });

  test('needs a connection when part of the account is missing here', async () => {
    const account = await accountWith();
    account.device.network = offline;
    await truncate(account.device.storage.files, 'records/notes');
    await expect(buildExport(account, account.user.session.user, new Date())).rejects.toMatchObject({
      kind: 'offline',
    });
  });
});
