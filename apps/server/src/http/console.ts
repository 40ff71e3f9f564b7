import { createRequire } from 'node:module';
import path from 'node:path';
import staticFiles from '@fastify/static';
import { anyone } from '../auth/access';
import type { Api } from './api';

const consolePackage = createRequire(import.meta.url).resolve('@tenon/console/package.json');
const page = { config: anyone, schema: { hide: true } };

/** Serves the console's build. Each of its views has an address, and all of them load the same page. */
export async function serveConsole(api: Api): Promise<void> {
  await api.register(staticFiles, {
    root: path.join(consolePackage, '..', 'dist'),
    serve: false,
    // In development there is no build: Vite serves the console.
    suppressWarning: true,
  });
  api.get('/', page, (_request, reply) => reply.redirect('/console/'));
  api.get('/console', page, (_request, reply) => reply.redirect('/console/'));
  api.get('/console/*', page, (_request, reply) => reply.sendFile('index.html'));
  api.get<{ Params: { name: string } }>('/console/assets/:name', page, ({ params }, reply) =>
    reply.sendFile(`assets/${params.name}`, { immutable: true, maxAge: '1y' }),
  );
}
