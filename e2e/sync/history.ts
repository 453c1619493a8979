import fc from 'fast-check';
import { sampleRecord } from '../../packages/contract/test/sampleRecords';
import { RecordRepository } from '../../server/src/records/RecordRepository';
import { SimulatedDevice, soundNetwork } from '../../tools/devices/SimulatedDevice';
import { answering, offline, thenFailing } from './faults';

/** Every edit adds a character of its own to one of these fields, so a lost edit shows as a missing character. */
export const TYPED_FIELDS = { people: 'name', charts: 'title', notes: 'body', conversations: 'title' };

const FAULTS = {
  offline,
  lostReply: thenFailing(offline),
  repeated: thenFailing(soundNetwork),
  unauthorized: answering('unauthorized'),
  conflict: answering('conflict'),
  crashBefore: answering('internal'),
  crashAfter: thenFailing(answering('internal')),
  delayed(send, world) {
    world.delayed.push(send);
    return offline();
  },
};

async function pick(shelf, choice) {
  await shelf.load();
  const ids = shelf.list.map(({ id }) => id).sort();
  return ids.length > 0 ? shelf.read(ids[choice % ids.length]) : undefined;
}

/** A record and its copies form a family, named by the first character typed. */
async function type(world, phone, name, record, textSoFar) {
  const character = String.fromCodePoint(0x4e00 + world.count++);
  const text = textSoFar + character;
  await phone.records[name].save({ ...record, [TYPED_FIELDS[name]]: text }, textSoFar ? record : undefined);
  world.typed.push({ name, character, family: text[0], chartId: record.chartId, phone });
}

function startSync(world, phone, { faults }) {
  const due = [...faults];
  phone.device.network = (send) => (FAULTS[due.shift()] ?? soundNetwork)(send, world);
  phone.syncing = Promise.allSettled([phone.syncing, phone.sync.run()]);
}

async function restart(_world, phone) {
  await phone.syncing;
  phone.device.storage.small.writesLeft = Infinity;
  Object.assign(phone, await phone.device.start());
}

const ACTIONS = {
  async create(world, phone, { name, choice }) {
    const [person, chart] = [
      await pick(phone.records.people, choice),
      await pick(phone.records.charts, choice),
    ];
    if (name === 'notes' && !chart) return;
    const isSelf = !phone.records.people.list.some((each) => each.isSelf);
    const links = { personId: person?.id ?? null, personIds: person ? [person.id] : [], chartId: chart?.id };
    await type(world, phone, name, sampleRecord(name, { id: phone.device.newId(), isSelf, ...links }), '');
  },
  async edit(world, phone, { name, choice }) {
    const record = await pick(phone.records[name], choice);
    if (record) await type(world, phone, name, record, record[TYPED_FIELDS[name]]);
  },
  async remove(world, phone, { name, choice }) {
    const record = await pick(phone.records[name], choice);
    if (!record) return;
    await phone.records[name].remove(record.id);
    world.deleted.add(record.id).add(record[TYPED_FIELDS[name]][0]);
  },
  async reply(world, phone, { choice }) {
    const conversations = await world.stored.list('conversations');
    if (conversations.length === 0) return;
    const { id: conversationId, personIds } = conversations[choice % conversations.length];
    const id = phone.device.newId();
    await world.stored.put(
      'messages',
      sampleRecord('messages', { id, conversationId, personIds, chartIds: [] }),
    );
    await world.stored.update('conversations', conversationId, (current) => ({ ...current, preview: id }));
  },
  async sync(world, phone, step) {
    startSync(world, phone, step);
    await phone.syncing;
  },
  async dieWhileSyncing(world, phone, step) {
    phone.device.storage.small.writesLeft = step.choice % 3;
    startSync(world, phone, step);
    await restart(world, phone);
  },
  deliverDelayed: (world) => world.delayed.pop()?.(),
  startSync,
  restart,
};

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));

export const histories = fc.array(
  fc.record({
    action: weighted({
      edit: 9,
      sync: 7,
      create: 4,
      startSync: 2,
      remove: 1,
      reply: 1,
      restart: 1,
      dieWhileSyncing: 1,
      deliverDelayed: 1,
    }),
    phone: fc.nat(2),
    name: weighted({ notes: 3, people: 2, charts: 1, conversations: 1 }),
    choice: fc.nat(5),
    faults: fc.array(fc.option(fc.constantFrom(...Object.keys(FAULTS)), { freq: 2 }), { maxLength: 5 }),
  }),
  { maxLength: 36, size: 'max' },
);

/** Plays a history on three devices that begin with a shared chart, note and conversation, then lets them settle. */
export async function play(server, steps) {
  const user = await server.signIn();
  const stored = new RecordRepository(server.db).of(user.id);
  const world = { stored, phones: [], typed: [], deleted: new Set(), delayed: [], count: 0 };
  while (world.phones.length < 3) {
    const device = new SimulatedDevice(server.app, user.session);
    device.newId = () => `id${world.count++}`;
    world.phones.push({ device, ...(await device.start()) });
  }
  const syncAll = async () => {
    for (const phone of world.phones) await ACTIONS.sync(world, phone, { faults: [] });
  };

  for (const name of ['charts', 'notes', 'conversations'])
    await ACTIONS.create(world, world.phones[0], { name, choice: 0 });
  await syncAll();
  for (const step of steps) await ACTIONS[step.action](world, world.phones[step.phone], step);
  await syncAll();
  for (const send of world.delayed) await send();
  await syncAll();
  return world;
}
