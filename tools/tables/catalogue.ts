// Slims a full catalogue, given as the argument, to what the server needs: titles, eras, paths and hashes.
import { readFileSync } from 'node:fs';
import { pinyin } from 'pinyin-pro';
import {
  hashOfHashes,
  type Catalogue,
  type CatalogueEdition,
  type SourceFile,
} from '../../server/src/library/catalogueTypes';
import { writeTable } from './writeTable';

interface FullEdition extends Pick<CatalogueEdition, 'format'> {
  repo: string;
  files: (SourceFile & { sha256: string })[];
}

interface FullWork extends FullEdition, Record<'id' | 'categoryId' | 'title' | 'titleEn', string> {
  era: string | null;
  eraEn: string | null;
  author: string | null;
  authorAttributed: boolean;
  characters: number;
  renderings: (FullEdition & {
    kind: 'translation' | 'commentary';
    language: string;
    producedBy: string;
    coverage: number;
  })[];
}

interface FullCatalogue {
  sources: Record<'repo' | 'commit' | 'licence', string>[];
  categories: Record<'id' | 'name' | 'nameEn', string>[];
  works: FullWork[];
}

const LICENCE_NAMES = { MIT: 'MIT', 'Share Alike 3.0': 'CC BY-SA 3.0' };

function slimEdition({ repo, format, files }: FullEdition): Omit<CatalogueEdition, 'id' | 'rendering'> {
  const folders = files[0]?.path.split(/(?<=\/)/).slice(0, -1) ?? [];
  while (!files.every(({ path }) => path.startsWith(folders.join('')))) folders.pop();
  const folder = folders.join('');
  return {
    source: repo,
    format,
    folder,
    sha256: hashOfHashes(files.map(({ sha256 }) => sha256)),
    files: files.map(({ path, title, role, lines, skipLines }) => ({
      path: path.slice(folder.length),
      title,
      role,
      lines,
      skipLines,
    })),
  };
}

const full = JSON.parse(readFileSync(process.argv[2] ?? '', 'utf8')) as FullCatalogue;
const slim: Catalogue = {
  sources: full.sources.map(({ repo, commit, licence }) => ({
    name: repo,
    commit,
    licence: Object.entries(LICENCE_NAMES).find(([words]) => licence.includes(words))?.[1] ?? null,
  })),
  categories: full.categories.map(({ id, name, nameEn }) => ({ id, name: { en: nameEn, zh: name } })),
  works: full.works.map((work) => ({
    id: work.id,
    categoryId: work.categoryId,
    title: { en: work.titleEn, zh: work.title },
    pinyin: pinyin(work.title, { toneType: 'none' }),
    era: work.era && work.eraEn ? { en: work.eraEn, zh: work.era } : null,
    author: work.author,
    isAttributed: work.authorAttributed,
    characters: work.characters,
    editions: [
      { id: 'original', rendering: null, ...slimEdition(work) },
      ...work.renderings.map(({ kind, producedBy, coverage, language, ...edition }) => ({
        id: language === 'en' ? ('en' as const) : ('zh' as const),
        rendering: { kind, madeBy: producedBy, coverage },
        ...slimEdition(edition),
      })),
    ],
  })),
};
writeTable('server/src/library/catalogue.generated.json', slim);
