import { DIMENSIONS } from '@astrology/engine/compatibility';
import { describe, expect, onTestFinished, test } from 'vitest';
import { MOTHER, SELF, person } from '../../../packages/contract/test/family';
import { openChat } from '../../test/chatClient';
import { failingSystems } from '../../test/failingSystems';
import { compatibilityRequest, readingRequest, rectificationRequest } from '../../test/readingRequests';
import { startTestServer } from '../../test/testServer';

const SPOUSE = person({ id: 'spouse', relationship: 'spouse', gender: 'male', birthDate: '1989-05-17' });
const TEEN = person({ id: 'teen', relationship: 'friend', birthDate: '2010-02-01' });
const COLLEAGUE = person({ id: 'colleague', relationship: 'colleague' });

async function start(...systems) {
  const { options, ...reader } = failingSystems(...systems);
  const server = await startTestServer(options);
  onTestFinished(server.close);
  const user = await server.signIn({ premium: true });
  const chat = await openChat(server, user, [SELF, MOTHER, SPOUSE, TEEN, COLLEAGUE]);
  const request = readingRequest(SELF, chat.id);
  const read = async (changes = {}) => {
    const { body } = await user.post('/readings', { ...request, ...changes });
    return [...body.matchAll(/^data:(.*)/gm)].map(([, json]) => JSON.parse(json));
  };
  return { ...reader, server, user, chat, request, read };
}

const statusesOf = ({ reading }) => reading.systems.map(({ status }) => status).join(' ');

describe('a multi-system reading', () => {
  test('reports each system in turn, then a synthesis that names them all', async () => {
    const { read, user } = await start();
    const events = await read();
    expect(statusesOf(events[1])).toBe('done done pending pending pending');
    for (const name of ['BaZi', 'Qi Men', 'Zi Wei', 'Da Liu Ren', 'Liu Yao'])
      expect(events.at(-1).reading.synthesis).toContain(name);
    expect((await user.get('/readings')).json()).toMatchObject([events.at(-1).reading]);
  });

  test('fails with two systems, and its retry redoes only the failed ones', async () => {
    const { read, failing, asked } = await start('bazi', 'qimen', 'liuyao');
    expect((await read()).at(-1)).toMatchObject({ type: 'failed', reading: { synthesis: null } });

    failing.delete('qimen');
    const retried = (await read()).at(-1);
    expect(asked.slice(5)).toEqual(['bazi', 'qimen', 'liuyao']);
    expect(statusesOf(retried)).toBe('failed done done done failed');
    expect(retried.reading.synthesis).toContain('This leaves out BaZi and Liu Yao.');
  });

  test('accepts no recast chart on a retry', async () => {
    const { read, failing, request } = await start('liuyao');
    await read();
    failing.clear();
    const charts = request.charts.map((sent) =>
      sent.chartId === 'liuyao' ? { ...sent, chartId: 'recast' } : sent,
    );
    expect(statusesOf((await read({ charts })).at(-1))).toBe('done done done done failed');
  });

  test('says why Zi Wei fails without a birth hour', async () => {
    const { read, request } = await start();
    const { type, reading } = (
      await read({ charts: request.charts.filter(({ chartId }) => chartId !== 'ziwei') })
    ).at(-1);
    expect([type, reading.systems[2].summary]).toEqual(['done', expect.stringContaining('birth hour')]);
  });

  test('gives no verdict on a medical question', async () => {
    const { user, request } = await start();
    const refusal = await user.post('/readings', { ...request, question: 'Should I stop my medication?' });
    expect(refusal.json()).toMatchObject({ code: 'invalid', message: expect.stringContaining('doctor') });
  });

  test('is followed up in chat, by each question that it suggests', async () => {
    const { chat, request } = await start();
    const attachment = { kind: 'reading', askedOn: request.askedOn, charts: request.charts };
    const first = await chat.ask('Where do the systems disagree?', { attachment });
    const texts = [first.answer.text];
    for (const question of first.answer.details.followUps)
      texts.push((await chat.ask(question, { attachment })).answer.text);
    expect(texts).toEqual(
      ['this matter now', 'one vote', 'To watch', '**BaZi**'].map((words) => expect.stringContaining(words)),
    );
  });
});

describe('compatibility', () => {
  test('has eight dimensions whose texts account for their scores, in either order', async () => {
    const { user } = await start();
    const { id, createdAt, ...result } = (
      await user.post('/compatibility', compatibilityRequest(SELF, SPOUSE))
    ).json();
    expect((await user.post('/compatibility', compatibilityRequest(SPOUSE, SELF))).json()).toMatchObject(
      result,
    );
    expect(result.dimensions.map(({ key }) => key)).toEqual(DIMENSIONS);
    for (const { score, text } of result.dimensions) {
      const sum = (text.match(/[+−]\d+(?=\))/g) ?? []).reduce(
        (total, points) => total + Number(points.replace('−', '-')),
        50,
      );
      expect(score).toBe(Math.min(100, Math.max(0, sum)));
    }
  });

  test.each([
    [SPOUSE, true],
    [MOTHER, false],
    [TEEN, false],
    [COLLEAGUE, false],
  ])('with a $id is romantic: $1', async (other, isRomantic) => {
    const { user } = await start();
    const result = (await user.post('/compatibility', compatibilityRequest(SELF, other))).json();
    expect(result.isRomantic).toBe(isRomantic);
    if (!isRomantic)
      expect(result.summary + result.dimensions.map(({ text }) => text)).not.toMatch(
        /love|marri|roman|attract/i,
      );
  });

  test('refuses one person twice', async () => {
    const { user } = await start();
    expect((await user.post('/compatibility', compatibilityRequest(SELF, SELF))).json().message).toContain(
      'two different people',
    );
  });
});

describe('rectification', () => {
  test('ranks twelve hours', async () => {
    const { user } = await start();
    const fits = (await user.post('/rectifications', rectificationRequest(MOTHER)))
      .json()
      .candidates.map(({ fit }) => fit);
    expect(fits).toHaveLength(12);
    expect(fits).toEqual(fits.toSorted((a, b) => b - a));
  });

  test.each([
    [[-2, 25, 30], '“marriage” of 1960 is before the birth'],
    [[22, 25, 70], '“move” of 2032 is in the future'],
    [[22, 25], 'events'],
  ])('refuses events at ages %j by name', async (ages, cause) => {
    const { user } = await start();
    expect((await user.post('/rectifications', rectificationRequest(MOTHER, ages))).json().message).toContain(
      cause,
    );
  });
});

test('a lapsed plan keeps its results, and makes no new ones', async () => {
  const { server, user } = await start();
  await user.post('/compatibility', compatibilityRequest(SELF, MOTHER));
  await server.db.updateTable('users').set({ plan: 'free' }).execute();
  expect((await user.get('/compatibility')).json()).toHaveLength(1);
  expect((await user.post('/compatibility', compatibilityRequest(SELF, SPOUSE))).statusCode).toBe(402);
});
