import { join } from 'node:path';
import serveFiles from '@fastify/static';
import type { Api } from '../http/api';
import { OFFICE_BUILD } from '../paths';

/** The built web app. It holds no data, so anyone may load it. */
export function serveOfficePages({ app }: Api): void {
  void app.register(async (pages) => {
    // An asset's name holds a hash of its content.
    await pages.register(serveFiles, {
      root: join(OFFICE_BUILD, 'assets'),
      prefix: '/office/assets/',
      immutable: true,
      maxAge: '1y',
    });
    pages.get('/office/*', (_request, reply) =>
      reply.header('cache-control', 'no-cache').sendFile('index.html', OFFICE_BUILD, { cacheControl: false }),
    );
    for (const path of ['/', '/office']) {
      pages.get(path, ({ url }, reply) => reply.redirect(url.replace(/^[^?]*/, '/office/')));
    }
  });
}
