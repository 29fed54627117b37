import { fileURLToPath } from 'node:url';
import type { Website } from '../platform/http/websites';

const folder = (app: string): string =>
  fileURLToPath(new URL(`../../../${app}/dist`, import.meta.url));

export const BUILT_WEBSITES: readonly Website[] = [
  { prefix: '/', folder: folder('app') },
  { prefix: '/admin/', folder: folder('back-office') },
];
