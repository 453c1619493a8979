import { compatibilityRequestSchema, compatibilitySchema } from '@astrology/contract/compatibility';
import { readingRequestSchema, type ReadingEvent } from '@astrology/contract/readings';
import { rectificationRequestSchema, rectificationSchema } from '@astrology/contract/rectification';
import { rankHours } from '@astrology/engine/rectification';
import { readCompatibility, readSystem } from '@astrology/guide/readings';
import { CRISIS_HELP, REFERRAL_LINES, referralFor } from '@astrology/guide/safety';
import type { Routes } from '../context';
import { ApiError } from '../http/errors';
import { openEventStream } from '../http/eventStream';
import { RecordRepository, unlessGone } from '../records/RecordRepository';
import { crossCheck, openReading, type SystemReader } from './crossCheck';

export const readingRoutes: Routes<{ systemReader?: SystemReader }> = (app, context, done) => {
  const repository = new RecordRepository(context.db);
  const now = (): string => context.now().toISOString();

  app.post(
    '/readings',
    {
      config: { feature: 'multiSystem' },
      schema: {
        summary: 'Read one question through five systems',
        description: 'Streams a `progress` event for each system, then one `done` or `failed`.',
        body: readingRequestSchema,
      },
    },
    async ({ user, body, log }, reply) => {
      const referral = referralFor(body.question);
      if (referral === 'crisis') throw new ApiError('invalid', CRISIS_HELP[body.language].body);
      if (referral) throw new ApiError('invalid', REFERRAL_LINES[referral][body.language]);

      const records = repository.of(user.id);
      const opened = openReading(body, await records.get('readings', body.id), now());
      unlessGone(await records.put('readings', opened));
      const stream = openEventStream<ReadingEvent>(reply);
      const onError = (err: unknown): void => log.error({ err }, 'A reading failed');
      const checked = crossCheck(opened, body.charts, {
        read: context.systemReader ?? readSystem,
        onProgress: (reading) => stream.push({ type: 'progress', reading }),
        onError,
      });
      const reading = (await records.put('readings', checked).catch(onError)) ?? opened;
      stream.push({ type: reading.synthesis ? 'done' : 'failed', reading });
      stream.end();
      return reply;
    },
  );

  app.post(
    '/compatibility',
    {
      config: { feature: 'compatibility' },
      schema: {
        summary: 'Score two people on eight dimensions',
        body: compatibilityRequestSchema,
        response: { 200: compatibilitySchema },
      },
    },
    async ({ user, body }) => {
      const result = { ...readCompatibility(body), id: body.id, createdAt: now() };
      return unlessGone(await repository.of(user.id).put('compatibility', result));
    },
  );

  app.post(
    '/rectifications',
    {
      config: { feature: 'rectification' },
      schema: {
        summary: 'Rank the twelve birth hours by life events',
        body: rectificationRequestSchema,
        response: { 200: rectificationSchema },
      },
    },
    async ({ user, body: { hours, today, ...asked } }) => {
      const result = { ...asked, candidates: rankHours(hours, asked.events), createdAt: now() };
      return unlessGone(await repository.of(user.id).put('rectifications', result));
    },
  );
  done();
};
