import { targetsOf } from '@astrology/contract/links';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../server/test/testServer';
import { histories, play, TYPED_FIELDS } from './history';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 100);

const byId = (records) =>
  Object.fromEntries(records.map(({ ownerId, version, ...record }) => [record.id, record]));

async function expectConverged({ phones }, held) {
  for (const { records, sync } of phones) {
    expect(sync.unsentCount).toBe(0);
    const shown = await records.readAll();
    for (const name in held) expect(byId(shown[name])).toEqual(byId(held[name]));
  }
}

function expectConsistent({ deleted }, held) {
  expect(held.people.filter(({ isSelf }) => isSelf).length).toBeLessThan(2);
  for (const name in held)
    for (const record of held[name]) {
      expect(deleted).not.toContain(record.id);
      for (const { to, id } of targetsOf(name, record)) expect(byId(held[to])).toHaveProperty(id);
    }
}

function expectNothingLostOrDoubled({ typed, deleted }, held) {
  for (const { name, character, family, chartId, phone } of typed) {
    if (deleted.has(family) || deleted.has(chartId)) continue;
    const texts = held[name].map((record) => record[TYPED_FIELDS[name]]).filter((text) => text[0] === family);
    expect(texts.join()).toContain(character);
    const hadOneEditor = typed.every((edit) => edit.family !== family || edit.phone === phone);
    if (hadOneEditor) expect(texts).toHaveLength(1);
  }
}

test(
  'three devices converge through any faults, and no typed text is lost',
  { timeout: HISTORIES * 3000 },
  async () => {
    const server = await startTestServer();
    onTestFinished(() => server.close());
    const property = fc.asyncProperty(histories, async (steps) => {
      const world = await play(server, steps);
      const held = {};
      for (const name of [...Object.keys(TYPED_FIELDS), 'messages'])
        held[name] = await world.stored.list(name);
      await expectConverged(world, held);
      expectConsistent(world, held);
      expectNothingLostOrDoubled(world, held);
    });
    await fc.assert(property, { numRuns: HISTORIES });
  },
);
