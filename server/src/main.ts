import { fileURLToPath } from 'node:url';
import { startUpkeep } from './account/upkeep';
import { connectDatabase } from './db/connect';
import { migrate } from './db/migrate';
import { createServer } from './server';
import { readSettings } from './settings';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const context = { settings, db: connectDatabase(settings), now: () => new Date() };
  await migrate(context.db);

  const app = await createServer({ ...context, webRoot: fileURLToPath(new URL('web', import.meta.url)) });
  const address = await app.listen({ port: settings.PORT, host: settings.HOST });
  const stopUpkeep = startUpkeep(context, app.log);
  console.log(`Chinese Astrology Ai is running at ${address}`);

  const stop = async (): Promise<void> => {
    stopUpkeep();
    await app.close();
    await context.db.destroy();
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop());
}

const reasonsOf = (error: unknown): string[] =>
  error instanceof Error ? [error.message, ...reasonsOf(error.cause)] : [];

try {
  await serve();
} catch (error) {
  console.error(reasonsOf(error).join(': '));
  process.exit(1);
}
