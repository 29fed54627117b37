import { buildStaleWebsites } from './websites';

await buildStaleWebsites();
