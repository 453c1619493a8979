// The phone bundles catch imports that only the web build accepts.
import { EXPO_ENV, run } from './commands';

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

run(`npx expo export --platform ios --platform android --output-dir ../.cache/phones ${bytecode}`, {
  cwd: 'app',
  env: EXPO_ENV,
});
