import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { sampleRecord } from '../../packages/contract/test/sampleRecords';
import { spawnServer } from '../../server/test/serverProcess';
import { quickSession } from '../../server/test/users';
import { openBackend } from '../../tools/devices/backend';
import { SimulatedDevice } from '../../tools/devices/SimulatedDevice';

const KILLS = Number(process.env.SERVER_KILLS ?? 3);
const WRITERS = 8;

/** Writes on several connections, kills the server at the given acknowledgement, and returns the ids acknowledged. */
async function writeUntilKilled({ url, stop }, token, killAt) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const acknowledged = [];
  async function keepWriting() {
    for (;;) {
      const record = sampleRecord('highlights', { id: crypto.randomUUID() });
      const reply = await fetch(`${url}/highlights`, {
        method: 'POST',
        headers,
        body: JSON.stringify(record),
      }).catch(() => null);
      if (!reply) return;
      expect(reply.status).toBe(201);
      if (acknowledged.push(record.id) === killAt) await stop('SIGKILL');
    }
  }
  await Promise.all(Array.from({ length: WRITERS }, keepWriting));
  return acknowledged;
}

test(
  `no acknowledged write is lost in ${KILLS} kills of the server`,
  { timeout: KILLS * 60_000 },
  async ({ annotate }) => {
    const dataDir = mkdtempSync(join(tmpdir(), 'astrology-'));
    onTestFinished(() => rmSync(dataDir, { recursive: true }));
    const file = join(dataDir, 'astrology.sqlite');
    const before = await openBackend(file);
    const session = await quickSession(before.context);
    await before.app.close();

    const acknowledged = [];
    for (const killAt of fc.sample(fc.integer({ min: 1, max: 200 }), KILLS))
      acknowledged.push(
        ...(await writeUntilKilled(
          await spawnServer({ DATA_DIR: dataDir, DATABASE_URL: '' }),
          session.accessToken,
          killAt,
        )),
      );

    const after = await openBackend(file);
    const { records, sync } = await new SimulatedDevice(after.app, session).start();
    await sync.run();
    await records.highlights.load();
    await after.app.close();
    await annotate(`${acknowledged.length} writes acknowledged`);
    expect(acknowledged.length).toBeGreaterThanOrEqual(KILLS);
    expect(acknowledged.filter((id) => !records.highlights.get(id))).toEqual([]);
  },
);
