import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { accountExportSchema } from '@astrology/contract/accountExport';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { openSession } from '../../server/src/auth/sessions';
import { openBackend } from '../../tools/devices/backend';
import { SimulatedDevice } from '../../tools/devices/SimulatedDevice';
import { FIXTURES, restoreDevice } from '../../tools/fixtures/release';

const asSet = (records) => new Set(Object.values(records).flat());

describe.each(readdirSync(FIXTURES))('what release %s wrote', (release) => {
  let folder, backend, exported, session;
  const readJson = (name) => JSON.parse(readFileSync(join(folder, name), 'utf8'));

  async function pullOnNewDevice() {
    const { records, sync } = await new SimulatedDevice(backend.app, session).start();
    await sync.run();
    return records.readAll();
  }

  beforeEach(async () => {
    folder = mkdtempSync(join(tmpdir(), 'astrology-'));
    cpSync(new URL(release, FIXTURES), folder, { recursive: true });
    backend = await openBackend(join(folder, 'database.sqlite'));
    exported = accountExportSchema.parse(readJson('export.json'));
    session = { ...(await openSession(backend.context, exported.user.id)), user: exported.user };
  });

  afterEach(async () => {
    await backend.app.close();
    rmSync(folder, { recursive: true });
  });

  test('its database serves the records in its export', async () => {
    expect(exported.records.people).toHaveLength(2);
    expect(asSet(await pullOnNewDevice())).toEqual(asSet(exported.records));
  });

  test('its database serves the library', async () => {
    expect((await backend.app.inject('/library/categories')).json()).toHaveLength(16);
  });

  test('its device cache opens without a pull, and its unsent work is delivered', async () => {
    const storage = await restoreDevice(readJson('device.json'));
    const { records, sync, cache } = await new SimulatedDevice(backend.app, session, storage).start();
    const cached = asSet(await records.readAll());
    expect(await cache.get('draft', z.string())).toBe('A half-written question');
    expect(sync.unsentCount).toBe(2);
    await sync.flush();
    expect(asSet(await pullOnNewDevice())).toEqual(cached);
  });
});
