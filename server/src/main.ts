import { fork, type ChildProcess } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { startUpkeep } from './account/upkeep';
import type { ServerContext } from './context';
import { backUp } from './db/backup';
import { connectDatabase } from './db/connect';
import { migrate } from './db/migrate';
import { Bookshelf } from './library/Bookshelf';
import { CATALOGUE } from './library/catalogue';
import { createServer } from './server';
import { readSettings, type Settings } from './settings';

const USAGE = `Usage:
  chinese-astrology-ai              serve the app (settings: PORT, HOST, DATA_DIR, DATABASE_URL)
  chinese-astrology-ai library      import the classics that are not yet imported
  chinese-astrology-ai backup FILE  copy the SQLite database to FILE`;

async function openContext(settings: Settings): Promise<ServerContext> {
  const db = connectDatabase(settings);
  await migrate(db);
  return { settings, db, now: () => new Date() };
}

async function fillLibrary(settings: Settings, isQuiet: boolean): Promise<void> {
  const context = await openContext(settings);
  // Loaded here, so that a server never holds the importer's tables in memory.
  const { importLibrary } = await import('./library/import/importLibrary');
  const summary = await importLibrary(context, CATALOGUE, (line) => {
    if (!isQuiet || line.includes('failed')) console.error(line);
  });
  await context.db.destroy();
  if (summary.failed > 0)
    console.error('Some works were not imported. Run the library command again to retry them.');
  console.log(JSON.stringify(summary));
  process.exitCode = Number(summary.failed > 0);
}

/** In a process of its own, so that no request waits on it. */
async function fillLibraryInBackground(context: ServerContext): Promise<ChildProcess | undefined> {
  const { length } = await new Bookshelf(context, CATALOGUE).missing();
  if (length === 0 || !context.settings.LIBRARY_IMPORT) return undefined;
  console.log(`Importing ${length} works of the library in the background.`);
  return fork(fileURLToPath(import.meta.url), ['library', '--quiet']);
}

async function serve(settings: Settings): Promise<void> {
  const context = await openContext(settings);
  const app = await createServer({ ...context, webRoot: fileURLToPath(new URL('web', import.meta.url)) });
  const address = await app.listen({ port: settings.PORT, host: settings.HOST });
  const stopUpkeep = startUpkeep(context, app.log);
  console.log(`Chinese Astrology Ai is running at ${address}`);
  const importer = await fillLibraryInBackground(context);

  const stop = async (): Promise<void> => {
    importer?.kill();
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
  const [command, argument] = process.argv.slice(2);
  if (!command) await serve(settings);
  else if (command === 'library') await fillLibrary(settings, argument === '--quiet');
  else if (command === 'backup' && argument) backUp(settings, argument);
  else if (command === '--help') console.log(USAGE);
  else throw new Error(USAGE);
} catch (error) {
  console.error(reasonsOf(error).join(': '));
  process.exit(1);
}
