import { chatRequestSchema } from '@astrology/contract/chat';
import { idSchema } from '@astrology/contract/primitives';
import { z } from 'zod';
import type { Routes } from '../context';
import { connectModel } from '../model/languageModel';
import { openEventStream } from '../http/eventStream';
import { Guide } from './Guide';

const questionParams = z.object({ id: idSchema });

export const chatRoutes: Routes<{ modelPatienceMs?: number }> = (app, context, done) => {
  const guide = new Guide(context, connectModel(context.settings, context.modelPatienceMs), app.log);
  app.addHook('preClose', () => guide.close());

  app.post(
    '/chat',
    {
      schema: {
        summary: 'Ask the guide',
        description: 'Streams server-sent `chunk` events, then one `done` or `failed`.',
        body: chatRequestSchema,
      },
    },
    async ({ user, body }, reply) => {
      const live = await guide.ask(user, body);
      live.join(openEventStream(reply));
      return reply;
    },
  );

  app.post(
    '/chat/:id/resume',
    { schema: { summary: 'Stream the reply to a question again, after a cut', params: questionParams } },
    async ({ user, params }, reply) => {
      const live = await guide.find(user, params.id);
      live.join(openEventStream(reply));
      return reply;
    },
  );

  app.post(
    '/chat/:id/stop',
    { schema: { summary: 'Stop the reply to a question', params: questionParams } },
    ({ user, params }, reply) => {
      guide.stop(user, params.id);
      return reply.code(204).send();
    },
  );
  done();
};
