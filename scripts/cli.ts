// `hospital-cafe`, run from the source.
import path from 'node:path';
import { stopWhenNpmDoes } from './follow-npm';
import { ROOT } from './programs';
import { buildStaleWebsites } from './websites';

const [command = '', ...args] = process.argv.slice(2);

stopWhenNpmDoes();
if (['demo', 'serve'].includes(command) && !args.includes('--help')) await buildStaleWebsites();

process.env.DATA_DIR ||= path.join(ROOT, '.data');
// npm has moved to the project's root, but a file name is relative to where it was typed.
process.chdir(process.env.INIT_CWD ?? ROOT);
await import('../apps/server/src/cli/main');
