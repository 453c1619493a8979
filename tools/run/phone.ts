import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { EXPO_ENV, run } from './commands';

const METRO_PORT = 8081;

const address =
  process.env.LAN_ADDRESS ??
  Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal)?.address;
if (!address) {
  console.error('No network was found. Join the same Wi-Fi as the phone, or set LAN_ADDRESS.');
  process.exit(1);
}

const port = process.env.PORT ?? '3000';
const backendUrl = `http://${address}:${port}`;
const backend = spawn(process.execPath, ['dist/server.js'], {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: {
    ...process.env,
    HOST: address,
    PORT: port,
    EXTRA_REDIRECT_URIS: `exp://${address}:${METRO_PORT}/--/signed-in`,
  },
});
process.on('exit', () => backend.kill());

console.log(`The phone will call ${backendUrl}. If it cannot reach that address, set LAN_ADDRESS.`);
run(`npx expo start --go --port ${METRO_PORT}`, {
  cwd: 'app',
  env: { ...EXPO_ENV, BACKEND_URL: backendUrl, REACT_NATIVE_PACKAGER_HOSTNAME: address },
});
