import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const FROM_SOURCE = ['--import', 'tsx', fileURLToPath(new URL('../src/main.ts', import.meta.url))];

export interface ServerProcess {
  url: string;
  pid?: number;
  stop: (signal?: NodeJS.Signals) => Promise<unknown>;
}

export const runServerCommand = (args: string[], env: NodeJS.ProcessEnv): string =>
  execFileSync(process.execPath, [...FROM_SOURCE, ...args], { env, encoding: 'utf8', stdio: 'pipe' });

/** The server as its own process on a free loopback port, with no settings but `env`. */
export async function spawnServer(env: NodeJS.ProcessEnv, entry = FROM_SOURCE): Promise<ServerProcess> {
  const child = spawn(process.execPath, entry, {
    env: { PORT: '0', LIBRARY_IMPORT: 'off', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /running at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    child.once('exit', () => reject(new Error('The server did not start')));
  });
  return {
    url,
    pid: child.pid,
    stop(signal) {
      child.kill(signal);
      return exited;
    },
  };
}
