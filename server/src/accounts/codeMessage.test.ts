import {expect, test} from 'vitest';

import {codeMessage} from './codeMessage';

const ENGLISH = '123456 is your Jobsite Push Talk code. It works for 10 minutes.';
const SPANISH = '123456 es tu código de Jobsite Push Talk. Vence en 10 minutos.';

test.each([
  [undefined, ENGLISH],
  ['es-MX', SPANISH],
  ['en-US,es;q=0.9', ENGLISH],
  ['en;q=0.5, ES-419', SPANISH],
  ['pt-BR,es;q=0.8,en;q=0.5', SPANISH],
  ['fr, es;q=0', ENGLISH],
  ['*', ENGLISH],
])('Accept-Language %j gets %j', (languages, text) => {
  expect(codeMessage('123456', 10, languages).text).toBe(text);
});
