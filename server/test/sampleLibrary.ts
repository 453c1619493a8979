import { once } from 'node:events';
import { createServer } from 'node:http';
import { citedIn } from '@astrology/guide/library';
import { hashOfHashes, sha256Of } from '../src/library/catalogueTypes';
import { importLibrary } from '../src/library/import/importLibrary';

// Written for these tests in the shape of each source's format. Only the cited phrases are from a real book.
const LONG = '春木得水而荣，秋金遇火成器，冬水见日则温，夏火逢泉乃和。';
export const SAMPLE_FILES = {
  'plain.txt': `四时论\n目录\n卷一\n卷二\n\u3000\u3000四时论卷一\n\u3000\u3000${LONG}癸水见七杀#1，宜静。\n广告\n\u3000\u3000四时论卷一竟\n\u3000\u3000四时论卷二\n\u3000\u3000${LONG}其\ue123未详。`,
  'first/text.txt': '客曰： 何以养木？ \n主人曰：&lt;顺&gt;<strong>其时</strong>而已。',
  'first/bitext.txt':
    '古文：客曰： 何以养木？\n现代文：客人问：怎样养树？\n\n古文：主人曰：顺其时而已。\n现代文：主人说：顺着时令罢了。\n',
  'first.en.txt':
    '客曰：何以養木？\nThe guest asked [p. 3] how to tend a tree.\n\nEnglish translation: Nobody 1890',
  'chunks.json': JSON.stringify({
    chunks: [{ original_text: '静则水清。 清则见底。', translated_text: 'Still water *clears*.' }],
  }),
  'still/source.md': '# 论静\n\n> 【注】**静**则水清。',
  'still/interpretation.md': '# 论静 · 解读\n\n> 静则水清。\n\n水静下来，自然就清了。',
  ...Object.fromEntries(
    citedIn('zhong-yong').map(({ citation }) => [
      citation.chapterTitle,
      `${LONG}\n或曰：${citation.phrase}。`,
    ]),
  ),
};

function edition(id, format, files, madeBy?) {
  const sha256 = hashOfHashes(files.map(({ path }) => sha256Of(SAMPLE_FILES[path])));
  const rendering = madeBy
    ? { kind: format === 'mingli-articles' ? 'commentary' : 'translation', madeBy, coverage: 1 }
    : null;
  return { id, format, files, sha256, rendering, source: 'samples/texts', folder: '样本/' };
}

const work = (id, en, zh, editions) => ({
  id,
  categoryId: 'samples',
  title: { en, zh },
  pinyin: id.replaceAll('-', ' '),
  era: null,
  author: null,
  isAttributed: false,
  characters: 5,
  editions,
});

export const SAMPLE_CATALOGUE = {
  sources: [{ name: 'samples/texts', commit: 'pinned', licence: 'CC0' }],
  categories: [{ id: 'samples', name: { en: 'Samples', zh: '样本' } }],
  works: [
    work('si-shi-lun', 'On the Four Seasons', '四时论', [
      edition('original', 'daizhige-text', [{ path: 'plain.txt', skipLines: [7] }]),
    ]),
    work('yang-mu', 'Tending Trees', '养木', [
      edition('original', 'niutrans-text', [{ path: 'first/text.txt', title: '首章' }]),
      edition('zh', 'niutrans-bitext', [{ path: 'first/bitext.txt', title: '首章' }], 'third-party'),
      edition('en', 'chinesenotes-interleaved', [{ path: 'first.en.txt', title: '首章' }], 'Nobody'),
    ]),
    work('lun-jing', 'On Stillness', '论静', [
      edition('original', 'markdown-chapters', [{ path: 'still/source.md', title: '论静' }]),
      edition('en', 'daozang-json', [{ path: 'chunks.json' }], 'machine'),
      edition(
        'zh',
        'mingli-articles',
        [
          { path: 'still/source.md', title: '论静', role: 'original' },
          { path: 'still/interpretation.md', role: 'commentary' },
        ],
        'machine',
      ),
    ]),
    work('zhong-yong', 'Doctrine of the Mean', '中庸', [
      edition(
        'original',
        'niutrans-text',
        citedIn('zhong-yong').map(({ citation }) => ({
          path: citation.chapterTitle,
          title: citation.chapterTitle,
        })),
      ),
    ]),
  ],
};

/** Serves the samples at their pinned addresses. `intercept` may answer a request itself, and then returns true. */
async function serveSamples(intercept = () => false) {
  const server = createServer((request, response) => {
    const path = decodeURI(request.url).replace('/samples/texts/pinned/样本/', '');
    if (!intercept(path, response))
      response.writeHead(path in SAMPLE_FILES ? 200 : 404).end(SAMPLE_FILES[path]);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

export async function importSamples(context, { source, intercept, report = () => {} } = {}) {
  const samples = await serveSamples(intercept);
  const settings = { ...context.settings, LIBRARY_SOURCE: source ?? samples.url };
  return importLibrary({ ...context, settings }, SAMPLE_CATALOGUE, report).finally(samples.close);
}
