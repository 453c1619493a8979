import { fileURLToPath } from 'node:url';
import { startUpkeep } from './account/upkeep';
import { backUp } from './db/backup';
import { connectDatabase } from './db/connect';
import { migrate } from './db/migrate';
import { createServer } from './server';
import { readSettings, type Settings } from './settings';

const USAGE = `Usage:
  chinese-astrology-ai              serve the app (settings: PORT, HOST, DATA_DIR, DATABASE_URL)
  chinese-astrology-ai backup FILE  copy the SQLite database to FILE`;

async function serve(settings: Settings): Promise<void> {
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
  const settings = readSettings(process.env);
  const [command, file] = process.argv.slice(2);
  if (!command) await serve(settings);
  else if (command === 'backup' && file) backUp(settings, file);
  else if (command === '--help') console.log(USAGE);
  else throw new Error(USAGE);
} catch (error) {
  console.error(reasonsOf(error).join(': '));
  process.exit(1);
}
