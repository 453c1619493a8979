import { readdirSync } from 'node:fs';

/** The names of a folder's modules: adding a file adds a suite or a bench. */
export const moduleNamesIn = (folder: URL): string[] =>
  readdirSync(folder).flatMap((file) => /^([\w-]+)\.ts$/.exec(file)?.[1] ?? []);

export async function loadModule<Default>(folder: URL, name: string): Promise<Default> {
  const names = moduleNamesIn(folder);
  if (!names.includes(name)) {
    console.error(`Unknown name "${name}". Choose from: ${names.join(', ')}`);
    process.exit(2);
  }
  return ((await import(new URL(`${name}.ts`, folder).href)) as { default: Default }).default;
}
