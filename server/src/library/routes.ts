import { categoriesSchema, chapterAddressSchema, chapterSchema } from '@astrology/contract/library';
import { paraphraseRequestSchema, paraphraseSchema, workContentsSchema } from '@astrology/contract/library';
import { z } from 'zod';
import type { Routes } from '../context';
import { connectModel } from '../model/languageModel';
import { Bookshelf } from './Bookshelf';
import { CATALOGUE } from './catalogue';
import type { Catalogue } from './catalogueTypes';
import { paraphraseOf } from './paraphrase';

const PARAPHRASES_PER_MINUTE = 20;

const workParams = chapterAddressSchema.pick({ workId: true });
const chapterParams = chapterAddressSchema.extend({
  chapter: z.coerce.number().pipe(chapterAddressSchema.shape.chapter),
});

export const libraryRoutes: Routes<{ catalogue?: Catalogue }> = (app, context, done) => {
  const { catalogue = CATALOGUE, settings } = context;
  const shelf = new Bookshelf(context, catalogue);
  const model = connectModel(settings);

  app.get(
    '/library/categories',
    {
      config: { public: true },
      schema: { summary: 'The categories, each with its works', response: { 200: categoriesSchema } },
    },
    () => shelf.categories(),
  );

  app.get(
    '/library/works/:workId',
    {
      config: { public: true },
      schema: {
        summary: 'A work’s editions and contents',
        params: workParams,
        response: { 200: workContentsSchema },
      },
    },
    async ({ params }) => ({ ...(await shelf.contents(params.workId)), canParaphrase: model !== null }),
  );

  app.get(
    '/library/works/:workId/:edition/:chapter',
    {
      schema: {
        summary: 'One chapter, counted from 0',
        params: chapterParams,
        response: { 200: chapterSchema },
      },
    },
    ({ params }) => shelf.chapter(params),
  );

  app.post(
    '/library/paraphrases',
    {
      config: { rateLimit: { max: PARAPHRASES_PER_MINUTE } },
      schema: {
        summary: 'Have the language model paraphrase a passage',
        body: paraphraseRequestSchema,
        response: { 200: paraphraseSchema },
      },
    },
    ({ body }) => paraphraseOf(body, shelf, model, context.db),
  );

  // A misspelt name would leave on show what the operator meant to hide.
  const unknown = settings.LIBRARY_HIDDEN_RENDERINGS.find(
    (hidden) => !catalogue.sources.some(({ name }) => name === hidden),
  );
  done(
    unknown ? new Error(`LIBRARY_HIDDEN_RENDERINGS names no source of the library: ${unknown}`) : undefined,
  );
};
