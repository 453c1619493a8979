import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { CITED_PASSAGES } from '@astrology/guide/library';
import { create } from 'tar';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startModelStandIn } from '../../test/modelStandIn';
import { SAMPLE_CATALOGUE, SAMPLE_FILES, importSamples } from '../../test/sampleLibrary';
import { startTestServer } from '../../test/testServer';
import { CATALOGUE } from './catalogue';

const ALL_IMPORTED = { works: 4, categories: 1, withRendering: 2, failed: 0 };

async function start(env = {}, catalogue = SAMPLE_CATALOGUE) {
  const server = await startTestServer({ catalogue, env });
  const user = await server.signIn();
  return { ...server, user, get: async (path) => (await user.get(`/library/works/${path}`)).json() };
}

async function startForTest(...options) {
  const server = await start(...options);
  onTestFinished(server.close);
  return server;
}

test('a guest browses 280 works in 16 categories before any is imported, and reads none', async () => {
  const { app } = await startForTest({}, CATALOGUE);
  const categories = (await app.inject('/library/categories')).json();
  expect([categories.length, categories.flatMap(({ works }) => works).length]).toEqual([16, 280]);
  expect((await app.inject('/library/works/lun-yu')).json()).toMatchObject({
    status: 'waiting',
    editions: [],
  });
  expect((await app.inject('/library/works/lun-yu/original/0')).statusCode).toBe(401);
});

test('each citation names a work of the catalogue and, where its chapters are files, one of those', () => {
  for (const { citation } of CITED_PASSAGES) {
    const { files } = CATALOGUE.works.find(({ id }) => id === citation.workId).editions[0];
    if (files.length > 1) expect(files.map(({ title }) => title)).toContain(citation.chapterTitle);
  }
});

describe('an imported work', () => {
  let server;
  beforeAll(async () => importSamples((server = await start()).context), 60_000);
  afterAll(() => server.close());

  test('of unmarked text is cut at its volumes, not at its contents list, and cleaned', async () => {
    expect((await server.get('si-shi-lun')).editions[0].chapterTitles).toEqual(['卷一', '卷二']);
    const text = JSON.stringify([
      await server.get('si-shi-lun/original/0'),
      await server.get('si-shi-lun/original/1'),
    ]);
    expect(text).toMatch(/七杀〔1〕.*卷一竟.*其□未详/);
    expect(text).not.toContain('广告');
  });

  test('has dictionary notes wherever it has no rendering', async () => {
    const { passages } = await server.get('yang-mu/original/0');
    expect(passages.map(({ text }) => text)).toEqual(['客曰：何以养木？', '主人曰：<顺>其时而已。']);
    expect(passages[0].words).toContainEqual({
      word: '曰',
      pinyin: 'yuē',
      sense: expect.stringContaining('to say'),
    });
  });

  test.each([
    ['yang-mu/zh/0', { text: '客曰：何以养木？', rendering: '客人问：怎样养树？' }],
    ['yang-mu/en/0', { text: '客曰：何以養木？', rendering: 'The guest asked how to tend a tree.' }],
    ['lun-jing/en/0', { text: '静则水清。清则见底。', rendering: 'Still water *clears*.' }],
  ])('pairs %s by passage', async (path, passage) => {
    expect((await server.get(path)).passages[0]).toEqual(passage);
  });

  test('pairs a commentary by chapter', async () => {
    expect(await server.get('lun-jing/zh/0')).toEqual({
      title: '论静',
      passages: [{ text: '【注】静则水清。' }],
      commentary: ['> 静则水清。', '水静下来，自然就清了。'],
    });
  });

  test('knows where its cited passages are', async () => {
    expect((await server.get('zhong-yong')).editions[0].cited).toContainEqual({
      phrase: '行远必自迩',
      chapter: 1,
      passage: 1,
    });
  });

  test.each(['nothing', 'yang-mu/original/9', 'si-shi-lun/en/0'])('has nothing at %s', async (path) => {
    expect((await server.get(path)).code).toBe('notFound');
  });
});

describe('importing', () => {
  test('takes the cited works first, and waits out a 429', async () => {
    const { context } = await startForTest();
    const [times, lines] = [[], []];
    const intercept = (path, response) =>
      path === 'plain.txt' &&
      times.push(Date.now()) === 1 &&
      response.writeHead(429, { 'retry-after': '1' }).end();
    expect(await importSamples(context, { intercept, report: (line) => lines.push(line) })).toEqual(
      ALL_IMPORTED,
    );
    expect(lines[0]).toBe('1/4 中庸');
    expect(times[1] - times[0]).toBeGreaterThan(900);
  });

  test('leaves no half work after a damaged download, and then fetches only that work', async () => {
    const { context, get } = await startForTest();
    const [lines, fetched] = [[], []];
    const damage = (path, response) => path === 'first.en.txt' && response.end('cut short');
    expect(
      (await importSamples(context, { intercept: damage, report: (line) => lines.push(line) })).failed,
    ).toBe(1);
    expect(lines.join()).toMatch(/养木 failed: .*damaged/);
    expect([(await get('yang-mu')).status, (await get('yang-mu/original/0')).code]).toEqual([
      'failed',
      'notFound',
    ]);

    expect(await importSamples(context, { intercept: (path) => void fetched.push(path) })).toEqual(
      ALL_IMPORTED,
    );
    expect(fetched).toEqual(['first/text.txt', 'first/bitext.txt', 'first.en.txt']);
  });

  test('reads a folder of archives', async () => {
    const { context } = await startForTest();
    const source = context.settings.DATA_DIR;
    for (const [path, text] of Object.entries(SAMPLE_FILES)) {
      const file = join(source, 'samples/texts/样本', path);
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, text);
    }
    await create({ gzip: true, cwd: source, file: join(source, 'samples/texts.tar.gz') }, ['samples/texts']);
    expect(await importSamples(context, { source })).toEqual(ALL_IMPORTED);
  });
});

test('an operator can turn a source’s renderings off', async () => {
  const { context, get } = await startForTest({ LIBRARY_HIDDEN_RENDERINGS: 'samples/texts' });
  await importSamples(context);
  expect(await get('yang-mu')).toMatchObject({ renderings: [], editions: [{ id: 'original' }] });
  expect((await get('yang-mu/zh/0')).code).toBe('notFound');
});

test('a paraphrase is asked of the model once, labelled and stored', async () => {
  const model = await startModelStandIn('ollama');
  onTestFinished(() => model.close());
  const { context, user, get } = await startForTest(model.env);
  await importSamples(context);
  const ask = () =>
    user.post('/library/paraphrases', {
      workId: 'yang-mu',
      edition: 'original',
      chapter: 0,
      passage: 1,
      language: 'en',
    });
  const paraphrase = { language: 'en', text: 'Follow the season.', model: 'stand-in' };

  const [asked, call] = [ask().then((response) => response.json()), await model.nextCall()];
  call.say(paraphrase.text);
  call.finish();
  expect([await asked, (await ask()).json()]).toEqual([paraphrase, paraphrase]);
  expect((await get('yang-mu/original/0')).passages[1].paraphrases).toEqual([paraphrase]);
});
