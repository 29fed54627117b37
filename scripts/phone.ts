// The demo, open to this network, and Expo with a QR code. The app finds the server beside Metro.
import { DEFAULT_PORT } from '../apps/server/src/cli/port-problem.mjs';
import { binOf, EXPO_ENV, runNode } from './programs';

const expoArgs = process.argv.splice(2, Number.POSITIVE_INFINITY, 'demo', '--lan');
await import('./cli');
await runNode([binOf('expo'), 'start', '--go', ...expoArgs], {
  cwd: 'apps/app',
  env: { ...EXPO_ENV, EXPO_PUBLIC_API_PORT: process.env.PORT?.trim() || String(DEFAULT_PORT) },
});
// Expo takes Ctrl-C as a key press, so the server hears of it only from here.
process.kill(process.pid, 'SIGTERM');
