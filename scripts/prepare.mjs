// npm runs this after every install in a checkout, where a slow build is not wanted. It is also the
// only script that npm runs to pack a git dependency, which is when another project is installing.
import fs from 'node:fs';

const installer = process.env.npm_config_local_prefix ?? '.';
if (fs.realpathSync(installer) !== fs.realpathSync('.')) {
  process.argv.push('package');
  await import('./bootstrap.mjs');
}
