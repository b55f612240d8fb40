import {serveStatic} from '@hono/bun';
import {etag} from 'hono/etag';
import {existsSync} from 'node:fs';

import type {Services} from '../services';
import type {Settings} from '../settings';
import type {App} from './app';
import {clientFinder} from './client';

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
/** Given any other name, the file system fails where it should find nothing. */
const FILE_PATH = /^[^\0]{1,255}$/;

export function addSecurityHeaders(app: App, settings: Settings): void {
  const {isOnTls} = clientFinder(settings);
  app.use(async (exchange, next) => {
    const staysOnTls = settings.mode === 'serve' && isOnTls(exchange);
    await next();
    const {headers} = exchange.res;
    for (const [name, value] of Object.entries(SECURITY_HEADERS)) headers.set(name, value);
    if (staysOnTls) headers.set('Strict-Transport-Security', 'max-age=31536000');
  });
}

export function serveWebApp(app: App, {settings: {webDir}, log}: Services): void {
  if (!existsSync(webDir)) return log.warn('WEB_DIR is missing, so only the API is served');
  app.get(
    '*',
    (exchange, next) => (FILE_PATH.test(exchange.req.path) ? next() : exchange.notFound()),
    etag(),
    serveStatic({
      root: webDir,
      precompressed: true,
      onFound(path, exchange) {
        const {size, lastModified} = Bun.file(path);
        // Given no tag, `etag` would hash the file for each request.
        exchange.header('ETag', `W/"${size}-${lastModified}"`);
        exchange.header(
          'Cache-Control',
          HASHED.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
        );
      },
    }),
  );
}
