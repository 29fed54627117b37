import fs from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { temporaryFolder } from '../test/test-process';
import { startSite } from '../test/test-site';
import { buildHttp } from './build-http';
import { setScene } from './test/scene';

const policyIn = (header: unknown) =>
  Object.fromEntries(
    String(header)
      .split(';')
      .map((directive) => directive.trim().split(' '))
      .map(([name, ...sources]) => [name, sources.join(' ')]),
  );

it('lets no page run a script that is not one of our own files, or be framed', async () => {
  const site = await startSite();
  const folder = temporaryFolder();
  fs.writeFileSync(path.join(folder, 'index.html'), '<!doctype html>');
  const websites = ['/', '/admin/'].map((prefix) => ({ prefix, folder }));
  const http = await buildHttp(site.services, { publicUrl: null, websites });
  const scene = setScene(site, 'customer');
  const invoice = `/api/orders/${(await scene.order()).id}/invoice`;

  for (const url of [
    '/',
    '/orders/abc',
    '/admin/',
    '/admin/menus',
    '/missing.js',
    '/api/site',
    '/api/admin/site',
    invoice,
  ]) {
    const { headers } = await http.inject({ url, headers: await scene.credentials('customer') });
    expect(policyIn(headers['content-security-policy']), url).toEqual({
      'default-src': "'self'",
      'style-src': "'self' 'unsafe-inline'",
      'img-src': "'self' data: blob:",
      'object-src': "'none'",
      'base-uri': "'none'",
      'form-action': "'self'",
      'frame-ancestors': "'none'",
    });
    expect(headers, url).toMatchObject({
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
    expect(headers, url).not.toHaveProperty('access-control-allow-origin');
  }
  await http.close();
});
