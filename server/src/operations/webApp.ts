import serveFiles from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {existsSync} from 'node:fs';

import type {Settings} from '../settings';

const GOOGLE_MAPS = 'https://*.googleapis.com https://*.gstatic.com';

const SECURITY_HEADERS = {
  'Content-Security-Policy': [
    "default-src 'self'",
    "script-src 'self' https://maps.googleapis.com",
    // React Native for the web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    `img-src 'self' data: blob: ${GOOGLE_MAPS}`,
    `connect-src 'self' data: blob: ${GOOGLE_MAPS}`,
    "frame-ancestors 'none'",
    "base-uri 'none'",
  ].join('; '),
  'X-Content-Type-Options': 'nosniff',
  'Referrer-Policy': 'strict-origin',
};

/** Expo puts a hash of the content in the name of every file that can be kept for good. */
const HASHED = /[.-][0-9a-f]{32}\./;

export async function serveWebApp(app: FastifyInstance, {webDir, mode}: Settings): Promise<void> {
  app.addHook('onSend', async (request, reply) => {
    reply.headers(SECURITY_HEADERS);
    if (mode === 'serve' && request.protocol === 'https') {
      reply.header('Strict-Transport-Security', 'max-age=31536000');
    }
  });
  if (!existsSync(webDir)) return app.log.warn('WEB_DIR is missing, so only the API is served');
  await app.register(serveFiles, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header('Cache-Control', HASHED.test(path) ? 'max-age=31536000, immutable' : 'no-cache'),
  });
}
